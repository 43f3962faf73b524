import { createStore, del, entries, set } from "idb-keyval";
import { StorageFullError } from "../../src/core/errors";
import type { FileStore } from "../../src/core/services/storage";
import { encodeBase64, readBlob } from "./blobs";
import { getDeviceState } from "./device-state";

export interface BlobFileStore extends FileStore {
  readFile(name: string): Promise<Blob>;
  writeFile(name: string, content: Blob): Promise<void>;
}

/** Keeps files in IndexedDB. `getUri` is synchronous, so every file gets its URL on opening. */
export async function openFileStore(): Promise<BlobFileStore> {
  const blobStore = createStore("files", "entries");
  const storedFiles = await entries<string, Blob>(blobStore);
  const uriByName = new Map(storedFiles.map(([name, blob]) => [name, URL.createObjectURL(blob)]));

  function getUri(name: string): string {
    return uriByName.get(name) ?? `blob:${location.origin}/missing/${name}`;
  }

  function readFile(name: string): Promise<Blob> {
    return readBlob(getUri(name));
  }

  async function writeFile(name: string, content: Blob): Promise<void> {
    if (getDeviceState().isStorageFull) {
      throw new StorageFullError(`Cannot write ${name}: isStorageFull is set`);
    }
    await set(name, content, blobStore);
    uriByName.set(name, URL.createObjectURL(content));
  }

  return {
    getUri,
    readFile,
    writeFile,
    async importFile(sourceUri, name) {
      await writeFile(name, await readBlob(sourceUri));
      URL.revokeObjectURL(sourceUri);
    },
    hasFile: async (name) => uriByName.has(name),
    listFiles: async () => [...uriByName.keys()],
    readBase64: async (name) => encodeBase64(await readFile(name)),
    async deleteFile(name) {
      await del(name, blobStore);
      uriByName.delete(name);
    },
  };
}
