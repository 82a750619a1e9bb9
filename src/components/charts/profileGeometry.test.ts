import { createProfileGeometry } from './profileGeometry';

const LAYOUT = { width: 114, height: 114, minYSpan: 1, isZeroBased: false };
const POINTS = [
  { x: 0, y: 100 },
  { x: 500, y: 300 },
  { x: 1000, y: 200 },
];

it('fits the line inside the insets', () => {
  expect(createProfileGeometry(POINTS, LAYOUT).linePath).toBe(
    'M7,107L57,7L107,57',
  );
});

it('cuts a range between points at interpolated heights', () => {
  expect(createProfileGeometry(POINTS, LAYOUT).createRangePath(250, 750)).toBe(
    'M32,57L57,7L82,32',
  );
});

it('does not stretch a profile that is flatter than the minimum span', () => {
  expect(
    createProfileGeometry(POINTS, { ...LAYOUT, minYSpan: 1000 }),
  ).toMatchObject({ minY: 100, maxY: 1100 });
});

it('starts a zero-based axis at zero', () => {
  expect(
    createProfileGeometry(POINTS, { ...LAYOUT, isZeroBased: true }).minY,
  ).toBe(0);
});
