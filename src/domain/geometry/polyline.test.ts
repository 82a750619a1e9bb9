import * as fc from 'fast-check';

import {
  decodePath,
  decodePolyline,
  encodePath,
  encodePolyline,
} from './polyline';

const degrees = (limit) =>
  fc
    .integer({ min: -limit * 1e5, max: limit * 1e5 })
    .map((value) => value / 1e5);
const lines = fc.array(fc.record({ lat: degrees(90), lng: degrees(180) }), {
  minLength: 1,
});

test('a path keeps its segments through encoding', () => {
  fc.assert(
    fc.property(fc.array(lines, { minLength: 1 }), (segments) => {
      expect(decodePath(encodePath(segments))).toEqual(segments);
    }),
  );
});

test('a precision 6 polyline decoded at precision 5 is rejected', () => {
  const polyline = encodePolyline([{ lat: 46.5, lng: 10.4 }], 6);
  expect(() => decodePolyline(polyline, 5)).toThrow('465,104 is out of range');
});
