import { addGeneration, countGenerations, formatLocalDate } from './usage';

const usage = { date: '2026-09-20', generations: 3 };
const getLocalDate = (...fields) =>
  formatLocalDate(new Date(...fields).getTime());

test('the count holds until local midnight', () => {
  expect(countGenerations(usage, getLocalDate(2026, 8, 20, 23, 59, 59))).toBe(
    3,
  );
});

test('the count is zero from local midnight', () => {
  expect(countGenerations(usage, getLocalDate(2026, 8, 21, 0, 0, 0))).toBe(0);
});

test('the first generation of a new day starts a new count', () => {
  expect(addGeneration(usage, '2026-09-21')).toEqual({
    date: '2026-09-21',
    generations: 1,
  });
});

test('a time-zone change back to the previous date keeps the count', () => {
  expect(countGenerations(usage, '2026-09-19')).toBe(3);
});

test('a generation after such a change adds to the later date', () => {
  expect(addGeneration(usage, '2026-09-19')).toEqual({
    date: '2026-09-20',
    generations: 4,
  });
});

test('a count stored while the clock was far ahead does not lock the user out', () => {
  expect(countGenerations({ ...usage, date: '2030-01-01' }, '2026-09-20')).toBe(
    0,
  );
});
