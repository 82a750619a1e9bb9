import type { Coordinate } from 'domain/geometry/coordinate';
import { simplifySegments } from 'domain/geometry/simplify';
import type { Drive, TrackPoint } from 'domain/recording/drive';
import { splitIntoSegments } from 'domain/recording/trackSegments';
import { createRouteFromPath } from 'domain/routes/createRouteFromPath';
import type { Route } from 'domain/routes/route';

import { buildDriveProfile, type ProfileSample } from './driveProfile';

/** Enough to measure curvature, and to follow a whole day's drive without a false off-route notice. */
const MAX_TRACK_VERTEX_COUNT = 6000;

/** All that Drive Detail needs of a track. Its size is bounded, however long the drive. */
export interface DriveTrack {
  segments: Coordinate[][];
  profile: ProfileSample[];
}

export function buildDriveTrack(
  points: readonly TrackPoint[],
  distanceM: number,
): DriveTrack {
  const segments = simplifySegments(
    splitIntoSegments(points),
    MAX_TRACK_VERTEX_COUNT,
  );
  return {
    segments: segments.map((segment) =>
      segment.map(({ lat, lng }) => ({ lat, lng })),
    ),
    profile: buildDriveProfile(points, distanceM),
  };
}

/** @param track Has at least one position. */
export function createRouteFromDrive(
  drive: Drive,
  track: DriveTrack,
  identity: Pick<Route, 'id' | 'createdAt'>,
): Route {
  return createRouteFromPath(track.segments, {
    ...identity,
    name: drive.name,
    source: 'drive',
    // A drive often starts at home.
    isStartPrivate: true,
    distanceM: drive.distanceM,
    durationS: drive.movingS,
  });
}
