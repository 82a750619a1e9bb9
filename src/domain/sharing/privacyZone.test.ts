import * as fc from 'fast-check';

import {
  measureDistanceM,
  offsetCoordinate,
  projectOntoEdge,
} from 'domain/geometry/geodesy';
import { measureSegmentsLengthM } from 'domain/geometry/line';

import { hideRouteStart } from './privacyZone';

const HOME = { lat: 46, lng: 10 };
const NO_OFFSET = { bearingFraction: 0, areaFraction: 0 };

function buildSharedRoute(...segments) {
  const distanceM = measureSegmentsLengthM(segments);
  return { name: 'Loop', segments, distanceM, durationS: distanceM / 10 };
}

function fromHome(bearing, distanceM) {
  return offsetCoordinate(HOME, bearing, distanceM);
}

it('cuts the line at the edge of the zone and shortens the figures', () => {
  const route = buildSharedRoute([HOME, fromHome(0, 100), fromHome(0, 5000)]);
  const hidden = hideRouteStart(route, NO_OFFSET);
  expect(measureDistanceM(HOME, hidden.segments[0][0])).toBeCloseTo(500, 0);
  expect(hidden).toMatchObject({ distanceM: 4500, durationS: 450 });
});

it('moves the zone by the offset', () => {
  const route = buildSharedRoute([HOME, fromHome(90, 5000)]);
  const offset = { bearingFraction: 0.25, areaFraction: 0.25 };
  expect(hideRouteStart(route, offset).distanceM).toBe(4400);
});

it('removes the end of a loop too', () => {
  const route = buildSharedRoute([
    HOME,
    fromHome(0, 3000),
    fromHome(90, 3000),
    HOME,
  ]);
  const [line] = hideRouteStart(route, NO_OFFSET).segments;
  expect(measureDistanceM(HOME, line.at(-1))).toBeCloseTo(500, 0);
});

it('leaves a gap where a later edge crosses the zone with both ends outside it', () => {
  const route = buildSharedRoute([
    HOME,
    fromHome(0, 3000),
    fromHome(180, 3000),
  ]);
  const hidden = hideRouteStart(route, NO_OFFSET);
  expect(hidden.segments).toHaveLength(2);
  expect(hidden.distanceM).toBe(7500);
});

it('keeps an unknown duration unknown', () => {
  const route = buildSharedRoute([HOME, fromHome(0, 5000)]);
  expect(
    hideRouteStart({ ...route, durationS: null }, NO_OFFSET).durationS,
  ).toBeNull();
});

it('returns null when the whole route is inside the zone', () => {
  const route = buildSharedRoute([HOME, HOME, fromHome(0, 200)]);
  expect(hideRouteStart(route, NO_OFFSET)).toBeNull();
});

it('leaves nothing within 300 m of the start, wherever the route goes', () => {
  const fraction = fc.double({ min: 0, max: 1, noNaN: true });
  const positions = fc.array(
    fc.tuple(fc.nat(359), fc.oneof(fc.constant(0), fc.nat(2000))),
    { minLength: 1, maxLength: 20 },
  );
  fc.assert(
    fc.property(
      fc.constantFrom(HOME, { lat: -16.8, lng: 179.999 }, { lat: 71, lng: 25 }),
      fc.array(positions, { minLength: 1, maxLength: 3 }),
      fc.record({ bearingFraction: fraction, areaFraction: fraction }),
      (start, positionLists, offset) => {
        const [first, ...others] = positionLists.map((list) =>
          list.map((position) => offsetCoordinate(start, ...position)),
        );
        const route = buildSharedRoute([start, ...first], ...others);
        for (const line of hideRouteStart(route, offset)?.segments ?? []) {
          line.slice(1).forEach((to, index) => {
            const { distanceM } = projectOntoEdge(start, line[index], to);
            expect(distanceM).toBeGreaterThan(299);
          });
        }
      },
    ),
  );
});
