import * as fc from 'fast-check';

import { offsetCoordinate } from 'domain/geometry/geodesy';
import { measureSegmentsLengthM } from 'domain/geometry/line';
import { createRandom } from 'domain/routing/random';

import { buildFix, buildSteadyFixes } from '../../../test/builders/buildFixes';
import {
  addSample,
  buildTrack,
  createTrackBuilder,
  flushTrackBuilder,
} from './trackBuilder';
import { splitIntoSegments } from './trackSegments';

function toSamples(fixes) {
  return fixes.map((fix) => ({ segmentIndex: 0, ...fix }));
}

function computeTotals(fixes) {
  return buildTrack(toSamples(fixes), 1).totals;
}

function buildSeries(count, buildItem) {
  return Array.from({ length: count }, (_, index) => buildItem(index));
}

function removeSpeeds(fixes) {
  return fixes.map((fix) => ({ ...fix, speedMs: -1 }));
}

function shiftEast(fix, distanceM) {
  return { ...fix, ...offsetCoordinate(fix, 90, distanceM) };
}

function buildFixesAtSpeeds(speedsMs) {
  let northM = -speedsMs[0];
  return speedsMs.map((speedMs, index) =>
    buildFix(index, (northM += speedMs), { speedMs }),
  );
}

function computeAscentM(altitudesM) {
  return computeTotals(
    altitudesM.map((altM, index) => buildFix(index, index * 20, { altM })),
  ).ascentM;
}

const NULL_ISLAND = { lat: 0, lng: 0 };

describe('a stop', () => {
  test.each([0, 0.4, -1])(
    'adds nothing while the position alternates and the speed reads %d',
    (speedMs) => {
      const fixes = buildSeries(600, (index) =>
        buildFix(index, (index % 2) * 3.3, {
          speedMs,
          accM: 8,
          altM: 500 + index / 10,
        }),
      );
      expect(computeTotals(fixes)).toEqual({
        distanceM: 0,
        movingS: 0,
        maxSpeedMs: 0,
        ascentM: 0,
      });
    },
  );

  test('adds no distance for any drift within the reported accuracy', () => {
    fc.assert(
      fc.property(
        fc.integer(),
        fc.integer({ min: 3, max: 50 }),
        fc.constantFrom(0, -1),
        (seed, accM, speedMs) => {
          const random = createRandom(seed);
          const fixes = buildSeries(200, (index) => {
            const fix = buildFix(index, 0, { accM, speedMs });
            return {
              ...fix,
              ...offsetCoordinate(fix, random() * 360, random() * accM),
            };
          });
          expect(computeTotals(fixes).distanceM).toBeLessThanOrEqual(2 * accM);
        },
      ),
    );
  });

  test('is not moving time between two driven stretches', () => {
    const totals = computeTotals([
      ...buildSteadyFixes(0, 30),
      ...buildSeries(20, (index) => buildFix(31 + index, 600, { speedMs: 0 })),
      ...buildSteadyFixes(51, 80, { startM: 620 }),
    ]);
    expect(totals.distanceM).toBeCloseTo(1200, 0);
    expect(totals.movingS).toBe(60);
  });

  test('ignores a false position that lasts a minute', () => {
    const fixes = buildSeries(180, (index) =>
      buildFix(index, index >= 60 && index < 120 ? 200 : 0),
    );
    expect(computeTotals(fixes).distanceM).toBe(0);
  });

  test('without fixes is not moving time', () => {
    const fixes = [
      ...buildSteadyFixes(0, 10),
      ...buildSteadyFixes(610, 620, { startM: 220 }),
    ];
    expect(computeTotals(fixes).movingS).toBe(20);
  });

  test('does not hide a crawl, which adds distance and no moving time', () => {
    const totals = computeTotals(buildSteadyFixes(0, 2000, { speedMs: 0.5 }));
    expect(totals.distanceM).toBeGreaterThan(870);
    expect(totals.movingS).toBe(0);
  });
});

describe('a traffic queue', () => {
  test('counts the moving time of hops that are shorter than the drift radius', () => {
    const speedsMs = buildSeries(10, () => [
      ...buildSeries(30, () => 0),
      ...buildSeries(6, () => 2),
    ]).flat();
    const totals = computeTotals(removeSpeeds(buildFixesAtSpeeds(speedsMs)));
    expect(totals.distanceM).toBeCloseTo(120, 0);
    expect(totals.movingS).toBe(60);
  });
});

describe('jitter', () => {
  /** Laps of a circle, with each position displaced by up to `jitterM`. */
  function buildCircleFixes(radiusM, speedMs, jitterM) {
    const random = createRandom(1);
    return buildSeries(601, (index) => {
      const fix = buildFix(index, 0, { speedMs });
      const bearing = ((index * speedMs) / radiusM) * (180 / Math.PI);
      const position = offsetCoordinate(fix, bearing, radiusM);
      return {
        ...fix,
        ...offsetCoordinate(
          position,
          random() * 360,
          Math.sqrt(random()) * jitterM,
        ),
      };
    });
  }

  test.each([
    ['a wide bend', 500, 15],
    ['a hairpin', 20, 9],
  ])(
    'changes the length of %s by less than 2.5%%',
    (_name, radiusM, speedMs) => {
      const { distanceM } = computeTotals(
        buildCircleFixes(radiusM, speedMs, 5),
      );
      expect(Math.abs(distanceM / (600 * speedMs) - 1)).toBeLessThan(0.025);
    },
  );

  test('is removed from the points, whose edges add up to the distance', () => {
    const { points, totals } = buildTrack(
      toSamples(buildCircleFixes(500, 15, 5)),
      1,
    );
    expect(measureSegmentsLengthM([points])).toBeCloseTo(totals.distanceM, 3);
  });

  test('that is slight leaves the positions as recorded', () => {
    const fixes = buildCircleFixes(500, 15, 0.3);
    const { points } = buildTrack(toSamples(fixes), 1);
    expect(points.map(({ lat }) => lat)).toEqual(fixes.map(({ lat }) => lat));
  });
});

describe('a false position', () => {
  test('between two true ones adds no distance', () => {
    const fixes = [
      buildFix(0, 0),
      buildFix(1, 0, NULL_ISLAND),
      buildFix(2, 44.5),
    ];
    expect(computeTotals(fixes).distanceM).toBeCloseTo(44.5, 1);
  });

  test('at the start does not reject the later fixes, and leaves the track', () => {
    const fixes = [
      buildFix(0, 0, NULL_ISLAND),
      buildFix(1, 0),
      buildFix(2, 44.5),
    ];
    const { points, totals } = buildTrack(toSamples(fixes), 1);
    expect(totals.distanceM).toBeCloseTo(44.5, 1);
    expect(points.map(({ t }) => t)).toEqual([fixes[1].t, fixes[2].t]);
  });

  test('at the end is dropped', () => {
    const fixes = [...buildSteadyFixes(0, 10), buildFix(11, 5000)];
    expect(computeTotals(fixes).distanceM).toBeCloseTo(200, 1);
  });

  test('of any size for up to 9 s changes neither the distance nor the top speed', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 5, max: 45 }),
        fc.integer({ min: 1, max: 9 }),
        fc.integer({ min: 60, max: 100_000 }),
        (startIndex, count, offsetM) => {
          const fixes = removeSpeeds(buildSteadyFixes(0, 60)).map(
            (fix, index) =>
              index >= startIndex && index < startIndex + count
                ? shiftEast(fix, offsetM)
                : fix,
          );
          const totals = computeTotals(fixes);
          expect(totals.distanceM).toBeCloseTo(1200, 0);
          expect(totals.maxSpeedMs).toBeCloseTo(20, 1);
        },
      ),
    );
  });

  test('that persists far away starts a new segment', () => {
    const fixes = [
      ...buildSteadyFixes(0, 20),
      ...buildSteadyFixes(21, 41, { startM: 50_000 }),
    ];
    const { points, totals } = buildTrack(toSamples(fixes), 1);
    expect(totals.distanceM).toBeCloseTo(800, 0);
    expect(splitIntoSegments(points)).toHaveLength(2);
  });

  test('that a lagging receiver corrects is distance, and not speed', () => {
    const totals = computeTotals(
      removeSpeeds([
        ...buildSteadyFixes(0, 20),
        ...buildSteadyFixes(21, 41, { startM: 520 }),
      ]),
    );
    expect(totals.distanceM).toBeCloseTo(920, 0);
    expect(totals.maxSpeedMs).toBeCloseTo(20, 1);
  });

  test('that a receiver repeats in a tunnel is neither a stop nor a speed spike', () => {
    const fixes = buildSeries(61, (index) =>
      buildFix(index, (index > 10 && index < 45 ? 10 : index) * 20),
    );
    const totals = computeTotals(fixes);
    expect(totals.distanceM).toBeCloseTo(1200, 0);
    expect(totals.movingS).toBe(60);
    expect(totals.maxSpeedMs).toBeCloseTo(20, 1);
  });
});

describe('speed', () => {
  test('ignores a reported spike that the positions contradict', () => {
    const fixes = [20, 20, 90, 20, 20].map((speedMs, index) =>
      buildFix(index, index * 20, { speedMs }),
    );
    expect(computeTotals(fixes).maxSpeedMs).toBeCloseTo(20, 1);
  });

  test('keeps a real peak of one sample', () => {
    expect(
      computeTotals(buildFixesAtSpeeds([20, 24, 28, 31, 28, 24])).maxSpeedMs,
    ).toBe(31);
  });

  test('derives a real peak from positions alone', () => {
    const fixes = removeSpeeds(
      buildFixesAtSpeeds([20, 24, 28, 30, 30, 30, 26]),
    );
    expect(computeTotals(fixes).maxSpeedMs).toBeCloseTo(30, 1);
  });

  test.each([-1, 0])(
    'is derived when it reads %d while the position moves',
    (speedMs) => {
      const totals = computeTotals(
        buildSeries(11, (index) => buildFix(index, index * 20, { speedMs })),
      );
      expect(totals.maxSpeedMs).toBeCloseTo(20, 1);
      expect(totals.movingS).toBe(10);
    },
  );
});

describe('a gap in the signal', () => {
  test('counts as distance and moving time, and not as a top speed', () => {
    const totals = computeTotals([
      buildFix(0, 0),
      buildFix(100, 0, { lat: 46.018 }),
    ]);
    expect(Math.round(totals.distanceM)).toBe(2002);
    expect(totals).toMatchObject({ movingS: 100, maxSpeedMs: 0 });
  });

  test.each([
    [1500, 30_400],
    [1501, 400],
  ])(
    'of %d s gives %d m, because only a tunnel is bridged',
    (gapS, expectedM) => {
      const fixes = [
        ...buildSteadyFixes(0, 10),
        ...buildSteadyFixes(10 + gapS, 20 + gapS),
      ];
      expect(computeTotals(fixes).distanceM).toBeCloseTo(expectedM, 0);
    },
  );
});

describe('ascent', () => {
  test('counts a steady climb whose steps are under the threshold', () => {
    const ascentM = computeAscentM(buildSeries(101, (index) => 1000 + index));
    expect(ascentM).toBeGreaterThanOrEqual(97);
    expect(ascentM).toBeLessThanOrEqual(100);
  });

  test('counts a pass that ends in a stop', () => {
    const fixes = buildSeries(2060, (index) => {
      const distanceM = Math.min(index, 2000) * 12;
      return buildFix(index, distanceM, { altM: 900 + distanceM * 0.075 });
    });
    expect(computeTotals(fixes).ascentM).toBeGreaterThan(1790);
    expect(computeTotals(fixes).ascentM).toBeLessThanOrEqual(1800);
  });

  test('keeps most of eleven hills of 20 to 30 m, 1.2 km apart', () => {
    const altitudesM = buildSeries(11, (hillIndex) =>
      buildSeries(
        60,
        (index) =>
          500 + (20 + hillIndex) * Math.sin((index * Math.PI) / 60) ** 2,
      ),
    ).flat();
    expect(computeAscentM(altitudesM)).toBeGreaterThan(0.75 * 275);
  });

  test('ignores most of a height error that wanders in slow traffic', () => {
    const fixes = buildSeries(601, (index) =>
      buildFix(index, index * 3, {
        altM: 500 + 4 * Math.sin((index * Math.PI) / 20),
      }),
    );
    expect(computeTotals(fixes).ascentM).toBeLessThan(10);
  });

  test('ignores alternating noise', () => {
    expect(
      computeAscentM(buildSeries(100, (index) => 500 + (index % 2) * 4)),
    ).toBeLessThan(5);
  });

  test.each([
    ['an unknown altitude', [500, null, 500]],
    ['a false zero', [2000, 2000, 0, 2000, 2000]],
    [
      'a run of false zeros',
      [2000, 0, 0, 0, 0, 0, 0, 2000, 2000, 2000, 2000, 2000],
    ],
    ['a descent', buildSeries(50, (index) => 1000 - index)],
  ])('is zero across %s', (_name, altitudesM) => {
    expect(computeAscentM(altitudesM)).toBe(0);
  });

  test.each([
    [3, 0],
    [3.5, 3],
  ])('after a rise of %d m is about %d m', (riseM, expectedM) => {
    const altitudesM = buildSeries(60, (index) =>
      index < 5 ? 500 : 500 + riseM,
    );
    expect(Math.floor(computeAscentM(altitudesM))).toBe(expectedM);
  });
});

describe('any samples', () => {
  const stepArbitrary = fc.record({
    intervalS: fc.constantFrom(1, 1, 1, 1, 2, 5, 40, 2000),
    stepM: fc.constantFrom(0, 0.5, 3, 20, 20, 20, 22, 300, 90_000),
    bearing: fc.constantFrom(0, 0, 0, 20, 180),
    speedMs: fc.constantFrom(-1, 0, 0.5, 20, 400),
    altM: fc.option(fc.integer({ min: 480, max: 540 })),
    startsSegment: fc.integer({ min: 0, max: 30 }).map((value) => value === 15),
  });
  const samplesArbitrary = fc
    .array(stepArbitrary, { maxLength: 150, size: 'max' })
    .map((steps) => {
      let sample = { ...buildFix(0, 0), segmentIndex: 0 };
      return steps.map(
        ({ intervalS, stepM, bearing, speedMs, altM, startsSegment }) => {
          sample = {
            ...sample,
            ...offsetCoordinate(sample, bearing, stepM),
            t: sample.t + intervalS * 1000,
            segmentIndex: sample.segmentIndex + Number(startsSegment),
            speedMs,
            altM,
          };
          return sample;
        },
      );
    });

  test('give points whose edges add up to the distance', () => {
    fc.assert(
      fc.property(samplesArbitrary, (samples) => {
        const { points, totals } = buildTrack(samples, 1);
        expect(measureSegmentsLengthM(splitIntoSegments(points))).toBeCloseTo(
          totals.distanceM,
          3,
        );
      }),
    );
  });

  test('give ordered points and totals that a vehicle could have driven', () => {
    fc.assert(
      fc.property(samplesArbitrary, (samples) => {
        const { points, totals } = buildTrack(samples, 1);
        const timesMs = points.map(({ t }) => t);
        expect(timesMs).toEqual(
          [...new Set(timesMs)].sort((first, second) => first - second),
        );
        Object.values(totals).forEach((total) =>
          expect(total).toBeGreaterThanOrEqual(0),
        );
        expect(totals.maxSpeedMs).toBeLessThan(120);
        expect(totals.movingS * 1000).toBeLessThanOrEqual(
          samples.at(-1)?.t - samples[0]?.t || 0,
        );
      }),
    );
  });

  test('give the same totals when the builder is stored and reloaded after each', () => {
    fc.assert(
      fc.property(samplesArbitrary, (samples) => {
        const expectedBuilder = createTrackBuilder();
        let builder = createTrackBuilder();
        for (const sample of samples) {
          addSample(expectedBuilder, sample);
          addSample(builder, sample);
          builder = JSON.parse(JSON.stringify(builder));
        }
        flushTrackBuilder(builder);
        flushTrackBuilder(expectedBuilder);
        expect(builder.totals).toEqual(expectedBuilder.totals);
      }),
    );
  });
});
