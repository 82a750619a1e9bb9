import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from 'theme';

import { AppText } from './AppText';
import { SegmentedChoice } from './SegmentedChoice';

interface Props<Value> {
  title: string;
  note?: string;
  badge?: ReactNode;
  values: readonly Value[];
  value: Value;
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
}

/** A titled segmented choice, for use in a RowGroup. */
export function ChoiceRow<Value extends string | number>({
  title,
  note,
  badge,
  values,
  value,
  getLabel,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <AppText style={styles.title}>{title}</AppText>
        {badge}
      </View>
      <SegmentedChoice
        label={title}
        options={values.map((option) => ({
          value: option,
          label: getLabel(option),
        }))}
        value={value}
        onChange={onChange}
      />
      {note && (
        <AppText variant='caption' color='textSecondary'>
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
