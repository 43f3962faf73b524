export interface SecureTokenStore {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  setItems(entries: Record<string, string>): Promise<void>;
  removeItems(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export type SqlValue = string | number | null;

export interface SqlStatement {
  sql: string;
  parameters?: SqlValue[];
}

export interface SqlDatabase {
  queryRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** Runs `statements` in one transaction and resolves after the commit is durable. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
  close(): Promise<void>;
}

/** Opens the SQLite database `name`, creating it if missing, with foreign keys enforced. */
export type OpenDatabase = (name: string) => Promise<SqlDatabase>;

/**
 * The app's private file directory, without subdirectories. Records store a `name`, never a URI,
 * because the iOS container path changes on update.
 */
export interface FileStore {
  getUri(name: string): string;
  /** Moves the temporary file at `sourceUri` into the store, replacing any file called `name`. */
  importFile(sourceUri: string, name: string): Promise<void>;
  hasFile(name: string): Promise<boolean>;
  listFiles(): Promise<string[]>;
  readBase64(name: string): Promise<string>;
  /** Resolves without error when `name` does not exist. */
  deleteFile(name: string): Promise<void>;
}
