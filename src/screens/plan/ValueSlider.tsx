import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { colors, sizes, spacing } from 'theme';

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
  return (
    <View>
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
        aria-label={label}
        aria-valuetext={`${readout.value} ${readout.unit}`}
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
        // A screen reader changes the value without a drag.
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
