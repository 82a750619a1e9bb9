import { File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseFile } from 'services/interfaces/databaseFile';

const DATABASE_NAME = 'bendwise.db';

/** expo-sqlite keeps its files in SQLite/ under the document directory on both platforms. */
function getFile(suffix: '' | '-wal' | '-shm'): File {
  return new File(Paths.document, 'SQLite', DATABASE_NAME + suffix);
}

export function createDeviceDatabaseFile(): DatabaseFile {
  return {
    exists: async () => getFile('').exists,
    async open() {
      // Android shares a cached connection between wrappers and closes it when any one is collected.
      const connection = await openDatabaseAsync(DATABASE_NAME, {
        useNewConnection: true,
      });
      return {
        async run(sql, parameters = []) {
          await connection.runAsync(sql, parameters);
        },
        query: (sql, parameters = []) =>
          connection.getAllAsync(sql, parameters),
        close: () => connection.closeAsync(),
      };
    },
    // deleteDatabaseAsync would leave the write-ahead log behind.
    async delete() {
      for (const file of [getFile('-wal'), getFile('-shm'), getFile('')]) {
        if (file.exists) file.delete();
      }
    },
  };
}
