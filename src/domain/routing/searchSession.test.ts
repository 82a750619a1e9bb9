import { setImmediate } from 'node:timers/promises';

import { fakeRouter, runGeneration } from '../../../test/runGeneration';
import { ProviderError } from './providerError';

/** The fake router, failing with `failure` for each request whose number, from 1, passes `isFailing`. */
function createFailingRouter(failure, isFailing = () => true) {
  const requestRoutes = jest.fn(async (...request) => {
    const requestNumber = requestRoutes.mock.calls.length;
    await setImmediate();
    if (isFailing(requestNumber)) throw new ProviderError(failure, failure);
    return fakeRouter.route(...request);
  });
  return requestRoutes;
}

describe('provider failures', () => {
  it.each([
    ['offline', 3],
    ['rateLimited', 3],
    ['timeout', 5],
    ['refused', 5],
    ['invalidResponse', 5],
    ['noRoadNearPoint', 8],
    ['noRoute', 15],
  ])(
    'rejects with %s after at most %i requests',
    async (failure, maxRequestCount) => {
      const requestRoutes = createFailingRouter(failure);
      await expect(runGeneration({}, { requestRoutes })).rejects.toMatchObject({
        failure,
      });
      expect(requestRoutes.mock.calls.length).toBeLessThanOrEqual(
        maxRequestCount,
      );
    },
  );

  it.each(['noRoute', 'timeout', 'refused'])(
    'succeeds when every fourth request fails with %s',
    async (failure) => {
      const requestRoutes = createFailingRouter(
        failure,
        (requestNumber) => requestNumber % 4 === 0,
      );
      expect((await runGeneration({}, { requestRoutes })).outcome).toBe(
        'onTarget',
      );
    },
  );

  it('aborts the requests in flight when the device goes offline', async () => {
    const requestRoutes = createFailingRouter('offline');
    await expect(runGeneration({}, { requestRoutes })).rejects.toThrow();
    const [, , signal] = requestRoutes.mock.calls.at(-1);
    expect(signal.aborted).toBe(true);
  });

  it('offers no unconfirmed route when the rate limit starts after exploring', async () => {
    const requestRoutes = createFailingRouter(
      'rateLimited',
      (requestNumber) => requestNumber > 15,
    );
    await expect(runGeneration({}, { requestRoutes })).rejects.toMatchObject({
      failure: 'rateLimited',
    });
  });

  it('keeps a confirmed route when the rate limit starts after it', async () => {
    const requestRoutes = createFailingRouter(
      'rateLimited',
      (requestNumber) => requestNumber > 16,
    );
    expect((await runGeneration({}, { requestRoutes })).options).toHaveLength(
      1,
    );
  });

  it('rejects after one request when a pass-through point has no road', async () => {
    const requestRoutes = createFailingRouter('noRoadNearPoint');
    await expect(
      runGeneration({ via: [{ lat: 52.1, lng: 20 }] }, { requestRoutes }),
    ).rejects.toThrow();
    expect(requestRoutes).toHaveBeenCalledTimes(1);
  });
});

it('sends three requests at a time', async () => {
  let pendingCount = 0;
  let maxPendingCount = 0;
  await runGeneration(
    {},
    {
      async requestRoutes(...request) {
        maxPendingCount = Math.max(maxPendingCount, ++pendingCount);
        await setImmediate();
        pendingCount--;
        return fakeRouter.route(...request);
      },
    },
  );
  expect(maxPendingCount).toBe(3);
});

it('stops at 24 requests when no confirmation succeeds', async () => {
  const requestRoutes = createFailingRouter(
    'noRoute',
    (requestNumber) => requestNumber > 15,
  );
  await runGeneration({ fewerBumps: true, targetKm: 80 }, { requestRoutes });
  expect(requestRoutes).toHaveBeenCalledTimes(24);
});

it('reports progress that never falls and ends at 1', async () => {
  const fractions = [];
  await runGeneration(
    {},
    { onProgress: (fraction) => fractions.push(fraction) },
  );
  expect(fractions.length).toBeGreaterThan(20);
  expect(fractions).toEqual(
    [...fractions].sort((first, second) => first - second),
  );
  expect(fractions.indexOf(1)).toBe(fractions.length - 1);
});

it('yields to the interface more often than it requests', async () => {
  const yieldToInterface = jest.fn(async () => {});
  const { requests } = await runGeneration({}, { yieldToInterface });
  expect(yieldToInterface.mock.calls.length).toBeGreaterThan(requests.length);
});

it.each([
  ['exploring', 0.1],
  ['composing', 0.6],
  ['confirming', 0.78],
])(
  'rejects and sends nothing more when cancelled while %s',
  async (_stage, cancelFraction) => {
    const controller = new AbortController();
    let lateRequestCount = 0;
    const generation = runGeneration(
      {},
      {
        signal: controller.signal,
        onProgress: (fraction) =>
          fraction >= cancelFraction && controller.abort(),
        requestRoutes(...request) {
          if (controller.signal.aborted) lateRequestCount++;
          return fakeRouter.route(...request);
        },
      },
    );
    await expect(generation).rejects.toThrow('cancelled');
    await setImmediate();
    expect(lateRequestCount).toBe(0);
  },
);
