import { readData } from "../../../core/api/api-client";
import { buildUpsert } from "../../../core/database/statements";
import { countRecords, type SyncPage } from "../domain/wire-records";
import { buildRemoteStatements, hasDeferredDeletions } from "./remote-records";
import { runLocked, throwIfAborted, type SyncRun } from "./sync-run";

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

function fetchPage({ api, signal }: SyncRun, since: string | undefined): Promise<SyncPage> {
  throwIfAborted(signal);
  return readData(api.routes.GET("/sync", { params: { query: { since } }, signal }));
}

/** Fetches each page while the previous one commits. */
export async function pullChanges(run: SyncRun): Promise<void> {
  let page: SyncPage | null = await fetchPage(run, await runLocked(run, () => readCursor(run)));
  let completedCount = 0;
  while (page !== null) {
    const currentPage: SyncPage = page;
    const nextPage: Promise<SyncPage> | null = page.hasMore ? fetchPage(run, page.cursor) : null;
    // A failed fetch is thrown by the `await` below, after this page has committed.
    nextPage?.catch(() => undefined);
    await runLocked(run, () => commitPage(run, currentPage));
    page = await nextPage;
    completedCount += countRecords(currentPage);
    if (page !== null) {
      run.reportProgress({ phase: "downloadingRecords", completedCount, totalCount: null });
    }
  }
}
