import { AppState } from "react-native";
import { TEST_TOKEN } from "../../../../test/devices";
import { buildErrorResponse } from "../../../../test/fakes/http";
import { createFakeSyncServer } from "../../../../test/fakes/sync-server";
import { createSyncDevice } from "../../../../test/sync/sync-device";
import { createApiClient } from "../../../core/api/api-client";
import type { SocketHandlers } from "../../../core/services/network";
import { POLL_INTERVAL_MS } from "./sync-scheduler";
import { createSyncStore } from "./sync-store";

/** Runs pending promises, and no timer of the scheduler. */
const flushTasks = () => jest.advanceTimersByTimeAsync(10);

afterEach(() => jest.useRealTimers());

/** A device whose scheduler runs with sync on. Its socket stays silent until the test drives it. */
async function startSyncingDevice() {
  const server = createFakeSyncServer();
  const [device, colleague] = [await createSyncDevice(server), await createSyncDevice(server)];
  const { services, account } = device;
  jest.useFakeTimers();
  const store = createSyncStore({
    services,
    account,
    api: createApiClient(services),
    token: TEST_TOKEN,
  });
  const stopSync = store.getState().startSync();
  await store.getState().setEnabled(true);
  await flushTasks();

  async function addRemotePatient() {
    await colleague.createPatient("Remote");
    await colleague.syncAll();
  }
  const getSocketCall = () =>
    services.openSocket.mock.lastCall as unknown as [string, SocketHandlers];
  return { device, colleague, store, stopSync, addRemotePatient, getSocketCall };
}

test("sends the token in the socket's first message, not in its URL", async () => {
  const { device, getSocketCall } = await startSyncingDevice();
  const [url, handlers] = getSocketCall();

  handlers.onOpen();

  expect(url).toBe("wss://api.test/sync/live");
  expect(device.services.openSocket.mock.results[0]!.value.send).toHaveBeenCalledWith(TEST_TOKEN);
});

test("reconnects a closed socket", async () => {
  const { device, getSocketCall } = await startSyncingDevice();

  getSocketCall()[1].onClose();
  await jest.advanceTimersByTimeAsync(1000);

  expect(device.services.openSocket).toHaveBeenCalledTimes(2);
});

test.each(["a socket signal", "the poll interval", "foregrounding"])(
  "pulls after %s",
  async (trigger) => {
    const { device, addRemotePatient, getSocketCall } = await startSyncingDevice();
    await addRemotePatient();

    if (trigger === "a socket signal") {
      getSocketCall()[1].onMessage("pull");
    } else if (trigger === "foregrounding") {
      jest.mocked(AppState.addEventListener).mock.lastCall![1]("active");
    } else {
      await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
    }
    await flushTasks();

    expect(await device.listPatients()).toHaveLength(1);
  },
);

test("queues a change offline, and sends it on reconnection", async () => {
  const { device, store } = await startSyncingDevice();
  device.services.network.setOnline(false);
  await device.createPatient("Alfie");
  await flushTasks();
  expect(store.getState().waitingCount).toBe(1);

  device.services.network.setOnline(true);
  await flushTasks();

  expect(store.getState()).toMatchObject({ waitingCount: 0, records: { error: null } });
});

test("retries after a server error", async () => {
  const { device, store } = await startSyncingDevice();
  device.setInterceptor(() => buildErrorResponse(503, "unavailable", "Unavailable."));
  await device.createPatient("Alfie");
  await flushTasks();
  expect(store.getState().records.error).toMatchObject({ status: 503 });

  device.setInterceptor();
  await jest.advanceTimersByTimeAsync(1000);

  expect(store.getState()).toMatchObject({ waitingCount: 0, records: { error: null } });
});

test("syncs records while an image upload hangs", async () => {
  const { device, colleague } = await startSyncingDevice();
  device.setInterceptor(({ method }, serveRequest) =>
    method === "PUT" ? new Promise(() => {}) : serveRequest(),
  );
  await device.createStudy((await device.createPatient("Alfie")).id);
  await flushTasks();

  await device.createPatient("Bella");
  await flushTasks();

  await colleague.syncAll();
  expect(await colleague.listPatients()).toHaveLength(2);
});

test("sends only deletions once sync is off", async () => {
  const { device, store } = await startSyncingDevice();
  const [alfie, bella] = [await device.createPatient("Alfie"), await device.createPatient("Bella")];
  await flushTasks();
  await store.getState().setEnabled(false);
  const { requests } = device.services.http;
  requests.length = 0;

  await device.account.patients.updatePatient(alfie.id, { name: "Private" });
  await device.createStudy(alfie.id);
  await device.account.patients.deletePatient(bella.id);
  await jest.advanceTimersByTimeAsync(3 * POLL_INTERVAL_MS);

  const deletion = {
    kind: "patient",
    id: bella.id,
    deletedAt: expect.any(String),
    expectedPatientId: null,
  };
  expect(requests.map(({ body }) => body)).toEqual([
    { patients: [], measurements: [], deletions: [deletion] },
  ]);
});

test("stops every request and timer on sign-out", async () => {
  const { device, stopSync } = await startSyncingDevice();
  const { requests } = device.services.http;
  device.setInterceptor((_, serveRequest) => {
    stopSync();
    return serveRequest();
  });
  requests.length = 0;

  await device.createPatient("Alfie");
  await jest.advanceTimersByTimeAsync(3 * POLL_INTERVAL_MS);

  expect(requests).toHaveLength(1);
  expect(jest.getTimerCount()).toBe(0);
});
