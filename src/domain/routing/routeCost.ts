import { normalizeDegrees, type Coordinate } from 'domain/geometry/coordinate';
import { measureBearing } from 'domain/geometry/geodesy';

import { COMPASS_BEARINGS, type Twistiness } from './routePlan';
import { MAX_CLEAN_RETRACED_SHARE } from './routeQuality';
import type { SearchContext } from './searchContext';

/** For scale: retracing 5% of the route costs 0.1, as does missing the distance by 4.5%. */
const WEIGHTS = {
  distanceError: 4,
  excessDistanceError: 30,
  retracedShare: 2,
  excessRetracedShare: 6,
  uncleanRoute: 1,
  uTurn: 0.15,
  turnsPerKm: 0.15,
  return: 0.05,
  unknownAccessShare: 0.2,
  declinedAccessShare: 20,
  wrongDirection: 2.5,
  missedRoadShare: 20,
  viewpoints: 3,
};

/** Multiplies the logarithm of the curvature score, so that it means the same on plains and in mountains. */
const CURVATURE_REWARDS: Record<Twistiness, number> = {
  1: -0.8,
  2: -0.15,
  3: 0.25,
  4: 0.65,
  5: 1.3,
};
/** What a turn at a junction adds to the weighted metres of the curvature score. It earns no reward. */
export const JUNCTION_TURN_BEND_M = 50;
/** Keeps the few bends of a nearly straight route from deciding its cost. */
const CURVATURE_OFFSET = 20;

/** No detour is worth making to correct a smaller error. */
const NEGLIGIBLE_DISTANCE_ERROR = 0.02;
/** Past this distance error the cost rises steeply, which leaves a margin inside the tolerance. */
const COMFORTABLE_DISTANCE_ERROR = 0.1;
/** Likewise for retracing, which no gain in curvature should pay for. */
const COMFORTABLE_RETRACED_SHARE = MAX_CLEAN_RETRACED_SHARE - 0.01;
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
  /** Returns to a place already passed. Each small loop in a town is one. */
  returnCount: number;
  /** The share on arcs with that access; both are 0 for a routed path. */
  unknownAccessShare: number;
  declinedAccessShare: number;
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
    const turnsPerKm = (features.turnCount * 1000) / Math.max(1, distanceM);
    const roadCurvature =
      features.curvatureScore - turnsPerKm * JUNCTION_TURN_BEND_M;
    const isClean =
      uTurnCount === 0 && retracedShare <= COMFORTABLE_RETRACED_SHARE;
    return (
      WEIGHTS.distanceError *
        Math.max(0, distanceError - NEGLIGIBLE_DISTANCE_ERROR) +
      WEIGHTS.excessDistanceError *
        Math.max(0, distanceError - COMFORTABLE_DISTANCE_ERROR) +
      WEIGHTS.retracedShare * retracedShare +
      WEIGHTS.excessRetracedShare *
        Math.max(0, retracedShare - COMFORTABLE_RETRACED_SHARE) +
      WEIGHTS.uTurn * uTurnCount +
      (isClean ? 0 : WEIGHTS.uncleanRoute) +
      WEIGHTS.turnsPerKm * turnsPerKm +
      WEIGHTS.return * features.returnCount +
      WEIGHTS.unknownAccessShare * features.unknownAccessShare +
      WEIGHTS.declinedAccessShare * features.declinedAccessShare +
      WEIGHTS.wrongDirection * measureDirectionError(features.centroid) +
      WEIGHTS.missedRoadShare * features.missedRoadShare -
      // Each further viewpoint is worth a smaller detour.
      WEIGHTS.viewpoints * (1 - 1 / (1 + features.viewpointCount)) -
      CURVATURE_REWARDS[plan.twist] *
        Math.log(Math.max(0, roadCurvature) + CURVATURE_OFFSET)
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
