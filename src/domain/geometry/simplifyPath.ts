import type { Coordinate } from './coordinate';
import { measureDistanceM } from './geodesy';
import { encodePath, type EncodedPath } from './polyline';
import { simplifySegments } from './simplify';

const THUMBNAIL_VERTEX_COUNT = 80;

/** The ends of segments may take at most half of a vertex budget. */
const MIN_VERTICES_PER_SEGMENT = 4;

type Segments = readonly (readonly Coordinate[])[];

/** Joins segments across their narrowest gaps until at most `maxSegmentCount` remain. */
function joinNarrowestGaps(
  segments: Segments,
  maxSegmentCount: number,
): Segments {
  if (segments.length <= maxSegmentCount) return segments;
  const startIndexes = segments
    .slice(1)
    .map((segment, index) => ({
      startIndex: index + 1,
      gapM: measureDistanceM(segments[index].at(-1)!, segment[0]),
    }))
    .sort((first, second) => second.gapM - first.gapM)
    .slice(0, maxSegmentCount - 1)
    .map(({ startIndex }) => startIndex)
    .sort((first, second) => first - second);
  return [0, ...startIndexes].map((startIndex, index) =>
    segments.slice(startIndex, startIndexes[index]).flat(),
  );
}

/** Encodes `segments` in at most `maxVertexCount` vertices, however many gaps they have. No segment may be empty. */
export function encodeSimplifiedPath(
  segments: Segments,
  maxVertexCount: number,
): EncodedPath {
  const maxSegmentCount = Math.floor(maxVertexCount / MIN_VERTICES_PER_SEGMENT);
  return encodePath(
    simplifySegments(
      joinNarrowestGaps(segments, maxSegmentCount),
      maxVertexCount,
    ),
  );
}

export function encodeThumbnail(segments: Segments): EncodedPath {
  return encodeSimplifiedPath(segments, THUMBNAIL_VERTEX_COUNT);
}
