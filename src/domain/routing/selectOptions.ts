import type { BoundingBox } from 'domain/geometry/boundingBox';
import type { Coordinate } from 'domain/geometry/coordinate';

import { findRouteBumps } from './bumps';
import { selectDistinct, type Candidate } from './candidate';
import type { RouteOption, RouteOptionKind } from './generationResult';
import { findClosestToTarget } from './path';

export const MAX_OPTION_COUNT = 3;

/** An option is called the twistiest or the shortest only when it beats every other by this factor. */
const MIN_CURVATURE_ADVANTAGE = 1.05;
const MIN_DISTANCE_ADVANTAGE = 1.02;

/** A candidate this much worse than the best is not worth offering. */
const MAX_EXTRA_COST = 1;

export type FetchBumps = (boxes: BoundingBox[]) => Promise<Coordinate[]>;

interface RankedCandidate extends Candidate {
  /** Null when bumps were not looked up, or the lookup failed. */
  bumps: Coordinate[] | null;
}

/** The good candidates within the distance tolerance, best first; without any, the one closest to the target. */
export function shortlistCandidates(
  candidates: readonly Candidate[],
  targetM: number,
): Candidate[] {
  const onTarget = candidates
    .filter(({ isOnTarget }) => isOnTarget)
    .sort((first, second) => first.cost - second.cost);
  return onTarget.length > 0
    ? onTarget.filter(({ cost }) => cost <= onTarget[0].cost + MAX_EXTRA_COST)
    : [findClosestToTarget(candidates, targetM)];
}

/** The bumps on each candidate, or null when the lookup fails: the route is still worth showing. */
export function lookUpBumps(
  candidates: readonly Candidate[],
  fetchBumps: FetchBumps,
): Promise<Coordinate[][] | null> {
  return findRouteBumps(
    candidates.map(({ line }) => line),
    fetchBumps,
  ).catch(() => null);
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
  candidates: readonly Candidate[],
  bumpsByCandidate: Coordinate[][] | null,
): RouteOption[] {
  const ranked = candidates
    .map((candidate, index) => ({
      ...candidate,
      bumps: bumpsByCandidate?.[index] ?? null,
    }))
    .sort(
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
