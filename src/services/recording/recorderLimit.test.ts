import { buildFix, START_MS } from '../../../test/builders/buildFixes';
import { collectEvents, setUpRecording } from '../../../test/setUpRecording';

const LIMIT_S = 7200;

async function startRecording(tier = 'free') {
  const context = setUpRecording();
  await context.setTier(tier);
  await context.recorder.start(null);
  const driveAt = (...timesS) =>
    context.deliverEach(timesS.map((timeS) => buildFix(timeS, timeS * 20)));
  await driveAt(0, 1);
  return { ...context, driveAt };
}

test.each([
  [LIMIT_S - 0.001, 'recording', LIMIT_S - 0.001],
  [LIMIT_S, 'finished', LIMIT_S],
  [LIMIT_S + 0.001, 'finished', LIMIT_S - 10],
])(
  'after a fix at %d s a free drive is %s, with its last point at %d s',
  async (timeS, expectedState, expectedTimeS) => {
    const { driveAt, readDrive, readPoints } = await startRecording();
    await driveAt(LIMIT_S - 20, LIMIT_S - 10, timeS);
    expect((await readDrive()).state).toBe(expectedState);
    expect((await readPoints()).at(-1).t).toBe(START_MS + expectedTimeS * 1000);
  },
);

test('the drive ends at the limit, however late the next fix is', async () => {
  const { driveAt, location, recordingDisplay, readDrive } =
    await startRecording();
  await driveAt(LIMIT_S + 900);
  expect((await readDrive()).endedAt).toBe('2026-09-20T11:00:00.000Z');
  expect([location.getUpdateOptions(), recordingDisplay.getStatus()]).toEqual([
    null,
    null,
  ]);
});

test('an inaccurate fix also enforces the limit', async () => {
  const { deliverEach, readDrive } = await startRecording();
  await deliverEach([buildFix(LIMIT_S, 0, { accM: 900 })]);
  expect((await readDrive()).state).toBe('finished');
});

test('returning to the foreground enforces the limit without a fix', async () => {
  const { recorder, advanceTo, readDrive } = await startRecording();
  advanceTo(START_MS + LIMIT_S * 1000);
  await recorder.refresh();
  expect((await readDrive()).state).toBe('finished');
});

test('fixes from before the limit that are delivered after it are all kept', async () => {
  const { advanceTo, driveAt, readPoints } = await startRecording();
  advanceTo(START_MS + (LIMIT_S + 120) * 1000);
  await driveAt(LIMIT_S - 2, LIMIT_S - 1, LIMIT_S + 1);
  expect(await readPoints()).toHaveLength(4);
});

test('one notification comes 10 minutes before the limit, and one at the stop', async () => {
  const { driveAt, relaunch, recordingDisplay } = await startRecording();
  await driveAt(LIMIT_S - 601);
  expect(recordingDisplay.alerts).toEqual([]);
  await driveAt(LIMIT_S - 600);
  relaunch();
  await driveAt(LIMIT_S - 599, LIMIT_S);
  expect(recordingDisplay.alerts.map(({ title }) => title)).toEqual([
    '10 minutes of recording left',
    'Recording stopped at 2 hours',
  ]);
});

test('paused time does not count', async () => {
  const { recorder, advanceTo, driveAt, readDrive } = await startRecording();
  await recorder.pause();
  advanceTo(START_MS + 10_001_000);
  await recorder.resume();
  await driveAt(10_000 + LIMIT_S - 1);
  expect((await readDrive()).state).toBe('recording');
  await driveAt(10_000 + LIMIT_S);
  expect((await readDrive()).state).toBe('finished');
});

test.each([
  ['Pro has no limit', 'pro', []],
  ['a downgrade does not stop a drive in progress', 'pro', ['free']],
  ['an upgrade lifts the limit', 'free', ['pro']],
  [
    'a downgrade after an upgrade does not restore the limit',
    'free',
    ['pro', 'free'],
  ],
])('%s', async (_title, startTier, laterTiers) => {
  const { setTier, driveAt, relaunch, recordingDisplay, readDrive } =
    await startRecording(startTier);
  for (const tier of laterTiers) {
    await setTier(tier);
    await driveAt(2);
  }
  relaunch();
  await driveAt(3, LIMIT_S - 60, LIMIT_S + 60);
  expect((await readDrive()).state).toBe('recording');
  expect(recordingDisplay.alerts).toEqual([]);
});

test('a stop in the background is reported at each launch until it is acknowledged', async () => {
  const { driveAt, relaunch } = await startRecording();
  await driveAt(LIMIT_S);
  const recorder = relaunch();
  const events = collectEvents(recorder);
  await recorder.restore();
  await recorder.acknowledgeLimitStop();
  await recorder.restore();
  expect(events).toEqual([{ type: 'closed', isLimitReached: true }]);
});
