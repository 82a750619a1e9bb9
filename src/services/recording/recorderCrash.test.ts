import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { buildSync } from 'esbuild';

import { addSample, createTrackBuilder } from 'domain/recording/trackBuilder';
import { createRandom } from 'domain/routing/random';
import { parseDriveRow, selectTrackPoints } from 'services/storage/driveRows';

import { START_MS } from '../../../test/builders/buildFixes';
import { createSqlCipherDatabaseFile } from '../../../test/createSqlCipherDatabaseFile';

const DRIVE_COUNT = 5;
const KILLS_PER_DRIVE = 10;
const KEY = 'ab'.repeat(32);

const directory = mkdtempSync(join(tmpdir(), 'bendwise-crash-'));
const childPath = join(directory, 'child.js');

beforeAll(() => {
  // One bundle starts several times faster than the TypeScript sources.
  buildSync({
    entryPoints: ['test/recordUntilKilled.ts'],
    outfile: childPath,
    bundle: true,
    platform: 'node',
    external: ['@signalapp/sqlcipher'],
  });
});
afterAll(() => rmSync(directory, { recursive: true }));

/** Resolves with the time, in seconds, of every fix that the child acknowledged before it died. */
async function recordAndKill(path, firstTimeS, { fixCount, delayMs }) {
  const child = spawn(
    process.execPath,
    [childPath, path, KEY, String(firstTimeS)],
    {
      env: { ...process.env, NODE_PATH: resolve('node_modules') },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  let output = '';
  let killTimer;
  child.stdout.on('data', (chunk) => {
    output += chunk;
    if (output.split('\n').length > fixCount)
      killTimer ??= setTimeout(() => child.kill('SIGKILL'), delayMs);
  });
  const [, signal] = await once(child, 'close');
  expect(signal).toBe('SIGKILL');
  return output.trim().split('\n').map(Number);
}

async function readStoredDrive(path) {
  const connection = await createSqlCipherDatabaseFile(path).open();
  await connection.run(`PRAGMA key = "x'${KEY}'"`);
  const [row] = await connection.query('SELECT * FROM drives');
  const [{ checkpoint_json: checkpointJson }] = await connection.query(
    'SELECT * FROM recording_checkpoints',
  );
  const samples = await selectTrackPoints(connection, row.id);
  await connection.close();
  return {
    drive: parseDriveRow(row),
    builder: JSON.parse(checkpointJson).builder,
    samples,
  };
}

async function killRepeatedly(seed) {
  const random = createRandom(seed);
  const path = join(directory, `${seed}.db`);
  let acknowledgedTimesS = [];
  for (let killIndex = 0; killIndex < KILLS_PER_DRIVE; killIndex++) {
    const firstTimeS = (acknowledgedTimesS.at(-1) ?? 0) + 30;
    const moment = {
      fixCount: 3 + Math.floor(random() * 20),
      delayMs: random() * 8,
    };
    acknowledgedTimesS = acknowledgedTimesS.concat(
      await recordAndKill(path, firstTimeS, moment),
    );

    const { drive, builder, samples } = await readStoredDrive(path);
    const storedTimesS = new Set(samples.map(({ t }) => (t - START_MS) / 1000));
    expect(
      acknowledgedTimesS.filter((timeS) => !storedTimesS.has(timeS)),
    ).toEqual([]);

    const expectedBuilder = createTrackBuilder();
    samples.forEach((sample) => addSample(expectedBuilder, sample));
    expect(drive).toMatchObject({
      state: 'recording',
      ...expectedBuilder.totals,
    });
    expect(builder).toEqual(expectedBuilder);
  }
}

test('50 kills on SQLCipher lose no acknowledged point and leave totals that match the points', async () => {
  await Promise.all(
    Array.from({ length: DRIVE_COUNT }, (_, seed) => killRepeatedly(seed)),
  );
});
