import type { Coordinate } from 'domain/geometry/coordinate';
import {
  interpolateCoordinate,
  measureDistanceM,
} from 'domain/geometry/geodesy';

import {
  deriveSpeedMs,
  measureDisplacement,
  measureIntervalS,
  type Sample,
} from './locationFix';

export const MIN_MOVING_SPEED_MS = 1;

/** How long samples stay held, so that a departure can be dated back. */
const MAX_HOLD_S = 20;
/** The centre of a stop follows slow drift with this time constant. */
const CENTER_TIME_CONSTANT_S = 30;
/** This far beyond the drift radius, even a crawl below the moving speed is travel. */
const MAX_CRAWL_M = 100;
const MIN_ACCURACY_M = 4;
/** After this many moving samples, the measured jitter can shrink the drift radius. */
const MIN_HOP_SAMPLE_COUNT = 3;
const JITTER_WEIGHT = 0.1;
/** Drift accumulates to at most about this many times the jitter. */
const DRIFT_TO_JITTER_RATIO = 15;

interface Stop {
  /** Where the vehicle stopped. Every sample of the stop is moved here. */
  anchor: Coordinate;
  center: Coordinate;
  /** The last released sample, with its reported position. */
  released: Sample;
  held: Sample[];
}

/** Pins the samples of a stop to one position, so that drift adds no distance to the stored track. */
export interface StopFilter {
  previous: Sample | null;
  beforePrevious: Sample | null;
  /** Consecutive samples that looked like movement. */
  movingCount: number;
  /** The running mean distance between consecutive parked samples. It starts at the accuracy. */
  jitterM: number;
  stop: Stop | null;
}

export interface ClassifiedSample {
  sample: Sample;
  /** Whether the time since the previous sample is moving time. */
  isMoving: boolean;
}

export function createStopFilter(): StopFilter {
  return {
    previous: null,
    beforePrevious: null,
    movingCount: 0,
    jitterM: 0,
    stop: null,
  };
}

/** How far a parked position can wander. It takes less to confirm a reported speed than to refute one. */
function getDriftRadiusM({ speedMs, accM }: Sample): number {
  const accuracyM = Math.max(accM, MIN_ACCURACY_M);
  if (speedMs > MIN_MOVING_SPEED_MS) return accuracyM;
  return accuracyM * (speedMs < 0 ? 3 : 5);
}

/** A steady receiver shows a hop in a traffic queue that is shorter than its stated accuracy. */
function getDepartureRadiusM(
  { movingCount, jitterM }: StopFilter,
  sample: Sample,
): number {
  const radiusM = getDriftRadiusM(sample);
  return movingCount >= MIN_HOP_SAMPLE_COUNT && sample.speedMs !== 0
    ? Math.min(radiusM, MIN_ACCURACY_M + DRIFT_TO_JITTER_RATIO * jitterM)
    : radiusM;
}

function looksLikeMovement(
  { previous, beforePrevious }: StopFilter,
  sample: Sample,
): boolean {
  if (!previous) return false;
  if (sample.speedMs > 0) return sample.speedMs > MIN_MOVING_SPEED_MS;
  if (deriveSpeedMs(previous, sample) <= MIN_MOVING_SPEED_MS) return false;
  if (
    !beforePrevious ||
    measureDistanceM(previous, sample) > getDriftRadiusM(sample)
  ) {
    return true;
  }
  // Drift keeps reversing; a vehicle does not.
  const first = measureDisplacement(beforePrevious, previous);
  const second = measureDisplacement(previous, sample);
  return first.east * second.east + first.north * second.north >= 0;
}

function pinSample({ anchor }: Stop, sample: Sample): ClassifiedSample {
  return {
    sample: { ...sample, lat: anchor.lat, lng: anchor.lng },
    isMoving: false,
  };
}

/**
 * Releases a stop whose last held sample has left it. Movement began at the sample from which
 * the vehicle gained most on one that travels at the moving speed.
 */
function releaseDeparture(stop: Stop): ClassifiedSample[] {
  const exit = stop.held[stop.held.length - 1];
  const measureGainM = (origin: Sample): number =>
    measureDistanceM(origin, exit) -
    MIN_MOVING_SPEED_MS * measureIntervalS(origin, exit);
  const departure = stop.held.reduce(
    (best, sample) =>
      measureGainM(sample) > measureGainM(best) ? sample : best,
    stop.released,
  );
  return stop.held.map((sample) =>
    sample.t > departure.t || sample === exit
      ? { sample, isMoving: sample.t > departure.t }
      : pinSample(stop, sample),
  );
}

function holdSample(
  filter: StopFilter,
  stop: Stop,
  sample: Sample,
  intervalS: number,
): ClassifiedSample[] {
  stop.held.push(sample);
  const radiusM = getDepartureRadiusM(filter, sample);
  if (
    (filter.movingCount >= 2 &&
      measureDistanceM(stop.center, sample) > radiusM) ||
    measureDistanceM(stop.anchor, sample) > radiusM + MAX_CRAWL_M
  ) {
    filter.stop = null;
    return releaseDeparture(stop);
  }

  stop.center = interpolateCoordinate(
    stop.center,
    sample,
    Math.min(intervalS / CENTER_TIME_CONSTANT_S, 0.2),
  );
  const expiredCount = stop.held.findIndex(
    (held) => measureIntervalS(held, sample) <= MAX_HOLD_S,
  );
  const expired = stop.held.splice(0, expiredCount);
  stop.released = expired.at(-1) ?? stop.released;
  return expired.map((held) => pinSample(stop, held));
}

function createStop(sample: Sample): Stop {
  const position = { lat: sample.lat, lng: sample.lng };
  return { anchor: position, center: position, released: sample, held: [] };
}

/** Updates `filter` and returns the samples that it releases. A segment begins with a stop. */
export function filterStop(
  filter: StopFilter,
  sample: Sample,
): ClassifiedSample[] {
  const { previous } = filter;
  const isMovement = looksLikeMovement(filter, sample);
  filter.movingCount = isMovement ? filter.movingCount + 1 : 0;
  filter.beforePrevious = previous;
  filter.previous = sample;

  if (!previous) {
    filter.stop = createStop(sample);
    filter.jitterM = sample.accM;
    return [{ sample, isMoving: false }];
  }
  // After a long gap, the speed at its end does not say whether the gap was driven.
  const intervalS = measureIntervalS(previous, sample);
  const isParkedGap =
    intervalS > MAX_HOLD_S &&
    deriveSpeedMs(previous, sample) <= MIN_MOVING_SPEED_MS;
  if (!filter.stop && isMovement && !isParkedGap) {
    return [{ sample, isMoving: true }];
  }
  if (filter.stop && !isMovement) {
    filter.jitterM +=
      (measureDistanceM(previous, sample) - filter.jitterM) * JITTER_WEIGHT;
  }
  filter.stop ??= createStop(previous);
  return holdSample(filter, filter.stop, sample, intervalS);
}

/** Releases the held samples at the end of a segment, where no later sample can confirm a departure. */
export function flushStopFilter(filter: StopFilter): ClassifiedSample[] {
  const { stop, movingCount } = filter;
  const last = stop?.held.at(-1);
  if (!stop || !last) return [];
  return movingCount > 0 && measureDistanceM(stop.center, last) > last.accM
    ? releaseDeparture(stop)
    : stop.held.map((sample) => pinSample(stop, sample));
}
