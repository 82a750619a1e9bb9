import type { Coordinate } from 'domain/geometry/coordinate';
import { measureDistanceM } from 'domain/geometry/geodesy';
import { simplifySegments } from 'domain/geometry/simplify';

import type { TrackPoint } from './drive';
import { splitIntoSegments } from './trackSegments';

const MIN_VERTEX_SPACING_M = 8;
const MAX_TAIL_VERTEX_COUNT = 100;
const ARCHIVED_TAIL_VERTEX_COUNT = 40;
export const MAX_HISTORY_VERTEX_COUNT = 1500;
const COMPACTED_HISTORY_VERTEX_COUNT = 1000;

/**
 * The line of the drive in progress, bounded in size. A map rebuilds a whole line at every
 * change, so a sample changes only the short tail, and `history` keeps its identity.
 */
export interface LiveTrack {
  /** Simplified segments. Unless a gap follows, the last one ends where `tail` starts. */
  history: Coordinate[][];
  tail: TrackPoint[];
}

export const EMPTY_LIVE_TRACK: LiveTrack = { history: [], tail: [] };

function archiveTail({ history, tail }: LiveTrack): Coordinate[][] {
  if (tail.length < 2) return history;
  const [vertices] = simplifySegments([tail], ARCHIVED_TAIL_VERTEX_COUNT);
  const lastSegment = history.at(-1);
  const segments =
    lastSegment?.at(-1) === tail[0]
      ? [...history.slice(0, -1), lastSegment.concat(vertices.slice(1))]
      : [...history, vertices];
  const vertexCount = segments.reduce((sum, { length }) => sum + length, 0);
  return vertexCount > MAX_HISTORY_VERTEX_COUNT
    ? simplifySegments(segments, COMPACTED_HISTORY_VERTEX_COUNT)
    : segments;
}

/** For a whole recovered drive, which one simplification handles faster than `extendLiveTrack`. */
export function createLiveTrack(points: readonly TrackPoint[]): LiveTrack {
  return {
    history: simplifySegments(
      splitIntoSegments(points),
      COMPACTED_HISTORY_VERTEX_COUNT,
    ),
    tail: points.slice(-1),
  };
}

/** Returns `track` itself when `points` add nothing visible. */
export function extendLiveTrack(
  track: LiveTrack,
  points: readonly TrackPoint[],
): LiveTrack {
  return points.reduce((current, point) => {
    const last = current.tail.at(-1);
    if (last && point.t <= last.t) return current;
    if (last?.segmentIndex !== point.segmentIndex) {
      return { history: archiveTail(current), tail: [point] };
    }
    if (measureDistanceM(last, point) < MIN_VERTEX_SPACING_M) return current;
    return current.tail.length < MAX_TAIL_VERTEX_COUNT
      ? { history: current.history, tail: [...current.tail, point] }
      : { history: archiveTail(current), tail: [last, point] };
  }, track);
}
