import * as Notifications from 'expo-notifications';

import { recording } from 'i18n/en/recording';
import type { LockScreenStatus } from 'services/interfaces/recordingDisplay';

/** Identifies both the channel and the notification, which is thereby updated in place. */
const STATUS_ID = 'recording-status';

/**
 * An ongoing notification. It is separate from the foreground service's, which cannot be updated
 * in the background. iOS uses lockScreenStatus.ios.ts.
 */
export function createLockScreenStatus(): LockScreenStatus {
  let hasChannel = false;

  return {
    async showStatus({ title, elapsedTime, distance, speed }) {
      if (!hasChannel) {
        await Notifications.setNotificationChannelAsync(STATUS_ID, {
          name: recording.channels.status,
          // Some phones hide lower importances from the lock screen.
          importance: Notifications.AndroidImportance.DEFAULT,
          lockscreenVisibility:
            Notifications.AndroidNotificationVisibility.PUBLIC,
          sound: null,
          enableVibrate: false,
          showBadge: false,
        });
        hasChannel = true;
      }
      await Notifications.scheduleNotificationAsync({
        identifier: STATUS_ID,
        content: {
          title,
          body: [elapsedTime, distance, speed].join(' · '),
          sticky: true,
          autoDismiss: false,
          sound: false,
        },
        // A null trigger would select a high-importance fallback channel.
        trigger: { channelId: STATUS_ID },
      });
    },
    hideStatus: () => Notifications.dismissNotificationAsync(STATUS_ID),
  };
}
