import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { spacing } from 'theme';

import { ChartScrubber } from './ChartScrubber';
import {
  createProfileGeometry,
  type ProfileLayout,
  type ProfilePoint,
} from './profileGeometry';
import { ProfilePlot, type ProfileDecorations } from './ProfilePlot';

/** A screen reader crosses the chart in this many steps. */
const STEP_COUNT = 20;

interface Props
  extends ProfileDecorations, Partial<Omit<ProfileLayout, 'width'>> {
  /** At least two, by increasing x. */
  points: readonly ProfilePoint[];
  /** What a screen reader says for the chart. */
  label: string;
  /** Spread below the chart, from its left edge to its right. */
  xLabels?: string[];
  /** Labels the top and bottom of the y axis. */
  formatY?: (y: number) => string;
  /** Makes the chart follow taps and drags. The owner passes the value back as `cursorX`. */
  onCursorChange?: (x: number) => void;
  /** What a screen reader says for the cursor's position. */
  cursorText?: string;
}

function getLabelAlignment(
  index: number,
  labelCount: number,
): 'left' | 'center' | 'right' {
  if (index === 0) return 'left';
  return index === labelCount - 1 ? 'right' : 'center';
}

/** An area chart that fills the available width. */
export function ProfileChart({
  points,
  label,
  height = 96,
  minYSpan = 1,
  isZeroBased = false,
  xRange,
  xLabels = [],
  formatY,
  onCursorChange,
  cursorText,
  ...decorations
}: Props): ReactElement {
  const [width, setWidth] = useState(0);
  const geometry = createProfileGeometry(points, {
    width,
    height,
    minYSpan,
    isZeroBased,
    xRange,
  });
  const yAxisValues = formatY ? [geometry.maxY, geometry.minY] : [];

  function stepCursor(direction: 1 | -1): void {
    const [startX, endX] = geometry.xScale.domain();
    const x =
      (decorations.cursorX ?? startX) +
      (direction * (endX - startX)) / STEP_COUNT;
    onCursorChange?.(Math.min(endX, Math.max(startX, x)));
  }

  const plot = (
    <View
      testID='profile-plot'
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View style={StyleSheet.absoluteFill}>
        {width > 0 && (
          <ProfilePlot
            {...decorations}
            geometry={geometry}
            width={width}
            height={height}
            gridValues={yAxisValues}
          />
        )}
      </View>
    </View>
  );

  return (
    <View style={styles.chart}>
      {formatY && (
        <View aria-hidden style={[styles.yAxis, { height }]}>
          {yAxisValues.map((y) => (
            <AppText key={y} variant='caption' color='textSecondary'>
              {formatY(y)}
            </AppText>
          ))}
        </View>
      )}
      <View style={styles.body}>
        {onCursorChange ? (
          <ChartScrubber
            label={label}
            valueText={cursorText}
            onScrub={(offsetX) =>
              onCursorChange(geometry.xScale.invert(offsetX))
            }
            onStep={stepCursor}
          >
            {plot}
          </ChartScrubber>
        ) : (
          <View accessible role='img' aria-label={label}>
            {plot}
          </View>
        )}
        <View style={styles.xAxis}>
          {xLabels.map((text, index) => (
            <AppText
              key={index}
              variant='caption'
              color='textSecondary'
              style={[
                styles.xLabel,
                { textAlign: getLabelAlignment(index, xLabels.length) },
              ]}
            >
              {text}
            </AppText>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  yAxis: {
    minWidth: 52,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  body: { flex: 1 },
  xAxis: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  xLabel: { flex: 1, paddingTop: spacing.xs },
});
