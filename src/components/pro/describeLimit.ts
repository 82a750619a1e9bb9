import type { TFunction } from 'i18next';

import { TIER_LIMITS, type Limit } from 'domain/tiers/limits';

const SECONDS_PER_HOUR = 3600;

/** The figures that the Pro texts quote, so that no text repeats a limit. */
export const LIMIT_FIGURES = {
  freeGenerations: TIER_LIMITS.free.dailyGenerations,
  proGenerations: TIER_LIMITS.pro.dailyGenerations,
  freeRoutes: TIER_LIMITS.free.savedRoutes,
  freePoints: TIER_LIMITS.free.passThroughPoints,
  proPoints: TIER_LIMITS.pro.passThroughPoints,
  freeHours: TIER_LIMITS.free.recordingSeconds / SECONDS_PER_HOUR,
  freeMemories: TIER_LIMITS.free.memories,
};

export function describeLimit(
  limit: Limit,
  t: TFunction,
): { title: string; message: string } {
  return {
    title: t(`pro.limits.${limit}.title`, LIMIT_FIGURES),
    message: t(`pro.limits.${limit}.message`, LIMIT_FIGURES),
  };
}
