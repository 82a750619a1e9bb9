import { findEdgeOverlaps } from './edgeOverlaps';
import type { Path } from './path';
import type { Random } from './random';
import { buildRoadGraph, convertToPath, type Walk } from './roadGraph';
import { createCostFunction } from './routeCost';
import type { SearchContext } from './searchContext';
import { cancelBacktracks, createEditProposer } from './walkEdits';
import { createWalkMeasurer } from './walkFeatures';

const CHAIN_COUNT = 8;
const EDITS_PER_CHAIN = 1000;
/** In units of cost. An edit that is worse by the temperature is accepted about one time in three. */
const INITIAL_TEMPERATURE = 0.15;
const FINAL_TEMPERATURE = 0.01;

interface ScoredWalk {
  walk: Walk;
  cost: number;
}

export interface ComposedPath extends Path {
  cost: number;
}

/** Simulated annealing: accepts every better edit, and ever fewer of the worse ones. */
function annealWalk(
  initial: ScoredWalk,
  scoreWalk: (walk: Walk) => ScoredWalk,
  random: Random,
): ScoredWalk {
  const cooling =
    (FINAL_TEMPERATURE / INITIAL_TEMPERATURE) ** (1 / EDITS_PER_CHAIN);
  let temperature = INITIAL_TEMPERATURE;
  let best = initial;
  let current = initial;
  let proposeEdit = createEditProposer(current.walk, random);
  for (let step = 0; step < EDITS_PER_CHAIN; step++) {
    temperature *= cooling;
    const walk = proposeEdit();
    if (!walk) continue;
    const edited = scoreWalk(walk);
    if (edited.cost - current.cost >= -temperature * Math.log(random()))
      continue;
    current = edited;
    proposeEdit = createEditProposer(current.walk, random);
    if (current.cost < best.cost) best = current;
  }
  return best;
}

function compareCosts(first: ScoredWalk, second: ScoredWalk): number {
  return first.cost - second.cost;
}

/** Joins the best parts of the explored paths into new ones, best first. It sends no request. */
export async function composePaths(
  context: SearchContext,
  exploredPaths: readonly Path[],
): Promise<ComposedPath[]> {
  const { plan, itinerary, session, random } = context;
  const { roadLine } = itinerary;
  const roadPaths: Path[] =
    roadLine.length === 0
      ? []
      : [
          {
            line: roadLine,
            anchors: [0, roadLine.length - 1].map((vertexIndex) => ({
              role: 'landmark',
              vertexIndex,
            })),
          },
        ];
  const graph = await buildRoadGraph(
    [...exploredPaths, ...roadPaths],
    session.yieldToInterface,
  );
  await findEdgeOverlaps(graph.edges, session.yieldToInterface);

  const roadArcs = graph.walks
    .slice(exploredPaths.length)
    .flatMap(({ legs }) => legs.flat());
  const measureWalk = createWalkMeasurer(
    graph,
    roadArcs,
    plan.direction !== null,
  );
  const computeCost = createCostFunction(context);
  const scoreWalk = (walk: Walk): ScoredWalk => ({
    walk,
    cost: computeCost(measureWalk(walk)),
  });

  const seeds = graph.walks
    .slice(0, exploredPaths.length)
    .map(
      (walk) =>
        [walk, { ...walk, legs: walk.legs.map(cancelBacktracks) }]
          .map(scoreWalk)
          .sort(compareCosts)[0],
    )
    .sort(compareCosts);
  const results: ScoredWalk[] = [];
  for (let chain = 0; chain < CHAIN_COUNT; chain++) {
    results.push(annealWalk(seeds[chain % seeds.length], scoreWalk, random));
    await session.completeStep();
  }
  return results
    .sort(compareCosts)
    .map(({ walk, cost }) => ({ ...convertToPath(walk), cost }));
}
