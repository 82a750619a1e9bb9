// benchmarks/recording.bench.ts runs this file in Jest, which provides React Native outside a phone.
import { act, screen } from '@testing-library/react-native';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { formatElapsedTime } from 'domain/units/duration';

import { START_MS } from './builders/buildFixes';
import { createSqlCipherDatabaseFile } from './createSqlCipherDatabaseFile';
import { createRecordingAdapters, deliverFixes } from './recordingDriver';
import { openMenuEntry, renderApp } from './renderApp';
import { runInTemporaryDirectory } from '../benchmarks/measurement';
import {
  createDriveInput,
  measureSampleCosts,
  type LiveDrive,
} from '../benchmarks/recording/sampleCosts';

const OUTPUT_PATH = process.env.OUTPUT_PATH;
const ROUND_COUNT = Number(process.env.ROUND_COUNT);

async function openRecordScreen(databasePath: string): Promise<LiveDrive> {
  const adapters = createRecordingAdapters();
  Object.assign(adapters, {
    databaseFile: createSqlCipherDatabaseFile(databasePath),
  });
  const { services } = await renderApp({ adapters, isPro: true });
  await openMenuEntry('Record');
  // `screen` follows the latest render, and two apps are mounted.
  const { getByLabelText } = screen;

  return {
    async start(fixes, route) {
      await act(services.recorder.discard);
      adapters.clock.advance(START_MS - adapters.clock.getTime());
      await act(() => services.recorder.start(route));
      await deliverFixes(adapters, fixes);
      const elapsedS = (adapters.clock.getTime() - START_MS) / 1000;
      expect(
        getByLabelText(`Elapsed: ${formatElapsedTime(elapsedS)}`),
      ).toBeDefined();
    },
    recordFix: (fix) => deliverFixes(adapters, [fix]),
  };
}

test('writes the cost of a rendered sample to OUTPUT_PATH', async () => {
  // A timer of one app would otherwise fire during a measurement of the other.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const costs = await runInTemporaryDirectory(async (directory) =>
    measureSampleCosts(
      {
        short: await openRecordScreen(join(directory, 'short.db')),
        long: await openRecordScreen(join(directory, 'long.db')),
      },
      createDriveInput(),
      ROUND_COUNT,
    ),
  );
  writeFileSync(OUTPUT_PATH, JSON.stringify(costs));
});
