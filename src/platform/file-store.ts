import { exists, mkdir, moveFile, readdir, readFile } from "@dr.pogodin/react-native-fs";
import type { FileStore } from "../core/services/storage";
import { rethrowMediaError } from "./native-errors";
import {
  createDataDirectory,
  deleteIfExists,
  getDataDirectory,
  toFilePath,
  toFileUri,
} from "./paths";
import { deleteTemporaryImages } from "./temporary-files";

function getStoreDirectory(): string {
  return `${getDataDirectory()}/images`;
}

function getPath(name: string): string {
  // Names derive from record ids, which can come from the server.
  if (!/^\w[\w.-]*$/.test(name)) {
    throw new Error(`name must be a file name without a directory, got "${name}"`);
  }
  return `${getStoreDirectory()}/${name}`;
}

export async function moveIntoStore(sourcePath: string, name: string): Promise<void> {
  const path = getPath(name);
  try {
    await createDataDirectory();
    await mkdir(getStoreDirectory());
    // iOS refuses to move onto an existing file.
    await deleteIfExists(path);
    await moveFile(sourcePath, path);
  } catch (error) {
    // Android copies between file systems, and a failed copy leaves a truncated file.
    await deleteIfExists(path);
    await rethrowMediaError(error);
  }
}

export const fileStore: FileStore = {
  getUri: (name) => toFileUri(getPath(name)),
  async importFile(sourceUri, name) {
    await moveIntoStore(toFilePath(sourceUri), name);
    await deleteTemporaryImages();
  },
  hasFile: (name) => exists(getPath(name)),
  listFiles: async () => ((await exists(getStoreDirectory())) ? readdir(getStoreDirectory()) : []),
  readBase64: (name) => readFile(getPath(name), "base64"),
  deleteFile: (name) => deleteIfExists(getPath(name)),
};
