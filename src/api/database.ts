export type SqlValue = string | number | null | Uint8Array;

export interface SqlReader {
  /** Runs one statement that returns rows. `parameters` bind to its `?` placeholders. */
  runQuery<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
}

export interface SqlExecutor extends SqlReader {
  /** Runs one statement that returns no rows, and resolves with the number of changed rows. */
  runStatement(sql: string, parameters?: readonly SqlValue[]): Promise<number>;
}

/** One open SQLite file, without a queue. */
export interface SqlConnection extends SqlExecutor {
  /** Runs several statements without parameters. */
  runScript(sql: string): Promise<void>;
  close(): Promise<void>;
}

/** The app's database. All calls go through one queue. */
export interface Database extends SqlExecutor {
  /** Commits when `task` resolves and rolls back when it rejects. Inside `task`, using the `Database` itself deadlocks. */
  runTransaction<Result>(task: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
}

/** The encrypted database file. A key is 64 hexadecimal digits. */
export interface DatabaseFile {
  exists(): Promise<boolean>;
  /** Creates a missing file. A wrong `key` shows at the first query, as "file is not a database". */
  open(key: string): Promise<SqlConnection>;
  delete(): Promise<void>;
}

/** Holds the database key in the device's keystore. */
export interface KeyStore {
  getKey(): Promise<string | null>;
  setKey(key: string): Promise<void>;
  deleteKey(): Promise<void>;
}
