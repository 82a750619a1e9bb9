import { startLoopbackServer } from '../../../test/startLoopbackServer';
import { createNominatimGeocoder } from './nominatimGeocoder';

const RESULT = {
  place_id: 1,
  lat: '54.2226',
  lon: '-4.6917',
  category: 'place',
  name: '',
  display_name: 'Peel, Glenfaba, Isle of Man',
  boundingbox: ['54.21', '54.23', '-4.71', '-4.67'],
};

async function startGeocoder(response, timeoutMs) {
  const { baseUrl, requests } = await startLoopbackServer(() => response);
  return {
    geocoder: createNominatimGeocoder({ baseUrl, timeoutMs }),
    requests,
  };
}

test('gives numeric coordinates labelled with the display name', async () => {
  const { geocoder } = await startGeocoder({ body: [RESULT] });

  expect(await geocoder.search('Peel')).toEqual([
    { lat: 54.2226, lng: -4.6917, label: 'Peel, Glenfaba, Isle of Man' },
  ]);
});

test('sends the text as one parameter, whatever it contains', async () => {
  const { geocoder, requests } = await startGeocoder({ body: [] });

  await geocoder.search(' Café & Bar #1+2?limit=99 ');

  const url = new URL(requests[0].url, 'http://127.0.0.1');
  expect(url.pathname).toBe('/search');
  expect([...url.searchParams]).toEqual([
    ['q', 'Café & Bar #1+2?limit=99'],
    ['format', 'jsonv2'],
    ['limit', '8'],
    ['accept-language', 'en'],
  ]);
});

test('no match is an empty list', async () => {
  const { geocoder } = await startGeocoder({ body: [] });

  expect(await geocoder.search('Nowhere')).toEqual([]);
});

test('blank text makes no request', async () => {
  const { geocoder, requests } = await startGeocoder({ body: [RESULT] });

  await geocoder.search('  ');

  expect(requests).toEqual([]);
});

test.each([403, 429, 500])(
  'status %d with an HTML body is a refusal',
  async (status) => {
    const { geocoder } = await startGeocoder({ status, body: '<html></html>' });

    await expect(geocoder.search('Peel')).rejects.toMatchObject({
      failure: 'refused',
    });
  },
);

test.each([
  ['an HTML page', '<html></html>'],
  ['an object', { error: 'Bad query' }],
  ['an empty latitude', [{ ...RESULT, lat: '' }]],
  ['a latitude with a decimal comma', [{ ...RESULT, lat: '54,2' }]],
  ['a longitude out of range', [{ ...RESULT, lon: '465' }]],
  ['a result with no display name', [{ lat: '54', lon: '-4' }]],
])('%s is an invalid response', async (_description, body) => {
  const { geocoder } = await startGeocoder({ body });

  await expect(geocoder.search('Peel')).rejects.toMatchObject({
    failure: 'invalidResponse',
  });
});

test('times out when the server never answers', async () => {
  const { geocoder } = await startGeocoder(undefined, 50);

  await expect(geocoder.search('Peel')).rejects.toMatchObject({
    failure: 'timeout',
  });
});

test('a search can be cancelled', async () => {
  const { geocoder } = await startGeocoder({ body: [RESULT] });

  await expect(
    geocoder.search('Peel', AbortSignal.abort()),
  ).rejects.toMatchObject({ name: 'AbortError' });
});
