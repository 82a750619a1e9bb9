import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** A drag belongs to the chart after this much sideways, and to the scroll view after this much vertically. */
const DRAG_THRESHOLD = 8;

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface Props {
  label: string;
  /** What a screen reader says for the current selection. */
  valueText?: string;
  /** @param offsetX From the left edge; outside the chart when the finger has left it. */
  onScrub: (offsetX: number) => void;
  /** A screen reader's swipe up (1) or down (-1). */
  onStep: (direction: 1 | -1) => void;
  children: ReactNode;
}

/** Makes a chart one adjustable control that follows taps and sideways drags. */
export function ChartScrubber({
  label,
  valueText,
  onScrub,
  onStep,
  children,
}: Props): ReactElement {
  const drag = Gesture.Pan()
    .withTestId(label)
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => onScrub(x));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(({ x }) => onScrub(x));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction='pan-y'>
      <View
        accessible
        // role='slider' does not set the adjustable trait on iOS.
        accessibilityRole='adjustable'
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
      >
        {children}
      </View>
    </GestureDetector>
  );
}
