import { measureDistanceM } from 'domain/geometry/geodesy';

import { measureIntervalS, type Sample } from './locationFix';

const MIN_ASCENT_STEP_M = 3;
const SMOOTHING_TIME_CONSTANT_S = 3;
/** Height error wanders with time and a road's height with distance, so slow traffic needs more smoothing. */
const SMOOTHING_DISTANCE_M = 60;
/** An altitude is false when it differs by more than this error plus the steepest grade. */
const MAX_ALTITUDE_ERROR_M = 20;
const MAX_GRADE = 0.3;
/** After this many false altitudes in a row, the receiver has changed its level. */
const MAX_REJECTED_COUNT = 3;

interface AltitudeLevel {
  /** The last sample with a plausible altitude. */
  sample: Sample;
  altM: number;
  /** `altM` smoothed over time. */
  recentM: number;
  /** `recentM` smoothed over distance. */
  smoothedM: number;
  /** Ascent is measured from here; it moves with every change above MIN_ASCENT_STEP_M. */
  referenceM: number;
  /** The change of `recentM` since the position last changed. */
  parkedChangeM: number;
}

export interface AscentEstimator {
  level: AltitudeLevel | null;
  rejectedCount: number;
}

export interface AscentEstimate {
  /** Null when unknown or false. */
  altM: number | null;
  addedAscentM: number;
}

export function createAscentEstimator(): AscentEstimator {
  return { level: null, rejectedCount: 0 };
}

/** The weight of a new value in exponential smoothing, `step` after the previous one. */
function getSmoothingWeight(step: number, scale: number): number {
  return 1 - Math.exp(-step / scale);
}

function moveReference(level: AltitudeLevel, altitudeM: number): number {
  const changeM = altitudeM - level.referenceM;
  if (Math.abs(changeM) <= MIN_ASCENT_STEP_M) return 0;
  level.referenceM = altitudeM;
  return Math.max(0, changeM);
}

/** The change during a stop is drift, except for what a crawl of `edgeM` can have climbed. */
function discardParkedDrift(level: AltitudeLevel, edgeM: number): void {
  const driftM =
    Math.sign(level.parkedChangeM) *
    Math.max(0, Math.abs(level.parkedChangeM) - MAX_GRADE * edgeM);
  level.smoothedM += driftM;
  level.referenceM += driftM;
  level.parkedChangeM = 0;
}

/** Updates `estimator` with the next sample of a segment, `edgeM` from the previous one. */
export function estimateAscent(
  estimator: AscentEstimator,
  sample: Sample,
  edgeM: number,
): AscentEstimate {
  const { altM } = sample;
  const { level } = estimator;
  if (altM === null) return { altM, addedAscentM: 0 };

  if (!level || estimator.rejectedCount >= MAX_REJECTED_COUNT) {
    estimator.level = {
      sample,
      altM,
      recentM: altM,
      smoothedM: altM,
      referenceM: altM,
      parkedChangeM: 0,
    };
    estimator.rejectedCount = 0;
    return { altM, addedAscentM: 0 };
  }

  const distanceM = measureDistanceM(level.sample, sample);
  const maxChangeM = MAX_ALTITUDE_ERROR_M + MAX_GRADE * distanceM;
  if (Math.abs(altM - level.altM) > maxChangeM) {
    estimator.rejectedCount++;
    return { altM: null, addedAscentM: 0 };
  }

  const changeM =
    (altM - level.recentM) *
    getSmoothingWeight(
      measureIntervalS(level.sample, sample),
      SMOOTHING_TIME_CONSTANT_S,
    );
  level.recentM += changeM;
  level.sample = sample;
  level.altM = altM;
  estimator.rejectedCount = 0;
  if (edgeM === 0) {
    level.parkedChangeM += changeM;
    return { altM, addedAscentM: 0 };
  }
  discardParkedDrift(level, edgeM);
  level.smoothedM +=
    (level.recentM - level.smoothedM) *
    getSmoothingWeight(distanceM, SMOOTHING_DISTANCE_M);
  return { altM, addedAscentM: moveReference(level, level.smoothedM) };
}

/** The ascent that smoothing still owes when a segment ends during a climb. */
export function flushAscentEstimator({ level }: AscentEstimator): number {
  if (!level || level.smoothedM < level.referenceM) return 0;
  const { altM, recentM, parkedChangeM } = level;
  return moveReference(
    level,
    parkedChangeM === 0 ? altM : recentM - parkedChangeM,
  );
}
