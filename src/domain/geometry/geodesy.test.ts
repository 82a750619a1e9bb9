import * as fc from 'fast-check';

import { normalizeDegrees } from './coordinate';
import {
  measureBearing,
  measureDistanceM,
  offsetCoordinate,
  projectOntoEdge,
} from './geodesy';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const coordinates = fc.record({
  lat: between(-80, 80),
  lng: between(-180, 180),
});

test('0.001 degrees of latitude measure 111.2 m', () => {
  expect(
    measureDistanceM({ lat: 46, lng: 10 }, { lat: 46.001, lng: 10 }),
  ).toBeCloseTo(111.2, 1);
});

test('distance takes the short way across the antimeridian', () => {
  expect(
    measureDistanceM({ lat: 0, lng: 179.9995 }, { lat: 0, lng: -179.9995 }),
  ).toBeCloseTo(111.2, 1);
});

test('an offset position lies at the given distance', () => {
  fc.assert(
    fc.property(
      coordinates,
      between(0, 360),
      between(1, 500_000),
      (origin, bearing, distanceM) => {
        expect(
          measureDistanceM(
            origin,
            offsetCoordinate(origin, bearing, distanceM),
          ),
        ).toBeCloseTo(distanceM, 2);
      },
    ),
  );
});

test('an offset position lies on the given bearing', () => {
  fc.assert(
    fc.property(coordinates, between(0, 360), (origin, bearing) => {
      const measured = measureBearing(
        origin,
        offsetCoordinate(origin, bearing, 1000),
      );
      expect(normalizeDegrees(measured - bearing)).toBeCloseTo(0, 3);
    }),
  );
});

test('a position beside an edge projects onto its interior', () => {
  const position = offsetCoordinate({ lat: 46.001, lng: 10 }, 90, 15);
  expect(
    projectOntoEdge(position, { lat: 46, lng: 10 }, { lat: 46.002, lng: 10 }),
  ).toEqual({
    fraction: expect.closeTo(0.5, 3),
    distanceM: expect.closeTo(15, 2),
  });
});

test('a position beyond an edge projects onto its end', () => {
  expect(
    projectOntoEdge(
      { lat: 46.003, lng: 10 },
      { lat: 46, lng: 10 },
      { lat: 46.002, lng: 10 },
    ).fraction,
  ).toBe(1);
});
