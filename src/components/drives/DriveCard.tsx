import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PathThumbnail } from 'components/map/PathThumbnail';
import { AppText } from 'components/ui/AppText';
import { Card } from 'components/ui/Card';
import { Icon } from 'components/ui/Icon';
import type { TimelineDrive } from 'domain/statistics/timeline';
import { formatDuration } from 'domain/units/duration';
import { useUnitFormatter } from 'hooks/common/useUnitFormatter';
import { joinFacts, useDriveText } from 'hooks/drives/useDriveText';
import { spacing } from 'theme';

interface Props {
  drive: TimelineDrive;
  onOpen: (driveId: string) => void;
}

export function DriveCard({ drive, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatHeight } = useUnitFormatter();
  const start = useDriveText().formatStart(drive);
  const figures = [
    formatDistance(drive.distanceM).text,
    formatDuration(drive.movingS).text,
    t('drives.ascent', { height: formatHeight(drive.ascentM).text }),
  ];
  const memoryFacts =
    drive.memoryCount > 0
      ? [t('memories.count', { count: drive.memoryCount })]
      : [];

  return (
    <Card
      label={[drive.name, start, ...figures, ...memoryFacts].join(', ')}
      onPress={() => onOpen(drive.id)}
      isRow
    >
      <PathThumbnail path={drive.thumbnail} />
      <View style={styles.text}>
        <View style={styles.heading}>
          <AppText variant='title' numberOfLines={2} style={styles.name}>
            {drive.name}
          </AppText>
          {drive.memoryCount > 0 && (
            <View style={styles.memoryCount}>
              <Icon name='images-outline' size={15} color='memoryMarker' />
              <AppText variant='caption' color='memoryMarker'>
                {drive.memoryCount}
              </AppText>
            </View>
          )}
        </View>
        <AppText variant='caption' color='textSecondary'>
          {start}
        </AppText>
        <AppText variant='label' style={styles.figures}>
          {/* No-break spaces let the line wrap only between figures. */}
          {joinFacts(
            ...figures.map((figure) => figure.replaceAll(' ', '\u00A0')),
          )}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  name: { flex: 1 },
  memoryCount: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.xxs,
  },
  figures: { paddingTop: spacing.xs },
});
