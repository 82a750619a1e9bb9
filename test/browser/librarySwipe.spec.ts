import { expect } from '@playwright/test';

import { test } from './appFixture';
import { seedRoutes } from './seedRoutes';

test.beforeEach(async ({ app }) => {
  await seedRoutes(app);
  await app.openMenuEntry('Library');
});

async function swipeRowLeft({ app, page }, distance) {
  const row = app.findControl(/^Over the tops,/);
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  const startX = x + width - 10;
  await page.mouse.move(startX, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(startX - distance, y + height / 2, { steps: 12 });
  // The pause removes the velocity, which would otherwise add to the distance.
  await page.waitForTimeout(300);
  await page.mouse.up();
}

test('a swipe deletes a route and Undo restores it', async ({ app, page }) => {
  await swipeRowLeft({ app, page }, 200);
  await app.expectText('4 of 10');
  await app.press('Undo');
  await app.expectText('5 of 10');
  await expect(app.findControl(/^Over the tops,/)).toBeInViewport({ ratio: 1 });
});

test('a row slides back when its deletion fails', async ({ app, page }) => {
  await app.control(({ adapters }) => {
    adapters.databaseFile.controls.isDiskFull = true;
  });
  await swipeRowLeft({ app, page }, 200);
  await app.expectText('could not be deleted');
  await expect(app.findControl(/^Over the tops,/)).toBeInViewport({ ratio: 1 });
});

test('a short swipe leaves the route in the list, ready to open', async ({
  app,
  page,
}) => {
  await swipeRowLeft({ app, page }, 40);
  await app.press(/^Over the tops,/);
  await app.expectText('Start recording');
});
