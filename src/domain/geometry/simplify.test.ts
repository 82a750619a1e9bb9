import * as fc from 'fast-check';

import { buildWindingLine } from '../../../test/builders/buildRoute';
import { simplifySegments } from './simplify';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const lines = fc.array(
  fc.record({ lat: between(46, 47), lng: between(10, 11) }),
  { minLength: 2, maxLength: 60, size: 'max' },
);
const paths = fc.array(lines, { minLength: 1, maxLength: 4 });

test('the result stays within the vertex budget', () => {
  fc.assert(
    fc.property(
      paths,
      fc.integer({ min: 8, max: 50 }),
      (segments, maxVertexCount) => {
        expect(
          simplifySegments(segments, maxVertexCount).flat().length,
        ).toBeLessThanOrEqual(maxVertexCount);
      },
    ),
  );
});

test('every segment keeps its ends', () => {
  const getEnds = (line) => [line[0], line.at(-1)];
  fc.assert(
    fc.property(paths, (segments) => {
      expect(simplifySegments(segments, 10).map(getEnds)).toEqual(
        segments.map(getEnds),
      );
    }),
  );
});

test('the apex of a narrow hairpin is kept before a wide, shallow bend', () => {
  const apex = { lat: 46.02001, lng: 10.003 };
  const line = [
    { lat: 46, lng: 10 },
    { lat: 46.01, lng: 10.0005 },
    { lat: 46.02, lng: 10 },
    apex,
    { lat: 46.02002, lng: 10 },
    { lat: 46.04, lng: 10 },
  ];
  expect(simplifySegments([line], 3)[0][1]).toBe(apex);
});

test('a closed loop does not collapse', () => {
  const line = buildWindingLine(50);
  expect(simplifySegments([[...line, line[0]]], 20)[0]).toHaveLength(20);
});
