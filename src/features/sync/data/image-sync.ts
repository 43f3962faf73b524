import { DOWNLOAD_ORDER, downloadImageFiles, uploadImage } from "./image-transfer";
import { runLocked, splitIntoBatches, type SyncRun } from "./sync-run";
import { NEEDS_UPLOAD } from "./sync-summary";

const PARALLEL_DOWNLOAD_COUNT = 4;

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

async function uploadImages(run: SyncRun): Promise<void> {
  const images = await selectImages(
    run,
    `${NEEDS_UPLOAD} AND images.id NOT IN (SELECT id FROM sync_refusals WHERE kind = 'image')`,
  );
  for (const [completedCount, { id }] of images.entries()) {
    run.reportProgress({ phase: "uploadingImages", completedCount, totalCount: images.length });
    await uploadImage(run, id);
  }
}

/** Downloads every thumbnail, then every overlay, then every original. */
async function downloadImages(run: SyncRun): Promise<void> {
  const images = await selectImages(
    run,
    `remote_state = 'stored' AND file_count < ${DOWNLOAD_ORDER.length}`,
  );
  const downloads = DOWNLOAD_ORDER.map((_, variantIndex) =>
    images
      .filter(({ fileCount }) => fileCount <= variantIndex)
      .map(({ id }) => ({ id, variantIndex })),
  );
  const totalCount = downloads.flat().length;
  let completedCount = 0;
  for (const batch of downloads.flatMap((each) =>
    splitIntoBatches(each, PARALLEL_DOWNLOAD_COUNT),
  )) {
    run.reportProgress({ phase: "downloadingImages", completedCount, totalCount });
    await downloadImageFiles(run, batch);
    completedCount += batch.length;
  }
}

/** Downloads run even when uploads fail, for example because the server's disk is full. */
export async function syncImages(run: SyncRun): Promise<void> {
  try {
    await uploadImages(run);
  } finally {
    await downloadImages(run);
  }
}
