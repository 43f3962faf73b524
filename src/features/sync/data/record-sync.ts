import { pullChanges } from "./pull";
import { pushChanges } from "./push";
import type { SyncRun } from "./sync-run";

/** Pushes first, because a pull skips the records that are still queued. */
export async function syncRecords(run: SyncRun): Promise<void> {
  await pushChanges(run);
  await pullChanges(run);
}
