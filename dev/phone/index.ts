import Constants from 'expo-constants';

import { ADDRESSES } from 'config/addresses';
import { createDeviceAdapters } from 'services/adapters/createDeviceAdapters';
import { startApp } from 'startApp';

import { createFakeBilling } from '../fakes/fakeBilling';
import { createFakeRoadCatalog } from '../fakes/fakeRoadCatalog';
import { simulateNetwork } from '../fakes/simulatedProviders';
import { createDevelopmentFrame } from '../panel/DevelopmentFrame';
import { selectProviders } from '../selectProviders';
import { SvgMapView } from '../svgMap/SvgMapView';

const deviceAdapters = createDeviceAdapters();
const adapters = {
  ...deviceAdapters,
  ...simulateNetwork(selectProviders()),
  billing: createFakeBilling(
    deviceAdapters.keyValueStore,
    deviceAdapters.clock,
  ),
  roadCatalog: createFakeRoadCatalog(),
  // Without a key, mounting Google's map crashes the app.
  MapView: Constants.expoConfig?.extra?.hasMapKeys
    ? deviceAdapters.MapView
    : SvgMapView,
  siteUrl: ADDRESSES.siteUrl || 'https://bendwise.example',
};

startApp(adapters, createDevelopmentFrame(adapters));
