// Child process of recorderCrash.test.ts. It continues the drive in the database at argv[2], and
// writes the time of each fix to stdout once the location task has returned.
import { writeSync } from 'node:fs';

import { createDatabase } from 'services/storage/database';

import { buildFix } from './builders/buildFixes';
import { createSqlCipherDatabaseFile } from './createSqlCipherDatabaseFile';
import { createTestRecorder } from './createTestRecorder';

async function recordUntilKilled([path, key, firstTimeS]: string[]) {
  const database = createDatabase({
    keyStore: { readKey: async () => key, createKey: async () => {} },
    databaseFile: createSqlCipherDatabaseFile(path),
  });
  const { recorder, deliverEach, setTier } = createTestRecorder(
    database,
    buildFix(Number(firstTimeS), 0).t,
  );
  await setTier('pro');
  await recorder.start(null);
  await recorder.resume();
  for (let timeS = Number(firstTimeS); ; timeS++) {
    await deliverEach([buildFix(timeS, timeS * 20, { speedMs: 20 })]);
    writeSync(1, `${timeS}\n`);
  }
}

void recordUntilKilled(process.argv.slice(2));
