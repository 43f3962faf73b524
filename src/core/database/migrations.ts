import type { SqlDatabase } from "../services/storage";

/** Entry N upgrades schema version N to N + 1. A released entry never changes. */
const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE patients (
      id TEXT PRIMARY KEY,
      owner_user_id TEXT NOT NULL,
      name TEXT NOT NULL,
      record_no TEXT,
      breed TEXT,
      sex TEXT NOT NULL,
      birth_date TEXT,
      weight_kg REAL,
      created_at TEXT NOT NULL,
      updated_at TEXT NOT NULL,
      normalized_name TEXT NOT NULL,
      normalized_record_no TEXT NOT NULL,
      normalized_breed TEXT NOT NULL,
      -- Set before the first upload starts, because its response can be lost.
      is_shared INTEGER NOT NULL DEFAULT 0,
      -- The row remains until sync has deleted or moved each of its measurements.
      is_deleted_remotely INTEGER NOT NULL DEFAULT 0
    )`,
    "CREATE INDEX patients_deleted_remotely ON patients (id) WHERE is_deleted_remotely",
    // Covers the search, which then scans this index without reading the table.
    `CREATE INDEX patients_by_name
      ON patients (normalized_name, id, normalized_record_no, normalized_breed)`,
    "CREATE INDEX patients_by_record_no ON patients (normalized_record_no)",
    `CREATE TABLE measurements (
      id TEXT PRIMARY KEY,
      patient_id TEXT NOT NULL REFERENCES patients (id) ON DELETE CASCADE,
      source TEXT NOT NULL,
      vhs REAL,
      vlas REAL,
      study_date TEXT NOT NULL,
      note TEXT,
      analysis_json TEXT,
      created_by TEXT NOT NULL,
      created_by_name TEXT NOT NULL,
      created_at TEXT NOT NULL,
      updated_at TEXT NOT NULL,
      is_shared INTEGER NOT NULL DEFAULT 0,
      -- The patient that the server last had this measurement under, as far as this device knows.
      remote_patient_id TEXT
    )`,
    "CREATE INDEX measurements_by_patient ON measurements (patient_id, study_date, created_at, id)",
    `CREATE TABLE images (
      id TEXT PRIMARY KEY,
      measurement_id TEXT NOT NULL UNIQUE REFERENCES measurements (id) ON DELETE CASCADE,
      width INTEGER NOT NULL,
      height INTEGER NOT NULL,
      landmarks_json TEXT NOT NULL,
      spine_lengths_json TEXT NOT NULL,
      -- How many of the three variants are on this device, in download order.
      file_count INTEGER NOT NULL DEFAULT 3,
      -- 'stored' or 'missing' once the server has the measurement.
      remote_state TEXT
    )`,
    "CREATE INDEX images_by_transfer_state ON images (remote_state, file_count)",
    // Deletions of shared records that the server has not acknowledged.
    `CREATE TABLE tombstones (
      kind TEXT NOT NULL,
      id TEXT NOT NULL,
      deleted_at TEXT NOT NULL,
      expected_patient_id TEXT,
      PRIMARY KEY (kind, id)
    )`,
    "CREATE TABLE sync_cursor (id INTEGER PRIMARY KEY CHECK (id = 1), value TEXT NOT NULL)",
    `CREATE TABLE sync_refusals (
      kind TEXT NOT NULL,
      id TEXT NOT NULL,
      reason TEXT NOT NULL,
      PRIMARY KEY (kind, id)
    )`,
    "CREATE TABLE sync_losses (id INTEGER PRIMARY KEY AUTOINCREMENT, message TEXT NOT NULL)",
    // Written in the deleting transaction, so a crash cannot leave an image's files behind.
    "CREATE TABLE pending_file_deletions (image_id TEXT PRIMARY KEY)",
    `CREATE TRIGGER queue_file_deletion AFTER DELETE ON images BEGIN
      INSERT OR IGNORE INTO pending_file_deletions VALUES (OLD.id);
    END`,
  ],
];

export async function migrateDatabase(database: SqlDatabase): Promise<void> {
  const [row] = await database.queryRows<{ user_version: number }>("PRAGMA user_version");
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new Error(`Schema version ${version} is newer than supported ${MIGRATIONS.length}`);
  }
  for (const [offset, migration] of MIGRATIONS.slice(version).entries()) {
    const statements = [...migration, `PRAGMA user_version = ${version + offset + 1}`];
    await database.executeBatch(statements.map((sql) => ({ sql })));
  }
}
