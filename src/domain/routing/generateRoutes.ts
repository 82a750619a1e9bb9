import type { BoundingBox } from 'domain/geometry/boundingBox';
import type { Coordinate } from 'domain/geometry/coordinate';
import { measureDistanceM } from 'domain/geometry/geodesy';

import { findRouteBumps } from './bumps';
import { assessPath, type Candidate } from './candidate';
import { composePaths } from './composePaths';
import { confirmCandidates } from './confirmCandidates';
import { confirmPath, findSpurlessPath } from './confirmPath';
import { exploreRoads } from './exploreRoads';
import type { GenerationResult } from './generationResult';
import { hasDirectRoute, planItinerary } from './itinerary';
import type { RoutedPath } from './path';
import { ProviderError } from './providerError';
import { createRandom } from './random';
import type { RoutePlan, Viewpoint } from './routePlan';
import { DISTANCE_TOLERANCE } from './routeQuality';
import type { SearchContext } from './searchContext';
import { createSearchSession, type SessionDependencies } from './searchSession';
import { selectOptions, type RankedCandidate } from './selectOptions';

export interface GenerationDependencies extends SessionDependencies {
  /** Called once, and only when the plan asks for fewer bumps. */
  fetchBumps: (boxes: BoundingBox[]) => Promise<Coordinate[]>;
  viewpoints: readonly Viewpoint[];
  /** An integer. The same seed and the same answers from the router give the same result. */
  seed: number;
}

async function requestDirectPaths({
  itinerary,
  session,
}: SearchContext): Promise<RoutedPath[]> {
  if (!hasDirectRoute(itinerary)) return [];
  const paths = await session.requestPaths(itinerary.points, {
    alternatives: true,
    twist: 1,
  });
  const spurlessPath =
    itinerary.roadLine.length > 0 && findSpurlessPath(paths[0]);
  const confirmedPath =
    spurlessPath && (await confirmPath(session, spurlessPath));
  return confirmedPath
    ? [confirmedPath]
    : paths.sort((first, second) => first.distanceM - second.distanceM);
}

async function searchCandidates(
  context: SearchContext,
  directPaths: RoutedPath[],
): Promise<Candidate[]> {
  const { session } = context;
  const exploredPaths = [
    ...directPaths,
    ...(await exploreRoads(context, directPaths[0]?.distanceM ?? 0)),
  ].filter(({ line }) => line.length > 1);
  if (session.getFatalError() || exploredPaths.length === 0) {
    throw (
      session.getFatalError() ??
      session.getLastError() ??
      new ProviderError('noRoute', 'Every route has zero length')
    );
  }
  const candidates = await confirmCandidates(
    context,
    await composePaths(context, exploredPaths),
  );
  if (candidates.some(({ isOnTarget }) => isOnTarget)) return candidates;
  if (session.getFatalError()) throw session.getFatalError();
  return [
    ...candidates,
    ...exploredPaths.map((path) => assessPath(context, path)),
  ];
}

async function countBumps(
  candidates: Candidate[],
  fetchBumps: GenerationDependencies['fetchBumps'] | null,
): Promise<RankedCandidate[]> {
  const bumpsByCandidate =
    fetchBumps &&
    (await findRouteBumps(
      candidates.map(({ line }) => line),
      fetchBumps,
    ).catch(() => null));
  return candidates.map((candidate, index) => ({
    ...candidate,
    bumps: bumpsByCandidate?.[index] ?? null,
  }));
}

/** @throws ProviderError when the router yields no route, and an Error after cancellation by `signal`. */
export async function generateRoutes(
  plan: RoutePlan,
  dependencies: GenerationDependencies,
): Promise<GenerationResult> {
  const session = createSearchSession(plan, dependencies);
  const targetM = plan.targetKm * 1000;
  const context: SearchContext = {
    plan,
    targetM,
    itinerary: await planItinerary(session, plan),
    viewpoints: plan.scenic
      ? dependencies.viewpoints.filter(
          (viewpoint) => measureDistanceM(plan.start, viewpoint) <= targetM,
        )
      : [],
    session,
    random: createRandom(dependencies.seed),
  };
  const directPaths = await requestDirectPaths(context);
  const directM = directPaths[0]?.distanceM ?? 0;
  const isDirectLonger = directM > targetM * (1 + DISTANCE_TOLERANCE);
  const isRoadEnough =
    plan.roadLandmarks.length > 0 &&
    directM >= targetM * (1 - DISTANCE_TOLERANCE);
  const candidates =
    isDirectLonger || isRoadEnough
      ? [assessPath(context, directPaths[0])]
      : await searchCandidates(context, directPaths);
  const onTarget = candidates.filter(({ isOnTarget }) => isOnTarget);
  const closest = [...candidates]
    .sort(
      (a, b) =>
        Math.abs(a.distanceM - targetM) - Math.abs(b.distanceM - targetM),
    )
    .slice(0, 1);
  const options = selectOptions(
    await countBumps(
      onTarget.length > 0 ? onTarget : closest,
      plan.fewerBumps ? dependencies.fetchBumps : null,
    ),
  );
  await session.yieldToInterface();
  dependencies.onProgress?.(1);
  return {
    outcome: isDirectLonger
      ? 'directRouteLonger'
      : onTarget.length > 0
        ? 'onTarget'
        : 'outsideTarget',
    options,
  };
}
