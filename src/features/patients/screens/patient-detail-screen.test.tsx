import { fireEvent, screen } from "@testing-library/react-native";
import {
  buildAnalysis,
  buildAutoMeasurement,
  buildManualMeasurement,
  buildPatientDetails,
  buildProfile,
} from "../../../../test/builders";
import { createSignedInDevice } from "../../../../test/devices";
import { openPatientDetail } from "../../../../test/patient-screens";
import { pressButton, renderApp } from "../../../../test/render-app";
import { LIMIT_MESSAGE } from "../../usage/domain/quota";

const STUDY_ROW = { name: /^\d+ \w+ \d{4}, / };

test("locks manual entry and PDF export on the free tier", async () => {
  await openPatientDetail(buildProfile({ tier: "free" }));

  expect(await screen.findByRole("button", { name: "Add manual entry" })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Export PDF" })).toBeDisabled();
  expect(screen.getByText(/locked on the free tier/)).toBeOnTheScreen();
});

test("the top bar takes the dog's name once the header has scrolled away", async () => {
  await openPatientDetail(buildProfile());
  const header = await screen.findByRole("heading", { name: "Biscuit" });

  fireEvent.scroll(header, { nativeEvent: { contentOffset: { y: 200 } } });

  expect(screen.getAllByRole("heading", { name: "Biscuit" })).toHaveLength(2);
  expect(screen.queryByRole("heading", { name: "Patient" })).toBeNull();
});

test("disables Measure new at the monthly limit", async () => {
  await openPatientDetail(buildProfile({ previews: 7 }));

  expect(await screen.findByRole("button", { name: "Measure new" })).toBeDisabled();
  expect(screen.getByText(LIMIT_MESSAGE)).toBeOnTheScreen();
});

test("shows each change from the previous score that exists and has no warning", async () => {
  const analysis = buildAnalysis({ confidence: 0.3 });
  await openPatientDetail(buildProfile(), (id) => [
    buildAutoMeasurement(id, { studyDate: "2023-01-05", vhs: 10.1, vlas: 2.2 }),
    buildManualMeasurement(id, { studyDate: "2023-07-05", vhs: 10.4, vlas: null }),
    buildAutoMeasurement(id, { studyDate: "2024-01-05", vhs: 13, vlas: 3.5, analysis }),
    buildAutoMeasurement(id, { studyDate: "2024-07-05", vhs: 11, vlas: 2.1 }),
  ]);

  const row = await screen.findByLabelText(/^Trend: 5 Jul 2024/);

  expect(row).toHaveTextContent("5 Jul 202411.0+0.62.1−0.1");
});

test("collapses a history of 30 studies until the user expands it", async () => {
  await openPatientDetail(buildProfile(), (id) =>
    Array.from({ length: 30 }, () => buildManualMeasurement(id)),
  );
  expect(await screen.findAllByRole("button", STUDY_ROW)).toHaveLength(5);

  await pressButton("Show all 30 studies");

  expect(screen.getAllByRole("button", STUDY_ROW)).toHaveLength(30);
});

test.each([
  [1, buildAutoMeasurement],
  [0, buildManualMeasurement],
])("offers Compare only when two studies have images (%#)", async (buttonCount, buildSecond) => {
  await openPatientDetail(buildProfile(), (id) => [buildAutoMeasurement(id), buildSecond(id)]);

  await screen.findByRole("heading", { name: "Studies" });

  expect(screen.queryAllByRole("button", { name: "Compare" })).toHaveLength(buttonCount);
});

test("opens a study from its row", async () => {
  await openPatientDetail(buildProfile(), (id) => [buildAutoMeasurement(id)]);

  await pressButton("7 Mar 2025, VHS 10.0, VLAS 2.0");

  expect(await screen.findByText(/not a diagnosis/)).toBeOnTheScreen();
});

test("reports a patient that was deleted after the list loaded", async () => {
  const { services, account } = await createSignedInDevice();
  const patient = await account.patients.createPatient(buildPatientDetails());
  await renderApp(services);
  await screen.findByText("Biscuit");
  await account.patients.deletePatient(patient.id);

  await pressButton(/^Biscuit/);

  expect(await screen.findByText("This patient was deleted")).toBeOnTheScreen();
});
