import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { Icon } from 'components/ui/Icon';
import { IconButton } from 'components/ui/IconButton';
import { Touchable } from 'components/ui/Touchable';
import type { PointPicker } from 'hooks/plan/usePointPicker';
import { colors, FLOATING_SHADOW, radius, sizes, spacing } from 'theme';

/** Opens the address search or, while a point is being placed, says what a tap on the map will do. */
export function MapSearchBar({
  picker,
}: {
  picker: PointPicker;
}): ReactElement {
  const { t } = useTranslation();
  if (picker.mapTapRole) {
    return (
      <View style={[styles.bar, styles.prompt]}>
        <AppText
          variant='label'
          color='primary'
          aria-live='polite'
          style={styles.text}
        >
          {t(`plan.picker.tapMap.${picker.mapTapRole}`)}
        </AppText>
        <IconButton
          icon='close'
          color='primary'
          label={t('common.cancel')}
          onPress={picker.cancelMapTap}
        />
      </View>
    );
  }
  return (
    <Touchable
      aria-label={t('plan.search')}
      onPress={() => picker.openPicker(null)}
      style={styles.bar}
      pressedStyle={styles.pressed}
    >
      <Icon name='search' size={18} color='textSecondary' />
      <AppText color='textSecondary' numberOfLines={1} style={styles.text}>
        {t('plan.search')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radius.xl,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  prompt: { backgroundColor: colors.primaryContainer },
  pressed: { backgroundColor: colors.surfaceVariant },
  text: { flex: 1 },
});
