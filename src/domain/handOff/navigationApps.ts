import type { Coordinate } from 'domain/geometry/coordinate';
import type { Route } from 'domain/routes/route';

export type AvoidOptions = Pick<Route, 'avoidMotorways' | 'avoidTolls'>;

export interface NavigationApp {
  id: 'googleMaps' | 'appleMaps' | 'waze';
  /** Waypoints and the destination. An app that takes one can only lead to the start. */
  maxStopCount: number;
  /** The URL has no origin, so navigation begins at the phone's position. */
  buildUrl(stops: readonly Coordinate[], options: AvoidOptions): string;
}

type QueryParameter = [name: string, value: string];

const MIN_MULTI_STOP_IOS = { major: 18, minor: 4 };

function formatPosition({ lat, lng }: Coordinate): string {
  return `${lat.toFixed(5)},${lng.toFixed(5)}`;
}

function formatAvoidList({ avoidMotorways, avoidTolls }: AvoidOptions): string {
  return [avoidMotorways && 'highways', avoidTolls && 'tolls']
    .filter(Boolean)
    .join(',');
}

/** Leaves out parameters with an empty value. */
function formatUrl(baseUrl: string, parameters: QueryParameter[]): string {
  const query = new URLSearchParams(
    parameters.filter(([, value]) => value !== ''),
  );
  return `${baseUrl}?${query.toString()}`;
}

export const GOOGLE_MAPS: NavigationApp = {
  id: 'googleMaps',
  maxStopCount: 9,
  buildUrl: (stops, options) =>
    formatUrl('https://www.google.com/maps/dir/', [
      ['api', '1'],
      ['destination', formatPosition(stops[stops.length - 1])],
      ['waypoints', stops.slice(0, -1).map(formatPosition).join('|')],
      ['travelmode', 'driving'],
      ['avoid', formatAvoidList(options)],
      ['dir_action', 'navigate'],
    ]),
};

const APPLE_MAPS: NavigationApp = {
  id: 'appleMaps',
  maxStopCount: 14,
  buildUrl: (stops, options) =>
    formatUrl('https://maps.apple.com/directions', [
      ['destination', formatPosition(stops[stops.length - 1])],
      ...stops
        .slice(0, -1)
        .map((stop): QueryParameter => ['waypoint', formatPosition(stop)]),
      ['mode', 'driving'],
      ['avoid', formatAvoidList(options)],
    ]),
};

const SINGLE_STOP_APPLE_MAPS: NavigationApp = {
  id: 'appleMaps',
  maxStopCount: 1,
  buildUrl: ([destination]) =>
    formatUrl('https://maps.apple.com/', [
      ['daddr', formatPosition(destination)],
      ['dirflg', 'd'],
    ]),
};

const WAZE: NavigationApp = {
  id: 'waze',
  maxStopCount: 1,
  buildUrl: ([destination], { avoidMotorways, avoidTolls }) =>
    formatUrl('https://waze.com/ul', [
      ['ll', formatPosition(destination)],
      ['navigate', 'yes'],
      ['avoid_freeways', avoidMotorways ? 'true' : ''],
      ['avoid_tolls', avoidTolls ? 'true' : ''],
    ]),
};

function supportsMultipleStops(iosVersion: string): boolean {
  const [major, minor = 0] = iosVersion.split('.').map(Number);
  return major === MIN_MULTI_STOP_IOS.major
    ? minor >= MIN_MULTI_STOP_IOS.minor
    : major > MIN_MULTI_STOP_IOS.major;
}

/** @param iosVersion Such as "18.4.1", or null on another system. */
export function listNavigationApps(iosVersion: string | null): NavigationApp[] {
  if (iosVersion === null) return [GOOGLE_MAPS, WAZE];
  return [
    GOOGLE_MAPS,
    supportsMultipleStops(iosVersion) ? APPLE_MAPS : SINGLE_STOP_APPLE_MAPS,
    WAZE,
  ];
}
