import * as fc from 'fast-check';

import { normalizeDegrees } from 'domain/geometry/coordinate';
import { computeCurvatureScore } from 'domain/geometry/curvature';
import {
  measureBearing,
  measureDistanceM,
  offsetCoordinate,
} from 'domain/geometry/geodesy';
import { measureLineLengthM } from 'domain/geometry/line';

import { buildRoutePlan } from '../../../test/builders/buildRoutePlan';
import {
  fakeRouter,
  isVisitingInOrder,
  runGeneration,
} from '../../../test/runGeneration';
import { joinLegs } from './joinLegs';
import { measureSharedFraction } from './path';
import { computeCentroid } from './routeCost';
import { COMPASS_BEARINGS } from './routePlan';
import { findUTurnIndexes, measureRetracedShare } from './routeQuality';

const { start } = buildRoutePlan();
const offsetStart = (bearing, distanceKm) =>
  offsetCoordinate(start, bearing, distanceKm * 1000);

/** A router that joins the points with straight edges and reports `getDistanceM(straightM)`. */
function createStraightRouter(getDistanceM) {
  return async (points) => [
    {
      ...joinLegs(
        points.slice(1).map((point, index) => [points[index], point]),
      ),
      distanceM: getDistanceM(measureLineLengthM(points)),
      durationS: 3600,
    },
  ];
}

describe('a loop', () => {
  let result;
  beforeAll(async () => {
    result = await runGeneration({ targetKm: 60 });
  });

  it('starts and ends at the start', () => {
    expect([result.line[0], result.line.at(-1)]).toEqual([start, start]);
  });

  it('has every option within 15% of the target', () => {
    expect(result.outcome).toBe('onTarget');
    for (const line of result.lines) {
      expect(Math.abs(measureLineLengthM(line) - 60_000)).toBeLessThan(9000);
    }
  });

  it('has no U-turn and little retracing', () => {
    expect(findUTurnIndexes(result.line)).toEqual([]);
    expect(measureRetracedShare(result.line)).toBeLessThan(0.1);
  });

  it('offers three options that differ', () => {
    const [first, second, third] = result.lines;
    for (const [line, other] of [
      [second, first],
      [third, first],
      [third, second],
    ]) {
      expect(measureSharedFraction(line, other)).toBeLessThanOrEqual(0.75);
    }
  });

  it('repeats for the same seed', async () => {
    expect((await runGeneration({ targetKm: 60 })).options).toEqual(
      result.options,
    );
  });

  it('differs for another seed', async () => {
    expect(
      (await runGeneration({ targetKm: 60 }, { seed: 2 })).line,
    ).not.toEqual(result.line);
  });
});

it.each(['car', 'motorcycle'])(
  'offers only lines and figures that the router gave for a %s',
  async (vehicle) => {
    const routes = [];
    const { options } = await runGeneration(
      { vehicle },
      {
        async requestRoutes(points, requestOptions) {
          const [route] = await fakeRouter.route(points, requestOptions);
          if (requestOptions.vehicle === vehicle) routes.push(route);
          return [route];
        },
      },
    );
    for (const { polyline, distanceM, durationS } of options) {
      expect(routes).toContainEqual(
        expect.objectContaining({ polyline, distanceM, durationS }),
      );
    }
  },
);

it('sends both avoid options with every request', async () => {
  const avoidance = { avoidMotorways: true, avoidTolls: true };
  const { requests } = await runGeneration({
    ...avoidance,
    via: [offsetStart(0, 5)],
  });
  expect(requests.map(({ options }) => options)).toMatchObject(
    requests.map(() => avoidance),
  );
});

it('gives a twistier route at twist 5 than at twist 1', async () => {
  const gentle = await runGeneration({ twist: 1 });
  const twisty = await runGeneration({ twist: 5 });
  expect(computeCurvatureScore(twisty.line)).toBeGreaterThan(
    1.35 * computeCurvatureScore(gentle.line),
  );
});

it.each(['north', 'southWest'])('heads %s when asked', async (direction) => {
  const { line } = await runGeneration({ direction });
  const bearing = measureBearing(start, computeCentroid(line));
  expect(
    Math.abs(normalizeDegrees(bearing - COMPASS_BEARINGS[direction])),
  ).toBeLessThan(45);
});

it('makes a loop when the finish equals the start', async () => {
  expect((await runGeneration({ finish: start })).options).toEqual(
    (await runGeneration()).options,
  );
});

it('makes a detour to a finish that is nearer than the target', async () => {
  const finish = offsetStart(70, 10);
  const { line, outcome } = await runGeneration({ finish });
  expect(outcome).toBe('onTarget');
  expect(measureDistanceM(line.at(-1), finish)).toBeLessThan(2);
});

it('gives the direct route, from one request, when it exceeds the target', async () => {
  const { outcome, options, requests } = await runGeneration({
    finish: offsetStart(70, 50),
  });
  expect(outcome).toBe('directRouteLonger');
  expect(options).toHaveLength(1);
  expect(requests).toHaveLength(1);
});

it.each([1, 5])(
  'reaches the target at twist %i on roads 1.6 times the straight line',
  async (twist) => {
    const { outcome, options } = await runGeneration(
      { targetKm: 100, twist },
      { requestRoutes: createStraightRouter((straightM) => 1.6 * straightM) },
    );
    expect(outcome).toBe('onTarget');
    expect(Math.abs(options[0].distanceM - 100_000)).toBeLessThanOrEqual(
      15_000,
    );
  },
);

it('gives the closest route, labelled outside the target, when none is within 15%', async () => {
  const { outcome, options } = await runGeneration(
    { targetKm: 100 },
    {
      requestRoutes: createStraightRouter((straightM) =>
        Math.min(straightM, 70_000),
      ),
    },
  );
  expect(outcome).toBe('outsideTarget');
  expect(options).toMatchObject([{ distanceM: 70_000 }]);
});

describe('pass-through points', () => {
  it('visits twenty in order', async () => {
    const via = Array.from({ length: 20 }, (_value, index) =>
      offsetStart(index * 17, 6),
    );
    const { lines, outcome } = await runGeneration({ via, targetKm: 160 });
    expect(outcome).toBe('onTarget');
    for (const line of lines) expect(isVisitingInOrder(line, via)).toBe(true);
  });

  it('visits any points in order, within 24 requests', async () => {
    const point = fc
      .tuple(
        fc.integer({ min: 0, max: 359 }),
        fc.constantFrom(0, 0.15, 2, 4, 7),
      )
      .map(([bearing, distanceKm]) => offsetStart(bearing, distanceKm));
    await fc.assert(
      fc.asyncProperty(
        fc.array(point, { maxLength: 3 }),
        fc.option(point),
        fc.integer(),
        async (via, finish, seed) => {
          const { lines, requests } = await runGeneration(
            { via, finish, targetKm: 30 },
            { seed },
          );
          expect(requests.length).toBeLessThanOrEqual(24);
          for (const line of lines) {
            expect(
              isVisitingInOrder(line, [start, ...via, finish ?? start]),
            ).toBe(true);
          }
        },
      ),
      { numRuns: 6 },
    );
  });
});

describe('scenic mode', () => {
  const nearby = { ...offsetStart(100, 6), name: 'Nearby' };
  const viewpoints = [nearby, { ...offsetStart(100, 80), name: 'Distant' }];

  it('visits and names a viewpoint within reach, keeping the spur to it', async () => {
    const { line, options } = await runGeneration(
      { scenic: true },
      { viewpoints },
    );
    expect(options[0].viewpointNames).toEqual(['Nearby']);
    expect(isVisitingInOrder(line, [nearby])).toBe(true);
  });

  it('does not name a viewpoint that no road reaches', async () => {
    const moveViewpoint = (point) =>
      point.role === 'viewpoint'
        ? { ...offsetStart(100, 4.2), role: 'waypoint' }
        : point;
    const { lines, options } = await runGeneration(
      { scenic: true },
      {
        viewpoints,
        requestRoutes: (points, requestOptions) =>
          fakeRouter.route(points.map(moveViewpoint), requestOptions),
      },
    );
    expect(
      options.map(({ viewpointNames }) => viewpointNames.length > 0),
    ).toEqual(lines.map((line) => isVisitingInOrder(line, [nearby], 250)));
  });

  it('ignores viewpoints when it is off', async () => {
    expect((await runGeneration({}, { viewpoints })).options).toEqual(
      (await runGeneration()).options,
    );
  });
});

describe('fewer bumps', () => {
  it('picks a westward loop when the bumps lie to the east', async () => {
    const roadVertices = [];
    const { line, options } = await runGeneration(
      { fewerBumps: true },
      {
        async requestRoutes(points, requestOptions) {
          roadVertices.push(...points.filter(({ role }) => role === 'trace'));
          return fakeRouter.route(points, requestOptions);
        },
        fetchBumps: async () =>
          roadVertices.filter(({ lng }) => lng > start.lng),
      },
    );
    const bumpCounts = options.map(({ bumps }) => bumps.length);
    expect(computeCentroid(line).lng).toBeLessThan(start.lng);
    expect(options[0].kind).toBe('fewestBumps');
    expect(bumpCounts[0]).toBe(Math.min(...bumpCounts));
  });

  it('reports unknown bumps, not zero, when the lookup fails', async () => {
    const fetchBumps = () => Promise.reject(new Error('Overpass is down'));
    const { options } = await runGeneration(
      { fewerBumps: true },
      { fetchBumps },
    );
    expect(options[0]).toMatchObject({ kind: 'bestMatch', bumps: null });
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('when %s looks bumps up %i times', async (fewerBumps, lookupCount) => {
    const fetchBumps = jest.fn(async () => []);
    await runGeneration({ fewerBumps }, { fetchBumps });
    expect(fetchBumps).toHaveBeenCalledTimes(lookupCount);
  });
});
