import { z } from 'zod';

import type { Tier } from './limits';

export const PLAN_IDS = ['monthly', 'annual', 'lifetime'] as const;

export type PlanId = (typeof PLAN_IDS)[number];

export const entitlementSchema = z.object({
  tier: z.enum(['free', 'pro']),
  plan: z.enum(PLAN_IDS).optional(),
  /** Absent for the lifetime plan, and where the store gives no date. */
  expiresAt: z.iso.datetime().optional(),
  /** False for a cancelled subscription that runs until `expiresAt`. */
  willRenew: z.boolean().optional(),
  lastVerifiedAt: z.iso.datetime(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

const UNVERIFIED_GRACE_MS = 7 * 24 * 60 * 60 * 1000;

/**
 * The cached tier holds for 7 days without verification. After that, Pro holds only while it is
 * known to be paid for.
 * @param entitlement Null before the first verification.
 */
export function resolveTier(
  entitlement: Entitlement | null,
  nowMs: number,
): Tier {
  if (entitlement?.tier !== 'pro') return 'free';
  const isWithinGrace =
    nowMs - Date.parse(entitlement.lastVerifiedAt) <= UNVERIFIED_GRACE_MS;
  const isPaid =
    entitlement.plan === 'lifetime' ||
    (entitlement.expiresAt !== undefined &&
      Date.parse(entitlement.expiresAt) > nowMs);
  return isWithinGrace || isPaid ? 'pro' : 'free';
}
