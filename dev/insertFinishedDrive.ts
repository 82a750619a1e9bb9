import { encodeThumbnail } from 'domain/geometry/simplifyPath';
import type { Drive, TrackPoint } from 'domain/recording/drive';
import { splitIntoSegments } from 'domain/recording/trackSegments';
import type { SqlExecutor } from 'services/interfaces/database';
import { insertTrackPoints } from 'services/storage/driveRows';

/** Writes a drive as the recorder leaves it when it finishes. */
export async function insertFinishedDrive(
  executor: SqlExecutor,
  drive: Drive,
  points: readonly TrackPoint[] = [],
): Promise<void> {
  const thumbnail = encodeThumbnail(splitIntoSegments(points));
  await executor.run(
    `INSERT INTO drives (id, route_id, name, started_at, ended_at, utc_offset_minutes, state,
       sample_sec, distance_m, moving_s, max_speed_ms, ascent_m, thumbnail_polyline,
       thumbnail_gap_indexes)
     VALUES (?, ?, ?, ?, ?, ?, 'finished', ?, ?, ?, ?, ?, ?, ?)`,
    [
      drive.id,
      drive.routeId,
      drive.name,
      drive.startedAt,
      drive.endedAt,
      drive.utcOffsetMinutes,
      drive.sampleSec,
      drive.distanceM,
      drive.movingS,
      drive.maxSpeedMs,
      drive.ascentM,
      thumbnail.polyline,
      JSON.stringify(thumbnail.gapIndexes),
    ],
  );
  await insertTrackPoints(executor, drive.id, points);
}
