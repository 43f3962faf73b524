import {
  buildAnalysis,
  buildAutoMeasurement,
  buildManualMeasurement,
  buildPatientDetails,
  buildProfile,
} from "../../../../test/builders";
import { createSignedInDevice, saveStudy } from "../../../../test/devices";
import { openAccount, type Account } from "../../../account/account";
import { RecordDeletedError } from "../../../core/errors";

async function searchNames(account: Account, text: string) {
  const rows = await account.patients.searchPatients({ text, limit: 50, offset: 0 });
  return rows.map((row) => row.name);
}

describe("searchPatients", () => {
  test.each([
    ["ZOE", ["Zoë"]],
    ["  a-17 ", ["Zoë"]],
    ["lowchen zoé", ["Zoë"]],
    ["%", []],
    ["", ["Ábel", "biscuit", "Zoë"]],
  ])("returns the matches of %j in name order", async (text, expected) => {
    const { account } = await createSignedInDevice();
    await account.patients.createPatient(
      buildPatientDetails({ name: "Zoë", recordNo: "A-17", breed: "Löwchen" }),
    );
    await account.patients.createPatient(buildPatientDetails({ name: "biscuit" }));
    await account.patients.createPatient(buildPatientDetails({ name: "Ábel" }));

    expect(await searchNames(account, text)).toEqual(expected);
  });

  test("returns the scores of the latest study date and the latest image", async () => {
    const { account } = await createSignedInDevice();
    const { id } = await account.patients.createPatient(buildPatientDetails());
    const older = buildAutoMeasurement(id, { studyDate: "2024-01-01" });
    await account.measurements.createMeasurement(
      buildManualMeasurement(id, { studyDate: "2025-01-01", vhs: 11.2, vlas: null }),
    );
    await account.measurements.createMeasurement(older);

    const [row] = await account.patients.searchPatients({ text: "", limit: 1, offset: 0 });

    expect(row).toMatchObject({
      lastStudyDate: "2025-01-01",
      vhs: 11.2,
      vlas: null,
      imageId: older.image?.id,
    });
  });

  test("marks a latest study that has a warning", async () => {
    const { account } = await createSignedInDevice();
    const { id } = await account.patients.createPatient(buildPatientDetails());
    const analysis = buildAnalysis({ confidence: 0.3, reason: "glare" });
    await account.measurements.createMeasurement(buildAutoMeasurement(id, { analysis }));

    const [row] = await account.patients.searchPatients({ text: "", limit: 1, offset: 0 });

    expect(row.hasWarning).toBe(true);
  });

  test("matches a breed by its alias", async () => {
    const { account } = await createSignedInDevice();
    await account.patients.createPatient(
      buildPatientDetails({ name: "Pip", breed: "French Bulldog" }),
    );
    await account.patients.createPatient(buildPatientDetails({ name: "Otto", breed: "Bulldog" }));

    expect(await searchNames(account, "frenchie")).toEqual(["Pip"]);
  });

  test("excludes the patients of another user on the device", async () => {
    const { account, services } = await createSignedInDevice();
    await account.patients.createPatient(buildPatientDetails());

    const otherAccount = await openAccount(services, buildProfile({ userId: "other" }));

    expect(await searchNames(otherAccount, "")).toEqual([]);
  });
});

describe("updatePatient", () => {
  test("advances updatedAt when the clock is behind", async () => {
    const { account, services, profile } = await createSignedInDevice();
    const patient = await account.patients.createPatient(buildPatientDetails());
    const lateAccount = await openAccount(services, profile, () => new Date("2001-01-01"));

    const updated = await lateAccount.patients.updatePatient(patient.id, { name: "Pepper" });

    expect(updated.updatedAt > patient.updatedAt).toBe(true);
  });

  test("keeps the patient's measurements", async () => {
    const { account } = await createSignedInDevice();
    const { id } = await account.patients.createPatient(buildPatientDetails());
    const measurement = await account.measurements.createMeasurement(buildAutoMeasurement(id));

    await account.patients.updatePatient(id, { name: "Pepper" });

    expect(await account.measurements.listMeasurements(id)).toEqual([measurement]);
  });

  test("rejects a deleted patient", async () => {
    const { account } = await createSignedInDevice();
    const { id } = await account.patients.createPatient(buildPatientDetails());
    await account.patients.deletePatient(id);

    await expect(account.patients.updatePatient(id, {})).rejects.toThrow(RecordDeletedError);
  });
});

describe("deletePatient", () => {
  async function createPatientWithStudy() {
    const device = await createSignedInDevice();
    const patient = await device.account.patients.createPatient(buildPatientDetails());
    await saveStudy(device, buildAutoMeasurement(patient.id));
    return { ...device, patient };
  }

  test("deletes the measurements and image files", async () => {
    const { account, services, patient } = await createPatientWithStudy();

    await account.patients.deletePatient(patient.id);

    expect(await account.measurements.listMeasurements(patient.id)).toEqual([]);
    expect(await services.files.listFiles()).toEqual([]);
  });

  test("deletes the image files at the next start after a file error", async () => {
    const { account, services, profile, patient } = await createPatientWithStudy();
    jest.spyOn(console, "warn").mockImplementationOnce(() => undefined);
    jest.spyOn(services.files, "deleteFile").mockRejectedValueOnce(new Error("EIO"));
    await account.patients.deletePatient(patient.id);

    await openAccount(services, profile);

    expect(await services.files.listFiles()).toEqual([]);
  });
});

test("createPatient writes nothing when the change cannot be queued", async () => {
  const { account, services } = await createSignedInDevice();
  jest.spyOn(services.keyValueStore, "setItems").mockRejectedValueOnce(new Error("ENOSPC"));

  await expect(account.patients.createPatient(buildPatientDetails())).rejects.toThrow("ENOSPC");

  expect(await searchNames(account, "")).toEqual([]);
});

test("an update without changes keeps updatedAt", async () => {
  const { patients } = (await createSignedInDevice()).account;
  const { id, updatedAt } = await patients.createPatient(buildPatientDetails());

  await patients.updatePatient(id, {});

  expect(await patients.getPatient(id)).toMatchObject({ updatedAt });
});
