import type { EncodedPath } from 'domain/geometry/polyline';
import type { Drive } from 'domain/recording/drive';

import type { MonthTotals } from './totals';

export interface TimelineDrive extends Drive {
  /** YYYY-MM, in the drive's own UTC offset. */
  month: string;
  thumbnail: EncodedPath;
  memoryCount: number;
}

/** The sort key of the last drive of a page. */
export type TimelineCursor = Pick<TimelineDrive, 'month' | 'startedAt' | 'id'>;

export interface TimelinePage {
  /** Newest first. */
  drives: TimelineDrive[];
  /** Totals of each whole month that `drives` touches, including its drives on other pages. */
  months: MonthTotals[];
  /** Null on the last page. */
  nextCursor: TimelineCursor | null;
}

export interface TimelineMonth {
  totals: MonthTotals;
  drives: TimelineDrive[];
}

/** Joins consecutive pages into one entry for each month, newest first. */
export function groupPagesByMonth(
  pages: readonly TimelinePage[],
): TimelineMonth[] {
  const groups = new Map<string, TimelineMonth>();
  for (const page of pages) {
    for (const totals of page.months) {
      const earlierDrives = groups.get(totals.month)?.drives ?? [];
      const drives = page.drives.filter(({ month }) => month === totals.month);
      groups.set(totals.month, {
        totals,
        drives: earlierDrives.concat(drives),
      });
    }
  }
  return [...groups.values()];
}
