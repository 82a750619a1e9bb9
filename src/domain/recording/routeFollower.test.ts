import { offsetCoordinate } from 'domain/geometry/geodesy';
import { getPositionAt, measureLine } from 'domain/geometry/lineMeasure';

import { ORIGIN } from '../../../test/builders/buildFixes';
import { buildRoute } from '../../../test/builders/buildRoute';
import { createRouteFollower } from './routeFollower';

/** A circle of 100 km whose last point is 17 m short of its first. */
const LOOP = measureLine(
  Array.from({ length: 721 }, (_, index) =>
    offsetCoordinate(
      ORIGIN,
      (index / 720) * 360 * (1 - 17 / 100_000),
      100_017 / (2 * Math.PI),
    ),
  ),
);

function followLine(line) {
  const follower = createRouteFollower(
    buildRoute({ segments: [line.vertices] }),
  );
  return {
    follower,
    driveAlong(fromM, toM) {
      for (let distanceM = fromM; distanceM <= toM; distanceM += 25) {
        follower.moveAlong([getPositionAt(line, distanceM)]);
      }
    },
  };
}

function expectProgress(follower, status, remainingKm) {
  expect(follower.getProgress().status).toBe(status);
  expect(follower.getProgress().remainingM / 1000).toBeCloseTo(remainingKm, 1);
}

test('a loop has its whole length to go when the first fix is nearer to its end', () => {
  const { follower } = followLine(LOOP);
  follower.moveAlong([offsetCoordinate(LOOP.vertices.at(-1), 90, 5)]);
  expectProgress(follower, 'onRoute', 100);
});

test('driving to the start of a loop along its last stretch is not an arrival', () => {
  const { follower, driveAlong } = followLine(LOOP);
  driveAlong(97_000, 100_000);
  driveAlong(0, 1000);
  expectProgress(follower, 'onRoute', 99);
});

test('is approaching, and not off the route, before it first reaches the route', () => {
  const { follower } = followLine(LOOP);
  follower.moveAlong([ORIGIN]);
  expectProgress(follower, 'approaching', 100);
});

test('holds the distance to go while off the route', () => {
  const { follower, driveAlong } = followLine(LOOP);
  driveAlong(0, 20_000);
  follower.moveAlong([ORIGIN]);
  expectProgress(follower, 'offRoute', 80);
});

test('continues from where the vehicle rejoins', () => {
  const { follower, driveAlong } = followLine(LOOP);
  driveAlong(0, 20_000);
  follower.moveAlong([ORIGIN]);
  driveAlong(25_000, 25_000);
  expectProgress(follower, 'onRoute', 75);
});

test('arrives at the end of a loop', () => {
  const { follower, driveAlong } = followLine(LOOP);
  driveAlong(0, 100_000);
  expectProgress(follower, 'arrived', 0);
});

test('tells the two directions of an out-and-back road apart', () => {
  const line = measureLine([ORIGIN, offsetCoordinate(ORIGIN, 0, 5000), ORIGIN]);
  const { follower, driveAlong } = followLine(line);
  driveAlong(0, 3000);
  expectProgress(follower, 'onRoute', 7);
  driveAlong(3000, 7000);
  expectProgress(follower, 'onRoute', 3);
});

test('does not count the gap between two segments', () => {
  const [first, second, third, fourth] = [0, 1000, 9000, 11_000].map((northM) =>
    offsetCoordinate(ORIGIN, 0, northM),
  );
  const follower = createRouteFollower(
    buildRoute({
      segments: [
        [first, second],
        [third, fourth],
      ],
    }),
  );
  follower.moveAlong([first]);
  follower.moveAlong([third]);
  expectProgress(follower, 'onRoute', 2);
});

test('reaches the same progress from a whole track at once', () => {
  const { follower } = followLine(LOOP);
  follower.moveAlong(
    Array.from({ length: 3801 }, (_, index) => getPositionAt(LOOP, index * 25)),
  );
  expectProgress(follower, 'onRoute', 5);
});
