import type { SqlExecutor } from 'services/interfaces/database';
import type {
  DatabaseFile,
  SqlConnection,
} from 'services/interfaces/databaseFile';
import type { KeyStore } from 'services/interfaces/keyStore';

import { MIGRATIONS } from './migrations';
import { runInTransaction } from './runInTransaction';

/** SQLCipher takes any other text as a passphrase without complaint. */
const RAW_KEY_PATTERN = /^[0-9a-f]{64}$/;

/** SQLITE_NOTADB and SQLITE_CORRUPT. expo-sqlite reports result codes only in the message. */
const UNREADABLE_MESSAGE_PATTERN = /not a database|disk image is malformed/;

export interface DatabaseDependencies {
  keyStore: KeyStore;
  databaseFile: DatabaseFile;
}

/** A failure to open the database that a retry cannot cure. */
export class DatabaseOpenError extends Error {
  readonly reason: 'unreadable' | 'newerVersion';

  constructor(reason: DatabaseOpenError['reason'], message: string) {
    super(message);
    this.name = 'DatabaseOpenError';
    this.reason = reason;
  }
}

async function readValidKey(keyStore: KeyStore): Promise<string | null> {
  const key = await keyStore.readKey();
  return key !== null && RAW_KEY_PATTERN.test(key) ? key : null;
}

async function obtainKey({
  keyStore,
  databaseFile,
}: DatabaseDependencies): Promise<string> {
  const storedKey = await readValidKey(keyStore);
  if (storedKey !== null) return storedKey;

  if (await databaseFile.exists()) {
    throw new DatabaseOpenError(
      'unreadable',
      'The database file exists but the key store holds no valid key',
    );
  }
  await keyStore.createKey();
  const createdKey = await readValidKey(keyStore);
  if (createdKey === null) {
    throw new Error('The key store did not return the key that it created');
  }
  return createdKey;
}

async function applyKey(connection: SqlExecutor, key: string): Promise<void> {
  // A pragma takes no bound parameters.
  await connection.query(`PRAGMA key = "x'${key}'"`);
  const cipherVersions = await connection.query('PRAGMA cipher_version');
  if (cipherVersions.length === 0) {
    throw new Error(
      'PRAGMA cipher_version returned no row: SQLite was built without SQLCipher and would store plaintext',
    );
  }

  // SQLCipher accepts a wrong key; only the first read fails.
  try {
    await connection.query('SELECT count(*) FROM sqlite_master');
  } catch (error) {
    if (!UNREADABLE_MESSAGE_PATTERN.test(String(error))) throw error;
    throw new DatabaseOpenError(
      'unreadable',
      `The stored key does not decrypt the database file: ${String(error)}`,
    );
  }
}

async function readSchemaVersion(connection: SqlExecutor): Promise<number> {
  const [{ user_version: version }] = await connection.query<{
    user_version: number;
  }>('PRAGMA user_version');
  if (version > MIGRATIONS.length) {
    throw new DatabaseOpenError(
      'newerVersion',
      `Schema version ${version} is newer than this build's version ${MIGRATIONS.length}`,
    );
  }
  return version;
}

async function migrateSchema(
  connection: SqlExecutor,
  storedVersion: number,
): Promise<void> {
  for (let version = storedVersion; version < MIGRATIONS.length; version++) {
    await runInTransaction(connection, async (transaction) => {
      for (const sql of MIGRATIONS[version]) await transaction.run(sql);
      await transaction.run(`PRAGMA user_version = ${version + 1}`);
    });
  }
}

/** Opens a keyed connection with the current schema. A failure leaves the key and existing data as they were. */
export async function openConnection(
  dependencies: DatabaseDependencies,
): Promise<SqlConnection> {
  const key = await obtainKey(dependencies);
  const connection = await dependencies.databaseFile.open();
  try {
    await applyKey(connection, key);
    const storedVersion = await readSchemaVersion(connection);
    await connection.query('PRAGMA journal_mode = WAL');
    await connection.query('PRAGMA foreign_keys = ON');
    await connection.query('PRAGMA busy_timeout = 5000');
    await migrateSchema(connection, storedVersion);
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}
