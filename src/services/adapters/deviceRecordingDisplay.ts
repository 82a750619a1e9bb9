import * as Notifications from 'expo-notifications';

import { recording } from 'i18n/en/recording';
import type { RecordingDisplay } from 'services/interfaces/recordingDisplay';

import { createLockScreenStatus } from './lockScreenStatus';

/** Identifies both the Android channel and the notification. */
const ALERT_ID = 'recording-alert';

/** Does nothing on iOS. */
async function createAlertChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(ALERT_ID, {
    name: recording.channels.alerts,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export function createDeviceRecordingDisplay(): RecordingDisplay {
  // Without a handler, a notification posted in the foreground is not shown.
  Notifications.setNotificationHandler({
    async handleNotification({ request }) {
      const isAlert = request.identifier === ALERT_ID;
      return {
        shouldShowList: true,
        shouldShowBanner: isAlert,
        shouldPlaySound: isAlert,
        shouldSetBadge: false,
      };
    },
  });

  return {
    ...createLockScreenStatus(),
    async requestPermission() {
      // Android 13 shows its dialog only once a channel exists.
      await createAlertChannel();
      await Notifications.requestPermissionsAsync();
    },
    async showAlert({ title, body }) {
      await createAlertChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: ALERT_ID,
        content: { title, body, sound: true },
        trigger: { channelId: ALERT_ID },
      });
    },
  };
}
