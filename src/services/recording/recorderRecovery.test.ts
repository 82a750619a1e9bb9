import { splitIntoSegments } from 'domain/recording/trackSegments';

import { buildSteadyFixes, START_MS } from '../../../test/builders/buildFixes';
import { buildRoute } from '../../../test/builders/buildRoute';
import { collectEvents, setUpRecording } from '../../../test/setUpRecording';

const DAY_S = 86_400;

async function recordTenSeconds(plannedRoute = null) {
  const context = setUpRecording();
  await context.recorder.start(plannedRoute);
  await context.deliverEach(buildSteadyFixes(0, 10));
  return context;
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.restoreAllMocks());

describe('a new process', () => {
  test('for every fix records the same continuous drive', async () => {
    const { relaunch, deliverEach, readDrive, readPoints } =
      await recordTenSeconds();
    for (const fix of buildSteadyFixes(11, 20)) {
      relaunch();
      await deliverEach([fix]);
    }
    await relaunch().finish();
    expect(await readDrive()).toMatchObject({
      distanceM: expect.closeTo(400),
      movingS: 20,
    });
    expect(splitIntoSegments(await readPoints())).toHaveLength(1);
  });

  test('reports the drive with its points and its unsaved route, and changes nothing', async () => {
    const route = buildRoute();
    const { relaunch, advanceTo, readDrive } = await recordTenSeconds(route);
    advanceTo(START_MS + DAY_S * 1000);
    const recorder = relaunch();
    const events = collectEvents(recorder);
    await recorder.restore();
    await recorder.refresh();
    expect(events).toMatchObject([
      {
        type: 'opened',
        isRecovered: true,
        plannedRoute: route,
        points: { length: 11 },
        snapshot: {
          recordedTime: { completedMs: 10_000, runningSinceMs: null },
        },
      },
    ]);
    expect((await readDrive()).state).toBe('recording');
  });

  test('revives a silent task on Resume, in a new segment', async () => {
    const {
      relaunch,
      location,
      advanceTo,
      deliverEach,
      readDrive,
      readPoints,
    } = await recordTenSeconds();
    location.controls.isStalled = true;
    advanceTo(START_MS + 60_000);
    const recorder = relaunch();
    await recorder.resume();
    await deliverEach(buildSteadyFixes(60, 70));
    await recorder.finish();
    expect(
      splitIntoSegments(await readPoints()).map(({ length }) => length),
    ).toEqual([11, 11]);
    expect((await readDrive()).distanceM).toBeCloseTo(400);
  });

  test('keeps one segment on Resume when fixes never stopped', async () => {
    const { relaunch, deliverEach, readDrive } = await recordTenSeconds();
    const recorder = relaunch();
    await deliverEach(buildSteadyFixes(11, 12));
    await recorder.resume();
    await deliverEach(buildSteadyFixes(13, 20));
    expect((await readDrive()).distanceM).toBeCloseTo(400);
  });

  test('ends the drive at its last point on Finish', async () => {
    const { relaunch, advanceTo, readDrive } = await recordTenSeconds();
    advanceTo(START_MS + DAY_S * 1000);
    await relaunch().finish();
    expect(await readDrive()).toMatchObject({
      state: 'finished',
      endedAt: '2026-09-20T09:00:10.000Z',
    });
  });

  test('does not count a day without the app towards the distance or the limit', async () => {
    const { relaunch, deliverEach, recordingDisplay, readDrive } =
      await recordTenSeconds();
    relaunch();
    await deliverEach(buildSteadyFixes(DAY_S, DAY_S + 10));
    expect(await readDrive()).toMatchObject({
      state: 'recording',
      distanceM: expect.closeTo(400),
    });
    expect(recordingDisplay.getStatus().elapsedTime).toBe('0:20');
  });

  test('stops a task and clears a lock screen that have outlived their drive', async () => {
    const { relaunch, database, deliverEach, location, recordingDisplay } =
      await recordTenSeconds();
    await database.run('DELETE FROM drives');
    relaunch();
    await deliverEach(buildSteadyFixes(11, 11));
    expect([location.getUpdateOptions(), recordingDisplay.getStatus()]).toEqual(
      [null, null],
    );
  });
});

describe('a failure', () => {
  test('to read the key while the phone is locked loses no fix and creates no key', async () => {
    const { relaunch, keyStore, deliverEach, readPoints } =
      await recordTenSeconds();
    const createKey = jest.spyOn(keyStore, 'createKey');
    relaunch();
    keyStore.controls.isLocked = true;
    await deliverEach(buildSteadyFixes(11, 13));
    keyStore.controls.isLocked = false;
    await deliverEach(buildSteadyFixes(14, 14));
    expect(await readPoints()).toHaveLength(15);
    expect(createKey).not.toHaveBeenCalled();
  });

  test('that happens once is retried within the same task call', async () => {
    const { relaunch, keyStore, deliverEach, readPoints } =
      await recordTenSeconds();
    jest
      .spyOn(keyStore, 'readKey')
      .mockRejectedValueOnce(new Error('Keychain is locked'));
    relaunch();
    await deliverEach(buildSteadyFixes(11, 11));
    expect(await readPoints()).toHaveLength(12);
  });

  test('to write is reported until a retry stores the fixes, each counted once', async () => {
    const { recorder, databaseFile, deliverEach, readDrive } =
      await recordTenSeconds();
    const events = collectEvents(recorder);
    databaseFile.controls.isDiskFull = true;
    await deliverEach(buildSteadyFixes(11, 15));
    expect(events).toEqual([{ type: 'writeStatusChanged', isFailing: true }]);

    databaseFile.controls.isDiskFull = false;
    await recorder.refresh();
    expect(events.at(-1)).toEqual({
      type: 'writeStatusChanged',
      isFailing: false,
    });
    expect((await readDrive()).distanceM).toBeCloseTo(300);
  });

  test('to finish leaves the drive recording', async () => {
    const { recorder, databaseFile, deliverEach, readDrive } =
      await recordTenSeconds();
    databaseFile.controls.isDiskFull = true;
    await expect(recorder.finish()).rejects.toThrow();
    databaseFile.controls.isDiskFull = false;
    await deliverEach(buildSteadyFixes(11, 20));
    expect(await readDrive()).toMatchObject({
      state: 'recording',
      distanceM: expect.closeTo(400),
    });
  });

  test('to read the preferences does not stop the recording', async () => {
    const { preferences, deliverEach, readPoints } = await recordTenSeconds();
    jest
      .spyOn(preferences, 'load')
      .mockRejectedValue(new Error('Storage is locked'));
    await deliverEach(buildSteadyFixes(11, 20));
    expect(await readPoints()).toHaveLength(21);
  });
});
