import { findBusiestMonth, summarizeYears } from './totals';

const MONTHS = [
  { month: '2024-12', driveCount: 1, distanceM: 0, movingS: 0 },
  { month: '2026-08', driveCount: 2, distanceM: 5000, movingS: 300 },
  { month: '2026-03', driveCount: 3, distanceM: 1000, movingS: 100 },
];

describe('summarizeYears', () => {
  it('totals each year that has a drive, newest first', () => {
    expect(summarizeYears(MONTHS)).toMatchObject([
      { year: 2026, driveCount: 5, distanceM: 6000, movingS: 400 },
      { year: 2024, driveCount: 1, distanceM: 0, movingS: 0 },
    ]);
  });

  it('fills the months without drives', () => {
    const [{ months }] = summarizeYears(MONTHS);

    expect(months.map(({ driveCount }) => driveCount)).toEqual([
      0, 0, 3, 0, 0, 0, 0, 2, 0, 0, 0, 0,
    ]);
  });
});

describe('findBusiestMonth', () => {
  it('returns the month with the greatest distance', () => {
    expect(findBusiestMonth(summarizeYears(MONTHS)[0]).month).toBe('2026-08');
  });

  it('prefers a month with a stationary drive to an empty one', () => {
    expect(findBusiestMonth(summarizeYears(MONTHS)[1]).month).toBe('2024-12');
  });
});
