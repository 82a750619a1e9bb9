import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, radius, sizes } from 'theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** At a larger text size the segments wrap onto more rows. */
const MIN_SEGMENT_WIDTH = 62;

interface Props<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedChoice<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const minWidth = MIN_SEGMENT_WIDTH * useWindowDimensions().fontScale;
  return (
    <View role='radiogroup' aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChecked = option.value === value;
        return (
          <Touchable
            key={option.value}
            role='radio'
            aria-label={option.label}
            aria-checked={isChecked}
            onPress={() => onChange(option.value)}
            style={[styles.segment, { minWidth }, isChecked && styles.checked]}
          >
            <AppText
              variant='label'
              color={isChecked ? 'primary' : 'textSecondary'}
              isCentered
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.md,
    backgroundColor: colors.background,
  },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',

    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  checked: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
});
