import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from 'components/layout/Page';
import { PageTitle } from 'components/layout/PageTitle';
import { Banner } from 'components/ui/Banner';
import { Button } from 'components/ui/Button';
import { GroupLabel } from 'components/ui/GroupLabel';
import { useProScreen, type BillingNotice } from 'hooks/pro/useProScreen';
import type { Tone } from 'theme';

import { BenefitList } from './BenefitList';
import { EntitlementCard } from './EntitlementCard';
import { PlanOptions } from './PlanOptions';

const NOTICE_TONES: Record<BillingNotice, Tone> = {
  pending: 'warning',
  purchaseFailed: 'error',
  nothingToRestore: 'primary',
  restoreFailed: 'error',
};

export function ProScreen(): ReactElement {
  const { t } = useTranslation();
  const model = useProScreen();
  const {
    activeEntitlement,
    isUpgrade,
    canBuy,
    plans,
    selectedPlanId,
    notice,
    isPurchasing,
    isRestoring,
    buyPlan,
    restorePlan,
  } = model;

  const footer = (
    <>
      {notice && (
        <Banner
          tone={NOTICE_TONES[notice]}
          icon={
            notice === 'pending' ? 'time-outline' : 'information-circle-outline'
          }
          title={t(`pro.notices.${notice}.title`)}
          message={t(`pro.notices.${notice}.message`)}
        />
      )}
      {canBuy && Array.isArray(plans) && (
        <Button
          label={
            isPurchasing
              ? t('pro.purchasing')
              : t('pro.continueWith', {
                  plan: t(`pro.plans.${selectedPlanId}.name`),
                })
          }
          detail={
            isPurchasing
              ? undefined
              : plans.find(({ id }) => id === selectedPlanId)?.price
          }
          variant={activeEntitlement ? 'secondary' : 'primary'}
          isBusy={isPurchasing}
          isDisabled={isRestoring}
          onPress={buyPlan}
        />
      )}
      <Button
        variant='text'
        label={t('pro.restore')}
        isBusy={isRestoring}
        isDisabled={isPurchasing}
        onPress={restorePlan}
      />
    </>
  );

  return (
    <Page navigationKind={isUpgrade ? 'back' : 'menu'} footer={footer}>
      <PageTitle
        title={t('pro.title')}
        subtitle={t(activeEntitlement ? 'pro.status.pro' : 'pro.status.free')}
      />
      {activeEntitlement && <EntitlementCard entitlement={activeEntitlement} />}
      {activeEntitlement && canBuy ? (
        <GroupLabel title={t('pro.plans.change')} />
      ) : (
        <BenefitList />
      )}
      {canBuy && <PlanOptions {...model} />}
    </Page>
  );
}
