import { encodeThumbnail } from 'domain/geometry/simplifyPath';
import type { Checkpoint } from 'domain/recording/checkpoint';
import type { Drive, DriveState, DriveTotals } from 'domain/recording/drive';
import type { Sample } from 'domain/recording/locationFix';
import type { ActiveDrive } from 'domain/recording/recordingSnapshot';
import { buildTrack, type Track } from 'domain/recording/trackBuilder';
import { splitIntoSegments } from 'domain/recording/trackSegments';
import type { Route } from 'domain/routes/route';
import type { Database, SqlExecutor } from 'services/interfaces/database';

import { insertTrackPoints, selectTrackPoints } from './driveRows';

export interface DriveStart extends Pick<
  Drive,
  'startedAt' | 'utcOffsetMinutes'
> {
  plannedRoute: Route | null;
}

export interface DriveEnd {
  endedAt: string;
  isLimitReached: boolean;
}

/** Storage of the drive in progress. Every write is one transaction. */
export interface RecordingRepository {
  findActiveDrive(): Promise<ActiveDrive | null>;
  findPlannedRoute(driveId: string): Promise<Route | null>;
  loadTrack(drive: ActiveDrive): Promise<Track>;
  insertDrive(drive: ActiveDrive, start: DriveStart): Promise<void>;
  saveProgress(drive: ActiveDrive, samples: readonly Sample[]): Promise<void>;
  /** Resolves with false when the drive had neither a point nor a memory, and was deleted. */
  finishDrive(drive: ActiveDrive, end: DriveEnd): Promise<boolean>;
  deleteActiveDrive(): Promise<void>;
  /** True from the limit's ending a drive until `clearLimitStop`. */
  hasLimitStop(): Promise<boolean>;
  clearLimitStop(): Promise<void>;
}

async function loadTrack(
  executor: SqlExecutor,
  { id, checkpoint }: ActiveDrive,
): Promise<Track> {
  return buildTrack(
    await selectTrackPoints(executor, id),
    checkpoint.sampleSec,
  );
}

function updateTotals(
  transaction: SqlExecutor,
  driveId: string,
  state: DriveState,
  { distanceM, movingS, maxSpeedMs, ascentM }: DriveTotals,
): Promise<void> {
  return transaction.run(
    `UPDATE drives SET state = ?, distance_m = ?, moving_s = ?, max_speed_ms = ?, ascent_m = ?
     WHERE id = ?`,
    [state, distanceM, movingS, maxSpeedMs, ascentM, driveId],
  );
}

function saveCheckpoint(
  transaction: SqlExecutor,
  { id, checkpoint }: ActiveDrive,
): Promise<void> {
  return transaction.run(
    'INSERT OR REPLACE INTO recording_checkpoints (drive_id, checkpoint_json) VALUES (?, ?)',
    [id, JSON.stringify(checkpoint)],
  );
}

async function hasMemories(
  transaction: SqlExecutor,
  driveId: string,
): Promise<boolean> {
  const rows = await transaction.query(
    `SELECT 1 FROM memories WHERE drive_id = ?
     UNION SELECT 1 FROM pending_memories WHERE drive_id = ?`,
    [driveId, driveId],
  );
  return rows.length > 0;
}

async function finishDrive(
  transaction: SqlExecutor,
  drive: ActiveDrive,
  { endedAt, isLimitReached }: DriveEnd,
): Promise<boolean> {
  const { id } = drive;
  const { points, totals } = await loadTrack(transaction, drive);
  if (points.length === 0 && !(await hasMemories(transaction, id))) {
    await transaction.run('DELETE FROM drives WHERE id = ?', [id]);
    return false;
  }

  await transaction.run('DELETE FROM track_points WHERE drive_id = ?', [id]);
  await insertTrackPoints(transaction, id, points);
  await updateTotals(transaction, id, 'finished', totals);
  const thumbnail = encodeThumbnail(splitIntoSegments(points));
  await transaction.run(
    'UPDATE drives SET ended_at = ?, thumbnail_polyline = ?, thumbnail_gap_indexes = ? WHERE id = ?',
    [endedAt, thumbnail.polyline, JSON.stringify(thumbnail.gapIndexes), id],
  );
  await transaction.run('DELETE FROM planned_routes WHERE drive_id = ?', [id]);
  // A finished drive's checkpoint marks a limit stop that the user has not seen yet.
  if (!isLimitReached) {
    await transaction.run(
      'DELETE FROM recording_checkpoints WHERE drive_id = ?',
      [id],
    );
  }
  return true;
}

/** CROSS JOIN makes SQLite start from the few checkpoints, however many drives there are. */
const CHECKPOINTED_DRIVES =
  'recording_checkpoints CROSS JOIN drives ON drives.id = drive_id';

export function createRecordingRepository(
  database: Database,
): RecordingRepository {
  return {
    async findActiveDrive() {
      const [row] = await database.query<
        Omit<ActiveDrive, 'checkpoint'> & { checkpoint_json: string }
      >(
        `SELECT id, name, state, checkpoint_json FROM ${CHECKPOINTED_DRIVES} WHERE state <> 'finished'`,
      );
      if (!row) return null;
      const { checkpoint_json: checkpointJson, ...drive } = row;
      return { ...drive, checkpoint: JSON.parse(checkpointJson) as Checkpoint };
    },

    async findPlannedRoute(driveId) {
      const [row] = await database.query<{ route_json: string }>(
        'SELECT route_json FROM planned_routes WHERE drive_id = ?',
        [driveId],
      );
      return row ? (JSON.parse(row.route_json) as Route) : null;
    },

    loadTrack: (drive) => loadTrack(database, drive),

    insertDrive: (drive, { startedAt, utcOffsetMinutes, plannedRoute }) =>
      database.runTransaction(async (transaction) => {
        await transaction.run(
          `INSERT INTO drives (id, route_id, name, started_at, utc_offset_minutes, state, sample_sec)
           VALUES (?, ?, ?, ?, ?, ?, ?)`,
          [
            drive.id,
            plannedRoute?.id ?? null,
            drive.name,
            startedAt,
            utcOffsetMinutes,
            drive.state,
            drive.checkpoint.sampleSec,
          ],
        );
        await saveCheckpoint(transaction, drive);
        if (plannedRoute) {
          await transaction.run(
            'INSERT INTO planned_routes (drive_id, route_json) VALUES (?, ?)',
            [drive.id, JSON.stringify(plannedRoute)],
          );
        }
      }),

    saveProgress: (drive, samples) =>
      database.runTransaction(async (transaction) => {
        const { id, state, checkpoint } = drive;
        await insertTrackPoints(transaction, id, samples);
        await updateTotals(transaction, id, state, checkpoint.builder.totals);
        await saveCheckpoint(transaction, drive);
      }),

    finishDrive: (drive, end) =>
      database.runTransaction((transaction) =>
        finishDrive(transaction, drive, end),
      ),

    deleteActiveDrive: () =>
      database.run("DELETE FROM drives WHERE state IN ('recording', 'paused')"),

    async hasLimitStop() {
      const rows = await database.query(
        `SELECT id FROM ${CHECKPOINTED_DRIVES} WHERE state = 'finished'`,
      );
      return rows.length > 0;
    },

    clearLimitStop: () =>
      database.run(
        `DELETE FROM recording_checkpoints
         WHERE drive_id IN (SELECT id FROM ${CHECKPOINTED_DRIVES} WHERE state = 'finished')`,
      ),
  };
}
