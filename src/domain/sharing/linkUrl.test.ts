import { extractLinkPayload, formatLinkUrl } from './linkUrl';

it.each([
  formatLinkUrl('https://example.com/bendwise', 'Ab-c_9'),
  'bendwise://r#Ab-c_9',
  'bendwise://r/#Ab-c_9',
  'https://example.com/r/index.html#Ab-c_9',
  'https://example.com/r/?fbclid=1#Ab-c_9',
  'Loop #2 (https://example.com/r/#Ab-c_9). See you at 9!\n',
])('finds the payload in %p', (text) => {
  expect(extractLinkPayload(text)).toBe('Ab-c_9');
});

it.each(['bendwise://r', 'https://example.com/r/ ', 'https://example.com/r/#'])(
  'returns an empty payload for %p, which has lost its fragment',
  (text) => {
    expect(extractLinkPayload(text)).toBe('');
  },
);

it.each([
  '',
  'See you at 9',
  'bendwise://',
  'bendwise://record',
  'https://example.com/help.html#sharing',
])('finds no route link in %p', (text) => {
  expect(extractLinkPayload(text)).toBeNull();
});
