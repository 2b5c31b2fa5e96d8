export type SqlValue = string | number;

export interface SqlDatabase {
  /** Runs any number of statements that take no values. */
  execute: (script: string) => Promise<void>;
  /** Runs one statement, and gives its rows if it has any. */
  query: <Row>(statement: string, values?: SqlValue[]) => Promise<Row[]>;
  /** Closes the database and deletes its file. */
  destroy: () => Promise<void>;
}

/** Opens or creates a SQLite database, with FTS5, in the app's storage. */
export type OpenDatabase = (fileName: string) => Promise<SqlDatabase>;
