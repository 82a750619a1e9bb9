import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { test } from './appFixture';
import { pickGpxFile, TOUR_GPX } from './gpxFiles';
import {
  setPanelOptions,
  startSimulatedGps,
  stopRecording,
} from './journeySteps';

test('a tour from a GPX file is driven and exported with no connection', async ({
  app,
  page,
  context,
}) => {
  await setPanelOptions(
    app,
    ['lifetime', 'radio'],
    ['Offline', 'switch'],
    ['Store unreachable', 'switch'],
  );
  await context.setOffline(true);

  await app.openMenuEntry('Plan');
  await app.press('Generate');
  await app.expectText('Needs a connection');

  await app.openMenuEntry('Library');
  await pickGpxFile({ app, page }, 'Alpine tour.gpx', TOUR_GPX);
  await app.press('Save 4 routes');
  await app.press(/^Day 1: Chur to Bormio,/);

  await app.press('Start recording');
  await startSimulatedGps(app, 60);
  await app.expectText(/km to go/);
  await stopRecording(app);

  await app.press('More actions');
  const download = page.waitForEvent('download');
  await app.press(/^Export GPX/);
  expect(readFileSync(await (await download).path(), 'utf8')).toMatch(
    /<name>Day 1: Chur to Bormio<\/name>[^]*<trkpt /,
  );

  await app.press('Back');
  await app.openMenuEntry('Stats');
  await app.expectText('Longest drive');
});
