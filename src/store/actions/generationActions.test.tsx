import { ROADS } from 'constants/roadBook';
import {
  planSlice,
  pointChosen,
  preferencesChanged,
  roadChosen,
} from 'store/slices/planSlice';
import {
  generationCounted,
  selectRemainingGenerations,
} from 'store/slices/tierSlice';

import { createTestStore } from '../../../test/createTestStore';
import { eraseUserData } from './dataResetActions';
import { generateFromPlan } from './generationActions';

const DAY_MS = 24 * 60 * 60 * 1000;
const RAMSEY = { lat: 54.3217, lng: -4.3864 };

const generate = (store, road = null, signal = new AbortController().signal) =>
  store.dispatch(generateFromPlan(road, signal));
const getRemaining = (store) => selectRemainingGenerations(store.getState());
const getRoute = (store) => store.getState().generation.latest.options[0].route;

async function createPlanStore({ usedCount = 0, ...options } = {}) {
  const context = await createTestStore(options);
  context.store.dispatch(preferencesChanged({ targetKm: 25 }));
  for (let count = 0; count < usedCount; count++)
    context.store.dispatch(generationCounted(context.adapters.clock.getTime()));
  return context;
}

function addPassThroughPoints(store, pointCount) {
  for (let index = 0; index < pointCount; index++) {
    store.dispatch(
      pointChosen({
        role: 'via',
        point: { lat: 54.16 + index * 0.005, lng: -4.5 },
      }),
    );
  }
}

describe('the daily count', () => {
  test('a free user may make the third generation', async () => {
    const { store } = await createPlanStore({ usedCount: 2 });
    expect(await generate(store)).toEqual({ status: 'succeeded' });
  });

  test('a free user may not make the fourth', async () => {
    const { store } = await createPlanStore({ usedCount: 3 });
    expect(await generate(store)).toEqual({
      status: 'limited',
      limit: 'dailyGenerations',
    });
  });

  test('a Pro user may make the 200th', async () => {
    const { store } = await createPlanStore({
      usedCount: 199,
      ownedPlan: 'lifetime',
    });
    expect(await generate(store)).toEqual({ status: 'succeeded' });
  });

  test('the 201st meets the fair-use limit', async () => {
    const { store } = await createPlanStore({
      usedCount: 200,
      ownedPlan: 'lifetime',
    });
    await generate(store);
    expect(store.getState().generation.failure).toBe('fairUseLimit');
  });

  test('starts again on the next day', async () => {
    const { store, adapters } = await createPlanStore({ usedCount: 3 });
    adapters.clock.advance(DAY_MS);
    expect(await generate(store)).toEqual({ status: 'succeeded' });
  });

  test('survives a relaunch', async () => {
    const { adapters } = await createPlanStore({ usedCount: 2 });
    const { store } = await createTestStore({ adapters });
    expect(getRemaining(store)).toBe(1);
  });

  test('ignores a failure', async () => {
    const { store, adapters } = await createPlanStore();
    adapters.network.isOffline = true;
    await generate(store);
    expect(getRemaining(store)).toBe(3);
  });

  test('ignores a cancellation', async () => {
    const { store } = await createPlanStore();
    const controller = new AbortController();
    const attempt = generate(store, null, controller.signal);
    controller.abort();
    await attempt;
    expect(getRemaining(store)).toBe(3);
  });

  test('ignores a route that is outside the target', async () => {
    const { store, adapters } = await createPlanStore();
    const { route } = adapters.router;
    adapters.router.route = async (...args) =>
      (await route(...args)).map((result) => ({
        ...result,
        distanceM: 900_000,
      }));
    await generate(store);
    expect([
      store.getState().generation.latest.outcome,
      getRemaining(store),
    ]).toEqual(['outsideTarget', 3]);
  });
});

describe('a plan made under Pro, after a downgrade', () => {
  test('three pass-through points are allowed', async () => {
    const { store } = await createPlanStore();
    addPassThroughPoints(store, 3);
    expect(await generate(store)).toEqual({ status: 'succeeded' });
  });

  test('four pass-through points are not', async () => {
    const { store } = await createPlanStore();
    addPassThroughPoints(store, 4);
    expect(await generate(store)).toEqual({
      status: 'limited',
      limit: 'passThroughPoints',
    });
  });

  test('a locked road is not', async () => {
    const { store } = await createPlanStore();
    const road = ROADS.find(({ freeInPack }) => !freeInPack);
    store.dispatch(roadChosen({ road, isReversed: false }));
    expect(await generate(store, road)).toEqual({
      status: 'limited',
      limit: 'fullRoadBook',
    });
  });

  test('fewer bumps is off', async () => {
    const { store } = await createPlanStore();
    store.dispatch(preferencesChanged({ fewerBumps: true }));
    await generate(store);
    expect(getRoute(store).fewerBumps).toBe(false);
  });
});

test('a failure leaves the form as it was', async () => {
  const { store, adapters } = await createPlanStore();
  const expectedForm = planSlice.selectSlice(store.getState());
  adapters.network.isOffline = true;
  await generate(store);
  expect(store.getState().plan).toBe(expectedForm);
});

test('a default name holds no address', async () => {
  const { store } = await createPlanStore();
  store.dispatch(
    pointChosen({
      role: 'start',
      point: { ...RAMSEY, label: '12, Queens Drive, Ramsey' },
    }),
  );
  await generate(store);
  expect(getRoute(store).name).toMatch(/^Very twisty loop [a-z-]+, \d+ \w+$/);
});

test('a route on a road takes its name and has no private start', async () => {
  const { store } = await createPlanStore();
  store.dispatch(roadChosen({ road: ROADS[0], isReversed: false }));
  await generate(store, ROADS[0]);
  expect(getRoute(store)).toMatchObject({
    name: ROADS[0].name,
    source: 'road',
    isStartPrivate: false,
  });
});

test('the generated routes survive a relaunch', async () => {
  const { store, adapters, services } = await createPlanStore();
  await generate(store);
  await services.database.checkStatus();
  const relaunched = await createTestStore({ adapters });
  expect(getRoute(relaunched.store).polyline).toBe(getRoute(store).polyline);
});

test('a data reset discards the generation in progress', async () => {
  const { store, adapters } = await createPlanStore();
  adapters.network.latencyMs = 20;
  const attempt = generate(store);
  await store.dispatch(eraseUserData());
  await attempt;
  expect(store.getState().generation.latest).toBeNull();
});
