import { fireEvent, screen } from "@testing-library/react-native";
import { buildAutoMeasurement, buildPatientDetails, buildProfile } from "../../../../test/builders";
import { createSignedInDevice } from "../../../../test/devices";
import { openPatientDetail } from "../../../../test/patient-screens";
import { fillField, pressButton, renderApp } from "../../../../test/render-app";
import { StorageFullError } from "../../../core/errors";

const ALL_PATIENTS = { text: "", limit: 10, offset: 0 };

async function openNewPatient() {
  const device = await createSignedInDevice();
  await renderApp(device.services);
  await pressButton("New patient");
  return device;
}

async function openExistingPatient() {
  const device = await openPatientDetail(buildProfile(), (id) => [buildAutoMeasurement(id)]);
  await pressButton("Edit patient");
  return device;
}

test("saves a new patient and opens its detail screen", async () => {
  await openNewPatient();
  await fillField("Name", " Pepper ");
  await fillField("Weight", "8,4");

  await pressButton("Save");

  expect(await screen.findByRole("heading", { name: "Pepper" })).toBeOnTheScreen();
  expect(screen.getByText("8.4 kg")).toBeOnTheScreen();
});

test("goes back from a new patient's detail screen to the updated list", async () => {
  await openNewPatient();
  await fillField("Name", "Pepper");
  await pressButton("Save");
  await screen.findByRole("heading", { name: "Pepper" });

  await pressButton("Back");

  expect(await screen.findByRole("button", { name: "Pepper, No studies yet" })).toBeOnTheScreen();
});

test("creates one patient on a double tap", async () => {
  const { account } = await openNewPatient();
  await fillField("Name", "Pepper");
  const saveButton = screen.getByRole("button", { name: "Save" });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await screen.findByRole("heading", { name: "Pepper" });
  expect(await account.patients.searchPatients(ALL_PATIENTS)).toHaveLength(1);
});

test("shows the error of each invalid field", async () => {
  await openNewPatient();
  await fillField("Weight", "121");

  await pressButton("Save");

  expect(await screen.findByText("Enter the dog's name.")).toBeOnTheScreen();
  expect(screen.getByText("Enter a weight from 0.5 to 120 kg.")).toBeOnTheScreen();
});

test("keeps the input after a failed save", async () => {
  const { services } = await openNewPatient();
  await fillField("Name", "Pepper");
  jest.spyOn(services.keyValueStore, "setItems").mockRejectedValueOnce(new StorageFullError());

  await pressButton("Save");

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Pepper");
});

test("fills the breed from the suggestion for an alias", async () => {
  await openNewPatient();
  await fillField("Breed", "ckcs");

  await pressButton("Cavalier King Charles Spaniel");

  expect(screen.getByLabelText("Breed")).toHaveDisplayValue("Cavalier King Charles Spaniel");
});

test("warns about a repeated record number and still saves", async () => {
  const { account } = await openNewPatient();
  await account.patients.createPatient(buildPatientDetails({ recordNo: "A-17" }));
  await fillField("Name", "Pepper");

  await fillField("Record number", " a-17");

  expect(await screen.findByText(/^Biscuit already has this record number/)).toBeOnTheScreen();
  await pressButton("Save");
  expect(await screen.findByRole("heading", { name: "Pepper" })).toBeOnTheScreen();
});

test("asks before leaving with unsaved changes", async () => {
  await openNewPatient();
  await fillField("Name", "Pepper");

  await pressButton("Back");
  await pressButton("Keep editing");

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Pepper");
});

test("keeps a field that changed elsewhere while the editor was open", async () => {
  const { account, patient } = await openExistingPatient();
  await fillField("Name", "Pepper");
  await account.patients.updatePatient(patient.id, { weightKg: 9 });

  await pressButton("Save");

  expect(await screen.findByRole("heading", { name: "Pepper" })).toBeOnTheScreen();
  expect(screen.getByText("9 kg")).toBeOnTheScreen();
});

test("deletes a patient with unsaved changes, and its files, after confirmation", async () => {
  const { services } = await openExistingPatient();
  await fillField("Name", "Pepper");
  await pressButton("Delete patient");
  await screen.findByText(/deletes the patient with 1 study/);

  await pressButton("Delete");

  expect(await screen.findByText("No patients yet — add your first patient.")).toBeOnTheScreen();
  expect(await services.files.listFiles()).toEqual([]);
});

test("keeps the patient when the deletion is cancelled", async () => {
  const { account } = await openExistingPatient();
  await pressButton("Delete patient");

  await pressButton("Cancel");

  expect(await account.patients.searchPatients(ALL_PATIENTS)).toHaveLength(1);
});
