import { assessPath, selectDistinct, type Candidate } from './candidate';
import type { Composer, ComposedPath } from './composition/composer';
import { recordAccess } from './composition/arcAccess';
import { isFollowingRoad } from './itinerary';
import type { SearchContext } from './searchContext';
import { MAX_OPTION_COUNT } from './selectOptions';
import { confirmPath } from './tracePoints';

const MAX_ROUND_COUNT = 3;
const WALK_COUNT = 8;
const RETRY_WALK_COUNT = 4;
const RETRY_PATH_COUNT = 2;
/** The bump count decides between candidates, so that plan needs more of them. */
const FEWER_BUMPS_PATH_COUNT = 6;
/** A further round is worth its requests when it may lower the best cost by more than this. */
const MIN_COST_GAIN = 0.1;

async function confirmComposedPath(
  context: SearchContext,
  composedPath: ComposedPath,
): Promise<Candidate[]> {
  const path = await confirmPath(context.session, composedPath);
  if (!path) return [];
  const candidate = await assessPath(context, path);
  if (candidate.cost > composedPath.cost + MIN_COST_GAIN) {
    recordAccess(composedPath.walk, path.line);
  }
  return isFollowingRoad(context.itinerary, path) ? [candidate] : [];
}

/**
 * Has the router confirm the best composed paths. Where it strays from them, as it must on a one-way
 * road, the next round composes around the arcs that it declined.
 */
export async function confirmCandidates(
  context: SearchContext,
  composer: Composer,
): Promise<Candidate[]> {
  const { plan, session } = context;
  const candidates: Candidate[] = [];
  const canImprove = (composedPath: ComposedPath): boolean =>
    candidates.every(
      ({ cost, isOnTarget }) =>
        !isOnTarget || cost > composedPath.cost + MIN_COST_GAIN,
    );

  let pathCount = plan.fewerBumps ? FEWER_BUMPS_PATH_COUNT : MAX_OPTION_COUNT;
  for (let round = 0; round < MAX_ROUND_COUNT; round++) {
    const composedPaths = await composer.composePaths(
      round === 0 ? WALK_COUNT : RETRY_WALK_COUNT,
    );
    const confirmed = await Promise.all(
      selectDistinct(composedPaths.filter(canImprove), pathCount).map(
        (composedPath) => confirmComposedPath(context, composedPath),
      ),
    );
    for (const candidate of confirmed.flat()) candidates.push(candidate);
    if (!canImprove(composedPaths[0]) || !session.canRequest()) break;
    pathCount = RETRY_PATH_COUNT;
  }
  return candidates;
}
