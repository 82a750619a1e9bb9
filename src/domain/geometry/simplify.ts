import FlatQueue from 'flatqueue';

import { normalizeDegrees, type Coordinate } from './coordinate';
import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from './geodesy';

/** A vertex nearer than this to the simplified line adds nothing visible. */
const MIN_DEVIATION_M = 0.5;

/** A run of vertices, and the one that deviates most from the chord between its ends. */
interface Span {
  segmentIndex: number;
  startIndex: number;
  endIndex: number;
  splitIndex: number;
  deviationM: number;
}

function measureSpan(
  line: readonly Coordinate[],
  segmentIndex: number,
  startIndex: number,
  endIndex: number,
): Span {
  const start = line[startIndex];
  const lngScale = Math.cos(start.lat * RADIANS_PER_DEGREE);
  const chordX = normalizeDegrees(line[endIndex].lng - start.lng) * lngScale;
  const chordY = line[endIndex].lat - start.lat;
  const chordSquared = chordX * chordX + chordY * chordY || Infinity;

  // The projection is inline because a call per vertex triples the time without a JIT.
  let splitIndex = startIndex;
  let maxDeviationSquared = 0;
  for (let index = startIndex + 1; index < endIndex; index++) {
    const vertex = line[index];
    const x = (vertex.lng - start.lng) * lngScale;
    const y = vertex.lat - start.lat;
    const projection = (x * chordX + y * chordY) / chordSquared;
    const fraction = projection < 0 ? 0 : projection > 1 ? 1 : projection;
    const deviationX = x - chordX * fraction;
    const deviationY = y - chordY * fraction;
    const deviationSquared = deviationX * deviationX + deviationY * deviationY;
    if (deviationSquared > maxDeviationSquared) {
      maxDeviationSquared = deviationSquared;
      splitIndex = index;
    }
  }
  const deviationM = Math.sqrt(maxDeviationSquared) * METERS_PER_DEGREE;
  return { segmentIndex, startIndex, endIndex, splitIndex, deviationM };
}

/**
 * Douglas-Peucker simplification to a vertex budget that all segments share. It always adds the
 * vertex that deviates most, so hairpins survive, and it is iterative, so Hermes cannot overflow.
 * The ends of every segment are kept, even when they alone exceed `maxVertexCount`.
 */
export function simplifySegments<Vertex extends Coordinate>(
  segments: readonly (readonly Vertex[])[],
  maxVertexCount: number,
): Vertex[][] {
  const spans = new FlatQueue<Span>();
  const enqueueSpan = (
    segmentIndex: number,
    startIndex: number,
    endIndex: number,
  ): void => {
    const span = measureSpan(
      segments[segmentIndex],
      segmentIndex,
      startIndex,
      endIndex,
    );
    if (span.deviationM > MIN_DEVIATION_M) spans.push(span, -span.deviationM);
  };

  const keptIndexes = segments.map((segment, segmentIndex) => {
    if (segment.length < 2) return segment.map((_vertex, index) => index);
    enqueueSpan(segmentIndex, 0, segment.length - 1);
    return [0, segment.length - 1];
  });

  for (let count = keptIndexes.flat().length; count < maxVertexCount; count++) {
    const span = spans.pop();
    if (!span) break;
    keptIndexes[span.segmentIndex].push(span.splitIndex);
    enqueueSpan(span.segmentIndex, span.startIndex, span.splitIndex);
    enqueueSpan(span.segmentIndex, span.splitIndex, span.endIndex);
  }

  return keptIndexes.map((indexes, segmentIndex) =>
    indexes
      .sort((first, second) => first - second)
      .map((index) => segments[segmentIndex][index]),
  );
}
