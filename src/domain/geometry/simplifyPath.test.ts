import * as fc from 'fast-check';

import { decodePath } from './polyline';
import { encodeSimplifiedPath } from './simplifyPath';

it('keeps the widest gaps when there are too many for the vertex budget', () => {
  const segments = [46, 46.002, 46.1, 46.102].map((lat) => [
    { lat, lng: 10 },
    { lat: lat + 0.001, lng: 10 },
  ]);
  const simplified = decodePath(encodeSimplifiedPath(segments, 8));
  expect(simplified.map((line) => line.map(({ lat }) => lat))).toEqual([
    [46, 46.003],
    [46.1, 46.103],
  ]);
});

it('never exceeds the vertex budget', () => {
  const degrees = fc.integer({ min: -80, max: 80 });
  const line = fc.array(fc.record({ lat: degrees, lng: degrees }), {
    minLength: 1,
  });
  fc.assert(
    fc.property(fc.array(line, { minLength: 1 }), (segments) => {
      const simplified = decodePath(encodeSimplifiedPath(segments, 12));
      expect(simplified.flat().length).toBeLessThanOrEqual(12);
    }),
  );
});
