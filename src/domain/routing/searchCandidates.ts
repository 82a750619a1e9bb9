import { assessPath, type Candidate } from './candidate';
import { createComposer } from './composition/composer';
import { confirmCandidates } from './confirmCandidates';
import { EXPLORING_VEHICLE, exploreRoads } from './exploreRoads';
import { isFollowingRoad } from './itinerary';
import { findClosestToTarget, type RoutedPath } from './path';
import type { SearchContext } from './searchContext';
import { confirmPath } from './tracePoints';

/** The explored path closest to the target, for when no edited one meets it. */
async function findUneditedPath(
  { plan, itinerary, session, targetM }: SearchContext,
  exploredPaths: readonly RoutedPath[],
): Promise<RoutedPath | null> {
  const paths = exploredPaths.filter((path) =>
    isFollowingRoad(itinerary, path),
  );
  if (paths.length === 0) return null;
  const path = findClosestToTarget(paths, targetM);
  return plan.vehicle === EXPLORING_VEHICLE ? path : confirmPath(session, path);
}

/** Explores the roads, composes paths from their best parts, and has the router confirm them. */
export async function searchCandidates(
  context: SearchContext,
  directPaths: readonly RoutedPath[],
): Promise<Candidate[]> {
  const exploredPaths = await exploreRoads(context, directPaths);
  const composer = await createComposer(context, exploredPaths);
  const candidates = await confirmCandidates(context, composer);
  if (candidates.some(({ isOnTarget }) => isOnTarget)) return candidates;

  const uneditedPath = await findUneditedPath(context, exploredPaths);
  context.session.throwIfStopped();
  for (const path of [uneditedPath, directPaths[0]]) {
    if (path) candidates.push(await assessPath(context, path));
  }
  if (candidates.length === 0) throw context.session.getFailure();
  return candidates;
}
