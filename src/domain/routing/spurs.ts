import { measureDistanceM } from 'domain/geometry/geodesy';

import { selectVertices, type Path } from './path';
import { getVertexKey } from './vertexKey';

/** A closed sub-path shorter than this is a way of turning round, such as a roundabout or a block of streets. */
const MAX_TURNAROUND_M = 1500;

/**
 * Removes out-and-back sub-paths of any length, with the turnaround at their tip.
 * A sub-path that holds an anchor stays.
 */
export function removeSpurs(path: Path): Path {
  const { line, anchors } = path;
  const anchorIndexes = new Set(anchors.map(({ vertexIndex }) => vertexIndex));
  const kept: { index: number; key: number; distanceM: number }[] = [];
  // Holds only vertices since the last anchor, so no removal reaches back past it.
  const keptPositionsByKey = new Map<number, number>();

  line.forEach((vertex, index) => {
    const key = getVertexKey(vertex);
    const last = kept.at(-1);
    const distanceM = last
      ? last.distanceM + measureDistanceM(line[last.index], vertex)
      : 0;
    const position = keptPositionsByKey.get(key);
    const closesSpur =
      position !== undefined &&
      kept[position]?.key === key &&
      (position === kept.length - 2 ||
        distanceM - kept[position].distanceM < MAX_TURNAROUND_M);

    if (closesSpur) kept.length = position + 1;
    if (anchorIndexes.has(index)) keptPositionsByKey.clear();
    else if (closesSpur) return;
    keptPositionsByKey.set(key, kept.length);
    kept.push({ index, key, distanceM });
  });

  return selectVertices(
    path,
    kept.map(({ index }) => index),
  );
}
