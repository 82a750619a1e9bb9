import type { Billing } from './billing';
import type { BumpSource } from './bumpSource';
import type { Clock } from './clock';
import type { DatabaseFile } from './databaseFile';
import type { Geocoder } from './geocoder';
import type { GpxFiles } from './gpxFiles';
import type { KeyStore } from './keyStore';
import type { KeyValueStore } from './keyValueStore';
import type { Links } from './links';
import type { LocationProvider } from './locationProvider';
import type { MapViewComponent } from './mapView';
import type { MediaPicker } from './mediaPicker';
import type { MediaStore } from './mediaStore';
import type { RecordingDisplay } from './recordingDisplay';
import type { RoadCatalog } from './roadCatalog';
import type { Router } from './router';
import type { ScreenWakeLock } from './screenWakeLock';
import type { System } from './system';
import type { VideoPlayerComponent } from './videoPlayer';

export interface Providers {
  router: Router;
  geocoder: Geocoder;
  bumpSource: BumpSource;
}

/** Everything that an entry point hands to the app. */
export interface AppAdapters extends Providers {
  billing: Billing;
  clock: Clock;
  databaseFile: DatabaseFile;
  generateId: () => string;
  /** A 31-bit integer for the route search. */
  generateSeed: () => number;
  gpxFiles: GpxFiles;
  keyStore: KeyStore;
  keyValueStore: KeyValueStore;
  links: Links;
  location: LocationProvider;
  MapView: MapViewComponent;
  mediaPicker: MediaPicker;
  mediaStore: MediaStore;
  recordingDisplay: RecordingDisplay;
  roadCatalog: RoadCatalog;
  screenWakeLock: ScreenWakeLock;
  /** Where site/ is hosted, without a trailing slash. */
  siteUrl: string;
  system: System;
  VideoPlayer: VideoPlayerComponent;
}
