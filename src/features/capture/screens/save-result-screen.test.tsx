import { act, screen } from "@testing-library/react-native";
import { buildProfile } from "../../../../test/builders";
import {
  createMeasuringDevice,
  findHeading,
  importImage,
  restartApp,
} from "../../../../test/capture-flow";
import { buildDoneStatus, SAVE_ROUTE, STATUS_ROUTE } from "../../../../test/fakes/analysis-server";
import { buildErrorResponse } from "../../../../test/fakes/http";
import { fillField, pickDate, pressButton, renderApp } from "../../../../test/render-app";
import { LIMIT_MESSAGE } from "../../usage/domain/quota";

/** Measures from Biscuit's detail screen and opens the save form. */
async function openSaveForm(profile = buildProfile()) {
  const device = await createMeasuringDevice(profile);
  await renderApp(device.services);
  await pressButton(/^Biscuit/);
  await pressButton("Measure new");
  await pressButton("Import");
  await pressButton("Save to patient");
  await screen.findByRole("button", { name: "Patient: Biscuit" });
  const listStudies = () => device.account.measurements.listMeasurements(device.patient.id);
  return { ...device, listStudies };
}

test("saves the date and note, and opens the patient with Back leading to Patients", async () => {
  const { listStudies } = await openSaveForm();
  await pressButton(/^Study date/);
  await pickDate("2024-05-01");
  await fillField("Note", " Murmur 3/6 ");

  await pressButton("Save");

  await findHeading("Patient");
  expect(await listStudies()).toMatchObject([
    { source: "auto", vhs: 10.3, vlas: 2.1, studyDate: "2024-05-01", note: "Murmur 3/6" },
  ]);
  await pressButton("Back");
  expect(await screen.findByText("6 previews left · 4 saves left this month")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Resume/ })).toBeNull();
});

test("saves to a patient created in the picker", async () => {
  const { services, account } = await createMeasuringDevice();
  await importImage(services);
  await pressButton("Save to patient");
  await pressButton("New patient");
  await fillField("Name", "Pepper");
  await pressButton("Create patient");

  await pressButton("Save");

  await findHeading("Patient");
  const search = { text: "Pepper", limit: 1, offset: 0 };
  expect(await account.patients.searchPatients(search)).toMatchObject([{ vhs: 10.3 }]);
});

test("repeats a result's warning beside its scores", async () => {
  const { services, server } = await createMeasuringDevice();
  const body = buildDoneStatus({ confidence: 0.4, reason: "glare" });
  server.answerOnce(STATUS_ROUTE, () => ({ body }));
  await importImage(services);

  await pressButton("Save to patient");
  await pressButton(/^Biscuit/);

  await findHeading("Save result");
  expect(screen.getByText("Glare hides part of the image")).toBeOnTheScreen();
});

test("saves the result of the seventh preview", async () => {
  const { listStudies } = await openSaveForm(buildProfile({ previews: 6 }));

  await pressButton("Save");

  await findHeading("Patient");
  expect(await listStudies()).toHaveLength(1);
});

test("keeps the result unsaved when the server refuses the save", async () => {
  const { server, listStudies } = await openSaveForm();
  server.answerOnce(SAVE_ROUTE, () => buildErrorResponse(403, "limit_reached", LIMIT_MESSAGE));

  await pressButton("Save");

  expect(await screen.findByText(LIMIT_MESSAGE)).toBeOnTheScreen();
  expect(await listStudies()).toEqual([]);
});

test("saves after a restart, with the note of an unreachable save", async () => {
  const { services, server, listStudies } = await openSaveForm();
  server.dropOnce(SAVE_ROUTE);
  await fillField("Note", "Coughing");
  await pressButton("Save");
  await screen.findByText(/The result stays on this phone/);

  await restartApp(services);
  await pressButton(/^Resume/);
  await pressButton("Save to patient");
  await pressButton("Save");

  await findHeading("Patient");
  expect(await listStudies()).toMatchObject([{ note: "Coughing" }]);
});

test("counts no save for a patient deleted meanwhile", async () => {
  const { account, patient, server } = await openSaveForm();
  await act(() => account.patients.deletePatient(patient.id));

  await pressButton("Save");

  expect(await screen.findByText(/That patient has been deleted/)).toBeOnTheScreen();
  expect(server.listRequests("POST", /save$/)).toEqual([]);
});

test("asks before leaving with a typed note", async () => {
  await openSaveForm();
  await fillField("Note", "Coughing");

  await pressButton("Back");

  expect(await findHeading("Discard changes?")).toBeOnTheScreen();
});
