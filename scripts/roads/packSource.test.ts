import { stringify } from 'yaml';

import {
  buildPackSource,
  buildRoadSource,
} from '../../test/builders/buildRoadSource';
import { parsePackSource } from './packSource';

const { landmarks } = buildRoadSource();

const parseWithRoad = (overrides) =>
  parsePackSource(
    stringify(buildPackSource({ roads: [buildRoadSource(overrides)] })),
    'pack.yaml',
  );

describe('parsePackSource', () => {
  test('returns a valid pack', () => {
    expect(parseWithRoad({})).toEqual(buildPackSource());
  });

  test('names the file and the line of a syntax error', () => {
    expect(() => parsePackSource('id: a\nid: b\n', 'pack.yaml')).toThrow(
      /pack\.yaml is invalid:\n.*line 2/,
    );
  });

  test.each([
    [
      'a tag outside the vocabulary',
      { tags: ['steep', 'bendy'] },
      'roads[0].tags[1]',
    ],
    ['a misspelt field', { seasons: 'Summer' }, 'seasons'],
    [
      'fewer than six landmarks',
      { landmarks: landmarks.slice(0, 5) },
      'roads[0].landmarks',
    ],
    [
      'landmarks out of order',
      { landmarks: [...landmarks, landmarks[2]] },
      'distanceKm must start at 0 and increase',
    ],
    [
      'a closure without a source',
      { closureNote: 'Closed since May 2026.' },
      'must be set together',
    ],
    [
      'a closure without a date',
      { closureNote: 'Closed.', closureSource: 'https://example.org' },
      'must contain a date',
    ],
  ])('rejects %s', (_, overrides, expectedMessage) => {
    expect(() => parseWithRoad(overrides)).toThrow(expectedMessage);
  });
});
