import {
  accumulateDistancesM,
  measureSegmentsLengthM,
  resampleLine,
} from './line';

const buildLine = (...latitudes) => latitudes.map((lat) => ({ lat, lng: 10 }));

test('the gap between two segments adds no length', () => {
  expect(
    measureSegmentsLengthM([buildLine(46, 46.001), buildLine(47, 47.001)]),
  ).toBeCloseTo(222.4, 1);
});

test('resampling keeps its interval across vertices', () => {
  const samples = resampleLine(buildLine(46, 46.0003, 46.0003, 46.001), 25);
  expect(accumulateDistancesM(samples).map(Math.round)).toEqual([
    0, 25, 50, 75, 100,
  ]);
});
