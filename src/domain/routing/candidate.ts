import { computeCurvatureScore } from 'domain/geometry/curvature';
import { resampleLine } from 'domain/geometry/line';
import { createLineIndex } from 'domain/geometry/lineIndex';

import { measureMissedRoadShare } from './itinerary';
import {
  MAX_VIEWPOINT_DISTANCE_M,
  measureSharedFraction,
  type Path,
  type RoutedPath,
} from './path';
import { computeCentroid, createCostFunction } from './routeCost';
import type { Viewpoint } from './routePlan';
import {
  countJunctionTurns,
  countReturns,
  findUTurnIndexes,
  isWithinTolerance,
  measureRetracedShare,
} from './routeQuality';
import type { SearchContext } from './searchContext';

/** Two routes that share more than this fraction are one option. */
const MAX_SHARED_FRACTION = 0.75;
const CENTROID_SAMPLE_INTERVAL_M = 1000;

/** A routed path that could be offered to the user. */
export interface Candidate extends RoutedPath {
  isOnTarget: boolean;
  cost: number;
  curvatureScore: number;
  viewpointNames: string[];
}

/** The names in the order of the first visit. */
function listVisitedViewpoints(
  { line }: Path,
  viewpoints: readonly Viewpoint[],
): string[] {
  if (viewpoints.length === 0) return [];
  const lineIndex = createLineIndex(line);
  return viewpoints
    .flatMap((viewpoint) =>
      lineIndex
        .findEdgesNear(viewpoint, MAX_VIEWPOINT_DISTANCE_M)
        .slice(0, 1)
        .map(({ edgeIndex }) => ({ name: viewpoint.name, edgeIndex })),
    )
    .sort((first, second) => first.edgeIndex - second.edgeIndex)
    .map(({ name }) => name);
}

export async function assessPath(
  context: SearchContext,
  path: RoutedPath,
): Promise<Candidate> {
  const { line, anchors, distanceM } = path;
  const retracedShare = measureRetracedShare(line);
  await context.session.yieldToInterface();
  const curvatureScore = computeCurvatureScore(line);
  await context.session.yieldToInterface();
  const viewpointNames = listVisitedViewpoints(path, context.viewpoints);
  const features = {
    distanceM,
    retracedShare,
    uTurnCount: findUTurnIndexes(line).filter(
      (index) => !anchors.some(({ vertexIndex }) => vertexIndex === index),
    ).length,
    curvatureScore,
    centroid: computeCentroid(resampleLine(line, CENTROID_SAMPLE_INTERVAL_M)),
    viewpointCount: viewpointNames.length,
    missedRoadShare: measureMissedRoadShare(context.itinerary, path),
    turnCount: countJunctionTurns(line),
    returnCount: countReturns(line),
    unknownAccessShare: 0,
    declinedAccessShare: 0,
  };
  const cost = createCostFunction(context)(features);
  return {
    ...path,
    isOnTarget: isWithinTolerance(distanceM, context.targetM),
    cost,
    curvatureScore,
    viewpointNames,
  };
}

/** Keeps each path that differs enough from those kept before it. */
export function selectDistinct<Item extends Path>(
  paths: readonly Item[],
  maxCount: number,
): Item[] {
  const selected: Item[] = [];
  for (const path of paths) {
    if (selected.length === maxCount) break;
    if (
      selected.every(
        ({ line }) =>
          measureSharedFraction(path.line, line) <= MAX_SHARED_FRACTION,
      )
    ) {
      selected.push(path);
    }
  }
  return selected;
}
