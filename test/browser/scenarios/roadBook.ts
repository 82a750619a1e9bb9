import { test } from '../appFixture';

test('road book', async ({ app, page }) => {
  await app.capture('road-book');
  await app.press('The Alps', 'tab');
  await app.capture('road-book-alps');
  await app.press(/^Furka/);
  await app.capture('road-locked');
  await app.press('Back');

  await app.press('Search roads');
  await page.getByRole('searchbox').fill('transfag');
  await app.capture('road-book-search');
  await page.getByRole('searchbox').fill('moon');
  await app.capture('road-book-no-match');
  await app.press('Show all roads');

  await app.press(/^Snaefell/);
  await app.capture('road-detail');
  await app.findControl('Height chart', 'slider').click();
  await app.capture('road-detail-cursor');
  await app.press(/Reverse the direction/);
  await app.capture('road-detail-notes');
  await app.press('Plan a route on this road');
  await app.capture('plan-on-road');
  await app.press(/^Generate/);
  await app.expectText(/speed bumps? ·/);
  await app.capture('preview-on-road');
});

test('closed road in miles', async ({ app, page }) => {
  await app.openMenuEntry('Settings');
  await app.press('Miles', 'radio');
  await app.press('Open the development panel');
  await app.capture('development-panel');
  await app.press('lifetime', 'radio');
  await page.getByRole('searchbox').fill('Grossglockner');
  await app.press(/^Close Grossglockner/, 'switch');
  await app.press('Close');

  await app.findControl(/^Grossglockner/).scrollIntoViewIfNeeded();
  await app.capture('road-book-closed-miles');
  await app.press(/^Grossglockner/);
  await app.capture('road-detail-closed-miles');
  await app.press('Plan a route on this road');
  await app.capture('road-detail-closed-warning');
});
