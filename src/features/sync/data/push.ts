import { readData } from "../../../core/api/api-client";
import {
  buildRecordSet,
  countRecords,
  type Deletion,
  type RecordSet,
} from "../domain/wire-records";
import { commitPushResponse } from "./acknowledgement";
import { listDeletions, prepareUpload, readOutbox } from "./outbox";
import { runLocked, splitIntoBatches, throwIfAborted, type SyncRun } from "./sync-run";

/** The server's limit for each list of a push. */
export const PUSH_BATCH_SIZE = 200;

async function pushBatch(run: SyncRun, changes: RecordSet): Promise<void> {
  const { api, account, signal } = run;
  if (countRecords(changes) > 0) {
    throwIfAborted(signal);
    const response = await readData(api.routes.POST("/sync", { body: changes, signal }));
    await runLocked(run, () => commitPushResponse(account.records, changes, response));
  }
}

async function pushDeletionBatches(run: SyncRun, deletions: Deletion[]): Promise<void> {
  for (const batch of splitIntoBatches(deletions, PUSH_BATCH_SIZE)) {
    await pushBatch(run, buildRecordSet({ deletions: batch }));
  }
}

/** Sends only the ids of deleted records that the server may have. Runs with sync off. */
export async function pushDeletions(run: SyncRun): Promise<void> {
  const deletions = await runLocked(run, () => listDeletions(run.account.records.database));
  await pushDeletionBatches(run, deletions);
}

/**
 * Sends each queued change once. Patients precede their measurements, and deletions come last, so
 * that a study leaves its old patient before that patient's cascade.
 */
export async function pushChanges(run: SyncRun): Promise<void> {
  const { records } = run.account;
  const { patients, measurements, deletions } = await runLocked(run, () => readOutbox(records));
  const totalCount = patients.length + measurements.length;
  let completedCount = 0;
  for (const [kind, references] of [
    ["patient", patients],
    ["measurement", measurements],
  ] as const) {
    for (const batch of splitIntoBatches(references, PUSH_BATCH_SIZE)) {
      run.reportProgress({ phase: "uploadingRecords", completedCount, totalCount });
      await pushBatch(
        run,
        await runLocked(run, () => prepareUpload(records.database, kind, batch)),
      );
      completedCount += batch.length;
    }
  }
  await pushDeletionBatches(run, deletions);
}
