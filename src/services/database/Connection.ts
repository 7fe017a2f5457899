export type SqlValue = string | number | null;

/** One open SQLite connection. */
export interface Connection {
  /** Runs any number of statements that take no parameters. */
  exec(sql: string): Promise<void>;
  /** Runs one statement and gives its rows, each as a list of values. */
  query(sql: string, params: SqlValue[]): Promise<unknown[][]>;
}
