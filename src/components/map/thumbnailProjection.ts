import { computeBoundingBox } from 'domain/geometry/boundingBox';
import type { Coordinate } from 'domain/geometry/coordinate';
import { RADIANS_PER_DEGREE } from 'domain/geometry/geodesy';

/** Share of the thumbnail's side that the path spans. */
const PATH_EXTENT = 0.74;

export interface ThumbnailProjection {
  projectPoint(coordinate: Coordinate): { x: number; y: number };
  /** The `points` attribute of an SVG polyline. */
  formatPoints(line: readonly Coordinate[]): string;
}

/** Fits `coordinates` into the centre of a square with sides of `size` points. */
export function createThumbnailProjection(
  coordinates: readonly Coordinate[],
  size: number,
): ThumbnailProjection {
  const { south, west, north, east } = computeBoundingBox(coordinates);
  const centerLat = (south + north) / 2;
  const centerLng = (west + east) / 2;
  const lngScale = Math.cos(centerLat * RADIANS_PER_DEGREE);
  const scale =
    (size * PATH_EXTENT) /
    Math.max(north - south, (east - west) * lngScale, Number.EPSILON);

  const projectPoint: ThumbnailProjection['projectPoint'] = ({ lat, lng }) => ({
    x: size / 2 + (lng - centerLng) * lngScale * scale,
    y: size / 2 - (lat - centerLat) * scale,
  });
  return {
    projectPoint,
    formatPoints: (line) =>
      line
        .map(projectPoint)
        .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
        .join(' '),
  };
}
