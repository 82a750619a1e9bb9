import { measureElapsedMs } from 'domain/recording/checkpoint';
import { getSignalState } from 'domain/recording/recordingSnapshot';

import { buildSteadyFixes, START_MS } from '../../../test/builders/buildFixes';
import { collectEvents, setUpRecording } from '../../../test/setUpRecording';

const HOUR_MS = 3_600_000;

function shiftTimes(fixes, shiftMs) {
  return fixes.map((fix) => ({ ...fix, t: fix.t + shiftMs }));
}

/** Records 100 s at 20 m/s, and then sets the phone's clock back by `setBackMs`. */
async function recordAndSetClockBack(setBackMs) {
  const context = setUpRecording();
  await context.recorder.start(null);
  await context.deliverEach(buildSteadyFixes(0, 100));
  context.clock.advance(-setBackMs);
  return context;
}

function describeSteadyDrive(durationS) {
  return {
    distanceM: expect.closeTo(durationS * 20, 0),
    movingS: durationS,
    maxSpeedMs: 20,
    endedAt: new Date(START_MS + durationS * 1000).toISOString(),
  };
}

describe('a clock that is set back during a drive', () => {
  test.each([3000, 60_000, HOUR_MS, 48 * HOUR_MS])(
    'by %d ms leaves the finished drive as driven',
    async (setBackMs) => {
      const { recorder, deliverEach, readDrive, readPoints } =
        await recordAndSetClockBack(setBackMs);
      await deliverEach(shiftTimes(buildSteadyFixes(101, 200), -setBackMs));
      await recorder.finish();
      expect(await readDrive()).toMatchObject(describeSteadyDrive(200));
      expect(await readPoints()).toHaveLength(201);
    },
  );

  test('keeps the live figures running', async () => {
    const { recorder, clock, deliverEach } =
      await recordAndSetClockBack(HOUR_MS);
    const events = collectEvents(recorder);
    await deliverEach(shiftTimes(buildSteadyFixes(101, 110), -HOUR_MS));
    const { snapshot } = events.at(-1);
    expect(snapshot.distanceM).toBeCloseTo(2200, 0);
    expect(measureElapsedMs(snapshot.recordedTime, clock.getTime())).toBe(
      110_000,
    );
    expect(getSignalState(snapshot, clock.getTime())).toBe('good');
  });

  test('keeps the elapsed time running without a fix', async () => {
    const { recorder, clock } = await recordAndSetClockBack(HOUR_MS);
    const events = collectEvents(recorder);
    await recorder.refresh();
    const { recordedTime } = events.at(-1).snapshot;
    expect(measureElapsedMs(recordedTime, clock.getTime() + 9000)).toBe(
      110_000,
    );
  });

  test('does not move fixes that carry the satellites’ time', async () => {
    const { recorder, clock, location, readDrive } =
      await recordAndSetClockBack(HOUR_MS);
    for (const fix of buildSteadyFixes(101, 200)) {
      clock.advance(1000);
      await location.deliverFixes([fix]);
    }
    await recorder.finish();
    expect(await readDrive()).toMatchObject(describeSteadyDrive(200));
  });

  test('and then corrected adds no time', async () => {
    const { recorder, deliverEach, readDrive } = await recordAndSetClockBack(
      24 * HOUR_MS,
    );
    await deliverEach(shiftTimes(buildSteadyFixes(101, 150), -24 * HOUR_MS));
    await deliverEach(buildSteadyFixes(151, 200));
    await recorder.finish();
    expect(await readDrive()).toMatchObject(describeSteadyDrive(200));
  });

  test('is noticed by a new process, which resumes after the stored points', async () => {
    const { relaunch, deliverEach, readDrive } =
      await recordAndSetClockBack(HOUR_MS);
    const recorder = relaunch();
    await recorder.resume();
    await deliverEach(shiftTimes(buildSteadyFixes(100, 150), -HOUR_MS));
    await recorder.finish();
    expect(await readDrive()).toMatchObject({
      distanceM: expect.closeTo(3000, 0),
      movingS: 150,
    });
  });
});
