// uuid needs this global.
import 'react-native-get-random-values';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { v4 as generateUuid } from 'uuid';

import { ADDRESSES } from 'config/addresses';
import { ROADS } from 'constants/roadBook';
import type { AppAdapters } from 'services/interfaces/appAdapters';

import { createDeviceDatabaseFile } from './deviceDatabaseFile';
import { createDeviceGpxFiles } from './deviceGpxFiles';
import { createDeviceKeyStore } from './deviceKeyStore';
import { createDeviceLinks } from './deviceLinks';
import { createDeviceLocation } from './deviceLocation';
import { createDeviceMediaPicker } from './deviceMediaPicker';
import { createDeviceMediaStore } from './deviceMediaStore';
import { createDeviceRecordingDisplay } from './deviceRecordingDisplay';
import { createDeviceScreenWakeLock } from './deviceScreenWakeLock';
import { createDeviceSystem } from './deviceSystem';
import { DeviceVideoPlayer } from './DeviceVideoPlayer';
import { GoogleMapView } from './googleMap/GoogleMapView';
import { createNominatimGeocoder } from './nominatimGeocoder';
import { createOverpassBumpSource } from './overpassBumpSource';
import { createUnavailableBilling } from './unavailableBilling';
import { createValhallaRouter } from './valhallaRouter';

export function createDeviceAdapters(): AppAdapters {
  return {
    billing: createUnavailableBilling(),
    bumpSource: createOverpassBumpSource({ baseUrl: ADDRESSES.bumpSourceUrl }),
    clock: { getTime: Date.now },
    databaseFile: createDeviceDatabaseFile(),
    generateId: () => generateUuid(),
    generateSeed: () => Math.floor(Math.random() * 2 ** 31),
    geocoder: createNominatimGeocoder({ baseUrl: ADDRESSES.geocoderUrl }),
    gpxFiles: createDeviceGpxFiles(),
    keyStore: createDeviceKeyStore(),
    keyValueStore: AsyncStorage,
    links: createDeviceLinks(),
    location: createDeviceLocation(),
    MapView: GoogleMapView,
    mediaPicker: createDeviceMediaPicker(),
    mediaStore: createDeviceMediaStore(),
    recordingDisplay: createDeviceRecordingDisplay(),
    roadCatalog: { getRoads: () => ROADS },
    router: createValhallaRouter({ baseUrl: ADDRESSES.routerUrl }),
    screenWakeLock: createDeviceScreenWakeLock(),
    siteUrl: ADDRESSES.siteUrl,
    system: createDeviceSystem(),
    VideoPlayer: DeviceVideoPlayer,
  };
}
