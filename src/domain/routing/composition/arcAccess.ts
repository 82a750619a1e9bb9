import type { Coordinate } from 'domain/geometry/coordinate';

import { getVertexKey } from '../vertexKey';
import { getArcLine, type Walk } from './roadGraph';

/** Settles the access of each unknown arc of `walk` from the line that the router returned when asked to follow it. */
export function recordAccess(
  walk: Walk,
  routedLine: readonly Coordinate[],
): void {
  const nextKeysByKey = new Map<number, number[]>();
  const routedKeys = routedLine.map(getVertexKey);
  for (let index = 1; index < routedKeys.length; index++) {
    const key = routedKeys[index - 1];
    nextKeysByKey.set(key, [
      routedKeys[index],
      ...(nextKeysByKey.get(key) ?? []),
    ]);
  }
  for (const arc of walk.legs.flat()) {
    if (arc.access !== 'unknown') continue;
    const keys = getArcLine(arc).map(getVertexKey);
    const isDriven = keys
      .slice(1)
      .every((key, index) => nextKeysByKey.get(keys[index])?.includes(key));
    arc.access = isDriven ? 'allowed' : 'declined';
  }
}
