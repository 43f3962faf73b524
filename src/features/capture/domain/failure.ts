import type { ErrorCode } from "../../../core/api/types";
import { ApiError, NetworkError, StorageFullError, TimeoutError } from "../../../core/errors";

/** Why an attempt ended without an outcome. `message` is the server's text for the user. */
export type Failure =
  | { kind: "connection" | "timeout" | "limit" | "storage" | "unexpected" }
  | { kind: "refused" | "server"; message: string };

const REFUSAL_CODES: readonly (ErrorCode | null)[] = [
  "not_an_image",
  "image_truncated",
  "image_too_small",
  "image_too_large",
  "request_too_large",
  "key_reused",
];

export function classifyFailure(error: unknown): Failure {
  if (error instanceof ApiError) {
    if (error.code === "limit_reached") {
      return { kind: "limit" };
    }
    const kind = REFUSAL_CODES.includes(error.code) ? "refused" : "server";
    return { kind, message: error.message };
  }
  if (error instanceof NetworkError) {
    return { kind: error instanceof TimeoutError ? "timeout" : "connection" };
  }
  return { kind: error instanceof StorageFullError ? "storage" : "unexpected" };
}
