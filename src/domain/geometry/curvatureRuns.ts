import type { Coordinate } from './coordinate';
import { measureLine, sliceLine, type MeasuredLine } from './lineMeasure';
import { findTurns, type Turn } from './turns';

/** From straight to tight. */
export type CurvatureLevel = 0 | 1 | 2 | 3;

export interface CurvatureRun {
  level: CurvatureLevel;
  /** Starts at the last position of the previous run. */
  coordinates: Coordinate[];
}

const MIN_WINDOW_M = 400;
export const MAX_RUN_COUNT = 300;
/** Degrees of turning per kilometre from which levels 1, 2 and 3 apply. */
const LEVEL_THRESHOLDS = [140, 250, 380];
/** A line with a longer mean edge has lost bends to simplification. */
const FULL_DETAIL_EDGE_M = 150;

const MIN_BEND_DEGREES = 15;
const MAX_STRAIGHT_IN_BEND_M = 150;

function getLevel(degreesPerKm: number): CurvatureLevel {
  return LEVEL_THRESHOLDS.filter((threshold) => degreesPerKm >= threshold)
    .length as CurvatureLevel;
}

/** The level of each of the windows of equal length that make up `line`. */
function computeWindowLevels(
  line: MeasuredLine,
  maxWindowCount: number,
): CurvatureLevel[] {
  const meanEdgeM = line.lengthM / (line.vertices.length - 1);
  const windowCount = Math.max(
    1,
    Math.floor(
      Math.min(
        maxWindowCount,
        line.lengthM / Math.max(MIN_WINDOW_M, meanEdgeM),
      ),
    ),
  );
  const windowM = line.lengthM / windowCount;

  const windowDegrees = new Array<number>(windowCount).fill(0);
  for (const { distanceM, degrees } of findTurns(line)) {
    windowDegrees[Math.floor(distanceM / windowM)] += Math.abs(degrees);
  }

  // On roads, the turning that survives simplification falls roughly with the square root of the edge length.
  const detailFactor = Math.sqrt(Math.max(1, meanEdgeM / FULL_DETAIL_EDGE_M));
  return windowDegrees.map((degrees) =>
    getLevel((degrees * detailFactor) / (windowM / 1000)),
  );
}

/**
 * Splits `line` into contiguous runs of one curvature level each. One vertex gives no run.
 * @param maxRunCount May be fractional, for lines that share a budget. Under 1 it still gives one run.
 */
export function splitByCurvature(
  line: readonly Coordinate[],
  maxRunCount: number = MAX_RUN_COUNT,
): CurvatureRun[] {
  if (line.length < 2) return [];
  const measuredLine = measureLine(line);
  const levels = computeWindowLevels(measuredLine, maxRunCount);

  const runs: CurvatureRun[] = [];
  let startM = 0;
  levels.forEach((level, index) => {
    if (levels[index + 1] === level) return;
    const endM = measuredLine.lengthM * ((index + 1) / levels.length);
    runs.push({ level, coordinates: sliceLine(measuredLine, startM, endM) });
    startM = endM;
  });
  return runs;
}

function continuesBend(previousTurn: Turn, turn: Turn): boolean {
  return (
    Math.sign(previousTurn.degrees) === Math.sign(turn.degrees) &&
    turn.distanceM - previousTurn.distanceM <= MAX_STRAIGHT_IN_BEND_M
  );
}

/** A bend is a sequence of turns in one direction. Junction turns count too, since a line does not mark them. */
export function countBends(line: readonly Coordinate[]): number {
  if (line.length < 3) return 0;
  const turns = findTurns(measureLine(line));

  let bendCount = 0;
  let bendDegrees = 0;
  turns.forEach((turn, index) => {
    bendDegrees += Math.abs(turn.degrees);
    const nextTurn = turns[index + 1];
    if (nextTurn && continuesBend(turn, nextTurn)) return;
    if (bendDegrees >= MIN_BEND_DEGREES) bendCount++;
    bendDegrees = 0;
  });
  return bendCount;
}
