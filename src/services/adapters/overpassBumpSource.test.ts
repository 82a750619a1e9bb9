import { matchBumps } from 'domain/routing/bumps';

import { startLoopbackServer } from '../../../test/startLoopbackServer';
import { createOverpassBumpSource } from './overpassBumpSource';

const BOX = { south: 54.1, west: -4.6, north: 54.2, east: -4.5 };

const CORNER = [
  { lat: 54.15, lng: -4.55 },
  { lat: 54.151, lng: -4.55 },
  { lat: 54.151, lng: -4.548 },
];

function buildNode(id, value = 'hump') {
  return {
    type: 'node',
    id,
    lat: 54.15,
    lon: -4.55,
    tags: { traffic_calming: value },
  };
}

function buildWay(id) {
  return {
    type: 'way',
    id,
    nodes: [11, 12, 13],
    geometry: CORNER.map(({ lat, lng }) => ({ lat, lon: lng })),
    tags: { highway: 'residential', traffic_calming: 'table' },
  };
}

async function startBumpSource(response, timeoutMs) {
  const { baseUrl, requests } = await startLoopbackServer(() => response);
  return {
    bumpSource: createOverpassBumpSource({ baseUrl, timeoutMs }),
    requests,
  };
}

async function fetchBumps(elements) {
  const { bumpSource } = await startBumpSource({ body: { elements } });
  return bumpSource.near([BOX]);
}

describe('the request', () => {
  test('is one form with every box as south, west, north, east', async () => {
    const { bumpSource, requests } = await startBumpSource({
      body: { elements: [] },
    });

    await bumpSource.near([BOX, { south: 1e-7, west: 2, north: 3, east: 4 }]);

    expect(requests).toMatchObject([
      {
        method: 'POST',
        url: '/api/interpreter',
        headers: { 'content-type': 'application/x-www-form-urlencoded' },
      },
    ]);
    expect(new URLSearchParams(requests[0].body).get('data')).toBe(
      '[out:json][timeout:12];(' +
        'node["traffic_calming"](54.10000,-4.60000,54.20000,-4.50000);' +
        'way["traffic_calming"]["highway"](54.10000,-4.60000,54.20000,-4.50000);' +
        'node["traffic_calming"](0.00000,2.00000,3.00000,4.00000);' +
        'way["traffic_calming"]["highway"](0.00000,2.00000,3.00000,4.00000);' +
        ');out geom;',
    );
  });

  test('is not sent for no boxes', async () => {
    const { bumpSource, requests } = await startBumpSource({ body: {} });

    await bumpSource.near([]);

    expect(requests).toEqual([]);
  });

  test('can be cancelled', async () => {
    const { bumpSource } = await startBumpSource({ body: { elements: [] } });

    await expect(
      bumpSource.near([BOX], AbortSignal.abort()),
    ).rejects.toMatchObject({ name: 'AbortError' });
  });
});

describe('elements', () => {
  test.each([
    'bump',
    'hump',
    'table',
    'cushion',
    'mini_bumps',
    'choked_table',
    'dynamic_bump',
    'choker;cushion',
    'choker; table',
  ])('%s counts', async (value) => {
    expect(await fetchBumps([buildNode(1, value)])).toEqual([CORNER[0]]);
  });

  test.each([
    'chicane',
    'choker',
    'island',
    'rumble_strip',
    'dip',
    'double_dip',
    'no',
    'yes',
  ])('%s does not count', async (value) => {
    expect(await fetchBumps([buildNode(1, value)])).toEqual([]);
  });

  test('a way around a corner counts once, on the road', async () => {
    expect(matchBumps(CORNER, await fetchBumps([buildWay(1)]))).toHaveLength(1);
  });

  test('a way is skipped when one of its nodes counts', async () => {
    expect(await fetchBumps([buildNode(11), buildWay(1)])).toEqual([CORNER[0]]);
  });

  test('a way counts when its tagged node does not', async () => {
    expect(
      await fetchBumps([buildNode(11, 'island'), buildWay(1)]),
    ).toHaveLength(1);
  });

  test('a node and a way with the same id both count', async () => {
    expect(await fetchBumps([buildNode(1), buildWay(1)])).toHaveLength(2);
  });

  test('a repeated element counts once', async () => {
    expect(await fetchBumps([buildNode(1), buildNode(1)])).toHaveLength(1);
  });
});

describe('failures', () => {
  test.each([
    [
      'a query timeout with status 200',
      { body: { elements: [], remark: 'runtime error: Query timed out' } },
      'refused',
    ],
    [
      'a memory failure with partial elements',
      {
        body: {
          elements: [buildNode(1)],
          remark: 'runtime error: Query run out of memory',
        },
      },
      'refused',
    ],
    ['the rate limit', { status: 429, body: '<html></html>' }, 'refused'],
    ['overload', { status: 504, body: '<html></html>' }, 'refused'],
    ['a body that is not JSON', { body: '<html></html>' }, 'invalidResponse'],
    ['a body without elements', { body: { version: 0.6 } }, 'invalidResponse'],
  ])('%s fails without a retry', async (_description, response, failure) => {
    const { bumpSource, requests } = await startBumpSource(response);

    await expect(bumpSource.near([BOX])).rejects.toMatchObject({ failure });
    expect(requests).toHaveLength(1);
  });

  test('a remark that reports no error is not a failure', async () => {
    const { bumpSource } = await startBumpSource({
      body: {
        elements: [buildNode(1)],
        remark: 'runtime remark: Timeout is 12',
      },
    });

    expect(await bumpSource.near([BOX])).toHaveLength(1);
  });

  test('a request that the server holds times out', async () => {
    const { bumpSource } = await startBumpSource(undefined, 50);

    await expect(bumpSource.near([BOX])).rejects.toMatchObject({
      failure: 'timeout',
    });
  });
});
