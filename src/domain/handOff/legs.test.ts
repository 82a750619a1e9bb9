import * as fc from 'fast-check';

import { measureDistanceM, offsetCoordinate } from 'domain/geometry/geodesy';
import { resampleLine } from 'domain/geometry/line';
import { createLineIndex } from 'domain/geometry/lineIndex';

import {
  buildRoute,
  buildWindingLine,
} from '../../../test/builders/buildRoute';
import { getRemainingLegs, planLegs } from './legs';

const START = { lat: 46, lng: 10 };
const STOPS_PER_LEG = 9;

/** Each section is `[bearing, lengthM]`. */
function buildCorners(sections, start = START) {
  const corners = [start];
  for (const [bearing, lengthM] of sections) {
    corners.push(offsetCoordinate(corners.at(-1), bearing, lengthM));
  }
  return corners;
}

function buildRoad(sections, start) {
  const corners = buildCorners(sections, start);
  return [...resampleLine(corners, 70), corners.at(-1)];
}

function buildLoop(lengthM) {
  return Array.from({ length: 361 }, (_, bearing) =>
    offsetCoordinate(START, bearing % 360, lengthM / (2 * Math.PI)),
  );
}

function planLine(line, via = []) {
  return planLegs(buildRoute({ segments: [line], via }), STOPS_PER_LEG);
}

function getPositions(legs) {
  return legs.flatMap(({ stops }) => stops.map(({ position }) => position));
}

function findStopIndex(legs, position, toleranceM = 2) {
  return getPositions(legs).findIndex(
    (stop) => measureDistanceM(stop, position) <= toleranceM,
  );
}

const roadArbitrary = fc
  .array(fc.tuple(fc.nat(359), fc.integer({ min: 50, max: 8000 })), {
    minLength: 1,
    maxLength: 20,
  })
  .map((sections) => buildRoad(sections));

describe('legs', () => {
  test.each([
    [29, [1]],
    [31, [1, 2]],
    [100, [1, 2, 3, 4]],
  ])('a loop of %d km has legs %j', (lengthKm, expectedNumbers) => {
    const legs = planLine(buildLoop(lengthKm * 1000));

    expect(legs.map(({ number }) => number)).toEqual(expectedNumbers);
  });

  test('an app that takes more waypoints gets fewer legs', () => {
    const route = buildRoute({ segments: [buildLoop(85_000)] });

    expect(planLegs(route, 14)).toHaveLength(2);
  });

  test('a route across a continent has at most 50 legs', () => {
    expect(planLine(buildLoop(5_000_000)).length).toBeLessThanOrEqual(50);
  });

  test('a loop has its start only as the last stop', () => {
    const line = buildLoop(29_000);

    expect(findStopIndex(planLine(line), line[0])).toBe(8);
  });

  test('A-to-B legs run from the start to the finish, each within the limit', () => {
    fc.assert(
      fc.property(roadArbitrary, (line) => {
        const legs = planLegs(
          buildRoute({ segments: [line], finish: line.at(-1) }),
          STOPS_PER_LEG,
        );
        const positions = getPositions(legs);

        expect(measureDistanceM(positions[0], line[0])).toBeLessThan(1);
        expect(measureDistanceM(positions.at(-1), line.at(-1))).toBeLessThan(1);
        expect(legs.map(({ startM }) => startM)).toEqual([
          0,
          ...legs.slice(0, -1).map(({ endM }) => endM),
        ]);
        expect(legs.filter(({ stops }) => stops.length > 9)).toEqual([]);
      }),
      { numRuns: 30 },
    );
  });
});

describe('waypoints', () => {
  test('lie on the routed line', () => {
    const line = buildWindingLine(2000);
    const lineIndex = createLineIndex(line);

    const offRoadPositions = getPositions(planLine(line)).filter(
      (position) => lineIndex.findEdgesNear(position, 1).length === 0,
    );

    expect(offRoadPositions).toEqual([]);
  });

  test('keep clear of vertices, where junctions are', () => {
    const line = buildLoop(29_000);

    const waypoints = getPositions(planLine(line)).slice(0, -1);

    expect(waypoints).toHaveLength(8);
    expect(
      waypoints.filter((waypoint) =>
        line.some((vertex) => measureDistanceM(vertex, waypoint) < 20),
      ),
    ).toEqual([]);
  });

  test('stay near the points of a sparse line, whose edges are not roads', () => {
    const line = buildCorners([
      [0, 6000],
      [80, 6000],
      [170, 6000],
    ]);

    const legs = planLine(line);

    expect(line.map((vertex) => findStopIndex(legs, vertex, 26))).toEqual([
      0, 1, 2, 3,
    ]);
  });

  test('hold a short detour that even spacing would skip', () => {
    const line = buildRoad([
      [0, 12_000],
      [90, 600],
      [0, 300],
      [270, 600],
      [0, 15_000],
    ]);

    const detourPositions = getPositions(planLine(line)).filter(
      ({ lng }) => lng > 10.005,
    );

    expect(detourPositions.length).toBeGreaterThan(0);
  });

  test('hold the end of an out-and-back road', () => {
    const sections = [
      [0, 9000],
      [90, 2000],
      [270, 2000],
      [0, 9000],
    ];

    const legs = planLine(buildRoad(sections));

    expect(findStopIndex(legs, buildCorners(sections)[2], 200)).not.toBe(-1);
  });

  test('a short straight route needs none between its ends', () => {
    expect(getPositions(planLine(buildRoad([[0, 1500]])))).toHaveLength(2);
  });

  test('a loop never collapses to its start', () => {
    fc.assert(
      fc.property(fc.integer({ min: 500, max: 60_000 }), (lengthM) => {
        const line = buildLoop(lengthM);

        const farPositions = getPositions(planLine(line)).filter(
          (position) => measureDistanceM(position, line[0]) > lengthM / 5,
        );

        expect(farPositions.length).toBeGreaterThan(0);
      }),
      { numRuns: 30 },
    );
  });

  test('a route of no length is one leg to its position', () => {
    expect(getPositions(planLine([START, START], [START]))).toEqual([START]);
  });
});

describe('pass-through points', () => {
  test('all twenty are kept, in order, even when they need more legs', () => {
    const line = buildLoop(25_000);
    const via = line.slice(100, 120);

    const legs = planLine(line, via);

    const indexes = via.map((point) => findStopIndex(legs, point));
    expect(indexes).not.toContain(-1);
    expect(indexes).toEqual([...indexes].sort((a, b) => a - b));
  });

  test('a point beside the road becomes the nearest position on it', () => {
    const line = buildRoad([[0, 10_000]]);

    const legs = planLine(line, [offsetCoordinate(line[50], 90, 1500)]);

    expect(findStopIndex(legs, line[50])).not.toBe(-1);
  });

  test('a point on a road that is driven twice belongs to the pass that keeps the order', () => {
    const outwardLine = buildRoad([[0, 7000]]);
    const line = [...outwardLine, ...outwardLine.toReversed()];

    const legs = planLine(line, [outwardLine[80], outwardLine[20]]);

    const distancesM = legs
      .flatMap(({ stops }) => stops)
      .filter(({ isRequired }) => isRequired)
      .map(({ distanceM }) => Math.round(distanceM / 100) * 100);
    expect(distancesM).toEqual([5600, 12_600, 14_000]);
  });
});

describe('gaps', () => {
  const firstSegment = buildRoad([[0, 10_000]]);
  const secondSegment = buildRoad([[0, 10_000]], { lat: 47, lng: 10 });
  const legs = planLegs(
    buildRoute({ segments: [firstSegment, secondSegment] }),
    STOPS_PER_LEG,
  );

  test('the two ends of a gap are consecutive stops', () => {
    const gapStartIndex = findStopIndex(legs, firstSegment.at(-1));

    expect(gapStartIndex).toBeGreaterThan(0);
    expect(findStopIndex(legs, secondSegment[0])).toBe(gapStartIndex + 1);
  });

  test('a gap adds no distance and no leg', () => {
    expect(legs).toMatchObject([{ endM: expect.closeTo(20_000, -1) }]);
  });

  test('signal dropouts need no extra legs', () => {
    const segments = Array.from({ length: 14 }, (_, index) =>
      firstSegment.slice(index * 10, index * 10 + 8),
    );

    expect(planLegs(buildRoute({ segments }), STOPS_PER_LEG)).toHaveLength(1);
  });
});

describe('getRemainingLegs', () => {
  const legs = planLine(buildLoop(85_000));

  test('at the start of a loop every leg remains', () => {
    expect(getRemainingLegs(legs, 0)).toEqual(legs);
  });

  test('finished legs go, and the others keep their numbers', () => {
    expect(getRemainingLegs(legs, 40_000)).toMatchObject([
      { number: 2, startM: 40_000 },
      legs[2],
    ]);
  });

  test('exactly the stops ahead remain', () => {
    const stops = getRemainingLegs(legs, 40_000).flatMap((leg) => leg.stops);

    expect(stops).toEqual(
      legs
        .flatMap((leg) => leg.stops)
        .filter(({ distanceM }) => distanceM > 40_000),
    );
  });

  test('past the end, the finish remains', () => {
    expect(getPositions(getRemainingLegs(legs, 90_000))).toEqual(
      getPositions(legs).slice(-1),
    );
  });
});
