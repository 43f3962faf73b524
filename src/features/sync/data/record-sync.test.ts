import { buildAutoMeasurement, buildManualMeasurement } from "../../../../test/builders";
import { createFakeSyncServer } from "../../../../test/fakes/sync-server";
import { createSyncDevice, dropResponse, syncInOrder } from "../../../../test/sync/sync-device";
import { NetworkError } from "../../../core/errors";

const DAY_MS = 86_400_000;

/** Two synced devices with the patients Alfie and Bella, and one study of Alfie. */
async function createClinic(getFirstDeviceTime?: () => Date) {
  const server = createFakeSyncServer({ pageSize: 1 });
  const first = await createSyncDevice(server, getFirstDeviceTime);
  const second = await createSyncDevice(server);
  const [alfie, bella] = [await first.createPatient("Alfie"), await first.createPatient("Bella")];
  const study = await first.createStudy(alfie.id);
  await syncInOrder(first, second);
  return { server, first, second, alfie, bella, study };
}

test("a change of a study's date, note and patient reaches the other device", async () => {
  const { first, second, bella, study } = await createClinic();
  const changes = { studyDate: "2024-12-31", note: "Refiled", patientId: bella.id };

  await first.account.measurements.updateMeasurement(study.id, changes);
  await syncInOrder(first, second);

  expect(await second.listStudies()).toEqual([
    { ...study, ...changes, updatedAt: expect.any(String) },
  ]);
});

test("an edit made during its record's upload is sent by the next run", async () => {
  const { first, second, alfie } = await createClinic();
  await first.account.patients.updatePatient(alfie.id, { name: "First edit" });
  first.setInterceptor(async (_, serveRequest) => {
    first.setInterceptor();
    await first.account.patients.updatePatient(alfie.id, { name: "Second edit" });
    return serveRequest();
  });

  await syncInOrder(first, first, second);

  expect(await second.account.patients.getPatient(alfie.id)).toMatchObject({ name: "Second edit" });
});

test("an edit from a clock a day ahead does not override a later edit", async () => {
  const { first, second, alfie } = await createClinic(() => new Date(Date.now() + DAY_MS));
  await first.account.patients.updatePatient(alfie.id, { name: "Fast clock" });
  first.setInterceptor(dropResponse);
  await expect(first.syncAll()).rejects.toThrow(NetworkError);
  first.setInterceptor();

  await second.syncAll();
  await second.account.patients.updatePatient(alfie.id, { name: "Later edit" });
  await syncInOrder(second, first);

  expect(await first.account.patients.getPatient(alfie.id)).toMatchObject({ name: "Later edit" });
});

test("a page that fails to commit is pulled again", async () => {
  const { first, second } = await createClinic();
  await first.createPatient("Cleo");
  await first.syncAll();
  jest
    .spyOn(second.account.records.database, "executeBatch")
    .mockRejectedValueOnce(new Error("disk full"));

  await expect(second.syncAll()).rejects.toThrow("disk full");
  await second.syncAll();

  expect(await second.listPatients()).toHaveLength(3);
});

test("an interrupted download resumes after its last page", async () => {
  const { server } = await createClinic();
  const third = await createSyncDevice(server);
  third.setInterceptor((request, serveRequest) =>
    request.query.has("since") ? dropResponse(request, serveRequest) : serveRequest(),
  );
  await expect(third.syncAll()).rejects.toThrow(NetworkError);

  await third.restartApp();
  third.setInterceptor();
  await third.syncAll();

  const pulls = third.services.http.requests.filter(({ path }) => path === "/sync");
  expect(pulls.filter(({ query }) => !query.has("since"))).toHaveLength(1);
  expect(await third.listStudies()).toHaveLength(1);
});

test("a run aborted by sign-out leaves its change queued", async () => {
  const { first } = await createClinic();
  await first.createPatient("Cleo");
  const signOut = new AbortController();
  first.setInterceptor((_, serveRequest) => {
    signOut.abort();
    return serveRequest();
  });

  await expect(first.syncRecords(signOut.signal)).rejects.toThrow();

  expect(await first.readSummary()).toMatchObject({ waitingCount: 1 });
});

describe("a refused change", () => {
  test("stays on the device with its reason, and does not block the others", async () => {
    const { first, second, bella } = await createClinic();
    const { id } = await first.account.measurements.createMeasurement(
      buildAutoMeasurement(bella.id),
    );
    await first.createPatient("Cleo");

    await syncInOrder(first, second);

    expect(await second.listPatients()).toHaveLength(3);
    expect(await first.account.measurements.getMeasurement(id)).not.toBeNull();
    expect((await first.readSummary()).refusals).toEqual([
      {
        id,
        subject: "Bella, study of 7 Mar 2025",
        reason: "The server has no record of this save.",
      },
    ]);
  });

  test("clears when the corrected record is accepted", async () => {
    const { first, alfie } = await createClinic();
    await first.account.patients.updatePatient(alfie.id, { name: " " });
    await first.syncAll();

    await first.account.patients.updatePatient(alfie.id, { name: "Alfie" });
    await first.syncAll();

    expect(await first.readSummary()).toMatchObject({ waitingCount: 0, refusals: [] });
  });
});

describe("a deletion", () => {
  test("removes a patient's studies and files from the other device", async () => {
    const { first, second, alfie, bella } = await createClinic();

    await first.account.patients.deletePatient(alfie.id);
    await syncInOrder(first, second);

    expect(await second.listPatients()).toEqual([bella]);
    expect(await second.listStudies()).toEqual([]);
    expect(await second.services.files.listFiles()).toEqual([]);
  });

  test.each(["move", "deletion"])(
    "keeps a study moved on another device when the %s syncs first",
    async (firstToSync) => {
      const { first, second, alfie, bella, study } = await createClinic();
      await first.account.measurements.updateMeasurement(study.id, { patientId: bella.id });
      await second.account.measurements.updateMeasurement(study.id, { note: "Unsynced note" });
      await second.account.patients.deletePatient(alfie.id);

      await syncInOrder(firstToSync === "move" ? first : second, first, second, first);

      for (const device of [first, second]) {
        expect(await device.listPatients()).toEqual([bella]);
        expect(await device.listStudies()).toMatchObject([{ id: study.id, patientId: bella.id }]);
        expect(await device.services.files.listFiles()).toHaveLength(3);
      }
    },
  );

  test("removes a study that the same device moved to the patient first", async () => {
    const { first, second, bella, study } = await createClinic();
    await first.account.measurements.updateMeasurement(study.id, { patientId: bella.id });
    await first.account.patients.deletePatient(bella.id);

    await syncInOrder(first, second);

    expect(await second.listStudies()).toEqual([]);
  });

  test("that discards unsynced work is reported with the lost scores", async () => {
    const { first, second, bella } = await createClinic();
    await first.account.measurements.createMeasurement(
      buildManualMeasurement(bella.id, { vhs: 10.4 }),
    );
    await second.account.patients.deletePatient(bella.id);

    await syncInOrder(second, first);

    expect((await first.readSummary()).losses).toMatchObject([
      {
        message: expect.stringContaining(
          "Bella's study of 7 Mar 2025 (VHS 10.4, VLAS 2.0) was not kept",
        ),
      },
    ]);
    expect((await second.readSummary()).losses).toEqual([]);
  });

  test("of a move's destination reverts the move and reports it", async () => {
    const { first, second, alfie, bella, study } = await createClinic();
    await first.account.measurements.updateMeasurement(study.id, { patientId: bella.id });
    await second.account.patients.deletePatient(bella.id);

    await syncInOrder(second, first);

    expect(await first.listStudies()).toMatchObject([{ patientId: alfie.id }]);
    expect((await first.readSummary()).losses).toMatchObject([
      { message: expect.stringContaining("The study of 7 Mar 2025 was kept") },
    ]);
  });
});

describe("with sync off, a deletion", () => {
  test("is sent for a record whose upload was never acknowledged", async () => {
    const { first, second } = await createClinic();
    const cleo = await first.createPatient("Cleo");
    first.setInterceptor(dropResponse);
    await expect(first.syncAll()).rejects.toThrow(NetworkError);
    first.setInterceptor();

    await first.account.patients.deletePatient(cleo.id);
    await first.pushDeletions();

    await second.syncAll();
    expect(await second.account.patients.getPatient(cleo.id)).toBeNull();
  });

  test("is not sent for a record that never left the device", async () => {
    const device = await createSyncDevice(createFakeSyncServer());
    const patient = await device.createPatient("Cleo");
    await device.createStudy(patient.id);

    await device.account.patients.deletePatient(patient.id);
    await device.pushDeletions();

    expect(device.services.http.requests).toEqual([]);
  });

  test("of a study's old patient does not lose the moved study", async () => {
    const { first, second, alfie, bella, study } = await createClinic();
    await first.account.measurements.updateMeasurement(study.id, { patientId: bella.id });
    await first.account.patients.deletePatient(alfie.id);
    await first.pushDeletions();

    await syncInOrder(second, first, second);

    expect(await second.listStudies()).toMatchObject([{ id: study.id, patientId: bella.id }]);
    expect(await second.services.files.listFiles()).toHaveLength(3);
  });
});
