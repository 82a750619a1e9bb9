import { test } from '../appFixture';

const setNetwork = (app, changes) =>
  app.control(
    ({ adapters }, values) => void Object.assign(adapters.network, values),
    changes,
  );

async function searchAddress(page, text) {
  await page.getByRole('searchbox').fill(text);
  await page.keyboard.press('Enter');
}

test('plan and preview', async ({ app }) => {
  await app.openMenuEntry('Plan');
  await app.capture('plan');

  await setNetwork(app, { latencyMs: 700 });
  await app.press(/^Generate/);
  await app.capture('plan-generating');
  await setNetwork(app, { latencyMs: 0 });
  await app.expectText(/speed bumps? ·/);
  await app.capture('preview');
  await app.press('Map type');
  await app.capture('preview-map-type');
  await app.press(/Terrain/, 'radio');
  await app.press('Back');

  await setNetwork(app, { failures: { bumpSource: 'refused' } });
  await app.press('Scenic', 'switch');
  await app.press(/^Generate/);
  await app.expectText('Speed bump data unavailable');
  await app.capture('preview-scenic-without-bumps');
  await app.press('Back');

  await setNetwork(app, { isOffline: true });
  await app.press(/^Generate/);
  await app.expectText('Needs a connection');
  await app.capture('plan-offline');
});

test('plan points', async ({ app, page }) => {
  await app.control(
    ({ adapters }) => void (adapters.location.controls.access = 'denied'),
  );
  await app.openMenuEntry('Plan');
  await app.expectText('Location is off');
  await app.capture('plan-location-denied');

  await app.press(/^Start: /);
  await searchAddress(page, 'Atlantis');
  await app.expectText(/Nothing found/);
  await app.capture('plan-search-empty');
  await searchAddress(page, 'Douglas');
  await app.capture('plan-search-results');
  await app.press(/Douglas.*Isle of Man/);

  for (const town of ['Peel', 'Ramsey']) {
    await app.press('Add a pass-through point');
    await searchAddress(page, town);
    await app.press(new RegExp(`${town}.*Isle of Man`));
  }
  await app.press('Add a pass-through point');
  await app.press(/Choose on the map/);
  await app.capture('plan-placing-point');
  await page.mouse.click(200, 380);
  await app.press(/Set finish/);
  await searchAddress(page, 'Castletown');
  await app.press(/Castletown.*Isle of Man/);
  await app.capture('plan-points');

  await app.press('Add a pass-through point');
  await app.capture('plan-pro-prompt');
  await app.press('Not now');
  await app.press('Any direction');
  await app.capture('plan-direction');
  await app.press('Close');

  await app.press(/^Generate/);
  await app.expectText(/The direct route is longer/);
  await app.capture('preview-direct-route');
});
