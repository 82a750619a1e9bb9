import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { colors, sizes, spacing } from 'theme';

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface Props {
  label: string;
  value: number;
  range: { min: number; max: number; step: number };
  describeValue: (value: number) => { value: string; unit: string };
  onChange: (value: number) => void;
}

export function ValueSlider({
  label,
  value,
  range,
  describeValue,
  onChange,
}: Props): ReactElement {
  // During a drag only the readout follows the thumb; the plan changes once, at its end.
  const [draggedValue, setDraggedValue] = useState<number | null>(null);
  const readout = describeValue(draggedValue ?? value);

  function stepValue(direction: 1 | -1): void {
    const steppedValue = value + direction * range.step;
    onChange(Math.min(range.max, Math.max(range.min, steppedValue)));
  }

  return (
    // The native slider ignores aria props and speaks a percentage, so this view is the screen reader's control.
    <View
      accessible
      // role='slider' does not set the adjustable trait on iOS.
      accessibilityRole='adjustable'
      aria-label={label}
      aria-valuetext={`${readout.value} ${readout.unit}`}
      accessibilityActions={STEP_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        stepValue(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
    >
      <View style={styles.heading} aria-hidden>
        <AppText variant='overline' color='textSecondary'>
          {label}
        </AppText>
        <AppText variant='title'>
          {readout.value}
          <AppText
            variant='label'
            color='textSecondary'
          >{`  ${readout.unit}`}</AppText>
        </AppText>
      </View>
      <Slider
        importantForAccessibility='no'
        value={Math.max(range.min, value)}
        minimumValue={range.min}
        maximumValue={range.max}
        step={range.step}
        tapToSeek
        thumbSize={24}
        thumbTintColor={colors.textPrimary}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outline}
        onSlidingStart={setDraggedValue}
        // A keyboard changes the value without a drag.
        onValueChange={draggedValue === null ? onChange : setDraggedValue}
        onSlidingComplete={(finalValue) => {
          setDraggedValue(null);
          onChange(finalValue);
        }}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  slider: {
    height: sizes.touchTarget,
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
  },
});
