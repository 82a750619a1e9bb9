import { screen } from '@testing-library/react-native';

import { createAppRuntime } from 'createAppRuntime';
import { measureSegmentsLengthM } from 'domain/geometry/line';
import { splitIntoSegments } from 'domain/recording/trackSegments';
import { selectTrackPoints } from 'services/storage/driveRows';

import { buildSteadyFixes } from '../builders/buildFixes';
import { createRecordingAdapters, deliverFixes } from '../recordingDriver';
import { getMapProps, openMenuEntry, press, renderApp } from '../renderApp';

async function startAndQuit(fixes) {
  const adapters = createRecordingAdapters();
  await renderApp({ adapters });
  await openMenuEntry('Record');
  await press('Start recording');
  await deliverFixes(adapters, fixes);
  screen.unmount();
  return adapters;
}

async function readSavedSegments({ database }) {
  const [{ id }] = await database.query(
    "SELECT id FROM drives WHERE state = 'finished'",
  );
  return splitIntoSegments(await selectTrackPoints(database, id));
}

test('with no screen mounted, the lock screen shows a rising distance and the track stays continuous', async () => {
  const adapters = await startAndQuit(buildSteadyFixes(0, 0));

  const shownDistances = [];
  for (const fromS of [1, 26, 51, 76]) {
    // Android can run each batch in a new runtime that has only the entry file's work.
    createAppRuntime(adapters);
    await deliverFixes(adapters, buildSteadyFixes(fromS, fromS + 24));
    shownDistances.push(adapters.recordingDisplay.getStatus().distance);
  }
  expect(shownDistances).toEqual(['0.5 km', '1.0 km', '1.5 km', '2.0 km']);

  const { services } = await renderApp({ adapters });
  await deliverFixes(adapters, buildSteadyFixes(101, 101));
  await screen.findByText('Your drive is still recording');
  await press('Resume');
  await deliverFixes(adapters, buildSteadyFixes(102, 105));
  await screen.findByLabelText('Distance: 2.1 km');
  const drawnLines = getMapProps().lines.filter(
    ({ id }) => !id.endsWith('casing'),
  );
  expect(
    measureSegmentsLengthM(drawnLines.map(({ coordinates }) => coordinates)),
  ).toBeCloseTo(2100, 0);

  await press('Stop');
  await press('Stop and save');
  expect(
    (await readSavedSegments(services)).map(({ length }) => length),
  ).toEqual([106]);
});

describe('after a force quit', () => {
  async function relaunchAfterForceQuit() {
    const adapters = await startAndQuit(buildSteadyFixes(0, 50));
    adapters.location.controls.isStalled = true;
    adapters.clock.advance(250_000);
    const app = await renderApp({ adapters });
    await screen.findByText('Your recording was interrupted');
    return app;
  }

  test('Resume keeps every point and records on', async () => {
    const { adapters, services } = await relaunchAfterForceQuit();

    await press('Resume');
    await deliverFixes(adapters, buildSteadyFixes(300, 325));

    await screen.findByLabelText('Distance: 1.5 km');
    expect(screen.getByLabelText('Elapsed: 1:15')).toBeOnTheScreen();
    await press('Stop');
    await press('Stop and save');
    expect(
      (await readSavedSegments(services)).map(({ length }) => length),
    ).toEqual([51, 26]);
  });

  test('Finish saves every point and opens the drive', async () => {
    const { services } = await relaunchAfterForceQuit();

    await press('Finish');

    await screen.findByLabelText('Top speed: 72 km/h');
    expect(
      (await readSavedSegments(services)).map(({ length }) => length),
    ).toEqual([51]);
  });
});
