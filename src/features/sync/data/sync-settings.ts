import * as z from "zod";
import type { KeyValueStore } from "../../../core/services/storage";
import { createStoredValue, type StoredValue } from "../../../core/stored-value";

const settingsSchema = z.object({
  enabled: z.boolean(),
  lastSyncedAt: z.iso.datetime().nullable(),
});

export type SyncSettings = z.infer<typeof settingsSchema>;

export function openSyncSettings(
  store: KeyValueStore,
  accountKey: string,
): StoredValue<SyncSettings> {
  return createStoredValue(store, `${accountKey}/sync-settings`, settingsSchema);
}
