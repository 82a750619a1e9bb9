import { normalizeDegrees, type Coordinate } from 'domain/geometry/coordinate';
import { measureBearing } from 'domain/geometry/geodesy';

import { COMPASS_BEARINGS, type Twistiness } from './routePlan';
import { MAX_CLEAN_RETRACED_SHARE } from './routeQuality';
import type { SearchContext } from './searchContext';

/** The unit of cost is the share of the route that is retraced, halved. */
const WEIGHTS = {
  distanceError: 2,
  excessDistanceError: 10,
  retracedShare: 2,
  uncleanRoute: 0.4,
  uTurn: 0.15,
  turnsPerKm: 0.3,
  undrivenShare: 0.05,
  wrongDirection: 1.5,
  missedRoadShare: 20,
  viewpoints: 2,
};

/** Multiplies the logarithm of the curvature score, so that it means the same on plains and in mountains. */
const CURVATURE_REWARDS: Record<Twistiness, number> = {
  1: -0.3,
  2: -0.05,
  3: 0.15,
  4: 0.35,
  5: 0.6,
};
/** Keeps the few bends of a nearly straight route from deciding its cost. */
const CURVATURE_OFFSET = 20;

/** Past this distance error the cost rises steeply, which leaves a margin inside the tolerance. */
const COMFORTABLE_DISTANCE_ERROR = 0.1;
const RETRACED_SHARE_MARGIN = 0.01;
/** A route this far off the compass direction still heads that way. */
const DIRECTION_TOLERANCE_DEGREES = 20;

export interface RouteFeatures {
  distanceM: number;
  retracedShare: number;
  /** U-turns other than those at a stop or a viewpoint. */
  uTurnCount: number;
  curvatureScore: number;
  centroid: Coordinate;
  viewpointCount: number;
  /** The share of the Road Book road that the route leaves out. */
  missedRoadShare: number;
  /** Turns at junctions. */
  turnCount: number;
  /** The share driven in a direction that the router has not yet allowed. */
  undrivenShare: number;
}

export type ComputeCost = (features: RouteFeatures) => number;

/** Creates the one function that ranks routes for a plan; lower is better. */
export function createCostFunction({
  plan,
  targetM,
  itinerary,
}: SearchContext): ComputeCost {
  const origin = computeCentroid(itinerary.points);
  const measureDirectionError = (centroid: Coordinate): number => {
    if (!plan.direction) return 0;
    const degrees = Math.abs(
      normalizeDegrees(
        measureBearing(origin, centroid) - COMPASS_BEARINGS[plan.direction],
      ),
    );
    return Math.max(0, degrees - DIRECTION_TOLERANCE_DEGREES) / 90;
  };

  return (features) => {
    const { distanceM, retracedShare, uTurnCount } = features;
    const distanceError = Math.abs(distanceM / targetM - 1);
    const isClean =
      uTurnCount === 0 &&
      retracedShare <= MAX_CLEAN_RETRACED_SHARE - RETRACED_SHARE_MARGIN;
    return (
      WEIGHTS.distanceError * distanceError +
      WEIGHTS.excessDistanceError *
        Math.max(0, distanceError - COMFORTABLE_DISTANCE_ERROR) +
      WEIGHTS.retracedShare * retracedShare +
      WEIGHTS.uTurn * uTurnCount +
      (isClean ? 0 : WEIGHTS.uncleanRoute) +
      (WEIGHTS.turnsPerKm * features.turnCount * 1000) / targetM +
      WEIGHTS.undrivenShare * features.undrivenShare +
      WEIGHTS.wrongDirection * measureDirectionError(features.centroid) +
      WEIGHTS.missedRoadShare * features.missedRoadShare -
      // Each further viewpoint is worth a smaller detour.
      WEIGHTS.viewpoints * (1 - 1 / (1 + features.viewpointCount)) -
      CURVATURE_REWARDS[plan.twist] *
        Math.log(features.curvatureScore + CURVATURE_OFFSET)
    );
  };
}

/** The mean of `positions`, which may straddle the antimeridian. */
export function computeCentroid(positions: readonly Coordinate[]): Coordinate {
  const originLng = positions[0].lng;
  let latSum = 0;
  let lngOffsetSum = 0;
  for (const { lat, lng } of positions) {
    latSum += lat;
    lngOffsetSum += normalizeDegrees(lng - originLng);
  }
  return {
    lat: latSum / positions.length,
    lng: normalizeDegrees(originLng + lngOffsetSum / positions.length),
  };
}
