import { z } from 'zod';

export const DISTANCE_UNITS = ['km', 'mi'] as const;
export const SPEED_UNITS = ['kmh', 'mph'] as const;
export const MAP_TYPES = ['normal', 'satellite', 'terrain', 'hybrid'] as const;
export const SAMPLE_INTERVALS = [1, 2, 3, 5] as const;

export type DistanceUnit = (typeof DISTANCE_UNITS)[number];
export type SpeedUnit = (typeof SPEED_UNITS)[number];
export type MapType = (typeof MAP_TYPES)[number];
export type SampleInterval = (typeof SAMPLE_INTERVALS)[number];

export interface Settings {
  distUnit: DistanceUnit;
  speedUnit: SpeedUnit;
  mapType: MapType;
  sampleSec: SampleInterval;
}

/** ISO 3166 codes of the regions whose road signs show miles. */
const MILE_REGIONS = [
  'GB',
  'IM',
  'JE',
  'GG',
  'US',
  'AS',
  'GU',
  'MP',
  'VI',
  'VG',
  'KY',
  'BS',
  'BZ',
  'FK',
  'LR',
];

export function createDefaultSettings(regionCode: string | null): Settings {
  const usesMiles = regionCode !== null && MILE_REGIONS.includes(regionCode);
  return {
    distUnit: usesMiles ? 'mi' : 'km',
    speedUnit: usesMiles ? 'mph' : 'kmh',
    mapType: 'normal',
    sampleSec: 1,
  };
}

/** Reads stored settings; each invalid field takes its value from `defaults`. */
export function parseSettings(
  storedValue: unknown,
  defaults: Settings,
): Settings {
  return z
    .object({
      distUnit: z.enum(DISTANCE_UNITS).catch(defaults.distUnit),
      speedUnit: z.enum(SPEED_UNITS).catch(defaults.speedUnit),
      mapType: z.enum(MAP_TYPES).catch(defaults.mapType),
      sampleSec: z.literal(SAMPLE_INTERVALS).catch(defaults.sampleSec),
    })
    .catch(defaults)
    .parse(storedValue);
}
