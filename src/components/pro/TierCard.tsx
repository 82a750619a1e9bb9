import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from 'components/ui/AppText';
import { Card } from 'components/ui/Card';
import { TIER_LIMITS } from 'domain/tiers/limits';
import { useAppSelector } from 'hooks/common/useAppStore';
import { selectRemainingGenerations, selectTier } from 'store/slices/tierSlice';

export function TierCard({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const isPro = useAppSelector(selectTier) === 'pro';
  const remaining = useAppSelector(selectRemainingGenerations);
  return (
    <Card onPress={onPress}>
      <AppText variant='label'>
        {isPro ? t('pro.title') : t('pro.freePlan')}
      </AppText>
      <AppText variant='caption' color='textSecondary'>
        {isPro
          ? t('pro.everythingUnlocked')
          : t('pro.routesLeft', {
              remaining,
              limit: TIER_LIMITS.free.dailyGenerations,
            })}
      </AppText>
    </Card>
  );
}
