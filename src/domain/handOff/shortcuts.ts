import type { Coordinate } from 'domain/geometry/coordinate';
import { resampleLine } from 'domain/geometry/line';
import { createLineIndex } from 'domain/geometry/lineIndex';

import type { ShortcutRisk } from './shortcutRisk';
import type { Stop } from './stop';

const SAMPLE_INTERVAL_M = 50;
const MAX_SAME_ROAD_DISTANCE_M = 30;
/** A line that only crosses the planned one does not end a shortcut. */
const MAX_CROSSING_M = 100;
/** From a stop in this share at either end of a skipped road, the fastest way is to turn round. */
const END_SHARE = 0.25;
/** Risk per skipped metre. A skipped kilometre outweighs an estimated saving of 2.8 km. */
const RISK_PER_SKIPPED_M = 8000;

/** The part of a planned line that a router left out, as distances along that line. */
export interface Shortcut {
  startM: number;
  endM: number;
}

export function findShortcuts(
  plannedLine: readonly Coordinate[],
  drivenLine: readonly Coordinate[],
): Shortcut[] {
  const drivenIndex = createLineIndex(drivenLine);
  const shortcuts: Shortcut[] = [];
  resampleLine(plannedLine, SAMPLE_INTERVAL_M).forEach((sample, index) => {
    if (
      drivenIndex.findEdgesNear(sample, MAX_SAME_ROAD_DISTANCE_M).length > 0
    ) {
      return;
    }
    const startM = index * SAMPLE_INTERVAL_M;
    const endM = startM + SAMPLE_INTERVAL_M;
    const previous = shortcuts.at(-1);
    if (previous && startM - previous.endM <= MAX_CROSSING_M) {
      previous.endM = endM;
    } else {
      shortcuts.push({ startM, endM });
    }
  });
  return shortcuts;
}

export function measureSkippedM(shortcuts: readonly Shortcut[]): number {
  return shortcuts.reduce(
    (totalM, { startM, endM }) => totalM + endM - startM,
    0,
  );
}

/** Adds to `measureRisk` each of `shortcuts` that has no stop in its middle half. */
export function addKnownShortcuts(
  measureRisk: ShortcutRisk,
  stops: readonly Stop[],
  shortcuts: readonly Shortcut[],
): ShortcutRisk {
  const accumulateSkippedM = (fraction: number): number[] =>
    stops.map(({ distanceM }) =>
      measureSkippedM(
        shortcuts.filter(
          ({ startM, endM }) => startM + (endM - startM) * fraction < distanceM,
        ),
      ),
    );
  const enteredM = accumulateSkippedM(END_SHARE);
  const passedM = accumulateSkippedM(1 - END_SHARE);
  return (fromIndex, toIndex) =>
    measureRisk(fromIndex, toIndex) +
    RISK_PER_SKIPPED_M * Math.max(0, passedM[toIndex] - enteredM[fromIndex]);
}
