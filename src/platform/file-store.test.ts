import { PLATFORMS, setPlatform } from "../../test/native-platform";
import {
  createNativeError,
  listPaths,
  mkdir,
  moveFile,
  writeFiles,
} from "../../test/fakes/native-fs";
import { StorageFullError } from "../core/errors";
import { fileStore } from "./file-store";

test.each([
  ["ios", "file:///app/Library/Application%20Support/images/a.jpg"],
  ["android", "file:///app/files/images/a.jpg"],
] as const)("getUri returns a percent-encoded private URI on %s", (os, expectedUri) => {
  setPlatform(os);
  expect(fileStore.getUri("a.jpg")).toBe(expectedUri);
});

test.each(["../a.jpg", "images/a.jpg", "..", ""])("refuses the name %p", (name) => {
  expect(() => fileStore.getUri(name)).toThrow("name must be a file name");
});

describe.each(PLATFORMS)("on %s", (os) => {
  beforeEach(() => setPlatform(os));

  test("a new store lists no files", async () => {
    expect(await fileStore.listFiles()).toEqual([]);
  });

  test("importFile replaces a stored file with the one at a percent-encoded URI", async () => {
    writeFiles("/source/first.jpg", "/source/second one.jpg");
    await fileStore.importFile("file:///source/first.jpg", "a.jpg");
    await fileStore.importFile("file:///source/second%20one.jpg", "a.jpg");
    expect(await fileStore.listFiles()).toEqual(["a.jpg"]);
    expect(await fileStore.readBase64("a.jpg")).toBe(btoa("content of /source/second one.jpg"));
  });

  test("importFile deletes the uncropped temporary copy", async () => {
    writeFiles("/app/tmp/original.jpg", "/app/tmp/cropped.jpg");
    await fileStore.importFile("file:///app/tmp/cropped.jpg", "a.jpg");
    expect(listPaths()).toEqual([expect.stringMatching(/images\/a\.jpg$/)]);
  });

  test("deleteFile is idempotent", async () => {
    writeFiles("/source/a.jpg");
    await fileStore.importFile("file:///source/a.jpg", "a.jpg");
    await fileStore.deleteFile("a.jpg");
    await fileStore.deleteFile("a.jpg");
    expect(await fileStore.hasFile("a.jpg")).toBe(false);
  });
});

test("stored files are excluded from iCloud backups", async () => {
  writeFiles("/source/a.jpg");
  await fileStore.importFile("file:///source/a.jpg", "a.jpg");
  expect(mkdir).toHaveBeenCalledWith("/app/Library/Application Support", {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test("a copy that fills the disk leaves no truncated file and keeps the source", async () => {
  setPlatform("android");
  writeFiles("/external/files/Pictures/a.jpg");
  moveFile.mockImplementation(async (_sourcePath, path) => {
    writeFiles(path);
    throw createNativeError("RNFS", "write failed: ENOSPC (No space left on device)");
  });
  await expect(
    fileStore.importFile("file:///external/files/Pictures/a.jpg", "a.jpg"),
  ).rejects.toThrow(StorageFullError);
  expect(listPaths()).toEqual(["/external/files/Pictures/a.jpg"]);
});
