import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { FlatList, Image } from "react-native";
import {
  buildAnalysis,
  buildAutoMeasurement,
  buildPatientDetails,
} from "../../../../test/builders";
import { createSignedInDevice, saveStudy } from "../../../../test/devices";
import { fillField, pressButton, renderApp } from "../../../../test/render-app";
import { PATIENT_PAGE_SIZE } from "../domain/patient";

async function renderPatients(names: string[], studyOverrides = {}) {
  const device = await createSignedInDevice();
  for (const name of names) {
    const { id } = await device.account.patients.createPatient(buildPatientDetails({ name }));
    await saveStudy(device, buildAutoMeasurement(id, studyOverrides));
  }
  await renderApp(device.services);
}

function buildNames(count: number) {
  return Array.from({ length: count }, (_, index) => `Dog ${100 + index}`);
}

function getLoadedRowCount() {
  return screen.UNSAFE_getByType(FlatList).props.data.length;
}

test("shows the empty state without patients", async () => {
  await renderPatients([]);

  expect(await screen.findByText("No patients yet — add your first patient.")).toBeOnTheScreen();
});

test("shows the latest study of a patient with its warning", async () => {
  await renderPatients(["Biscuit"], { analysis: buildAnalysis({ confidence: 0.4 }) });

  const name = "Biscuit, 7 Mar 2025, VHS 10.0, VLAS 2.0, with a warning";
  expect(await screen.findByRole("button", { name })).toHaveTextContent(/warning/);
});

test("filters the list by the search text", async () => {
  await renderPatients(["Biscuit", "Zoë"]);
  await screen.findByText("Biscuit");

  await fillField("Search patients", " ZOE");

  await waitFor(() => expect(screen.queryByText("Biscuit")).toBeNull());
  expect(screen.getByText("Zoë")).toBeOnTheScreen();
});

test("returns to the whole list from a search without matches", async () => {
  await renderPatients(["Biscuit"]);
  await fillField("Search patients", "Pepper");

  await pressButton("Show all patients");

  expect(await screen.findByText("Biscuit")).toBeOnTheScreen();
});

test("renders only the first rows of a long list, from thumbnails", async () => {
  await renderPatients(buildNames(200));

  await waitFor(() => expect(screen.UNSAFE_getAllByType(Image)).toHaveLength(10));

  expect(getLoadedRowCount()).toBe(PATIENT_PAGE_SIZE);
  expect(screen.getAllByText(/^Dog /)).toHaveLength(10);
  for (const image of screen.UNSAFE_getAllByType(Image)) {
    expect(image.props.source.uri).toMatch(/_thumbnail\.jpg$/);
  }
});

test("loads the next page at the end of the list", async () => {
  await renderPatients(buildNames(PATIENT_PAGE_SIZE + 3));

  fireEvent(await screen.findByText("Dog 100"), "endReached");

  await waitFor(() => expect(getLoadedRowCount()).toBe(PATIENT_PAGE_SIZE + 3));
});

test("loads the list on retry after a read error", async () => {
  const { services, account } = await createSignedInDevice();
  await account.patients.createPatient(buildPatientDetails());
  const { database } = account.records;
  const { queryRows } = database;
  const querySpy = jest
    .spyOn(database, "queryRows")
    .mockImplementation((sql, parameters) =>
      sql.includes("FROM patients") ? Promise.reject(new Error("EIO")) : queryRows(sql, parameters),
    );
  await renderApp({ ...services, openDatabase: async () => database });
  await screen.findByText("Could not load patients");
  querySpy.mockRestore();

  await pressButton("Try again");

  expect(await screen.findByText("Biscuit")).toBeOnTheScreen();
});
