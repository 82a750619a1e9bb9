import type { Drive, TrackPoint } from 'domain/recording/drive';
import {
  RECORD_METRICS,
  type PersonalRecord,
  type RecordMetric,
} from 'domain/statistics/records';
import type {
  TimelineCursor,
  TimelineDrive,
  TimelinePage,
} from 'domain/statistics/timeline';
import type { MonthTotals, PeriodTotals } from 'domain/statistics/totals';
import type { Database } from 'services/interfaces/database';

import { parseDriveRow, selectTrackPoints, type DriveRow } from './driveRows';

export const TIMELINE_PAGE_SIZE = 20;

/** Finished drives. Only `loadTrackPoints` reads track points. */
export interface DriveRepository {
  /** @param cursor The previous page's `nextCursor`, or null for the first page. */
  loadTimelinePage(cursor: TimelineCursor | null): Promise<TimelinePage>;
  loadLifetimeTotals(): Promise<PeriodTotals>;
  /** Each month that has a drive, newest first. */
  listMonthTotals(): Promise<MonthTotals[]>;
  /** A metric that is zero for every drive has no record. */
  listRecords(): Promise<PersonalRecord[]>;
  findDrive(driveId: string): Promise<Drive | null>;
  loadTrackPoints(driveId: string): Promise<TrackPoint[]>;
  renameDrive(driveId: string, name: string): Promise<void>;
  /** Cascades to track points and memories. `MemoryRepository.deleteOrphanedFiles` then removes the media. */
  deleteDrive(driveId: string): Promise<void>;
}

interface TimelineRow extends DriveRow {
  local_month: string;
  memory_count: number;
}

const FINISHED_DRIVES = "drives WHERE state = 'finished'";
const TOTALS =
  'count(*) AS driveCount, total(distance_m) AS distanceM, total(moving_s) AS movingS';

const RECORD_COLUMNS: Record<RecordMetric, string> = {
  distanceM: 'distance_m',
  ascentM: 'ascent_m',
  movingS: 'moving_s',
  maxSpeedMs: 'max_speed_ms',
};

function parseTimelineRow(row: TimelineRow): TimelineDrive {
  return {
    ...parseDriveRow(row),
    month: row.local_month,
    thumbnail: {
      polyline: row.thumbnail_polyline,
      gapIndexes: JSON.parse(row.thumbnail_gap_indexes) as number[],
    },
    memoryCount: row.memory_count,
  };
}

export function createDriveRepository(database: Database): DriveRepository {
  function selectMonthTotals(
    firstMonth: string = '0000-01',
    lastMonth: string = '9999-12',
  ): Promise<MonthTotals[]> {
    return database.query<MonthTotals>(
      `SELECT local_month AS month, ${TOTALS}
       FROM ${FINISHED_DRIVES} AND local_month BETWEEN ? AND ?
       GROUP BY local_month ORDER BY local_month DESC`,
      [firstMonth, lastMonth],
    );
  }

  async function loadTimelinePage(
    cursor: TimelineCursor | null,
  ): Promise<TimelinePage> {
    // The extra row shows whether another page follows.
    const rows = await database.query<TimelineRow>(
      `SELECT *, (SELECT count(*) FROM memories WHERE drive_id = drives.id) AS memory_count
       FROM ${FINISHED_DRIVES} ${cursor ? 'AND (local_month, started_at, id) < (?, ?, ?)' : ''}
       ORDER BY local_month DESC, started_at DESC, id DESC
       LIMIT ${TIMELINE_PAGE_SIZE + 1}`,
      cursor ? [cursor.month, cursor.startedAt, cursor.id] : [],
    );
    if (rows.length === 0) return { drives: [], months: [], nextCursor: null };

    const drives = rows.slice(0, TIMELINE_PAGE_SIZE).map(parseTimelineRow);
    const { month, startedAt, id } = drives[drives.length - 1];
    return {
      drives,
      months: await selectMonthTotals(month, drives[0].month),
      nextCursor: rows.length > drives.length ? { month, startedAt, id } : null,
    };
  }

  async function selectRecord(metric: RecordMetric): Promise<PersonalRecord[]> {
    const column = RECORD_COLUMNS[metric];
    const rows = await database.query<DriveRow>(
      `SELECT * FROM ${FINISHED_DRIVES} AND ${column} > 0
       ORDER BY ${column} DESC, started_at LIMIT 1`,
    );
    return rows.map((row) => ({ metric, drive: parseDriveRow(row) }));
  }

  return {
    loadTimelinePage,
    async loadLifetimeTotals() {
      const [totals] = await database.query<PeriodTotals>(
        `SELECT ${TOTALS} FROM ${FINISHED_DRIVES}`,
      );
      return totals;
    },
    listMonthTotals: () => selectMonthTotals(),
    listRecords: async () =>
      (await Promise.all(RECORD_METRICS.map(selectRecord))).flat(),
    async findDrive(driveId) {
      const [row] = await database.query<DriveRow>(
        `SELECT * FROM ${FINISHED_DRIVES} AND id = ?`,
        [driveId],
      );
      return row ? parseDriveRow(row) : null;
    },
    loadTrackPoints: (driveId) => selectTrackPoints(database, driveId),
    renameDrive: (driveId, name) =>
      database.run('UPDATE drives SET name = ? WHERE id = ?', [name, driveId]),
    deleteDrive: (driveId) =>
      database.run(`DELETE FROM ${FINISHED_DRIVES} AND id = ?`, [driveId]),
  };
}
