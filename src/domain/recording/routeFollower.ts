import type { Coordinate } from 'domain/geometry/coordinate';
import { measureDistanceM } from 'domain/geometry/geodesy';
import { accumulateDistancesM } from 'domain/geometry/line';
import { createLineIndex } from 'domain/geometry/lineIndex';
import { decodePath } from 'domain/geometry/polyline';
import type { Route } from 'domain/routes/route';

/** Leaving the route takes a greater distance than joining it, so that the notice does not flicker. */
const JOIN_DISTANCE_M = 50;
const LEAVE_DISTANCE_M = 100;
/** A metre between the expected and the matched progress weighs this much against a metre off the line. */
const PROGRESS_ERROR_WEIGHT = 0.2;
/** Driving backwards along the route is less likely than driving on. */
const BACKWARD_PENALTY = 3;
const ARRIVAL_DISTANCE_M = 60;
/** Within a batch, such as a recovered drive, one match at this spacing keeps the progress. */
const BATCH_STEP_M = 150;

export interface RouteProgress {
  /** `approaching` lasts until the vehicle first reaches the route. */
  status: 'approaching' | 'onRoute' | 'offRoute' | 'arrived';
  /** Along the route's line, without its gaps. */
  coveredM: number;
  /** Scaled to the route's stated distance, which a simplified line falls short of. */
  remainingM: number;
}

export interface RouteFollower {
  getProgress(): RouteProgress;
  /** @param positions The next part of the track, in time order. */
  moveAlong(positions: readonly Coordinate[]): void;
}

/**
 * Matches positions to a route. Where the route passes a place twice, as a loop does at its start,
 * it takes the pass that fits the progress so far.
 */
export function createRouteFollower(route: Route): RouteFollower {
  let lengthM = 0;
  const segments = decodePath(route).map((line) => {
    const distancesM = accumulateDistancesM(line).map((m) => lengthM + m);
    lengthM = distancesM.at(-1) ?? lengthM;
    return { index: createLineIndex(line), distancesM };
  });
  let status: RouteProgress['status'] = 'approaching';
  let coveredM = 0;
  let lastMatch: Coordinate | null = null;

  function findCoveredM(position: Coordinate): number | null {
    const radiusM = status === 'onRoute' ? LEAVE_DISTANCE_M : JOIN_DISTANCE_M;
    const expectedM =
      coveredM + (lastMatch ? measureDistanceM(lastMatch, position) : 0);
    let best: { alongM: number; cost: number } | null = null;
    for (const { index, distancesM } of segments) {
      for (const match of index.findEdgesNear(position, radiusM)) {
        const startM = distancesM[match.edgeIndex];
        const alongM =
          startM + (distancesM[match.edgeIndex + 1] - startM) * match.fraction;
        const errorM =
          Math.abs(alongM - expectedM) +
          BACKWARD_PENALTY * Math.max(0, coveredM - alongM);
        const cost = match.distanceM + errorM * PROGRESS_ERROR_WEIGHT;
        if (!best || cost < best.cost) best = { alongM, cost };
      }
    }
    return best && best.alongM;
  }

  function moveTo(position: Coordinate): void {
    const alongM = findCoveredM(position);
    if (alongM === null) {
      if (status === 'onRoute') status = 'offRoute';
      return;
    }
    // Near a loop's start, reaching the last stretch first is the way in and not an arrival.
    const isFinalApproach =
      route.finish === null && alongM - coveredM > lengthM * 0.9;
    if (isFinalApproach) return;
    coveredM = alongM;
    lastMatch = position;
    status = lengthM - coveredM <= ARRIVAL_DISTANCE_M ? 'arrived' : 'onRoute';
  }

  return {
    getProgress: () => ({
      status,
      coveredM,
      remainingM: route.distanceM * (1 - coveredM / (lengthM || 1)),
    }),

    moveAlong(positions) {
      let previous: Coordinate | null = null;
      for (const position of positions) {
        const isSkipped =
          previous !== null &&
          position !== positions.at(-1) &&
          measureDistanceM(previous, position) < BATCH_STEP_M;
        if (isSkipped) continue;
        moveTo(position);
        previous = position;
      }
    },
  };
}
