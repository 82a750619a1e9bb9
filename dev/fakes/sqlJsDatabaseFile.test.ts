import { createDatabase } from 'services/storage/database';

import { createFakeKeyStore } from './fakeKeyStore';
import { createSqlJsDatabaseFile } from './sqlJsDatabaseFile';

function setUpPersistence() {
  const keyStore = createFakeKeyStore();
  let savedBytes;
  const persistence = {
    load: async () => savedBytes,
    async save(bytes) {
      savedBytes = bytes;
    },
  };
  return () =>
    createDatabase({
      keyStore,
      databaseFile: createSqlJsDatabaseFile(persistence),
    });
}

it('keeps committed rows across a page reload', async () => {
  const launchDatabase = setUpPersistence();
  await launchDatabase().runTransaction(async (transaction) => {
    await transaction.run('CREATE TABLE notes (text)');
    await transaction.run("INSERT INTO notes VALUES ('first'), ('second')");
  });
  expect(await launchDatabase().query('SELECT * FROM notes')).toHaveLength(2);
});

it('keeps foreign keys on after a save', async () => {
  const database = setUpPersistence()();
  await database.run('CREATE TABLE notes (text)');
  expect(await database.query('PRAGMA foreign_keys')).toEqual([
    { foreign_keys: 1 },
  ]);
});
