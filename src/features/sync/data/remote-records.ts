import type { RecordKind, RecordReference } from "../../../core/database/change-queue";
import { JSON_LIST, TABLE_NAMES } from "../../../core/database/statements";
import type { SqlDatabase, SqlStatement } from "../../../core/services/storage";
import { buildMeasurementUpsert } from "../../measurements/data/measurement-rows";
import { buildPatientUpsert } from "../../patients/data/patient-rows";
import {
  fromMeasurementRecord,
  type MeasurementRecord,
  type RecordSet,
} from "../domain/wire-records";
import { getRecordKey, listIds } from "./sync-run";

async function selectIds(
  database: SqlDatabase,
  sql: string,
  parameters: string[] = [],
): Promise<Set<string>> {
  const rows = await database.queryRows<{ id: string }>(sql, parameters);
  return new Set(rows.map((row) => row.id));
}

export function buildSharedMark(kind: RecordKind, records: { id: string }[]): SqlStatement {
  const assignments =
    kind === "patient"
      ? "is_shared = 1"
      : "is_shared = 1, remote_patient_id = coalesce(remote_patient_id, patient_id)";
  return {
    sql: `UPDATE ${TABLE_NAMES[kind]} SET ${assignments} WHERE id IN ${JSON_LIST}`,
    parameters: [listIds(records)],
  };
}

async function buildMeasurementStatements(
  database: SqlDatabase,
  records: MeasurementRecord[],
): Promise<SqlStatement[]> {
  const images = records.flatMap(({ image }) => image ?? []);
  const localImageIds = await selectIds(
    database,
    `SELECT id FROM images WHERE id IN ${JSON_LIST}`,
    [listIds(images)],
  );
  return [
    ...records.map(fromMeasurementRecord).flatMap(buildMeasurementUpsert),
    {
      sql: `UPDATE measurements SET is_shared = 1, remote_patient_id = patient_id
        WHERE id IN ${JSON_LIST}`,
      parameters: [listIds(records)],
    },
    {
      sql: `UPDATE images SET file_count = 0 WHERE id IN ${JSON_LIST}`,
      parameters: [listIds(images.filter(({ id }) => !localImageIds.has(id)))],
    },
    {
      sql: `UPDATE images SET remote_state = iif(id IN ${JSON_LIST}, 'stored', 'missing')
        WHERE id IN ${JSON_LIST}`,
      parameters: [
        listIds(images.filter(({ remotePath }) => remotePath !== null)),
        listIds(images),
      ],
    },
  ];
}

/**
 * A deleted patient's row is removed only after its last measurement. The server sends each
 * measurement's own deletion or move, possibly in a later page, and a local cascade would destroy
 * one that survives under another patient.
 */
function buildDeletionStatements(
  deletions: RecordReference[],
  pending: RecordReference[],
): SqlStatement[] {
  const listIdsOfKind = (references: RecordReference[], kind: RecordKind): string =>
    listIds(references.filter((reference) => reference.kind === kind));
  return [
    {
      sql: `DELETE FROM measurements WHERE id IN ${JSON_LIST}`,
      parameters: [listIdsOfKind(deletions, "measurement")],
    },
    {
      sql: `UPDATE patients SET is_deleted_remotely = 1 WHERE id IN ${JSON_LIST}`,
      parameters: [listIdsOfKind(deletions, "patient")],
    },
    {
      sql: `DELETE FROM patients WHERE is_deleted_remotely AND id NOT IN ${JSON_LIST}
        AND NOT EXISTS (SELECT 1 FROM measurements WHERE patient_id = patients.id)`,
      parameters: [listIdsOfKind(pending, "patient")],
    },
  ];
}

export async function hasDeferredDeletions(database: SqlDatabase): Promise<boolean> {
  const ids = await selectIds(database, "SELECT id FROM patients WHERE is_deleted_remotely");
  return ids.size > 0;
}

/**
 * Returns the statements that make the device's records equal to `records`. It skips `pending`
 * records: the server resolves their conflicts, and returns the outcome when they are pushed.
 */
export async function buildRemoteStatements(
  database: SqlDatabase,
  records: RecordSet,
  pending: RecordReference[],
): Promise<SqlStatement[]> {
  const pendingKeys = new Set(pending.map(getRecordKey));
  const isSettled = (kind: RecordKind, id: string): boolean =>
    !pendingKeys.has(getRecordKey({ kind, id }));

  const patients = records.patients.filter(({ id }) => isSettled("patient", id));
  const patientIds = await selectIds(database, `SELECT id FROM patients WHERE id IN ${JSON_LIST}`, [
    JSON.stringify(records.measurements.map(({ patientId }) => patientId)),
  ]);
  patients.forEach(({ id }) => patientIds.add(id));
  // A patient is missing only after a local deletion, which gives the measurement a new revision.
  const measurements = records.measurements.filter(
    ({ id, patientId }) => isSettled("measurement", id) && patientIds.has(patientId),
  );
  const deletions = records.deletions.filter(({ kind, id }) => isSettled(kind, id));

  return [
    ...patients.map(buildPatientUpsert),
    buildSharedMark("patient", patients),
    ...(await buildMeasurementStatements(database, measurements)),
    ...buildDeletionStatements(deletions, pending),
  ];
}
