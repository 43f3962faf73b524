import { getAccountKey } from "../../../account/account";
import type { Profile } from "../../../core/api/types";
import { getDatabaseName } from "../../../core/database/record-store";
import type { Services } from "../../../core/services/services";

type StorageServices = Pick<Services, "openDatabase" | "keyValueStore" | "files">;

const MARKER_PREFIX = "pending-erasure/";

async function deleteAllRows(services: StorageServices, accountKey: string): Promise<void> {
  const database = await services.openDatabase(getDatabaseName(accountKey));
  try {
    // In creation order, which empties a table after the tables whose delete triggers fill it.
    const tables = await database.queryRows<{ name: string }>(
      "SELECT name FROM sqlite_master WHERE type = 'table' ORDER BY rowid",
    );
    await database.executeBatch(tables.map(({ name }) => ({ sql: `DELETE FROM "${name}"` })));
  } finally {
    await database.close();
  }
}

/**
 * Returns the user's account keys on this device, those of former clinics included. An account
 * with records has key-value entries: its sync queue or its sync settings.
 */
export async function listAccountKeys(
  { keyValueStore }: StorageServices,
  profile: Profile,
): Promise<string[]> {
  const prefixes = (await keyValueStore.getAllKeys()).map((key) => key.split("/")[0]!);
  const storedKeys = prefixes.filter((prefix) => prefix.endsWith(profile.userId));
  return [...new Set([getAccountKey(profile), ...storedKeys])];
}

/** Deletes the rows, files and key-value entries of `accountKey`. It is idempotent. */
export async function eraseAccount(services: StorageServices, accountKey: string): Promise<void> {
  const { files, keyValueStore } = services;
  const isOwned = (name: string): boolean => name.startsWith(accountKey);
  for (const fileName of (await files.listFiles()).filter(isOwned)) {
    await files.deleteFile(fileName);
  }
  await keyValueStore.removeItems((await keyValueStore.getAllKeys()).filter(isOwned));
  await deleteAllRows(services, accountKey);
}

/** Makes the next start erase `accountKey`, which covers an interruption and any late write. */
export function scheduleErasure(services: StorageServices, accountKey: string): Promise<void> {
  return services.keyValueStore.setItem(MARKER_PREFIX + accountKey, "1");
}

export async function runScheduledErasures(services: StorageServices): Promise<void> {
  const keys = await services.keyValueStore.getAllKeys();
  for (const marker of keys.filter((key) => key.startsWith(MARKER_PREFIX))) {
    await eraseAccount(services, marker.slice(MARKER_PREFIX.length));
    await services.keyValueStore.removeItems([marker]);
  }
}
