import { normalizeDegrees, type Coordinate } from './coordinate';
import { measureHeadingChanges } from './curvature';
import { measureDistanceM } from './geodesy';
import type { MeasuredLine } from './lineMeasure';

/** Vertices this close to the first of their cluster are averaged, which also absorbs drift at a stop. */
const CLUSTER_RADIUS_M = 40;
/** A heading that stays within this band is GPS noise. */
const HEADING_DEADBAND_DEGREES = 8;

export interface Turn {
  /** From the start of the line. */
  distanceM: number;
  /** Positive to the right. */
  degrees: number;
}

interface Centroid extends Coordinate {
  distanceM: number;
}

function computeClusterCentroids({
  vertices,
  distancesM,
}: MeasuredLine): Centroid[] {
  const centroids: Centroid[] = [];
  let index = 0;
  while (index < vertices.length) {
    const firstIndex = index;
    const first = vertices[firstIndex];
    let latOffsetSum = 0;
    let lngOffsetSum = 0;
    // The distance along the line is already known, so it is tested first.
    while (
      ++index < vertices.length &&
      (distancesM[index] - distancesM[firstIndex] < CLUSTER_RADIUS_M ||
        measureDistanceM(first, vertices[index]) < CLUSTER_RADIUS_M)
    ) {
      latOffsetSum += vertices[index].lat - first.lat;
      lngOffsetSum += normalizeDegrees(vertices[index].lng - first.lng);
    }
    const vertexCount = index - firstIndex;
    centroids.push({
      lat: first.lat + latOffsetSum / vertexCount,
      lng: first.lng + lngOffsetSum / vertexCount,
      distanceM: (distancesM[firstIndex] + distancesM[index - 1]) / 2,
    });
  }
  return centroids;
}

/** The heading changes of `line` that remain after GPS noise is filtered out, in order. */
export function findTurns(line: MeasuredLine): Turn[] {
  const centroids = computeClusterCentroids(line);
  const turns: Turn[] = [];
  let pendingDegrees = 0;
  measureHeadingChanges(centroids).forEach((headingChange, index) => {
    pendingDegrees += headingChange;
    const excessDegrees = Math.abs(pendingDegrees) - HEADING_DEADBAND_DEGREES;
    if (excessDegrees <= 0) return;
    const degrees = Math.sign(pendingDegrees) * excessDegrees;
    pendingDegrees -= degrees;
    turns.push({ distanceM: centroids[index].distanceM, degrees });
  });
  return turns;
}
