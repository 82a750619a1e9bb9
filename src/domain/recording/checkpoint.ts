import type { SampleInterval } from 'domain/settings/settings';

import type { TrackPoint } from './drive';
import { createDriveClock, type DriveClock } from './driveClock';
import {
  isAccurateFix,
  isSampleDue,
  type LocationFix,
  type Sample,
} from './locationFix';
import {
  addSample,
  createTrackBuilder,
  flushTrackBuilder,
  MAX_GAP_MS,
  type TrackBuilder,
} from './trackBuilder';

/** A fix dated further ahead of the clock is false. The margin allows for a wrongly set clock. */
const MAX_CLOCK_ERROR_MS = 24 * 60 * 60_000;

/** A stretch of recorded time between pauses, in epoch milliseconds. */
interface Period {
  startMs: number;
  /** Null while it runs. */
  endMs: number | null;
}

/** All that a new process needs to continue a drive without reading its points. */
export interface Checkpoint {
  sampleSec: SampleInterval;
  /** Every other time in the checkpoint, and every sample's, is by this clock. */
  driveClock: DriveClock;
  periods: Period[];
  /** The most recorded time that the drive may have; null without a limit. */
  limitMs: number | null;
  hasWarnedOfLimit: boolean;
  builder: TrackBuilder;
}

/** What an update adds to the drive. */
export interface TrackChange {
  /** To be stored. */
  samples: Sample[];
  /** To be drawn. */
  points: TrackPoint[];
}

export function createCheckpoint(
  startMs: number,
  sampleSec: SampleInterval,
  limitMs: number | null,
): Checkpoint {
  return {
    sampleSec,
    driveClock: createDriveClock(startMs),
    periods: [{ startMs, endMs: null }],
    limitMs,
    hasWarnedOfLimit: false,
    builder: createTrackBuilder(),
  };
}

function getLastPeriod({ periods }: Checkpoint): Period {
  return periods[periods.length - 1];
}

export interface RecordedTime {
  completedMs: number;
  /** Null while no period runs. */
  runningSinceMs: number | null;
}

export function getRecordedTime(checkpoint: Checkpoint): RecordedTime {
  const lastPeriod = getLastPeriod(checkpoint);
  return {
    completedMs: checkpoint.periods.reduce(
      (totalMs, { startMs, endMs }) => totalMs + (endMs ?? startMs) - startMs,
      0,
    ),
    runningSinceMs: lastPeriod.endMs === null ? lastPeriod.startMs : null,
  };
}

/** Recorded time without pauses. It comes from timestamps because timers stop in the background. */
export function measureElapsedMs(
  { completedMs, runningSinceMs }: RecordedTime,
  nowMs: number,
): number {
  return completedMs + Math.max(0, nowMs - (runningSinceMs ?? nowMs));
}

/** When the drive reaches its limit; Infinity without a limit or while no period runs. */
export function getLimitTimeMs(checkpoint: Checkpoint): number {
  const { completedMs, runningSinceMs } = getRecordedTime(checkpoint);
  return checkpoint.limitMs === null || runningSinceMs === null
    ? Infinity
    : runningSinceMs + checkpoint.limitMs - completedMs;
}

/** The last time at which the drive is known to have been recording. */
export function getLastActivityMs(checkpoint: Checkpoint): number {
  const { startMs, endMs } = getLastPeriod(checkpoint);
  return endMs ?? Math.max(startMs, checkpoint.builder.lastSample?.t ?? 0);
}

/** Ends the running period, if any, and returns the points that the filters still held. */
export function closePeriod(
  checkpoint: Checkpoint,
  endMs: number,
): TrackPoint[] {
  getLastPeriod(checkpoint).endMs ??= Math.min(
    Math.max(endMs, getLastActivityMs(checkpoint)),
    getLimitTimeMs(checkpoint),
  );
  return flushTrackBuilder(checkpoint.builder);
}

/** Starts a period unless one is running. */
export function openPeriod(checkpoint: Checkpoint, startMs: number): void {
  if (getLastPeriod(checkpoint).endMs === null) return;
  checkpoint.periods.push({ startMs, endMs: null });
}

/** Null for a fix that is inaccurate, or dated outside the recorded time. */
function toSample(
  checkpoint: Checkpoint,
  fix: LocationFix,
  nowMs: number,
): Sample | null {
  const t = Math.round(fix.t);
  const latestMs = Math.min(
    getLimitTimeMs(checkpoint),
    nowMs + MAX_CLOCK_ERROR_MS,
  );
  const segmentIndex = checkpoint.periods.findLastIndex(
    ({ startMs, endMs }) => t >= startMs && t <= (endMs ?? latestMs),
  );
  if (segmentIndex < 0 || !isAccurateFix(fix)) return null;
  return {
    t,
    segmentIndex,
    lat: fix.lat,
    lng: fix.lng,
    altM: Number.isFinite(fix.altM) ? fix.altM : null,
    speedMs: Number.isFinite(fix.speedMs) ? fix.speedMs : -1,
    accM: fix.accM,
  };
}

/**
 * Updates `checkpoint` with a batch in any order. A fix older than the newest sample is stored
 * but not added to the running totals; finishing recomputes them from all samples.
 */
export function addFixes(
  checkpoint: Checkpoint,
  fixes: readonly LocationFix[],
  nowMs: number,
): TrackChange {
  const { builder, sampleSec } = checkpoint;
  const candidates = fixes
    .flatMap((fix) => toSample(checkpoint, fix, nowMs) ?? [])
    .sort((first, second) => first.t - second.t);

  const change: TrackChange = { samples: [], points: [] };
  for (const sample of candidates) {
    const elapsedMs = sample.t - (builder.lastSample?.t ?? -Infinity);
    if (elapsedMs < 0) {
      change.samples.push(sample);
    } else if (isSampleDue(elapsedMs, sampleSec)) {
      change.samples.push(sample);
      for (const point of addSample(builder, sample)) change.points.push(point);
    }
  }
  return change;
}

/**
 * Call with the first fixes of a new process. When they follow a silence longer than any tunnel,
 * the app was not running, and the silence is not recorded time.
 */
export function skipInterruption(
  checkpoint: Checkpoint,
  fixes: readonly LocationFix[],
  nowMs: number,
): TrackPoint[] {
  const lastActivityMs = getLastActivityMs(checkpoint);
  const resumedMs = fixes.reduce(
    (earliestMs, { t }) =>
      t > lastActivityMs ? Math.min(earliestMs, Math.round(t)) : earliestMs,
    nowMs,
  );
  if (resumedMs - lastActivityMs <= MAX_GAP_MS) return [];
  const points = closePeriod(checkpoint, lastActivityMs);
  openPeriod(checkpoint, resumedMs);
  return points;
}
