import { measureDistanceM } from 'domain/geometry/geodesy';

import { measureIntervalS, type Sample } from './locationFix';

const MIN_ASCENT_STEP_M = 3;
const SMOOTHING_TIME_CONSTANT_S = 4;
/** An altitude is false when it differs by more than this error plus the steepest grade. */
const MAX_ALTITUDE_ERROR_M = 20;
const MAX_GRADE = 0.3;
/** After this many false altitudes in a row, the receiver has changed its level. */
const MAX_REJECTED_COUNT = 3;

interface AltitudeLevel {
  /** The last sample with a plausible altitude. */
  sample: Sample;
  altM: number;
  smoothedM: number;
  /** Ascent is measured from here; it moves with every change above MIN_ASCENT_STEP_M. */
  referenceM: number;
  /** The change of `smoothedM` since the position last changed. */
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

function moveReference(level: AltitudeLevel, altitudeM: number): number {
  const changeM = altitudeM - level.referenceM;
  if (Math.abs(changeM) <= MIN_ASCENT_STEP_M) return 0;
  level.referenceM = altitudeM;
  return Math.max(0, changeM);
}

/** The change during a stop is drift, except for what a crawl of `edgeM` can have climbed. */
function discardParkedDrift(level: AltitudeLevel, edgeM: number): void {
  const driftM = Math.abs(level.parkedChangeM) - MAX_GRADE * edgeM;
  if (driftM > 0) level.referenceM += Math.sign(level.parkedChangeM) * driftM;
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
      smoothedM: altM,
      referenceM: altM,
      parkedChangeM: 0,
    };
    estimator.rejectedCount = 0;
    return { altM, addedAscentM: 0 };
  }

  const maxChangeM =
    MAX_ALTITUDE_ERROR_M + MAX_GRADE * measureDistanceM(level.sample, sample);
  if (Math.abs(altM - level.altM) > maxChangeM) {
    estimator.rejectedCount++;
    return { altM: null, addedAscentM: 0 };
  }

  const weight =
    1 -
    Math.exp(
      -measureIntervalS(level.sample, sample) / SMOOTHING_TIME_CONSTANT_S,
    );
  const changeM = (altM - level.smoothedM) * weight;
  level.smoothedM += changeM;
  level.sample = sample;
  level.altM = altM;
  estimator.rejectedCount = 0;
  if (edgeM === 0) {
    level.parkedChangeM += changeM;
    return { altM, addedAscentM: 0 };
  }
  discardParkedDrift(level, edgeM);
  return { altM, addedAscentM: moveReference(level, level.smoothedM) };
}

/** The ascent that smoothing still owes when a segment ends during a climb. */
export function flushAscentEstimator({ level }: AscentEstimator): number {
  return level?.parkedChangeM === 0 && level.smoothedM >= level.referenceM
    ? moveReference(level, level.altM)
    : 0;
}
