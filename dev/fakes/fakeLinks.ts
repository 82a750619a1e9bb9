import type { Links } from 'services/interfaces/links';

export interface FakeLinks extends Links {
  controls: {
    launchUrl: string | null;
    clipboardText: string;
    /** Sharing, copying and opening reject. */
    isFailing: boolean;
    sharedTexts: string[];
    openedUrls: string[];
    openedWebPages: string[];
    systemSettingsOpenCount: number;
  };
  /** Delivers `url` to the running app. */
  emitUrl(url: string): void;
}

export function createFakeLinks(): FakeLinks {
  const listeners = new Set<(url: string) => void>();
  const controls: FakeLinks['controls'] = {
    launchUrl: null,
    clipboardText: '',
    isFailing: false,
    sharedTexts: [],
    openedUrls: [],
    openedWebPages: [],
    systemSettingsOpenCount: 0,
  };

  function assertAvailable(): void {
    if (controls.isFailing) {
      throw new Error('No Activity found to handle Intent');
    }
  }

  return {
    controls,
    emitUrl(url) {
      for (const listener of listeners) listener(url);
    },
    async consumeLaunchUrl() {
      const { launchUrl } = controls;
      controls.launchUrl = null;
      return launchUrl;
    },
    subscribeToUrls(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async shareText(text) {
      assertAvailable();
      controls.sharedTexts.push(text);
    },
    async copyText(text) {
      assertAvailable();
      controls.clipboardText = text;
    },
    pasteText: async () => controls.clipboardText,
    async openUrl(url) {
      assertAvailable();
      controls.openedUrls.push(url);
    },
    async openWebPage(url) {
      assertAvailable();
      controls.openedWebPages.push(url);
    },
    async openSystemSettings() {
      controls.systemSettingsOpenCount++;
    },
  };
}
