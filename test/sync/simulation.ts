import { getImageFileName, IMAGE_VARIANTS } from "../../src/core/database/image-files";
import { NetworkError } from "../../src/core/errors";
import { buildAutoMeasurement, buildManualMeasurement } from "../builders";
import { createFakeServices } from "../fakes/services";
import { createFakeSyncServer } from "../fakes/sync-server";
import { createSyncDevice, dropResponse, type SyncDevice } from "./sync-device";

const DAY_MS = 86_400_000;
const CLOCK_OFFSETS_MS = [-DAY_MS, 0, DAY_MS];

/** `targetIndex` and `patientIndex` choose among the device's records, modulo their count. */
export interface Edit {
  type:
    | "createPatient"
    | "renamePatient"
    | "deletePatient"
    | "createStudy"
    | "editStudy"
    | "moveStudy"
    | "deleteStudy";
  targetIndex: number;
  patientIndex: number;
}

export type Action =
  | Edit
  | { type: "sync" | "toggleSync" | "toggleNetwork" }
  | { type: "loseResponse"; requestIndex: number }
  | { type: "editDuringSync"; requestIndex: number; edit: Edit }
  | { type: "crash"; writeIndex: number; during: Edit | { type: "sync" } };

/** One committed write. Its `label` is also the record's name or note, and is unique. */
export interface Version {
  label: string;
  /** The label that the device showed when it wrote this version. */
  parentLabel: string | null;
  patientId: string | null;
}

class CrashError extends Error {}

interface SimulatedDevice {
  device: SyncDevice;
  isSyncEnabled: boolean;
  /** At 0 every write fails, as after a crash. */
  remainingWriteCount: number;
  movedStudyIds: Set<string>;
}

/** Three devices with skewed clocks, and the history of what their users did. */
export async function createSimulation() {
  let timeMs = Date.parse("2026-01-01T00:00:00Z");
  let labelCount = 0;
  const server = createFakeSyncServer({ getTimeMs: () => timeMs, pageSize: 2 });
  const versionsById = new Map<string, Version[]>();
  const deletedIds = new Set<string>();
  /** Studies that a device moved to a patient and deleted with it before the move was acknowledged. */
  const movedAndDeletedIds = new Set<string>();

  async function createDevice(clockOffsetMs: number): Promise<SimulatedDevice> {
    const state = {
      isSyncEnabled: true,
      remainingWriteCount: Infinity,
      movedStudyIds: new Set<string>(),
    };
    function countWrites<Arguments extends unknown[]>(
      write: (...args: Arguments) => Promise<void>,
    ) {
      return async (...args: Arguments) => {
        if (state.remainingWriteCount-- <= 0) {
          throw new CrashError();
        }
        return write(...args);
      };
    }
    const services = createFakeServices();
    const { keyValueStore, files, openDatabase } = services;
    keyValueStore.setItems = countWrites(keyValueStore.setItems);
    keyValueStore.removeItems = countWrites(keyValueStore.removeItems);
    files.deleteFile = countWrites(files.deleteFile);
    services.openDatabase = async (name) => {
      const database = await openDatabase(name);
      return { ...database, executeBatch: countWrites(database.executeBatch) };
    };
    const device = await createSyncDevice(server, () => new Date(timeMs + clockOffsetMs), services);
    return Object.assign(state, { device });
  }

  function pickRecord<Item extends { id: string }>(records: Item[], index: number) {
    const recordsInCreationOrder = [...versionsById.keys()].flatMap((id) =>
      records.filter((record) => record.id === id),
    );
    return recordsInCreationOrder[index % records.length];
  }

  function addVersion(id: string, version: Version) {
    versionsById.set(id, [...(versionsById.get(id) ?? []), version]);
  }

  /** A crash inside a repository call precedes its commit, so the history omits that write. */
  async function applyEdit({ device, movedStudyIds }: SimulatedDevice, edit: Edit) {
    const { patients, measurements, records, accountKey } = device.account;
    const label = `version ${++labelCount}`;
    const studies = await device.listStudies();
    const patient = pickRecord(await device.listPatients(), edit.patientIndex);
    const study = pickRecord(studies, edit.targetIndex);

    if (edit.type === "createPatient" || patient === undefined) {
      const { id } = await device.createPatient(label);
      addVersion(id, { label, parentLabel: null, patientId: null });
    } else if (edit.type === "renamePatient") {
      await patients.updatePatient(patient.id, { name: label });
      addVersion(patient.id, { label, parentLabel: patient.name, patientId: null });
    } else if (edit.type === "deletePatient") {
      const queued = await records.queue.listChanges();
      await patients.deletePatient(patient.id);
      deletedIds.add(patient.id);
      studies
        .filter(({ id, patientId }) => patientId === patient.id && movedStudyIds.has(id))
        .filter(({ id }) => queued.some((change) => change.id === id))
        .forEach(({ id }) => movedAndDeletedIds.add(id));
    } else if (edit.type === "createStudy" || study === undefined) {
      const buildMeasurement = edit.targetIndex % 2 ? buildManualMeasurement : buildAutoMeasurement;
      const { id, analysis, image } = await measurements.createMeasurement(
        buildMeasurement(patient.id, { note: label }),
      );
      addVersion(id, { label, parentLabel: null, patientId: patient.id });
      if (analysis && image) {
        server.records.savedJobIds.add(analysis.jobId);
        for (const variant of IMAGE_VARIANTS) {
          device.services.files.contents.set(
            getImageFileName(accountKey, image.id, variant),
            variant,
          );
        }
      }
    } else if (edit.type === "deleteStudy") {
      await measurements.deleteMeasurement(study.id);
      deletedIds.add(study.id);
    } else {
      const patientId = edit.type === "moveStudy" ? patient.id : study.patientId;
      await measurements.updateMeasurement(study.id, { patientId, note: label });
      addVersion(study.id, { label, parentLabel: study.note, patientId });
      if (patientId !== study.patientId) {
        movedStudyIds.add(study.id);
      }
    }
  }

  async function runSync({ device, isSyncEnabled }: SimulatedDevice) {
    try {
      await (isSyncEnabled ? device.syncAll() : device.pushDeletions());
    } catch (error) {
      if (!(error instanceof NetworkError)) {
        throw error;
      }
    } finally {
      device.setInterceptor();
    }
  }

  async function applyAction(simulated: SimulatedDevice, action: Action): Promise<void> {
    const { device } = simulated;
    let requestIndex = 0;
    switch (action.type) {
      case "sync":
        return runSync(simulated);
      case "toggleSync":
        simulated.isSyncEnabled = !simulated.isSyncEnabled;
        return;
      case "toggleNetwork":
        return device.services.network.setOnline(!device.services.network.isOnline());
      case "loseResponse":
        device.setInterceptor((request, serveRequest) =>
          requestIndex++ === action.requestIndex
            ? dropResponse(request, serveRequest)
            : serveRequest(),
        );
        return runSync(simulated);
      case "editDuringSync":
        device.setInterceptor(async (_, serveRequest) => {
          const response = serveRequest();
          if (requestIndex++ === action.requestIndex) {
            await applyEdit(simulated, action.edit);
          }
          return response;
        });
        return runSync(simulated);
      case "crash":
        simulated.remainingWriteCount = action.writeIndex;
        await applyAction(simulated, action.during).catch((error: unknown) => {
          if (!(error instanceof CrashError)) {
            throw error;
          }
        });
        simulated.remainingWriteCount = Infinity;
        return device.restartApp();
      default:
        return applyEdit(simulated, action);
    }
  }

  const simulatedDevices = await Promise.all(CLOCK_OFFSETS_MS.map(createDevice));
  return {
    server,
    devices: simulatedDevices.map(({ device }) => device),
    versionsById,
    deletedIds,
    movedAndDeletedIds,
    runStep(deviceIndex: number, elapsedMs: number, action: Action) {
      timeMs += elapsedMs;
      return applyAction(simulatedDevices[deviceIndex]!, action);
    },
  };
}
