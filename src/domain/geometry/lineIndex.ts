import Flatbush from 'flatbush';

import { normalizeDegrees, type Coordinate } from './coordinate';
import {
  METERS_PER_DEGREE,
  projectOntoEdge,
  RADIANS_PER_DEGREE,
  type EdgeProjection,
} from './geodesy';

export interface EdgeMatch extends EdgeProjection {
  /** The edge runs from vertex `edgeIndex` to the next one. */
  edgeIndex: number;
}

export interface LineIndex {
  /** Every edge within `radiusM` of `position`, in the order of the line. */
  findEdgesNear(position: Coordinate, radiusM: number): EdgeMatch[];
}

/** Builds a spatial index over the edges of `line`. A line with fewer than two vertices has none. */
export function createLineIndex(line: readonly Coordinate[]): LineIndex {
  if (line.length < 2) return { findEdgesNear: () => [] };

  // Longitudes are relative to the first vertex, so the line may cross the antimeridian.
  const originLng = line[0].lng;
  const edgeTree = new Flatbush(line.length - 1);
  let fromX = 0;
  for (let index = 1; index < line.length; index++) {
    const toX = normalizeDegrees(line[index].lng - originLng);
    const fromY = line[index - 1].lat;
    const toY = line[index].lat;
    edgeTree.add(
      fromX < toX ? fromX : toX,
      fromY < toY ? fromY : toY,
      fromX < toX ? toX : fromX,
      fromY < toY ? toY : fromY,
    );
    fromX = toX;
  }
  edgeTree.finish();

  return {
    findEdgesNear(position, radiusM) {
      const x = normalizeDegrees(position.lng - originLng);
      const y = position.lat;
      const radiusY = radiusM / METERS_PER_DEGREE;
      const radiusX = radiusY / Math.cos(y * RADIANS_PER_DEGREE);
      const edgeIndexes = edgeTree
        .search(x - radiusX, y - radiusY, x + radiusX, y + radiusY)
        .sort((first, second) => first - second);

      const matches: EdgeMatch[] = [];
      for (const edgeIndex of edgeIndexes) {
        const { fraction, distanceM } = projectOntoEdge(
          position,
          line[edgeIndex],
          line[edgeIndex + 1],
        );
        if (distanceM <= radiusM) {
          matches.push({ edgeIndex, fraction, distanceM });
        }
      }
      return matches;
    },
  };
}
