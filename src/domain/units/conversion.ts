import type { DistanceUnit, SpeedUnit } from 'domain/settings/settings';

const METERS_PER_UNIT: Record<DistanceUnit, number> = {
  km: 1000,
  mi: 1609.344,
};
const METERS_PER_FOOT = 0.3048;
const SECONDS_PER_HOUR = 3600;

export function convertFromMeters(
  distanceM: number,
  unit: DistanceUnit,
): number {
  return distanceM / METERS_PER_UNIT[unit];
}

export function convertToMeters(distance: number, unit: DistanceUnit): number {
  return distance * METERS_PER_UNIT[unit];
}

export function convertSpeed(speedMs: number, unit: SpeedUnit): number {
  return convertFromMeters(
    speedMs * SECONDS_PER_HOUR,
    unit === 'mph' ? 'mi' : 'km',
  );
}

/** Heights follow the distance unit: metres with kilometres, feet with miles. */
export function convertHeight(heightM: number, unit: DistanceUnit): number {
  return unit === 'mi' ? heightM / METERS_PER_FOOT : heightM;
}
