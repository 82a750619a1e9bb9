import { fireEvent, render, screen } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { ProfileChart } from './ProfileChart';

const POINTS = [
  { x: 0, y: 100 },
  { x: 1000, y: 200 },
];

function renderChart(cursorX: number | null = null) {
  const onCursorChange = jest.fn();
  render(
    <ProfileChart
      points={POINTS}
      label='Elevation'
      cursorX={cursorX}
      onCursorChange={onCursorChange}
    />,
  );
  fireEvent(screen.getByTestId('profile-plot'), 'layout', {
    nativeEvent: { layout: { width: 214 } },
  });
  return onCursorChange;
}

it.each([
  [107, 500],
  [-30, 0],
  [400, 1000],
])('reports a drag to offset %i as x = %i', async (offsetX, expectedX) => {
  const onCursorChange = renderChart();
  await screen.findByRole('adjustable');

  fireGestureHandler(getByGestureTestId('Elevation'), [
    { x: 50 },
    { x: 60 },
    { x: offsetX },
  ]);

  expect(onCursorChange).toHaveBeenLastCalledWith(expectedX);
});

it.each([
  [500, 'increment', 550],
  [500, 'decrement', 450],
  [990, 'increment', 1000],
])(
  'lets a screen reader move the cursor from %i by %s to %i',
  (cursorX, actionName, expectedX) => {
    const onCursorChange = renderChart(cursorX);

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName },
    });

    expect(onCursorChange).toHaveBeenCalledWith(expectedX);
  },
);

it('is an image when it has no cursor', () => {
  render(<ProfileChart points={POINTS} label='Elevation' />);

  expect(screen.getByRole('img', { name: 'Elevation' })).toBeOnTheScreen();
});
