import { test } from "@playwright/test";
import { resolvePath } from "../../dev/stack/paths";

export const SMALL_HEART_SAMPLE = resolvePath("dev/samples/small-heart.jpg");
export const LARGE_HEART_SAMPLE = resolvePath("dev/samples/large-heart.jpg");

/** Returns RADIOGRAPH_DATA_DIR. Unset, the test is skipped, or fails if REQUIRE_RADIOGRAPHS=1. */
export function requireRadiographDirectory(): string {
  const directory = process.env.RADIOGRAPH_DATA_DIR;
  if (!directory && process.env.REQUIRE_RADIOGRAPHS === "1") {
    throw new Error("REQUIRE_RADIOGRAPHS is 1, but RADIOGRAPH_DATA_DIR is not set");
  }
  test.skip(!directory, "Needs real radiographs: RADIOGRAPH_DATA_DIR is not set");
  return resolvePath(directory!);
}
