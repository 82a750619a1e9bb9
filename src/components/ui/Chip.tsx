import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, sizes, spacing } from 'theme';

import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconGlyph;
  isSelected?: boolean;
  role?: 'button' | 'switch' | 'tab';
}

export function Chip({
  label,
  onPress,
  icon,
  isSelected = false,
  role = 'button',
}: Props): ReactElement {
  const color = isSelected ? 'primary' : 'textPrimary';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'switch' ? isSelected : undefined}
      aria-selected={role === 'tab' ? isSelected : undefined}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText variant='label' color={color} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
  label: { flexShrink: 1 },
});
