import { createStore, delMany, get, keys, set, setMany } from "idb-keyval";
import initSqlJs from "sql.js";
import sqlWasmUrl from "sql.js/dist/sql-wasm-browser.wasm?url";
import type { KeyValueStore, SecureTokenStore, SqlDatabase } from "../../src/core/services/storage";
import { createSqlJsDatabase } from "./sql-js-database";

const TOKEN_KEY = "token";

const itemStore = createStore("key-value-store", "entries");
const databaseStore = createStore("databases", "entries");

export const tokenStore: SecureTokenStore = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};

export const keyValueStore: KeyValueStore = {
  getItem: async (key) => (await get<string>(key, itemStore)) ?? null,
  setItem: (key, value) => set(key, value, itemStore),
  setItems: (entries) => setMany(Object.entries(entries), itemStore),
  removeItems: (itemKeys) => delMany(itemKeys, itemStore),
  getAllKeys: () => keys<string>(itemStore),
};

export async function openDatabase(name: string): Promise<SqlDatabase> {
  const { Database } = await initSqlJs({ locateFile: () => sqlWasmUrl });
  const database = new Database(await get<Uint8Array>(name, databaseStore));
  return createSqlJsDatabase(database, (bytes) => set(name, bytes, databaseStore));
}
