import type { SqlExecutor } from 'services/interfaces/database';

/** The caller must keep other statements off `connection` until this settles. */
export async function runInTransaction<Result>(
  connection: SqlExecutor,
  operation: (transaction: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  await connection.run('BEGIN IMMEDIATE');
  try {
    const result = await operation(connection);
    await connection.run('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and ROLLBACK's own error would hide the cause.
    await connection.run('ROLLBACK').catch((rollbackError: unknown) => {
      console.warn('ROLLBACK failed after a failed transaction', rollbackError);
    });
    throw error;
  }
}
