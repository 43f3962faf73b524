import type { Database, Statement } from "sql.js";
import type { SqlDatabase, SqlStatement, SqlValue } from "../../src/core/services/storage";

const ENABLE_FOREIGN_KEYS = "PRAGMA foreign_keys = ON";

function selectRows<Row>(database: Database, sql: string, parameters: SqlValue[]): Row[] {
  const statement = database.prepare(sql);
  try {
    statement.bind(parameters);
    const rows: Row[] = [];
    while (statement.step()) {
      rows.push(statement.getAsObject() as Row);
    }
    return rows;
  } finally {
    statement.free();
  }
}

/** Compiles each distinct SQL text once, because a large batch repeats a few statements. */
function runTransaction(database: Database, statements: SqlStatement[]): void {
  const compiledBySql = new Map<string, Statement>();
  database.run("BEGIN");
  try {
    for (const { sql, parameters = [] } of statements) {
      const compiled = compiledBySql.get(sql) ?? database.prepare(sql);
      compiledBySql.set(sql, compiled);
      compiled.run(parameters);
    }
    database.run("COMMIT");
  } catch (error) {
    database.run("ROLLBACK");
    throw error;
  } finally {
    compiledBySql.forEach((compiled) => compiled.free());
  }
}

function exportDatabase(database: Database): Uint8Array {
  const bytes = database.export();
  // `export` reopens the connection, which resets every pragma.
  database.run(ENABLE_FOREIGN_KEYS);
  return bytes;
}

/** Adapts a sql.js `database`. `persist` receives the whole database file after each commit. */
export function createSqlJsDatabase(
  database: Database,
  persist?: (bytes: Uint8Array) => Promise<void>,
): SqlDatabase {
  database.run(ENABLE_FOREIGN_KEYS);
  return {
    async queryRows<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
      return selectRows<Row>(database, sql, parameters);
    },
    async executeBatch(statements: SqlStatement[]): Promise<void> {
      runTransaction(database, statements);
      await persist?.(exportDatabase(database));
    },
    async close(): Promise<void> {
      database.close();
    },
  };
}
