import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { offsetCoordinate } from 'domain/geometry/geodesy';

import {
  buildFix,
  buildSteadyFixes,
  ORIGIN,
} from '../../../test/builders/buildFixes';
import { buildRoute } from '../../../test/builders/buildRoute';
import {
  createRecordingAdapters,
  deliverFixes,
} from '../../../test/recordingDriver';
import {
  getMapProps,
  openMenuEntry,
  press,
  renderApp,
} from '../../../test/renderApp';

const ROUTE = buildRoute({
  segments: [[ORIGIN, offsetCoordinate(ORIGIN, 0, 5000)]],
});

async function openRecord(locationControls = {}) {
  const adapters = createRecordingAdapters();
  Object.assign(adapters.location.controls, locationControls);
  const app = await renderApp({ adapters });
  await openMenuEntry('Record');
  return app;
}

async function startRecording(locationControls) {
  const app = await openRecord(locationControls);
  await press('Start recording');
  await screen.findByRole('button', { name: 'Pause' });
  return app;
}

async function startFromLibrary({ services }) {
  await services.routeRepository.saveRoute(ROUTE, 'free');
  await openMenuEntry('Library');
  await press(/^Valley run/);
  await press('Start recording');
}

function listDriveStates({ database }) {
  return database.query('SELECT name, state FROM drives ORDER BY rowid');
}

afterEach(() => jest.restoreAllMocks());

describe('a recording', () => {
  test('shows speed, distance, elapsed time and elevation', async () => {
    const { adapters } = await startRecording();
    await deliverFixes(adapters, buildSteadyFixes(0, 70));
    for (const label of [
      'Speed: 72 km/h',
      'Distance: 1.4 km',
      'Elapsed: 1:10',
      'Elevation: 500 m',
    ]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  test('keeps the screen awake only while it runs', async () => {
    const { adapters } = await startRecording();
    expect(adapters.screenWakeLock.isHeld()).toBe(true);
    await press('Pause');
    expect(adapters.screenWakeLock.isHeld()).toBe(false);
    await press('Resume');
    expect(adapters.screenWakeLock.isHeld()).toBe(true);
  });

  test('continues when the stop is not confirmed', async () => {
    const { services } = await startRecording();
    await press('Stop');
    await press('Keep going');
    expect(await listDriveStates(services)).toMatchObject([
      { state: 'recording' },
    ]);
  });

  test('shows that it is saving in place of its controls', async () => {
    const { services } = await startRecording();
    jest
      .spyOn(services.recorder, 'finish')
      .mockReturnValue(new Promise(() => {}));
    await press('Stop');
    await press('Stop and save');
    await screen.findByRole('button', { name: 'Saving…', busy: true });
    expect(screen.queryByRole('button', { name: 'Pause' })).toBeNull();
  });

  test('says so when it stops with nothing to save', async () => {
    await startRecording();
    await press('Stop');
    await press('Stop and save');
    await screen.findByText(/nothing to save/);
    expect(
      screen.getByRole('button', { name: 'Start recording' }),
    ).toBeOnTheScreen();
  });

  test('shows a lost signal in place of the last speed', async () => {
    const { adapters } = await startRecording();
    await deliverFixes(adapters, buildSteadyFixes(0, 10));
    adapters.clock.advance(15_000);
    await screen.findByText('No GPS signal');
    expect(screen.getByLabelText('Speed: – km/h')).toBeOnTheScreen();
  });

  test('shows a failed write until the retry succeeds', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { adapters } = await startRecording();
    adapters.databaseFile.controls.isDiskFull = true;
    await deliverFixes(adapters, buildSteadyFixes(0, 50));
    await screen.findByText('Your drive is not being saved');

    adapters.databaseFile.controls.isDiskFull = false;
    await act(async () => adapters.system.returnToForeground());
    await screen.findByLabelText('Distance: 1.0 km');
    expect(screen.queryByText('Your drive is not being saved')).toBeNull();
  });

  test('has a bar on other screens that returns to it', async () => {
    const { adapters } = await startRecording();
    expect(
      screen.queryByRole('button', { name: /^Return to recording/ }),
    ).toBeNull();
    await openMenuEntry('Library');
    await deliverFixes(adapters, buildSteadyFixes(0, 50));
    await press('Return to recording. Recording, 0:50 · 1.0 km');
    await screen.findByLabelText('Distance: 1.0 km');
  });

  test('pins a memory where the phone is during a pause', async () => {
    const { adapters, services } = await startRecording();
    await deliverFixes(adapters, buildSteadyFixes(0, 10));
    await press('Pause');
    adapters.location.controls.position = { lat: 46.01, lng: 10.01 };
    await press('Add memory');
    expect(await services.memoryRepository.loadPendingPin()).toMatchObject({
      lat: 46.01,
      lng: 10.01,
    });
  });

  test('warns before the free limit, and shows the Pro prompt after it', async () => {
    const { adapters, services } = await startRecording();
    await deliverFixes(adapters, [
      ...buildSteadyFixes(0, 10),
      buildFix(6900, 200),
    ]);
    await screen.findByText('5 minutes of recording left');
    await deliverFixes(adapters, [buildFix(7200, 200)]);
    await screen.findByText('The free plan records 2 hours a drive');
    expect(await listDriveStates(services)).toMatchObject([
      { state: 'finished' },
    ]);
  });
});

describe('location', () => {
  test.each([
    ['denied', 'Location access is off'],
    ['approximate', 'Precise location is off'],
    ['servicesOff', 'Location is switched off'],
  ])(
    'answered as %s starts nothing and leads to the settings',
    async (accessAnswer, expectedTitle) => {
      const { adapters, services } = await openRecord({
        access: 'undetermined',
        accessAnswer,
      });
      await press('Start recording');
      await screen.findByText(expectedTitle);
      await press('Open settings');
      expect(adapters.links.controls.systemSettingsOpenCount).toBe(1);
      expect(await listDriveStates(services)).toEqual([]);
    },
  );

  test('granted in the settings removes the prompt on return', async () => {
    const { adapters } = await openRecord({ access: 'denied' });
    await screen.findByText('Location access is off');
    adapters.location.controls.access = 'granted';
    await act(async () => adapters.system.returnToForeground());
    await screen.findByRole('button', { name: 'Start recording' });
  });

  test('denied in the background still records, with a warning', async () => {
    await startRecording({ backgroundPermission: 'denied' });
    expect(
      screen.getByText('Recording may stop in the background'),
    ).toBeOnTheScreen();
  });

  test('updates that fail to start show an error', async () => {
    await openRecord({ failsToStart: true });
    await press('Start recording');
    await screen.findByText(/^Recording could not start/);
  });
});

describe('a recording started from a route', () => {
  async function followRoute() {
    const app = await renderApp({ adapters: createRecordingAdapters() });
    await startFromLibrary(app);
    await screen.findByRole('button', { name: 'Pause' });
    await deliverFixes(app.adapters, buildSteadyFixes(0, 100));
    return app;
  }

  test('shows the planned line, the distance to go and an off-route notice', async () => {
    const { adapters } = await followRoute();
    expect(screen.getByText('3.0 km to go')).toBeOnTheScreen();
    expect(getMapProps().lines.filter(({ isDashed }) => isDashed)).toHaveLength(
      1,
    );

    const turn = buildFix(100, 2000);
    await deliverFixes(
      adapters,
      Array.from({ length: 10 }, (_, index) =>
        buildFix(101 + index, 0, offsetCoordinate(turn, 90, (index + 1) * 15)),
      ),
    );
    expect(screen.getByText('Off route · 3.0 km to go')).toBeOnTheScreen();
  });

  test('hands off only the rest of the route', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue('26.0');
    await followRoute();
    await press('Navigate');
    await screen.findByText('The rest of the route');
  });

  test('keeps the route and the progress across a crash', async () => {
    const { adapters, services } = await followRoute();
    await services.database.run('DELETE FROM routes');
    screen.unmount();
    await renderApp({ adapters });
    await press('Resume');
    await screen.findByText('3.0 km to go');
  });

  test('saves the drive in progress first, after asking', async () => {
    const app = await startRecording();
    await deliverFixes(app.adapters, buildSteadyFixes(0, 10));
    await startFromLibrary(app);
    await press('Save and start new');
    await screen.findByText('Head for the route');
    expect(await listDriveStates(app.services)).toMatchObject([
      { state: 'finished' },
      { name: 'Valley run', state: 'recording' },
    ]);
  });
});
