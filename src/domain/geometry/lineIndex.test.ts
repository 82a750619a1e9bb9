import * as fc from 'fast-check';

import { buildWindingLine } from '../../../test/builders/buildRoute';
import { projectOntoEdge } from './geodesy';
import { createLineIndex } from './lineIndex';

test('reports where on the edge the nearest point lies', () => {
  const lineIndex = createLineIndex([
    { lat: 46, lng: 10 },
    { lat: 46.004, lng: 10 },
  ]);

  expect(lineIndex.findEdgesNear({ lat: 46.001, lng: 10.0001 }, 10)).toEqual([
    {
      edgeIndex: 0,
      fraction: expect.closeTo(0.25, 3),
      distanceM: expect.closeTo(7.7, 1),
    },
  ]);
});

test('finds the same edges, in the same order, as a scan of every edge', () => {
  const line = buildWindingLine(200);
  const lineIndex = createLineIndex(line);

  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 4000 }),
      fc.integer({ min: -200, max: 200 }),
      fc.integer({ min: 1, max: 500 }),
      (northSteps, eastSteps, radiusM) => {
        const position = {
          lat: 46 + northSteps * 1e-5,
          lng: 10 + eastSteps * 1e-5,
        };
        const expectedMatches = line
          .slice(1)
          .map((to, edgeIndex) => ({
            edgeIndex,
            ...projectOntoEdge(position, line[edgeIndex], to),
          }))
          .filter(({ distanceM }) => distanceM <= radiusM);

        expect(lineIndex.findEdgesNear(position, radiusM)).toEqual(
          expectedMatches,
        );
      },
    ),
  );
});

test('finds an edge that crosses the antimeridian', () => {
  const lineIndex = createLineIndex([
    { lat: -16.8, lng: 179.999 },
    { lat: -16.8, lng: -179.999 },
  ]);

  expect(
    lineIndex.findEdgesNear({ lat: -16.8, lng: -179.9995 }, 1),
  ).toHaveLength(1);
});

test('a line of one vertex has no edges', () => {
  const position = { lat: 46, lng: 10 };

  expect(createLineIndex([position]).findEdgesNear(position, 10)).toEqual([]);
});
