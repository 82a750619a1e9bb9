import type { ShortcutRisk } from './shortcutRisk';
import type { Stop } from './stop';

/** A stop that removes less risk than this, in square metres, only interrupts the driver. */
const MIN_STOP_COST = 200 ** 2;
const COST_GROWTH_FACTOR = 8;
const BISECTION_COUNT = 8;
/** A span with this many times the cost of a stop is cheaper in two parts, as is every longer one. */
const MAX_RISK_PER_STOP_COST = 4;

/** The subset with the least total of risk and `stopCost` per stop, by dynamic programming. */
function selectAtCost(
  candidates: readonly Stop[],
  measureRisk: ShortcutRisk,
  stopCost: number,
): Stop[] {
  const totals = [0];
  const previousIndexes = [-1];
  for (let toIndex = 1; toIndex < candidates.length; toIndex++) {
    let bestTotal = Infinity;
    let bestIndex = toIndex - 1;
    for (let fromIndex = toIndex - 1; fromIndex >= 0; fromIndex--) {
      const risk = measureRisk(fromIndex, toIndex);
      if (totals[fromIndex] + risk < bestTotal) {
        bestTotal = totals[fromIndex] + risk;
        bestIndex = fromIndex;
      }
      if (candidates[fromIndex].isRequired) break;
      if (risk > MAX_RISK_PER_STOP_COST * stopCost) break;
    }
    totals.push(bestTotal + stopCost);
    previousIndexes.push(bestIndex);
  }

  const stops: Stop[] = [];
  for (let index = candidates.length - 1; index >= 0;) {
    stops.push(candidates[index]);
    index = previousIndexes[index];
  }
  return stops.reverse();
}

/**
 * Chooses the stops that leave the least total risk. It searches for the lowest cost per stop
 * at which the selection fits in `maxStopCount` (a Lagrangian relaxation of the limit).
 * @param candidates In driving order. The first and the last are required.
 * @param maxStopCount At least the number of required candidates.
 */
export function selectStops(
  candidates: readonly Stop[],
  measureRisk: ShortcutRisk,
  maxStopCount: number,
): Stop[] {
  let highCost = MIN_STOP_COST;
  let stops = selectAtCost(candidates, measureRisk, highCost);
  if (stops.length <= maxStopCount) return stops;
  while (stops.length > maxStopCount) {
    highCost *= COST_GROWTH_FACTOR;
    stops = selectAtCost(candidates, measureRisk, highCost);
  }

  let lowCost = highCost / COST_GROWTH_FACTOR;
  for (
    let step = 0;
    step < BISECTION_COUNT && stops.length < maxStopCount;
    step++
  ) {
    const cost = Math.sqrt(lowCost * highCost);
    const selection = selectAtCost(candidates, measureRisk, cost);
    if (selection.length > maxStopCount) {
      lowCost = cost;
    } else {
      highCost = cost;
      stops = selection;
    }
  }
  return stops;
}
