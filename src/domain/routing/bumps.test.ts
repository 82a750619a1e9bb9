import { pointToLineDistance } from '@turf/point-to-line-distance';
import * as fc from 'fast-check';

import { offsetCoordinate } from 'domain/geometry/geodesy';

import { buildWindingLine } from '../../../test/builders/buildRoute';
import { findRouteBumps, matchBumps } from './bumps';
import { ProviderError } from './providerError';

const START = { lat: 46, lng: 10 };
const END = { lat: 46.01, lng: 10 };
const MIDPOINT = { lat: 46.005, lng: 10 };

function isInBox({ lat, lng }, { south, west, north, east }) {
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

function fetchFrom(bumps) {
  return jest.fn(async (boxes) =>
    bumps.filter((bump) => boxes.some((box) => isInBox(bump, box))),
  );
}

const lineArbitrary = fc
  .record({
    lat: fc.integer({ min: -70, max: 70 }),
    lng: fc.integer({ min: -170, max: 170 }),
    edges: fc.array(fc.tuple(fc.nat(359), fc.integer({ min: 1, max: 800 })), {
      minLength: 1,
      maxLength: 10,
    }),
  })
  .map(({ lat, lng, edges }) => {
    const line = [{ lat, lng }];
    for (const [bearing, lengthM] of edges) {
      line.push(offsetCoordinate(line.at(-1), bearing, lengthM));
    }
    return line;
  });

describe('matchBumps', () => {
  test.each([
    [14.9, 1],
    [15.1, 0],
  ])('a bump %d m from mid-edge gives %d matches', (distanceM, matchCount) => {
    const bump = offsetCoordinate(MIDPOINT, 90, distanceM);

    expect(matchBumps([START, END], [bump])).toHaveLength(matchCount);
  });

  test('counts a bump once on a road that is driven twice', () => {
    expect(matchBumps([START, END, START], [MIDPOINT])).toEqual([MIDPOINT]);
  });

  test('counts a bump once when the source repeats it', () => {
    expect(matchBumps([START, END], [MIDPOINT, { ...MIDPOINT }])).toEqual([
      MIDPOINT,
    ]);
  });

  test('agrees with @turf/point-to-line-distance', () => {
    fc.assert(
      fc.property(
        lineArbitrary,
        fc.nat(),
        fc.nat(359),
        fc.nat(400),
        (line, vertexIndex, bearing, offsetDm) => {
          const vertex = line[vertexIndex % line.length];
          const bump = offsetCoordinate(vertex, bearing, offsetDm / 10);
          const distanceM = pointToLineDistance(
            [bump.lng, bump.lat],
            {
              type: 'LineString',
              coordinates: line.map(({ lat, lng }) => [lng, lat]),
            },
            { units: 'meters' },
          );
          fc.pre(Math.abs(distanceM - 15) > 0.05);

          expect(matchBumps(line, [bump])).toEqual(
            distanceM < 15 ? [bump] : [],
          );
        },
      ),
      { numRuns: 500 },
    );
  });
});

describe('findRouteBumps', () => {
  test('gives each line its own bumps from one lookup', async () => {
    const eastLine = [START, { lat: 46, lng: 10.01 }];
    const fetchBumps = fetchFrom([MIDPOINT]);

    const bumps = await findRouteBumps([[START, END], eastLine], fetchBumps);

    expect(bumps).toEqual([[MIDPOINT], []]);
    expect(fetchBumps).toHaveBeenCalledTimes(1);
  });

  test('the boxes hold every bump within 15 m of the line', async () => {
    await fc.assert(
      fc.asyncProperty(lineArbitrary, fc.nat(359), async (line, bearing) => {
        const bumps = line.map((vertex) =>
          offsetCoordinate(vertex, bearing, 14.9),
        );

        const [matches] = await findRouteBumps([line], fetchFrom(bumps));

        expect(matches).toEqual(matchBumps(line, bumps));
      }),
    );
  });

  test('does not ask for the inside of a large loop', async () => {
    const loop = Array.from({ length: 361 }, (_, bearing) =>
      offsetCoordinate(START, bearing, 80_000),
    );
    const fetchBumps = fetchFrom([]);

    await findRouteBumps([loop], fetchBumps);

    const [boxes] = fetchBumps.mock.calls[0];
    const innerPosition = offsetCoordinate(START, 45, 70_000);
    expect(boxes.filter((box) => isInBox(innerPosition, box))).toEqual([]);
  });

  test('asks for at most 120 boxes, however long the lines are', async () => {
    const fetchBumps = fetchFrom([]);

    await findRouteBumps([buildWindingLine(30_000)], fetchBumps);

    expect(fetchBumps.mock.calls[0][0].length).toBeLessThanOrEqual(120);
  });

  test('a failed lookup rejects instead of giving no bumps', async () => {
    const error = new ProviderError('timeout', 'No response');

    await expect(
      findRouteBumps([[START, END]], () => Promise.reject(error)),
    ).rejects.toBe(error);
  });
});
