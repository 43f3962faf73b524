import { getNextTimestamp, type RecordStore } from "../../../core/database/record-store";
import { buildDeletion } from "../../../core/database/statements";
import { RecordDeletedError } from "../../../core/errors";
import { selectPatients } from "../../patients/data/patient-rows";
import type { Measurement } from "../domain/measurement";
import { buildMeasurementUpsert, selectMeasurements } from "./measurement-rows";

export type NewMeasurement = Omit<
  Measurement,
  "createdBy" | "createdByName" | "createdAt" | "updatedAt"
>;

export type MeasurementChanges = Partial<Pick<Measurement, "patientId" | "studyDate" | "note">>;

export interface MeasurementRepository {
  /** Newest study first. */
  listMeasurements(patientId: string): Promise<Measurement[]>;
  getMeasurement(id: string): Promise<Measurement | null>;
  /** The caller makes the `id`. A second call with the same `id` returns the first result. */
  createMeasurement(measurement: NewMeasurement): Promise<Measurement>;
  /** Empty `changes` write nothing, so they cannot win a sync conflict. */
  updateMeasurement(id: string, changes: MeasurementChanges): Promise<Measurement>;
  /** Also deletes the measurement's image files. */
  deleteMeasurement(id: string): Promise<void>;
}

export function createMeasurementRepository(
  store: RecordStore,
  author: { userId: string; displayName: string },
): MeasurementRepository {
  const { database } = store;

  async function getMeasurement(id: string): Promise<Measurement | null> {
    const [measurement] = await selectMeasurements(database, "m.id = ?", [id]);
    return measurement ?? null;
  }

  async function writeMeasurement(measurement: Measurement): Promise<Measurement> {
    const [patient] = await selectPatients(database, "id = ?", [measurement.patientId]);
    if (patient === undefined) {
      throw new RecordDeletedError(`Patient ${measurement.patientId} does not exist`);
    }
    await store.commitLocalChange(
      [{ kind: "measurement", id: measurement.id }],
      buildMeasurementUpsert(measurement),
    );
    return measurement;
  }

  return {
    getMeasurement,

    listMeasurements: (patientId) => selectMeasurements(database, "m.patient_id = ?", [patientId]),

    createMeasurement: (measurement) =>
      store.runExclusive(async () => {
        const existing = await getMeasurement(measurement.id);
        if (existing !== null) {
          return existing;
        }
        const now = store.getCurrentTime().toISOString();
        return writeMeasurement({
          ...measurement,
          createdBy: author.userId,
          createdByName: author.displayName,
          createdAt: now,
          updatedAt: now,
        });
      }),

    updateMeasurement: (id, changes) =>
      store.runExclusive(async () => {
        const measurement = await getMeasurement(id);
        if (measurement === null) {
          throw new RecordDeletedError(`Measurement ${id} does not exist`);
        }
        if (Object.keys(changes).length === 0) {
          return measurement;
        }
        const updatedAt = getNextTimestamp(store.getCurrentTime(), measurement.updatedAt);
        return writeMeasurement({ ...measurement, ...changes, updatedAt });
      }),

    deleteMeasurement: (id) =>
      store.runExclusive(() => {
        const reference = { kind: "measurement", id } as const;
        const deletedAt = store.getCurrentTime().toISOString();
        return store.commitLocalChange([reference], buildDeletion(reference, deletedAt));
      }),
  };
}
