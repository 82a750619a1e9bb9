import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProfileChart } from 'components/charts/ProfileChart';
import { AppText } from 'components/ui/AppText';
import { Card } from 'components/ui/Card';
import type { Drive } from 'domain/recording/drive';
import type { ProfileSample } from 'domain/statistics/driveProfile';
import type { Quantity } from 'domain/units/unitFormatter';
import { useUnitFormatter } from 'hooks/common/useUnitFormatter';
import { spacing } from 'theme';

const CHART_HEIGHT = 84;
/** GPS altitude wanders by several metres, which must not look like hills. */
const MIN_ELEVATION_SPAN_M = 50;

interface Props {
  drive: Drive;
  /** At least two samples. */
  profile: ProfileSample[];
  cursor: ProfileSample | null;
  onCursorChange: (distanceM: number) => void;
}

function ChartCard({
  title,
  summary,
  children,
}: {
  title: string;
  summary: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role='heading' variant='overline' color='textSecondary'>
          {title}
        </AppText>
        <AppText variant='label'>{summary}</AppText>
      </View>
      {children}
    </Card>
  );
}

/** Elevation and speed against distance, with one cursor. */
export function DriveCharts({
  drive,
  profile,
  cursor,
  onCursorChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatHeight, formatSpeed } = useUnitFormatter();
  const elevationPoints = profile.flatMap(({ distanceM, altM }) =>
    altM === null ? [] : { x: distanceM, y: altM },
  );
  const speedPoints = profile.map(({ distanceM, speedMs }) => ({
    x: distanceM,
    y: speedMs,
  }));

  function formatReading(
    { distanceM }: ProfileSample,
    quantity: Quantity,
  ): string {
    return t('drives.detail.reading', {
      value: quantity.text,
      distance: formatDistance(distanceM, 1).text,
    });
  }

  const elevationSummary =
    cursor && cursor.altM !== null
      ? formatReading(cursor, formatHeight(cursor.altM))
      : t('drives.detail.climbed', {
          height: formatHeight(drive.ascentM).text,
        });
  const speedSummary = cursor
    ? formatReading(cursor, formatSpeed(cursor.speedMs))
    : t('drives.detail.average', {
        speed: formatSpeed(
          drive.movingS > 0 ? drive.distanceM / drive.movingS : 0,
        ).text,
      });
  const sharedProps = {
    height: CHART_HEIGHT,
    xRange: [0, drive.distanceM] as const,
    xLabels: [0, 0.5, 1].map(
      (fraction) => formatDistance(drive.distanceM * fraction).text,
    ),
    cursorX: cursor?.distanceM,
    onCursorChange,
  };

  return (
    <>
      {elevationPoints.length > 1 ? (
        <ChartCard
          title={t('drives.detail.elevation')}
          summary={elevationSummary}
        >
          <ProfileChart
            {...sharedProps}
            label={t('drives.detail.elevation')}
            points={elevationPoints}
            minYSpan={MIN_ELEVATION_SPAN_M}
            formatY={(altM) => formatHeight(altM).text}
            cursorText={elevationSummary}
          />
        </ChartCard>
      ) : (
        <AppText variant='caption' color='textSecondary'>
          {t('drives.detail.noElevation')}
        </AppText>
      )}
      <ChartCard title={t('drives.detail.speed')} summary={speedSummary}>
        <ProfileChart
          {...sharedProps}
          label={t('drives.detail.speed')}
          points={speedPoints}
          color='success'
          isZeroBased
          formatY={(speedMs) => formatSpeed(speedMs).text}
          cursorText={speedSummary}
        />
      </ChartCard>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
