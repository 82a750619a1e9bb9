import type { Coordinate } from 'domain/geometry/coordinate';

import { selectDistinct, type Candidate } from './candidate';
import type { RouteOption, RouteOptionKind } from './generationResult';

export const MAX_OPTION_COUNT = 3;

/** An option is called the twistiest or the shortest only when it beats every other by this factor. */
const MIN_CURVATURE_ADVANTAGE = 1.05;
const MIN_DISTANCE_ADVANTAGE = 1.02;

export interface RankedCandidate extends Candidate {
  /** Null when bumps were not looked up, or the lookup failed. */
  bumps: Coordinate[] | null;
}

function getKind(
  candidate: RankedCandidate,
  selected: readonly RankedCandidate[],
): RouteOptionKind {
  if (candidate === selected[0])
    return candidate.bumps ? 'fewestBumps' : 'bestMatch';
  const others = selected.filter((other) => other !== candidate);
  if (
    others.every(
      ({ curvatureScore }) =>
        candidate.curvatureScore > curvatureScore * MIN_CURVATURE_ADVANTAGE,
    )
  ) {
    return 'twistiest';
  }
  if (
    others.every(
      ({ distanceM }) =>
        distanceM > candidate.distanceM * MIN_DISTANCE_ADVANTAGE,
    )
  ) {
    return 'shortest';
  }
  return 'alternative';
}

/** Picks up to three distinct candidates: by bump count where that is known, then by cost. */
export function selectOptions(
  candidates: readonly RankedCandidate[],
): RouteOption[] {
  const ranked = [...candidates].sort(
    (first, second) =>
      (first.bumps?.length ?? 0) - (second.bumps?.length ?? 0) ||
      first.cost - second.cost,
  );
  const selected = selectDistinct(ranked, MAX_OPTION_COUNT);
  return selected.map((candidate) => {
    const { polyline, distanceM, durationS, bumps, viewpointNames } = candidate;
    return {
      kind: getKind(candidate, selected),
      polyline,
      distanceM,
      durationS,
      bumps,
      viewpointNames,
    };
  });
}
