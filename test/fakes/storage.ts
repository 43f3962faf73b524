import initSqlJs from "sql.js";
import { createSqlJsDatabase } from "../../dev/stand-ins/sql-js-database";
import type {
  FileStore,
  KeyValueStore,
  OpenDatabase,
  SecureTokenStore,
  SqlDatabase,
} from "../../src/core/services/storage";

export function createFakeTokenStore(): SecureTokenStore {
  let storedToken: string | null = null;
  return {
    getToken: async () => storedToken,
    setToken: async (token) => {
      storedToken = token;
    },
    deleteToken: async () => {
      storedToken = null;
    },
  };
}

export function createFakeKeyValueStore(): KeyValueStore {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    setItems: async (entries) =>
      Object.entries(entries).forEach(([key, value]) => items.set(key, value)),
    removeItems: async (keys) => keys.forEach((key) => items.delete(key)),
    getAllKeys: async () => [...items.keys()],
  };
}

export interface FakeFileStore extends FileStore {
  /** File content by name. An imported file's content is its source URI. */
  contents: Map<string, string>;
}

export function createFakeFileStore(): FakeFileStore {
  const contents = new Map<string, string>();
  return {
    contents,
    getUri: (name) => `file:///documents/${name}`,
    importFile: async (sourceUri, name) => void contents.set(name, sourceUri),
    hasFile: async (name) => contents.has(name),
    listFiles: async () => [...contents.keys()],
    async readBase64(name) {
      const content = contents.get(name);
      if (content === undefined) {
        throw new Error(`File ${name} does not exist`);
      }
      return Buffer.from(content).toString("base64");
    },
    deleteFile: async (name) => void contents.delete(name),
  };
}

/** Databases outlive `close`, so reopening one simulates an app restart. */
export function createFakeOpenDatabase(): OpenDatabase {
  const databases = new Map<string, SqlDatabase>();
  return async (name) => {
    const { Database } = await initSqlJs();
    const database = databases.get(name) ?? createSqlJsDatabase(new Database());
    databases.set(name, database);
    return { ...database, close: async () => undefined };
  };
}
