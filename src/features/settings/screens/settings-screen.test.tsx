import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { buildAutoMeasurement, buildPatientDetails, buildProfile } from "../../../../test/builders";
import { createSignedInDevice, saveStudy, type SignedInDevice } from "../../../../test/devices";
import { buildErrorResponse } from "../../../../test/fakes/http";
import { fillField, openSettings, pressButton, renderApp } from "../../../../test/render-app";
import { openAccount } from "../../../account/account";
import { openSyncSettings } from "../../sync/data/sync-settings";
import { scheduleErasure } from "../data/account-erasure";

async function createDeviceWithStudy() {
  const device = await createSignedInDevice();
  return { ...device, patientId: await savePatientWithStudy(device) };
}

async function savePatientWithStudy(device: SignedInDevice) {
  const { id } = await device.account.patients.createPatient(buildPatientDetails());
  await saveStudy(device, buildAutoMeasurement(id));
  return id;
}

async function submitAccountDeletion() {
  await openSettings();
  await pressButton("Delete my account");
  await fillField("Your password", "a long password");
  await pressButton("Delete account for good");
}

test("opening Settings refreshes the tier and usage", async () => {
  const { services } = await createSignedInDevice();
  await renderApp(services);
  services.http.setRoute("GET /me", () => ({ body: buildProfile({ tier: "pro", previews: 12 }) }));

  await openSettings();

  expect(await screen.findByText("Pro")).toBeOnTheScreen();
  expect(screen.getByText("12 used")).toBeOnTheScreen();
});

test("a clinician sees no administrator rows", async () => {
  await renderApp((await createSignedInDevice()).services);

  await openSettings();

  expect(screen.queryByText("Invite codes")).toBeNull();
  expect(screen.queryByText("Members")).toBeNull();
});

test("the sign-out dialog counts the changes waiting to sync", async () => {
  const { services, account } = await createSignedInDevice();
  await account.patients.createPatient(buildPatientDetails());
  services.network.setOnline(false);
  await openSyncSettings(services.keyValueStore, account.accountKey).writeValue({
    enabled: true,
    lastSyncedAt: null,
  });
  await renderApp(services);
  await openSettings();

  await pressButton("Sign out");

  expect(await screen.findByText("1 change waiting to sync")).toBeOnTheScreen();
});

test("sign-out opens sign-in and keeps the records", async () => {
  const { services, account, patientId } = await createDeviceWithStudy();
  await renderApp(services);
  await openSettings();

  await pressButton("Sign out");
  await userEvent.press(screen.getAllByRole("button", { name: "Sign out" }).at(-1)!);

  expect(await screen.findByRole("heading", { name: "Sign in" })).toBeOnTheScreen();
  expect(await account.patients.getPatient(patientId)).not.toBeNull();
});

test("account deletion erases this account's local data and no other's", async () => {
  const { services, account, patientId } = await createDeviceWithStudy();
  const ownFileNames = await services.files.listFiles();
  const profile = buildProfile({ userId: "22222222-2222-4222-8222-222222222222" });
  const otherAccount = await openAccount(services, profile);
  const otherPatientId = await savePatientWithStudy({ services, profile, account: otherAccount });
  const otherFileNames = (await services.files.listFiles()).slice(ownFileNames.length);
  services.http.setRoute("POST /me/delete", () => ({}));
  await renderApp(services);

  await submitAccountDeletion();

  await screen.findByText("Your account was deleted.");
  await waitFor(async () => expect(await account.patients.getPatient(patientId)).toBeNull());
  expect(await account.records.queue.listChanges()).toEqual([]);
  expect(await services.files.listFiles()).toEqual(otherFileNames);
  expect(await otherAccount.patients.getPatient(otherPatientId)).not.toBeNull();
  expect(await services.tokenStore.getToken()).toBeNull();
});

test("account deletion erases the user's local data from a former clinic", async () => {
  const { services, profile: currentProfile } = await createSignedInDevice();
  const profile = { ...currentProfile, clinic: { ...currentProfile.clinic, id: "FORMERCLINIC" } };
  const account = await openAccount(services, profile);
  const patientId = await savePatientWithStudy({ services, profile, account });
  services.http.setRoute("POST /me/delete", () => ({}));
  await renderApp(services);

  await submitAccountDeletion();

  await waitFor(async () => expect(await account.patients.getPatient(patientId)).toBeNull());
  expect(await services.files.listFiles()).toEqual([]);
});

test.each([
  ["invalid_credentials", "The password is incorrect."],
  ["last_admin", "The clinic needs an administrator."],
])("the refusal %s of an account deletion erases nothing", async (code, message) => {
  const { services, account, patientId } = await createDeviceWithStudy();
  services.http.setRoute("POST /me/delete", () => buildErrorResponse(403, code, message));
  await renderApp(services);

  await submitAccountDeletion();

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(await account.patients.getPatient(patientId)).not.toBeNull();
  expect(await services.files.listFiles()).toHaveLength(3);
});

test("an interrupted erasure completes at the next start", async () => {
  const { services, account, patientId } = await createDeviceWithStudy();
  await scheduleErasure(services, account.accountKey);
  await services.tokenStore.deleteToken();

  await renderApp(services);

  await waitFor(async () => expect(await account.patients.getPatient(patientId)).toBeNull());
  expect(await services.files.listFiles()).toEqual([]);
});
