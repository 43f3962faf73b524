import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import type { KeyValueStore } from "../core/services/storage";
import { rethrowWriteError } from "./native-errors";

export function createKeyValueStore(databaseName: string): KeyValueStore {
  const storage = createAsyncStorage(databaseName);
  return {
    getItem: (key) => storage.getItem(key),
    setItem: (key, value) => storage.setItem(key, value).catch(rethrowWriteError),
    setItems: (entries) => storage.setMany(entries).catch(rethrowWriteError),
    removeItems: (keys) => storage.removeMany(keys).catch(rethrowWriteError),
    getAllKeys: () => storage.getAllKeys(),
  };
}
