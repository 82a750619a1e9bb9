import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, FLOATING_SHADOW, radius, sizes, type ColorToken } from 'theme';

import { Icon, type IconGlyph } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconGlyph;
  label: string;
  onPress: () => void;
  color?: ColorToken;
  /** Raised on a disc, for use over a map or a photo. */
  isFloating?: boolean;
  /** Sized for gloves. */
  isLarge?: boolean;
  isDisabled?: boolean;
  /** False where a second tap would act on something else, such as the next row of a list. */
  isRepeatable?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isFloating,
  isLarge,
  isDisabled,
  isRepeatable = true,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      style={[
        styles.button,
        isLarge && styles.large,
        isFloating && styles.floating,
      ]}
      pressedStyle={styles.pressed}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: sizes.gloveTarget, height: sizes.gloveTarget },
  floating: { backgroundColor: colors.surface, boxShadow: FLOATING_SHADOW },
  pressed: { backgroundColor: colors.outlineVariant },
});
