import { createSearchMatcher } from './searchText';

test.each([
  ['transfagarasan', 'Transfăgărășan'],
  ['BÀ bealach', 'Bealach na Bà'],
  ['more', 'Møre og Romsdal'],
  ["chapman's", 'Chapman’s Peak'],
  ['  ', 'Anything'],
])('"%s" matches "%s"', (query, text) => {
  expect(createSearchMatcher(query)(text)).toBe(true);
});

test('every word must match', () => {
  expect(createSearchMatcher('stelvio coast')('Stelvio Pass')).toBe(false);
});
