import { ApiError } from "../../../core/errors";
import {
  DOWNLOAD_ORDER,
  downloadImageFiles,
  uploadImage,
  type ImageDownload,
} from "./image-transfer";
import { runLocked, splitIntoBatches, type SyncRun } from "./sync-run";
import { NEEDS_UPLOAD } from "./sync-summary";

const PARALLEL_DOWNLOAD_COUNT = 4;
/** A long download looks for new uploads and new thumbnails after this many files. */
export const DOWNLOADS_PER_ROUND = 100;

interface ImageRow {
  id: string;
  fileCount: number;
}

/** Newest study first. */
function selectImages(run: SyncRun, condition: string): Promise<ImageRow[]> {
  return runLocked(run, () =>
    run.account.records.database.queryRows<ImageRow>(
      `SELECT images.id, file_count AS fileCount
      FROM images JOIN measurements m ON m.id = measurement_id
      WHERE ${condition} ORDER BY m.study_date DESC`,
    ),
  );
}

/** A 500 can be specific to one image. Any other failure would repeat for the next one. */
function isSpecificToImage(error: unknown): boolean {
  return error instanceof ApiError && error.status === 500;
}

/** Resolves to the errors that occurred. */
async function uploadImages(run: SyncRun): Promise<unknown[]> {
  const images = await selectImages(
    run,
    `${NEEDS_UPLOAD} AND images.id NOT IN (SELECT id FROM sync_refusals WHERE kind = 'image')`,
  );
  const errors: unknown[] = [];
  for (const [completedCount, { id }] of images.entries()) {
    run.reportProgress({ phase: "uploadingImages", completedCount, totalCount: images.length });
    await uploadImage(run, id).catch((error: unknown) => errors.push(error));
    if (!errors.every(isSpecificToImage)) {
      break;
    }
  }
  return errors;
}

function getDownloadKey({ id, variantIndex }: ImageDownload): string {
  return `${id}/${variantIndex}`;
}

/** Lists every missing thumbnail, then every overlay, then every original. */
async function listDownloads(run: SyncRun, attemptedKeys: Set<string>): Promise<ImageDownload[]> {
  const images = await selectImages(
    run,
    `remote_state = 'stored' AND file_count < ${DOWNLOAD_ORDER.length}`,
  );
  return DOWNLOAD_ORDER.flatMap((_, variantIndex) =>
    images
      .filter(({ fileCount }) => fileCount <= variantIndex)
      .map(({ id }) => ({ id, variantIndex })),
  ).filter((download) => !attemptedKeys.has(getDownloadKey(download)));
}

/** Downloads continue after a failed upload, for example while the server's disk is full. */
export async function syncImages(run: SyncRun): Promise<void> {
  const attemptedKeys = new Set<string>();
  const errors: unknown[] = [];
  let downloads: ImageDownload[];
  do {
    if (errors.length === 0) {
      errors.push(...(await uploadImages(run)));
    }
    downloads = await listDownloads(run, attemptedKeys);
    const totalCount = attemptedKeys.size + downloads.length;
    const round = downloads.slice(0, DOWNLOADS_PER_ROUND);
    for (const batch of splitIntoBatches(round, PARALLEL_DOWNLOAD_COUNT)) {
      const completedCount = attemptedKeys.size;
      run.reportProgress({ phase: "downloadingImages", completedCount, totalCount });
      batch.forEach((download) => attemptedKeys.add(getDownloadKey(download)));
      await downloadImageFiles(run, batch).catch((error: unknown) => {
        if (!isSpecificToImage(error)) {
          throw error;
        }
        errors.push(error);
      });
    }
  } while (downloads.length > DOWNLOADS_PER_ROUND);
  if (errors.length > 0) {
    throw errors[0];
  }
}
