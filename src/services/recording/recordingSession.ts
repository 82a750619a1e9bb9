import {
  addFixes,
  closePeriod,
  getLastActivityMs,
  getLimitTimeMs,
  openPeriod,
  skipInterruption,
  type Checkpoint,
  type TrackChange,
} from 'domain/recording/checkpoint';
import {
  advanceDriveClock,
  getClockOffsetMs,
  toDriveTime,
} from 'domain/recording/driveClock';
import type { LocationFix } from 'domain/recording/locationFix';
import { getDueLimitAction } from 'domain/recording/recordingLimit';
import {
  createSnapshot,
  getSignalState,
  type ActiveDrive,
  type RecordingSnapshot,
} from 'domain/recording/recordingSnapshot';
import type { Clock } from 'services/interfaces/clock';
import type { RecordingRepository } from 'services/storage/recordingRepository';

import type { LockScreenPresenter } from './lockScreenPresenter';
import type { RecorderEvent } from './recorderTypes';

export interface SessionDependencies {
  repository: RecordingRepository;
  lockScreen: LockScreenPresenter;
  clock: Clock;
  emit: (event: RecorderEvent) => void;
}

/** One drive in this process. Each change is made on a copy, which replaces the drive once it is stored. */
export interface RecordingSession {
  getDrive(): ActiveDrive;
  getSnapshot(): RecordingSnapshot;
  /** True from loading a drive that was recording until the user pauses or resumes it. */
  isRecovered(): boolean;
  isReceivingSamples(): boolean;
  /** Resolves with true when the drive has reached its limit. `fixes` can be empty. */
  addFixes(fixes: readonly LocationFix[]): Promise<boolean>;
  removeLimit(): Promise<void>;
  pause(): Promise<void>;
  resume(): Promise<void>;
  /** Resolves with false when there was nothing to save. */
  finish(isLimitReached: boolean): Promise<boolean>;
}

export function createRecordingSession(
  initialDrive: ActiveDrive,
  origin: 'started' | 'loaded',
  { repository, lockScreen, clock, emit }: SessionDependencies,
): RecordingSession {
  let drive = initialDrive;
  let isRecovered = origin === 'loaded' && drive.state === 'recording';
  // Until a fix arrives, nothing shows that a recovered drive ran after its last sample.
  let isInterrupted = isRecovered;

  const getSnapshot = (): RecordingSnapshot =>
    createSnapshot(drive, isInterrupted);

  const getEndTimeMs = (nowMs: number): number =>
    isInterrupted ? getLastActivityMs(drive.checkpoint) : nowMs;

  const isReceivingSamples = (): boolean =>
    drive.state === 'recording' &&
    !isInterrupted &&
    getSignalState(getSnapshot(), clock.getTime()) === 'good';

  /** A copy of the checkpoint to change, and the present time by its clock. */
  function beginChange(): { checkpoint: Checkpoint; nowMs: number } {
    const checkpoint = structuredClone(drive.checkpoint);
    const nowMs = advanceDriveClock(checkpoint.driveClock, clock.getTime());
    return { checkpoint, nowMs };
  }

  async function commit(
    changedDrive: ActiveDrive,
    { samples, points }: TrackChange,
  ): Promise<void> {
    await repository.saveProgress(changedDrive, samples);
    drive = changedDrive;
    isInterrupted = false;
    emit({ type: 'updated', snapshot: getSnapshot(), points });
  }

  async function changeState(state: ActiveDrive['state']): Promise<void> {
    const { checkpoint, nowMs } = beginChange();
    const continuesPeriod = state === 'recording' && isReceivingSamples();
    const points = continuesPeriod
      ? []
      : closePeriod(checkpoint, getEndTimeMs(nowMs));
    if (state === 'recording') openPeriod(checkpoint, nowMs);
    await commit({ ...drive, state, checkpoint }, { samples: [], points });
    isRecovered = false;
    lockScreen.showStatus(getSnapshot());
  }

  return {
    getDrive: () => drive,
    getSnapshot,
    isRecovered: () => isRecovered,
    isReceivingSamples,

    async addFixes(reportedFixes) {
      if (isInterrupted && reportedFixes.length === 0) return false;
      const { checkpoint, nowMs } = beginChange();
      const { driveClock } = checkpoint;
      const fixes = reportedFixes.map((fix) => toDriveTime(driveClock, fix));
      const heldPoints = isInterrupted
        ? skipInterruption(checkpoint, fixes, nowMs)
        : [];
      const { samples, points } = addFixes(checkpoint, fixes, nowMs);

      // Android can deliver minutes late. Going by the clock would then cut off the fixes still to come.
      const newestMs = fixes.reduce(
        (latestMs, { t }) => (t > latestMs ? t : latestMs),
        fixes.length === 0 ? nowMs : 0,
      );
      const timeMs = Math.min(nowMs, newestMs);
      const limitAction = getDueLimitAction(checkpoint, timeMs);
      if (limitAction === 'warn') checkpoint.hasWarnedOfLimit = true;

      const hasClockChanged =
        getClockOffsetMs(driveClock) !==
        getClockOffsetMs(drive.checkpoint.driveClock);
      if (
        samples.length > 0 ||
        isInterrupted ||
        hasClockChanged ||
        limitAction === 'warn'
      ) {
        await commit(
          { ...drive, checkpoint },
          { samples, points: heldPoints.concat(points) },
        );
      }
      if (limitAction === 'stop') return true;
      if (limitAction === 'warn') {
        lockScreen.warnOfLimit(getLimitTimeMs(checkpoint) - timeMs);
      }
      if (drive.state === 'recording')
        lockScreen.showStatusIfDue(getSnapshot());
      return false;
    },

    async removeLimit() {
      const checkpoint = { ...drive.checkpoint, limitMs: null };
      await repository.saveProgress({ ...drive, checkpoint }, []);
      drive = { ...drive, checkpoint };
      emit({ type: 'updated', snapshot: getSnapshot(), points: [] });
    },

    pause: () => changeState('paused'),
    resume: () => changeState('recording'),

    finish(isLimitReached) {
      const { checkpoint, nowMs } = beginChange();
      closePeriod(checkpoint, getEndTimeMs(nowMs));
      const endedAt = new Date(getLastActivityMs(checkpoint)).toISOString();
      return repository.finishDrive(drive, { endedAt, isLimitReached });
    },
  };
}
