import pLimit from 'p-limit';

import type { Database, SqlExecutor } from 'services/interfaces/database';

import {
  DatabaseOpenError,
  openConnection,
  type DatabaseDependencies,
} from './openConnection';
import { runInTransaction } from './runInTransaction';

export type DatabaseStatus = 'ready' | DatabaseOpenError['reason'];

export interface ManagedDatabase extends Database {
  /** Opens the database if necessary. Rejects on a failure that a retry may cure, such as a locked keychain. */
  checkStatus(): Promise<DatabaseStatus>;
  /** Replaces an unreadable database with an empty one, and leaves any other alone. Requires the user's confirmation. */
  replaceIfUnreadable(): Promise<void>;
  /** Deletes the rows of every table, and their copies in the write-ahead log. */
  eraseAllRows(): Promise<void>;
}

async function deleteAllRows(transaction: SqlExecutor): Promise<void> {
  // Newest first, so that a table is emptied before the tables that it references.
  const tables = await transaction.query<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table' ORDER BY rowid DESC",
  );
  for (const { name } of tables) await transaction.run(`DELETE FROM "${name}"`);
}

export function createDatabase(
  dependencies: DatabaseDependencies,
): ManagedDatabase {
  const enqueue = pLimit(1);
  let connection: SqlExecutor | null = null;

  // Only queued operations call this, so two callers never open the file or create a key at once.
  async function getConnection(): Promise<SqlExecutor> {
    connection ??= await openConnection(dependencies);
    return connection;
  }

  function enqueueOperation<Result>(
    operation: (executor: SqlExecutor) => Promise<Result>,
  ): Promise<Result> {
    return enqueue(async () => operation(await getConnection()));
  }

  async function readStatus(): Promise<DatabaseStatus> {
    try {
      await getConnection();
      return 'ready';
    } catch (error) {
      if (error instanceof DatabaseOpenError) return error.reason;
      throw error;
    }
  }

  return {
    run: (sql, parameters) =>
      enqueueOperation((executor) => executor.run(sql, parameters)),
    query: (sql, parameters) =>
      enqueueOperation((executor) => executor.query(sql, parameters)),
    runTransaction: (operation) =>
      enqueueOperation((executor) => runInTransaction(executor, operation)),
    checkStatus: () => enqueue(readStatus),
    replaceIfUnreadable: () =>
      enqueue(async () => {
        if ((await readStatus()) !== 'unreadable') return;
        await dependencies.databaseFile.delete();
        await getConnection();
      }),
    eraseAllRows: () =>
      enqueueOperation(async (executor) => {
        await runInTransaction(executor, deleteAllRows);
        await executor.query('PRAGMA wal_checkpoint(TRUNCATE)');
      }),
  };
}
