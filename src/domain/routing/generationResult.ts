import type { Coordinate } from 'domain/geometry/coordinate';

export type RouteOptionKind =
  'bestMatch' | 'fewestBumps' | 'twistiest' | 'shortest' | 'alternative';

export interface RouteOption {
  kind: RouteOptionKind;
  /** Precision 5. */
  polyline: string;
  distanceM: number;
  durationS: number;
  /** Null when bumps were not looked up, or the lookup failed. */
  bumps: Coordinate[] | null;
  viewpointNames: string[];
}

/**
 * `directRouteLonger`: the direct route through the user's points already exceeds the target.
 * `outsideTarget`: no candidate is within 15% of the target; this is not a counted generation.
 */
export type GenerationOutcome =
  'onTarget' | 'directRouteLonger' | 'outsideTarget';

export interface GenerationResult {
  outcome: GenerationOutcome;
  /** One to three distinct options, the recommended one first. */
  options: RouteOption[];
}
