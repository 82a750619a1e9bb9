import { once } from 'node:events';
import { createServer } from 'node:http';

import { z } from 'zod';

import { ProviderError } from 'domain/routing/providerError';

import { startLoopbackServer } from '../../../test/startLoopbackServer';
import { parseJsonResponse, sendRequest } from './httpClient';

/** Runs `operation` against a server that sends its headers and part of its body, then calls `interrupt`. */
async function withPartialBodyServer(interrupt, operation) {
  const server = createServer((_request, response) => {
    response.writeHead(200).write('{"elements":[', () => interrupt(response));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  try {
    await operation(`http://127.0.0.1:${server.address().port}`);
  } finally {
    server.closeAllConnections();
    server.close();
  }
}

afterEach(() => jest.restoreAllMocks());

describe('sendRequest', () => {
  test('returns the status and body of an error response', async () => {
    const { baseUrl } = await startLoopbackServer(() => ({
      status: 400,
      body: 'Bad request',
    }));

    expect(await sendRequest({ baseUrl }, { path: '/' })).toEqual({
      status: 400,
      body: 'Bad request',
    });
  });

  test('keeps the path of a base URL that ends in a slash', async () => {
    const { baseUrl, requests } = await startLoopbackServer(() => ({
      body: '',
    }));

    await sendRequest({ baseUrl: `${baseUrl}/osm/` }, { path: '/search' });

    expect(requests[0].url).toBe('/osm/search');
  });

  test('posts content with its type and the name of the app', async () => {
    const { baseUrl, requests } = await startLoopbackServer(() => ({
      body: '',
    }));

    await sendRequest(
      { baseUrl },
      { path: '/', content: { type: 'application/json', body: '{}' } },
    );

    expect(requests[0]).toMatchObject({
      method: 'POST',
      body: '{}',
      headers: { 'content-type': 'application/json', 'user-agent': 'Bendwise' },
    });
  });

  test('omits cookies', async () => {
    const { baseUrl } = await startLoopbackServer(() => ({ body: '' }));
    const fetchSpy = jest.spyOn(globalThis, 'fetch');

    await sendRequest({ baseUrl }, { path: '/' });

    expect(fetchSpy.mock.calls[0][1].credentials).toBe('omit');
  });

  test('the default timeout is 15 seconds', async () => {
    const { baseUrl } = await startLoopbackServer(() => ({ body: '' }));
    const timeoutSpy = jest.spyOn(AbortSignal, 'timeout');

    await sendRequest({ baseUrl }, { path: '/' });

    expect(timeoutSpy).toHaveBeenCalledWith(15_000);
  });

  test('times out when the server never answers', async () => {
    const { baseUrl } = await startLoopbackServer(() => undefined);

    await expect(
      sendRequest({ baseUrl, timeoutMs: 50 }, { path: '/' }),
    ).rejects.toMatchObject({ failure: 'timeout' });
  });

  test('times out when the body stalls', async () => {
    await withPartialBodyServer(
      () => undefined,
      (baseUrl) =>
        expect(
          sendRequest(
            { baseUrl, timeoutMs: 300 },
            { path: '/', signal: new AbortController().signal },
          ),
        ).rejects.toMatchObject({ failure: 'timeout' }),
    );
  });

  test('a connection that drops during the body is offline', async () => {
    await withPartialBodyServer(
      (response) => response.destroy(),
      (baseUrl) =>
        expect(sendRequest({ baseUrl }, { path: '/' })).rejects.toMatchObject({
          failure: 'offline',
        }),
    );
  });

  test('the plain error of expo/fetch is offline', async () => {
    const { baseUrl } = await startLoopbackServer(() => ({ body: '' }));
    jest
      .spyOn(globalThis, 'fetch')
      .mockRejectedValue(new Error('fetch failed: no network'));

    await expect(sendRequest({ baseUrl }, { path: '/' })).rejects.toMatchObject(
      { failure: 'offline' },
    );
  });

  test('cancellation is not a provider failure', async () => {
    const controller = new AbortController();
    const { baseUrl } = await startLoopbackServer(() => controller.abort());

    await expect(
      sendRequest({ baseUrl }, { path: '/', signal: controller.signal }),
    ).rejects.not.toBeInstanceOf(ProviderError);
  });
});

describe('parseJsonResponse', () => {
  const schema = z.object({ count: z.number() });

  test('returns a body that matches the schema', () => {
    expect(
      parseJsonResponse({ status: 200, body: '{"count":2}' }, schema),
    ).toEqual({ count: 2 });
  });

  test.each([
    [503, '{"count":2}', 'refused'],
    [200, '<html>Sign in to this network</html>', 'invalidResponse'],
    [200, '{"count":"2"}', 'invalidResponse'],
  ])('status %d with body %s is %s', (status, body, failure) => {
    expect(() => parseJsonResponse({ status, body }, schema)).toThrow(
      expect.objectContaining({ failure }),
    );
  });
});
