import { createDatabase } from 'services/storage/database';

import { createFakeKeyStore } from '../dev/fakes/fakeKeyStore';
import { createSqlJsDatabaseFile } from '../dev/fakes/sqlJsDatabaseFile';

/** The app's database on in-memory stand-ins. `createDatabase({ keyStore, databaseFile })` relaunches it. */
export function createTestDatabase() {
  const keyStore = createFakeKeyStore();
  const databaseFile = createSqlJsDatabaseFile();
  const database = createDatabase({ keyStore, databaseFile });
  return { database, keyStore, databaseFile };
}
