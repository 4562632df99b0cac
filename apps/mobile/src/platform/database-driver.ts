export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface DatabaseConnection {
  /** Runs one statement with positional `?` parameters and returns its result rows. */
  execute: (sql: string, parameters?: SqlValue[]) => Promise<SqlRow[]>;
  close: () => Promise<void>;
}

export interface DatabaseDriver {
  /** Opens the SQLite file `fileName`, creating it if it does not exist. */
  openDatabase: (fileName: string) => Promise<DatabaseConnection>;
  /** Deletes the SQLite file `fileName`. Its connection must be closed. */
  deleteDatabase: (fileName: string) => Promise<void>;
}
