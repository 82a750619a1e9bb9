import { offsetCoordinate } from 'domain/geometry/geodesy';
import { measureLineLengthM, resampleLine } from 'domain/geometry/line';

import { buildRoutePlan } from '../../../test/builders/buildRoutePlan';
import { isVisitingInOrder, runGeneration } from '../../../test/runGeneration';
import { findUTurnIndexes } from './routeQuality';

const { start } = buildRoutePlan();

/** A winding road of the fake network, which the shortest route between its ends does not follow. */
async function createRoad(overrides) {
  const { line: routedLine } = await runGeneration({ twist: 5, ...overrides });
  const line = routedLine.slice(1, -1);
  const roadLandmarks = [...resampleLine(line, 1200), line.at(-1)].map(
    (position, index) => offsetCoordinate(position, index * 100, 30),
  );
  return {
    samples: resampleLine(line, 500).slice(2, -2),
    plan: {
      start: roadLandmarks[0],
      finish: roadLandmarks.at(-1),
      roadLandmarks,
      targetKm: Math.round(measureLineLengthM(line) / 1000),
    },
  };
}

describe('a plan on a Road Book road', () => {
  let road;
  beforeAll(async () => {
    road = await createRoad({
      finish: offsetCoordinate(start, 20, 7000),
      targetKm: 15,
    });
  });

  it('is the road alone when that meets a target under 20 km', async () => {
    const { outcome, lines } = await runGeneration(road.plan);
    expect(road.plan.targetKm).toBeLessThan(20);
    expect(outcome).toBe('onTarget');
    expect(lines).toHaveLength(1);
    expect(isVisitingInOrder(lines[0], road.samples)).toBe(true);
  });

  it('makes no spur to a landmark that snaps to a side road', async () => {
    const roadLandmarks = road.plan.roadLandmarks.map(
      (landmark, index, { length }) =>
        index > 1 && index < length - 2
          ? offsetCoordinate(landmark, index * 130, 300)
          : landmark,
    );
    const { line } = await runGeneration({ ...road.plan, roadLandmarks });
    expect(findUTurnIndexes(line)).toEqual([]);
  });

  it('keeps the branch to a landmark that lies far from the rest of the road', async () => {
    const [first, second] = road.plan.roadLandmarks;
    const summit = offsetCoordinate(first, 240, 5000);
    const { line } = await runGeneration({
      ...road.plan,
      roadLandmarks: [first, summit, second],
      finish: second,
      targetKm: 10,
    });
    expect(isVisitingInOrder(line, [summit], 1000)).toBe(true);
  });

  it.each([
    ['a longer distance', { targetKm: 50 }],
    ['a car and a longer distance', { targetKm: 50, vehicle: 'car' }],
    ['a loop back to the start', { targetKm: 45, finish: null }],
    [
      'a pass-through point',
      { targetKm: 45, via: [offsetCoordinate(start, 130, 5000)] },
    ],
  ])('drives the whole road with %s', async (_description, overrides) => {
    const { outcome, lines } = await runGeneration({
      ...road.plan,
      ...overrides,
    });
    expect(outcome).toBe('onTarget');
    for (const line of lines) {
      expect(isVisitingInOrder(line, road.samples)).toBe(true);
      expect(isVisitingInOrder(line, overrides.via ?? [])).toBe(true);
    }
  });

  it('stays within the point limit with twenty pass-through points', async () => {
    const via = Array.from({ length: 20 }, (_value, index) =>
      offsetCoordinate(start, 100 + index * 5, 6000),
    );
    const { line, requests } = await runGeneration({
      ...road.plan,
      via,
      targetKm: 100,
    });
    expect(
      Math.max(...requests.map(({ points }) => points.length)),
    ).toBeLessThanOrEqual(50);
    expect(isVisitingInOrder(line, via)).toBe(true);
  });

  it('drives a circular road all the way round', async () => {
    const circle = await createRoad({ targetKm: 30 });
    const { outcome, line } = await runGeneration({
      ...circle.plan,
      finish: circle.plan.start,
    });
    expect(outcome).toBe('onTarget');
    expect(isVisitingInOrder(line, circle.samples)).toBe(true);
  });
});
