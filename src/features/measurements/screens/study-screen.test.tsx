import { screen, userEvent, waitFor } from "@testing-library/react-native";
import {
  buildAnalysis,
  buildAutoMeasurement,
  buildPatientDetails,
} from "../../../../test/builders";
import { createSignedInDevice, saveStudy } from "../../../../test/devices";
import { fillField, pickDate, pressButton, renderApp } from "../../../../test/render-app";
import { StorageFullError } from "../../../core/errors";
import type { NewMeasurement } from "../data/measurement-repository";

async function openStudy(
  overrides: Partial<NewMeasurement> = {},
  otherStudies: Partial<NewMeasurement>[] = [],
) {
  const device = await createSignedInDevice();
  const patient = await device.account.patients.createPatient(buildPatientDetails());
  const otherPatient = await device.account.patients.createPatient(
    buildPatientDetails({ name: "Pepper" }),
  );
  const study = await saveStudy(device, buildAutoMeasurement(patient.id, overrides));
  for (const other of otherStudies) {
    await saveStudy(device, buildAutoMeasurement(patient.id, other));
  }
  await renderApp(device.services);
  await pressButton(/^Biscuit/);
  await pressButton(/^7 Mar 2025/);
  await screen.findByText("How it was measured");
  const readStudy = () => device.account.measurements.getMeasurement(study.id);
  return { ...device, otherPatient, readStudy };
}

describe("result", () => {
  test("shows the sum of the axes", async () => {
    await openStudy();

    expect(screen.getByText("5.50 + 4.50 = 10.0")).toBeOnTheScreen();
  });

  test("shows the disclaimer", async () => {
    await openStudy();

    expect(screen.getByText(/not a diagnosis/)).toBeOnTheScreen();
  });

  test("keeps the warning of a saved result", async () => {
    await openStudy({ analysis: buildAnalysis({ viewOk: false, reason: "wrong_view" }) });

    expect(screen.getByText("View not recognized")).toBeOnTheScreen();
  });

  test("marks the previous score, skipping later and warned studies", async () => {
    await openStudy({}, [
      { studyDate: "2025-06-01", vhs: 12 },
      { studyDate: "2025-01-01", vhs: 8, analysis: buildAnalysis({ confidence: 0.2 }) },
      { studyDate: "2024-01-01", vhs: 9.6 },
    ]);

    expect(await screen.findByText("Previous 9.6")).toBeOnTheScreen();
  });

  test("copies one line of text", async () => {
    const { services } = await openStudy();

    await pressButton("Copy as text");

    await screen.findByText("Copied");
    expect(services.clipboard.copyText).toHaveBeenCalledWith(
      expect.stringContaining("7 Mar 2025, Biscuit: VHS 10.0, VLAS 2.0."),
    );
  });
});

describe("corrections", () => {
  test("changes the date and note", async () => {
    const { readStudy } = await openStudy();
    await pressButton("Change date or note");

    await pressButton(/^Study date/);
    await pickDate("2024-12-31");
    await fillField("Note", " Sedated ");
    await pressButton("Save");

    await waitFor(async () =>
      expect(await readStudy()).toMatchObject({ studyDate: "2024-12-31", note: "Sedated" }),
    );
  });

  test("keeps the typed note when saving fails", async () => {
    const { services } = await openStudy();
    jest.spyOn(services.keyValueStore, "setItems").mockRejectedValue(new StorageFullError());
    await pressButton("Change date or note");

    await fillField("Note", "Sedated");
    await pressButton("Save");

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue("Sedated")).toBeOnTheScreen();
  });

  test("moves the study to another patient", async () => {
    const { readStudy, otherPatient } = await openStudy();

    await pressButton("Move to another patient");
    await pressButton(/^Pepper/);

    await screen.findByText("Study moved");
    expect((await readStudy())?.patientId).toBe(otherPatient.id);
  });

  test("deletes the study after confirmation", async () => {
    const { readStudy } = await openStudy();

    await pressButton("Delete study");
    await pressButton("Delete");

    await waitFor(async () => expect(await readStudy()).toBeNull());
  });
});

describe("gallery", () => {
  test("saves the original when the viewer's overlay is hidden", async () => {
    const { services } = await openStudy();
    await pressButton("Full-screen");

    await userEvent.press(await screen.findByRole("button", { name: "Hide overlay" }));
    await userEvent.press(
      await screen.findByRole("button", { name: "Save to gallery", disabled: false }),
    );

    await screen.findByText("Saved to your gallery");
    expect(services.photoLibrary.saveImage).toHaveBeenCalledWith(
      expect.stringMatching(/original\.jpg$/),
    );
  });

  test("links to the system settings when photo access is blocked", async () => {
    const { services } = await openStudy();
    services.permissions.requestPermission.mockResolvedValue("blocked");

    await userEvent.press(
      await screen.findByRole("button", { name: "Save to gallery", disabled: false }),
    );
    await pressButton("Open Settings");

    expect(services.permissions.openSettings).toHaveBeenCalled();
    expect(services.photoLibrary.saveImage).not.toHaveBeenCalled();
  });
});
