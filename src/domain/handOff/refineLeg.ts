import type { Coordinate } from 'domain/geometry/coordinate';
import {
  measureLine,
  sliceLine,
  type MeasuredLine,
} from 'domain/geometry/lineMeasure';
import { decodePolyline } from 'domain/geometry/polyline';
import { isGeneratedSource } from 'domain/routes/isGeneratedSource';
import type { Route } from 'domain/routes/route';
import { ProviderError } from 'domain/routing/providerError';
import type { RequestRoutes } from 'domain/routing/routeRequest';

import { findCandidateStops } from './candidateStops';
import type { Leg } from './legs';
import type { AvoidOptions } from './navigationApps';
import { selectStops } from './selectStops';
import { createShortcutRisk } from './shortcutRisk';
import {
  addKnownShortcuts,
  findShortcuts,
  measureSkippedM,
  type Shortcut,
} from './shortcuts';
import type { Stop } from './stop';

const MAX_REQUEST_COUNT = 5;
/** Less than this is not worth another request. */
const MIN_SKIPPED_M = 200;

interface RefinementContext {
  route: AvoidOptions & Pick<Route, 'source'>;
  /** The whole route. */
  line: MeasuredLine;
  requestRoutes: RequestRoutes;
  /** Ends the refinement, which then gives its best result so far. */
  signal?: AbortSignal;
}

/** Null when the router fails or `signal` is aborted. */
async function fetchFastestLine(
  stops: readonly Stop[],
  { route, requestRoutes, signal }: RefinementContext,
): Promise<Coordinate[] | null> {
  if (signal?.aborted) return null;
  try {
    const [{ polyline }] = await requestRoutes(
      stops.map(({ position }) => ({ ...position, role: 'trace' })),
      {
        alternatives: false,
        avoidMotorways: route.avoidMotorways,
        avoidTolls: route.avoidTolls,
        vehicle: 'car',
        twist: 1,
      },
      signal,
    );
    return decodePolyline(polyline);
  } catch (error) {
    if (error instanceof ProviderError || signal?.aborted) return null;
    throw error;
  }
}

/** Of `initialStops` and the selections that avoid the shortcuts found so far, the one that skips the least. */
async function searchStops(
  line: MeasuredLine,
  initialStops: Stop[],
  context: RefinementContext,
): Promise<Stop[]> {
  const candidates = findCandidateStops(
    line,
    initialStops.filter(({ isRequired }) => isRequired),
  );
  const estimateRisk = createShortcutRisk(line, candidates);

  let best = { stops: initialStops, skippedM: Infinity };
  let knownShortcuts: Shortcut[] = [];
  let stops = initialStops;
  for (let count = 0; count < MAX_REQUEST_COUNT; count++) {
    const fastestLine = await fetchFastestLine(stops, context);
    if (!fastestLine) break;
    const shortcuts = findShortcuts(line.vertices, fastestLine);
    const skippedM = measureSkippedM(shortcuts);
    if (skippedM < best.skippedM) best = { stops, skippedM };
    if (skippedM < MIN_SKIPPED_M) break;

    // A shortcut that is found again counts again, which raises its priority.
    knownShortcuts = knownShortcuts.concat(shortcuts);
    stops = selectStops(
      candidates,
      addKnownShortcuts(estimateRisk, candidates, knownShortcuts),
      initialStops.length,
    );
  }
  return best.stops;
}

/**
 * The positions to hand off for `leg`, with its waypoints moved onto the roads that a fastest route
 * would skip. The destination and the required stops stay, so refined and unrefined legs join up.
 * Only a route that came from the router is sent to it. A failure of the router keeps the planned stops.
 */
export async function refineLeg(
  leg: Leg,
  context: RefinementContext,
): Promise<Coordinate[]> {
  if (!isGeneratedSource(context.route.source) || leg.stops.length === 1) {
    return leg.stops.map(({ position }) => position);
  }

  const line = measureLine(sliceLine(context.line, leg.startM, leg.endM));
  const legStops = leg.stops.map((stop, index) => {
    const isDestination = index === leg.stops.length - 1;
    return isDestination
      ? { position: stop.position, distanceM: line.lengthM, isRequired: true }
      : {
          ...stop,
          distanceM: Math.min(stop.distanceM - leg.startM, line.lengthM),
        };
  });
  const originStops =
    legStops[0].distanceM === 0 && legStops[0].isRequired
      ? []
      : [{ position: line.vertices[0], distanceM: 0, isRequired: true }];

  const stops = await searchStops(line, [...originStops, ...legStops], context);
  return stops.slice(originStops.length).map(({ position }) => position);
}
