import { interpolateCoordinate } from 'domain/geometry/geodesy';
import type { MeasuredLine } from 'domain/geometry/lineMeasure';

import type { Stop } from './stop';

const MIN_INTERVAL_M = 200;
const MAX_INTERVAL_COUNT = 2500;
/** Only the vertices of a simplified line are on the road, so a stop stays this close to one. */
const MAX_VERTEX_OFFSET_M = 25;
const MIN_DISTANCE_AFTER_REQUIRED_M = 50;

/**
 * One possible stop per interval of the line, within the interval's longest edge. Every junction is a
 * vertex, so that is where the navigation app is least likely to match the stop to a side road.
 */
function findMidRoadStops({
  vertices,
  distancesM,
  lengthM,
}: MeasuredLine): Stop[] {
  const intervalM = Math.max(MIN_INTERVAL_M, lengthM / MAX_INTERVAL_COUNT);
  const longestEdges = new Map<number, { index: number; edgeM: number }>();
  for (let index = 0; index < vertices.length - 1; index++) {
    const intervalIndex = Math.floor(distancesM[index] / intervalM);
    const edgeM = distancesM[index + 1] - distancesM[index];
    if (edgeM > (longestEdges.get(intervalIndex)?.edgeM ?? 0)) {
      longestEdges.set(intervalIndex, { index, edgeM });
    }
  }

  return [...longestEdges.values()].map(({ index, edgeM }) => {
    const offsetM = Math.min(edgeM / 2, MAX_VERTEX_OFFSET_M);
    return {
      position: interpolateCoordinate(
        vertices[index],
        vertices[index + 1],
        offsetM / edgeM,
      ),
      distanceM: distancesM[index] + offsetM,
      isRequired: false,
    };
  });
}

/** `requiredStops` and the optional stops between them, in driving order. */
export function findCandidateStops(
  line: MeasuredLine,
  requiredStops: readonly Stop[],
): Stop[] {
  return requiredStops
    .concat(findMidRoadStops(line))
    .sort((first, second) => first.distanceM - second.distanceM)
    .filter(
      (stop, index, stops) =>
        stop.isRequired ||
        !stops[index - 1].isRequired ||
        stop.distanceM - stops[index - 1].distanceM >=
          MIN_DISTANCE_AFTER_REQUIRED_M,
    );
}
