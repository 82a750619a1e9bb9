import type { Settings } from 'domain/settings/settings';

import { convertFromMeters, convertHeight, convertSpeed } from './conversion';

/** A figure for display: `text` is the whole of it, `value` and `unit` are for separate styling. */
export interface Quantity {
  value: string;
  unit: string;
  text: string;
}

export interface UnitFormatter {
  /** One decimal below 10 and none above, unless `decimalCount` is given. */
  formatDistance(distanceM: number, decimalCount?: 0 | 1): Quantity;
  formatSpeed(speedMs: number): Quantity;
  formatHeight(heightM: number): Quantity;
}

const NUMBER_FORMATS = [0, 1].map(
  (digitCount) =>
    new Intl.NumberFormat('en-GB', {
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    }),
);

export function formatNumber(value: number, decimalCount: 0 | 1 = 0): string {
  const scale = 10 ** decimalCount;
  // Adding 0 turns the -0 that rounding can give into 0.
  return NUMBER_FORMATS[decimalCount].format(
    Math.round(value * scale) / scale + 0,
  );
}

function createQuantity(value: string, unit: string): Quantity {
  return { value, unit, text: `${value} ${unit}` };
}

export function createUnitFormatter({
  distUnit,
  speedUnit,
}: Pick<Settings, 'distUnit' | 'speedUnit'>): UnitFormatter {
  return {
    formatDistance(distanceM, decimalCount) {
      const distance = convertFromMeters(distanceM, distUnit);
      const defaultDecimalCount = distance > 0 && distance < 9.95 ? 1 : 0;
      return createQuantity(
        formatNumber(distance, decimalCount ?? defaultDecimalCount),
        distUnit,
      );
    },
    formatSpeed: (speedMs) =>
      createQuantity(
        formatNumber(convertSpeed(speedMs, speedUnit)),
        speedUnit === 'mph' ? 'mph' : 'km/h',
      ),
    formatHeight: (heightM) =>
      createQuantity(
        formatNumber(convertHeight(heightM, distUnit)),
        distUnit === 'mi' ? 'ft' : 'm',
      ),
  };
}
