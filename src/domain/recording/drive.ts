import type { Coordinate } from 'domain/geometry/coordinate';
import type { SampleInterval } from 'domain/settings/settings';

export type DriveState = 'recording' | 'paused' | 'finished';

export interface DriveTotals {
  distanceM: number;
  movingS: number;
  maxSpeedMs: number;
  ascentM: number;
}

export interface Drive extends DriveTotals {
  id: string;
  routeId: string | null;
  name: string;
  /** ISO 8601, UTC, like `endedAt`. */
  startedAt: string;
  endedAt: string | null;
  /** Minutes east of UTC where the drive started; dates are shown in this offset. */
  utcOffsetMinutes: number;
  state: DriveState;
  sampleSec: SampleInterval;
}

export interface TrackPoint extends Coordinate {
  /** Epoch milliseconds. */
  t: number;
  /** Increases at each pause or interruption; no distance lies between segments. */
  segmentIndex: number;
  /** Above sea level; null when unknown. */
  altM: number | null;
  speedMs: number;
  accM: number;
}
