import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from 'theme';

import { AppText } from './AppText';

interface Props {
  value: string;
  unit?: string;
  label: string;
  isCentered?: boolean;
}

export function Metric({
  value,
  unit,
  label,
  isCentered,
}: Props): ReactElement {
  return (
    <View
      accessible
      aria-label={`${label}: ${unit ? `${value} ${unit}` : value}`}
      style={styles.metric}
    >
      <AppText variant='metric' isCentered={isCentered}>
        {value}
        {unit && (
          <AppText
            variant='label'
            color='textSecondary'
            style={styles.unit}
          >{` ${unit}`}</AppText>
        )}
      </AppText>
      <AppText variant='caption' color='textSecondary' isCentered={isCentered}>
        {label}
      </AppText>
    </View>
  );
}

/** Spreads metrics over the width, and wraps them when they do not fit. */
export function MetricRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  metric: { flexGrow: 1 },
  unit: { letterSpacing: 0 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
