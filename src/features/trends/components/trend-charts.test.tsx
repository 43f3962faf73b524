import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import {
  buildAnalysis,
  buildAutoMeasurement,
  buildManualMeasurement,
  buildProfile,
} from "../../../../test/builders";
import { openPatientDetail } from "../../../../test/patient-screens";
import { pressButton } from "../../../../test/render-app";

async function layOutVhsChart() {
  const layout = { width: 330, height: 164 };
  fireEvent(await screen.findByTestId("vhs-chart"), "layout", { nativeEvent: { layout } });
}

test("opens the study of a pressed point", async () => {
  await openPatientDetail(buildProfile(), (id) => [
    buildAutoMeasurement(id, { studyDate: "2024-03-07", vhs: 9.8 }),
    buildAutoMeasurement(id, { studyDate: "2025-03-07", vhs: 10.6 }),
  ]);
  await layOutVhsChart();

  await pressButton(/^VHS chart: 7 Mar 2024/);

  expect(await screen.findByTestId("vhs-score")).toHaveTextContent("9.8");
});

test("lists the studies of one day before opening one", async () => {
  await openPatientDetail(buildProfile(), (id) => [
    buildAutoMeasurement(id, { vhs: 9.8 }),
    buildAutoMeasurement(id, { vhs: 10.6 }),
  ]);
  await layOutVhsChart();

  await pressButton("VHS chart: 2 studies, 7 Mar 2025");
  await screen.findByRole("heading", { name: "Choose a study" });
  // The sheet precedes the screen's own list of studies.
  await userEvent.press(screen.getAllByRole("button", { name: /^7 Mar 2025, VHS 10.6/ })[0]);

  expect(await screen.findByTestId("vhs-score")).toHaveTextContent("10.6");
});

test("says that a warned result is left out of the changes", async () => {
  const analysis = buildAnalysis({ confidence: 0.3 });
  await openPatientDetail(buildProfile(), (id) => [
    buildAutoMeasurement(id, { studyDate: "2024-03-07", vhs: 10 }),
    buildAutoMeasurement(id, { studyDate: "2025-03-07", vhs: 10.6 }),
    buildAutoMeasurement(id, { studyDate: "2025-09-07", vhs: 13, analysis }),
  ]);

  expect(await screen.findByLabelText("VHS per month: +0.05, from 7 Mar 2024")).toBeOnTheScreen();
  expect(screen.getByText(/Results with a warning are left out/)).toBeOnTheScreen();
});

test("omits the chart of a score that no study has", async () => {
  await openPatientDetail(buildProfile(), (id) => [buildManualMeasurement(id, { vlas: null })]);

  await screen.findByTestId("vhs-chart");

  expect(screen.queryByTestId("vlas-chart")).toBeNull();
});

test("shows the source of the all-breeds band", async () => {
  await openPatientDetail(buildProfile(), (id) => [buildAutoMeasurement(id)]);

  await pressButton("Published VLAS: All breeds, 1.4–2.2");

  expect(screen.getByText(/reference interval, from 80 healthy dogs/)).toBeOnTheScreen();
  expect(screen.getByText(/^Vezzosi/)).toBeOnTheScreen();
});
