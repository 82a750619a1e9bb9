import { get as readValue, set as writeValue } from 'idb-keyval';

import { ADDRESSES } from 'config/addresses';
import type { GpxFiles } from 'services/interfaces/gpxFiles';

import { createBrowserGpxFiles } from '../browserGpxFiles';
import {
  BrowserVideoPlayer,
  createBrowserMediaPicker,
  createBrowserMediaStore,
} from '../browserMedia';
import {
  createFakeAdapters,
  type FakeAdapters,
} from '../fakes/createFakeAdapters';
import { createFakeClock, type FakeClock } from '../fakes/fakeClock';
import { createFakeLinks, type FakeLinks } from '../fakes/fakeLinks';
import { createFakeSystem } from '../fakes/fakeSystem';
import { createSqlJsDatabaseFile } from '../fakes/sqlJsDatabaseFile';
import { selectProviders } from '../selectProviders';
import { SvgMapView } from '../svgMap/SvgMapView';

export type BrowserAdapters = Omit<FakeAdapters, 'gpxFiles'> & {
  gpxFiles: GpxFiles;
};

const DATABASE_KEY = 'database';
const CLOCK_OFFSET_KEY = 'clockOffsetMs';

/** A simulated drive runs the clock ahead, and a reload must not turn it back. */
function createPersistentClock(): FakeClock {
  const clock = createFakeClock();
  clock.advance(Number(localStorage.getItem(CLOCK_OFFSET_KEY)));
  return {
    ...clock,
    advance(durationMs) {
      clock.advance(durationMs);
      localStorage.setItem(
        CLOCK_OFFSET_KEY,
        String(clock.getTime() - Date.now()),
      );
    },
  };
}

/** The fake's record of calls, plus the browser's clipboard, tabs and address bar. */
function createBrowserLinks(): FakeLinks {
  const links = createFakeLinks();
  if (location.hash) {
    links.controls.launchUrl = location.href;
    history.replaceState(null, '', '/');
  }
  window.addEventListener('hashchange', () => links.emitUrl(location.href));

  const copyToClipboard = (text: string): Promise<void> =>
    navigator.clipboard.writeText(text);
  // Automated browsers stay on the app; tests read the fake's record instead.
  const openTab = (url: string): void =>
    void (navigator.webdriver || window.open(url, '_blank', 'noopener'));
  return {
    ...links,
    shareText: (text) =>
      links.shareText(text).then(() => copyToClipboard(text)),
    copyText: (text) => links.copyText(text).then(() => copyToClipboard(text)),
    pasteText: () => navigator.clipboard.readText(),
    openUrl: (url) => links.openUrl(url).then(() => openTab(url)),
    openWebPage: (url) => links.openWebPage(url).then(() => openTab(url)),
  };
}

export function createBrowserAdapters(): BrowserAdapters {
  const fakes = createFakeAdapters({
    clock: createPersistentClock(),
    providers: selectProviders(),
    keyValueStore: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
    },
  });
  const system = createFakeSystem(new Intl.Locale(navigator.language).region);
  window.addEventListener('focus', system.returnToForeground);
  return {
    ...fakes,
    databaseFile: createSqlJsDatabaseFile({
      load: () => readValue<Uint8Array>(DATABASE_KEY),
      save: (bytes) => writeValue(DATABASE_KEY, bytes),
    }),
    gpxFiles: createBrowserGpxFiles(),
    links: createBrowserLinks(),
    MapView: SvgMapView,
    mediaPicker: createBrowserMediaPicker(),
    mediaStore: createBrowserMediaStore(),
    siteUrl: ADDRESSES.siteUrl || `${location.origin}/site`,
    system,
    VideoPlayer: BrowserVideoPlayer,
  };
}
