import * as Clipboard from 'expo-clipboard';
import * as Linking from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { Share } from 'react-native';

import type { Links } from 'services/interfaces/links';

export function createDeviceLinks(): Links {
  let isLaunchUrlConsumed = false;
  return {
    async consumeLaunchUrl() {
      if (isLaunchUrlConsumed) return null;
      isLaunchUrlConsumed = true;
      return Linking.getInitialURL();
    },
    subscribeToUrls(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) =>
        listener(url),
      );
      return () => subscription.remove();
    },
    async shareText(text) {
      // Android ignores the `url` field.
      await Share.share({ message: text });
    },
    async copyText(text) {
      await Clipboard.setStringAsync(text);
    },
    pasteText: () => Clipboard.getStringAsync(),
    async openUrl(url) {
      await Linking.openURL(url);
    },
    async openWebPage(url) {
      await openBrowserAsync(url);
    },
    openSystemSettings: () => Linking.openSettings(),
  };
}
