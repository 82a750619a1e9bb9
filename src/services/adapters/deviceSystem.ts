import Constants from 'expo-constants';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { AppState, BackHandler } from 'react-native';

import type { System } from 'services/interfaces/system';

export function createDeviceSystem(): System {
  return {
    regionCode: getLocales()[0].regionCode,
    appVersion: Constants.expoConfig?.version ?? '',
    playHaptic() {
      impactAsync(ImpactFeedbackStyle.Medium).catch((error: unknown) =>
        console.warn('Haptic feedback failed', error),
      );
    },
    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener();
      });
      return () => subscription.remove();
    },
    interceptBackButton(listener) {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          listener();
          return true;
        },
      );
      return () => subscription.remove();
    },
  };
}
