import { measureSegmentsLengthM } from 'domain/geometry/line';
import { decodePath } from 'domain/geometry/polyline';

import { buildWindingLine } from '../../../test/builders/buildRoute';
import {
  createRouteFromGpx,
  MAX_STORED_VERTEX_COUNT,
} from './createRouteFromGpx';

function createRoute(segments, name = null) {
  return createRouteFromGpx(
    {
      name,
      segments: segments.map((points) =>
        points.map((point) => ({ t: null, ...point })),
      ),
      pointCount: segments.flat().length,
      distanceM: measureSegmentsLengthM(segments),
    },
    {
      id: 'route-1',
      createdAt: '2026-09-20T08:00:00.000Z',
      defaultName: 'From file',
    },
  );
}

/** Points 111 m apart at the given times; null leaves a point untimed. */
const buildTimedLine = (timesS) =>
  timesS.map((timeS, index) => ({
    lat: 46 + index * 0.001,
    lng: 10,
    t: timeS === null ? null : timeS * 1000,
  }));

it('takes the default name for an unnamed entry', () => {
  expect(createRoute([buildWindingLine()])).toMatchObject({
    name: 'From file',
    source: 'gpx',
  });
});

it('shortens a long name without splitting a character', () => {
  const { name } = createRoute([buildWindingLine()], `a${'🏍'.repeat(100)}`);
  expect(name).toBe(`a${'🏍'.repeat(59)}`);
});

it('starts at the first line, not at an isolated point', () => {
  const route = createRoute([[{ lat: 0, lng: 0 }], buildWindingLine()]);
  expect(route).toMatchObject({ start: { lat: 46, lng: 10 }, gapIndexes: [] });
});

it('simplifies a very long path and keeps its gap and length', () => {
  const line = buildWindingLine(30_000);
  const route = createRoute([line.slice(0, 10_000), line.slice(11_000)]);
  const segments = decodePath(route);
  expect(segments).toHaveLength(2);
  expect(segments.flat().length).toBeLessThanOrEqual(MAX_STORED_VERTEX_COUNT);
  expect(measureSegmentsLengthM(segments) / route.distanceM).toBeCloseTo(1, 2);
});

describe('the drive time', () => {
  it('leaves out stops', () => {
    const line = buildTimedLine([0, 5, 3610, 3615]);
    line.splice(2, 0, { ...line[1], t: 3_605_000 });
    expect(createRoute([line]).durationS).toBe(15);
  });

  it.each([
    ['no times', [null, null, null]],
    ['times on part of the line', [0, 5, null, null]],
    ['one time for every point', [7, 7, 7]],
    ['walking pace', [0, 80, 160]],
    ['one second for every point', [0, 1, 2]],
  ])('is unknown for %s', (_description, timesS) => {
    expect(createRoute([buildTimedLine(timesS)]).durationS).toBeNull();
  });
});
