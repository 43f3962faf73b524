import type { RecordKind, RecordReference } from "../../../core/database/change-queue";
import type { RecordStore } from "../../../core/database/record-store";
import { JSON_LIST, TABLE_NAMES } from "../../../core/database/statements";
import type { SqlDatabase } from "../../../core/services/storage";
import { selectMeasurements } from "../../measurements/data/measurement-rows";
import { selectPatients } from "../../patients/data/patient-rows";
import {
  buildRecordSet,
  toMeasurementRecord,
  type Deletion,
  type RecordSet,
} from "../domain/wire-records";
import { buildSharedMark } from "./remote-records";
import { getRecordKey, listIds } from "./sync-run";

/** The queued changes at one moment. */
export interface Outbox {
  patients: RecordReference[];
  measurements: RecordReference[];
  deletions: Deletion[];
}

/** Measurements come first, so that a patient's cascade finds them already settled. */
export function listDeletions(database: SqlDatabase): Promise<Deletion[]> {
  return database.queryRows<Deletion>(
    `SELECT kind, id, deleted_at AS deletedAt, expected_patient_id AS expectedPatientId
    FROM tombstones ORDER BY kind = 'patient'`,
  );
}

/** Maps the key of each of `references` that has a row to the row's `updatedAt`. */
export async function readVersions(
  database: SqlDatabase,
  references: RecordReference[],
): Promise<Map<string, string>> {
  const versions = new Map<string, string>();
  for (const kind of ["patient", "measurement"] as const) {
    const rows = await database.queryRows<{ id: string; updatedAt: string }>(
      `SELECT id, updated_at AS updatedAt FROM ${TABLE_NAMES[kind]} WHERE id IN ${JSON_LIST}`,
      [listIds(references.filter((reference) => reference.kind === kind))],
    );
    rows.forEach(({ id, updatedAt }) => versions.set(getRecordKey({ kind, id }), updatedAt));
  }
  return versions;
}

/** Also drops queue entries with neither a row nor a tombstone. Requires the store's lock. */
export async function readOutbox({ database, queue }: RecordStore): Promise<Outbox> {
  const queued = await queue.listChanges();
  const versions = await readVersions(database, queued);
  const deletions = await listDeletions(database);
  const deletedKeys = new Set(deletions.map(getRecordKey));
  const undeleted = queued.filter((reference) => !deletedKeys.has(getRecordKey(reference)));
  const hasRow = (reference: RecordReference): boolean => versions.has(getRecordKey(reference));

  await queue.removeChanges(undeleted.filter((reference) => !hasRow(reference)));
  const edited = undeleted.filter(hasRow);
  return {
    patients: edited.filter(({ kind }) => kind === "patient"),
    measurements: edited.filter(({ kind }) => kind === "measurement"),
    deletions,
  };
}

/** Reads the current rows of `references` and marks them as shared. Requires the store's lock. */
export async function prepareUpload(
  database: SqlDatabase,
  kind: RecordKind,
  references: RecordReference[],
): Promise<RecordSet> {
  const ids = [listIds(references)];
  if (kind === "patient") {
    const patients = await selectPatients(database, `id IN ${JSON_LIST}`, ids);
    await database.executeBatch([buildSharedMark(kind, patients)]);
    return buildRecordSet({ patients });
  }
  // A measurement moved to a patient created during this run waits for the next run.
  const measurements = await selectMeasurements(
    database,
    `m.id IN ${JSON_LIST} AND (SELECT is_shared FROM patients WHERE id = m.patient_id)`,
    ids,
  );
  await database.executeBatch([buildSharedMark(kind, measurements)]);
  return buildRecordSet({ measurements: measurements.map(toMeasurementRecord) });
}
