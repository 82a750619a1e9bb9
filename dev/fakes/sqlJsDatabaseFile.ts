import type { Database as SqlJsDatabase } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { SqlValue } from 'services/interfaces/database';
import type { DatabaseFile } from 'services/interfaces/databaseFile';

const WRITE_PATTERN = /^\s*(INSERT|UPDATE|DELETE|REPLACE|CREATE|ALTER|DROP)/i;

export interface DatabasePersistence {
  load(): Promise<Uint8Array | undefined>;
  /** `bytes` is undefined when the file is deleted. */
  save(bytes: Uint8Array | undefined): Promise<void>;
}

export interface SqlJsDatabaseFile extends DatabaseFile {
  controls: {
    /** Statements that change data reject. */
    isDiskFull: boolean;
    /** SELECT statements reject. */
    isReadFailing: boolean;
  };
}

function selectRows<Row>(
  database: SqlJsDatabase,
  sql: string,
  parameters: SqlValue[],
): Row[] {
  const statement = database.prepare(sql);
  try {
    statement.bind(parameters);
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    return rows;
  } finally {
    statement.free();
  }
}

/** export() reopens the connection, which ends a transaction and resets every pragma. */
function exportBytes(database: SqlJsDatabase): Uint8Array {
  const [{ foreign_keys: foreignKeys }] = selectRows<{ foreign_keys: number }>(
    database,
    'PRAGMA foreign_keys',
    [],
  );
  const bytes = database.export();
  database.run(`PRAGMA foreign_keys = ${foreignKeys}`);
  return bytes;
}

/**
 * Unencrypted SQLite in memory. The data outlives its connections, so a second `open` is a relaunch:
 * it sees what was committed.
 */
export function createSqlJsDatabaseFile(
  persistence?: DatabasePersistence,
): SqlJsDatabaseFile {
  const controls = { isDiskFull: false, isReadFailing: false };
  let openDatabase: SqlJsDatabase | null = null;
  let isInTransaction = false;
  let hasUnsavedChanges = false;
  let isSaving = false;

  /** Changes made during a save share the next one. */
  async function saveChanges(): Promise<void> {
    if (!persistence || isSaving) return;
    isSaving = true;
    try {
      while (openDatabase && hasUnsavedChanges && !isInTransaction) {
        hasUnsavedChanges = false;
        await persistence.save(exportBytes(openDatabase));
      }
    } finally {
      isSaving = false;
    }
  }

  function executeStatement<Row>(
    database: SqlJsDatabase,
    sql: string,
    parameters: SqlValue[] = [],
  ): Row[] {
    if (sql === 'PRAGMA cipher_version') {
      return [{ cipher_version: 'none' } as Row];
    }
    // A write-ahead log would hold changes that export() does not return.
    if (sql.startsWith('PRAGMA journal_mode')) return [];

    const isWrite = WRITE_PATTERN.test(sql);
    if (isWrite && controls.isDiskFull) {
      throw new Error('Error code 13: database or disk is full');
    }
    if (controls.isReadFailing && /^\s*SELECT/i.test(sql)) {
      throw new Error('Error code 10: disk I/O error');
    }

    const rows = selectRows<Row>(database, sql, parameters);
    if (sql.startsWith('BEGIN')) isInTransaction = true;
    if (sql === 'COMMIT' || sql === 'ROLLBACK') isInTransaction = false;
    hasUnsavedChanges ||= isWrite;
    void saveChanges();
    return rows;
  }

  return {
    controls,
    exists: async () =>
      openDatabase !== null || (await persistence?.load()) !== undefined,
    async open() {
      const { Database } = await initSqlJs();
      const database = (openDatabase ??= new Database(
        await persistence?.load(),
      ));
      if (isInTransaction) executeStatement(database, 'ROLLBACK');
      return {
        async run(sql, parameters) {
          executeStatement(database, sql, parameters);
        },
        query: async (sql, parameters) =>
          executeStatement(database, sql, parameters),
        close: () => Promise.resolve(),
      };
    },
    async delete() {
      openDatabase?.close();
      openDatabase = null;
      await persistence?.save(undefined);
    },
  };
}
