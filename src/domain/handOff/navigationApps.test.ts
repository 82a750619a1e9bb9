import { GOOGLE_MAPS, listNavigationApps } from './navigationApps';

const STOPS = [
  { lat: 54.15, lng: -4.48 },
  { lat: 54.2, lng: -4.5 },
  { lat: 54.32, lng: -4.38 },
];
const AVOID_NOTHING = { avoidMotorways: false, avoidTolls: false };
const AVOID_BOTH = { avoidMotorways: true, avoidTolls: true };

function findApp(id, iosVersion = '18.4') {
  return listNavigationApps(iosVersion).find((app) => app.id === id);
}

describe('listNavigationApps', () => {
  test.each([
    [null, ['googleMaps', 'waze']],
    ['17.0', ['googleMaps', 'appleMaps', 'waze']],
  ])('iOS version %s offers %j', (iosVersion, expectedIds) => {
    expect(listNavigationApps(iosVersion).map(({ id }) => id)).toEqual(
      expectedIds,
    );
  });

  test.each([
    ['17.7', 1],
    ['18', 1],
    ['18.3.2', 1],
    ['18.4', 14],
    ['18.10', 14],
    ['26.0', 14],
  ])('Apple Maps on iOS %s takes %d stops', (iosVersion, stopCount) => {
    expect(findApp('appleMaps', iosVersion).maxStopCount).toBe(stopCount);
  });
});

describe('Google Maps', () => {
  test('gets the waypoints in order, the avoid options and no origin', () => {
    expect(GOOGLE_MAPS.buildUrl(STOPS, AVOID_BOTH)).toBe(
      'https://www.google.com/maps/dir/?api=1&destination=54.32000%2C-4.38000' +
        '&waypoints=54.15000%2C-4.48000%7C54.20000%2C-4.50000' +
        '&travelmode=driving&avoid=highways%2Ctolls&dir_action=navigate',
    );
  });

  test('gets no empty parameter', () => {
    const url = new URL(GOOGLE_MAPS.buildUrl([STOPS[0]], AVOID_NOTHING));

    expect([...url.searchParams.keys()]).toEqual([
      'api',
      'destination',
      'travelmode',
      'dir_action',
    ]);
  });

  test.each([
    [{ avoidMotorways: true, avoidTolls: false }, 'highways'],
    [{ avoidMotorways: false, avoidTolls: true }, 'tolls'],
  ])('%j avoids only %s', (options, expectedValue) => {
    const url = new URL(GOOGLE_MAPS.buildUrl(STOPS, options));

    expect(url.searchParams.get('avoid')).toBe(expectedValue);
  });

  test('the longest URL is within 2,048 characters', () => {
    const stops = Array(GOOGLE_MAPS.maxStopCount).fill({
      lat: -45.123456789,
      lng: -170.123456789,
    });

    expect(GOOGLE_MAPS.buildUrl(stops, AVOID_BOTH).length).toBeLessThan(2048);
  });

  test('a tiny coordinate has no exponent', () => {
    const url = new URL(
      GOOGLE_MAPS.buildUrl([{ lat: 51.5, lng: 2e-7 }], AVOID_NOTHING),
    );

    expect(url.searchParams.get('destination')).toBe('51.50000,0.00000');
  });
});

test('Apple Maps gets one parameter per waypoint and the avoid options', () => {
  expect(findApp('appleMaps').buildUrl(STOPS, AVOID_BOTH)).toBe(
    'https://maps.apple.com/directions?destination=54.32000%2C-4.38000' +
      '&waypoint=54.15000%2C-4.48000&waypoint=54.20000%2C-4.50000' +
      '&mode=driving&avoid=highways%2Ctolls',
  );
});

test('Apple Maps before iOS 18.4 gets one destination', () => {
  expect(findApp('appleMaps', '17.7').buildUrl([STOPS[0]], AVOID_BOTH)).toBe(
    'https://maps.apple.com/?daddr=54.15000%2C-4.48000&dirflg=d',
  );
});

test('Waze gets one destination and the avoid options', () => {
  expect(findApp('waze').buildUrl([STOPS[0]], AVOID_BOTH)).toBe(
    'https://waze.com/ul?ll=54.15000%2C-4.48000&navigate=yes&avoid_freeways=true&avoid_tolls=true',
  );
});
