import { openAccount } from "../../src/account/account";
import { createApiClient } from "../../src/core/api/api-client";
import { selectMeasurements } from "../../src/features/measurements/data/measurement-rows";
import { selectPatients } from "../../src/features/patients/data/patient-rows";
import { syncImages } from "../../src/features/sync/data/image-sync";
import { pushDeletions } from "../../src/features/sync/data/push";
import { syncRecords } from "../../src/features/sync/data/record-sync";
import type { SyncRun } from "../../src/features/sync/data/sync-run";
import { readSyncSummary } from "../../src/features/sync/data/sync-summary";
import { buildAutoMeasurement, buildPatientDetails, buildProfile } from "../builders";
import { saveStudy } from "../devices";
import { createFakeServices } from "../fakes/services";
import type { FakeSyncServer, Interceptor } from "../fakes/sync-server";

export type SyncDevice = Awaited<ReturnType<typeof createSyncDevice>>;

/** A device without the scheduler: it syncs only when the test calls it. */
export async function createSyncDevice(
  server: FakeSyncServer,
  getCurrentTime?: () => Date,
  services = createFakeServices(),
) {
  const profile = buildProfile({ tier: "pro" });
  const openDeviceAccount = () => openAccount(services, profile, getCurrentTime);
  server.addRoutes(services.http);

  const createRun = (signal = new AbortController().signal): SyncRun => ({
    account: device.account,
    api: createApiClient(services),
    files: services.files,
    signal,
    reportProgress: () => undefined,
  });

  const device = {
    services,
    profile,
    account: await openDeviceAccount(),

    async restartApp() {
      device.account = await openDeviceAccount();
    },
    setInterceptor: (interceptor?: Interceptor) => server.addRoutes(services.http, interceptor),

    syncRecords: (signal?: AbortSignal) => syncRecords(createRun(signal)),
    syncImages: () => syncImages(createRun()),
    pushDeletions: () => pushDeletions(createRun()),
    async syncAll() {
      await device.syncRecords();
      await device.syncImages();
    },

    createPatient: (name: string) =>
      device.account.patients.createPatient(buildPatientDetails({ name })),
    /** Saves an automatic study whose save the server has counted. */
    createStudy(patientId: string) {
      const study = buildAutoMeasurement(patientId);
      server.records.savedJobIds.add(study.analysis!.jobId);
      return saveStudy(device, study);
    },

    listPatients: () => selectPatients(device.account.records.database, "1 ORDER BY id", []),
    listStudies: () => selectMeasurements(device.account.records.database, "1", []),
    readSummary: () => readSyncSummary(device.account.records),
  };
  return device;
}

export async function syncInOrder(...devices: SyncDevice[]) {
  for (const device of devices) {
    await device.syncAll();
  }
}

export const dropResponse: Interceptor = (_, serveRequest) => {
  serveRequest();
  throw new Error("Response dropped");
};
