import type { SqlExecutor } from './database';

/** A connection with no key, pragmas or queue. */
export interface SqlConnection extends SqlExecutor {
  close(): Promise<void>;
}

export interface DatabaseFile {
  exists(): Promise<boolean>;
  /** Creates the file when it is absent. */
  open(): Promise<SqlConnection>;
  /** Deletes the file and its write-ahead log. No connection may be open. */
  delete(): Promise<void>;
}
