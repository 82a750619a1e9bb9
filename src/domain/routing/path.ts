import type { Coordinate } from 'domain/geometry/coordinate';
import { measureDistanceM, projectOntoEdge } from 'domain/geometry/geodesy';
import { decodePolyline } from 'domain/geometry/polyline';

import type { PointRole, RequestPoint, RouterRoute } from './routeRequest';
import { getVertexKey } from './vertexKey';

/** A route that passes this near to a viewpoint visits it. */
export const MAX_VIEWPOINT_DISTANCE_M = 250;
/** Rounding to precision 5 moves a vertex this far from its edge at most. */
const MAX_ROUNDING_OFFSET_M = 1.2;

/** The vertex that a request point snapped to. */
export interface Anchor {
  role: PointRole;
  vertexIndex: number;
}

export interface Path {
  line: Coordinate[];
  /** The vertices that editing must keep, in order. The first and the last are the ends of the line. */
  anchors: Anchor[];
}

/** A path with the router's own figures. */
export interface RoutedPath extends Path {
  polyline: string;
  distanceM: number;
  durationS: number;
}

/** Keeps the vertices at `keptIndexes`, which must be ascending and include those of the anchors. */
export function selectVertices(
  { line, anchors }: Path,
  keptIndexes: readonly number[],
): Path {
  return {
    line: keptIndexes.map((index) => line[index]),
    anchors: anchors.map(({ role, vertexIndex }) => ({
      role,
      vertexIndex: keptIndexes.indexOf(vertexIndex),
    })),
  };
}

/** True for a vertex that the router added in the middle of an edge, and that other routes on that road lack. */
function isInsertedVertex(line: readonly Coordinate[], index: number): boolean {
  return (
    projectOntoEdge(line[index], line[index - 1], line[index + 1]).distanceM <=
    MAX_ROUNDING_OFFSET_M
  );
}

function isAnchorPoint(point: RequestPoint, vertex: Coordinate): boolean {
  return point.role === 'viewpoint'
    ? measureDistanceM(point, vertex) <= MAX_VIEWPOINT_DISTANCE_M
    : point.role === 'stop' || point.role === 'landmark';
}

/** Decodes the router's answer to `points`. Stops, landmarks and the viewpoints that it reaches become anchors. */
export function createRoutedPath(
  { polyline, distanceM, durationS, pointIndexes }: RouterRoute,
  points: readonly RequestPoint[],
): RoutedPath {
  const line = decodePolyline(polyline);
  const anchors = points.flatMap((point, index) => {
    const vertexIndex = pointIndexes[index];
    return isAnchorPoint(point, line[vertexIndex])
      ? [{ role: point.role, vertexIndex }]
      : [];
  });

  const insertedIndexes = new Set(
    pointIndexes.filter(
      (index) =>
        index > 0 &&
        index < line.length - 1 &&
        !anchors.some(({ vertexIndex }) => vertexIndex === index) &&
        isInsertedVertex(line, index),
    ),
  );
  const keptIndexes: number[] = [];
  for (let index = 0; index < line.length; index++) {
    if (!insertedIndexes.has(index)) keptIndexes.push(index);
  }
  return {
    ...selectVertices({ line, anchors }, keptIndexes),
    polyline,
    distanceM,
    durationS,
  };
}

/** The fraction of the vertices of `line` that also belong to `otherLine`. */
export function measureSharedFraction(
  line: readonly Coordinate[],
  otherLine: readonly Coordinate[],
): number {
  const otherKeys = new Set(otherLine.map(getVertexKey));
  const shared = line.filter((vertex) => otherKeys.has(getVertexKey(vertex)));
  return shared.length / line.length;
}

/** The fraction of the vertices of `line` that repeat an earlier one: a quick estimate of its retraced share. */
export function measureRepeatedFraction(line: readonly Coordinate[]): number {
  return 1 - new Set(line.map(getVertexKey)).size / line.length;
}

/** @param paths At least one. */
export function findClosestToTarget<Item extends RoutedPath>(
  paths: readonly Item[],
  targetM: number,
): Item {
  return paths.reduce((closest, path) =>
    Math.abs(path.distanceM - targetM) < Math.abs(closest.distanceM - targetM)
      ? path
      : closest,
  );
}
