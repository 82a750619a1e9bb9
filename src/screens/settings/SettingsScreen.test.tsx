import { act, screen } from '@testing-library/react-native';

import {
  generationCounted,
  selectRemainingGenerations,
  selectTier,
} from 'store/slices/tierSlice';

import { createFakeAdapters } from '../../../dev/fakes/createFakeAdapters';
import { createFakeSystem } from '../../../dev/fakes/fakeSystem';
import { loadSampleDrives } from '../../../dev/sampleDrives';
import { buildRoute } from '../../../test/builders/buildRoute';
import {
  getMapProps,
  openMenuEntry,
  press,
  renderApp,
} from '../../../test/renderApp';

async function renderSettings(options) {
  const app = await renderApp(options);
  await openMenuEntry('Settings');
  return app;
}

async function eraseAllData() {
  await press(/Erase all data/);
  await press('Erase everything');
  await screen.findByText('All your data is erased');
}

test('a phone in Britain starts in miles', async () => {
  await renderSettings({
    adapters: { ...createFakeAdapters(), system: createFakeSystem('GB') },
  });
  expect(screen.getByRole('radio', { name: 'Miles' })).toBeChecked();
});

test('the speed unit is separate from the distance unit', async () => {
  await renderSettings();
  await press('Miles', 'radio');
  expect(screen.getByRole('radio', { name: 'km/h' })).toBeChecked();
});

test('the default map type applies after a relaunch', async () => {
  const { adapters } = await renderSettings();
  await press('Terrain', 'radio');
  screen.unmount();

  await renderApp({ adapters });
  await openMenuEntry('Plan');

  expect(getMapProps().mapType).toBe('terrain');
});

test('a setting that cannot be stored is reported', async () => {
  const { adapters } = await renderSettings();
  adapters.keyValueStore.setItem = () =>
    Promise.reject(new Error('The disk is full'));
  await press('Miles', 'radio');
  expect(await screen.findByText(/could not be stored/)).toBeOnTheScreen();
});

test('the sampling rate shows a free user the Pro prompt', async () => {
  await renderSettings();
  await press('5 s', 'radio');
  expect(
    await screen.findByText('The sampling rate is part of Pro'),
  ).toBeOnTheScreen();
});

test('a Pro user records at the chosen sampling rate', async () => {
  const { adapters, services } = await renderSettings({ isPro: true });
  await press('5 s', 'radio');
  await act(() => services.recorder.start(null));
  expect(adapters.location.getUpdateOptions().sampleSec).toBe(5);
});

test('Privacy opens the page on the site', async () => {
  const { adapters } = await renderSettings();
  await press(/^Privacy/);
  expect(adapters.links.controls.openedWebPages).toEqual([
    'https://bendwise.example/privacy.html',
  ]);
});

describe('data reset', () => {
  test('removes routes, drives, track points and memories', async () => {
    const { services } = await renderSettings();
    await services.routeRepository.saveRoute(buildRoute(), 'free');
    await loadSampleDrives(services);

    await eraseAllData();

    const tables = ['routes', 'drives', 'track_points', 'memories'];
    expect(
      (
        await Promise.all(
          tables.map((table) =>
            services.database.query(`SELECT * FROM ${table}`),
          ),
        )
      ).flat(),
    ).toEqual([]);
  });

  test('removes media and exported files', async () => {
    const { adapters } = await renderSettings();
    await adapters.gpxFiles.shareFile('route.gpx', '<gpx/>');
    const deleteMedia = jest.spyOn(adapters.mediaStore, 'deleteAllFiles');

    await eraseAllData();

    expect(deleteMedia).toHaveBeenCalled();
    expect(adapters.gpxFiles.controls.exportedFiles).toHaveLength(0);
  });

  test('stops a recording', async () => {
    const { adapters, services } = await renderSettings();
    await act(() => services.recorder.start(null));
    await eraseAllData();
    expect(adapters.location.getUpdateOptions()).toBeNull();
  });

  test('keeps the purchase and today’s usage count', async () => {
    const { adapters, store } = await renderSettings({ isPro: true });
    act(() => void store.dispatch(generationCounted(adapters.clock.getTime())));
    await eraseAllData();
    screen.unmount();
    adapters.billing.controls.isUnreachable = true;

    const state = (await renderApp({ adapters })).store.getState();

    expect([selectTier(state), selectRemainingGenerations(state)]).toEqual([
      'pro',
      199,
    ]);
  });

  test('does nothing when cancelled', async () => {
    const { services } = await renderSettings();
    await services.routeRepository.saveRoute(buildRoute(), 'free');
    await press(/Erase all data/);
    await press('Cancel');
    expect(await services.routeRepository.listRoutes()).toHaveLength(1);
  });
});
