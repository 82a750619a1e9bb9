import { createLineIndex } from 'domain/geometry/lineIndex';
import { decodePolyline } from 'domain/geometry/polyline';
import { generateRoutes } from 'domain/routing/generateRoutes';

import { createFakeRouter } from '../dev/fakes/fakeRouter';
import { buildRoutePlan } from './builders/buildRoutePlan';

export const fakeRouter = createFakeRouter();

/** Generates on the fake router. Adds the decoded `lines`, the first as `line`, and the `requests` sent. */
export async function runGeneration(planOverrides = {}, dependencies = {}) {
  const requestRoutes = jest.fn(dependencies.requestRoutes ?? fakeRouter.route);
  const result = await generateRoutes(buildRoutePlan(planOverrides), {
    fetchBumps: async () => [],
    viewpoints: [],
    seed: 1,
    yieldToInterface: async () => {},
    ...dependencies,
    requestRoutes,
  });
  const lines = result.options.map(({ polyline }) => decodePolyline(polyline));
  const requests = requestRoutes.mock.calls.map(([points, options]) => ({
    points,
    options,
  }));
  return { ...result, lines, line: lines[0], requests };
}

/** Whether `line` passes within `radiusM` of each position, in their order. */
export function isVisitingInOrder(line, positions, radiusM = 5) {
  const lineIndex = createLineIndex(line);
  let edgeIndex = 0;
  return positions.every((position) => {
    const match = lineIndex
      .findEdgesNear(position, radiusM)
      .find((edge) => edge.edgeIndex >= edgeIndex);
    edgeIndex = match?.edgeIndex;
    return match !== undefined;
  });
}
