import { transformSync } from "@babel/core";
import inlineApiUrl from "./inline-api-url";

function compileEntry(envName: string, configuredUrl?: string, platform = "ios") {
  jest.replaceProperty(process, "env", { ...process.env, VERTECOR_API_URL: configuredUrl });
  return transformSync("start(process.env.VERTECOR_API_URL);", {
    configFile: false,
    envName,
    caller: { name: "metro", platform },
    plugins: [inlineApiUrl],
  }).code;
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ["ios", "http://localhost:8000"],
  ["android", "http://10.0.2.2:8000"],
])("a debug build for %s defaults to the development API", (platform, expectedUrl) => {
  expect(compileEntry("development", undefined, platform)).toBe(`start("${expectedUrl}");`);
});

test("a debug build accepts an HTTP address", () => {
  expect(compileEntry("development", "http://dev.test:9000")).toBe(
    'start("http://dev.test:9000");',
  );
});

test("a release build inlines the address without spaces or a trailing slash", () => {
  expect(compileEntry("production", " https://clinic.test/api/ ")).toBe(
    'start("https://clinic.test/api");',
  );
});

test.each([undefined, "", "http://clinic.test", "clinic.test"])(
  "a release build fails for the address %p",
  (configuredUrl) => {
    expect(() => compileEntry("production", configuredUrl)).toThrow(
      "VERTECOR_API_URL must be a URL with protocol https:",
    );
  },
);
