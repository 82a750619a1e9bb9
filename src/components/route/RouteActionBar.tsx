import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { Icon, type IconGlyph } from 'components/ui/Icon';
import { Touchable } from 'components/ui/Touchable';
import type { Route } from 'domain/routes/route';
import { hasFeature } from 'domain/tiers/limits';
import { useGpxExport } from 'hooks/gpx/useGpxExport';
import { useHandOff } from 'hooks/handOff/useHandOff';
import { useSaveAction } from 'hooks/library/useSaveAction';
import { useProGate } from 'hooks/pro/useProGate';
import { useLinkSharing } from 'hooks/sharing/useLinkSharing';
import { colors, radius, sizes, spacing } from 'theme';

/** Fits the longest word of a label at the default text size. Larger text wraps the tiles into rows. */
const MIN_TILE_WIDTH = 64;

interface TileProps {
  icon: IconGlyph;
  label: string;
  hint?: string;
  isActive?: boolean;
  onPress: () => void;
}

function ActionTile({
  icon,
  label,
  hint,
  isActive,
  onPress,
}: TileProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={hint}
      onPress={onPress}
      style={[
        styles.tile,
        { flexBasis: MIN_TILE_WIDTH * fontScale },
        isActive && styles.active,
      ]}
      pressedStyle={styles.pressed}
    >
      <Icon name={icon} color='primary' />
      <AppText
        variant='caption'
        color={isActive ? 'primary' : 'textPrimary'}
        isCentered
      >
        {label}
      </AppText>
    </Touchable>
  );
}

function SaveTile({ route }: { route: Route }): ReactElement {
  const { t } = useTranslation();
  const { isSaved, saveRoute } = useSaveAction(route);
  return (
    <ActionTile
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      label={isSaved ? t('library.actions.saved') : t('common.save')}
      isActive={isSaved}
      onPress={saveRoute}
    />
  );
}

interface Props {
  route: Route;
  /** False when the screen has a Save button of its own. */
  hasSaveAction?: boolean;
}

export function RouteActionBar({
  route,
  hasSaveAction = true,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { shareRoute } = useLinkSharing();
  const { openHandOff } = useHandOff();
  const { exportRoute } = useGpxExport();
  const isGpxLocked = !hasFeature(useProGate().tier, 'gpx');
  return (
    <View style={styles.bar}>
      {hasSaveAction && <SaveTile route={route} />}
      <ActionTile
        icon='share-social-outline'
        label={t('sharing.shareLink')}
        onPress={() => shareRoute(route)}
      />
      <ActionTile
        icon='navigate-outline'
        label={t('library.actions.navigate')}
        onPress={() => openHandOff(route)}
      />
      <ActionTile
        icon={isGpxLocked ? 'lock-closed' : 'download-outline'}
        label={t('library.actions.exportGpx')}
        hint={isGpxLocked ? t('library.actions.needsPro') : undefined}
        onPress={() => exportRoute(route)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minHeight: sizes.gloveTarget,
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  active: { backgroundColor: colors.primaryContainer },
  pressed: { backgroundColor: colors.outlineVariant },
});
