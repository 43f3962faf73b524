import type * as z from "zod";
import type { KeyValueStore } from "./services/storage";

export interface StoredValue<Value> {
  /** Resolves to null when nothing is stored, and rejects when the stored value is invalid. */
  readValue(): Promise<Value | null>;
  writeValue(value: Value): Promise<void>;
  deleteValue(): Promise<void>;
}

/** One JSON value in the key-value store, validated by `schema` on load. */
export function createStoredValue<Value>(
  store: KeyValueStore,
  key: string,
  schema: z.ZodType<Value>,
): StoredValue<Value> {
  return {
    async readValue() {
      const json = await store.getItem(key);
      return json === null ? null : schema.parse(JSON.parse(json));
    },
    writeValue: (value) => store.setItem(key, JSON.stringify(value)),
    deleteValue: () => store.removeItems([key]),
  };
}
