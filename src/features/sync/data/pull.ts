import { readData } from "../../../core/api/api-client";
import { buildUpsert } from "../../../core/database/statements";
import { countRecords, type SyncPage } from "../domain/wire-records";
import { buildRemoteStatements, hasDeferredDeletions } from "./remote-records";
import { runLocked, type SyncRun } from "./sync-run";

async function readCursor({ account }: SyncRun): Promise<string | undefined> {
  const [row] = await account.records.database.queryRows<{ value: string }>(
    "SELECT value FROM sync_cursor",
  );
  return row?.value;
}

/** Commits the page and its cursor in one transaction. */
async function commitPage({ account: { records } }: SyncRun, page: SyncPage): Promise<void> {
  if (countRecords(page) === 0 && !(await hasDeferredDeletions(records.database))) {
    return;
  }
  const pending = await records.queue.listChanges();
  await records.commitRemoteChange([
    ...(await buildRemoteStatements(records.database, page, pending)),
    buildUpsert("sync_cursor", { id: 1, value: page.cursor }),
  ]);
}

export async function pullChanges(run: SyncRun): Promise<void> {
  const { api, signal } = run;
  let since = await runLocked(run, () => readCursor(run));
  let completedCount = 0;
  for (;;) {
    const page = await readData(api.routes.GET("/sync", { params: { query: { since } }, signal }));
    await runLocked(run, () => commitPage(run, page));
    if (!page.hasMore) {
      return;
    }
    since = page.cursor;
    completedCount += countRecords(page);
    run.reportProgress({ phase: "downloadingRecords", completedCount, totalCount: null });
  }
}
