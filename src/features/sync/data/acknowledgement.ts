import type { RecordReference } from "../../../core/database/change-queue";
import type { RecordStore } from "../../../core/database/record-store";
import type { SqlDatabase, SqlStatement } from "../../../core/services/storage";
import { selectMeasurements } from "../../measurements/data/measurement-rows";
import { selectPatients } from "../../patients/data/patient-rows";
import {
  describeLostPatientEdit,
  describeLostStudy,
  describeRevertedMove,
} from "../domain/loss-messages";
import type { ChangeResult, PushResponse, RecordSet } from "../domain/wire-records";
import { readVersions } from "./outbox";
import { buildRemoteStatements } from "./remote-records";
import { buildLossInsert, buildRefusalUpdate } from "./sync-summary";
import { getRecordKey } from "./sync-run";

/** Drops the results of records that were edited or deleted while the request was in flight. */
async function selectCurrentResults(
  database: SqlDatabase,
  sent: RecordSet,
  results: ChangeResult[],
): Promise<ChangeResult[]> {
  const sentVersions = new Map([
    ...sent.patients.map(
      ({ id, updatedAt }) => [getRecordKey({ kind: "patient", id }), updatedAt] as const,
    ),
    ...sent.measurements.map(
      ({ id, updatedAt }) => [getRecordKey({ kind: "measurement", id }), updatedAt] as const,
    ),
  ]);
  const versions = await readVersions(database, results);
  return results.filter((result) => {
    const key = getRecordKey(result);
    return !sentVersions.has(key) || sentVersions.get(key) === versions.get(key);
  });
}

async function readPatientName(database: SqlDatabase, patientId: string): Promise<string> {
  const [patient] = await selectPatients(database, "id = ?", [patientId]);
  return patient!.name;
}

async function describeLoss(
  database: SqlDatabase,
  { kind, id }: RecordReference,
  remote: RecordSet,
): Promise<string> {
  if (kind === "patient") {
    return describeLostPatientEdit(await readPatientName(database, id));
  }
  const study = (await selectMeasurements(database, "m.id = ?", [id]))[0]!;
  const patientName = await readPatientName(database, study.patientId);
  return remote.measurements.some((measurement) => measurement.id === id)
    ? describeRevertedMove(study, patientName)
    : describeLostStudy(study, patientName);
}

function buildTombstoneRemoval({ kind, id }: RecordReference): SqlStatement {
  return { sql: "DELETE FROM tombstones WHERE kind = ? AND id = ?", parameters: [kind, id] };
}

/**
 * Adopts the server's outcome for each change in `sent`, then dequeues it. A refused change stays
 * queued. Requires the store's lock.
 */
export async function commitPushResponse(
  store: RecordStore,
  sent: RecordSet,
  response: PushResponse,
): Promise<void> {
  const { database, queue } = store;
  const results = await selectCurrentResults(database, sent, response.results);
  const settled = results.filter(({ status }) => status !== "refused");
  const settledKeys = new Set(settled.map(getRecordKey));
  const queued = await queue.listChanges();
  const pending = queued.filter((reference) => !settledKeys.has(getRecordKey(reference)));

  const statements = [
    ...settled.map(buildTombstoneRemoval),
    ...results.map(({ kind, id, error }) => buildRefusalUpdate(kind, id, error?.message ?? null)),
  ];
  for (const result of results.filter(({ status }) => status === "target_deleted")) {
    statements.push(buildLossInsert(await describeLoss(database, result, response.records)));
  }
  statements.push(...(await buildRemoteStatements(database, response.records, pending)));

  // In this order a crash can repeat a push, which is idempotent, but never skip one.
  await store.commitRemoteChange(statements);
  await queue.removeChanges(settled);
}
