import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing, TONES, type Tone } from 'theme';

import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';

interface Props {
  label: string;
  icon?: IconGlyph;
  tone?: Tone;
  /** Shows only the icon; a screen reader still says the label. */
  isIconOnly?: boolean;
}

export function Badge({
  label,
  icon,
  tone = 'neutral',
  isIconOnly,
}: Props): ReactElement {
  const { content, container } = TONES[tone];
  return (
    <View
      {...(isIconOnly && {
        accessible: true,
        role: 'img',
        'aria-label': label,
      })}
      style={[styles.badge, { backgroundColor: colors[container] }]}
    >
      {icon && <Icon name={icon} size={14} color={content} />}
      {!isIconOnly && (
        <AppText variant='caption' color={content} style={styles.label}>
          {label}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 9,
    borderRadius: radius.full,
  },
  label: { flexShrink: 1 },
});
