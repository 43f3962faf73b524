import {
  DocumentDirectoryPath,
  exists,
  LibraryDirectoryPath,
  mkdir,
  TemporaryDirectoryPath,
  unlink,
} from "@dr.pogodin/react-native-fs";
import { Platform } from "react-native";
import { rethrowWriteError } from "./native-errors";

const FILE_SCHEME = "file://";

export function toFileUri(path: string): string {
  return FILE_SCHEME + path.split("/").map(encodeURIComponent).join("/");
}

/** react-native-fs strips the scheme from a URI but does not percent-decode it. */
export function toFilePath(uri: string): string {
  return uri.startsWith(FILE_SCHEME) ? decodeURIComponent(uri.slice(FILE_SCHEME.length)) : uri;
}

/** The path ends with a slash on iOS only. */
export const TEMPORARY_DIRECTORY = TemporaryDirectoryPath.replace(/\/$/, "");

/** The private directory of all stored records. AsyncStorage also keeps its databases in it. */
export function getDataDirectory(): string {
  return Platform.OS === "ios"
    ? `${LibraryDirectoryPath}/Application Support`
    : DocumentDirectoryPath;
}

/**
 * Creates the data directory and excludes it from iCloud backups, because patient data leaves the
 * device only through cloud sync. On Android the manifest disables backups.
 */
export function createDataDirectory(): Promise<void> {
  return mkdir(getDataDirectory(), { NSURLIsExcludedFromBackupKey: true }).catch(rethrowWriteError);
}

/** `unlink` rejects for a missing file, with no code for it on Android. */
export async function deleteIfExists(path: string): Promise<void> {
  try {
    await unlink(path);
  } catch (error) {
    if (await exists(path)) {
      throw error;
    }
  }
}
