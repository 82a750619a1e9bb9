import { measureSegmentsLengthM } from 'domain/geometry/line';

import { dropShortSegments } from './dropShortSegments';
import type { GpxDocument, GpxEntry, GpxPath } from './gpxDocument';
import { GpxError } from './gpxError';
import { mergeDuplicateRides } from './mergeDuplicateRides';

function measurePaths(paths: readonly GpxPath[]): GpxEntry[] {
  return paths
    .filter(({ segments }) => dropShortSegments(segments).length > 0)
    .map(({ name, segments }) => ({
      name,
      segments,
      pointCount: segments.reduce((count, { length }) => count + length, 0),
      distanceM: measureSegmentsLengthM(segments),
    }));
}

/**
 * Lists the rides of a document, each once.
 * @throws GpxError when no track or route has two consecutive points.
 */
export function listGpxEntries(gpx: GpxDocument): GpxEntry[] {
  const entries = mergeDuplicateRides(
    measurePaths(gpx.tracks),
    measurePaths(gpx.routes),
  );
  if (entries.length === 0) {
    throw new GpxError(gpx.waypointCount > 0 ? 'onlyWaypoints' : 'noPath');
  }
  return entries.length === 1
    ? [{ ...entries[0], name: entries[0].name ?? gpx.name }]
    : entries.map((entry, index) => ({
        ...entry,
        name: entry.name ?? (gpx.name && `${gpx.name} ${index + 1}`),
      }));
}
