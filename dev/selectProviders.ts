import { ADDRESSES } from 'config/addresses';
import { createNominatimGeocoder } from 'services/adapters/nominatimGeocoder';
import { createOverpassBumpSource } from 'services/adapters/overpassBumpSource';
import { createValhallaRouter } from 'services/adapters/valhallaRouter';
import type { Providers } from 'services/interfaces/appAdapters';

import { createFakeBumpSource } from './fakes/fakeBumpSource';
import { createFakeGeocoder } from './fakes/fakeGeocoder';
import { createFakeRouter } from './fakes/fakeRouter';

/** The real provider where its address is configured, otherwise its fake. */
export function selectProviders(): Providers {
  const { routerUrl, geocoderUrl, bumpSourceUrl } = ADDRESSES;
  return {
    router: routerUrl
      ? createValhallaRouter({ baseUrl: routerUrl })
      : createFakeRouter(),
    geocoder: geocoderUrl
      ? createNominatimGeocoder({ baseUrl: geocoderUrl })
      : createFakeGeocoder(),
    bumpSource: bumpSourceUrl
      ? createOverpassBumpSource({ baseUrl: bumpSourceUrl })
      : createFakeBumpSource(),
  };
}
