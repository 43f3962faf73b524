import { findForbiddenSources } from "./shipped-sources";

const packages = {
  "node_modules/zod": {},
  "node_modules/@testing-library/react-native": { dev: true },
  "node_modules/zod/node_modules/fast-check": { dev: true },
  "node_modules/react-native-web": {},
};

test.each(["index.js", "app.json", "src/app.tsx", "node_modules/zod/index.js"])(
  "%s may ship",
  (source) => {
    expect(findForbiddenSources([source], packages)).toEqual([]);
  },
);

test.each([
  "dev/stand-ins/network.ts",
  "test/builders.ts",
  "e2e/support/pdf.ts",
  "src/app.test.tsx",
  "node_modules/@testing-library/react-native/build/index.js",
  "node_modules/zod/node_modules/fast-check/index.js",
  "node_modules/react-native-web/dist/index.js",
  "node_modules/sql.js/dist/sql-wasm.js",
])("%s is forbidden", (source) => {
  expect(findForbiddenSources([source], packages)).toEqual([source]);
});
