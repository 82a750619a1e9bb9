import { createFakeKeyValueStore } from '../../../dev/fakes/fakeKeyValueStore';
import { createPreferences } from './preferences';

async function loadWith(key, json, regionCode = 'DE') {
  const store = createFakeKeyValueStore();
  await store.setItem(key, json);
  return createPreferences(store, regionCode).load();
}

test('damaged settings fall back field by field', async () => {
  const { settings } = await loadWith(
    'settings',
    '{"distUnit":"mi","speedUnit":"knots","sampleSec":4}',
  );
  expect(settings).toEqual({
    distUnit: 'mi',
    speedUnit: 'kmh',
    mapType: 'normal',
    sampleSec: 1,
  });
});

test('settings that are not JSON give the defaults of the region', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const { settings } = await loadWith('settings', '{"distUn', 'US');
  expect(settings).toMatchObject({ distUnit: 'mi', speedUnit: 'mph' });
});

test('an invalid entitlement is treated as none', async () => {
  expect(
    (await loadWith('entitlement', '{"tier":"pro"}')).entitlement,
  ).toBeNull();
});

test('a failed read rejects and does not pass for a first launch', async () => {
  const store = { getItem: () => Promise.reject(new Error('I/O error')) };
  await expect(createPreferences(store, null).load()).rejects.toThrow(
    'I/O error',
  );
});
