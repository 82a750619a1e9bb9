import type { Coordinate } from './coordinate';
import { measureHeadingChanges } from './curvature';
import { measureLine, sliceLine, type MeasuredLine } from './lineMeasure';

/** From straight to tight. */
export type CurvatureLevel = 0 | 1 | 2 | 3;

export interface CurvatureRun {
  level: CurvatureLevel;
  /** Starts at the last position of the previous run. */
  coordinates: Coordinate[];
}

const MIN_WINDOW_M = 300;
const MAX_WINDOW_COUNT = 300;
const MIN_VERTEX_SPACING_M = 40;
const HEADING_DEADBAND_DEGREES = 8;
/** Degrees of turning per kilometre from which levels 1, 2 and 3 apply. */
const LEVEL_THRESHOLDS = [200, 330, 480];
const MIN_BEND_DEGREES = 20;
const MAX_STRAIGHT_IN_BEND_M = 150;

interface Turn {
  distanceM: number;
  /** Positive to the right. */
  degrees: number;
}

function findTurns({ vertices, distancesM }: MeasuredLine): Turn[] {
  const indexes = [0];
  let lastM = 0;
  for (let index = 1; index < vertices.length; index++) {
    if (distancesM[index] - lastM < MIN_VERTEX_SPACING_M) continue;
    indexes.push(index);
    lastM = distancesM[index];
  }
  const turns: Turn[] = [];
  let pending = 0;
  measureHeadingChanges(indexes.map((index) => vertices[index])).forEach(
    (change, index) => {
      pending += change;
      const excess = Math.abs(pending) - HEADING_DEADBAND_DEGREES;
      if (excess <= 0) return;
      const degrees = Math.sign(pending) * excess;
      pending -= degrees;
      turns.push({ distanceM: distancesM[indexes[index]], degrees });
    },
  );
  return turns;
}

/** Splits `line` into at most 300 contiguous runs of one curvature level each. */
export function splitByCurvature(line: readonly Coordinate[]): CurvatureRun[] {
  if (line.length < 2) return [];
  const measuredLine = measureLine(line);
  const windowCount = Math.min(
    MAX_WINDOW_COUNT,
    Math.max(1, Math.floor(measuredLine.lengthM / MIN_WINDOW_M)),
  );
  const windowM = measuredLine.lengthM / windowCount;
  const windowDegrees = new Array<number>(windowCount).fill(0);
  for (const { distanceM, degrees } of findTurns(measuredLine)) {
    windowDegrees[Math.floor(distanceM / windowM)] += Math.abs(degrees);
  }
  const levels = windowDegrees.map(
    (degrees) =>
      LEVEL_THRESHOLDS.filter((limit) => (degrees * 1000) / windowM >= limit)
        .length as CurvatureLevel,
  );
  const runs: CurvatureRun[] = [];
  let startM = 0;
  levels.forEach((level, index) => {
    if (levels[index + 1] === level) return;
    const endM = (index + 1) * windowM;
    runs.push({ level, coordinates: sliceLine(measuredLine, startM, endM) });
    startM = endM;
  });
  return runs;
}

export function countBends(line: readonly Coordinate[]): number {
  if (line.length < 3) return 0;
  const bends: Turn[] = [];
  for (const turn of findTurns(measureLine(line))) {
    const bend = bends[bends.length - 1];
    if (
      bend &&
      bend.degrees * turn.degrees > 0 &&
      turn.distanceM - bend.distanceM <= MAX_STRAIGHT_IN_BEND_M
    ) {
      bend.degrees += turn.degrees;
      bend.distanceM = turn.distanceM;
    } else bends.push({ ...turn });
  }
  return bends.filter(({ degrees }) => Math.abs(degrees) >= MIN_BEND_DEGREES)
    .length;
}
