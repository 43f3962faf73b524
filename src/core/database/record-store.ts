import { Mutex } from "async-mutex";
import type { Services } from "../services/services";
import type { SqlDatabase, SqlStatement } from "../services/storage";
import { createChangeQueue, type ChangeQueue, type RecordReference } from "./change-queue";
import { getImageFileName, IMAGE_VARIANTS } from "./image-files";
import { migrateDatabase } from "./migrations";

export type ChangeOrigin = "local" | "remote";

/** One account's database and change queue, and the only path that writes records. */
export interface RecordStore {
  database: SqlDatabase;
  queue: ChangeQueue;
  getCurrentTime(): Date;
  /** Serializes read-modify-write sequences with each other and with sync. Not re-entrant. */
  runExclusive<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Queues `references`, then commits `statements`. Call it inside `runExclusive`. */
  commitLocalChange(references: RecordReference[], statements: SqlStatement[]): Promise<void>;
  /** Commits `statements` without queueing them. Call it inside `runExclusive`. */
  commitRemoteChange(statements: SqlStatement[]): Promise<void>;
  /** Calls `listener` after each commit. Returns the unsubscribe function. */
  subscribe(listener: (origin: ChangeOrigin) => void): () => void;
  close(): Promise<void>;
}

export function getDatabaseName(accountKey: string): string {
  return `${accountKey}.sqlite`;
}

export async function openRecordStore(
  services: Pick<Services, "openDatabase" | "keyValueStore" | "files">,
  accountKey: string,
  getCurrentTime: () => Date = () => new Date(),
): Promise<RecordStore> {
  const database = await services.openDatabase(getDatabaseName(accountKey));
  const queue = createChangeQueue(services.keyValueStore, accountKey);
  const mutex = new Mutex();
  const listeners = new Set<(origin: ChangeOrigin) => void>();

  async function deletePendingFiles(): Promise<void> {
    try {
      const rows = await database.queryRows<{ imageId: string }>(
        "SELECT image_id AS imageId FROM pending_file_deletions",
      );
      for (const { imageId } of rows) {
        for (const variant of IMAGE_VARIANTS) {
          await services.files.deleteFile(getImageFileName(accountKey, imageId, variant));
        }
      }
      if (rows.length > 0) {
        await database.executeBatch([{ sql: "DELETE FROM pending_file_deletions" }]);
      }
    } catch (error) {
      // The records are already committed. The next commit or start retries the files.
      console.warn("Deleting image files failed", error);
    }
  }

  async function commitChange(statements: SqlStatement[], origin: ChangeOrigin): Promise<void> {
    await database.executeBatch(statements);
    await deletePendingFiles();
    listeners.forEach((listener) => listener(origin));
  }

  await migrateDatabase(database);
  await deletePendingFiles();

  return {
    database,
    queue,
    getCurrentTime,
    runExclusive: (task) => mutex.runExclusive(task),
    async commitLocalChange(references, statements) {
      // In this order a crash can leave an unchanged record queued, never a changed one unqueued.
      await queue.addChanges(references);
      await commitChange(statements, "local");
    },
    commitRemoteChange: (statements) => commitChange(statements, "remote"),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => mutex.runExclusive(() => database.close()),
  };
}

/** Returns `now` as ISO 8601, or 1 ms after `previous` when the device's clock is behind it. */
export function getNextTimestamp(now: Date, previous: string): string {
  return new Date(Math.max(now.getTime(), Date.parse(previous) + 1)).toISOString();
}
