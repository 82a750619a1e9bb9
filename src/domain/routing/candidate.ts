import { computeCurvatureScore } from 'domain/geometry/curvature';
import { resampleLine } from 'domain/geometry/line';
import { createLineIndex } from 'domain/geometry/lineIndex';

import { measureSharedFraction, type Path, type RoutedPath } from './path';
import { computeCentroid, createCostFunction } from './routeCost';
import type { Viewpoint } from './routePlan';
import {
  findUTurnIndexes,
  isWithinTolerance,
  measureRetracedShare,
} from './routeQuality';
import type { SearchContext } from './searchContext';

/** A route that passes this near to a viewpoint visits it. */
export const MAX_VIEWPOINT_DISTANCE_M = 250;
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

export function assessPath(
  context: SearchContext,
  path: RoutedPath,
): Candidate {
  const { line, anchors, distanceM } = path;
  const { roadLine } = context.itinerary;
  const curvatureScore = computeCurvatureScore(line);
  const viewpointNames = listVisitedViewpoints(path, context.viewpoints);
  const features = {
    distanceM,
    retracedShare: measureRetracedShare(line),
    uTurnCount: findUTurnIndexes(line).filter(
      (index) => !anchors.some(({ vertexIndex }) => vertexIndex === index),
    ).length,
    curvatureScore,
    centroid: computeCentroid(resampleLine(line, CENTROID_SAMPLE_INTERVAL_M)),
    viewpointCount: viewpointNames.length,
    missedRoadShare:
      roadLine.length === 0 ? 0 : 1 - measureSharedFraction(roadLine, line),
    turnCount: 0,
    undrivenShare: 0,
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
