import { resampleLine } from 'domain/geometry/line';

import { createPointGrid } from '../pointGrid';
import type { Edge } from './roadGraph';
import { MIN_RETRACE_GAP_M } from '../routeQuality';

const SAMPLE_INTERVAL_M = 50;
const CORRIDOR_RADIUS_M = 35;
const GAP_SAMPLE_COUNT = MIN_RETRACE_GAP_M / SAMPLE_INTERVAL_M;
const EDGES_PER_YIELD = 25;

/** Records on each edge the others that run beside it, so that a return on the opposite carriageway counts as retracing. */
export async function findEdgeOverlaps(
  edges: readonly Edge[],
  yieldToInterface: () => Promise<void>,
): Promise<void> {
  if (edges.length === 0) return;
  const grid = createPointGrid<Edge>(edges[0].line[0], CORRIDOR_RADIUS_M);
  for (const edge of edges) {
    // The first sample is the node, which every edge that meets there shares.
    const samples = resampleLine(edge.line, SAMPLE_INTERVAL_M).slice(1);
    const overlapsM = new Map<Edge, number>();
    for (let index = 0; index < samples.length; index++) {
      // An edge that turns round and comes back also overlaps itself.
      if (index >= GAP_SAMPLE_COUNT)
        grid.add(samples[index - GAP_SAMPLE_COUNT], edge);
      const neighbours = grid.findNear(samples[index]);
      if (neighbours.length === 0) continue;
      for (const other of new Set(neighbours)) {
        overlapsM.set(other, (overlapsM.get(other) ?? 0) + SAMPLE_INTERVAL_M);
      }
    }
    for (const sample of samples.slice(-GAP_SAMPLE_COUNT))
      grid.add(sample, edge);
    for (const [other, lengthM] of overlapsM) {
      edge.overlaps.push({ edge: other, lengthM });
      if (other !== edge) other.overlaps.push({ edge, lengthM });
    }
    if (edge.index % EDGES_PER_YIELD === EDGES_PER_YIELD - 1)
      await yieldToInterface();
  }
}
