import type { Coordinate } from 'domain/geometry/coordinate';
import type { SampleInterval } from 'domain/settings/settings';

import {
  getLastActivityMs,
  getRecordedTime,
  measureElapsedMs,
  type Checkpoint,
  type RecordedTime,
} from './checkpoint';
import type { DriveState, DriveTotals } from './drive';
import { getClockOffsetMs } from './driveClock';
import { MIN_MOVING_SPEED_MS } from './stopFilter';

/** The signal counts as lost when a sample is this much overdue. */
const SIGNAL_TIMEOUT_MS = 8000;
/** The last point's speed stays current while the filters hold later samples for this long. */
const MAX_SPEED_AGE_MS = 2500;

export interface ActiveDrive {
  id: string;
  name: string;
  state: Exclude<DriveState, 'finished'>;
  checkpoint: Checkpoint;
}

/** What the Record screen and the lock screen show of the drive in progress. Its times are by the phone's clock. */
export interface RecordingSnapshot extends DriveTotals {
  driveId: string;
  name: string;
  state: ActiveDrive['state'];
  sampleSec: SampleInterval;
  recordedTime: RecordedTime;
  limitMs: number | null;
  lastSampleMs: number | null;
  position: Coordinate | null;
  speedMs: number;
  altM: number | null;
}

export type SignalState = 'searching' | 'good' | 'lost';

function getCurrentSpeedMs({ builder }: Checkpoint): number {
  const { lastSample, segment } = builder;
  if (!lastSample || !segment.lastPoint) return 0;
  const ageMs = lastSample.t - segment.lastPoint.t;
  if (ageMs === 0) return segment.lastPoint.speedMs;
  if (lastSample.speedMs > MIN_MOVING_SPEED_MS) return lastSample.speedMs;
  return lastSample.speedMs <= 0 && ageMs <= MAX_SPEED_AGE_MS
    ? segment.lastPoint.speedMs
    : 0;
}

/** @param isInterrupted Stops the elapsed time at the drive's last activity. */
export function createSnapshot(
  { id, name, state, checkpoint }: ActiveDrive,
  isInterrupted: boolean,
): RecordingSnapshot {
  const { builder, sampleSec, limitMs } = checkpoint;
  const offsetMs = getClockOffsetMs(checkpoint.driveClock);
  const recordedTime = getRecordedTime(checkpoint);
  const { completedMs, runningSinceMs } = recordedTime;
  const sample = builder.jumpFilter.previous ?? builder.lastSample;
  return {
    ...builder.totals,
    driveId: id,
    name,
    state,
    sampleSec,
    recordedTime: isInterrupted
      ? {
          completedMs: measureElapsedMs(
            recordedTime,
            getLastActivityMs(checkpoint),
          ),
          runningSinceMs: null,
        }
      : {
          completedMs,
          runningSinceMs:
            runningSinceMs === null ? null : runningSinceMs - offsetMs,
        },
    limitMs,
    lastSampleMs: builder.lastSample && builder.lastSample.t - offsetMs,
    position: sample && { lat: sample.lat, lng: sample.lng },
    speedMs: getCurrentSpeedMs(checkpoint),
    altM: builder.segment.ascentEstimator.level?.altM ?? sample?.altM ?? null,
  };
}

/** `searching` lasts from a start or resume until the first accepted sample, or until it is overdue. */
export function getSignalState(
  { recordedTime, lastSampleMs, sampleSec }: RecordingSnapshot,
  nowMs: number,
): SignalState {
  const startMs = recordedTime.runningSinceMs ?? -Infinity;
  const silenceMs = nowMs - Math.max(startMs, lastSampleMs ?? -Infinity);
  if (silenceMs > sampleSec * 1000 + SIGNAL_TIMEOUT_MS) return 'lost';
  return lastSampleMs !== null && lastSampleMs >= startMs
    ? 'good'
    : 'searching';
}

/** `interrupted` means that an earlier process left the drive recording, and no fix has arrived since. */
export type RecordingPhase = 'recording' | 'paused' | 'interrupted';

export function getRecordingPhase({
  state,
  recordedTime,
}: RecordingSnapshot): RecordingPhase {
  return state === 'recording' && recordedTime.runningSinceMs === null
    ? 'interrupted'
    : state;
}
