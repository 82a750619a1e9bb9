import { expect } from '@playwright/test';
import { existsSync } from 'node:fs';

import { startRouterServer } from '../../dev/router/startRouterServer';
import { test } from './appFixture';
import { generateRoute } from './journeySteps';

const EXTRACT_PATH = '../shared/data/networks/isle-of-man.osm.pbf';

let server;

test.skip(!existsSync(EXTRACT_PATH), `${EXTRACT_PATH} is absent`);
test.beforeAll(async () => (server = await startRouterServer(EXTRACT_PATH)));
test.afterAll(() => server.close());
test.beforeEach(({ app }) =>
  app.control(
    ({ connectRouter }, baseUrl) => connectRouter(baseUrl),
    server.baseUrl,
  ),
);

// Valhalla answers a waypoint that it cannot reach with status 400, which the browser logs.
test.use({ expectedMessage: /status of 400/ });

test('a 60 km loop on real roads is within 15% of its target', async ({
  app,
  page,
}) => {
  await app.openMenuEntry('Plan');
  await generateRoute(app);
  await expect(page.getByLabel(/^Distance: (5[1-9]|6\d) km$/)).toBeVisible();
});

test('a route planned on the Snaefell Mountain Road is as long as the road', async ({
  app,
  page,
}) => {
  await app.press(/^Snaefell/);
  await app.press('Plan a route on this road');
  await generateRoute(app);
  await expect(page.getByLabel(/^Distance: 2[12] km$/)).toBeVisible();
});
