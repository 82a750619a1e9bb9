import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, FLOATING_SHADOW, radius, spacing } from 'theme';

/** A small row of content that floats over a map. */
export function MapPill({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[styles.pill, style]} />;
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
});
