import { normalizeDegrees, type Coordinate } from './coordinate';

export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Great-circle distance by the haversine formula. */
export function measureDistanceM(from: Coordinate, to: Coordinate): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const haversine =
    latSine * latSine +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      lngSine *
      lngSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Initial bearing in degrees clockwise from north, in [0, 360). */
export function measureBearing(from: Coordinate, to: Coordinate): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const lngDelta = (to.lng - from.lng) * RADIANS_PER_DEGREE;
  const east = Math.sin(lngDelta) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) -
    Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lngDelta);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

/** The position `distanceM` from `origin` along the great circle on `bearing`. */
export function offsetCoordinate(
  origin: Coordinate,
  bearing: number,
  distanceM: number,
): Coordinate {
  const arc = distanceM / EARTH_RADIUS_M;
  const direction = bearing * RADIANS_PER_DEGREE;
  const originLat = origin.lat * RADIANS_PER_DEGREE;
  const lat = Math.asin(
    Math.sin(originLat) * Math.cos(arc) +
      Math.cos(originLat) * Math.sin(arc) * Math.cos(direction),
  );
  const lngDelta = Math.atan2(
    Math.sin(direction) * Math.sin(arc) * Math.cos(originLat),
    Math.cos(arc) - Math.sin(originLat) * Math.sin(lat),
  );
  return {
    lat: lat / RADIANS_PER_DEGREE,
    lng: normalizeDegrees(origin.lng + lngDelta / RADIANS_PER_DEGREE),
  };
}

/** Linear interpolation, accurate for the short edges of a road line. */
export function interpolateCoordinate(
  from: Coordinate,
  to: Coordinate,
  fraction: number,
): Coordinate {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lng: normalizeDegrees(
      from.lng + normalizeDegrees(to.lng - from.lng) * fraction,
    ),
  };
}

export interface EdgeProjection {
  /** Position of the nearest point on the edge: 0 at `from`, 1 at `to`. */
  fraction: number;
  distanceM: number;
}

/** Finds the point of an edge nearest to `position`, in the tangent plane at `position`. */
export function projectOntoEdge(
  position: Coordinate,
  from: Coordinate,
  to: Coordinate,
): EdgeProjection {
  const lngScale = Math.cos(position.lat * RADIANS_PER_DEGREE);
  const fromX = normalizeDegrees(from.lng - position.lng) * lngScale;
  const fromY = from.lat - position.lat;
  const edgeX = normalizeDegrees(to.lng - from.lng) * lngScale;
  const edgeY = to.lat - from.lat;
  const lengthSquared = edgeX * edgeX + edgeY * edgeY;
  const fraction =
    lengthSquared === 0
      ? 0
      : Math.max(
          0,
          Math.min(1, -(fromX * edgeX + fromY * edgeY) / lengthSquared),
        );
  const x = fromX + edgeX * fraction;
  const y = fromY + edgeY * fraction;
  return { fraction, distanceM: Math.sqrt(x * x + y * y) * METERS_PER_DEGREE };
}
