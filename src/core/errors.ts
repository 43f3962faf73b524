import type { ErrorCode } from "./api/types";

/** The server answered with an error status. `message` is text for the user. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    /** Null when the body is not the API's error object, for example a proxy's error page. */
    readonly code: ErrorCode | null,
    message: string,
  ) {
    super(message);
  }
}

/** The request received no complete response. */
export class NetworkError extends Error {}

export class TimeoutError extends NetworkError {}

/** A write failed because the device has no free storage. */
export class StorageFullError extends Error {}

/** The selected file could not be decoded as an image. */
export class UnreadableImageError extends Error {}

/** The user denied the storage permission that the cropper needs on Android 10 and older. */
export class StoragePermissionError extends Error {}

/** The record was deleted, possibly by sync, after the screen loaded it. */
export class RecordDeletedError extends Error {}

export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) {
    return error.message;
  }
  if (error instanceof TimeoutError) {
    return "The server took too long to answer. Try again.";
  }
  if (error instanceof NetworkError) {
    return "Could not reach the server. Check your connection and try again.";
  }
  if (error instanceof StorageFullError) {
    return "This phone is out of storage. Free some space and try again.";
  }
  if (error instanceof UnreadableImageError) {
    return "This image could not be opened. Choose another one.";
  }
  if (error instanceof StoragePermissionError) {
    return "Allow storage access in your phone's settings to crop the image.";
  }
  if (error instanceof RecordDeletedError) {
    return "This record has been deleted.";
  }
  return "Something went wrong. Try again.";
}
