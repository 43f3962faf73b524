import { act, screen, waitFor } from "@testing-library/react-native";
import {
  createMeasuringDevice,
  findHeading,
  importImage,
  mockAppState,
  restartApp,
} from "../../../../test/capture-flow";
import { STATUS_ROUTE, UPLOAD_ROUTE } from "../../../../test/fakes/analysis-server";
import { buildErrorResponse } from "../../../../test/fakes/http";
import { pressButton } from "../../../../test/render-app";
import { LIMIT_MESSAGE } from "../../usage/domain/quota";

const UNMEASURABLE = { body: { state: "failed", error: "could_not_measure", reason: "glare" } };

test("shows the uploaded fraction", async () => {
  const { services, server } = await createMeasuringDevice();
  server.delayOnce(UPLOAD_ROUTE);

  await importImage(services);

  expect(await screen.findByRole("progressbar", { value: { now: 50 } })).toBeOnTheScreen();
});

test("cancels the job and keeps the image", async () => {
  const { services, server } = await createMeasuringDevice();
  server.delayOnce(STATUS_ROUTE);
  await importImage(services);
  await screen.findByLabelText("Measuring VHS and VLAS: in progress");

  await pressButton("Cancel");

  await findHeading("Not measured yet");
  expect(server.listRequests("DELETE", /analysis/)).toHaveLength(1);
  expect(await services.files.listFiles()).toHaveLength(1);
});

test("blocks offline, and measures the kept image once online", async () => {
  const { services, server } = await createMeasuringDevice();
  services.network.setOnline(false);
  await importImage(services);
  await findHeading("Measurement needs an internet connection");
  expect(server.listUploads()).toEqual([]);

  await act(async () => services.network.setOnline(true));
  await pressButton("Measure now");

  expect(await findHeading("Result")).toBeOnTheScreen();
});

test.each([
  [LIMIT_MESSAGE, UPLOAD_ROUTE, buildErrorResponse(403, "limit_reached", LIMIT_MESSAGE)],
  ["The server had a problem", UPLOAD_ROUTE, { status: 502, body: "Bad gateway" }],
  ["The server had a problem", STATUS_ROUTE, { body: { state: "failed", error: "server_error" } }],
])("shows %s for %s, and retries", async (title, route, response) => {
  const { services, server } = await createMeasuringDevice();
  server.answerOnce(route, () => response);
  await importImage(services);
  await findHeading(title);

  await pressButton("Try again");

  expect(await findHeading("Result")).toBeOnTheScreen();
});

test("shows the server's cause for a refused image, with no retry", async () => {
  const { services, server } = await createMeasuringDevice();
  server.answerOnce(UPLOAD_ROUTE, () => buildErrorResponse(422, "image_truncated", "Damaged."));

  await importImage(services);

  expect(await screen.findByText("Damaged.")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Try again" })).toBeNull();
});

test("advises on an unmeasurable image, which a retake replaces", async () => {
  const { services, server } = await createMeasuringDevice();
  server.answerOnce(STATUS_ROUTE, () => UNMEASURABLE);
  await importImage(services);
  await findHeading("Could not measure — retake");
  expect(screen.getByText(/Dim the room lights/)).toBeOnTheScreen();
  const [rejectedFile] = await services.files.listFiles();

  await pressButton("Retake");
  await pressButton("Import");

  await findHeading("Result");
  expect(await services.files.listFiles()).not.toContain(rejectedFile);
});

test("restarts an upload on return from the background", async () => {
  const setAppState = mockAppState();
  const { services, server } = await createMeasuringDevice();
  server.delayOnce(UPLOAD_ROUTE);
  await importImage(services);
  await waitFor(() => expect(server.listUploads()).toHaveLength(1));

  await setAppState("background");
  await setAppState("active");

  expect(await findHeading("Result")).toBeOnTheScreen();
});

test("reopens an unsaved result offline after a restart", async () => {
  const { services } = await createMeasuringDevice();
  await importImage(services);
  await findHeading("Result");
  services.network.setOnline(false);

  await restartApp(services);
  await pressButton(/^Resume: Result not saved yet/);

  expect(await screen.findByLabelText("VHS 10.3")).toBeOnTheScreen();
});

test("keeps an unsaved result when another measurement starts", async () => {
  const { services } = await createMeasuringDevice();
  await importImage(services);
  await findHeading("Result");
  await pressButton("Back");
  await pressButton("Measure");
  await pressButton("Import");
  await findHeading("Result");
  await pressButton("Back");

  await pressButton(/^Review: 2 unsaved radiographs/);

  expect(await screen.findAllByRole("button", { name: /^Resume: Result/ })).toHaveLength(2);
  expect(screen.getByText("5 previews left · 5 saves left this month")).toBeOnTheScreen();
});

test("a discarded result leaves no files", async () => {
  const { services } = await createMeasuringDevice();
  await importImage(services);
  await findHeading("Result");

  await pressButton("Discard");
  await pressButton("Discard result");

  await findHeading("Patients");
  expect(await services.files.listFiles()).toEqual([]);
  expect(screen.queryByRole("button", { name: /^Resume/ })).toBeNull();
});
