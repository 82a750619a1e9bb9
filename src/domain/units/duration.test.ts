import { formatDuration, formatElapsedTime } from './duration';

test.each([
  [2520, '42 min'],
  [3590, '1 h 00 min'],
  [4680, '1 h 18 min'],
])('a duration of %i s is %s', (durationS, expectedText) => {
  expect(formatDuration(durationS).text).toBe(expectedText);
});

test.each([
  [59.9, '0:59'],
  [2052, '34:12'],
  [3852, '1:04:12'],
])('an elapsed time of %d s is %s', (elapsedS, expectedText) => {
  expect(formatElapsedTime(elapsedS)).toBe(expectedText);
});
