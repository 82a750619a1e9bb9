import type { Path } from '../path';
import { createCostFunction } from '../routeCost';
import type { SearchContext } from '../searchContext';
import { findEdgeOverlaps } from './edgeOverlaps';
import { buildRoadGraph, convertToPath, type Walk } from './roadGraph';
import { cancelBacktracks, createEditProposer } from './walkEdits';
import { createWalkMeasurer } from './walkFeatures';

const EDITS_PER_YIELD = 400;
const EDITS_PER_WALK = 1500;
/** In units of cost. An edit that is worse by the temperature is accepted about one time in three. */
const INITIAL_TEMPERATURE = 0.25;
const FINAL_TEMPERATURE = 0.02;

interface ScoredWalk {
  walk: Walk;
  cost: number;
}

export type ComposedPath = Path & ScoredWalk;

/** Simulated annealing: accepts every better edit, and ever fewer of the worse ones. */
async function annealWalk(
  { targetM, session, random }: SearchContext,
  initial: ScoredWalk,
  scoreWalk: (walk: Walk) => ScoredWalk,
): Promise<ScoredWalk> {
  const cooling =
    (FINAL_TEMPERATURE / INITIAL_TEMPERATURE) ** (1 / EDITS_PER_WALK);
  let temperature = INITIAL_TEMPERATURE;
  let best = initial;
  let current = initial;
  let proposeEdit = createEditProposer(current.walk, targetM, random);
  for (let step = 1; step <= EDITS_PER_WALK; step++) {
    if (step % EDITS_PER_YIELD === 0) await session.yieldToInterface();
    temperature *= cooling;
    const walk = proposeEdit();
    if (!walk) continue;
    const edited = scoreWalk(walk);
    const maxCost = current.cost - temperature * Math.log(random());
    if (edited.cost >= maxCost) continue;
    current = edited;
    proposeEdit = createEditProposer(current.walk, targetM, random);
    if (current.cost < best.cost) best = current;
  }
  return best;
}

function compareCosts(first: ScoredWalk, second: ScoredWalk): number {
  return first.cost - second.cost;
}

/** Joins the best parts of the explored paths into new ones. It sends no request. */
export interface Composer {
  /** Improves the best walks of the previous call, or the explored ones at first, and returns them best first. */
  composePaths(walkCount: number): Promise<ComposedPath[]>;
}

export async function createComposer(
  context: SearchContext,
  exploredPaths: readonly Path[],
): Promise<Composer> {
  const { itinerary, session } = context;
  const roadPaths = itinerary.road ? [itinerary.road] : [];
  const graph = await buildRoadGraph(
    [...exploredPaths, ...roadPaths],
    session.yieldToInterface,
  );
  await findEdgeOverlaps(graph.edges, session.yieldToInterface);

  const roadArcs = graph.walks
    .slice(exploredPaths.length)
    .flatMap(({ legs }) => legs.flat());
  const measureWalk = createWalkMeasurer(graph, roadArcs);
  const computeCost = createCostFunction(context);
  const scoreWalk = (walk: Walk): ScoredWalk => ({
    walk,
    cost: computeCost(measureWalk(walk)),
  });

  // Where dead ends are the only way to reach the distance, a walk is better with its spurs.
  let walks = graph.walks
    .slice(0, exploredPaths.length)
    .map(
      (walk) =>
        [walk, { ...walk, legs: walk.legs.map(cancelBacktracks) }]
          .map(scoreWalk)
          .sort(compareCosts)[0],
    )
    .sort(compareCosts)
    .map(({ walk }) => walk);

  return {
    async composePaths(walkCount) {
      const results: ScoredWalk[] = [];
      for (const walk of walks.slice(0, walkCount)) {
        results.push(await annealWalk(context, scoreWalk(walk), scoreWalk));
        await session.completeStep();
      }
      walks = results.sort(compareCosts).map(({ walk }) => walk);
      return results.map((result) => ({
        ...result,
        ...convertToPath(result.walk),
      }));
    },
  };
}
