import { waitFor } from "@testing-library/react-native";
import { buildProfile } from "../../../../test/builders";
import { buildErrorResponse, type FakeResponse } from "../../../../test/fakes/http";
import { createFakeServices, type FakeServices } from "../../../../test/fakes/services";
import { createSessionStore } from "./session-store";

const UNAUTHORIZED = buildErrorResponse(401, "unauthorized", "Your session has ended.");
const OTHER_PROFILE = buildProfile({ userId: "22222222-2222-4222-8222-222222222222" });

async function restoreStore(services: FakeServices) {
  const store = createSessionStore(services);
  await store.getState().restoreSession();
  return store;
}

async function startSignedInStore() {
  const services = createFakeServices();
  const revokedHeaders = new Set<string | null>();
  services.http.setRoute("POST /auth/logout", ({ headers }) => {
    revokedHeaders.add(headers.get("Authorization"));
    return {};
  });
  const store = await restoreStore(services);
  await store.getState().startSession("first-token", buildProfile());
  return { services, store, actions: store.getState(), revokedHeaders };
}

/** Returns a function that answers the pending `GET /me` requests. */
function deferProfileResponse(services: FakeServices) {
  let resolveResponse: (response: FakeResponse) => void;
  const response = new Promise<FakeResponse>((resolve) => (resolveResponse = resolve));
  services.http.setRoute("GET /me", () => response);
  return resolveResponse!;
}

test("a stored session is restored without a request", async () => {
  const { services } = await startSignedInStore();

  const { session } = (await restoreStore(services)).getState();

  expect(session).toMatchObject({ token: "first-token", profile: buildProfile() });
  expect(services.http.requests).toEqual([]);
});

test("an invalid stored profile starts signed out", async () => {
  const { services } = await startSignedInStore();
  await services.keyValueStore.setItem("profile", '{"userId": 1}');

  expect((await restoreStore(services)).getState().session.status).toBe("signedOut");
});

test("sign-out revokes and deletes the token", async () => {
  const { services, actions, revokedHeaders } = await startSignedInStore();

  await actions.endSession("user");
  await actions.revokePendingTokens();

  expect([...revokedHeaders]).toEqual(["Bearer first-token"]);
  expect(await services.tokenStore.getToken()).toBeNull();
});

test("an offline sign-out survives a restart and is revoked later", async () => {
  const { services, actions, revokedHeaders } = await startSignedInStore();
  services.network.setOnline(false);
  await actions.endSession("user");
  await actions.revokePendingTokens();

  const restartedState = (await restoreStore(services)).getState();
  services.network.setOnline(true);
  await restartedState.revokePendingTokens();

  expect(restartedState.session.status).toBe("signedOut");
  expect([...revokedHeaders]).toEqual(["Bearer first-token"]);
  expect(await services.tokenStore.getToken()).toBeNull();
});

test("a late revocation keeps the next session's token", async () => {
  const { services, actions, revokedHeaders } = await startSignedInStore();
  services.network.setOnline(false);
  await actions.endSession("user");
  await actions.startSession("second-token", OTHER_PROFILE);

  services.network.setOnline(true);
  await actions.revokePendingTokens();

  expect([...revokedHeaders]).toEqual(["Bearer first-token"]);
  expect(await services.tokenStore.getToken()).toBe("second-token");
});

test("a 401 completes a revocation", async () => {
  const { services, actions } = await startSignedInStore();
  services.http.setRoute("POST /auth/logout", () => UNAUTHORIZED);

  await actions.endSession("user");
  await actions.revokePendingTokens();

  expect(await services.tokenStore.getToken()).toBeNull();
});

test("a server error keeps the session and its cached profile", async () => {
  const { services, store, actions } = await startSignedInStore();
  services.http.setRoute("GET /me", () => buildErrorResponse(500, "server_error", "Failed"));

  await actions.refreshProfile();

  expect(store.getState().session).toMatchObject({ status: "signedIn", profile: buildProfile() });
});

test("a refreshed profile is stored", async () => {
  const { services, actions } = await startSignedInStore();
  const profile = buildProfile({ tier: "pro" });
  services.http.setRoute("GET /me", () => ({ body: profile }));

  await actions.refreshProfile();

  expect((await restoreStore(services)).getState().session).toMatchObject({ profile });
});

test("a slow refresh does not replace a newer profile", async () => {
  const { services, store, actions } = await startSignedInStore();
  const sendResponse = deferProfileResponse(services);
  const refresh = actions.refreshProfile();
  await waitFor(() => expect(services.http.requests).toHaveLength(1));
  services.http.setRoute("GET /me", () => ({ body: buildProfile({ saves: 1 }) }));
  await actions.refreshProfile();

  sendResponse({ body: buildProfile({ saves: 0 }) });
  await refresh;

  expect(store.getState().session).toMatchObject({ profile: { usage: { saves: 1 } } });
});

test.each([
  ["profile", { body: buildProfile() }],
  ["401", UNAUTHORIZED],
])("a late %s for the previous user leaves the next session unchanged", async (_, response) => {
  const { services, store, actions } = await startSignedInStore();
  const sendResponse = deferProfileResponse(services);
  const refresh = actions.refreshProfile();
  await actions.endSession("user");
  await actions.startSession("second-token", OTHER_PROFILE);

  sendResponse(response);
  await refresh;
  await actions.revokePendingTokens();

  expect(store.getState().session).toMatchObject({ token: "second-token", profile: OTHER_PROFILE });
});
