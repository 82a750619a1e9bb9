import { MAX_SPEED_MS } from './jumpFilter';
import { deriveSpeedMs, measureIntervalS, type Sample } from './locationFix';

const WINDOW_S = 5;
const MIN_WINDOW_EDGE_COUNT = 3;
/** A longer edge is a gap in the signal, and says nothing about the top speed. */
const MAX_EDGE_S = 60;
const MAX_ACCELERATION_MS2 = 8;
/** A reported speed can exceed the speed between positions by this factor, plus the margin. */
const REPORTED_SPEED_FACTOR = 1.15;
const REPORTED_SPEED_MARGIN_MS = 2;
/** A peak can exceed the straight-line speed over the whole window by this factor. */
const PEAK_FACTOR = 1.05;

/** Checks reported speeds against the positions, and derives those that are unknown or false. */
export interface SpeedEstimator {
  /** The latest samples, and the speeds of the edges between them. */
  samples: Sample[];
  edgeSpeedsMs: number[];
  previousSpeedMs: number;
}

export interface SpeedEstimate {
  speedMs: number;
  /** The part of `speedMs` that is certain enough to count as a top speed. */
  confirmedSpeedMs: number;
}

export function createSpeedEstimator(): SpeedEstimator {
  return { samples: [], edgeSpeedsMs: [], previousSpeedMs: 0 };
}

function computeLowerMedian(values: readonly number[]): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  return sortedValues[(values.length - 1) >> 1];
}

function estimateFromWindow(
  { samples, edgeSpeedsMs, previousSpeedMs }: SpeedEstimator,
  sample: Sample,
  intervalS: number,
): SpeedEstimate {
  const medianMs = computeLowerMedian(edgeSpeedsMs);
  const positionSpeedMs = Math.max(
    medianMs,
    edgeSpeedsMs[edgeSpeedsMs.length - 1],
  );
  const reportedMs = sample.speedMs;
  const maxReportedMs = Math.min(
    positionSpeedMs * REPORTED_SPEED_FACTOR + REPORTED_SPEED_MARGIN_MS,
    previousSpeedMs + MAX_ACCELERATION_MS2 * intervalS,
  );
  if (reportedMs > 0 && reportedMs <= maxReportedMs) {
    return { speedMs: reportedMs, confirmedSpeedMs: reportedMs };
  }

  const speedMs = reportedMs > 0 ? Math.min(medianMs, reportedMs) : medianMs;
  const confirmedSpeedMs =
    edgeSpeedsMs.length < 2
      ? 0
      : Math.min(speedMs, deriveSpeedMs(samples[0], sample) * PEAK_FACTOR);
  return { speedMs, confirmedSpeedMs };
}

function restartWindow(
  estimator: SpeedEstimator,
  sample: Sample,
  speedMs: number,
): SpeedEstimate {
  estimator.samples = [sample];
  estimator.edgeSpeedsMs = [];
  estimator.previousSpeedMs = speedMs;
  return { speedMs, confirmedSpeedMs: 0 };
}

/** Updates `estimator` with the next sample of a segment. */
export function estimateSpeed(
  estimator: SpeedEstimator,
  sample: Sample,
  isMoving: boolean,
): SpeedEstimate {
  const { samples, edgeSpeedsMs } = estimator;
  const previous = samples.at(-1);
  if (!previous || !isMoving) return restartWindow(estimator, sample, 0);

  const intervalS = measureIntervalS(previous, sample);
  const edgeSpeedMs = deriveSpeedMs(previous, sample);
  if (edgeSpeedMs > MAX_SPEED_MS) {
    return restartWindow(estimator, sample, estimator.previousSpeedMs);
  }
  if (intervalS > MAX_EDGE_S) {
    return restartWindow(estimator, sample, edgeSpeedMs);
  }

  samples.push(sample);
  edgeSpeedsMs.push(edgeSpeedMs);
  while (
    edgeSpeedsMs.length > MIN_WINDOW_EDGE_COUNT &&
    Math.round(measureIntervalS(samples[1], sample)) >= WINDOW_S
  ) {
    samples.shift();
    edgeSpeedsMs.shift();
  }
  const estimate = estimateFromWindow(estimator, sample, intervalS);
  estimator.previousSpeedMs = estimate.speedMs;
  return estimate;
}
