import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { Touchable } from 'components/ui/Touchable';
import { sizes, spacing, type ColorToken } from 'theme';

interface Props {
  symbol: ReactNode;
  title: string;
  titleColor?: ColorToken;
  /** What a screen reader says, when the title alone is not enough. */
  label?: string;
  /** Part of the pressable area. */
  hint?: ReactNode;
  /** Buttons of their own, after the pressable area. */
  controls?: ReactNode;
  onPress?: () => void;
}

export function PointRow({
  symbol,
  title,
  titleColor,
  label = title,
  hint,
  controls,
  onPress,
}: Props): ReactElement {
  const content = (
    <>
      <View style={styles.symbol}>{symbol}</View>
      <AppText color={titleColor} numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      {hint && <View style={styles.hint}>{hint}</View>}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable aria-label={label} onPress={onPress} style={styles.main}>
          {content}
        </Touchable>
      ) : (
        <View accessible aria-label={label} style={styles.main}>
          {content}
        </View>
      )}
      {controls}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
  },
  symbol: { width: 26, alignItems: 'center' },
  title: { flex: 1 },
  hint: { paddingRight: spacing.lg },
});
