import dayjs from 'dayjs';

import type { PlanId } from 'domain/tiers/entitlement';
import type {
  Billing,
  BillingPlan,
  StoreEntitlement,
} from 'services/interfaces/billing';
import type { Clock } from 'services/interfaces/clock';
import type { KeyValueStore } from 'services/interfaces/keyValueStore';

const STORAGE_KEY = 'fakeStorePurchase';
const NO_PURCHASE: StoreEntitlement = { tier: 'free' };

const PLANS: BillingPlan[] = [
  { id: 'monthly', price: '£3.99' },
  { id: 'annual', price: '£24.99', monthlyPrice: '£2.08' },
  { id: 'lifetime', price: '£59.99' },
];

export const PURCHASE_OUTCOMES = [
  'purchased',
  'failed',
  'cancelled',
  'pending',
] as const;

export interface FakeBilling extends Billing {
  controls: {
    purchaseOutcome: (typeof PURCHASE_OUTCOMES)[number];
    isUnreachable: boolean;
    latencyMs: number;
  };
  /** Changes the store's record without telling the app, as an approval, another device or a refund does. */
  setOwnedPlan(planId: PlanId | null): Promise<void>;
}

export function createFakeBilling(
  storage: KeyValueStore,
  clock: Clock,
): FakeBilling {
  const controls: FakeBilling['controls'] = {
    purchaseOutcome: 'purchased',
    isUnreachable: false,
    latencyMs: 0,
  };

  async function connect(): Promise<void> {
    if (controls.latencyMs > 0)
      await new Promise((resolve) => setTimeout(resolve, controls.latencyMs));
    if (controls.isUnreachable) throw new Error('The store is unreachable');
  }

  function createEntitlement(plan: PlanId): StoreEntitlement {
    if (plan === 'lifetime') return { tier: 'pro', plan };
    const expiry = dayjs(clock.getTime()).add(
      1,
      plan === 'annual' ? 'year' : 'month',
    );
    return {
      tier: 'pro',
      plan,
      expiresAt: expiry.toISOString(),
      willRenew: true,
    };
  }

  function setOwnedPlan(planId: PlanId | null): Promise<void> {
    return storage.setItem(
      STORAGE_KEY,
      JSON.stringify(planId ? createEntitlement(planId) : NO_PURCHASE),
    );
  }

  async function readEntitlement(): Promise<StoreEntitlement> {
    await connect();
    const json = await storage.getItem(STORAGE_KEY);
    const entitlement: StoreEntitlement = json ? JSON.parse(json) : NO_PURCHASE;
    const isExpired =
      entitlement.expiresAt !== undefined &&
      Date.parse(entitlement.expiresAt) <= clock.getTime();
    return isExpired ? NO_PURCHASE : entitlement;
  }

  return {
    controls,
    setOwnedPlan,
    getPlans: () => connect().then(() => PLANS),
    async purchase(planId) {
      await connect();
      const outcome = controls.purchaseOutcome;
      if (outcome === 'failed') throw new Error('The payment was declined');
      if (outcome !== 'purchased') return { outcome };
      await setOwnedPlan(planId);
      return { outcome, entitlement: createEntitlement(planId) };
    },
    restore: readEntitlement,
    currentEntitlement: readEntitlement,
  };
}
