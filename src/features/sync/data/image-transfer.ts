import { getImageFileName, type ImageVariant } from "../../../core/database/image-files";
import { ApiError } from "../../../core/errors";
import type { SqlStatement } from "../../../core/services/storage";
import { runWithTimeout } from "../../../core/timeout";
import { runLocked, throwIfAborted, type SyncRun } from "./sync-run";
import { buildRefusalUpdate } from "./sync-summary";

export const DOWNLOAD_ORDER = [
  "thumbnail",
  "overlay",
  "original",
] as const satisfies ImageVariant[];

const TRANSFER_TIMEOUT_MS = 120_000;
const REFUSAL_STATUSES = [413, 422];
const MISSING_FILE_REASON = "The image file is no longer on this phone.";

export interface ImageDownload {
  id: string;
  /** The index in `DOWNLOAD_ORDER` of the file to download. */
  variantIndex: number;
}

/** Resolves to false on 404: the study was deleted, and the record pipeline pulls the deletion. */
async function runTransfer(
  run: SyncRun,
  transfer: (signal: AbortSignal) => Promise<unknown>,
): Promise<boolean> {
  throwIfAborted(run.signal);
  try {
    await runWithTimeout({ timeoutMs: TRANSFER_TIMEOUT_MS, parentSignal: run.signal }, transfer);
    return true;
  } catch (error) {
    if (error instanceof ApiError && error.status === 404) {
      return false;
    }
    throw error;
  }
}

async function sendOriginal(run: SyncRun, id: string): Promise<SqlStatement[]> {
  const name = getImageFileName(run.account.accountKey, id, "original");
  if (!(await run.files.hasFile(name))) {
    return [buildRefusalUpdate("image", id, MISSING_FILE_REASON)];
  }
  try {
    const file = { fieldName: "image", name };
    const isStored = await runTransfer(run, (signal) =>
      run.api.sendForm(`/images/${id}`, { method: "PUT", file, signal }),
    );
    const sql = "UPDATE images SET remote_state = 'stored' WHERE id = ?";
    return isStored ? [{ sql, parameters: [id] }] : [];
  } catch (error) {
    if (error instanceof ApiError && REFUSAL_STATUSES.includes(error.status)) {
      return [buildRefusalUpdate("image", id, error.message)];
    }
    throw error;
  }
}

export async function uploadImage(run: SyncRun, id: string): Promise<void> {
  const statements = await sendOriginal(run, id);
  await runLocked(run, () => run.account.records.database.executeBatch(statements));
}

function getFileName({ account }: SyncRun, { id, variantIndex }: ImageDownload): string {
  return getImageFileName(account.accountKey, id, DOWNLOAD_ORDER[variantIndex]!);
}

/** The study can be deleted during a download, before or after the file is written. */
async function commitDownloads(run: SyncRun, downloads: ImageDownload[]): Promise<void> {
  const statements: SqlStatement[] = [];
  for (const download of downloads) {
    const { id, variantIndex } = download;
    if (await run.files.hasFile(getFileName(run, download))) {
      statements.push(
        {
          sql: "UPDATE images SET file_count = file_count + 1 WHERE id = ? AND file_count = ?",
          parameters: [id, variantIndex],
        },
        {
          sql: `INSERT OR IGNORE INTO pending_file_deletions
            SELECT ? WHERE NOT EXISTS (SELECT 1 FROM images WHERE id = ?)`,
          parameters: [id, id],
        },
      );
    }
  }
  if (statements.length > 0) {
    // The commit also refetches the queries that wait for these files.
    await run.account.records.commitRemoteChange(statements);
  }
}

/** Downloads the files in parallel, and keeps those that arrive even when another fails. */
export async function downloadImageFiles(run: SyncRun, downloads: ImageDownload[]): Promise<void> {
  const errors: unknown[] = [];
  await Promise.all(
    downloads.map((download) => {
      const path = `/images/${download.id}?variant=${DOWNLOAD_ORDER[download.variantIndex]}`;
      return runTransfer(run, (signal) =>
        run.api.downloadFile(path, getFileName(run, download), signal),
      ).catch((error: unknown) => errors.push(error));
    }),
  );
  await run.account.records.runExclusive(() => commitDownloads(run, downloads));
  if (errors.length > 0) {
    throw errors[0];
  }
}
