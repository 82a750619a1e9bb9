import type { Coordinate } from 'domain/geometry/coordinate';
import { EARTH_RADIUS_M, RADIANS_PER_DEGREE } from 'domain/geometry/geodesy';
import type { MeasuredLine } from 'domain/geometry/lineMeasure';
import { findTurns } from 'domain/geometry/turns';

import type { Stop } from './stop';

/** Under 1, because even a straight road can lose to a faster one beside it. */
const CHORD_WEIGHT = 0.85;
/** A line does not mark junctions, so an abrupt turn stands in for one. */
const MIN_SHARP_TURN_DEGREES = 35;
/** The time that a junction turn takes, as a distance. */
const SHARP_TURN_PENALTY_M = 300;

/** The risk that a navigation app leaves the route between two stops, given by their indexes. */
export type ShortcutRisk = (fromIndex: number, toIndex: number) => number;

/** The sharp turns before each of `stops`. Several between two neighbouring stops count as one. */
function accumulateSharpTurnCounts(
  line: MeasuredLine,
  stops: readonly Stop[],
): number[] {
  const sharpTurns = findTurns(line).filter(
    ({ degrees }) => Math.abs(degrees) >= MIN_SHARP_TURN_DEGREES,
  );
  let turnIndex = 0;
  let turnCount = 0;
  return stops.map(({ distanceM }) => {
    const firstTurnIndex = turnIndex;
    while (sharpTurns[turnIndex]?.distanceM < distanceM) turnIndex++;
    if (turnIndex > firstTurnIndex) turnCount++;
    return turnCount;
  });
}

/** Earth-centred metres, in which a chord needs no trigonometry. */
function convertToCartesian({ lat, lng }: Coordinate): {
  x: number;
  y: number;
  z: number;
} {
  const axisDistanceM = EARTH_RADIUS_M * Math.cos(lat * RADIANS_PER_DEGREE);
  return {
    x: axisDistanceM * Math.cos(lng * RADIANS_PER_DEGREE),
    y: axisDistanceM * Math.sin(lng * RADIANS_PER_DEGREE),
    z: EARTH_RADIUS_M * Math.sin(lat * RADIANS_PER_DEGREE),
  };
}

/**
 * The risk is the square of the metres that a direct road would save. It is squared because both
 * the chance of a shortcut and the length that it skips grow with the saving.
 * @param stops In driving order.
 */
export function createShortcutRisk(
  line: MeasuredLine,
  stops: readonly Stop[],
): ShortcutRisk {
  const positions = stops.map(({ position }) => convertToCartesian(position));
  const routeCostsM = accumulateSharpTurnCounts(line, stops).map(
    (turnCount, index) =>
      stops[index].distanceM + turnCount * SHARP_TURN_PENALTY_M,
  );

  return (fromIndex, toIndex) => {
    const from = positions[fromIndex];
    const to = positions[toIndex];
    const x = to.x - from.x;
    const y = to.y - from.y;
    const z = to.z - from.z;
    const savingM =
      routeCostsM[toIndex] -
      routeCostsM[fromIndex] -
      CHORD_WEIGHT * Math.sqrt(x * x + y * y + z * z);
    return savingM > 0 ? savingM * savingM : 0;
  };
}
