import { existsSync, rmSync } from 'node:fs';

import { Database } from '@signalapp/sqlcipher';

import type { SqlValue } from 'services/interfaces/database';
import type { DatabaseFile } from 'services/interfaces/databaseFile';

/** A real SQLCipher database at `path`, for storage tests and benchmarks. */
export function createSqlCipherDatabaseFile(path: string): DatabaseFile {
  return {
    exists: async () => existsSync(path),
    async open() {
      const database = new Database(path);
      // SQLCipher logs a wrong key to stderr as well as throwing.
      database.pragma('cipher_log_level = NONE');

      function executeStatement<Row>(
        sql: string,
        parameters: SqlValue[] = [],
      ): Row[] {
        const statement = database.prepare(sql);
        try {
          return statement.all(parameters) as Row[];
        } finally {
          statement.close();
        }
      }

      return {
        async run(sql, parameters) {
          executeStatement(sql, parameters);
        },
        query: async (sql, parameters) => executeStatement(sql, parameters),
        close: async () => database.close(),
      };
    },
    async delete() {
      for (const suffix of ['-wal', '-shm', '']) {
        rmSync(path + suffix, { force: true });
      }
    },
  };
}
