import { offsetCoordinate } from 'domain/geometry/geodesy';
import type { LocationFix } from 'domain/recording/locationFix';

export const START_MS = Date.parse('2026-09-20T09:00:00.000Z');
export const ORIGIN = { lat: 46, lng: 10 };

/** A fix `timeS` after START_MS and `northM` north of ORIGIN. */
export function buildFix(
  timeS: number,
  northM: number,
  overrides: Partial<LocationFix> = {},
): LocationFix {
  return {
    ...offsetCoordinate(ORIGIN, 0, northM),
    t: START_MS + timeS * 1000,
    altM: 500,
    speedMs: -1,
    accM: 5,
    ...overrides,
  };
}

/** One fix a second from `fromS` to `toS` inclusive, heading north at a steady speed. */
export function buildSteadyFixes(
  fromS: number,
  toS: number,
  {
    speedMs = 20,
    startM = fromS * speedMs,
  }: { speedMs?: number; startM?: number } = {},
): LocationFix[] {
  return Array.from({ length: toS - fromS + 1 }, (_, index) =>
    buildFix(fromS + index, startM + index * speedMs, { speedMs }),
  );
}
