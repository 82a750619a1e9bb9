import type { Drive } from 'domain/recording/drive';
import {
  groupPagesByMonth,
  type TimelineCursor,
} from 'domain/statistics/timeline';

import { insertFinishedDrive } from '../../../dev/insertFinishedDrive';
import {
  buildFinishedDrive,
  buildStraightTrack,
} from '../../../test/builders/buildFinishedDrive';
import { createTestDatabase } from '../../../test/createTestDatabase';
import {
  createDriveRepository,
  TIMELINE_PAGE_SIZE,
  type DriveRepository,
} from './driveRepository';

async function setUp(drives: Partial<Drive>[]) {
  const { database } = createTestDatabase();
  for (const [index, overrides] of drives.entries()) {
    const drive = buildFinishedDrive({ id: `drive-${index}`, ...overrides });
    await insertFinishedDrive(database, drive, buildStraightTrack(3));
  }
  return { database, repository: createDriveRepository(database) };
}

async function loadAllPages(repository: DriveRepository) {
  const pages = [];
  let cursor: TimelineCursor | null = null;
  do {
    const page = await repository.loadTimelinePage(cursor);
    pages.push(page);
    cursor = page.nextCursor;
  } while (cursor);
  return pages;
}

describe('the timeline', () => {
  it.each([
    [0, 1],
    [TIMELINE_PAGE_SIZE, 1],
    [TIMELINE_PAGE_SIZE + 1, 2],
  ])(
    'lists %i drives with one start time once each, on %i pages',
    async (driveCount, pageCount) => {
      const { repository } = await setUp(Array(driveCount).fill({}));

      const pages = await loadAllPages(repository);

      const ids = pages.flatMap((page) => page.drives.map(({ id }) => id));
      expect(pages).toHaveLength(pageCount);
      expect(ids).toHaveLength(driveCount);
      expect(new Set(ids).size).toBe(driveCount);
    },
  );

  it('totals a whole month when the page holds only part of it', async () => {
    const { repository } = await setUp(
      Array(25).fill({ distanceM: 1000, movingS: 60 }),
    );

    const page = await repository.loadTimelinePage(null);

    expect(page.months).toEqual([
      { month: '2026-09', driveCount: 25, distanceM: 25_000, movingS: 1500 },
    ]);
  });

  it('joins a month that spans two pages', async () => {
    const { repository } = await setUp([
      ...Array(25).fill({}),
      { startedAt: '2026-10-02T10:00:00.000Z' },
      { startedAt: '2025-09-02T10:00:00.000Z' },
    ]);

    const months = groupPagesByMonth(await loadAllPages(repository));

    expect(
      months.map(({ totals, drives }) => [totals.month, drives.length]),
    ).toEqual([
      ['2026-10', 1],
      ['2026-09', 25],
      ['2025-09', 1],
    ]);
  });

  it.each([
    ['2026-07-31T22:30:00.000Z', 120, '2026-08'],
    ['2026-08-01T02:30:00.000Z', -240, '2026-07'],
    ['2026-12-31T18:20:00.000Z', 345, '2027-01'],
  ])(
    'lists a drive started at %s with offset %i in %s',
    async (startedAt, utcOffsetMinutes, month) => {
      const { repository } = await setUp([{ startedAt, utcOffsetMinutes }]);

      expect(await repository.loadTimelinePage(null)).toMatchObject({
        drives: [{ month }],
        months: [{ month }],
      });
    },
  );
});

describe('statistics', () => {
  it('are zero without drives', async () => {
    const { repository } = await setUp([]);

    expect(await repository.loadLifetimeTotals()).toEqual({
      driveCount: 0,
      distanceM: 0,
      movingS: 0,
    });
    expect(await repository.listRecords()).toEqual([]);
  });

  it('leave out the drive in progress', async () => {
    const { database, repository } = await setUp([
      { distanceM: 1000, movingS: 60 },
      {},
    ]);
    await database.run(
      "UPDATE drives SET state = 'recording' WHERE id = 'drive-1'",
    );

    expect(await repository.loadLifetimeTotals()).toEqual({
      driveCount: 1,
      distanceM: 1000,
      movingS: 60,
    });
  });

  it('give each record to its best drive, and a tie to the earliest', async () => {
    const { repository } = await setUp([
      { distanceM: 90_000, ascentM: 0 },
      { movingS: 9000, ascentM: 0 },
      { startedAt: '2025-01-01T10:00:00.000Z', ascentM: 0 },
    ]);

    const records = await repository.listRecords();

    expect(records.map(({ metric, drive }) => [metric, drive.id])).toEqual([
      ['distanceM', 'drive-0'],
      ['movingS', 'drive-1'],
      ['maxSpeedMs', 'drive-2'],
    ]);
  });
});

describe('a drive', () => {
  it('is renamed alone', async () => {
    const { repository } = await setUp([{}, {}]);

    await repository.renameDrive('drive-0', "Col d'Izoard");

    expect(await repository.findDrive('drive-0')).toMatchObject({
      name: "Col d'Izoard",
    });
    expect(await repository.findDrive('drive-1')).toMatchObject({
      name: 'Sunday morning loop',
    });
  });

  it('is deleted with its track points, and no others', async () => {
    const { repository } = await setUp([{}, {}]);

    await repository.deleteDrive('drive-0');

    expect(await repository.findDrive('drive-0')).toBeNull();
    expect(await repository.loadTrackPoints('drive-0')).toEqual([]);
    expect(await repository.loadTrackPoints('drive-1')).toHaveLength(3);
  });
});
