export interface PeriodTotals {
  driveCount: number;
  distanceM: number;
  movingS: number;
}

export interface MonthTotals extends PeriodTotals {
  /** YYYY-MM, in each drive's own UTC offset. */
  month: string;
}

export interface YearTotals extends PeriodTotals {
  year: number;
  /** Twelve entries, from January. */
  months: MonthTotals[];
}

const EMPTY_TOTALS: PeriodTotals = { driveCount: 0, distanceM: 0, movingS: 0 };

function sumTotals(periods: readonly PeriodTotals[]): PeriodTotals {
  return periods.reduce(
    (sum, period) => ({
      driveCount: sum.driveCount + period.driveCount,
      distanceM: sum.distanceM + period.distanceM,
      movingS: sum.movingS + period.movingS,
    }),
    EMPTY_TOTALS,
  );
}

/** One entry for each year that has a drive, newest first. */
export function summarizeYears(months: readonly MonthTotals[]): YearTotals[] {
  const totalsByMonth = new Map(months.map((totals) => [totals.month, totals]));
  const years = new Set(months.map(({ month }) => Number(month.slice(0, 4))));

  return [...years]
    .sort((first, second) => second - first)
    .map((year) => {
      const yearMonths = Array.from({ length: 12 }, (_value, index) => {
        const month = `${year}-${String(index + 1).padStart(2, '0')}`;
        return totalsByMonth.get(month) ?? { month, ...EMPTY_TOTALS };
      });
      return { year, months: yearMonths, ...sumTotals(yearMonths) };
    });
}

/** The month with drives that has the greatest distance. */
export function findBusiestMonth({ months }: YearTotals): MonthTotals {
  return months
    .filter(({ driveCount }) => driveCount > 0)
    .reduce((busiest, month) =>
      month.distanceM > busiest.distanceM ? month : busiest,
    );
}
