import type { Drive, DriveState, TrackPoint } from 'domain/recording/drive';
import type { SampleInterval } from 'domain/settings/settings';
import type { SqlExecutor } from 'services/interfaces/database';

/** Each statement crosses to native code, so rows are inserted in batches. */
const POINTS_PER_STATEMENT = 500;

export interface DriveRow {
  id: string;
  route_id: string | null;
  name: string;
  started_at: string;
  ended_at: string | null;
  utc_offset_minutes: number;
  state: DriveState;
  sample_sec: SampleInterval;
  distance_m: number;
  moving_s: number;
  max_speed_ms: number;
  ascent_m: number;
  thumbnail_polyline: string;
  /** JSON array. */
  thumbnail_gap_indexes: string;
}

export function parseDriveRow(row: DriveRow): Drive {
  return {
    id: row.id,
    routeId: row.route_id,
    name: row.name,
    startedAt: row.started_at,
    endedAt: row.ended_at,
    utcOffsetMinutes: row.utc_offset_minutes,
    state: row.state,
    sampleSec: row.sample_sec,
    distanceM: row.distance_m,
    movingS: row.moving_s,
    maxSpeedMs: row.max_speed_ms,
    ascentM: row.ascent_m,
  };
}

/** In time order. */
export function selectTrackPoints(
  executor: SqlExecutor,
  driveId: string,
): Promise<TrackPoint[]> {
  return executor.query<TrackPoint>(
    `SELECT t, segment_index AS segmentIndex, lat, lng, alt_m AS altM,
       speed_ms AS speedMs, acc_m AS accM
     FROM track_points WHERE drive_id = ? ORDER BY t`,
    [driveId],
  );
}

/** Ignores a point whose timestamp the drive already has. */
export async function insertTrackPoints(
  executor: SqlExecutor,
  driveId: string,
  points: readonly TrackPoint[],
): Promise<void> {
  for (let start = 0; start < points.length; start += POINTS_PER_STATEMENT) {
    const batch = points.slice(start, start + POINTS_PER_STATEMENT);
    await executor.run(
      `INSERT OR IGNORE INTO track_points
         (drive_id, t, segment_index, lat, lng, alt_m, speed_ms, acc_m)
       VALUES ${batch.map(() => '(?, ?, ?, ?, ?, ?, ?, ?)').join(', ')}`,
      batch.flatMap((point) => [
        driveId,
        point.t,
        point.segmentIndex,
        point.lat,
        point.lng,
        point.altM,
        point.speedMs,
        point.accM,
      ]),
    );
  }
}
