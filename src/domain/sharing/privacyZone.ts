import { normalizeDegrees, type Coordinate } from 'domain/geometry/coordinate';
import {
  interpolateCoordinate,
  measureDistanceM,
  METERS_PER_DEGREE,
  offsetCoordinate,
  RADIANS_PER_DEGREE,
} from 'domain/geometry/geodesy';

import type { SharedRoute } from './routeLink';

export const PRIVACY_ZONE_RADIUS_M = 500;
const MAX_CENTER_OFFSET_M = 200;

/**
 * Two random numbers in [0, 1) that move the zone's centre away from the start. They must stay the same
 * from link to link: the average of many different zones would reveal the start.
 */
export interface PrivacyZoneOffset {
  bearingFraction: number;
  areaFraction: number;
}

/** The fractions of an edge at which its infinite line enters and leaves the zone. */
interface Crossing {
  entry: number;
  exit: number;
}

/** Intersects an edge with the zone in the tangent plane at `center`. Null when the edge stays outside. */
function findCrossing(
  center: Coordinate,
  from: Coordinate,
  to: Coordinate,
): Crossing | null {
  const radius = PRIVACY_ZONE_RADIUS_M / METERS_PER_DEGREE;
  const fromY = from.lat - center.lat;
  const toY = to.lat - center.lat;
  if ((fromY > radius && toY > radius) || (fromY < -radius && toY < -radius)) {
    return null;
  }

  const lngScale = Math.cos(center.lat * RADIANS_PER_DEGREE);
  const fromX = normalizeDegrees(from.lng - center.lng) * lngScale;
  const edgeX = normalizeDegrees(to.lng - from.lng) * lngScale;
  const edgeY = toY - fromY;
  const lengthSquared = edgeX * edgeX + edgeY * edgeY;
  const clearance = fromX * fromX + fromY * fromY - radius * radius;
  if (lengthSquared === 0) return clearance < 0 ? { entry: 0, exit: 1 } : null;

  const nearest = -(fromX * edgeX + fromY * edgeY) / lengthSquared;
  const halfChordSquared = nearest * nearest - clearance / lengthSquared;
  if (halfChordSquared <= 0) return null;
  const entry = nearest - Math.sqrt(halfChordSquared);
  const exit = nearest + Math.sqrt(halfChordSquared);
  return entry < 1 && exit > 0 ? { entry, exit } : null;
}

function removeZone(
  line: readonly Coordinate[],
  center: Coordinate,
): { parts: Coordinate[][]; removedM: number } {
  let removedM = 0;
  let part = line.slice(0, 1);
  const parts = [part];
  for (let index = 1; index < line.length; index++) {
    const from = line[index - 1];
    const to = line[index];
    const crossing = findCrossing(center, from, to);
    if (crossing) {
      const { entry, exit } = crossing;
      removedM +=
        (Math.min(exit, 1) - Math.max(entry, 0)) * measureDistanceM(from, to);
      if (entry > 0) part.push(interpolateCoordinate(from, to, entry));
      part = exit < 1 ? [interpolateCoordinate(from, to, exit)] : [];
      parts.push(part);
    }
    part.push(to);
  }
  // Each vertex inside the zone is left alone in its part.
  return { parts: parts.filter(({ length }) => length > 1), removedM };
}

/**
 * Removes every part of `route` inside the zone around its start, later passes included, and shortens the figures.
 * @returns Null when the whole route is inside the zone.
 */
export function hideRouteStart(
  route: SharedRoute,
  offset: PrivacyZoneOffset,
): SharedRoute | null {
  const center = offsetCoordinate(
    route.segments[0][0],
    offset.bearingFraction * 360,
    Math.sqrt(offset.areaFraction) * MAX_CENTER_OFFSET_M,
  );
  const results = route.segments.map((line) => removeZone(line, center));
  const segments = results.flatMap(({ parts }) => parts);
  const keptM = results.reduce(
    (distanceM, { removedM }) => distanceM - removedM,
    route.distanceM,
  );
  if (segments.length === 0 || keptM <= 0) return null;

  return {
    name: route.name,
    segments,
    distanceM: Math.round(keptM),
    durationS:
      route.durationS === null
        ? null
        : Math.round((route.durationS * keptM) / route.distanceM),
  };
}
