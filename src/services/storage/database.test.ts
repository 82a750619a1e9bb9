import {
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createFakeKeyStore } from '../../../dev/fakes/fakeKeyStore';
import { buildRoute } from '../../../test/builders/buildRoute';
import { createSqlCipherDatabaseFile } from '../../../test/createSqlCipherDatabaseFile';
import { createDatabase } from './database';
import { MIGRATIONS } from './migrations';
import { createRouteRepository } from './routeRepository';

const ROUTE = buildRoute({
  name: 'Passo dello Stelvio',
  start: { lat: 46.52861, lng: 10.45306 },
});

let directory;
let path;
let keyStore;
let databaseFile;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'bendwise-'));
  path = join(directory, 'test.db');
  keyStore = createFakeKeyStore();
  databaseFile = createSqlCipherDatabaseFile(path);
});

afterEach(() => rmSync(directory, { recursive: true }));

function launchDatabase() {
  return createDatabase({ keyStore, databaseFile });
}

async function launchWithRoute() {
  const database = launchDatabase();
  await createRouteRepository(database).saveRoute(ROUTE, 'free');
  return database;
}

async function countRoutes(database) {
  return (await database.query('SELECT id FROM routes')).length;
}

function readAllFiles() {
  return Buffer.concat(
    ['', '-wal'].map((suffix) => readFileSync(path + suffix)),
  );
}

/** Passes the next connection's statements through `intercept(sql, execute)`. */
function interceptStatements(intercept) {
  const { open } = databaseFile;
  jest.spyOn(databaseFile, 'open').mockImplementationOnce(async () => {
    const connection = await open();
    const query = async (sql, parameters) =>
      intercept(sql, () => connection.query(sql, parameters));
    return { ...connection, query, run: query };
  });
}

describe('encryption', () => {
  it('writes no plaintext name, coordinate, line or header', async () => {
    await launchWithRoute();
    const contents = readAllFiles();
    const plaintexts = [
      ROUTE.name,
      '46.52861',
      ROUTE.polyline.slice(0, 20),
      'SQLite format 3',
    ];
    expect(plaintexts.filter((text) => contents.includes(text))).toEqual([]);
  });

  it('reads the data after a relaunch', async () => {
    await launchWithRoute();
    expect(await countRoutes(launchDatabase())).toBe(1);
  });

  it('refuses a wrong key', async () => {
    await launchWithRoute();
    await keyStore.createKey();
    const database = launchDatabase();
    expect(await database.checkStatus()).toBe('unreadable');
    await expect(countRoutes(database)).rejects.toThrow('does not decrypt');
  });

  it('stores nothing when SQLite lacks SQLCipher', async () => {
    interceptStatements((sql, execute) =>
      /key|cipher_version/.test(sql) ? [] : execute(),
    );
    await expect(launchWithRoute()).rejects.toThrow('without SQLCipher');
    expect(statSync(path).size).toBe(0);
  });
});

describe('key handling', () => {
  it('creates nothing while the key store is locked', async () => {
    const createKey = jest.spyOn(keyStore, 'createKey');
    keyStore.controls.isLocked = true;
    await expect(launchDatabase().checkStatus()).rejects.toThrow('not allowed');
    expect(createKey).not.toHaveBeenCalled();
    expect(readdirSync(directory)).toEqual([]);
  });

  it('opens with the original key once a failed key read succeeds', async () => {
    await launchWithRoute();
    const originalKey = await keyStore.readKey();
    const database = launchDatabase();
    keyStore.controls.isLocked = true;
    await expect(countRoutes(database)).rejects.toThrow('not allowed');
    keyStore.controls.isLocked = false;
    expect(await countRoutes(database)).toBe(1);
    expect(await keyStore.readKey()).toBe(originalKey);
  });

  it('creates one key and one connection for concurrent first callers', async () => {
    const createKey = jest.spyOn(keyStore, 'createKey');
    const open = jest.spyOn(databaseFile, 'open');
    const database = launchDatabase();
    await Promise.all([countRoutes(database), database.checkStatus()]);
    expect(createKey).toHaveBeenCalledTimes(1);
    expect(open).toHaveBeenCalledTimes(1);
  });

  it('creates no file when the new key cannot be read back', async () => {
    jest.spyOn(keyStore, 'createKey').mockResolvedValue();
    await expect(launchDatabase().checkStatus()).rejects.toThrow(
      'did not return the key',
    );
    expect(existsSync(path)).toBe(false);
  });

  it('reuses a key that outlived its database', async () => {
    await keyStore.createKey();
    const originalKey = await keyStore.readKey();
    await launchWithRoute();
    expect(await keyStore.readKey()).toBe(originalKey);
  });

  it.each([null, 'null'])(
    'reports unreadable history and changes nothing when the key is %p',
    async (storedKey) => {
      await launchWithRoute();
      const originalContents = readAllFiles();
      const createKey = jest.spyOn(keyStore, 'createKey');
      jest.spyOn(keyStore, 'readKey').mockResolvedValue(storedKey);
      expect(await launchDatabase().checkStatus()).toBe('unreadable');
      expect(createKey).not.toHaveBeenCalled();
      expect(readAllFiles().equals(originalContents)).toBe(true);
    },
  );

  it('does not take an I/O error for unreadable history', async () => {
    await launchWithRoute();
    interceptStatements((sql, execute) => {
      if (sql.includes('sqlite_master')) throw new Error('disk I/O error');
      return execute();
    });
    await expect(launchDatabase().checkStatus()).rejects.toThrow('I/O error');
  });
});

describe('replacement', () => {
  it('gives an empty, working database in place of an unreadable one', async () => {
    await launchWithRoute();
    keyStore.controls.isKeyLost = true;
    await launchDatabase().replaceIfUnreadable();
    expect(await countRoutes(launchDatabase())).toBe(0);
  });

  it('leaves a readable database alone', async () => {
    await launchWithRoute();
    const database = launchDatabase();
    await database.replaceIfUnreadable();
    expect(await countRoutes(database)).toBe(1);
  });
});

describe('migrations', () => {
  it('leaves a database from a newer version untouched', async () => {
    const newerDatabase = await launchWithRoute();
    await newerDatabase.run(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
    const originalContents = readAllFiles();
    const database = launchDatabase();
    expect(await database.checkStatus()).toBe('newerVersion');
    await database.replaceIfUnreadable();
    await expect(database.eraseAllRows()).rejects.toThrow('is newer');
    expect(readAllFiles().equals(originalContents)).toBe(true);
  });

  it('rolls back an interrupted migration and completes it on a retry', async () => {
    interceptStatements((sql, execute) => {
      if (sql === 'PRAGMA user_version = 2') throw new Error('disk is full');
      return execute();
    });
    const database = launchDatabase();
    await expect(database.checkStatus()).rejects.toThrow('disk is full');
    expect(await database.query('PRAGMA user_version')).toEqual([
      { user_version: MIGRATIONS.length },
    ]);
  });
});

describe('transactions', () => {
  it('rolls back a failed transaction but not a statement issued meanwhile', async () => {
    const database = await launchWithRoute();
    const failure = database.runTransaction(async (transaction) => {
      await transaction.run('DELETE FROM routes');
      await new Promise(setImmediate);
      throw new Error('Interrupted');
    });
    const update = database.run("UPDATE routes SET name = 'Renamed'");
    await expect(failure).rejects.toThrow('Interrupted');
    await update;
    expect(await database.query('SELECT name FROM routes')).toEqual([
      { name: 'Renamed' },
    ]);
  });

  it('enforces foreign keys', async () => {
    expect(await launchDatabase().query('PRAGMA foreign_keys')).toEqual([
      { foreign_keys: 1 },
    ]);
  });
});

describe('erasing', () => {
  it('empties tables that reference each other', async () => {
    const database = await launchWithRoute();
    await database.run('CREATE TABLE tags (route_id REFERENCES routes (id))');
    await database.run('INSERT INTO tags VALUES (?)', [ROUTE.id]);
    await database.eraseAllRows();
    expect(await countRoutes(database)).toBe(0);
    expect(await database.query('SELECT * FROM tags')).toEqual([]);
  });

  it('truncates the write-ahead log', async () => {
    const database = await launchWithRoute();
    await database.eraseAllRows();
    expect(statSync(`${path}-wal`).size).toBe(0);
  });
});
