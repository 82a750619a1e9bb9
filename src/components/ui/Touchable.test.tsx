import { fireEvent, render, screen } from '@testing-library/react-native';

import { createDoubleTapDetector, DoubleTapContext } from './doubleTapGuard';
import { Touchable } from './Touchable';

function tapTwoControls({ intervalMs, offsetX = 0, isRepeatable = false }) {
  const onSecondPress = jest.fn();
  render(
    <DoubleTapContext value={createDoubleTapDetector()}>
      <Touchable aria-label='Pause' onPress={() => {}} />
      <Touchable
        aria-label='Resume'
        onPress={onSecondPress}
        isRepeatable={isRepeatable}
      />
    </DoubleTapContext>,
  );
  fireEvent.press(screen.getByLabelText('Pause'), {
    timeStamp: 0,
    nativeEvent: { pageX: 100, pageY: 700 },
  });
  fireEvent.press(screen.getByLabelText('Resume'), {
    timeStamp: intervalMs,
    nativeEvent: { pageX: 100 + offsetX, pageY: 700 },
  });
  return onSecondPress;
}

test('the second half of a double tap does not press another control', () => {
  expect(tapTwoControls({ intervalMs: 150 })).not.toHaveBeenCalled();
});

test('a later tap at the same position does', () => {
  expect(tapTwoControls({ intervalMs: 500 })).toHaveBeenCalled();
});

test('a quick tap at another position does', () => {
  expect(tapTwoControls({ intervalMs: 150, offsetX: 100 })).toHaveBeenCalled();
});

test('a repeatable control takes both taps', () => {
  expect(
    tapTwoControls({ intervalMs: 150, isRepeatable: true }),
  ).toHaveBeenCalled();
});
