import * as fc from 'fast-check';

import { offsetCoordinate } from 'domain/geometry/geodesy';
import { measureLineLengthM } from 'domain/geometry/line';

import { createRandom } from './random';
import { nudgeToViewpoints, placeWaypoints } from './waypoints';

const origin = { lat: 46, lng: 10 };

it('places 2 + twist waypoints on a polygon of the requested length, anywhere on the map', () => {
  const shapes = fc.record({
    lat: fc.integer({ min: -70, max: 70 }),
    lng: fc.constantFrom(-179.99, 0, 10, 179.99),
    directM: fc.constantFrom(0, 500, 40_000),
    bearing: fc.integer({ min: -180, max: 360 }),
    extraM: fc.integer({ min: 1000, max: 400_000 }),
    twist: fc.integer({ min: 1, max: 5 }),
    seed: fc.integer(),
  });
  fc.assert(
    fc.property(shapes, ({ lat, lng, directM, twist, seed, ...shape }) => {
      const from = { lat, lng };
      const to = offsetCoordinate(from, 80, directM);
      const waypoints = placeWaypoints(
        from,
        to,
        shape,
        twist,
        createRandom(seed),
      );
      expect(waypoints).toHaveLength(2 + twist);
      expect(
        measureLineLengthM([from, ...waypoints, to]) / (directM + shape.extraM),
      ).toBeCloseTo(1, 2);
    }),
  );
});

describe('nudgeToViewpoints', () => {
  const createViewpoint = (distanceM) => ({
    ...offsetCoordinate(origin, 0, distanceM),
    name: `${distanceM} m`,
  });

  it('moves a waypoint to the nearest viewpoint within 5 km', () => {
    const { lat, lng } = createViewpoint(4000);
    expect(
      nudgeToViewpoints([origin], [4900, 4000].map(createViewpoint)),
    ).toEqual([{ lat, lng, role: 'viewpoint' }]);
  });

  it('leaves a waypoint with no viewpoint within 5 km', () => {
    expect(nudgeToViewpoints([origin], [createViewpoint(5100)])).toEqual([
      { ...origin, role: 'waypoint' },
    ]);
  });

  it('sends only one waypoint to a viewpoint', () => {
    expect(
      nudgeToViewpoints([origin, origin], [createViewpoint(1000)]),
    ).toMatchObject([{ role: 'viewpoint' }, { role: 'waypoint' }]);
  });
});
