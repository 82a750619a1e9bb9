import { expect } from '@playwright/test';

import {
  buildGpx,
  buildPoints,
  buildTrk,
  NORTHWARD_POSITIONS,
} from '../../builders/buildGpx';
import { test } from '../appFixture';
import { buildRoadTrk, pickGpxFile, TOUR_GPX } from '../gpxFiles';

async function openLibraryAsPro(app) {
  await app.control(({ setOwnedPlan }) => setOwnedPlan('lifetime'));
  await app.openMenuEntry('Library');
}

test('GPX import and export', async ({ app, page }) => {
  await openLibraryAsPro(app);
  await pickGpxFile({ app, page }, 'Alpine tour 2026.gpx', TOUR_GPX);
  await app.press(/^Wet weather shortcut/, 'checkbox');
  await app.findText('4 routes found').scrollIntoViewIfNeeded();
  await app.capture('gpx-import-list');
  await app.press('Save 3 routes');
  await app.expectText('3 saved routes');
  await app.capture('gpx-import-saved');

  await pickGpxFile(
    { app, page },
    'Sunday.gpx',
    buildGpx(buildRoadTrk('Over the passes', 120, 2)),
  );
  await app.expectText('From a GPX file');
  await app.capture('gpx-import-preview');
  await app.press('Export GPX');
  await app.capture('gpx-export');
  const download = page.waitForEvent('download');
  await app.press(/^As a track/);
  expect((await download).suggestedFilename()).toBe('Over the passes.gpx');
});

test('GPX import in progress or refused', async ({ app, page }) => {
  await openLibraryAsPro(app);
  await pickGpxFile(
    { app, page },
    'Fuel stops.gpx',
    buildGpx(buildPoints('wpt', NORTHWARD_POSITIONS)),
  );
  await app.expectText('This file has only waypoints');
  await app.capture('gpx-import-waypoints');

  const invalidGpx = buildGpx(buildTrk({ segments: [[[465.1, 10.4]]] }));
  await pickGpxFile(
    { app, page },
    'Großglockner and the Nockalmstraße (final).gpx',
    invalidGpx,
    'Choose another file',
  );
  await app.expectText('This file has an invalid position');
  await app.capture('gpx-import-invalid');

  await app.control(({ adapters }) => {
    adapters.gpxFiles.readBytes = () => new Promise(() => {});
  });
  await pickGpxFile(
    { app, page },
    'Alpine tour 2026.gpx',
    TOUR_GPX,
    'Choose another file',
  );
  await app.expectText('Reading the file');
  await app.capture('gpx-import-reading');
});

test('GPX opened by a free user', async ({ app }) => {
  await app.control(({ adapters }) =>
    adapters.links.emitUrl('content://example/item/1'),
  );
  await app.expectText('GPX files are part of Pro');
  await app.capture('gpx-import-locked');
});
