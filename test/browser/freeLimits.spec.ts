import { test } from './appFixture';
import {
  declineProPrompt,
  generateRoute,
  startSimulatedGps,
} from './journeySteps';
import { LIBRARY_ROUTES, seedRoutes } from './seedRoutes';

const TWO_HOURS_MS = 2 * 60 * 60 * 1000;

async function meetFeatureLimits(app) {
  await app.press(/^Bealach na Bà/);
  await app.expectText('This road is part of Pro');
  await app.press('Back');
  await app.openMenuEntry('Settings');
  await app.press('5 s', 'radio');
  await declineProPrompt(app, 'The sampling rate is part of Pro');
  await app.openMenuEntry('Library');
  await app.press(/^Import GPX/);
  await declineProPrompt(app, 'GPX files are part of Pro');
}

async function meetRecordingLimits(app) {
  await app.openMenuEntry('Record');
  await app.press('Start recording');
  await startSimulatedGps(app, 10);
  await app.findControl('Show the whole drive').waitFor();
  for (let count = 0; count < 20; count++) {
    await app.press('Add memory');
    await app.press('Great view');
  }
  await app.press('Add memory');
  await declineProPrompt(app, 'The free plan keeps 20 memories');

  await app.control(
    ({ adapters }, durationMs) => adapters.clock.advance(durationMs),
    TWO_HOURS_MS,
  );
  await declineProPrompt(app, 'The free plan records 2 hours a drive');
  await app.openMenuEntry('Stats');
  await app.expectText('Records and breakdowns are part of Pro');
}

async function meetPlanningLimits(app, page) {
  await app.openMenuEntry('Plan');
  await app.press('Fewer bumps', 'switch');
  await declineProPrompt(app, 'Fewer bumps is part of Pro');
  for (const x of [120, 195, 270, 195]) {
    await page.mouse.click(x, 130);
    await app.press(/Pass through here/);
  }
  await declineProPrompt(app, 'The free plan allows 3 pass-through points');
  for (let count = 0; count < 3; count++) {
    await generateRoute(app);
    await app.press('Back');
  }
  await app.press('Generate, 0 of 3 left today');
  await declineProPrompt(app, 'You have used today’s 3 free routes');
}

test('a free user meets every limit, upgrades and carries on', async ({
  app,
  page,
}) => {
  test.slow();
  await seedRoutes(
    app,
    Array.from({ length: 10 }, (_, index) => ({
      ...LIBRARY_ROUTES[3],
      id: `route-${index}`,
    })),
  );
  await meetFeatureLimits(app);
  await meetRecordingLimits(app);
  await meetPlanningLimits(app, page);
  await app.press(/Back to your last route/);
  await app.press('Save');
  await app.expectText('The free plan keeps 10 routes');

  await app.press('See Pro plans');
  await app.press(/^Continue with Annual/);

  await app.press('Save');
  await app.expectText('Saved to your Library');
  await app.press('Back');
  await app.expectText('3 of 20');
  await generateRoute(app);
});
