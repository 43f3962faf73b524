import { getFSInfo } from "@dr.pogodin/react-native-fs";
import { StorageFullError } from "../core/errors";

/** NSFileWriteOutOfSpaceError and ENOSPC. iOS localizes its messages, so only the code is stable. */
const STORAGE_FULL_CODES = ["NSCocoaErrorDomain:640", "NSPOSIXErrorDomain:28"];

/** The untranslated messages of Android's ENOSPC and of SQLITE_FULL. */
const STORAGE_FULL_MESSAGE = /ENOSPC|No space left on device|database or disk is full/i;

/** Android's free space includes blocks reserved for the system, so a full disk is not at zero. */
const LOW_FREE_SPACE_BYTES = 200 * 1024 * 1024;

/** Returns the `code` that a native module attached to its rejection, or "". */
export function getErrorCode(error: unknown): string {
  return error instanceof Error && "code" in error ? String(error.code) : "";
}

export function isStorageFull(error: unknown): boolean {
  return (
    STORAGE_FULL_CODES.includes(getErrorCode(error)) || STORAGE_FULL_MESSAGE.test(String(error))
  );
}

/** Rethrows `error`, as `StorageFullError` when it reports a full disk. */
export function rethrowWriteError(error: unknown): never {
  throw isStorageFull(error) ? new StorageFullError(String(error), { cause: error }) : error;
}

/**
 * `rethrowWriteError` for the libraries that drop the cause of a failed write. The failure is
 * attributed to a full disk when the free space is low.
 */
export async function rethrowMediaError(error: unknown): Promise<never> {
  const { freeSpace } = await getFSInfo();
  if (freeSpace < LOW_FREE_SPACE_BYTES) {
    throw new StorageFullError(`${String(error)} (freeSpace=${freeSpace})`, { cause: error });
  }
  return rethrowWriteError(error);
}
