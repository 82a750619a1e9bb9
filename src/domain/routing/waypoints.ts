import { normalizeDegrees, type Coordinate } from 'domain/geometry/coordinate';
import {
  interpolateCoordinate,
  measureBearing,
  measureDistanceM,
  offsetCoordinate,
} from 'domain/geometry/geodesy';
import { measureLineLengthM } from 'domain/geometry/line';

import type { Random } from './random';
import type { Twistiness, Viewpoint } from './routePlan';
import type { RequestPoint } from './routeRequest';

export const MAX_WAYPOINT_COUNT = 7;
const MAX_NUDGE_DISTANCE_M = 5000;

/** The greatest displacement of a waypoint, as a fraction of the polygon's radius. */
const BASE_JITTER = 0.15;
const JITTER_PER_TWIST = 0.05;
const BISECTION_STEP_COUNT = 14;

export interface DetourShape {
  /** Direction from the direct line to the far side of the polygon. */
  bearing: number;
  /** Length that the polygon adds to the straight line between its ends. */
  extraM: number;
}

/**
 * Places 2 + twist jittered waypoints on a polygon from `from` to `to`. Where the two coincide it
 * is inscribed in a circle through them; otherwise that circle is drawn out along the direct line.
 */
export function placeWaypoints(
  from: Coordinate,
  to: Coordinate,
  { bearing, extraM }: DetourShape,
  twist: Twistiness,
  random: Random,
): Coordinate[] {
  const directM = measureDistanceM(from, to);
  const directBearing = directM > 0 ? measureBearing(from, to) : random() * 360;
  // The polygon first moves away from `to`, so that it does not cross itself.
  const rotation = normalizeDegrees(directBearing - bearing) >= 0 ? 1 : -1;
  const waypointCount = 2 + twist;
  const corners = Array.from({ length: waypointCount }, (_value, index) => ({
    fraction: (index + 1) / (waypointCount + 1),
    jitterBearing: random() * 360,
    jitter: random() * (BASE_JITTER + JITTER_PER_TWIST * twist),
  }));

  const placeOnRadius = (radiusM: number): Coordinate[] =>
    corners.map(({ fraction, jitterBearing, jitter }) => {
      const corner = offsetCoordinate(
        interpolateCoordinate(from, to, fraction),
        bearing + rotation * 180 * (fraction - 0.5),
        2 * radiusM * Math.sin(Math.PI * fraction),
      );
      return offsetCoordinate(corner, jitterBearing, jitter * radiusM);
    });

  let lowM = 0;
  let highM = directM + extraM;
  for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
    const radiusM = (lowM + highM) / 2;
    const lengthM = measureLineLengthM([from, ...placeOnRadius(radiusM), to]);
    if (lengthM < directM + extraM) lowM = radiusM;
    else highM = radiusM;
  }
  return placeOnRadius(highM);
}

/** Moves each waypoint to the nearest viewpoint within 5 km that no earlier waypoint has taken. */
export function nudgeToViewpoints(
  waypoints: readonly Coordinate[],
  viewpoints: readonly Viewpoint[],
): RequestPoint[] {
  const available = new Set(viewpoints);
  return waypoints.map((waypoint) => {
    let nearest: Viewpoint | undefined;
    let nearestM = MAX_NUDGE_DISTANCE_M;
    for (const viewpoint of available) {
      const distanceM = measureDistanceM(waypoint, viewpoint);
      if (distanceM <= nearestM) [nearest, nearestM] = [viewpoint, distanceM];
    }
    if (!nearest) return { ...waypoint, role: 'waypoint' };
    available.delete(nearest);
    return { lat: nearest.lat, lng: nearest.lng, role: 'viewpoint' };
  });
}
