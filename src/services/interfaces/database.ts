export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Runs one statement that returns no rows. */
  run(sql: string, parameters?: SqlValue[]): Promise<void>;
  /** Runs one statement and returns its rows. */
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

/** The app's one connection. It opens on first use, and every call passes through one queue. */
export interface Database extends SqlExecutor {
  /**
   * Runs `operation` atomically while the queue waits. Inside it use only `transaction`:
   * a call on the Database itself would wait for the transaction to end.
   */
  runTransaction<Result>(
    operation: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result>;
}
