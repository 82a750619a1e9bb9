import * as fc from 'fast-check';

import { measureDistanceM } from 'domain/geometry/geodesy';
import { resampleLine } from 'domain/geometry/line';

import { buildGridLine } from '../../../test/builders/buildGridLine';
import {
  countJunctionTurns,
  countReturns,
  findUTurnIndexes,
  measureRetracedShare,
} from './routeQuality';

describe('measureRetracedShare', () => {
  it('counts a return on the opposite carriageway', () => {
    expect(
      measureRetracedShare(
        buildGridLine([0, 0], [10, 0], [10, 0.02], [0, 0.02]),
      ),
    ).toBeCloseTo(0.475, 2);
  });

  it('does not count the arms of a hairpin', () => {
    expect(
      measureRetracedShare(
        buildGridLine([0, 0], [0.4, 0], [0.4, 0.02], [0, 0.02]),
      ),
    ).toBe(0);
  });

  it('agrees with a comparison of every pair of samples', () => {
    const coordinate = fc
      .integer({ min: -20, max: 20 })
      .map((step) => step * 0.023);
    fc.assert(
      fc.property(
        fc.array(fc.tuple(coordinate, coordinate), {
          minLength: 4,
          maxLength: 8,
        }),
        (positions) => {
          const line = buildGridLine(...positions);
          const samples = resampleLine(line, 25);
          const retraced = samples.filter((sample, index) =>
            samples.some(
              (earlier, earlierIndex) =>
                earlierIndex <= index - 40 &&
                measureDistanceM(sample, earlier) <= 30,
            ),
          );
          expect(measureRetracedShare(line)).toBeCloseTo(
            retraced.length / samples.length,
          );
        },
      ),
      { numRuns: 25 },
    );
  });
});

it('finds a reversal but not a sharp turn', () => {
  expect(
    findUTurnIndexes(buildGridLine([0, 0], [2, 0], [1, 0], [2, 0.5])),
  ).toEqual([1]);
});

it('counts a corner as a junction turn, but not a bend', () => {
  expect(
    countJunctionTurns(
      buildGridLine([0, 0], [1, 0], [2, 0.5], [2.5, 1.5], [1.5, 2]),
    ),
  ).toBe(1);
});

it('counts a retraced stem as one return', () => {
  expect(
    countReturns(
      buildGridLine(
        [0, 0],
        [1, 0],
        [2, 0],
        [3, 1],
        [3, -1],
        [2, 0],
        [1, 0],
        [0, 0],
      ),
    ),
  ).toBe(1);
});
