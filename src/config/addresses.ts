/** Build-time settings; see .env.example. An unset address is an empty string, which app.config.ts refuses in a release. */
export const ADDRESSES = {
  routerUrl: process.env.EXPO_PUBLIC_ROUTER_URL ?? '',
  geocoderUrl: process.env.EXPO_PUBLIC_GEOCODER_URL ?? '',
  bumpSourceUrl: process.env.EXPO_PUBLIC_BUMP_SOURCE_URL ?? '',
  siteUrl: (process.env.EXPO_PUBLIC_SITE_URL ?? '').replace(/\/+$/, ''),
};
