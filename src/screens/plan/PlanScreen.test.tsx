import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeAdapters } from '../../../dev/fakes/createFakeAdapters';
import {
  addPassThroughTowns,
  chooseTown,
  generateRoute,
  searchAddress,
  tapMap,
} from '../../../test/planningSteps';
import {
  getMapProps,
  openMenuEntry,
  press,
  renderApp,
} from '../../../test/renderApp';

async function renderPlan(options) {
  const app = await renderApp(options);
  await openMenuEntry('Plan');
  return app;
}

const listPassThroughLabels = () =>
  screen
    .getAllByLabelText(/^Pass-through point \d: /)
    .map(({ props }) => props['aria-label']);

describe('points', () => {
  test('an address becomes the start', async () => {
    await renderPlan();
    await press('Start: Current location');
    await chooseTown('Peel');
    expect(
      screen.getByRole('button', { name: 'Start: Peel' }),
    ).toBeOnTheScreen();
  });

  test('a tap on the map sets the point that the user then names', async () => {
    const { store } = await renderPlan();
    await tapMap({ lat: 54.2, lng: -4.5 });
    await press(/Finish here/);
    expect(store.getState().plan.finish).toEqual({ lat: 54.2, lng: -4.5 });
  });

  test('a failed search still offers the map', async () => {
    const { adapters } = await renderPlan();
    adapters.network.failures.geocoder = 'refused';
    await press('Start: Current location');
    await searchAddress('Peel');
    await screen.findByText('Search is unavailable');

    await press(/Choose on the map/);
    await tapMap({ lat: 54.2, lng: -4.5 });

    expect(
      screen.getByRole('button', { name: 'Start: Point on the map' }),
    ).toBeOnTheScreen();
  });

  test('the Android back button closes the point picker', async () => {
    const { adapters } = await renderPlan();
    await press('Start: Current location');
    await act(async () => adapters.system.pressBackButton());
    expect(screen.queryByText('Start from')).toBeNull();
  });

  test('a pass-through point moves up', async () => {
    await renderPlan();
    await addPassThroughTowns('Peel', 'Ramsey');
    await press('Move point 2 up');
    expect(listPassThroughLabels()).toEqual([
      'Pass-through point 1: Ramsey',
      'Pass-through point 2: Peel',
    ]);
  });

  test('a pass-through point is removed', async () => {
    await renderPlan();
    await addPassThroughTowns('Peel', 'Ramsey');
    await press('Remove point 1');
    expect(listPassThroughLabels()).toEqual(['Pass-through point 1: Ramsey']);
  });

  test('a tap on the map cannot add a fourth pass-through point for a free user', async () => {
    const { store } = await renderPlan();
    await addPassThroughTowns('Peel', 'Ramsey', 'Castletown');
    await tapMap({ lat: 54.2, lng: -4.5 });
    await press(/Pass through here/);
    expect(store.getState().plan.via).toHaveLength(3);
  });

  test('with location denied the screen asks for an address or a map point', async () => {
    const adapters = createFakeAdapters();
    adapters.location.controls.access = 'denied';
    await renderPlan({ adapters });
    expect(
      await screen.findByText(/Start from an address or a point on the map/),
    ).toBeOnTheScreen();
  });

  test('the plan is remembered after a relaunch', async () => {
    const { adapters } = await renderPlan();
    await addPassThroughTowns('Peel');
    screen.unmount();

    await renderPlan({ adapters });

    expect(listPassThroughLabels()).toEqual(['Pass-through point 1: Peel']);
  });
});

describe('generation', () => {
  test('fewer bumps shows a free user the Pro prompt', async () => {
    await renderPlan();
    await press('Fewer bumps', 'switch');
    expect(
      await screen.findByText('Fewer bumps is part of Pro'),
    ).toBeOnTheScreen();
  });

  test('a double tap on Generate uses one generation', async () => {
    await renderPlan();
    const button = screen.getByRole('button', { name: /^Generate/ });
    await act(async () =>
      [button, button].forEach((target) => fireEvent.press(target)),
    );
    await press('Back');
    expect(
      screen.getByRole('button', { name: 'Generate, 2 of 3 left today' }),
    ).toBeOnTheScreen();
  });

  test('the form takes no edits during a generation', async () => {
    const { adapters } = await renderPlan();
    adapters.router.route = () => new Promise(() => {});
    await press(/^Generate/);
    expect(
      screen.queryByRole('button', { name: 'Add a pass-through point' }),
    ).toBeNull();
  });

  test('Cancel returns to the form with the count unchanged', async () => {
    const { adapters } = await renderPlan();
    adapters.network.latencyMs = 200;
    await press(/^Generate/);
    await press('Cancel');
    expect(
      screen.getByRole('button', { name: 'Generate, 3 of 3 left today' }),
    ).toBeOnTheScreen();
  });

  test.each([
    ['timeout', 'Needs a connection'],
    ['refused', 'The route service refused the request'],
    ['noRoadNearPoint', 'No road near one of your points'],
    ['noRoute', 'No route joins these points'],
  ])('the router failure %s shows "%s"', async (failure, expectedTitle) => {
    const { adapters } = await renderPlan();
    adapters.network.failures.router = failure;
    await press(/^Generate/);
    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  test('the last route stays reachable from the form', async () => {
    await renderPlan();
    await generateRoute();
    await press('Back');
    await press(/Back to your last route/);
    expect(
      screen.getByRole('button', { name: 'Start recording' }),
    ).toBeOnTheScreen();
  });
});

describe('preview', () => {
  test('the route shows without waiting for bumps', async () => {
    const adapters = createFakeAdapters();
    adapters.bumpSource.near = () => new Promise(() => {});
    await renderPlan({ adapters });
    await generateRoute();
    expect(screen.getByText('Counting speed bumps…')).toBeOnTheScreen();
  });

  test('a failed bump lookup is reported, not counted as zero', async () => {
    const { adapters } = await renderPlan();
    adapters.network.failures.bumpSource = 'refused';
    await generateRoute();
    expect(
      await screen.findByText('Speed bump data unavailable'),
    ).toBeOnTheScreen();
  });

  test('the drive time is presented as an estimate', async () => {
    await renderPlan();
    await generateRoute();
    expect(screen.getByLabelText(/^Est\. drive time: /)).toBeOnTheScreen();
  });

  test('another option replaces the line on the map', async () => {
    await renderPlan();
    await generateRoute();
    const firstLines = getMapProps().lines;
    fireEvent.press(screen.getAllByRole('tab')[1]);
    expect(getMapProps().lines[0]).not.toEqual(firstLines[0]);
  });

  test('the switcher changes the map type', async () => {
    await renderPlan();
    await generateRoute();
    await press('Map type');
    await press(/Satellite/, 'radio');
    await waitFor(() => expect(getMapProps().mapType).toBe('satellite'));
  });
});
