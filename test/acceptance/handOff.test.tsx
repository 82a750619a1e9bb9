import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { ProviderError } from 'domain/routing/providerError';
import { settingsChanged } from 'store/slices/settingsSlice';

import { buildRoute, buildWindingLine } from '../builders/buildRoute';
import { press } from '../renderApp';
import { renderLibrary } from '../renderLibrary';

const SHORT_ROUTE = buildRoute({ source: 'gpx' });
const LONG_ROUTE = buildRoute({
  source: 'gpx',
  segments: [buildWindingLine(3000)],
});

async function openNavigateSheet(route, { iosVersion = '18.4' } = {}) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(iosVersion);
  const app = await renderLibrary([route]);
  await press(/^Valley run,/);
  await press('Navigate');
  return { ...app, links: app.adapters.links.controls };
}

function readStops(url) {
  const { searchParams } = new URL(url);
  return [
    ...searchParams.get('waypoints').split('|'),
    searchParams.get('destination'),
  ];
}

afterEach(() => jest.restoreAllMocks());

test('Google Maps gets the start, the pass-through point and the avoid options', async () => {
  const { links } = await openNavigateSheet(
    buildRoute({ via: [buildWindingLine()[110]], avoidTolls: true }),
  );

  await press('Open in Google Maps');

  const [url] = links.openedUrls;
  expect(readStops(url)[0]).toBe('46.00000,10.00000');
  expect(readStops(url)).toContain('46.02200,9.99999');
  expect(new URL(url).searchParams.get('avoid')).toBe('tolls');
});

test('the next leg is offered on return from the navigation app', async () => {
  const { adapters } = await openNavigateSheet(LONG_ROUTE);
  await press('Open leg 1 in Google Maps');

  await act(async () => adapters.system.returnToForeground());

  expect(screen.getByText('Leg 2 of 3')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Leg 1' })).toHaveTextContent(
    /Opened/,
  );
});

test('a double tap never skips to the next leg', async () => {
  const { links } = await openNavigateSheet(LONG_ROUTE);

  await press(/^Open leg/);
  await press(/^Open leg/);

  expect(new Set(links.openedUrls).size).toBe(1);
});

test('the last leg opens from the list and ends at the finish', async () => {
  const { links } = await openNavigateSheet(LONG_ROUTE);

  await press(/^Leg 3/);

  expect(readStops(links.openedUrls[0]).at(-1)).toMatch(/^46\.59980,/);
});

test('Apple Maps takes the same route in fewer legs', async () => {
  const { links } = await openNavigateSheet(LONG_ROUTE);

  await press('Apple Maps', 'radio');
  await press('Open leg 1 in Apple Maps');

  expect(screen.getByText('Leg 1 of 2')).toBeOnTheScreen();
  expect(links.openedUrls[0]).toMatch(/^https:\/\/maps.apple.com\/directions/);
});

test('Apple Maps before iOS 18.4 leads to the start and says why', async () => {
  const { links } = await openNavigateSheet(SHORT_ROUTE, {
    iosVersion: '17.7',
  });

  await press('Apple Maps', 'radio');
  await press('Take me to the start');

  expect(screen.getByText(/needs iOS 18.4/)).toBeOnTheScreen();
  expect(links.openedUrls).toEqual([
    'https://maps.apple.com/?daddr=46.00000%2C10.00000&dirflg=d',
  ]);
});

test('a loop offers a way to its start first', async () => {
  const line = buildWindingLine();
  const { links } = await openNavigateSheet(
    buildRoute({ segments: [[...line, line[0]]] }),
  );

  await press('Take me to the start first');

  expect(links.openedUrls).toEqual([
    'https://www.google.com/maps/dir/?api=1&destination=46.00000%2C10.00000&travelmode=driving&dir_action=navigate',
  ]);
});

test('a generated route opens although the router is unreachable', async () => {
  const { adapters, links } = await openNavigateSheet(buildRoute());
  adapters.network.isOffline = true;

  await press('Open in Google Maps');

  expect(adapters.network.requestCounts.router).toBe(1);
  expect(readStops(links.openedUrls[0])).toHaveLength(9);
});

test('closing the sheet while a leg is being prepared opens nothing', async () => {
  const { adapters, links } = await openNavigateSheet(buildRoute());
  let rejectRequest;
  jest
    .spyOn(adapters.router, 'route')
    .mockImplementation(
      () => new Promise((_resolve, reject) => (rejectRequest = reject)),
    );
  await press('Open in Google Maps');

  await press('Close');
  await act(async () =>
    rejectRequest(new ProviderError('timeout', 'No response')),
  );

  expect(adapters.router.route).toHaveBeenCalledTimes(1);
  expect(links.openedUrls).toEqual([]);
});

test('Waze leads to the start', async () => {
  const { links } = await openNavigateSheet(SHORT_ROUTE);

  await press('Waze', 'radio');
  await press('Take me to the start');

  expect(links.openedUrls).toEqual([
    'https://waze.com/ul?ll=46.00000%2C10.00000&navigate=yes',
  ]);
});

test('an app that cannot be opened is reported, and the leg stays next', async () => {
  const { adapters, links } = await openNavigateSheet(LONG_ROUTE);
  links.isFailing = true;

  await press('Open leg 1 in Google Maps');
  await act(async () => adapters.system.returnToForeground());

  expect(
    screen.getByText(/^Google Maps could not be opened/),
  ).toBeOnTheScreen();
  expect(screen.getByText('Leg 1 of 3')).toBeOnTheScreen();
});

test('a route with gaps says who chooses the way across them', async () => {
  const line = buildWindingLine();
  await openNavigateSheet(
    buildRoute({ segments: [line.slice(0, 100), line.slice(300)] }),
  );

  expect(screen.getByText(/across the gaps in this route/)).toBeOnTheScreen();
});

test('a leg shows the distance of the route in the chosen unit', async () => {
  const { store } = await openNavigateSheet(buildRoute({ distanceM: 19_312 }));

  await act(async () => store.dispatch(settingsChanged({ distUnit: 'mi' })));

  expect(screen.getByText(/^12 mi · \d stops$/)).toBeOnTheScreen();
});
