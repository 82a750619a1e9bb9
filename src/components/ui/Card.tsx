import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radius, spacing } from 'theme';

import { Touchable } from './Touchable';

interface Props {
  children: ReactNode;
  onPress?: () => void;
  /** What a screen reader says for a pressable card. */
  label?: string;
  /** Lays the children out side by side, as in a list item. */
  isRow?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  onPress,
  label,
  isRow,
  style,
}: Props): ReactElement {
  const cardStyle = [styles.card, isRow && styles.row, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={cardStyle}
      pressedStyle={styles.pressed}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.surfaceVariant,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  pressed: { backgroundColor: colors.surfaceVariant },
});
