import { measureSegmentsLengthM } from 'domain/geometry/line';

import { buildWindingLine } from '../../../test/builders/buildRoute';
import {
  createLiveTrack,
  EMPTY_LIVE_TRACK,
  extendLiveTrack,
  MAX_HISTORY_VERTEX_COUNT,
} from './liveTrack';

function buildPoints(count, getSegmentIndex = () => 0) {
  return buildWindingLine(count).map((position, index) => ({
    ...position,
    t: index * 1000,
    segmentIndex: getSegmentIndex(index),
  }));
}

test('stays bounded and whole over ten hours', () => {
  const points = buildPoints(36_000);
  const { history, tail } = extendLiveTrack(EMPTY_LIVE_TRACK, points);
  expect(history).toHaveLength(1);
  expect(history[0].length).toBeLessThanOrEqual(MAX_HISTORY_VERTEX_COUNT);
  expect([history[0][0], history[0].at(-1), tail.at(-1)]).toEqual([
    points[0],
    tail[0],
    points.at(-1),
  ]);
});

test('keeps the identity of its history when a point extends the tail', () => {
  const points = buildPoints(251);
  const track = extendLiveTrack(EMPTY_LIVE_TRACK, points.slice(0, -1));
  expect(extendLiveTrack(track, points.slice(-1)).history).toBe(track.history);
});

test('continues a recovered drive without a gap', () => {
  const points = buildPoints(500);
  const { history, tail } = extendLiveTrack(
    createLiveTrack(points.slice(0, 250)),
    points.slice(250),
  );
  expect(history).toHaveLength(1);
  expect(history[0].at(-1)).toBe(tail[0]);
});

test('draws no line across a pause', () => {
  const points = buildPoints(20, (index) => (index < 10 ? 0 : 1));
  const { history, tail } = extendLiveTrack(EMPTY_LIVE_TRACK, points);
  expect(measureSegmentsLengthM([...history, tail])).toBeCloseTo(
    measureSegmentsLengthM([points.slice(0, 10), points.slice(10)]),
    0,
  );
});

test('is unchanged by a parked or repeated point', () => {
  const points = buildPoints(5);
  const track = extendLiveTrack(EMPTY_LIVE_TRACK, points);
  expect(extendLiveTrack(track, [points[2], { ...points[4], t: 9000 }])).toBe(
    track,
  );
});
