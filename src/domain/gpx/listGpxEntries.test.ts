import {
  buildGpx,
  buildPoints,
  buildRte,
  buildTrk,
  NORTHWARD_POSITIONS,
} from '../../../test/builders/buildGpx';
import { listGpxEntries } from './listGpxEntries';
import { readGpx } from './readGpx';

async function summarizeEntries(body) {
  const entries = listGpxEntries(await readGpx(Buffer.from(buildGpx(body))));
  return entries.map(({ name, pointCount, distanceM }) => [
    name,
    pointCount,
    Math.round(distanceM),
  ]);
}

/** A loop from 46,10 with 100 points on each of its three sides. */
function buildLoop(lngDirection) {
  const corners = [
    [46, 10],
    [46.1, 10],
    [46.1, 10 + 0.1 * lngDirection],
    [46, 10],
  ];
  const positions = corners.slice(1).flatMap(([lat, lng], side) => {
    const [fromLat, fromLng] = corners[side];
    return Array.from({ length: 100 }, (_, step) => [
      fromLat + ((lat - fromLat) * step) / 100,
      fromLng + ((lng - fromLng) * step) / 100,
    ]);
  });
  return { corners, positions: [...positions, corners[0]] };
}

it('adds no distance for the gap between segments', async () => {
  const segments = [
    [
      [46, 10],
      [46.001, 10],
    ],
    [
      [46.1, 10],
      [46.101, 10],
    ],
  ];
  expect(await summarizeEntries(buildTrk({ segments }))).toEqual([
    [null, 4, 222],
  ]);
});

it('keeps points without a time or an elevation, in file order', async () => {
  const positions = [
    [46, 10, '<time>2026-08-01T10:00:10Z</time>'],
    [46.001, 10],
    [46.002, 10, '<time>2026-08-01T10:00:00Z</time>'],
  ];
  expect(await summarizeEntries(buildTrk({ segments: [positions] }))).toEqual([
    [null, 3, 222],
  ]);
});

it('lists separate tracks separately', async () => {
  const body =
    buildTrk({ name: 'Day 1' }) +
    buildTrk({
      name: 'Day 2',
      segments: [
        [
          [47, 11],
          [47.01, 11],
        ],
      ],
    });
  expect(await summarizeEntries(body)).toEqual([
    ['Day 1', 2, 1112],
    ['Day 2', 2, 1112],
  ]);
});

it('omits tracks and routes that have no line', async () => {
  const body =
    buildTrk({ segments: [[]] }) +
    buildTrk({ name: 'Ride' }) +
    buildRte({ positions: [[1, 1]] });
  expect(await summarizeEntries(body)).toEqual([['Ride', 2, 1112]]);
});

describe('a route beside a track', () => {
  it('gives one entry, from the track, for the same ride', async () => {
    const body = buildRte({ name: 'Route' }) + buildTrk({ name: 'Track' });
    expect(await summarizeEntries(body)).toEqual([['Track', 2, 1112]]);
  });

  it('merges sparse via points that lie beside the road', async () => {
    const { corners, positions } = buildLoop(1);
    const viaPositions = corners.map(([lat, lng]) => [lat + 0.003, lng]);
    const body =
      buildRte({ positions: viaPositions }) +
      buildTrk({ segments: [positions] });
    expect(await summarizeEntries(body)).toEqual([
      [null, 301, expect.any(Number)],
    ]);
  });

  it('merges one route for each segment of the track', async () => {
    const segments = [
      NORTHWARD_POSITIONS,
      [
        [47, 11],
        [47.01, 11],
      ],
    ];
    const body =
      buildTrk({ segments }) +
      segments.map((positions) => buildRte({ positions })).join('');
    expect(await summarizeEntries(body)).toEqual([[null, 4, 2224]]);
  });

  it('keeps a different loop from the same start', async () => {
    const body =
      buildRte({ positions: buildLoop(-1).corners }) +
      buildTrk({ segments: [buildLoop(1).positions] });
    expect(await summarizeEntries(body)).toHaveLength(2);
  });

  it('keeps the way back along the same road', async () => {
    const body =
      buildRte({ positions: [...NORTHWARD_POSITIONS].reverse() }) + buildTrk();
    expect(await summarizeEntries(body)).toHaveLength(2);
  });

  it("gives an unnamed track its route's name", async () => {
    expect(
      await summarizeEntries(buildRte({ name: 'Route' }) + buildTrk()),
    ).toEqual([['Route', 2, 1112]]);
  });
});

describe("the document's name", () => {
  it.each(['<metadata><name>Tour</name></metadata>', '<name>Tour</name>'])(
    'names an unnamed entry from %s',
    async (header) => {
      expect(await summarizeEntries(header + buildTrk())).toEqual([
        ['Tour', 2, 1112],
      ]);
    },
  );

  it('is numbered for several unnamed entries', async () => {
    const summaries = await summarizeEntries(
      `<name>Tour</name>${buildTrk()}${buildTrk()}`,
    );
    expect(summaries.map(([name]) => name)).toEqual(['Tour 1', 'Tour 2']);
  });
});

it.each([
  ['only waypoints', buildPoints('wpt', NORTHWARD_POSITIONS), 'onlyWaypoints'],
  ['no points', buildTrk({ segments: [[]] }), 'noPath'],
  ['one track point', buildTrk({ segments: [[[46, 10]]] }), 'noPath'],
])('refuses a file with %s', async (_description, body, failure) => {
  await expect(summarizeEntries(body)).rejects.toMatchObject({ failure });
});
