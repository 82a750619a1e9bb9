import { v4 as generateUuid } from 'uuid';

import type { AppAdapters, Providers } from 'services/interfaces/appAdapters';
import type { KeyValueStore } from 'services/interfaces/keyValueStore';

import { createFakeBilling, type FakeBilling } from './fakeBilling';
import { createFakeBumpSource } from './fakeBumpSource';
import { createFakeClock, type FakeClock } from './fakeClock';
import { createFakeGeocoder } from './fakeGeocoder';
import { createFakeGpxFiles, type FakeGpxFiles } from './fakeGpxFiles';
import { createFakeKeyStore, type FakeKeyStore } from './fakeKeyStore';
import { createFakeKeyValueStore } from './fakeKeyValueStore';
import { createFakeLinks, type FakeLinks } from './fakeLinks';
import { createFakeLocation, type FakeLocation } from './fakeLocation';
import { FakeMapView } from './FakeMapView';
import { createFakeMediaPicker, type FakeMediaPicker } from './fakeMediaPicker';
import { createFakeMediaStore } from './fakeMediaStore';
import {
  createFakeRecordingDisplay,
  type FakeRecordingDisplay,
} from './fakeRecordingDisplay';
import { createFakeRoadCatalog, type FakeRoadCatalog } from './fakeRoadCatalog';
import { createFakeRouter } from './fakeRouter';
import { createFakeScreenWakeLock } from './fakeScreenWakeLock';
import { createFakeSystem, type FakeSystem } from './fakeSystem';
import { FakeVideoPlayer } from './FakeVideoPlayer';
import { simulateNetwork, type NetworkControls } from './simulatedProviders';
import {
  createSqlJsDatabaseFile,
  type SqlJsDatabaseFile,
} from './sqlJsDatabaseFile';

export interface FakeAdapters extends AppAdapters {
  billing: FakeBilling;
  clock: FakeClock;
  databaseFile: SqlJsDatabaseFile;
  gpxFiles: FakeGpxFiles;
  keyStore: FakeKeyStore;
  links: FakeLinks;
  location: FakeLocation;
  mediaPicker: FakeMediaPicker;
  network: NetworkControls;
  recordingDisplay: FakeRecordingDisplay;
  roadCatalog: FakeRoadCatalog;
  system: FakeSystem;
}

interface Options {
  clock?: FakeClock;
  keyValueStore?: KeyValueStore;
  providers?: Providers;
}

/** A whole phone in memory. */
export function createFakeAdapters({
  clock = createFakeClock(),
  keyValueStore = createFakeKeyValueStore(),
  providers = {
    router: createFakeRouter(),
    geocoder: createFakeGeocoder(),
    bumpSource: createFakeBumpSource(),
  },
}: Options = {}): FakeAdapters {
  let seedCount = 0;
  return {
    ...simulateNetwork(providers),
    billing: createFakeBilling(keyValueStore, clock),
    clock,
    databaseFile: createSqlJsDatabaseFile(),
    generateId: () => generateUuid(),
    generateSeed: () => ++seedCount,
    gpxFiles: createFakeGpxFiles(),
    keyStore: createFakeKeyStore(keyValueStore),
    keyValueStore,
    links: createFakeLinks(),
    location: createFakeLocation(),
    MapView: FakeMapView,
    mediaPicker: createFakeMediaPicker(),
    mediaStore: createFakeMediaStore(),
    recordingDisplay: createFakeRecordingDisplay(),
    roadCatalog: createFakeRoadCatalog(),
    screenWakeLock: createFakeScreenWakeLock(),
    siteUrl: 'https://bendwise.example',
    system: createFakeSystem(),
    VideoPlayer: FakeVideoPlayer,
  };
}
