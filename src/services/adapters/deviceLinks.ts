import * as Clipboard from 'expo-clipboard';
import * as Linking from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { Share } from 'react-native';

import type { Links } from 'services/interfaces/links';

export function createDeviceLinks(): Links {
  // On Android a new activity can bring another launch URL to a process that is still running.
  let consumedUrl: string | null = null;
  return {
    async consumeLaunchUrl() {
      const url = await Linking.getInitialURL();
      if (url === consumedUrl) return null;
      consumedUrl = url;
      return url;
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
