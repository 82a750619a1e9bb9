import type { Coordinate } from 'domain/geometry/coordinate';
import { measureDistanceM } from 'domain/geometry/geodesy';
import type { TrackPoint } from 'domain/recording/drive';

/** About one for each point of a chart's width. */
export const MAX_PROFILE_INTERVAL_COUNT = 240;

export interface ProfileSample extends Coordinate {
  /** From the start of the drive. */
  distanceM: number;
  /** Epoch milliseconds. */
  t: number;
  altM: number | null;
  /** The mean while moving since the previous sample. */
  speedMs: number;
}

/**
 * Samples a track at even distances, from its first point to the last one that moved.
 * @param points In time order.
 * @param totalDistanceM The length of the track's segments.
 */
export function buildDriveProfile(
  points: readonly TrackPoint[],
  totalDistanceM: number,
): ProfileSample[] {
  if (points.length === 0) return [];
  const intervalM = totalDistanceM / MAX_PROFILE_INTERVAL_COUNT;
  const samples: ProfileSample[] = [];
  let distanceM = 0;
  let speedSumMs = 0;
  let movingCount = 0;
  let lastMoved = points[0];

  function addSample({ lat, lng, t, altM, speedMs }: TrackPoint): void {
    const meanSpeedMs = movingCount > 0 ? speedSumMs / movingCount : speedMs;
    samples.push({ lat, lng, t, altM, distanceM, speedMs: meanSpeedMs });
    speedSumMs = 0;
    movingCount = 0;
  }

  addSample(points[0]);
  for (let index = 1; index < points.length; index++) {
    const point = points[index];
    if (point.segmentIndex !== points[index - 1].segmentIndex) continue;
    const edgeM = measureDistanceM(points[index - 1], point);
    if (edgeM === 0) continue;
    distanceM += edgeM;
    speedSumMs += point.speedMs;
    movingCount++;
    lastMoved = point;
    if (distanceM >= samples.length * intervalM) addSample(point);
  }
  if (movingCount > 0) addSample(lastMoved);
  return samples;
}

/** @param profile At least one sample. */
export function findNearestSample(
  profile: readonly ProfileSample[],
  distanceM: number,
): ProfileSample {
  return profile.reduce((nearest, sample) =>
    Math.abs(sample.distanceM - distanceM) <
    Math.abs(nearest.distanceM - distanceM)
      ? sample
      : nearest,
  );
}
