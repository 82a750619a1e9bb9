import { createLiveActivity } from 'expo-widgets';

import type { LockScreenStatus } from 'services/interfaces/recordingDisplay';

import { renderLiveActivity } from './liveActivityLayout';

/** Without an update for this long, the layout stops presenting its figures as current. */
const STALE_AFTER_MS = 60_000;

/** A Live Activity. Activities outlive the process, so every call looks them up. */
export function createLockScreenStatus(): LockScreenStatus {
  const activities = createLiveActivity('DriveRecording', renderLiveActivity);

  return {
    async showStatus(status) {
      const staleDate =
        status.timerStartMs === null
          ? undefined
          : new Date(Date.now() + STALE_AFTER_MS);
      const [activity, ...duplicates] = activities.getInstances();
      if (activity) await activity.update(status, staleDate);
      else activities.start(status, undefined, staleDate);
      await Promise.all(duplicates.map((other) => other.end('immediate')));
    },
    async hideStatus() {
      await Promise.all(
        activities.getInstances().map((activity) => activity.end('immediate')),
      );
    },
  };
}
