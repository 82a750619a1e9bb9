import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from 'components/feedback/toasts';
import type { Entitlement, PlanId } from 'domain/tiers/entitlement';
import { useAppDispatch, useAppSelector } from 'hooks/common/useAppStore';
import { useServices } from 'hooks/common/useServices';
import { useSingleFlight } from 'hooks/common/useSingleFlight';
import type { BillingPlan } from 'services/interfaces/billing';
import {
  purchasePlan,
  restorePurchase,
} from 'store/actions/entitlementActions';
import { useGetPlansQuery } from 'store/queries/billingApi';
import { selectTier } from 'store/slices/tierSlice';

export type BillingNotice =
  'pending' | 'purchaseFailed' | 'nothingToRestore' | 'restoreFailed';

export interface ProScreenModel {
  /** Null on the free tier. */
  activeEntitlement: Entitlement | null;
  /** Opened by a Pro prompt, above the screen that met the limit. */
  isUpgrade: boolean;
  /** False once the user has the lifetime plan. */
  canBuy: boolean;
  /** Without the plan that the user has. */
  plans: BillingPlan[] | 'loading' | 'unavailable';
  selectedPlanId: PlanId;
  notice: BillingNotice | null;
  isPurchasing: boolean;
  isRestoring: boolean;
  selectPlan(planId: PlanId): void;
  reloadPlans(): void;
  buyPlan(): Promise<void>;
  restorePlan(): Promise<void>;
}

export function useProScreen(): ProScreenModel {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { system } = useServices();
  const isUpgrade = useRoute().name === 'Upgrade';
  const isPro = useAppSelector(selectTier) === 'pro';
  const entitlement = useAppSelector((state) => state.tier.entitlement);
  const { data: plans, isFetching, refetch } = useGetPlansQuery();
  const ownedPlanId = isPro ? entitlement?.plan : undefined;
  const [chosenPlanId, selectPlan] = useState<PlanId>('annual');
  const selectedPlanId =
    chosenPlanId === ownedPlanId ? 'lifetime' : chosenPlanId;
  const [notice, setNotice] = useState<BillingNotice | null>(null);

  // Also covers a pending purchase that the store approves while this screen is open.
  useEffect(() => {
    if (isUpgrade && isPro) navigation.goBack();
  }, [isUpgrade, isPro, navigation]);

  const [buyPlan, isPurchasing] = useSingleFlight(async () => {
    system.playHaptic();
    setNotice(null);
    const outcome = await dispatch(purchasePlan(selectedPlanId)).catch(
      () => 'purchaseFailed' as const,
    );
    if (outcome === 'purchased')
      showToast({ tone: 'success', message: t('pro.purchased') });
    else if (outcome !== 'cancelled') setNotice(outcome);
  });

  const [restorePlan, isRestoring] = useSingleFlight(async () => {
    setNotice(null);
    const tier = await dispatch(restorePurchase()).catch(() => null);
    if (tier === 'pro')
      showToast({ tone: 'success', message: t('pro.restored') });
    else setNotice(tier === 'free' ? 'nothingToRestore' : 'restoreFailed');
  });

  return {
    activeEntitlement: isPro ? entitlement : null,
    isUpgrade,
    canBuy: ownedPlanId !== 'lifetime',
    plans:
      plans?.filter(({ id }) => id !== ownedPlanId) ??
      (isFetching ? 'loading' : 'unavailable'),
    selectedPlanId,
    notice:
      notice === 'pending' && ownedPlanId === chosenPlanId ? null : notice,
    isPurchasing,
    isRestoring,
    selectPlan,
    reloadPlans: () => void refetch(),
    buyPlan,
    restorePlan,
  };
}
