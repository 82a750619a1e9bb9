import type { Coordinate } from 'domain/geometry/coordinate';
import { measureDistanceM } from 'domain/geometry/geodesy';
import { encodePath } from 'domain/geometry/polyline';

import type { Route } from './route';

/** A line whose ends are this close is a loop. */
const MAX_LOOP_GAP_M = 200;

type RouteSummary = Pick<
  Route,
  | 'id'
  | 'name'
  | 'createdAt'
  | 'source'
  | 'isStartPrivate'
  | 'distanceM'
  | 'durationS'
>;

/**
 * Creates a route that the generator did not make: from a GPX file, a link or a drive.
 * @param segments At least one position in total.
 */
export function createRouteFromPath(
  segments: readonly (readonly Coordinate[])[],
  summary: RouteSummary,
): Route {
  const line = segments.flat();
  const first = line[0];
  const last = line[line.length - 1];
  const isLoop = measureDistanceM(first, last) <= MAX_LOOP_GAP_M;
  return {
    ...summary,
    ...encodePath(segments),
    start: { lat: first.lat, lng: first.lng },
    finish: isLoop ? null : { lat: last.lat, lng: last.lng },
    via: [],
    targetKm: null,
    twist: null,
    scenic: false,
    avoidMotorways: false,
    avoidTolls: false,
    fewerBumps: false,
    bumps: null,
    viewpointNames: [],
    roadId: null,
  };
}
