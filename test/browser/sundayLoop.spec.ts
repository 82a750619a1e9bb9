import { expect } from '@playwright/test';

import { test } from './appFixture';
import {
  generateRoute,
  startSimulatedGps,
  stopRecording,
} from './journeySteps';

test('a Sunday loop goes from a plan to a finished drive with memories', async ({
  app,
  page,
}) => {
  await app.openMenuEntry('Plan');
  await app.press('Scenic', 'switch');
  await generateRoute(app);
  await app.expectText(/^≥ \d+ speed bump/);
  await app.press('Save');
  await app.expectText('Saved to your Library');

  await app.press('Start recording');
  await startSimulatedGps(app, 60);
  await app.expectText(/km to go/);
  await app.press('Add memory');
  await app.press('Write note');
  await page
    .getByRole('textbox', { name: 'Note' })
    .fill('Coffee with a sea view');
  await app.press('Save note');

  await app.press('Add memory');
  const fileChooser = page.waitForEvent('filechooser');
  await app.press('Take photo');
  await (await fileChooser).setFiles('assets/icon.png');
  await app.expectText('Photo pinned to your drive');

  await expect(app.findText('You have arrived')).toBeVisible({
    timeout: 120_000,
  });
  await stopRecording(app);

  // A reload is a relaunch: everything must come back from storage.
  await app.launch();
  await app.openMenuEntry('Drives');
  await app.press(/^Very twisty loop/);
  await expect(
    page.getByLabel(/^Distance: (5\d|6\d)(\.\d)? km$/).last(),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^(Note|Photo) at / }),
  ).toHaveCount(2);
  await app.press(/^Note, /);
  await app.expectText('Coffee with a sea view');
});
