import type { Coordinate } from './coordinate';
import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from './geodesy';

export interface BoundingBox {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** @param coordinates At least one position. */
export function computeBoundingBox(
  coordinates: readonly Coordinate[],
): BoundingBox {
  const box = { south: 90, west: 180, north: -90, east: -180 };
  for (const { lat, lng } of coordinates) {
    if (lat < box.south) box.south = lat;
    if (lat > box.north) box.north = lat;
    if (lng < box.west) box.west = lng;
    if (lng > box.east) box.east = lng;
  }
  return box;
}

/** Extends every side by at least `paddingM`. */
export function padBoundingBox(
  box: BoundingBox,
  paddingM: number,
): BoundingBox {
  const latPadding = paddingM / METERS_PER_DEGREE;
  const extremeLat = Math.max(Math.abs(box.south), Math.abs(box.north));
  const lngPadding = latPadding / Math.cos(extremeLat * RADIANS_PER_DEGREE);
  return {
    south: Math.max(-90, box.south - latPadding),
    west: Math.max(-180, box.west - lngPadding),
    north: Math.min(90, box.north + latPadding),
    east: Math.min(180, box.east + lngPadding),
  };
}
