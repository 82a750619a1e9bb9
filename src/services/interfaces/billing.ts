import type { Entitlement, PlanId } from 'domain/tiers/entitlement';

export interface BillingPlan {
  id: PlanId;
  /** Formatted by the store in the user's currency, like `monthlyPrice`. */
  price: string;
  /** The annual plan's price for one month. */
  monthlyPrice?: string;
}

/** What the store reports; the app adds the time of verification. */
export type StoreEntitlement = Omit<Entitlement, 'lastVerifiedAt'>;

export type PurchaseResult =
  | { outcome: 'purchased'; entitlement: StoreEntitlement }
  | { outcome: 'cancelled' | 'pending' };

/**
 * Every method rejects when the store is unavailable or the request fails. Only a resolved
 * `{ tier: 'free' }` means that the user has no purchase.
 */
export interface Billing {
  getPlans(): Promise<BillingPlan[]>;
  purchase(planId: PlanId): Promise<PurchaseResult>;
  restore(): Promise<StoreEntitlement>;
  currentEntitlement(): Promise<StoreEntitlement>;
}
