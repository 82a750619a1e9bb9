import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, sizes, spacing, TONES, type Tone } from 'theme';

import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';
import type { LabelledAction } from './labelledAction';
import { Touchable } from './Touchable';

interface Props {
  tone: Tone;
  icon: IconGlyph;
  title: string;
  message?: string;
  action?: LabelledAction;
  /** Sized for gloves. */
  isLarge?: boolean;
}

export function Banner({
  tone,
  icon,
  title,
  message,
  action,
  isLarge,
}: Props): ReactElement {
  const { content, container } = TONES[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: colors[container] }]}
    >
      <Icon name={icon} color={content} />
      <View style={styles.text}>
        <AppText variant='label' color={content}>
          {title}
        </AppText>
        {message && <AppText variant='caption'>{message}</AppText>}
      </View>
      {action && (
        <Touchable
          aria-label={action.label}
          onPress={action.onPress}
          style={[styles.action, isLarge && styles.largeAction]}
        >
          <AppText variant='label' isCentered style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radius.md,
  },
  text: { flex: 1, gap: spacing.xxs, paddingVertical: spacing.md },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '32%',
    justifyContent: 'center',
  },
  largeAction: { minHeight: sizes.gloveTarget, minWidth: sizes.gloveTarget },
  actionLabel: { textDecorationLine: 'underline' },
});
