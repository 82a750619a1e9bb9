import { parseMonth, toDriveLocalTime } from './localTime';

it.each([
  ['2026-07-31T22:30:00.000Z', 120, '2026-08-01 00:30'],
  ['2027-01-01T03:00:00.000Z', -480, '2026-12-31 19:00'],
  ['2026-03-29T00:45:00.000Z', 345, '2026-03-29 06:30'],
])('shows %s at offset %i as %s', (isoTime, utcOffsetMinutes, expected) => {
  expect(
    toDriveLocalTime(isoTime, utcOffsetMinutes).format('YYYY-MM-DD HH:mm'),
  ).toBe(expected);
});

it('parses a month key', () => {
  expect(parseMonth('2026-08').format('MMMM YYYY')).toBe('August 2026');
});
