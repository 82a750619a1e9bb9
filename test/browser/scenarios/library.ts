import { encodeRouteLink, toSharedRoute } from 'domain/sharing/routeLink';

import { test } from '../appFixture';
import { LIBRARY_ROUTES, seedRoutes } from '../seedRoutes';

const LINK_URL = `bendwise://r#${encodeRouteLink(toSharedRoute(LIBRARY_ROUTES[0]))}`;

function emitUrl(app, url) {
  return app.control(
    ({ adapters }, incomingUrl) => adapters.links.emitUrl(incomingUrl),
    url,
  );
}

test('library without routes', async ({ app }) => {
  await app.openMenuEntry('Library');
  await app.expectText('No saved routes yet');
  await app.capture('library-empty');
  await app.press('Paste link');
  await app.capture('library-paste-link');
});

test('library', async ({ app, page }) => {
  await seedRoutes(app);
  await app.openMenuEntry('Library');
  await app.capture('library');
  await app.press('More actions for Over the tops');
  await app.capture('library-menu');
  await app.press('Delete');
  await app.capture('library-undo');
  await app.press('Undo');
  await page
    .getByRole('searchbox', { name: 'Search your routes' })
    .fill('stelvio');
  await app.capture('library-no-match');
});

test('library in miles with Pro', async ({ app }) => {
  await seedRoutes(app);
  await app.control(({ setOwnedPlan }) => setOwnedPlan('lifetime'));
  await app.openMenuEntry('Settings');
  await app.press(/^mi(les)?$/i, 'radio');
  await app.openMenuEntry('Library');
  await app.capture('library-miles');
});

test('library that fails to load', async ({ app }) => {
  await app.openMenuEntry('Library');
  await app.control(({ adapters, refreshQueries }) => {
    adapters.databaseFile.controls.isReadFailing = true;
    refreshQueries();
  });
  await app.expectText('Your Library could not be opened');
  await app.capture('library-error');
});

test('route detail', async ({ app }) => {
  await seedRoutes(app);
  await app.openMenuEntry('Library');
  await app.press(/^Sunday morning loop,/);
  await app.capture('route-detail');
  await app.press('Share link');
  await app.capture('route-share');
  await app.press('Close');
  await app.press('Rename route');
  await app.capture('route-rename');
  await app.press('Close');
  await app.press('Back');
  await app.press(/^Großglockner/);
  await app.capture('route-detail-long-name');
});

test('shared route', async ({ app }) => {
  await emitUrl(app, LINK_URL.slice(0, -4));
  await app.capture('shared-route-damaged');
  await emitUrl(app, LINK_URL);
  await app.capture('shared-route');
  await app.press('Save to Library');
  await app.capture('shared-route-saved');
});

test('shared route at the free limit', async ({ app }) => {
  await seedRoutes(
    app,
    Array.from({ length: 10 }, (_, index) => ({
      ...LIBRARY_ROUTES[3],
      id: `route-${index}`,
    })),
  );
  await emitUrl(app, LINK_URL);
  await app.press('Save to Library');
  await app.capture('shared-route-limit');
});

test.describe(() => {
  test.use({ expectedMessage: /Reading the last plan failed/ });

  test('unreadable history', async ({ app, page }) => {
    await seedRoutes(app);
    await page.evaluate(() => localStorage.clear());
    await page.reload();
    await app.expectText('Your history can’t be read');
    await app.capture('history-unreadable');
    await app.press('Start afresh');
    await app.capture('history-replace');
  });
});
