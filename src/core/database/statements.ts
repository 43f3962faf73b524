import type { SqlStatement, SqlValue } from "../services/storage";
import type { RecordReference } from "./change-queue";

/** Inserts `row` or updates it by `id`. `INSERT OR REPLACE` would cascade a delete to its children. */
export function buildUpsert(table: string, row: Record<string, SqlValue>): SqlStatement {
  const columns = Object.keys(row);
  const placeholders = columns.map(() => "?");
  const assignments = columns.map((column) => `${column} = excluded.${column}`);
  return {
    sql: `INSERT INTO ${table} (${columns.join(", ")}) VALUES (${placeholders.join(", ")})
      ON CONFLICT (id) DO UPDATE SET ${assignments.join(", ")}`,
    parameters: Object.values(row),
  };
}

const TABLE_NAMES = { patient: "patients", measurement: "measurements" } as const;

/** Deletes a record with its children and leaves a tombstone for it. */
export function buildDeletion({ kind, id }: RecordReference, deletedAt: string): SqlStatement[] {
  return [
    { sql: `DELETE FROM ${TABLE_NAMES[kind]} WHERE id = ?`, parameters: [id] },
    {
      sql: "INSERT OR IGNORE INTO tombstones (kind, id, deleted_at) VALUES (?, ?, ?)",
      parameters: [kind, id, deletedAt],
    },
  ];
}
