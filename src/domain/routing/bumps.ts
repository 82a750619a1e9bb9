import {
  computeBoundingBox,
  padBoundingBox,
  type BoundingBox,
} from 'domain/geometry/boundingBox';
import type { Coordinate } from 'domain/geometry/coordinate';
import { resampleLine } from 'domain/geometry/line';
import { createLineIndex } from 'domain/geometry/lineIndex';

export const MAX_BUMP_DISTANCE_M = 15;

const SAMPLE_INTERVAL_M = 200;
const MIN_CELL_DEGREES = 0.02;
const CELL_GROWTH_FACTOR = 1.5;
/** Each box costs the bump source a query of its own. */
const MAX_BOX_COUNT = 120;

/** The bumps within 15 m of `line`, each once, in the order of `bumps`. */
export function matchBumps(
  line: readonly Coordinate[],
  bumps: readonly Coordinate[],
): Coordinate[] {
  if (bumps.length === 0) return [];
  const lineIndex = createLineIndex(line);
  const matches = new Map<string, Coordinate>();
  for (const bump of bumps) {
    if (lineIndex.findEdgesNear(bump, MAX_BUMP_DISTANCE_M).length > 0) {
      matches.set(`${bump.lat},${bump.lng}`, bump);
    }
  }
  return [...matches.values()];
}

function groupByGridCell(
  samples: readonly Coordinate[],
  cellDegrees: number,
): Coordinate[][] {
  const cells = new Map<string, Coordinate[]>();
  for (const sample of samples) {
    const key = `${Math.floor(sample.lat / cellDegrees)},${Math.floor(sample.lng / cellDegrees)}`;
    const cell = cells.get(key);
    if (cell) cell.push(sample);
    else cells.set(key, [sample]);
  }
  return [...cells.values()];
}

/** Small boxes that together hold every position within 15 m of `lines`. Lines share the boxes of a common road. */
function computeCoveringBoxes(
  lines: readonly (readonly Coordinate[])[],
): BoundingBox[] {
  const samples = lines.flatMap((line) =>
    resampleLine(line, SAMPLE_INTERVAL_M),
  );
  let cellDegrees = MIN_CELL_DEGREES;
  let cells = groupByGridCell(samples, cellDegrees);
  while (cells.length > MAX_BOX_COUNT) {
    cellDegrees *= CELL_GROWTH_FACTOR;
    cells = groupByGridCell(samples, cellDegrees);
  }
  return cells.map((cell) =>
    padBoundingBox(
      computeBoundingBox(cell),
      SAMPLE_INTERVAL_M + MAX_BUMP_DISTANCE_M,
    ),
  );
}

/** The bumps on each of `lines`, from one lookup. A failed lookup rejects, so it never reads as no bumps. */
export async function findRouteBumps(
  lines: readonly (readonly Coordinate[])[],
  fetchBumps: (boxes: BoundingBox[]) => Promise<Coordinate[]>,
): Promise<Coordinate[][]> {
  const bumps = await fetchBumps(computeCoveringBoxes(lines));
  return lines.map((line) => matchBumps(line, bumps));
}
