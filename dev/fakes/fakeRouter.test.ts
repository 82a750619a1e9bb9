import ROADS from 'constants/roads.json';
import { measureDistanceM } from 'domain/geometry/geodesy';
import { createRoutedPath } from 'domain/routing/path';
import { selectTracePoints } from 'domain/routing/tracePoints';

import { runGeneration } from '../../test/runGeneration';
import { createFakeRouter } from './fakeRouter';

const OPTIONS = { alternatives: true, twist: 3 };
const [A, B, C] = [
  { lat: 54.15, lng: -4.48 },
  { lat: 54.22, lng: -4.69 },
  { lat: 54.32, lng: -4.39 },
].map((position) => ({ ...position, role: 'stop' }));

async function requestPath(points) {
  const [route] = await createFakeRouter().route(points, OPTIONS);
  return createRoutedPath(route, points);
}

it('passes through every stop', async () => {
  const { line, anchors } = await requestPath([A, B, C]);
  expect([A, B, C]).toMatchObject(
    anchors.map(({ vertexIndex }) => line[vertexIndex]),
  );
});

it('has the detour factor of a country road', async () => {
  const factor = (await requestPath([A, C])).distanceM / measureDistanceM(A, C);
  expect(factor).toBeGreaterThan(1.15);
  expect(factor).toBeLessThan(1.7);
});

it('returns alternatives only for two points', async () => {
  const router = createFakeRouter();
  expect((await router.route([A, C], OPTIONS)).length).toBeGreaterThan(1);
  expect(await router.route([A, B, C], OPTIONS)).toHaveLength(1);
});

it('repeats a line when asked through points of that line', async () => {
  const path = await requestPath([A, B, C]);
  const repeatedPath = await requestPath(selectTracePoints(path, 50));
  expect(repeatedPath.polyline).toBe(path.polyline);
});

it('gives a plan on a Road Book road its published length', async () => {
  const [{ start, end, landmarks, lengthKm }] = ROADS;
  const { options } = await runGeneration({
    start,
    finish: end,
    roadLandmarks: landmarks,
    targetKm: lengthKm,
  });
  expect(options[0].distanceM / 1000 / lengthKm).toBeCloseTo(1, 1);
});
