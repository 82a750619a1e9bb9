import type { TrackPoint } from './drive';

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
