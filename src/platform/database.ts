import { open } from "@op-engineering/op-sqlite";
import type { OpenDatabase, SqlValue } from "../core/services/storage";
import { rethrowWriteError } from "./native-errors";
import { createDataDirectory, getDataDirectory } from "./paths";

/** `secure_delete` overwrites deleted rows, which would otherwise remain readable in the file. */
const CONNECTION_PRAGMAS = ["foreign_keys = ON", "synchronous = FULL", "secure_delete = ON"];

export const openDatabase: OpenDatabase = async (name) => {
  await createDataDirectory();
  const connection = open({ name, location: `${getDataDirectory()}/databases` });
  for (const pragma of CONNECTION_PRAGMAS) {
    await connection.execute(`PRAGMA ${pragma}`);
  }

  return {
    async queryRows<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
      const { rows } = await connection.execute(sql, parameters).catch(rethrowWriteError);
      return rows as Row[];
    },
    async executeBatch(statements) {
      // op-sqlite rejects an empty batch.
      if (statements.length > 0) {
        await connection
          .executeBatch(statements.map(({ sql, parameters = [] }) => [sql, parameters]))
          .catch(rethrowWriteError);
      }
    },
    close: () => connection.closeAsync(),
  };
};
