import { computeCurvatureScore, measureHeadingChanges } from './curvature';
import { offsetCoordinate } from './geodesy';

const CENTER = { lat: 46, lng: 10 };

function buildCircularLine(radiusM) {
  return Array.from({ length: 3600 }, (_, index) =>
    offsetCoordinate(CENTER, index * 3, radiusM),
  );
}

test('a right turn is positive and a left turn is negative', () => {
  const line = [
    { lat: 46, lng: 10 },
    { lat: 46.001, lng: 10 },
    { lat: 46.001, lng: 10.001 },
    { lat: 46.002, lng: 10.001 },
  ];

  expect(measureHeadingChanges(line)).toEqual([0, 90, -90, 0]);
});

test.each([
  [200, 0],
  [150, 1000],
  [80, 1300],
  [45, 1600],
  [20, 2000],
])('a radius of %d m scores %d', (radiusM, expectedScore) => {
  const score = computeCurvatureScore(buildCircularLine(radiusM));

  expect(Math.abs(score - expectedScore)).toBeLessThan(25);
});

test.each([[[]], [[CENTER]], [[CENTER, CENTER]]])(
  'a line of no length scores 0: %j',
  (line) => {
    expect(computeCurvatureScore(line)).toBe(0);
  },
);
