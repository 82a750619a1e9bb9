import { measureSegments } from 'domain/geometry/lineMeasure';
import { decodePath } from 'domain/geometry/polyline';
import type { Route } from 'domain/routes/route';

import { findCandidateStops } from './candidateStops';
import { findRequiredStops } from './requiredStops';
import { selectStops } from './selectStops';
import { createShortcutRisk } from './shortcutRisk';
import type { Stop } from './stop';

/** Nine stops, which is one Google Maps URL, per 30 km. */
const STOP_SPACING_M = 30_000 / 9;
/** Beyond this, legs get longer rather than more numerous. */
const MAX_LEG_COUNT_BY_LENGTH = 50;
/** The rest of the stops keep the route on its roads between the required ones. */
const MAX_REQUIRED_SHARE = 0.5;

/** The part of a route that one navigation URL holds. */
export interface Leg {
  /** From 1. */
  number: number;
  /** Along the route's line. A leg starts where the previous one ended. */
  startM: number;
  endM: number;
  /** The waypoints, then the destination. */
  stops: Stop[];
}

type HandOffPath = Pick<Route, 'polyline' | 'gapIndexes' | 'via' | 'finish'>;

/** The fewest legs that hold `stops`, with the stops shared evenly. */
function splitIntoLegs(stops: readonly Stop[], maxStopsPerLeg: number): Leg[] {
  const legCount = Math.ceil(stops.length / maxStopsPerLeg);
  return Array.from({ length: legCount }, (_leg, legIndex) => {
    const startIndex = Math.ceil((stops.length * legIndex) / legCount);
    const endIndex = Math.ceil((stops.length * (legIndex + 1)) / legCount);
    return {
      number: legIndex + 1,
      startM: legIndex === 0 ? 0 : stops[startIndex - 1].distanceM,
      endM: stops[endIndex - 1].distanceM,
      stops: stops.slice(startIndex, endIndex),
    };
  });
}

/**
 * An A-to-B route has its start as the first stop, since the driver may be elsewhere. A loop is
 * usually begun at its start and ends there anyway, so it spends that stop on the road.
 * @param maxStopsPerLeg The navigation app's waypoint limit, plus one for the destination.
 */
export function planLegs(route: HandOffPath, maxStopsPerLeg: number): Leg[] {
  const line = measureSegments(decodePath(route));
  const requiredStops = findRequiredStops(line, route.gapIndexes, route.via);
  const candidates = findCandidateStops(line, requiredStops);

  const maxLegCount = Math.max(
    Math.min(
      MAX_LEG_COUNT_BY_LENGTH,
      Math.ceil(line.lengthM / (STOP_SPACING_M * maxStopsPerLeg)),
    ),
    Math.ceil(requiredStops.length / (MAX_REQUIRED_SHARE * maxStopsPerLeg)),
  );
  const omittedStopCount = route.finish === null ? 1 : 0;
  const stops = selectStops(
    candidates,
    createShortcutRisk(line, candidates),
    maxLegCount * maxStopsPerLeg + omittedStopCount,
  );
  return splitIntoLegs(stops.slice(omittedStopCount), maxStopsPerLeg);
}

/** What is left of `legs` for a driver `fromDistanceM` along the route. Legs keep their numbers, and the finish always remains. */
export function getRemainingLegs(
  legs: readonly Leg[],
  fromDistanceM: number,
): Leg[] {
  const startM = Math.min(fromDistanceM, legs[legs.length - 1].endM);
  return legs
    .filter(({ endM }) => endM >= startM)
    .map((leg) => ({
      ...leg,
      startM: Math.max(leg.startM, startM),
      stops: leg.stops.filter(({ distanceM }) => distanceM >= startM),
    }));
}
