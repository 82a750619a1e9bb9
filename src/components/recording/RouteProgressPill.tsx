import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MapPill } from 'components/map/MapPill';
import { AppText } from 'components/ui/AppText';
import { Icon, type IconGlyph } from 'components/ui/Icon';
import type { RouteProgress } from 'domain/recording/routeFollower';
import { useUnitFormatter } from 'hooks/common/useUnitFormatter';
import { colors } from 'theme';

const STATUS_ICONS: Record<RouteProgress['status'], IconGlyph> = {
  approaching: 'compass',
  onRoute: 'flag',
  offRoute: 'warning',
  arrived: 'checkmark-circle',
};

export function RouteProgressPill({
  status,
  remainingM,
}: RouteProgress): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useUnitFormatter();
  const isOffRoute = status === 'offRoute';
  return (
    <MapPill
      role={isOffRoute ? 'alert' : undefined}
      style={isOffRoute && styles.offRoute}
    >
      <Icon
        name={STATUS_ICONS[status]}
        size={18}
        color={isOffRoute ? 'onPrimary' : 'success'}
      />
      <AppText
        variant='bodyStrong'
        color={isOffRoute ? 'onPrimary' : 'textPrimary'}
        style={styles.label}
      >
        {t(`recording.route.${status}`, {
          distance: formatDistance(remainingM, 1).text,
        })}
      </AppText>
    </MapPill>
  );
}

const styles = StyleSheet.create({
  offRoute: { backgroundColor: colors.warning },
  label: { flexShrink: 1 },
});
