import { act, screen } from '@testing-library/react-native';

import { ProfileChart } from 'components/charts/ProfileChart';
import { ROADS } from 'constants/roadBook';

import { createFakeAdapters } from '../../../dev/fakes/createFakeAdapters';
import { searchRoadBook } from '../../../test/planningSteps';
import { getMapProps, press, renderApp } from '../../../test/renderApp';

const [SNAEFELL] = ROADS;

async function renderWithClosedRoad() {
  const adapters = createFakeAdapters();
  adapters.roadCatalog.controls.closedRoadId = SNAEFELL.id;
  await renderApp({ adapters });
}

test('search ignores case and accents', async () => {
  await renderApp();
  await searchRoadBook('TRANSFAGARASAN');
  expect(
    screen.getByRole('button', { name: /^Transfăgărășan/ }),
  ).toBeOnTheScreen();
});

test('a search without a match says so', async () => {
  await renderApp();
  await searchRoadBook('moon');
  expect(screen.getByText('No road matches “moon”')).toBeOnTheScreen();
});

test('a Pro user opens any road', async () => {
  await renderApp({ isPro: true });
  await press(/^Bealach na Bà/);
  expect(
    screen.getByRole('button', { name: 'Plan a route on this road' }),
  ).toBeOnTheScreen();
});

test('a road that is popular with cyclists shows the reminder', async () => {
  await renderApp();
  await searchRoadBook('Stelvio');
  await press(/^Stelvio Pass/);
  expect(
    screen.getByText('Popular with cyclists. Give riders room.'),
  ).toBeOnTheScreen();
});

test('an outline is dashed and labelled approximate', async () => {
  await renderApp();
  await press(/^Snaefell/);
  expect(getMapProps().lines).toEqual([
    expect.objectContaining({ isDashed: true }),
  ]);
  expect(screen.getByText('Approximate outline')).toBeOnTheScreen();
});

test('the chart cursor moves a marker on the map', async () => {
  await renderApp();
  await press(/^Snaefell/);
  const { lat, lng, distanceKm } = SNAEFELL.landmarks[5];

  act(() =>
    screen
      .UNSAFE_getAllByType(ProfileChart)
      .at(-1)
      .props.onCursorChange(distanceKm),
  );

  const cursor = getMapProps().markers.find(({ id }) => id === 'cursor');
  expect(cursor.coordinate).toEqual({
    lat: expect.closeTo(lat, 4),
    lng: expect.closeTo(lng, 4),
  });
});

test('a reversed road starts at its other end', async () => {
  await renderApp();
  await press(/^Snaefell/);
  await press(/Reverse the direction/);
  await press('Plan a route on this road');
  expect(
    await screen.findByRole('button', { name: 'Start: Douglas' }),
  ).toBeOnTheScreen();
});

test('a closed road has a badge in the list', async () => {
  await renderWithClosedRoad();
  expect(
    screen.getByRole('button', { name: /^Snaefell.*Closed/ }),
  ).toBeOnTheScreen();
});

test('a closed road can be planned after a warning', async () => {
  await renderWithClosedRoad();
  await press(/^Snaefell/);
  await press('Plan a route on this road');
  await press('Plan anyway');
  expect(
    await screen.findByText('This road is marked as closed'),
  ).toBeOnTheScreen();
});
