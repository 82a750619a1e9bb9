import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeRouteFigures } from 'components/library/describeRoute';
import { RouteThumbnailRow } from 'components/library/RouteThumbnailRow';
import { Card } from 'components/ui/Card';
import { Icon } from 'components/ui/Icon';
import { Touchable } from 'components/ui/Touchable';
import { decodePath } from 'domain/geometry/polyline';
import { encodeThumbnail } from 'domain/geometry/simplifyPath';
import type { Route } from 'domain/routes/route';
import { useUnitFormatter } from 'hooks/common/useUnitFormatter';
import { colors, spacing } from 'theme';

interface Props {
  route: Route;
  isSelected: boolean;
  onToggle: (id: string) => void;
}

export function SelectableRouteRow({
  route,
  isSelected,
  onToggle,
}: Props): ReactElement {
  const { t } = useTranslation();
  const figures = describeRouteFigures(route, useUnitFormatter());
  const gapCount = route.gapIndexes.length;
  const gaps =
    gapCount > 0 ? t('gpx.gapCount', { count: gapCount }) : undefined;
  return (
    <Card style={[styles.card, isSelected && styles.selected]}>
      <Touchable
        role='checkbox'
        aria-checked={isSelected}
        aria-label={[route.name, figures, gaps].filter(Boolean).join(', ')}
        onPress={() => onToggle(route.id)}
        style={styles.row}
      >
        <View style={styles.summary}>
          <RouteThumbnailRow
            thumbnail={encodeThumbnail(decodePath(route))}
            name={route.name}
            caption={gaps}
            figures={figures}
          />
        </View>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={isSelected ? 'primary' : 'textSecondary'}
        />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  selected: { borderColor: colors.primary },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  summary: { flex: 1 },
});
