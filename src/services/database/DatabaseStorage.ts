export type SqlValue = string | number | null | Uint8Array;

export type SqlConnection = {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement and returns each row as an array of column values. */
  queryRows(sql: string, parameters: SqlValue[]): Promise<unknown[][]>;
  close(): Promise<void>;
};

/** One SQLite file per account. */
export type DatabaseStorage = {
  openConnection(userId: string): Promise<SqlConnection>;
  /** The connection must be closed. Deleting a missing database does nothing. */
  deleteDatabase(userId: string): Promise<void>;
};
