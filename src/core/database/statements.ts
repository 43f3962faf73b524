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

export const TABLE_NAMES = { patient: "patients", measurement: "measurements" } as const;

/** A SQL list of any length. Its one parameter is a JSON array. */
export const JSON_LIST = "(SELECT value FROM json_each(?))";

/**
 * Deletes a record with its children, and leaves a tombstone if the server may have the record.
 * `isCascade` marks a measurement deleted with its patient: the server keeps it if another
 * device has moved it meanwhile.
 */
export function buildDeletion(
  { kind, id }: RecordReference,
  deletedAt: string,
  { isCascade = false } = {},
): SqlStatement[] {
  return [
    {
      sql: `INSERT OR IGNORE INTO tombstones (kind, id, deleted_at, expected_patient_id)
        SELECT ?, id, ?, ${isCascade ? "remote_patient_id" : "NULL"}
        FROM ${TABLE_NAMES[kind]} WHERE id = ? AND is_shared`,
      parameters: [kind, deletedAt, id],
    },
    { sql: `DELETE FROM ${TABLE_NAMES[kind]} WHERE id = ?`, parameters: [id] },
  ];
}
