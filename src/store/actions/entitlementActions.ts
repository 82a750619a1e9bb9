import type { PlanId } from 'domain/tiers/entitlement';
import type { Tier } from 'domain/tiers/limits';
import type {
  PurchaseResult,
  StoreEntitlement,
} from 'services/interfaces/billing';
import { clockChecked, entitlementVerified } from 'store/slices/tierSlice';
import type { AppThunk } from 'store/thunk';

function acceptEntitlement(entitlement: StoreEntitlement): AppThunk {
  return (dispatch, _getState, { clock }) => {
    dispatch(
      entitlementVerified({
        ...entitlement,
        lastVerifiedAt: new Date(clock.getTime()).toISOString(),
      }),
    );
  };
}

/** An unreachable store leaves the cached entitlement in force, subject to the 7-day rule. */
export function verifyEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { billing, clock }) => {
    dispatch(clockChecked(clock.getTime()));
    const cachedEntitlement = getState().tier.entitlement;
    const entitlement = await billing.currentEntitlement().catch(() => null);
    // The store's payment sheet returns the app to the foreground, so a purchase can overtake this check.
    const isOutdated = getState().tier.entitlement !== cachedEntitlement;
    if (entitlement && !isOutdated) dispatch(acceptEntitlement(entitlement));
  };
}

export function purchasePlan(
  planId: PlanId,
): AppThunk<Promise<PurchaseResult['outcome']>> {
  return async (dispatch, _getState, { billing }) => {
    const result = await billing.purchase(planId);
    if (result.outcome === 'purchased')
      dispatch(acceptEntitlement(result.entitlement));
    return result.outcome;
  };
}

/** Resolves with the tier that the store reports. */
export function restorePurchase(): AppThunk<Promise<Tier>> {
  return async (dispatch, _getState, { billing }) => {
    const entitlement = await billing.restore();
    dispatch(acceptEntitlement(entitlement));
    return entitlement.tier;
  };
}
