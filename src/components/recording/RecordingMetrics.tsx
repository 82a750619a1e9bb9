import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { Card } from 'components/ui/Card';
import { Metric, MetricRow } from 'components/ui/Metric';
import { formatElapsedTime } from 'domain/units/duration';
import { useUnitFormatter } from 'hooks/common/useUnitFormatter';
import type { LiveRecording } from 'hooks/record/useLiveRecording';
import { spacing } from 'theme';

const UNKNOWN_VALUE = '–';

interface Props {
  recording: LiveRecording;
  isCompact?: boolean;
}

export function SpeedReadout({
  recording: { snapshot, signal },
  isCompact,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatSpeed } = useUnitFormatter();
  const isLive = snapshot !== null && signal === 'good';
  const { value, unit } = formatSpeed(isLive ? snapshot.speedMs : 0);
  const shownValue = isLive || signal === null ? value : UNKNOWN_VALUE;
  return (
    <View
      accessible
      aria-label={`${t('recording.metrics.speed')}: ${shownValue} ${unit}`}
    >
      <AppText
        variant='speed'
        color={isLive ? 'textPrimary' : 'textSecondary'}
        isCentered
        style={isCompact && styles.compactSpeed}
      >
        {shownValue}
      </AppText>
      <AppText variant='overline' color='textSecondary' isCentered>
        {unit}
      </AppText>
    </View>
  );
}

export function RecordingMetrics({
  recording: { snapshot, elapsedMs },
  isCompact,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatHeight } = useUnitFormatter();
  const distance = formatDistance(snapshot?.distanceM ?? 0, 1);
  const altM = snapshot?.altM ?? null;
  const height = altM === null ? null : formatHeight(altM);
  return (
    <Card style={isCompact && styles.compactCard}>
      <MetricRow>
        <Metric
          isCentered
          label={t('recording.metrics.distance')}
          value={distance.value}
          unit={distance.unit}
        />
        <Metric
          isCentered
          label={t('recording.metrics.elapsed')}
          value={formatElapsedTime(elapsedMs / 1000)}
        />
        <Metric
          isCentered
          label={t('recording.metrics.elevation')}
          value={height?.value ?? UNKNOWN_VALUE}
          unit={height?.unit}
        />
      </MetricRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  compactSpeed: { fontSize: 88, lineHeight: 92 },
  compactCard: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
});
