import * as fc from 'fast-check';

import { buildGridLine, buildPath } from '../../../test/builders/buildGridLine';
import { removeSpurs } from './spurs';

const [A, B, X, Y, C] = buildGridLine([0, 0], [5, 0], [8, 0], [9, 1], [5, 5]);

it('removes an out-and-back spur', () => {
  expect(removeSpurs(buildPath([A, B, X, Y, X, B, C, A]))).toEqual(
    buildPath([A, B, C, A]),
  );
});

it('keeps the spur to a stop', () => {
  const path = buildPath([A, B, X, B, C, A], [2]);
  expect(removeSpurs(path)).toEqual(path);
});

it('cuts a spur back to the stop on it', () => {
  expect(removeSpurs(buildPath([A, B, X, Y, X, B, C], [2]))).toEqual(
    buildPath([A, B, X, B, C], [2]),
  );
});

it('removes a spur that turns round at a roundabout', () => {
  const roundabout = buildGridLine([8.05, 0.05], [8.05, -0.05]);
  expect(
    removeSpurs(buildPath([A, B, X, ...roundabout, X, B, C])).line,
  ).toEqual([A, B, C]);
});

it('keeps the stem of a loop', () => {
  const path = buildPath([A, B, X, C, B, A]);
  expect(removeSpurs(path)).toEqual(path);
});

it('keeps every anchor, in order, on any walk', () => {
  const steps = fc.array(
    fc.record({ vertex: fc.constantFrom(A, B, X, Y, C), isStop: fc.boolean() }),
  );
  const listAnchorVertices = ({ line, anchors }) =>
    anchors.map(({ vertexIndex }) => line[vertexIndex]);
  fc.assert(
    fc.property(steps, (middle) => {
      const path = buildPath(
        [A, ...middle.map(({ vertex }) => vertex), C],
        middle.flatMap(({ isStop }, index) => (isStop ? [index + 1] : [])),
      );
      expect(listAnchorVertices(removeSpurs(path))).toEqual(
        listAnchorVertices(path),
      );
    }),
  );
});
