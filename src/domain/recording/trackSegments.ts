import { encodePath, type EncodedPath } from 'domain/geometry/polyline';
import { simplifySegments } from 'domain/geometry/simplify';

import type { TrackPoint } from './drive';

const THUMBNAIL_VERTEX_COUNT = 80;

/** @param points In time order. */
export function splitIntoSegments(
  points: readonly TrackPoint[],
): TrackPoint[][] {
  const segments: TrackPoint[][] = [];
  points.forEach((point, index) => {
    if (point.segmentIndex !== points[index - 1]?.segmentIndex) {
      segments.push([]);
    }
    segments[segments.length - 1].push(point);
  });
  return segments;
}

export function createThumbnail(points: readonly TrackPoint[]): EncodedPath {
  return encodePath(
    simplifySegments(splitIntoSegments(points), THUMBNAIL_VERTEX_COUNT),
  );
}
