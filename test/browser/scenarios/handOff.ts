import { buildRoadLine } from '../../builders/buildRoadLine';
import { buildRoute } from '../../builders/buildRoute';
import { test } from '../appFixture';
import { seedRoutes } from '../seedRoutes';

async function openNavigateSheet(app, routeFields) {
  await seedRoutes(app, [buildRoute(routeFields)]);
  await app.openMenuEntry('Library');
  await app.press(/^Valley run,/);
  await app.press('Navigate');
}

test('hand-off in legs', async ({ app }) => {
  await openNavigateSheet(app, {
    segments: [buildRoadLine(82)],
    finish: null,
    avoidMotorways: true,
    avoidTolls: true,
  });
  await app.capture('hand-off-legs');
  await app.press('Open leg 1 in Google Maps');
  await app.expectText('Opened');
  await app.control(({ adapters }) => adapters.system.returnToForeground());
  await app.expectText('Leg 2 of 3');
  await app.capture('hand-off-next-leg');
  await app.press('Waze', 'radio');
  await app.capture('hand-off-start-only');
});

test('hand-off of a short route that fails to open', async ({ app }) => {
  await openNavigateSheet(app, { segments: [buildRoadLine(24)] });
  await app.capture('hand-off-one-leg');
  await app.control(({ adapters }) => {
    adapters.links.controls.isFailing = true;
  });
  await app.press('Open in Google Maps');
  await app.expectText('Google Maps could not be opened');
  await app.capture('hand-off-failed');
});

test('hand-off of a tour with a gap, in miles', async ({ app }) => {
  await app.control(({ store }) =>
    store.dispatch({
      type: 'settings/settingsChanged',
      payload: { distUnit: 'mi' },
    }),
  );
  const line = buildRoadLine(480);
  await openNavigateSheet(app, {
    segments: [line.slice(0, 8000), line.slice(9000)],
  });
  await app.capture('hand-off-tour');
});
