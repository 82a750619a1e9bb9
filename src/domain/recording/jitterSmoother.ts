import type { Coordinate } from 'domain/geometry/coordinate';
import { measureDistanceM } from 'domain/geometry/geodesy';

import type { TrackPoint } from './drive';

/** Five points at 1 Hz. Over a longer time a cubic no longer follows a hairpin. */
const MAX_WINDOW_MS = 4500;
/** A track has jitter when most of its points lie further than this from their fit. */
const MIN_JITTER_M = 0.5;
const MAX_PROBE_COUNT = 1000;
/** A fit further away than this many times the accuracy comes from a jump and not from jitter. */
const MAX_SHIFT_FACTOR = 3;

/** The centre of the least-squares cubic through five evenly spaced values (Savitzky-Golay). */
function fitCenter(window: readonly TrackPoint[], axis: 'lat' | 'lng'): number {
  return (
    (17 * window[2][axis] +
      12 * (window[1][axis] + window[3][axis]) -
      3 * (window[0][axis] + window[4][axis])) /
    35
  );
}

/** Null unless the two points on each side were driven through without a stop, a gap or a jump. */
function fitPosition(
  points: readonly TrackPoint[],
  index: number,
): Coordinate | null {
  if (index < 2 || index >= points.length - 2) return null;
  const window = points.slice(index - 2, index + 3);
  const isDriven =
    window[4].t - window[0].t <= MAX_WINDOW_MS &&
    // A stop and the start of a segment have no speed.
    window.findLastIndex(({ speedMs }) => speedMs === 0) <= 0;
  if (!isDriven) return null;
  const point = points[index];
  const position = {
    lat: fitCenter(window, 'lat'),
    lng: fitCenter(window, 'lng'),
  };
  return measureDistanceM(point, position) <= MAX_SHIFT_FACTOR * point.accM
    ? position
    : null;
}

/** Whether error that changes with every fix makes the track zigzag, which lengthens it. */
export function hasJitter(points: readonly TrackPoint[]): boolean {
  const shiftsM: number[] = [];
  const stride = Math.ceil(points.length / MAX_PROBE_COUNT);
  for (let index = 0; index < points.length; index += stride) {
    const position = fitPosition(points, index);
    if (position) shiftsM.push(measureDistanceM(points[index], position));
  }
  return (
    shiftsM.filter((shiftM) => shiftM > MIN_JITTER_M).length >
    shiftsM.length / 2
  );
}

export function smoothJitter(points: readonly TrackPoint[]): TrackPoint[] {
  return points.map((point, index) => ({
    ...point,
    ...fitPosition(points, index),
  }));
}
