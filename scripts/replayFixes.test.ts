import { buildSteadyFixes } from '../test/builders/buildFixes';
import { readRecording } from './readRecording';
import { replayFixes } from './replayFixes';

async function replayText(text) {
  return replayFixes(await readRecording(new TextEncoder().encode(text)));
}

function writeSegment(fixes) {
  const points = fixes.map(
    ({ lat, lng, t }) =>
      `<trkpt lat="${lat}" lon="${lng}"><time>${new Date(t).toISOString()}</time></trkpt>`,
  );
  return `<trkseg>${points.join('')}</trkseg>`;
}

test.each([
  ['epoch milliseconds', (t) => t],
  ['ISO 8601', (t) => new Date(t).toISOString()],
  ['ISO 8601 without a zone', (t) => new Date(t).toISOString().slice(0, -1)],
])('replays JSON whose times are %s', async (_name, formatTime) => {
  const fixes = buildSteadyFixes(0, 30).map((fix) => ({
    ...fix,
    t: formatTime(fix.t),
    altM: null,
  }));
  expect(await replayText(JSON.stringify(fixes))).toEqual({
    distanceM: expect.closeTo(600),
    movingS: 30,
    maxSpeedMs: expect.closeTo(20),
    ascentM: 0,
  });
});

test('replays the segments of a GPX track with a pause between them, past the free limit', async () => {
  const segments = [buildSteadyFixes(0, 10), buildSteadyFixes(100, 7400)];
  const totals = await replayText(
    `<gpx><trk>${segments.map(writeSegment).join('')}</trk></gpx>`,
  );
  expect(totals).toMatchObject({
    distanceM: expect.closeTo(146_200, 0),
    movingS: 7310,
  });
});

test.each([
  ['[]', 'no track point with a time'],
  [
    '[{ "t": 0, "lat": 46, "lng": 10 }, { "t": 1, "lat": 46, "lng": 10 }]',
    '2 points span only 1 ms',
  ],
  ['[{ "t": 0, "lat": "46", "lng": 10 }]', 'index 0, field lat'],
  [
    '<gpx><trk><trkseg><trkpt lat="46" lon="10"/></trkseg></trk></gpx>',
    'no track point with a time',
  ],
])('refuses %s and names the cause', async (text, expectedMessage) => {
  await expect(replayText(text)).rejects.toThrow(expectedMessage);
});
