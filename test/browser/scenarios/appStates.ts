import { test } from '../appFixture';

test('lists that are loading', async ({ app }) => {
  await app.control(
    ({ services }) =>
      void services.database.runTransaction(() => new Promise(() => {})),
  );
  for (const entry of ['Library', 'Drives', 'Stats']) {
    await app.openMenuEntry(entry);
    await app.capture(`${entry.toLowerCase()}-loading`);
  }
});

test('drives that fail to load', async ({ app }) => {
  // The reads of start-up end first.
  await app.openMenuEntry('Library');
  await app.expectText('No saved routes yet');
  await app.control(
    ({ adapters }) =>
      void (adapters.databaseFile.controls.isReadFailing = true),
  );
  await app.openMenuEntry('Drives');
  await app.expectText('Your drives could not be read');
  await app.capture('drives-error');
});

test.describe(() => {
  test.use({ expectedMessage: /Simulated failure/ });

  test('a screen that crashes', async ({ app, page }) => {
    await app.control(({ adapters }) => {
      adapters.roadCatalog.getRoads = () => {
        throw new Error('Simulated failure');
      };
    });
    await page.addStyleTag({ content: 'body > :not(#root) { display: none }' });
    await app.press(/^Snaefell/);
    await app.expectText('Something went wrong');
    await app.capture('crash');
  });

  test('a failed start', async ({ app, page }) => {
    await page.addInitScript(() => {
      const getItem = localStorage.getItem.bind(localStorage);
      Storage.prototype.getItem = (key) => {
        if (key === 'settings') throw new Error('Simulated failure');
        return getItem(key);
      };
    });
    await page.reload();
    await app.expectText('Bendwise could not start');
    await app.capture('start-failed');
  });
});
