import type { Coordinate } from 'domain/geometry/coordinate';
import { measureDistanceM } from 'domain/geometry/geodesy';
import { createLineIndex, type EdgeMatch } from 'domain/geometry/lineIndex';
import { getPositionAt, type MeasuredLine } from 'domain/geometry/lineMeasure';

import type { Stop } from './stop';

/** A shorter gap is a signal dropout, which needs no stops of its own. */
const MIN_GAP_M = 1000;
/** Most pass-through points are this close to the line, which saves measuring every edge. */
const NEAR_RADIUS_M = 100;
/** Covers the rounding of stored polylines. */
const SAME_ROAD_TOLERANCE_M = 2;

function createVertexStop(line: MeasuredLine, index: number): Stop {
  return {
    position: line.vertices[index],
    distanceM: line.distancesM[index],
    isRequired: true,
  };
}

function findGapStops(
  line: MeasuredLine,
  gapIndexes: readonly number[],
): Stop[] {
  return gapIndexes
    .filter(
      (index) =>
        measureDistanceM(line.vertices[index - 1], line.vertices[index]) >=
        MIN_GAP_M,
    )
    .flatMap((index) => [
      createVertexStop(line, index - 1),
      createVertexStop(line, index),
    ]);
}

/** On a road that is driven twice, the earlier pass leaves room for the points that follow. */
function findFirstNearestMatch(matches: readonly EdgeMatch[]): EdgeMatch {
  return matches.reduce((nearestMatch, match) => {
    const isSamePass = match.edgeIndex === nearestMatch.edgeIndex + 1;
    const toleranceM = isSamePass ? 0 : SAME_ROAD_TOLERANCE_M;
    return match.distanceM < nearestMatch.distanceM - toleranceM
      ? match
      : nearestMatch;
  });
}

/** Moves each point to where the route passes it, since the user may have tapped beside the road. */
function findPassThroughStops(
  line: MeasuredLine,
  points: readonly Coordinate[],
): Stop[] {
  if (points.length === 0 || line.lengthM === 0) return [];
  const lineIndex = createLineIndex(line.vertices);
  const getMatchDistanceM = ({ edgeIndex, fraction }: EdgeMatch): number =>
    line.distancesM[edgeIndex] * (1 - fraction) +
    line.distancesM[edgeIndex + 1] * fraction;

  let distanceM = 0;
  return points.map((point) => {
    const findMatchesAhead = (radiusM: number): EdgeMatch[] =>
      lineIndex
        .findEdgesNear(point, radiusM)
        .filter((match) => getMatchDistanceM(match) >= distanceM);
    const nearMatches = findMatchesAhead(NEAR_RADIUS_M);
    const matches =
      nearMatches.length > 0 ? nearMatches : findMatchesAhead(Infinity);
    if (matches.length > 0) {
      distanceM = getMatchDistanceM(findFirstNearestMatch(matches));
    }
    return {
      position: getPositionAt(line, distanceM),
      distanceM,
      isRequired: true,
    };
  });
}

/** The stops that every hand-off has, from the start to the finish. */
export function findRequiredStops(
  line: MeasuredLine,
  gapIndexes: readonly number[],
  passThroughPoints: readonly Coordinate[],
): Stop[] {
  return [
    createVertexStop(line, 0),
    ...findGapStops(line, gapIndexes),
    ...findPassThroughStops(line, passThroughPoints),
    createVertexStop(line, line.vertices.length - 1),
  ].sort((first, second) => first.distanceM - second.distanceM);
}
