import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { ScreenWakeLock } from 'services/interfaces/screenWakeLock';

const WAKE_LOCK_TAG = 'recording';

export function createDeviceScreenWakeLock(): ScreenWakeLock {
  return {
    acquire: () => activateKeepAwakeAsync(WAKE_LOCK_TAG),
    release: () => deactivateKeepAwake(WAKE_LOCK_TAG),
  };
}
