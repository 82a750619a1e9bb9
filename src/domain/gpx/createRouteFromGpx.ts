import { measureDistanceM } from 'domain/geometry/geodesy';
import { simplifySegments } from 'domain/geometry/simplify';
import { createRouteFromPath } from 'domain/routes/createRouteFromPath';
import { MAX_NAME_LENGTH, type Route } from 'domain/routes/route';

import { dropShortSegments } from './dropShortSegments';
import type { GpxEntry, GpxPoint } from './gpxDocument';

/** A longer line is simplified, because the map and the route follower hold every vertex. */
export const MAX_STORED_VERTEX_COUNT = 20_000;
/** Simplification is quadratic at worst, so it works on runs of this many edges. */
const SIMPLIFIED_RUN_EDGE_COUNT = 256;

const MIN_MOVING_SPEED_MS = 1;
const MIN_TIMED_DISTANCE_SHARE = 0.9;
/** Outside this range the times are a walker's or an exporter's placeholders. */
const MIN_MEAN_SPEED_MS = 4;
const MAX_MEAN_SPEED_MS = 50;

function splitIntoRuns(segment: GpxPoint[]): GpxPoint[][] {
  const runs: GpxPoint[][] = [];
  for (
    let index = 0;
    index < segment.length - 1;
    index += SIMPLIFIED_RUN_EDGE_COUNT
  ) {
    runs.push(segment.slice(index, index + SIMPLIFIED_RUN_EDGE_COUNT + 1));
  }
  return runs;
}

function simplifyLongPath(segments: GpxPoint[][]): GpxPoint[][] {
  const runsBySegment = segments.map(splitIntoRuns);
  const runs = simplifySegments(runsBySegment.flat(), MAX_STORED_VERTEX_COUNT);
  let runIndex = 0;
  // Consecutive runs share a vertex.
  return runsBySegment.map(({ length }) =>
    runs
      .slice(runIndex, (runIndex += length))
      .flatMap((run, index) => (index === 0 ? run : run.slice(1))),
  );
}

/** @returns The time in motion, or null when the file's times do not describe a drive. */
function estimateDurationS({ segments, distanceM }: GpxEntry): number | null {
  let movingM = 0;
  let movingS = 0;
  for (const segment of segments) {
    for (let index = 1; index < segment.length; index++) {
      const from = segment[index - 1];
      const to = segment[index];
      if (from.t === null || to.t === null || to.t <= from.t) continue;
      const edgeM = measureDistanceM(from, to);
      const edgeS = (to.t - from.t) / 1000;
      if (edgeM / edgeS <= MIN_MOVING_SPEED_MS) continue;
      movingM += edgeM;
      movingS += edgeS;
    }
  }
  const meanSpeedMs = movingM / movingS;
  const isPlausible =
    movingM >= distanceM * MIN_TIMED_DISTANCE_SHARE &&
    meanSpeedMs >= MIN_MEAN_SPEED_MS &&
    meanSpeedMs <= MAX_MEAN_SPEED_MS;
  return isPlausible ? Math.round(movingS) : null;
}

function truncateName(name: string): string {
  // The cut must not leave half of a surrogate pair.
  return name
    .slice(0, MAX_NAME_LENGTH)
    .replace(/[\ud800-\udbff]$/, '')
    .trim();
}

export function createRouteFromGpx(
  entry: GpxEntry,
  {
    id,
    createdAt,
    defaultName,
  }: Pick<Route, 'id' | 'createdAt'> & { defaultName: string },
): Route {
  const segments = dropShortSegments(entry.segments);
  const isLong = entry.pointCount > MAX_STORED_VERTEX_COUNT;
  return createRouteFromPath(isLong ? simplifyLongPath(segments) : segments, {
    id,
    name: truncateName(entry.name ?? defaultName),
    createdAt,
    source: 'gpx',
    // A recorded track often starts at home.
    isStartPrivate: true,
    distanceM: entry.distanceM,
    durationS: estimateDurationS(entry),
  });
}
