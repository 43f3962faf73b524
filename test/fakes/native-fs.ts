/** An in-memory `@dr.pogodin/react-native-fs` for the adapter tests, with its native failures. */
import { posix } from "node:path";
import { Platform } from "react-native";

export const DocumentDirectoryPath = "/app/files";
export const LibraryDirectoryPath = "/app/Library";
export const TemporaryDirectoryPath = "/app/tmp/";
export const ExternalDirectoryPath = "/external/files";

export const disk = {
  contentByPath: new Map<string, string>(),
  directories: new Set<string>(),
  freeSpace: 0,
};

export function createNativeError(code: string, message = "Localized message") {
  return Object.assign(new Error(message), { code });
}

export function listPaths() {
  return [...disk.contentByPath.keys()].sort();
}

export function writeFiles(...paths: string[]) {
  paths.forEach((path) => disk.contentByPath.set(path, `content of ${path}`));
}

async function moveEntry(sourcePath: string, path: string) {
  const content = disk.contentByPath.get(sourcePath);
  if (content === undefined) {
    throw createNativeError("NSCocoaErrorDomain:4");
  }
  if (Platform.OS === "ios" && disk.contentByPath.has(path)) {
    throw createNativeError("NSCocoaErrorDomain:516");
  }
  disk.contentByPath.delete(sourcePath);
  disk.contentByPath.set(path, content);
}

export const moveFile = jest.fn(moveEntry);
export const mkdir = jest.fn(async (path: string) => void disk.directories.add(path));
export const downloadFile = jest.fn();
export const stopDownload = jest.fn();

export async function exists(path: string) {
  return disk.contentByPath.has(path) || disk.directories.has(path);
}

export async function unlink(path: string) {
  if (!disk.contentByPath.delete(path)) {
    throw createNativeError("RNFS", "File does not exist");
  }
}

export async function readdir(directory: string) {
  const paths = listPaths().filter((path) => posix.dirname(path) === directory);
  if (paths.length === 0 && !disk.directories.has(directory)) {
    throw createNativeError("RNFS", "Folder does not exist");
  }
  return paths.map((path) => posix.basename(path));
}

export async function readFile(path: string, encoding: BufferEncoding) {
  return Buffer.from(disk.contentByPath.get(path)!).toString(encoding);
}

export async function getFSInfo() {
  return { freeSpace: disk.freeSpace };
}

export function resetDisk() {
  disk.contentByPath.clear();
  disk.directories.clear();
  disk.freeSpace = 10e9;
  moveFile.mockImplementation(moveEntry);
}
