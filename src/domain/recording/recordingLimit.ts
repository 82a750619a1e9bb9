import { TIER_LIMITS, type Tier } from 'domain/tiers/limits';

import { getLimitTimeMs, type Checkpoint } from './checkpoint';

export const LIMIT_WARNING_MS = 10 * 60_000;
export const FREE_LIMIT_HOURS = TIER_LIMITS.free.recordingSeconds / 3600;

/** Null without a limit, because JSON has no Infinity. */
export function getRecordingLimitMs(tier: Tier): number | null {
  const limitS = TIER_LIMITS[tier].recordingSeconds;
  return Number.isFinite(limitS) ? limitS * 1000 : null;
}

export function getDueLimitAction(
  checkpoint: Checkpoint,
  timeMs: number,
): 'warn' | 'stop' | null {
  const remainingMs = getLimitTimeMs(checkpoint) - timeMs;
  if (remainingMs <= 0) return 'stop';
  return remainingMs <= LIMIT_WARNING_MS && !checkpoint.hasWarnedOfLimit
    ? 'warn'
    : null;
}
