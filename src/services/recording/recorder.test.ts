import * as fc from 'fast-check';

import { measureSegmentsLengthM } from 'domain/geometry/line';
import { splitIntoSegments } from 'domain/recording/trackSegments';

import {
  buildFix,
  buildSteadyFixes,
  START_MS,
} from '../../../test/builders/buildFixes';
import { buildRoute } from '../../../test/builders/buildRoute';
import { setUpRecording } from '../../../test/setUpRecording';

async function startRecording({ tier = 'free', ...settings } = {}) {
  const context = setUpRecording();
  await context.setTier(tier);
  await context.preferences.save('settings', {
    ...context.preferences.defaultSettings,
    ...settings,
  });
  await context.recorder.start(null);
  return context;
}

function listTimesS(points) {
  return points.map(({ t }) => (t - START_MS) / 1000);
}

afterEach(() => jest.restoreAllMocks());

describe('fixes', () => {
  test('are stored with the running totals as they arrive', async () => {
    const { deliverEach, readDrive, readPoints } = await startRecording();
    await deliverEach(buildSteadyFixes(0, 10));
    expect(await readPoints()).toHaveLength(11);
    expect(await readDrive()).toMatchObject({
      state: 'recording',
      distanceM: expect.closeTo(200),
      movingS: 10,
    });
  });

  test.each([
    [49.9, 1],
    [50, 1],
    [50.1, 0],
    [0, 0],
    [-1, 0],
  ])('with an accuracy of %d m give %d points', async (accM, expectedCount) => {
    const { deliverEach, readPoints } = await startRecording();
    await deliverEach([buildFix(1, 0, { accM })]);
    expect(await readPoints()).toHaveLength(expectedCount);
  });

  test.each([
    ['dated before the start', { t: START_MS - 1 }],
    ['dated years ahead', { t: START_MS + 1e11 }],
    ['without a time', { t: NaN }],
    ['without a position', { lat: NaN }],
    ['off the globe', { lng: 181 }],
  ])('%s are rejected', async (_name, overrides) => {
    const { location, readDrive, readPoints } = await startRecording();
    await location.deliverFixes([buildFix(0, 0, overrides)]);
    expect(await readPoints()).toEqual([]);
    expect((await readDrive()).state).toBe('recording');
  });

  test('that are repeated or reversed count once', async () => {
    const { recorder, deliverEach, readDrive } = await startRecording();
    await deliverEach(
      [0, 2, 1, 2, 3].map((timeS) => buildFix(timeS, timeS * 20)),
    );
    await recorder.finish();
    expect(await readDrive()).toMatchObject({
      distanceM: expect.closeTo(60),
      movingS: 3,
    });
  });

  test('give the same finished track in any order and with overlapping calls', async () => {
    const fixes = buildSteadyFixes(0, 30);
    await fc.assert(
      fc.asyncProperty(
        fc.shuffledSubarray(fixes, { minLength: fixes.length }),
        async (shuffledFixes) => {
          const { recorder, location, advanceTo, readDrive, readPoints } =
            await startRecording();
          advanceTo(fixes.at(-1).t);
          await Promise.all(
            shuffledFixes.map((fix) => location.deliverFixes([fix, fix])),
          );
          await recorder.finish();
          expect(listTimesS(await readPoints())).toEqual(listTimesS(fixes));
          expect(await readDrive()).toMatchObject({
            distanceM: expect.closeTo(600),
            movingS: 30,
          });
        },
      ),
      { numRuns: 15 },
    );
  });
});

describe('the sampling interval', () => {
  test.each([
    ['pro', 5, [0, 5, 10]],
    ['pro', 3, [0, 3, 6, 9]],
    ['pro', 2, [0, 2, 4, 6, 8, 10]],
    ['free', 5, [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10]],
  ])(
    'of a %s user who chose %d s selects fixes by timestamp',
    async (tier, sampleSec, expectedTimesS) => {
      const { deliverEach, readPoints } = await startRecording({
        tier,
        sampleSec,
      });
      await deliverEach(buildSteadyFixes(0, 10));
      expect(listTimesS(await readPoints())).toEqual(expectedTimesS);
    },
  );

  test('of 5 s still gives speed and moving time when the speed is unknown', async () => {
    const { recorder, deliverEach, readDrive } = await startRecording({
      tier: 'pro',
      sampleSec: 5,
    });
    await deliverEach(
      buildSteadyFixes(0, 10).map((fix) => ({ ...fix, speedMs: -1 })),
    );
    await recorder.finish();
    expect(await readDrive()).toMatchObject({
      sampleSec: 5,
      maxSpeedMs: expect.closeTo(20),
      movingS: 10,
    });
  });

  test('accepts a slightly early fix and rounds its time', async () => {
    const { deliverEach, readPoints } = await startRecording();
    await deliverEach([buildFix(0, 0), buildFix(0.9904, 20)]);
    expect(listTimesS(await readPoints())).toEqual([0, 0.99]);
  });
});

describe('a pause', () => {
  async function recordWithPause() {
    const context = await startRecording();
    await context.deliverEach([
      buildFix(0, 0),
      buildFix(10, 0, { lat: 46.001 }),
    ]);
    await context.recorder.pause();
    context.advanceTo(START_MS + 3_610_000);
    await context.recorder.resume();
    await context.deliverEach([
      buildFix(3610, 0, { lat: 46.1 }),
      buildFix(3620, 0, { lat: 46.101 }),
    ]);
    return context;
  }

  test('separates two segments with no distance or time between them', async () => {
    const { recorder, readDrive, readPoints } = await recordWithPause();
    await recorder.finish();
    expect(await readDrive()).toMatchObject({
      distanceM: expect.closeTo(222.4, 1),
      movingS: 20,
    });
    expect(splitIntoSegments(await readPoints())).toHaveLength(2);
  });

  test('rejects a late fix dated inside it, and keeps one dated before it', async () => {
    const { location, readPoints } = await recordWithPause();
    await location.deliverFixes([buildFix(5, 55), buildFix(60, 500)]);
    expect(listTimesS(await readPoints())).toEqual([0, 5, 10, 3610, 3620]);
  });

  test('stops location updates', async () => {
    const { recorder, location } = await startRecording();
    await recorder.pause();
    expect(location.getUpdateOptions()).toBeNull();
  });

  test('and a long stop with drift leave points that add up to the distance', async () => {
    const {
      recorder,
      location,
      deliverEach,
      advanceTo,
      readDrive,
      readPoints,
    } = await startRecording();
    await deliverEach(buildSteadyFixes(0, 50));
    const parkedFixes = Array.from({ length: 1200 }, (_, index) =>
      buildFix(51 + index, 1000 + 6 * Math.sin(index * index), {
        speedMs: 0,
        accM: 8,
      }),
    );
    advanceTo(parkedFixes.at(-1).t);
    await location.deliverFixes(parkedFixes);
    await recorder.pause();
    advanceTo(START_MS + 2_000_000);
    await recorder.resume();
    await deliverEach(buildSteadyFixes(2000, 2050));
    await recorder.finish();

    const { distanceM } = await readDrive();
    expect(distanceM).toBeCloseTo(2000, 0);
    expect(
      measureSegmentsLengthM(splitIntoSegments(await readPoints())),
    ).toBeCloseTo(distanceM);
  });
});

describe('starting', () => {
  test('stores the time in UTC with the local offset', async () => {
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-120);
    const { recorder, clock, readDrive } = setUpRecording();
    clock.advance(Date.parse('2026-08-01T00:30:00+02:00') - START_MS);
    await recorder.start(null);
    expect(await readDrive()).toMatchObject({
      startedAt: '2026-07-31T22:30:00.000Z',
      utcOffsetMinutes: 120,
    });
  });

  test.each([
    [4, 'Sunday night drive'],
    [5, 'Sunday morning drive'],
    [12, 'Sunday afternoon drive'],
    [17, 'Sunday evening drive'],
  ])('at %d:00 local time names the drive "%s"', async (hour, expectedName) => {
    const { recorder, clock, readDrive } = setUpRecording();
    clock.advance(new Date(2026, 8, 20, hour).getTime() - START_MS);
    await recorder.start(null);
    expect((await readDrive()).name).toBe(expectedName);
  });

  test('from a route takes its name and id', async () => {
    const { recorder, readDrive } = setUpRecording();
    await recorder.start(buildRoute({ name: "Rob's'); DROP TABLE drives" }));
    expect(await readDrive()).toMatchObject({
      routeId: 'route-1',
      name: "Rob's'); DROP TABLE drives",
    });
  });

  test('twice at once creates one drive', async () => {
    const { recorder, database } = setUpRecording();
    await Promise.all([recorder.start(null), recorder.start(null)]);
    expect(await database.query('SELECT id FROM drives')).toHaveLength(1);
  });

  test('creates no drive when location updates fail to start', async () => {
    const { recorder, location, readDrive } = setUpRecording();
    location.controls.failsToStart = true;
    await expect(recorder.start(null)).rejects.toThrow('could not be started');
    expect(await readDrive()).toBeUndefined();
  });

  test('leaves location updates off when the drive cannot be stored', async () => {
    const { recorder, location, databaseFile } = setUpRecording();
    await recorder.restore();
    databaseFile.controls.isDiskFull = true;
    await expect(recorder.start(null)).rejects.toThrow();
    expect(location.getUpdateOptions()).toBeNull();
  });
});

describe('ending', () => {
  test('stores the end time and a thumbnail, and stops updates', async () => {
    const { recorder, location, database, deliverEach, readDrive } =
      await startRecording();
    await deliverEach(buildSteadyFixes(0, 10));
    expect(await recorder.finish()).toBe('drive-1');
    expect(await readDrive()).toMatchObject({
      state: 'finished',
      endedAt: '2026-09-20T09:00:10.000Z',
    });
    expect(
      await database.query(
        "SELECT id FROM drives WHERE thumbnail_polyline <> ''",
      ),
    ).toHaveLength(1);
    expect(location.getUpdateOptions()).toBeNull();
  });

  test('keeps no drive without a point', async () => {
    const { recorder, readDrive } = await startRecording();
    expect(await recorder.finish()).toBeNull();
    expect(await readDrive()).toBeUndefined();
  });

  test('keeps a drive without a point while a memory is being added to it', async () => {
    const { recorder, database } = await startRecording();
    await database.run(
      "INSERT INTO pending_memories (id, drive_id, lat, lng, t, distance_m) VALUES (1, 'drive-1', 46, 10, '', 0)",
    );
    expect(await recorder.finish()).toBe('drive-1');
  });

  test('by discarding deletes the drive and stops updates', async () => {
    const { recorder, location, deliverEach, readDrive, readPoints } =
      await startRecording();
    await deliverEach(buildSteadyFixes(0, 3));
    await recorder.discard();
    expect([
      await readDrive(),
      await readPoints(),
      location.getUpdateOptions(),
    ]).toEqual([undefined, [], null]);
  });
});

describe('the lock screen', () => {
  test("shows elapsed time, distance and speed in the user's units", async () => {
    const { deliverEach, recordingDisplay } = await startRecording({
      distUnit: 'mi',
      speedUnit: 'mph',
    });
    await deliverEach(buildSteadyFixes(0, 80));
    expect(recordingDisplay.getStatus()).toMatchObject({
      title: 'Recording your drive',
      elapsedTime: '1:20',
      distance: '1.0 mi',
      speed: '45 mph',
      timerStartMs: START_MS,
    });
  });

  test('is updated every 5 s and not at every fix', async () => {
    const { deliverEach, recordingDisplay } = await startRecording();
    await deliverEach(buildSteadyFixes(0, 0));
    const showStatus = jest.spyOn(recordingDisplay, 'showStatus');
    await deliverEach(buildSteadyFixes(1, 20));
    expect(showStatus).toHaveBeenCalledTimes(4);
  });

  test('stops its clock during a pause and clears at the end', async () => {
    const { recorder, deliverEach, recordingDisplay } = await startRecording();
    await deliverEach(buildSteadyFixes(0, 10));
    await recorder.pause();
    await new Promise(setImmediate);
    expect(recordingDisplay.getStatus()).toMatchObject({
      title: 'Recording paused',
      timerStartMs: null,
    });
    await recorder.finish();
    await new Promise(setImmediate);
    expect(recordingDisplay.getStatus()).toBeNull();
  });

  test('cannot stop a recording by failing', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { recorder, deliverEach, recordingDisplay, readDrive } =
      setUpRecording();
    recordingDisplay.controls.fails = true;
    await recorder.start(null);
    await deliverEach(buildSteadyFixes(0, 10));
    await recorder.finish();
    await new Promise(setImmediate);
    expect((await readDrive()).distanceM).toBeCloseTo(200);
  });
});
