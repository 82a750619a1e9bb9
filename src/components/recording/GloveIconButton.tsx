import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconGlyph } from 'components/ui/Icon';
import { Touchable } from 'components/ui/Touchable';
import { colors, FLOATING_SHADOW, radius, sizes } from 'theme';

interface Props {
  icon: IconGlyph;
  label: string;
  onPress: () => void;
  /** Raised on a disc, for use over the map. */
  isFloating?: boolean;
}

export function GloveIconButton({
  icon,
  label,
  onPress,
  isFloating,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, isFloating && styles.floating]}
      pressedStyle={styles.pressed}
    >
      <Icon name={icon} size={26} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.gloveTarget,
    height: sizes.gloveTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  floating: { borderRadius: radius.full, boxShadow: FLOATING_SHADOW },
  pressed: { backgroundColor: colors.outlineVariant },
});
