import { test } from '../appFixture';
import { generateRoute } from '../journeySteps';
import { seedRoutes } from '../seedRoutes';

test('large text', async ({ app }) => {
  test.slow();
  await seedRoutes(app);
  await app.control(({ loadSampleDrives }) => loadSampleDrives());
  await app.captureWithLargeText('road-book');
  await app.press(/^Snaefell/);
  await app.captureWithLargeText('road-detail');
  await app.press('Back');

  await app.openMenuEntry('Pro');
  await app.captureWithLargeText('pro');
  await app.control(({ setOwnedPlan }) => setOwnedPlan('lifetime'));
  for (const entry of ['Library', 'Stats', 'Settings', 'Drives']) {
    await app.openMenuEntry(entry);
    await app.captureWithLargeText(entry.toLowerCase());
  }
  await app.press(/^Morning loop/);
  await app.captureWithLargeText('drive-detail');
  await app.press('Back');

  await app.openMenuEntry('Plan');
  await app.captureWithLargeText('plan');
  await generateRoute(app);
  await app.captureWithLargeText('preview');
  for (const action of ['Share link', 'Navigate']) {
    await app.press(action);
    await app.captureWithLargeText(
      action === 'Navigate' ? 'hand-off' : 'route-share',
    );
    await app.press('Close');
  }
  await app.press('Start recording');
  await app.findControl('Pause').waitFor();
  await app.captureWithLargeText('record');
});
