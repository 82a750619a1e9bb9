import { assessPath } from './candidate';
import { requestDirectPaths } from './directPaths';
import type { GenerationOutcome, GenerationResult } from './generationResult';
import { planItinerary } from './itinerary';
import { createRandom } from './random';
import type { RoutePlan, Viewpoint } from './routePlan';
import { isWithinTolerance } from './routeQuality';
import { searchCandidates } from './searchCandidates';
import type { SearchContext } from './searchContext';
import { createSearchSession, type SessionDependencies } from './searchSession';
import {
  lookUpBumps,
  selectOptions,
  shortlistCandidates,
  type FetchBumps,
} from './selectOptions';

export interface GenerationDependencies extends SessionDependencies {
  /** Called once, and only when the plan asks for fewer bumps. */
  fetchBumps: FetchBumps;
  viewpoints: readonly Viewpoint[];
  /** An integer. Another seed gives other routes. */
  seed: number;
}

async function createSearchContext(
  plan: RoutePlan,
  dependencies: GenerationDependencies,
): Promise<SearchContext> {
  const session = createSearchSession(plan, dependencies);
  const targetM = plan.targetKm * 1000;
  return {
    plan,
    targetM,
    itinerary: await planItinerary(session, plan),
    viewpoints: plan.scenic ? dependencies.viewpoints : [],
    session,
    random: createRandom(dependencies.seed),
  };
}

/** The outcome of offering the direct route as it is, or null when the plan needs a detour. */
function getDirectOutcome(
  { itinerary, targetM }: SearchContext,
  directM: number,
): GenerationOutcome | null {
  // The target of a Road Book plan is the road's published length, which the router never matches exactly.
  if (itinerary.road && isWithinTolerance(directM, targetM)) return 'onTarget';
  return directM > targetM ? 'directRouteLonger' : null;
}

/** @throws ProviderError when the router yields no route, and an Error after cancellation by `signal`. */
export async function generateRoutes(
  plan: RoutePlan,
  dependencies: GenerationDependencies,
): Promise<GenerationResult> {
  const context = await createSearchContext(plan, dependencies);
  const directPaths = await requestDirectPaths(context);
  const directOutcome = getDirectOutcome(
    context,
    directPaths[0]?.distanceM ?? 0,
  );
  const candidates = directOutcome
    ? [await assessPath(context, directPaths[0])]
    : await searchCandidates(context, directPaths);
  const shortlist = shortlistCandidates(candidates, context.targetM);
  const bumps = plan.fewerBumps
    ? await lookUpBumps(shortlist, dependencies.fetchBumps)
    : null;
  await context.session.yieldToInterface();
  dependencies.onProgress?.(1);
  return {
    outcome:
      directOutcome ?? (shortlist[0].isOnTarget ? 'onTarget' : 'outsideTarget'),
    options: selectOptions(shortlist, bumps),
  };
}
