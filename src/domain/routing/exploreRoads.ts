import { measureDistanceM } from 'domain/geometry/geodesy';

import { measureRepeatedFraction, type RoutedPath } from './path';
import { COMPASS_BEARINGS, type Twistiness } from './routePlan';
import type { SearchContext } from './searchContext';
import {
  nudgeToViewpoints,
  placeWaypoints,
  type DetourShape,
} from './waypoints';

/** Only a motorcycle's costing prefers bends, so it explores for a car too. */
export const EXPLORING_VEHICLE = 'motorcycle';

const POLYGON_COUNT = 8;
/** These ask for bends at any twistiness. At a low one the others keep to the main road, which alone makes no loop in a valley. */
const SIDE_ROAD_POLYGON_INDEXES = [1, 4, 7];
/** How many polygons each of the three retry rounds rescales. */
const RETRY_COUNTS = [4, 2, 1];
/** Roads are about this much longer than the polygon that they follow. */
const TYPICAL_DETOUR_FACTOR = 1.4;
/** The polygons of a plan with a compass direction span this angle around it. */
const DIRECTION_SPAN_DEGREES = 100;
/** Even a direct route that meets the target gets polygons, to find the roads beside it. */
const MIN_EXTRA_FRACTION = 0.03;
const MAX_RESCALE_FACTOR = 2;

interface Polygon extends DetourShape {
  /** The polygon follows the itinerary point with this index. */
  pointIndex: number;
  /** The twistiness that the router is asked for. */
  twist: Twistiness;
}

interface Attempt {
  polygon: Polygon;
  path: RoutedPath | null;
  /** Lower for a polygon that is more worth a retry. */
  retryCost: number;
}

function createPolygons(
  { plan, targetM, itinerary, random }: SearchContext,
  directM: number,
): Polygon[] {
  const { points, detourIndexes } = itinerary;
  const getGapM = (index: number): number =>
    measureDistanceM(points[index], points[index + 1]);
  const longestFirst = [...detourIndexes].sort(
    (first, second) => getGapM(second) - getGapM(first),
  );
  const span = plan.direction ? DIRECTION_SPAN_DEGREES : 360;
  const centre = plan.direction ? COMPASS_BEARINGS[plan.direction] : 0;
  const offset = random();
  return Array.from({ length: POLYGON_COUNT }, (_value, index) => ({
    pointIndex: longestFirst[index % longestFirst.length],
    twist: SIDE_ROAD_POLYGON_INDEXES.includes(index) ? 5 : plan.twist,
    bearing: centre + span * ((index + offset) / POLYGON_COUNT - 0.5),
    extraM:
      Math.max(targetM - directM, targetM * MIN_EXTRA_FRACTION) /
      TYPICAL_DETOUR_FACTOR,
  }));
}

/** Rescaling corrects the length but not the retracing, so that counts more. A polygon without a route comes last. */
function computeRetryCost(path: RoutedPath | null, targetM: number): number {
  if (!path) return Number.MAX_VALUE;
  const lengthError = Math.min(1, Math.abs(Math.log(path.distanceM / targetM)));
  return measureRepeatedFraction(path.line) + lengthError / 4;
}

async function requestPolygon(
  { plan, targetM, itinerary, viewpoints, session, random }: SearchContext,
  polygon: Polygon,
): Promise<Attempt> {
  const { points } = itinerary;
  const { pointIndex } = polygon;
  const waypoints = placeWaypoints(
    points[pointIndex],
    points[pointIndex + 1],
    polygon,
    plan.twist,
    random,
  );
  const path = await session.requestCandidate(
    [
      ...points.slice(0, pointIndex + 1),
      ...nudgeToViewpoints(waypoints, viewpoints),
      ...points.slice(pointIndex + 1),
    ],
    { vehicle: EXPLORING_VEHICLE, twist: polygon.twist },
  );
  return { polygon, path, retryCost: computeRetryCost(path, targetM) };
}

/** A polygon without a route may reach another island or leave the map, so it shrinks. */
function rescalePolygon(
  { polygon, path }: Attempt,
  targetM: number,
  directM: number,
): Polygon {
  const minExtraM = targetM * MIN_EXTRA_FRACTION;
  const factor = path
    ? Math.max(minExtraM, targetM - directM) /
      Math.max(minExtraM, path.distanceM - directM)
    : 0;
  const boundedFactor = Math.max(
    1 / MAX_RESCALE_FACTOR,
    Math.min(MAX_RESCALE_FACTOR, factor),
  );
  return { ...polygon, extraM: polygon.extraM * boundedFactor };
}

/**
 * Requests polygons on several bearings, then retries the most promising at a corrected size.
 * Resolves to their paths and `directPaths`.
 * @throws ProviderError when there is no path, or the router has stopped answering.
 */
export async function exploreRoads(
  context: SearchContext,
  directPaths: readonly RoutedPath[],
): Promise<RoutedPath[]> {
  const { targetM, session } = context;
  const directM = directPaths[0]?.distanceM ?? 0;
  const paths = [...directPaths];
  const requestRound = async (polygons: Polygon[]): Promise<Attempt[]> => {
    const attempts = await Promise.all(
      polygons.map((polygon) => requestPolygon(context, polygon)),
    );
    session.throwIfStopped();
    for (const { path } of attempts)
      if (path && path.line.length > 1) paths.push(path);
    return attempts.sort((first, second) => first.retryCost - second.retryCost);
  };

  let attempts = await requestRound(createPolygons(context, directM));
  for (const retryCount of RETRY_COUNTS) {
    // No other polygon brings a road nearer to the start.
    if (
      paths.length === 0 &&
      session.getFailure().failure === 'noRoadNearPoint'
    )
      break;
    attempts = await requestRound(
      attempts
        .slice(0, retryCount)
        .map((attempt) => rescalePolygon(attempt, targetM, directM)),
    );
  }
  if (paths.length === 0) throw session.getFailure();
  return paths;
}
