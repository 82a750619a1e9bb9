import { measureBearing } from 'domain/geometry/geodesy';
import {
  getPositionAt,
  measureLine,
  sliceLine,
  type MeasuredLine,
} from 'domain/geometry/lineMeasure';

import type { Path, RoutedPath } from './path';
import { findUTurnIndexes } from './routeQuality';
import { MAX_REQUEST_POINTS, type RequestPoint } from './routeRequest';
import type { SearchSession } from './searchSession';

const MIN_TRACE_INTERVAL_M = 500;
/** How far a trace point may move from its even position, as a fraction of the interval. */
const WINDOW_FRACTION = 0.3;

interface PlacedPoint {
  point: RequestPoint;
  distanceM: number;
}

/** The middle of the longest edge between two distances. Long edges lie clear of junctions and have a reliable heading. */
function placeOnLongestEdge(
  line: MeasuredLine,
  startM: number,
  endM: number,
): PlacedPoint {
  const section = measureLine(sliceLine(line, startM, endM));
  const { vertices, distancesM } = section;
  const getEdgeLengthM = (edgeIndex: number): number =>
    distancesM[edgeIndex + 1] - distancesM[edgeIndex];
  let index = 0;
  for (let edgeIndex = 1; edgeIndex < vertices.length - 1; edgeIndex++) {
    if (getEdgeLengthM(edgeIndex) > getEdgeLengthM(index)) index = edgeIndex;
  }
  const middleM = distancesM[index] + getEdgeLengthM(index) / 2;
  return {
    point: {
      ...getPositionAt(section, middleM),
      role: 'trace',
      heading: measureBearing(vertices[index], vertices[index + 1]),
    },
    distanceM: startM + middleM,
  };
}

/**
 * Request points that make the router follow `path`: its anchors, its U-turns, and points spread along it.
 * @param maxPointCount At least the number of anchors.
 */
export function selectTracePoints(
  { line, anchors }: Path,
  maxPointCount: number,
): RequestPoint[] {
  const measuredLine = measureLine(line);
  const { distancesM, lengthM } = measuredLine;
  const uTurns = findUTurnIndexes(line)
    .filter(
      (index) => !anchors.some(({ vertexIndex }) => vertexIndex === index),
    )
    .slice(0, maxPointCount - anchors.length)
    .map((vertexIndex) => ({ role: 'trace' as const, vertexIndex }));
  const placedPoints: PlacedPoint[] = [...anchors, ...uTurns].map(
    ({ role, vertexIndex }) => ({
      point: { lat: line[vertexIndex].lat, lng: line[vertexIndex].lng, role },
      distanceM: distancesM[vertexIndex],
    }),
  );

  const spreadCount = Math.min(
    maxPointCount - placedPoints.length,
    Math.floor(lengthM / MIN_TRACE_INTERVAL_M),
  );
  const intervalM = lengthM / (spreadCount + 1);
  for (let step = 1; step <= spreadCount; step++) {
    placedPoints.push(
      placeOnLongestEdge(
        measuredLine,
        (step - WINDOW_FRACTION) * intervalM,
        (step + WINDOW_FRACTION) * intervalM,
      ),
    );
  }
  return placedPoints
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({ point }) => point);
}

/** Asks the router to follow an edited path, so that the line, distance and time are its own and legal for the vehicle. */
export function confirmPath(
  session: SearchSession,
  path: Path,
): Promise<RoutedPath | null> {
  return session.requestCandidate(selectTracePoints(path, MAX_REQUEST_POINTS));
}
