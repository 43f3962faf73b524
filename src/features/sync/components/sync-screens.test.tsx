import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { buildAutoMeasurement, buildPatientDetails, buildProfile } from "../../../../test/builders";
import { createSignedInDevice } from "../../../../test/devices";
import { createFakeSyncServer } from "../../../../test/fakes/sync-server";
import { openSettings, pressButton, renderApp } from "../../../../test/render-app";
import { createSyncDevice, syncInOrder } from "../../../../test/sync/sync-device";
import { openSyncSettings } from "../data/sync-settings";

async function createDevices({ isSyncEnabled = false } = {}) {
  const server = createFakeSyncServer();
  const { services, account } = await createSignedInDevice(buildProfile({ tier: "pro" }));
  const patient = await account.patients.createPatient(buildPatientDetails());
  const settings = openSyncSettings(services.keyValueStore, account.accountKey);
  await settings.writeValue({ enabled: isSyncEnabled, lastSyncedAt: null });
  const device = await createSyncDevice(server, undefined, services);
  return { device, colleague: await createSyncDevice(server), patient };
}

async function toggleSync(value: boolean) {
  await openSettings();
  fireEvent(await screen.findByRole("switch", { name: /^Cloud sync/ }), "valueChange", value);
}

test("turning sync on says who will see what, then uploads existing records", async () => {
  const { device, colleague, patient } = await createDevices();
  await renderApp(device.services);

  await toggleSync(true);
  expect(
    await screen.findByText("Every member of Test clinic can see and edit them."),
  ).toBeOnTheScreen();
  expect(device.services.http.requests.filter(({ path }) => path === "/sync")).toEqual([]);
  await pressButton("Turn on sync");

  await screen.findByText("Up to date");
  await colleague.syncAll();
  expect(await colleague.listPatients()).toEqual([patient]);
});

test("turning sync off warns about waiting changes and keeps the records", async () => {
  const { device, patient } = await createDevices({ isSyncEnabled: true });
  device.services.network.setOnline(false);
  await renderApp(device.services);

  await toggleSync(false);
  await screen.findByText("1 change will stay on this phone until you turn sync on again.");
  await pressButton("Turn off sync");

  await screen.findByText(/Your records stay on this phone/);
  expect(await device.listPatients()).toEqual([patient]);
});

test("the status shows waiting changes until the phone is online again", async () => {
  const { device } = await createDevices({ isSyncEnabled: true });
  device.services.network.setOnline(false);
  await renderApp(device.services);
  await openSettings();
  await screen.findByText("1 change waiting");

  act(() => device.services.network.setOnline(true));

  await screen.findByText("Up to date");
  expect(screen.getByText(/^Last synced /)).toBeOnTheScreen();
});

test("Patients leads to the reason of a refused change", async () => {
  const { device, patient } = await createDevices({ isSyncEnabled: true });
  await device.account.measurements.createMeasurement(buildAutoMeasurement(patient.id));
  await renderApp(device.services);

  await pressButton("Review");

  expect(await screen.findByText("Biscuit, study of 7 Mar 2025")).toBeOnTheScreen();
  expect(screen.getByText("The server has no record of this save.")).toBeOnTheScreen();
});

test("an edit lost to a deletion is shown until it is dismissed", async () => {
  const { device, colleague, patient } = await createDevices({ isSyncEnabled: true });
  await syncInOrder(device, colleague);
  await device.account.patients.updatePatient(patient.id, { weightKg: 9 });
  await colleague.account.patients.deletePatient(patient.id);
  await colleague.syncAll();
  await renderApp(device.services);

  await pressButton("Review");
  await screen.findByText(/^Biscuit was deleted on another device/);
  await pressButton("Dismiss");

  await waitFor(() => expect(screen.queryByText("Sync needs your attention")).toBeNull());
});
