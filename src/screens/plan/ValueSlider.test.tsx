import { fireEvent, render, screen } from '@testing-library/react-native';

import { ValueSlider } from './ValueSlider';

function renderSlider(value) {
  const onChange = jest.fn();
  render(
    <ValueSlider
      label='Distance'
      value={value}
      range={{ min: 10, max: 50, step: 5 }}
      describeValue={(distance) => ({ value: String(distance), unit: 'km' })}
      onChange={onChange}
    />,
  );
  const control = screen.getByRole('adjustable', { name: 'Distance' });
  return { control, onChange };
}

test('tells a screen reader its value with the unit', () => {
  expect(renderSlider(20).control).toHaveAccessibilityValue({ text: '20 km' });
});

test.each([
  ['increment', 20, 25],
  ['decrement', 20, 15],
  ['increment', 50, 50],
])(
  "a screen reader's %s takes %d to %d",
  (actionName, value, expectedValue) => {
    const { control, onChange } = renderSlider(value);
    fireEvent(control, 'accessibilityAction', { nativeEvent: { actionName } });
    expect(onChange).toHaveBeenCalledWith(expectedValue);
  },
);
