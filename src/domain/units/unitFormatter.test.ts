import { createUnitFormatter } from './unitFormatter';

const metric = createUnitFormatter({ distUnit: 'km', speedUnit: 'kmh' });
const imperial = createUnitFormatter({ distUnit: 'mi', speedUnit: 'mph' });

test.each([
  [0, '0 km'],
  [2340, '2.3 km'],
  [9960, '10 km'],
  [1_842_400, '1,842 km'],
])('%i m is shown as %s', (distanceM, expectedText) => {
  expect(metric.formatDistance(distanceM).text).toBe(expectedText);
});

test('100 km is 62 miles', () => {
  expect(imperial.formatDistance(100_000).text).toBe('62 mi');
});

test('25 m/s is 90 km/h or 56 mph', () => {
  expect([metric.formatSpeed(25).text, imperial.formatSpeed(25).text]).toEqual([
    '90 km/h',
    '56 mph',
  ]);
});

test('heights follow miles into feet', () => {
  expect(imperial.formatHeight(2758).text).toBe('9,049 ft');
});

test('a height just below sea level is not shown as minus zero', () => {
  expect(metric.formatHeight(-0.2).text).toBe('0 m');
});
