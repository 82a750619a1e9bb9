import type { Coordinate } from 'domain/geometry/coordinate';
import { measureDistanceM } from 'domain/geometry/geodesy';
import { createLineIndex, type LineIndex } from 'domain/geometry/lineIndex';

import type { GpxEntry } from './gpxDocument';

/** Sparse points lie off the road or cut its corners, so the tolerance grows with their spacing. */
const TOLERANCE_PER_EDGE_LENGTH = 0.25;
const MIN_TOLERANCE_M = 100;
const MAX_TOLERANCE_M = 1000;
const MAX_SAMPLE_COUNT = 200;

interface RouteOutline {
  name: string | null;
  start: Coordinate;
  end: Coordinate;
  samples: Coordinate[];
  toleranceM: number;
}

function computeToleranceM({ distanceM, pointCount }: GpxEntry): number {
  const meanEdgeM = distanceM / (pointCount - 1);
  return Math.min(
    MAX_TOLERANCE_M,
    Math.max(MIN_TOLERANCE_M, meanEdgeM * TOLERANCE_PER_EDGE_LENGTH),
  );
}

function createOutline(route: GpxEntry): RouteOutline {
  const line = route.segments.flat();
  const stride = Math.ceil(line.length / MAX_SAMPLE_COUNT);
  return {
    name: route.name,
    start: line[0],
    end: line[line.length - 1],
    samples: line.filter((_point, index) => index % stride === 0),
    toleranceM: computeToleranceM(route),
  };
}

/** @returns A predicate that is true for a route that describes the same ride as `track`. */
function createRideMatcher(track: GpxEntry): (route: RouteOutline) => boolean {
  // Any segment may hold an end, because OsmAnd writes one route for each segment.
  const starts = track.segments.map((segment) => segment[0]);
  const ends = track.segments.map((segment) => segment[segment.length - 1]);
  const trackToleranceM = computeToleranceM(track);
  let lineIndex: LineIndex | undefined;

  return ({ name, start, end, samples, toleranceM }) => {
    const hasSameName = name !== null && name === track.name;
    const radiusM = hasSameName
      ? MAX_TOLERANCE_M
      : Math.max(toleranceM, trackToleranceM);
    const isNearAny = (position: Coordinate, others: Coordinate[]): boolean =>
      others.some((other) => measureDistanceM(position, other) <= radiusM);
    if (!isNearAny(start, starts) || !isNearAny(end, ends)) return false;

    const edges = (lineIndex ??= createLineIndex(track.segments.flat()));
    return samples.every(
      (sample) => edges.findEdgesNear(sample, radiusM).length > 0,
    );
  };
}

/**
 * Planners write one ride twice: as a route of via points and as a track of the road.
 * @returns The tracks, then the routes that no track repeats. An unnamed track takes its route's name.
 */
export function mergeDuplicateRides(
  tracks: readonly GpxEntry[],
  routes: readonly GpxEntry[],
): GpxEntry[] {
  const matchers = tracks.map(createRideMatcher);
  const entries = [...tracks];
  for (const route of routes) {
    const outline = createOutline(route);
    const trackIndex = matchers.findIndex((isSameRide) => isSameRide(outline));
    if (trackIndex === -1) {
      entries.push(route);
    } else {
      const track = entries[trackIndex];
      entries[trackIndex] = { ...track, name: track.name ?? route.name };
    }
  }
  return entries;
}
