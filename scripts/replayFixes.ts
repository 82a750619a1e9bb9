import type { DriveTotals } from 'domain/recording/drive';
import type { LocationFix } from 'domain/recording/locationFix';
import { parseDriveRow, type DriveRow } from 'services/storage/driveRows';

import { createTestDatabase } from '../test/createTestDatabase';
import { createTestRecorder } from '../test/createTestRecorder';

/** The totals do not depend on the batch size; batches only save transactions. */
const BATCH_SIZE = 200;

export function getTimeRangeMs(fixes: LocationFix[]): [number, number] {
  const timesMs = fixes
    .map(({ t }) => t)
    .sort((first, second) => first - second);
  return [Math.floor(timesMs[0]), Math.ceil(timesMs[timesMs.length - 1])];
}

/**
 * Records `segments` as a Pro user at 1 s, with a pause between segments.
 * @param segments At least one, and none empty.
 */
export async function replayFixes(
  segments: LocationFix[][],
): Promise<DriveTotals> {
  const timedSegments = segments
    .map((fixes) => ({ fixes, rangeMs: getTimeRangeMs(fixes) }))
    .sort((first, second) => first.rangeMs[0] - second.rangeMs[0]);
  const { database } = createTestDatabase();
  const { recorder, location, advanceTo, setTier } = createTestRecorder(
    database,
    timedSegments[0].rangeMs[0],
  );
  await setTier('pro');
  await recorder.start(null);

  for (const { fixes, rangeMs } of timedSegments) {
    advanceTo(rangeMs[0]);
    await recorder.resume();
    advanceTo(rangeMs[1]);
    for (let index = 0; index < fixes.length; index += BATCH_SIZE) {
      await location.deliverFixes(fixes.slice(index, index + BATCH_SIZE));
    }
    await recorder.pause();
  }
  await recorder.finish();

  const [row] = await database.query<DriveRow>('SELECT * FROM drives');
  // The recorder keeps no drive when it has rejected every fix.
  if (!row) return { distanceM: 0, movingS: 0, maxSpeedMs: 0, ascentM: 0 };
  const { distanceM, movingS, maxSpeedMs, ascentM } = parseDriveRow(row);
  return { distanceM, movingS, maxSpeedMs, ascentM };
}
