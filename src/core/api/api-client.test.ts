import { buildProfile } from "../../../test/builders";
import { buildErrorResponse } from "../../../test/fakes/http";
import { createFakeServices } from "../../../test/fakes/services";
import { NetworkError, TimeoutError } from "../errors";
import { createApiClient, readData, REQUEST_TIMEOUT_MS } from "./api-client";

function createTestClient() {
  const services = createFakeServices();
  const onRejected = jest.fn();
  return { services, onRejected, api: createApiClient(services, { token: "secret", onRejected }) };
}

afterEach(() => jest.useRealTimers());

test("sends the Bearer token", async () => {
  const { services, api } = createTestClient();
  services.http.setRoute("GET /me", () => ({ body: buildProfile() }));

  await readData(api.routes.GET("/me"));

  expect(services.http.requests[0].headers.get("Authorization")).toBe("Bearer secret");
});

test("rejects with the server's code and message", async () => {
  const { services, api } = createTestClient();
  services.http.setRoute("GET /me", () => buildErrorResponse(403, "limit_reached", "Limit"));

  await expect(api.routes.GET("/me")).rejects.toMatchObject({
    code: "limit_reached",
    message: "Limit",
  });
});

test("rejects with a readable message for a proxy's error page", async () => {
  const { services, api } = createTestClient();
  services.http.setRoute("GET /me", () => ({ status: 502, body: "<html>Bad gateway</html>" }));

  await expect(api.routes.GET("/me")).rejects.toThrow("The server is not available right now");
});

test.each([
  [401, 1],
  [403, 0],
  [500, 0],
])("status %i calls onRejected %i times", async (status, expectedCount) => {
  const { services, api, onRejected } = createTestClient();
  services.http.setRoute("GET /me", () => ({ status, body: {} }));

  await expect(api.routes.GET("/me")).rejects.toMatchObject({ status });

  expect(onRejected).toHaveBeenCalledTimes(expectedCount);
});

test("rejects with NetworkError when offline", async () => {
  const { services, api } = createTestClient();
  services.network.setOnline(false);

  await expect(api.routes.GET("/me")).rejects.toThrow(NetworkError);
});

test("rejects with TimeoutError when no response arrives", async () => {
  jest.useFakeTimers();
  const { services, api } = createTestClient();
  services.http.setRoute("GET /me", () => new Promise(() => undefined));

  const assertion = expect(api.routes.GET("/me")).rejects.toThrow(TimeoutError);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  await assertion;
});

test("sends no request when the signal is already aborted", async () => {
  const { services, api } = createTestClient();
  const controller = new AbortController();
  controller.abort();

  await expect(api.routes.GET("/me", { signal: controller.signal })).rejects.toThrow(NetworkError);

  expect(services.http.requests).toEqual([]);
});
