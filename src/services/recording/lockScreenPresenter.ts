import type { TFunction } from 'i18next';
import pLimit from 'p-limit';

import { measureElapsedMs } from 'domain/recording/checkpoint';
import { FREE_LIMIT_HOURS } from 'domain/recording/recordingLimit';
import {
  getSignalState,
  type RecordingSnapshot,
} from 'domain/recording/recordingSnapshot';
import type { Settings } from 'domain/settings/settings';
import { formatElapsedTime } from 'domain/units/duration';
import { createUnitFormatter } from 'domain/units/unitFormatter';
import type { RecordingStatus } from 'services/interfaces/recordingDisplay';

import type { RecorderDependencies } from './recorderTypes';

const STATUS_INTERVAL_MS = 5000;

/** Calls return at once and run in order. A failure is logged, and never reaches the recorder. */
export interface LockScreenPresenter {
  showStatus(snapshot: RecordingSnapshot): void;
  /** Like `showStatus`, at most once per STATUS_INTERVAL_MS. */
  showStatusIfDue(snapshot: RecordingSnapshot): void;
  hideStatus(): void;
  warnOfLimit(remainingMs: number): void;
  announceLimitStop(): void;
  waitUntilIdle(): Promise<void>;
}

function createStatus(
  snapshot: RecordingSnapshot,
  settings: Settings,
  nowMs: number,
  t: TFunction,
): RecordingStatus {
  const units = createUnitFormatter(settings);
  const isPaused = snapshot.state === 'paused';
  const hasSignal = getSignalState(snapshot, nowMs) === 'good';
  const elapsedMs = measureElapsedMs(snapshot.recordedTime, nowMs);
  const signalKey = hasSignal ? 'recording' : 'waitingForSignal';
  return {
    title: t(`recording.lockScreen.${isPaused ? 'paused' : signalKey}`),
    elapsedTime: formatElapsedTime(elapsedMs / 1000),
    distance: units.formatDistance(snapshot.distanceM, 1).text,
    speed: units.formatSpeed(hasSignal ? snapshot.speedMs : 0).text,
    labels: {
      elapsedTime: t('recording.metrics.elapsed'),
      distance: t('recording.metrics.distance'),
      speed: t('recording.metrics.speed'),
    },
    staleTitle: t('recording.lockScreen.stale'),
    timerStartMs: isPaused ? null : nowMs - elapsedMs,
  };
}

export function createLockScreenPresenter({
  recordingDisplay,
  preferences,
  clock,
  i18n: { t },
}: RecorderDependencies): LockScreenPresenter {
  const enqueue = pLimit(1);
  let lastStatusMs = -Infinity;

  function present(operation: () => Promise<void>): void {
    enqueue(operation).catch((error: unknown) => {
      console.warn('Updating the lock screen failed', error);
    });
  }

  function showStatus(snapshot: RecordingSnapshot): void {
    const nowMs = clock.getTime();
    // The first sample replaces "waiting" without the usual delay.
    lastStatusMs =
      getSignalState(snapshot, nowMs) === 'searching' ? -Infinity : nowMs;
    present(async () => {
      const { settings } = await preferences.load();
      await recordingDisplay.showStatus(
        createStatus(snapshot, settings, nowMs, t),
      );
    });
  }

  return {
    showStatus,
    showStatusIfDue(snapshot) {
      if (Math.abs(clock.getTime() - lastStatusMs) >= STATUS_INTERVAL_MS) {
        showStatus(snapshot);
      }
    },
    hideStatus: () => present(() => recordingDisplay.hideStatus()),
    warnOfLimit: (remainingMs) =>
      present(() =>
        recordingDisplay.showAlert({
          title: t('recording.limit.warning', {
            count: Math.ceil(remainingMs / 60_000),
          }),
          body: t('recording.limit.warningBody', { hours: FREE_LIMIT_HOURS }),
        }),
      ),
    announceLimitStop: () =>
      present(() =>
        recordingDisplay.showAlert({
          title: t('recording.limit.stopped', { hours: FREE_LIMIT_HOURS }),
          body: t('recording.limit.stoppedBody'),
        }),
      ),
    waitUntilIdle: () => enqueue(() => undefined),
  };
}
