import { hasDirectRoute, isFollowingRoad } from './itinerary';
import type { RoutedPath } from './path';
import type { SearchContext } from './searchContext';
import { removeSpurs } from './spurs';
import { confirmPath } from './tracePoints';

/** Turning off a Road Book road for a pass-through point can leave a spur to a point that only marks the road. */
async function removeRoadSpurs(
  { itinerary, session }: SearchContext,
  path: RoutedPath,
): Promise<RoutedPath> {
  const spurlessPath = removeSpurs(path);
  const hasSpurs = spurlessPath.line.length < path.line.length;
  if (!hasSpurs || !isFollowingRoad(itinerary, spurlessPath)) return path;
  const confirmedPath = await confirmPath(session, spurlessPath);
  return confirmedPath &&
    confirmedPath.distanceM < path.distanceM &&
    isFollowingRoad(itinerary, confirmedPath)
    ? confirmedPath
    : path;
}

/** The routes through the itinerary with no detour, shortest first. A plain loop has none. */
export async function requestDirectPaths(
  context: SearchContext,
): Promise<RoutedPath[]> {
  const { itinerary, session } = context;
  if (!hasDirectRoute(itinerary)) return [];
  const paths = await session.requestPaths(itinerary.points, {
    alternatives: true,
    twist: 1,
  });
  return itinerary.road
    ? [await removeRoadSpurs(context, paths[0])]
    : paths.sort((first, second) => first.distanceM - second.distanceM);
}
