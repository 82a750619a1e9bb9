import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState } from 'react-native';

import { createDeviceLocation } from './deviceLocation';

jest.mock('react-native', () => ({
  AppState: { currentState: 'active', addEventListener: jest.fn() },
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { High: 'high', BestForNavigation: 'best' },
  ActivityType: { AutomotiveNavigation: 'automotive' },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const STELVIO = {
  latitude: 46.5286,
  longitude: 10.4531,
  accuracy: 4,
  speed: 12,
};
const UPDATE_OPTIONS = {
  sampleSec: 3,
  serviceNotification: { title: 'Title', body: 'Body' },
};

async function runTask(body) {
  const task = jest.fn();
  createDeviceLocation().defineTask(task);
  await TaskManager.defineTask.mock.lastCall[1](body);
  return task.mock.lastCall[0];
}

afterEach(() => {
  jest.resetAllMocks();
  jest.useRealTimers();
  AppState.currentState = 'active';
});

test('converts an ellipsoidal height to one above sea level', async () => {
  const coords = { ...STELVIO, altitude: 2808.4, altitudeAccuracy: 6 };
  expect(
    await runTask({ data: { locations: [{ coords, timestamp: 5 }] } }),
  ).toEqual([
    {
      t: 5,
      lat: 46.5286,
      lng: 10.4531,
      altM: expect.closeTo(2758, 0),
      speedMs: 12,
      accM: 4,
    },
  ]);
});

test.each([0, -1, null])(
  'treats a height with an accuracy of %s as unknown',
  async (altitudeAccuracy) => {
    const coords = { ...STELVIO, altitude: 0, altitudeAccuracy };
    expect(
      await runTask({ data: { locations: [{ coords, timestamp: 5 }] } }),
    ).toMatchObject([{ altM: null }]);
  },
);

test.each([
  [{ granted: true, android: { accuracy: 'fine' } }, true, 'granted'],
  [{ granted: true, ios: { accuracy: 'full' } }, true, 'granted'],
  [{ granted: true, android: { accuracy: 'coarse' } }, true, 'approximate'],
  [{ granted: true, ios: { accuracy: 'reduced' } }, true, 'approximate'],
  [{ granted: false, canAskAgain: true }, true, 'undetermined'],
  [{ granted: false, canAskAgain: false }, true, 'denied'],
  [{ granted: true, ios: { accuracy: 'full' } }, false, 'servicesOff'],
])(
  'reads permission %j with services on = %s as %s',
  async (permission, hasServices, expectedAccess) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
    Location.hasServicesEnabledAsync.mockResolvedValue(hasServices);
    expect(await createDeviceLocation().getAccess()).toBe(expectedAccess);
  },
);

test('starts updates that continue through stops and with the screen locked', async () => {
  await createDeviceLocation().startUpdates(UPDATE_OPTIONS);
  expect(Location.startLocationUpdatesAsync.mock.lastCall[1]).toEqual({
    accuracy: 'best',
    timeInterval: 3000,
    pausesUpdatesAutomatically: false,
    activityType: 'automotive',
    showsBackgroundLocationIndicator: true,
    foregroundService: { notificationTitle: 'Title', notificationBody: 'Body' },
  });
});

test('waits for the foreground before it starts updates', async () => {
  AppState.currentState = 'background';
  AppState.addEventListener.mockReturnValue({ remove: jest.fn() });
  const starting = createDeviceLocation().startUpdates(UPDATE_OPTIONS);
  await new Promise(setImmediate);
  expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
  AppState.addEventListener.mock.lastCall[1]('active');
  await starting;
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalled();
});

test('does not stop a task that is not registered', async () => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);
  await createDeviceLocation().stopUpdates();
  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

test('falls back to the last known position after the timeout', async () => {
  jest.useFakeTimers();
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  Location.getLastKnownPositionAsync.mockResolvedValue({ coords: STELVIO });
  const position = createDeviceLocation().getCurrentPosition();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await position).toEqual({ lat: 46.5286, lng: 10.4531 });
});

test("requests a position without Android's location accuracy dialog", async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: STELVIO });
  await createDeviceLocation().getCurrentPosition();
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
  );
});
