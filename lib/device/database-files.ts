export type SqlValue = string | number | null;

export type SqlConnection = {
  /** Runs one or more statements that take no parameters. */
  execute(sql: string): Promise<void>;
  /** Runs one statement and returns each row as an array of column values. */
  query(sql: string, parameters: SqlValue[]): Promise<unknown[][]>;
  close(): Promise<void>;
};

/** The SQLite files on the device. */
export type DatabaseFiles = {
  open(fileName: string): Promise<SqlConnection>;
  /** The file's connection must be closed first. */
  delete(fileName: string): Promise<void>;
};
