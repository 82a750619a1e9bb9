import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ProfileChart } from 'components/charts/ProfileChart';
import { AppText } from 'components/ui/AppText';
import { Card } from 'components/ui/Card';
import { Metric, MetricRow } from 'components/ui/Metric';
import type { HeightProfile } from 'domain/roads/heightProfile';
import type { Road } from 'domain/roads/road';
import type { RoadPosition } from 'domain/roads/roadPosition';
import { formatNumber } from 'domain/units/unitFormatter';
import { useUnitFormatter } from 'hooks/common/useUnitFormatter';
import { spacing } from 'theme';

interface Props {
  road: Road;
  profile: HeightProfile;
  cursor: RoadPosition | null;
  onCursorChange: (distanceKm: number) => void;
}

export function HeightCard({
  road,
  profile,
  cursor,
  onCursorChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatHeight } = useUnitFormatter();
  const { samples, lowest, highest, steepest } = profile;
  const formatKm = (distanceKm: number): string =>
    formatDistance(distanceKm * 1000).text;
  const top = formatHeight(highest.elevationM);
  const grade = formatNumber(steepest.gradePercent);
  const cursorText = cursor
    ? t('roadBook.cursor', {
        distance: formatKm(cursor.distanceKm),
        height: formatHeight(cursor.elevationM).text,
        landmark: cursor.nearestLandmark.name,
      })
    : t('roadBook.dragHint');

  return (
    <Card style={styles.card}>
      <MetricRow>
        <Metric
          value={`${formatHeight(lowest.elevationM).value}–${top.value}`}
          unit={top.unit}
          label={t('roadBook.heightRange')}
        />
        <Metric {...top} label={t('roadBook.highestPoint')} />
        <Metric value={grade} unit='%' label={t('roadBook.steepestSection')} />
      </MetricRow>
      <ProfileChart
        label={t('roadBook.chart')}
        points={samples.map(({ distanceKm, elevationM }) => ({
          x: distanceKm,
          y: elevationM,
        }))}
        height={84}
        highlightedRange={[steepest.startKm, steepest.endKm]}
        markedX={highest.distanceKm}
        xLabels={[
          road.landmarks[0].name,
          formatKm(road.lengthKm / 2),
          road.landmarks[road.landmarks.length - 1].name,
        ]}
        cursorX={cursor?.distanceKm}
        cursorText={cursorText}
        onCursorChange={onCursorChange}
      />
      <AppText
        variant='label'
        color={cursor ? 'textPrimary' : 'primary'}
        numberOfLines={1}
      >
        {cursorText}
      </AppText>
      <AppText variant='caption' color='textSecondary'>
        {steepest.between
          ? t('roadBook.steepestBetween', {
              grade,
              from: steepest.between[0].name,
              to: steepest.between[1].name,
            })
          : t('roadBook.steepestAt', {
              grade,
              distance: formatKm(steepest.startKm),
            })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm, padding: 14 } });
