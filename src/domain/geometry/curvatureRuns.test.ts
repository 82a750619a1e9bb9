import * as fc from 'fast-check';

import { buildWindingLine } from '../../../test/builders/buildRoute';
import { countBends, splitByCurvature } from './curvatureRuns';
import { offsetCoordinate } from './geodesy';
import { measureLineLengthM, measureSegmentsLengthM } from './line';
import { simplifySegments } from './simplify';

const START = { lat: 46, lng: 10 };
const EDGE_M = 10;

/** Each section is `[lengthM, degrees]`, and turns by `degrees` evenly along its length. */
function buildRoad(sections) {
  const line = [START];
  let heading = 0;
  for (const [lengthM, degrees] of sections) {
    for (let distanceM = 0; distanceM < lengthM; distanceM += EDGE_M) {
      heading += (degrees * EDGE_M) / lengthM;
      line.push(offsetCoordinate(line.at(-1), heading, EDGE_M));
    }
  }
  return line;
}

function repeatSections(count, sections) {
  return Array.from({ length: count }, () => sections).flat();
}

function getLevels(line) {
  return splitByCurvature(line).map(({ level }) => level);
}

const HAIRPIN_PAIR = [
  [120, 0],
  [60, 180],
  [120, 0],
  [60, -180],
];

const PASS = buildRoad([
  [4000, 0],
  ...repeatSections(10, HAIRPIN_PAIR),
  [4000, 0],
]);

const noiseArbitrary = fc.array(fc.tuple(fc.nat(359), fc.nat(5)), {
  minLength: 300,
  maxLength: 300,
});

function addNoise(line, noise) {
  return noise.map(([bearing, errorM], index) =>
    offsetCoordinate(line[index], bearing, errorM),
  );
}

describe('splitByCurvature', () => {
  test.each([
    [2000, 0],
    [300, 1],
    [170, 2],
    [80, 3],
  ])('a steady radius of %d m has level %d', (radiusM, expectedLevel) => {
    const line = buildRoad([[790, (790 / radiusM) * (180 / Math.PI)]]);

    expect(getLevels(line)).toEqual([expectedLevel]);
  });

  test('marks the hairpins between two straights as tight', () => {
    expect(getLevels(PASS).join('')).toMatch(/^0[12]?3[12]?0$/);
  });

  test('still marks the hairpins after simplification to 60 points', () => {
    const [line] = simplifySegments([PASS], 60);

    expect(getLevels(line).join('')).toMatch(/^0[12]?3[12]?0$/);
  });

  test('GPS noise does not colour a straight road', () => {
    const road = buildRoad([[3000, 0]]);

    fc.assert(
      fc.property(noiseArbitrary, (noise) => {
        expect(getLevels(addNoise(road, noise))).toEqual([0]);
      }),
    );
  });

  test('drift during a stop does not colour a straight road', () => {
    const road = buildRoad([[2000, 0]]);
    const drift = Array.from({ length: 300 }, (_, index) =>
      offsetCoordinate(road[100], index * 137, 8),
    );

    expect(
      getLevels([...road.slice(0, 100), ...drift, ...road.slice(100)]),
    ).toEqual([0]);
  });

  test('the runs join up and cover the whole line', () => {
    const sectionsArbitrary = fc.array(
      fc.tuple(
        fc.integer({ min: 10, max: 600 }),
        fc.integer({ min: -180, max: 180 }),
      ),
      { minLength: 1, maxLength: 20 },
    );

    fc.assert(
      fc.property(sectionsArbitrary, (sections) => {
        const line = buildRoad(sections);
        const runs = splitByCurvature(line).map((run) => run.coordinates);

        expect([...runs.map((run) => run[0]), line.at(-1)]).toEqual([
          line[0],
          ...runs.map((run) => run.at(-1)),
        ]);
        expect(measureSegmentsLengthM(runs)).toBeCloseTo(
          measureLineLengthM(line),
          1,
        );
      }),
    );
  });

  test('a very long line has at most 300 runs', () => {
    const line = buildRoad(repeatSections(400, [[900, 0], ...HAIRPIN_PAIR]));

    expect(splitByCurvature(line).length).toBeLessThanOrEqual(300);
  });

  test('a share of the run budget under 1 still gives one run', () => {
    expect(splitByCurvature(PASS, 0.4)).toHaveLength(1);
  });

  test('a line of no length is one straight run', () => {
    expect(getLevels([START, START])).toEqual([0]);
  });

  test('a single position has no runs', () => {
    expect(splitByCurvature([START])).toEqual([]);
  });
});

describe('countBends', () => {
  test('counts each hairpin once', () => {
    expect(countBends(PASS)).toBe(20);
  });

  test('a straight separates two bends in the same direction', () => {
    const line = buildRoad(
      repeatSections(2, [
        [300, 0],
        [100, 60],
        [300, 0],
      ]),
    );

    expect(countBends(line)).toBe(2);
  });

  test('a slight kink is not a bend', () => {
    const line = buildRoad([
      [300, 0],
      [50, 15],
      [300, 0],
    ]);

    expect(countBends(line)).toBe(0);
  });

  test('GPS noise adds no bends to a straight road', () => {
    const road = buildRoad([[3000, 0]]);

    fc.assert(
      fc.property(noiseArbitrary, (noise) => {
        expect(countBends(addNoise(road, noise))).toBe(0);
      }),
    );
  });

  test('simplification to a share link keeps the count', () => {
    const line = buildWindingLine(1000);
    const [simplifiedLine] = simplifySegments([line], 500);

    expect(countBends(simplifiedLine)).toBe(countBends(line));
  });
});
