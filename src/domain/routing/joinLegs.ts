import type { Coordinate } from 'domain/geometry/coordinate';
import { encodePolyline } from 'domain/geometry/polyline';

import type { RouterRoute } from './routeRequest';
import { getVertexKey } from './vertexKey';

/** Joins the legs between request points, dropping each vertex that repeats its predecessor at precision 5. */
export function joinLegs(
  legs: readonly (readonly Coordinate[])[],
): Pick<RouterRoute, 'polyline' | 'pointIndexes'> {
  const line: Coordinate[] = [];
  const pointIndexes = [0];
  let previousKey = NaN;
  for (const leg of legs) {
    for (const vertex of leg) {
      const key = getVertexKey(vertex);
      if (key !== previousKey) line.push(vertex);
      previousKey = key;
    }
    pointIndexes.push(line.length - 1);
  }
  return { polyline: encodePolyline(line), pointIndexes };
}
