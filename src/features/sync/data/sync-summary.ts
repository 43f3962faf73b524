import { formatCalendarDate } from "../../../core/calendar-date";
import type { RecordKind } from "../../../core/database/change-queue";
import type { RecordStore } from "../../../core/database/record-store";
import type { SqlDatabase, SqlStatement } from "../../../core/services/storage";
import type { Loss, Refusal, SyncSummary } from "../domain/sync-status";

type RefusalKind = RecordKind | "image";

/** Selects the images that this device has and the server lacks. */
export const NEEDS_UPLOAD = "remote_state = 'missing' AND file_count = 3";

/** A null `reason` clears the refusal. */
export function buildRefusalUpdate(
  kind: RefusalKind,
  id: string,
  reason: string | null,
): SqlStatement {
  return reason === null
    ? { sql: "DELETE FROM sync_refusals WHERE kind = ? AND id = ?", parameters: [kind, id] }
    : {
        sql: "INSERT OR REPLACE INTO sync_refusals VALUES (?, ?, ?)",
        parameters: [kind, id, reason],
      };
}

export function buildLossInsert(message: string): SqlStatement {
  return { sql: "INSERT INTO sync_losses (message) VALUES (?)", parameters: [message] };
}

interface RefusalRow {
  kind: RefusalKind;
  id: string;
  reason: string;
  name: string;
  studyDate: string | null;
}

function describeSubject({ kind, name, studyDate }: RefusalRow): string {
  if (studyDate === null) {
    return name;
  }
  return `${name}, ${kind === "image" ? "image" : "study"} of ${formatCalendarDate(studyDate)}`;
}

/** The joins omit refusals of records that were deleted since. */
async function listRefusals(database: SqlDatabase): Promise<Refusal[]> {
  const rows = await database.queryRows<RefusalRow>(
    `SELECT r.kind, r.id, r.reason, p.name, m.study_date AS studyDate
    FROM sync_refusals r
    LEFT JOIN images i ON r.kind = 'image' AND i.id = r.id AND ${NEEDS_UPLOAD}
    LEFT JOIN measurements m ON m.id = iif(r.kind = 'measurement', r.id, i.measurement_id)
    JOIN patients p ON p.id = iif(r.kind = 'patient', r.id, m.patient_id)
    ORDER BY p.normalized_name, m.study_date`,
  );
  return rows.map((row) => ({ id: row.id, subject: describeSubject(row), reason: row.reason }));
}

export function listLosses(database: SqlDatabase): Promise<Loss[]> {
  return database.queryRows<Loss>("SELECT id, message FROM sync_losses ORDER BY id");
}

export async function readSyncSummary({ database, queue }: RecordStore): Promise<SyncSummary> {
  const queued = await queue.listChanges();
  const [images] = await database.queryRows<{ count: number }>(
    `SELECT count(*) AS count FROM images WHERE ${NEEDS_UPLOAD}`,
  );
  return {
    waitingCount: queued.length + (images?.count ?? 0),
    refusals: await listRefusals(database),
    losses: await listLosses(database),
  };
}

/** Keeps any loss recorded after the one with `lastId`, which the user has not seen. */
export function deleteLosses(store: RecordStore, lastId: number): Promise<void> {
  const statement = { sql: "DELETE FROM sync_losses WHERE id <= ?", parameters: [lastId] };
  return store.runExclusive(() => store.database.executeBatch([statement]));
}

/** Lets the next run upload refused images again. Refused records are retried on every run. */
export function clearImageRefusals(store: RecordStore): Promise<void> {
  const statement = { sql: "DELETE FROM sync_refusals WHERE kind = 'image'" };
  return store.runExclusive(() => store.database.executeBatch([statement]));
}
