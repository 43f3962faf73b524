import { waitFor } from "@testing-library/react-native";
import { createMeasuringDevice } from "../../../../test/capture-flow";
import { TEST_TOKEN } from "../../../../test/devices";
import {
  buildDoneStatus,
  OVERLAY_ROUTE,
  STATUS_ROUTE,
  UPLOAD_ROUTE,
} from "../../../../test/fakes/analysis-server";
import { createApiClient } from "../../../core/api/api-client";
import { StorageFullError } from "../../../core/errors";
import type { Phase } from "../domain/capture";
import { ANALYSIS_TIMEOUT_MS } from "./attempt-runner";
import { createCaptureStore } from "./capture-store";

async function createFixture() {
  const device = await createMeasuringDevice();
  const { services, account, patient } = device;
  const api = createApiClient(services, { token: TEST_TOKEN, onRejected: jest.fn() });
  const store = createCaptureStore({ services, account, api, refreshProfile: async () => {} });
  const getPhase = (id: string) => store.getState().captures.find((each) => each.id === id)?.phase;
  return {
    ...device,
    ...store.getState(),
    store,
    getPhase,
    details: { patientId: patient.id, studyDate: "2025-03-07", note: null },
    addImage: (patientId: string | null = null) =>
      store.getState().addCapture({ imageUri: "file:///tmp/a.jpg", framing: null, patientId }),
    waitForPhase: (id: string, name: Phase["name"]) =>
      waitFor(() => expect(getPhase(id)?.name).toBe(name)),
  };
}

afterEach(() => jest.useRealTimers());

test("confirms a result only after storing both downloads", async () => {
  const { services, server, addImage, waitForPhase } = await createFixture();
  const sendOverlay = server.delayOnce(OVERLAY_ROUTE);
  const id = await addImage();
  await waitFor(() => expect(server.listRequests("GET", /overlay$/)).toHaveLength(1));
  expect(server.listRequests("DELETE", /analysis/)).toEqual([]);

  sendOverlay({ body: "overlay" });

  await waitForPhase(id, "measured");
  await waitFor(() => expect(server.listRequests("DELETE", /analysis/)).toHaveLength(1));
  expect(await services.files.listFiles()).toHaveLength(3);
});

test("polls again while the job is running", async () => {
  const { server, addImage, waitForPhase } = await createFixture();
  server.answerOnce(STATUS_ROUTE, () => ({ body: { state: "queued" } }));

  await waitForPhase(await addImage(), "measured");

  const polls = server.listRequests("GET", /^\/analysis\/[^/]+$/);
  expect(polls.map(({ query }) => query.get("wait"))).toEqual(["20", "20"]);
});

test("times out at 30 s and retries under the same idempotency key", async () => {
  const { server, addImage, getPhase, startAttempt, waitForPhase } = await createFixture();
  jest.useFakeTimers();
  server.delayOnce(UPLOAD_ROUTE);
  const id = await addImage();

  await jest.advanceTimersByTimeAsync(ANALYSIS_TIMEOUT_MS - 1);
  expect(getPhase(id)?.name).toBe("running");
  await jest.advanceTimersByTimeAsync(1);
  expect(getPhase(id)).toEqual({ name: "failed", failure: { kind: "timeout" } });

  jest.useRealTimers();
  startAttempt(id);
  await waitForPhase(id, "measured");
  const keys = server.listUploads().map(({ headers }) => headers.get("Idempotency-Key"));
  expect(keys).toEqual([id, id]);
});

test("a retry after a dropped download does not upload again", async () => {
  const { server, addImage, startAttempt, waitForPhase } = await createFixture();
  server.dropOnce(OVERLAY_ROUTE);
  const id = await addImage();
  await waitForPhase(id, "failed");

  startAttempt(id);

  await waitForPhase(id, "measured");
  expect(server.listUploads()).toHaveLength(1);
});

test("a retry uploads again when the result has expired", async () => {
  const { server, addImage, startAttempt, waitForPhase } = await createFixture();
  server.dropOnce(STATUS_ROUTE);
  const id = await addImage();
  await waitForPhase(id, "failed");
  server.answerOnce(STATUS_ROUTE, () => ({ body: { state: "failed", error: "result_expired" } }));

  startAttempt(id);

  await waitForPhase(id, "measured");
  expect(server.listUploads()).toHaveLength(2);
});

test("leaves the result on the server when the device cannot store it", async () => {
  const { services, server, addImage, getPhase, waitForPhase } = await createFixture();
  jest.spyOn(services.fileTransfer, "downloadFile").mockRejectedValue(new StorageFullError());

  const id = await addImage();

  await waitForPhase(id, "failed");
  expect(getPhase(id)).toMatchObject({ failure: { kind: "storage" } });
  expect(server.listRequests("DELETE", /analysis/)).toEqual([]);
});

test("a late result stays with its own capture and patient", async () => {
  const { store, server, addImage, waitForPhase } = await createFixture();
  const sendFirstStatus = server.delayOnce(STATUS_ROUTE);
  const firstId = await addImage("first-patient");
  await waitFor(() => expect(server.listRequests("GET", /analysis/)).toHaveLength(1));
  await waitForPhase(await addImage("second-patient"), "measured");

  sendFirstStatus({ body: buildDoneStatus({ vhs: 12.5 }) });

  await waitForPhase(firstId, "measured");
  expect(store.getState().captures).toMatchObject([
    { details: { patientId: "second-patient" }, phase: { result: { vhs: 10.3 } } },
    { details: { patientId: "first-patient" }, phase: { result: { vhs: 12.5 } } },
  ]);
});

test("a discard during the download leaves no files", async () => {
  const { services, store, server, addImage, discardCapture } = await createFixture();
  const sendOverlay = server.delayOnce(OVERLAY_ROUTE);
  const id = await addImage();
  await waitFor(() => expect(server.listRequests("GET", /overlay$/)).toHaveLength(1));

  sendOverlay({ body: "overlay" });
  await discardCapture(id);

  expect(store.getState().captures).toEqual([]);
  expect(await services.files.listFiles()).toEqual([]);
});

test("two concurrent saves count and store one measurement", async () => {
  const { account, server, details, addImage, saveCapture, waitForPhase } = await createFixture();
  const id = await addImage();
  await waitForPhase(id, "measured");

  await Promise.all([saveCapture(id, details), saveCapture(id, details)]);

  expect(server.listRequests("POST", /save$/)).toHaveLength(1);
  expect(await account.measurements.listMeasurements(details.patientId)).toHaveLength(1);
});

test("a discard during a save keeps the saved study's files", async () => {
  const fixture = await createFixture();
  const id = await fixture.addImage();
  await fixture.waitForPhase(id, "measured");

  await Promise.all([fixture.saveCapture(id, fixture.details), fixture.discardCapture(id)]);

  expect(await fixture.services.files.listFiles()).toHaveLength(3);
});
