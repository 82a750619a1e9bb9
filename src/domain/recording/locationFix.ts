import {
  isValidCoordinate,
  normalizeDegrees,
  type Coordinate,
} from 'domain/geometry/coordinate';
import {
  measureDistanceM,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
} from 'domain/geometry/geodesy';
import type { SampleInterval } from 'domain/settings/settings';

import type { TrackPoint } from './drive';

const MAX_ACCURACY_M = 50;

/** A position as the location provider reports it, before any check. */
export interface LocationFix extends Coordinate {
  /** Epoch milliseconds; fractional on iOS. */
  t: number;
  /** Above sea level; null when unknown. */
  altM: number | null;
  /** Negative when unknown. Android also reports 0 when unknown. */
  speedMs: number;
  /** Not positive when the position is invalid or its accuracy is unknown. */
  accM: number;
}

/** An accepted fix, with its position and speed still as reported. */
export type Sample = LocationFix & Pick<TrackPoint, 'segmentIndex'>;

export function isAccurateFix(fix: LocationFix): boolean {
  return isValidCoordinate(fix) && fix.accM > 0 && fix.accM <= MAX_ACCURACY_M;
}

/**
 * iOS ignores the requested interval, so it is applied by timestamp. The tolerance accepts a fix
 * that is slightly early, and stays under a second so that fixes at 1 Hz keep the exact interval.
 */
export function isSampleDue(
  elapsedMs: number,
  sampleSec: SampleInterval,
): boolean {
  const intervalMs = sampleSec * 1000;
  return elapsedMs >= intervalMs - Math.min(intervalMs * 0.2, 800);
}

export function measureIntervalS(from: LocationFix, to: LocationFix): number {
  return (to.t - from.t) / 1000;
}

/** The straight-line speed between two fixes, whatever speed they report. */
export function deriveSpeedMs(from: LocationFix, to: LocationFix): number {
  return measureDistanceM(from, to) / measureIntervalS(from, to);
}

export interface Vector {
  east: number;
  north: number;
}

/** In metres, in the tangent plane at `from`. */
export function measureDisplacement(from: Coordinate, to: Coordinate): Vector {
  return {
    east:
      normalizeDegrees(to.lng - from.lng) *
      Math.cos(from.lat * RADIANS_PER_DEGREE) *
      METERS_PER_DEGREE,
    north: (to.lat - from.lat) * METERS_PER_DEGREE,
  };
}
