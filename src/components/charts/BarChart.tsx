import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { colors, spacing } from 'theme';

import { ChartScrubber } from './ChartScrubber';

const PLOT_HEIGHT = 104;
const MIN_BAR_HEIGHT = 3;
/** Keeps a contrast of 3:1 against the card. */
const UNSELECTED_OPACITY = 0.6;

interface Props {
  bars: { label: string; value: number }[];
  selectedIndex: number;
  onSelect: (index: number) => void;
  /** What a screen reader says for the chart, and for the selected bar. */
  label: string;
  selectionText: string;
}

/** The bars are too narrow to be separate targets, so the whole chart follows taps and drags. */
export function BarChart({
  bars,
  selectedIndex,
  onSelect,
  label,
  selectionText,
}: Props): ReactElement {
  const [width, setWidth] = useState(1);
  const maxValue = bars.reduce((max, { value }) => Math.max(max, value), 1);
  const selectNearest = (index: number): void =>
    onSelect(Math.min(bars.length - 1, Math.max(0, index)));

  return (
    <ChartScrubber
      label={label}
      valueText={selectionText}
      onScrub={(offsetX) =>
        selectNearest(Math.floor((offsetX / width) * bars.length))
      }
      onStep={(direction) => selectNearest(selectedIndex + direction)}
    >
      <View
        style={styles.chart}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {bars.map((bar, index) => {
          const isSelected = index === selectedIndex;
          const barStyle = {
            height: Math.max(
              MIN_BAR_HEIGHT,
              (PLOT_HEIGHT * bar.value) / maxValue,
            ),
            backgroundColor:
              bar.value > 0 || isSelected ? colors.primary : colors.outline,
            opacity: isSelected ? 1 : UNSELECTED_OPACITY,
          };
          return (
            <View key={index} style={styles.column}>
              <View style={styles.plot}>
                <View style={[styles.bar, barStyle]} />
              </View>
              <AppText
                variant='caption'
                color={isSelected ? 'primary' : 'textSecondary'}
                maxFontSizeMultiplier={1.5}
                isCentered
              >
                {bar.label}
              </AppText>
            </View>
          );
        })}
      </View>
    </ChartScrubber>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  column: { flex: 1, gap: spacing.sm },
  plot: {
    height: PLOT_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  bar: { width: '66%', borderRadius: 5 },
});
