import type { Coordinate } from 'domain/geometry/coordinate';
import { simplifySegments } from 'domain/geometry/simplify';
import type { Drive, TrackPoint } from 'domain/recording/drive';
import { splitIntoSegments } from 'domain/recording/trackSegments';
import { createRouteFromPath } from 'domain/routes/createRouteFromPath';
import type { Route } from 'domain/routes/route';

import { buildDriveProfile, type ProfileSample } from './driveProfile';

/** Colouring by curvature adds up to 600 vertices, and the map takes at most 2,000. */
const MAX_MAP_VERTEX_COUNT = 1400;
/** Enough to stay well within the off-route distance on a whole day's drive. */
const MAX_ROUTE_VERTEX_COUNT = 10_000;

/** All that Drive Detail shows of a track. Its size does not grow with the drive. */
export interface DriveTrack {
  segments: Coordinate[][];
  profile: ProfileSample[];
}

function simplifyTrack(
  points: readonly TrackPoint[],
  maxVertexCount: number,
): Coordinate[][] {
  return simplifySegments(splitIntoSegments(points), maxVertexCount).map(
    (segment) => segment.map(({ lat, lng }) => ({ lat, lng })),
  );
}

export function buildDriveTrack(
  drive: Drive,
  points: readonly TrackPoint[],
): DriveTrack {
  return {
    segments: simplifyTrack(points, MAX_MAP_VERTEX_COUNT),
    profile: buildDriveProfile(points, drive.distanceM),
  };
}

/** @param points At least one. */
export function createRouteFromDrive(
  drive: Drive,
  points: readonly TrackPoint[],
  identity: Pick<Route, 'id' | 'createdAt'>,
): Route {
  return createRouteFromPath(simplifyTrack(points, MAX_ROUTE_VERTEX_COUNT), {
    ...identity,
    name: drive.name,
    source: 'drive',
    // A drive often starts at home.
    isStartPrivate: true,
    distanceM: drive.distanceM,
    durationS: drive.movingS,
  });
}
