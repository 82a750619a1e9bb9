import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { Card } from 'components/ui/Card';
import { Metric, MetricRow } from 'components/ui/Metric';
import type { PeriodTotals } from 'domain/statistics/totals';
import { formatDuration } from 'domain/units/duration';
import { formatNumber } from 'domain/units/unitFormatter';
import { useUnitFormatter } from 'hooks/common/useUnitFormatter';
import { colors, spacing } from 'theme';

export function LifetimeCard({
  totals,
}: {
  totals: PeriodTotals;
}): ReactElement {
  const { t } = useTranslation();
  const distance = useUnitFormatter().formatDistance(totals.distanceM);

  return (
    <Card style={styles.card}>
      <AppText role='heading' variant='overline' color='primary'>
        {t('stats.lifetime')}
      </AppText>
      <AppText
        variant='hero'
        aria-label={t('stats.lifetimeDistance', { distance: distance.text })}
      >
        {distance.value}
        <AppText
          variant='bodyStrong'
          color='textSecondary'
          style={styles.unit}
        >{` ${distance.unit}`}</AppText>
      </AppText>
      <MetricRow>
        <Metric
          label={t('stats.driveCount')}
          value={formatNumber(totals.driveCount)}
        />
        <Metric
          label={t('stats.drivingTime')}
          {...formatDuration(totals.movingS)}
        />
      </MetricRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    borderColor: colors.primaryContainer,
    backgroundColor: colors.primaryContainer,
  },
  unit: { letterSpacing: 0 },
});
