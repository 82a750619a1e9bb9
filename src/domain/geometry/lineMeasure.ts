import type { Coordinate } from './coordinate';
import { interpolateCoordinate } from './geodesy';
import { accumulateDistancesM } from './line';

/** A line that is addressed by the distance from its start. */
export interface MeasuredLine {
  vertices: readonly Coordinate[];
  /** Distance from the start to each vertex. */
  distancesM: readonly number[];
  lengthM: number;
}

/** @param vertices At least one. */
export function measureLine(vertices: readonly Coordinate[]): MeasuredLine {
  const distancesM = accumulateDistancesM(vertices);
  return { vertices, distancesM, lengthM: distancesM[distancesM.length - 1] };
}

/**
 * Joins segments into one line in which each gap is an edge of no length.
 * @param segments At least one vertex in total.
 */
export function measureSegments(
  segments: readonly (readonly Coordinate[])[],
): MeasuredLine {
  const distancesM: number[] = [];
  let lengthM = 0;
  for (const segment of segments) {
    const startM = lengthM;
    for (const distanceM of accumulateDistancesM(segment)) {
      lengthM = startM + distanceM;
      distancesM.push(lengthM);
    }
  }
  return { vertices: segments.flat(), distancesM, lengthM };
}

/** The last edge that starts at or before `distanceM`, by binary search. */
function findEdgeIndex(
  { distancesM }: MeasuredLine,
  distanceM: number,
): number {
  let lowIndex = 0;
  let highIndex = distancesM.length - 2;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex + 1) >> 1;
    if (distancesM[middleIndex] <= distanceM) lowIndex = middleIndex;
    else highIndex = middleIndex - 1;
  }
  return lowIndex;
}

/** The position `distanceM` from the start, clamped to the ends of the line. */
export function getPositionAt(
  line: MeasuredLine,
  distanceM: number,
): Coordinate {
  const { vertices, distancesM, lengthM } = line;
  if (distanceM <= 0) return vertices[0];
  if (distanceM >= lengthM) return vertices[vertices.length - 1];
  const index = findEdgeIndex(line, distanceM);
  const edgeM = distancesM[index + 1] - distancesM[index];
  return interpolateCoordinate(
    vertices[index],
    vertices[index + 1],
    (distanceM - distancesM[index]) / edgeM,
  );
}

/** The part of the line between two distances from its start, with interpolated ends. */
export function sliceLine(
  line: MeasuredLine,
  startM: number,
  endM: number,
): Coordinate[] {
  return [getPositionAt(line, startM)].concat(
    line.vertices.slice(
      findEdgeIndex(line, startM) + 1,
      findEdgeIndex(line, endM) + 1,
    ),
    getPositionAt(line, endM),
  );
}
