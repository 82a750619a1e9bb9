import { useTranslation } from 'react-i18next';

import type { MemoryPin } from 'domain/memories/memory';
import type { Drive } from 'domain/recording/drive';
import { parseMonth, toDriveLocalTime } from 'domain/statistics/localTime';
import type { PeriodTotals } from 'domain/statistics/totals';
import { useUnitFormatter } from 'hooks/common/useUnitFormatter';

export interface DriveText {
  /** "September 2026" */
  formatMonth(month: string): string;
  /** "3 drives · 223 km" */
  formatTotals(totals: PeriodTotals): string;
  /** "Sun 20 Sep · 09:12" */
  formatStart(drive: Drive): string;
  /** "Sun 20 Sep 2026 · 09:12 to 10:49" */
  formatTimeRange(drive: Drive): string;
  /** "10:14 · at 44.1 km" */
  formatPin(pin: MemoryPin, drive: Drive): string;
}

export function joinFacts(...facts: string[]): string {
  return facts.join(' · ');
}

/** Dates and times are those of the place where the drive started. */
export function useDriveText(): DriveText {
  const { t } = useTranslation();
  const { formatDistance } = useUnitFormatter();

  function formatInstant(
    isoTime: string,
    drive: Drive,
    format: 'day' | 'dayWithYear' | 'time',
  ): string {
    return toDriveLocalTime(isoTime, drive.utcOffsetMinutes).format(
      t(`drives.formats.${format}`),
    );
  }

  return {
    formatMonth: (month) => parseMonth(month).format(t('drives.formats.month')),
    formatTotals: ({ driveCount, distanceM }) =>
      joinFacts(
        t('drives.count', { count: driveCount }),
        formatDistance(distanceM).text,
      ),
    formatStart: (drive) =>
      joinFacts(
        formatInstant(drive.startedAt, drive, 'day'),
        formatInstant(drive.startedAt, drive, 'time'),
      ),
    formatTimeRange: (drive) =>
      joinFacts(
        formatInstant(drive.startedAt, drive, 'dayWithYear'),
        t('drives.timeRange', {
          start: formatInstant(drive.startedAt, drive, 'time'),
          end: formatInstant(drive.endedAt ?? drive.startedAt, drive, 'time'),
        }),
      ),
    formatPin: (pin, drive) =>
      joinFacts(
        formatInstant(pin.t, drive, 'time'),
        t('memories.atDistance', {
          distance: formatDistance(pin.distanceM, 1).text,
        }),
      ),
  };
}
