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
      normalized_breed TEXT NOT NULL
    )`,
    "CREATE INDEX patients_by_name ON patients (normalized_name, id)",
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
      updated_at TEXT NOT NULL
    )`,
    "CREATE INDEX measurements_by_patient ON measurements (patient_id, study_date, created_at, id)",
    `CREATE TABLE images (
      id TEXT PRIMARY KEY,
      measurement_id TEXT NOT NULL UNIQUE REFERENCES measurements (id) ON DELETE CASCADE,
      width INTEGER NOT NULL,
      height INTEGER NOT NULL,
      landmarks_json TEXT NOT NULL,
      spine_lengths_json TEXT NOT NULL
    )`,
    `CREATE TABLE tombstones (
      kind TEXT NOT NULL,
      id TEXT NOT NULL,
      deleted_at TEXT NOT NULL,
      PRIMARY KEY (kind, id)
    )`,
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
