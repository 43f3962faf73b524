import "../../test/native-platform";
import { createNativeError, disk } from "../../test/fakes/native-fs";
import { StorageFullError } from "../core/errors";
import { rethrowMediaError, rethrowWriteError } from "./native-errors";

test.each([
  ["NSCocoaErrorDomain:640", "Le volume est plein."],
  ["NSPOSIXErrorDomain:28", "Kein Speicherplatz."],
  ["RNFS", "write failed: ENOSPC (No space left on device)"],
  ["13", "[op-sqlite] statement execution error: database or disk is full (code 13)"],
])("the code %s with the message %p is a full disk", (code, message) => {
  expect(() => rethrowWriteError(createNativeError(code, message))).toThrow(StorageFullError);
});

test("a media failure on a nearly full disk is attributed to the disk", async () => {
  disk.freeSpace = 1e6;
  await expect(rethrowMediaError(new Error("No data"))).rejects.toThrow(StorageFullError);
});

test("a media failure with free space is rethrown unchanged", async () => {
  const error = new Error("No data");
  await expect(rethrowMediaError(error)).rejects.toBe(error);
});
