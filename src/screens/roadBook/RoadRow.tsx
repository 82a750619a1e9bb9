import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProfileChart } from 'components/charts/ProfileChart';
import { AppText } from 'components/ui/AppText';
import { Badge } from 'components/ui/Badge';
import { Card } from 'components/ui/Card';
import { Icon } from 'components/ui/Icon';
import { computeHeightProfile } from 'domain/roads/heightProfile';
import type { Road } from 'domain/roads/road';
import { canOpenRoad } from 'domain/tiers/limits';
import { useAppSelector } from 'hooks/common/useAppStore';
import { useUnitFormatter } from 'hooks/common/useUnitFormatter';
import { selectTier } from 'store/slices/tierSlice';
import { colors, spacing } from 'theme';

interface Props {
  road: Road;
  onPress: (road: Road) => void;
}

/** The first road of a pack is introduced by the silhouette of its heights. */
function RoadSilhouette({
  road,
  showsFreeBadge,
}: {
  road: Road;
  showsFreeBadge: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const points = computeHeightProfile(road).samples.map(
    ({ distanceKm, elevationM }) => ({ x: distanceKm, y: elevationM }),
  );
  return (
    <View style={styles.silhouette}>
      <View aria-hidden style={styles.chart}>
        <ProfileChart points={points} label={t('roadBook.chart')} height={76} />
      </View>
      {showsFreeBadge && (
        <View style={styles.freeBadge}>
          <Badge tone='success' label={t('roadBook.free')} />
        </View>
      )}
    </View>
  );
}

export function RoadRow({ road, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useUnitFormatter();
  const tier = useAppSelector(selectTier);
  const isLocked = !canOpenRoad(tier, road);
  const isClosed = road.status === 'closed';
  const length = formatDistance(road.lengthKm * 1000).text;
  const tags = road.tags.map((tag) => t(`roadBook.tags.${tag}`));
  const label = [
    road.name,
    road.region,
    length,
    ...tags,
    isClosed && t('roadBook.closed'),
    road.cyclistBusy && t('roadBook.cyclists'),
    isLocked && t('roadBook.locked'),
  ];

  return (
    <Card
      label={label.filter(Boolean).join(', ')}
      onPress={() => onPress(road)}
      style={styles.card}
    >
      {road.freeInPack && (
        <RoadSilhouette road={road} showsFreeBadge={tier === 'free'} />
      )}
      <View style={styles.body}>
        <View style={styles.text}>
          <AppText variant='title'>{road.name}</AppText>
          <AppText
            variant='caption'
            color='textSecondary'
          >{`${road.region} · ${length}`}</AppText>
          <View style={styles.badges}>
            {isClosed && <Badge tone='error' label={t('roadBook.closed')} />}
            {road.cyclistBusy && (
              <Badge icon='bicycle' label={t('roadBook.cyclists')} isIconOnly />
            )}
            {tags.map((tag) => (
              <Badge key={tag} label={tag} />
            ))}
          </View>
        </View>
        <Icon
          name={isLocked ? 'lock-closed' : 'chevron-forward'}
          size={18}
          color='textSecondary'
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  silhouette: {
    paddingTop: spacing.lg,
    backgroundColor: colors.primaryContainer,
  },
  // The chart leaves a margin for markers that the silhouette does not have.
  chart: { marginHorizontal: -spacing.sm, marginBottom: -spacing.xs },
  freeBadge: { position: 'absolute', top: spacing.md, left: spacing.md },
  body: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 14,
  },
  text: { flex: 1, gap: spacing.xxs },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    marginTop: spacing.xs,
  },
});
