import * as fc from 'fast-check';

import { buildWindingLine } from '../../../test/builders/buildRoute';
import { measureLineLengthM } from './line';
import {
  getPositionAt,
  measureLine,
  measureSegments,
  sliceLine,
} from './lineMeasure';

const CORNER = [
  { lat: 46, lng: 10 },
  { lat: 46.002, lng: 10 },
  { lat: 46.002, lng: 10.002 },
];

test('interpolates a position within an edge', () => {
  expect(getPositionAt(measureLine(CORNER), 111.2).lat).toBeCloseTo(46.001, 6);
});

test.each([
  [-5, CORNER[0]],
  [9000, CORNER[2]],
])('clamps a distance of %d m to the line', (distanceM, expectedPosition) => {
  expect(getPositionAt(measureLine(CORNER), distanceM)).toEqual(
    expectedPosition,
  );
});

test('gives a position at a repeated vertex', () => {
  const line = measureLine([CORNER[0], CORNER[1], CORNER[1], CORNER[2]]);

  expect(getPositionAt(line, line.distancesM[1])).toEqual(CORNER[1]);
});

test('a slice of the whole length is the line itself', () => {
  const line = measureLine(CORNER);

  expect(sliceLine(line, 0, line.lengthM)).toEqual(CORNER);
});

test('a slice is as long as the interval between its ends', () => {
  const line = measureLine(buildWindingLine());

  fc.assert(
    fc.property(fc.nat(4000), fc.nat(4000), (startM, lengthM) => {
      expect(
        measureLineLengthM(sliceLine(line, startM, startM + lengthM)),
      ).toBeCloseTo(lengthM, 1);
    }),
  );
});

test('a gap between segments adds no distance', () => {
  const line = measureSegments([
    [CORNER[0], CORNER[1]],
    [
      { lat: 47, lng: 10 },
      { lat: 47.002, lng: 10 },
    ],
  ]);

  expect(getPositionAt(line, line.lengthM * 0.75).lat).toBeCloseTo(47.001, 6);
});
