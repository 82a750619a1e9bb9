import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { colors, radius, sizes, spacing, type ColorToken } from 'theme';

import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text';

interface Props {
  label: string;
  onPress: () => void;
  /** Lighter text after the label. */
  detail?: string;
  icon?: IconGlyph;
  variant?: ButtonVariant;
  /** Sized for gloves. */
  isLarge?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** False keeps the press when a parent's swipe handler claims the touch. */
  isCancelable?: boolean;
  style?: StyleProp<ViewStyle>;
}

const VARIANTS: Record<
  ButtonVariant,
  { content: ColorToken; fill: string; pressedFill: string }
> = {
  primary: {
    content: 'onPrimary',
    fill: colors.primary,
    pressedFill: colors.primaryPressed,
  },
  secondary: {
    content: 'textPrimary',
    fill: colors.surface,
    pressedFill: colors.outlineVariant,
  },
  danger: {
    content: 'error',
    fill: colors.errorContainer,
    pressedFill: colors.surfaceVariant,
  },
  text: {
    content: 'primary',
    fill: 'transparent',
    pressedFill: colors.primaryContainer,
  },
};

export function Button({
  label,
  onPress,
  detail,
  icon,
  variant = 'primary',
  isLarge,
  isBusy,
  isDisabled,
  isCancelable,
  style,
}: Props): ReactElement {
  const { content, fill, pressedFill } = VARIANTS[variant];
  const regularHeight = variant === 'text' ? sizes.touchTarget : sizes.button;
  return (
    <Touchable
      aria-label={detail ? `${label}, ${detail}` : label}
      aria-busy={isBusy}
      disabled={isDisabled}
      cancelable={isCancelable}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        {
          backgroundColor: fill,
          minHeight: isLarge ? sizes.gloveTarget : regularHeight,
        },
        style,
      ]}
      pressedStyle={{ backgroundColor: pressedFill }}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[content]} />
      ) : (
        icon && <Icon name={icon} color={content} />
      )}
      <AppText
        variant={isLarge ? 'title' : 'bodyStrong'}
        color={content}
        isCentered
        style={styles.label}
      >
        {label}
        {detail && <AppText color={content}>{`  ·  ${detail}`}</AppText>}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
  },
  label: { flexShrink: 1 },
});
