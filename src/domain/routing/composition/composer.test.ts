import {
  buildGridLine,
  buildPath,
} from '../../../../test/builders/buildGridLine';
import { buildRoutePlan } from '../../../../test/builders/buildRoutePlan';
import { createRandom } from '../random';
import { recordAccess } from './arcAccess';
import { createComposer } from './composer';

const [A, B, X, C, D] = buildGridLine(
  [0, 0],
  [10, 0],
  [12, 0],
  [10, 10],
  [0, 10],
);

function createTestComposer(targetKm, paths) {
  const resolve = async () => {};
  const context = {
    plan: buildRoutePlan({ targetKm }),
    targetM: targetKm * 1000,
    itinerary: { points: [A, A], road: null },
    session: { yieldToInterface: resolve, completeStep: resolve },
    random: createRandom(1),
  };
  return createComposer(context, paths);
}

async function composeLine(targetKm, paths) {
  const composer = await createTestComposer(targetKm, paths);
  const [{ line }] = await composer.composePaths(paths.length);
  return line;
}

const expectEitherDirection = (line, expected) =>
  expect([line, line.toReversed()]).toContainEqual(expected);

it('removes the spur to a generated waypoint', async () => {
  expectEitherDirection(
    await composeLine(36, [buildPath([A, B, X, B, C, A])]),
    [A, B, C, A],
  );
});

it('keeps the spur to a point that the user chose', async () => {
  expect(await composeLine(36, [buildPath([A, B, X, B, C, A], [2])])).toEqual([
    A,
    B,
    X,
    B,
    C,
    A,
  ]);
});

it('joins two out-and-back paths into a loop', async () => {
  const paths = [buildPath([A, B, C, B, A]), buildPath([A, D, C, D, A])];
  expectEitherDirection(await composeLine(40, paths), [A, B, C, D, A]);
});

it('doubles back when nothing else reaches the distance', async () => {
  expect(await composeLine(24, [buildPath([A, B, X, B, A])])).toEqual([
    A,
    B,
    X,
    B,
    A,
  ]);
});

it('prefers another road to the opposite carriageway', async () => {
  const [besideB, besideA] = buildGridLine([10, 0.015], [0, 0.015]);
  const [hill] = buildGridLine([5, 2]);
  const paths = [
    buildPath([A, B, besideB, besideA, A]),
    buildPath([A, hill, B, hill, A]),
  ];
  expect(await composeLine(20, paths)).toContainEqual(hill);
});

it('turns a loop round after the router declines one of its directions', async () => {
  const composer = await createTestComposer(
    40,
    [buildPath([A, B, C]), buildPath([A, D, C])].map(({ line }) =>
      buildPath([...line, A]),
    ),
  );
  const [first] = await composer.composePaths(2);
  recordAccess(first.walk, first.line.toReversed());
  const [second] = await composer.composePaths(2);
  expect(second.line).toEqual(first.line.toReversed());
});
