import { buildGridLine } from '../../../test/builders/buildGridLine';
import { selectOptions, shortlistCandidates } from './selectOptions';

/** Candidates on separate roads, in ascending order of cost. */
function buildCandidates(...overridesList) {
  return overridesList.map((overrides, index) => ({
    line: buildGridLine([index, 0], [index, 1]),
    polyline: `line${index}`,
    distanceM: 50_000,
    isOnTarget: true,
    cost: index / 10,
    curvatureScore: 200,
    ...overrides,
  }));
}

const listKinds = (candidates) =>
  selectOptions(candidates, null).map(({ kind }) => kind);
const listPolylines = (routes) => routes.map(({ polyline }) => polyline);

describe('selectOptions', () => {
  it('names the twistiest and the shortest', () => {
    expect(
      listKinds(
        buildCandidates({}, { distanceM: 45_000 }, { curvatureScore: 300 }),
      ),
    ).toEqual(['bestMatch', 'shortest', 'twistiest']);
  });

  it('claims nothing for an option that the best match beats', () => {
    const candidates = buildCandidates(
      { curvatureScore: 400, distanceM: 44_000 },
      { distanceM: 45_000 },
      { curvatureScore: 300 },
    );
    expect(listKinds(candidates)).toEqual([
      'bestMatch',
      'alternative',
      'alternative',
    ]);
  });

  it('offers three at most, skipping a copy of a better one', () => {
    const candidates = buildCandidates(
      {},
      { line: buildGridLine([0, 0], [0, 1]) },
      {},
      {},
      {},
    );
    expect(listPolylines(selectOptions(candidates, null))).toEqual([
      'line0',
      'line2',
      'line3',
    ]);
  });

  it('puts the lowest bump count first, whatever its cost', () => {
    const bumps = [9, 1].map((count) => Array(count).fill({ lat: 0, lng: 0 }));
    expect(selectOptions(buildCandidates({}, {}), bumps)[0]).toMatchObject({
      kind: 'fewestBumps',
      polyline: 'line1',
    });
  });
});

describe('shortlistCandidates', () => {
  it('drops candidates that are off target or far worse than the best', () => {
    const candidates = buildCandidates({ isOnTarget: false }, {}, { cost: 5 });
    expect(listPolylines(shortlistCandidates(candidates, 50_000))).toEqual([
      'line1',
    ]);
  });

  it('keeps only the closest when none is on target', () => {
    const candidates = buildCandidates(
      { isOnTarget: false, distanceM: 30_000 },
      { isOnTarget: false, distanceM: 60_000 },
    );
    expect(listPolylines(shortlistCandidates(candidates, 50_000))).toEqual([
      'line1',
    ]);
  });
});
