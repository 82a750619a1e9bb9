import type { BoundingBox } from 'domain/geometry/boundingBox';
import type { Coordinate } from 'domain/geometry/coordinate';
import type { BumpSource } from 'services/interfaces/bumpSource';

/** About three bumps per square kilometre, so a 60 km route passes within 15 m of about five. */
const GRID_DEGREES = 0.0065;

function listGridValues(min: number, max: number): number[] {
  const firstIndex = Math.ceil(min / GRID_DEGREES);
  const valueCount = Math.floor(max / GRID_DEGREES) - firstIndex + 1;
  return Array.from(
    { length: valueCount },
    (_value, index) => (firstIndex + index) * GRID_DEGREES,
  );
}

function listBumps({ south, west, north, east }: BoundingBox): Coordinate[] {
  const longitudes = listGridValues(west, east);
  return listGridValues(south, north).flatMap((lat) =>
    longitudes.map((lng) => ({ lat, lng })),
  );
}

/** A fixed worldwide grid of bumps. As with Overpass, most of those returned are not on the route. */
export function createFakeBumpSource(): BumpSource {
  return { near: async (boxes) => boxes.flatMap(listBumps) };
}
