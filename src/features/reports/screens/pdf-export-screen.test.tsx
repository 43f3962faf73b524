import { act, fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { buildAutoMeasurement, buildPatientDetails, buildProfile } from "../../../../test/builders";
import { createSignedInDevice, saveStudy } from "../../../../test/devices";
import { openPatientDetail } from "../../../../test/patient-screens";
import { pressButton, renderApp } from "../../../../test/render-app";
import { StorageFullError } from "../../../core/errors";
import { MAX_REPORT_IMAGE_COUNT } from "../domain/report";

const PRO_PROFILE = buildProfile({ tier: "pro" });

async function openExport(studyDates = ["2024-03-07", "2025-03-07"]) {
  const { services } = await openPatientDetail(PRO_PROFILE, (id) =>
    studyDates.map((studyDate) => buildAutoMeasurement(id, { studyDate })),
  );
  await pressButton("Export PDF");
  return services;
}

test("shares a report of the ticked studies only", async () => {
  const { pdfRenderer, shareSheet } = await openExport();
  await userEvent.press(await screen.findByRole("checkbox", { name: /^7 Mar 2024/ }));

  await pressButton("Export 1 study");

  await waitFor(() => expect(shareSheet.sharePdf).toHaveBeenCalledWith("file:///tmp/report.pdf"));
  const [html] = pdfRenderer.renderPdf.mock.calls[0];
  expect(html).toContain("7 Mar 2025");
  expect(html).not.toContain("7 Mar 2024");
});

test("renders once on a double tap", async () => {
  const { pdfRenderer, shareSheet } = await openExport();
  const button = await screen.findByRole("button", { name: "Export 2 studies" });

  fireEvent.press(button);
  fireEvent.press(button);

  await waitFor(() => expect(shareSheet.sharePdf).toHaveBeenCalled());
  expect(pdfRenderer.renderPdf).toHaveBeenCalledTimes(1);
});

test("disables the export while no study is ticked", async () => {
  await openExport();

  await pressButton("Clear all");

  expect(screen.getByRole("button", { name: "Tick a study to export" })).toBeDisabled();
});

test("refuses more radiographs than a report holds", async () => {
  const studyCount = MAX_REPORT_IMAGE_COUNT + 2;
  await openExport(Array(studyCount).fill("2025-03-07"));

  expect(await screen.findByText(/Untick 2 more/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: `Export ${studyCount} studies` })).toBeDisabled();
});

test("shows a failure and exports on the next attempt", async () => {
  const { pdfRenderer, shareSheet } = await openExport();
  pdfRenderer.renderPdf.mockRejectedValueOnce(new StorageFullError());

  await pressButton("Export 2 studies");
  await screen.findByText(/out of storage/);
  await pressButton("Export 2 studies");

  await waitFor(() => expect(shareSheet.sharePdf).toHaveBeenCalledTimes(1));
});

test("warns about a radiograph that is not on the device", async () => {
  const { services } = await openPatientDetail(PRO_PROFILE, (id) => [buildAutoMeasurement(id)]);
  services.files.contents.clear();

  await pressButton("Export PDF");

  expect(await screen.findByText(/^1 radiograph is not on this phone yet/)).toBeOnTheScreen();
});

test("switches from a patient without studies to another patient", async () => {
  const device = await createSignedInDevice(PRO_PROFILE);
  const { patients } = device.account;
  await patients.createPatient(buildPatientDetails());
  const otherPatient = await patients.createPatient(buildPatientDetails({ name: "Clover" }));
  await saveStudy(device, buildAutoMeasurement(otherPatient.id));
  await renderApp(device.services);
  await pressButton(/^Biscuit/);
  await pressButton("Export PDF");
  await screen.findByText("Nothing to export yet");

  await pressButton("Patient: Biscuit");
  await pressButton(/^Clover/);

  expect(await screen.findByRole("button", { name: "Export 1 study" })).toBeEnabled();
});

test("locks when the clinic leaves Pro", async () => {
  const { http, network } = await openExport();
  http.setRoute("GET /me", () => ({ body: buildProfile({ tier: "free" }) }));

  await act(async () => network.setOnline(false));
  await act(async () => network.setOnline(true));

  expect(await screen.findByText("PDF export is part of Pro")).toBeOnTheScreen();
});
