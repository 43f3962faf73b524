import type { Account } from "../../../account/account";
import type { ApiClient } from "../../../core/api/api-client";
import type { RecordReference } from "../../../core/database/change-queue";
import type { FileStore } from "../../../core/services/storage";
import type { Progress } from "../domain/sync-status";

/** The context of one run of the record or image pipeline. */
export interface SyncRun {
  account: Pick<Account, "accountKey" | "records">;
  api: ApiClient;
  files: FileStore;
  /** Aborts on sign-out and when sync is toggled. */
  signal: AbortSignal;
  reportProgress(progress: Progress): void;
}

export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new Error("The sync run was aborted");
  }
}

/** Runs `task` under the store's lock, unless the run was aborted while it waited for the lock. */
export function runLocked<Result>(run: SyncRun, task: () => Promise<Result>): Promise<Result> {
  return run.account.records.runExclusive(() => {
    throwIfAborted(run.signal);
    return task();
  });
}

export function getRecordKey({ kind, id }: RecordReference): string {
  return `${kind}/${id}`;
}

export function listIds(records: { id: string }[]): string {
  return JSON.stringify(records.map((record) => record.id));
}

export function splitIntoBatches<Item>(items: Item[], batchSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}
