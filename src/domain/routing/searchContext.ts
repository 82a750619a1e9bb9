import type { Itinerary } from './itinerary';
import type { Random } from './random';
import type { RoutePlan, Viewpoint } from './routePlan';
import type { SearchSession } from './searchSession';

/** What the steps of one generation share. */
export interface SearchContext {
  plan: RoutePlan;
  targetM: number;
  itinerary: Itinerary;
  /** Empty unless the plan is scenic. */
  viewpoints: readonly Viewpoint[];
  session: SearchSession;
  random: Random;
}
