import { getImageFileName } from "../../../core/database/image-files";
import type { FileStore } from "../../../core/services/storage";

/** Returns those of `imageIds` whose overlay file is on this device. */
export async function listStoredOverlays(
  files: FileStore,
  accountKey: string,
  imageIds: string[],
): Promise<string[]> {
  const isStored = await Promise.all(
    imageIds.map((id) => files.hasFile(getImageFileName(accountKey, id, "overlay"))),
  );
  return imageIds.filter((_, index) => isStored[index]);
}

/** Returns the base64 overlay of each of `imageIds` that is on this device. */
export async function readOverlays(
  files: FileStore,
  accountKey: string,
  imageIds: string[],
): Promise<Map<string, string>> {
  const overlays = new Map<string, string>();
  for (const id of await listStoredOverlays(files, accountKey, imageIds)) {
    overlays.set(id, await files.readBase64(getImageFileName(accountKey, id, "overlay")));
  }
  return overlays;
}
