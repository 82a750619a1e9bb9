import { Resvg } from '@resvg/resvg-js';

import { test } from '../appFixture';

const LANDSCAPE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200">
  <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#2f5d9e"/><stop offset=".6" stop-color="#f6c58b"/></linearGradient>
  <rect width="900" height="1200" fill="url(#sky)"/>
  <circle cx="640" cy="480" r="70" fill="#fff1c9"/>
  <path d="M0 640 190 420 380 600 520 500 900 680V1200H0Z" fill="#4c5f7d"/>
  <path d="M0 780Q260 620 500 700T900 690V1200H0Z" fill="#34523f"/>
  <path d="M490 700C300 800 720 860 520 980S260 1130 240 1200H520C520 1110 760 1040 700 920S400 790 505 700Z" fill="#55585e"/>
</svg>`;

const PHOTO = {
  name: 'view.png',
  mimeType: 'image/png',
  buffer: new Resvg(LANDSCAPE_SVG).render().asPng(),
};
const DAMAGED_VIDEO = {
  name: 'clip.mp4',
  mimeType: 'video/mp4',
  buffer: Buffer.from('damaged'),
};

async function loadSamples(app) {
  await app.control(({ loadSampleDrives }) => loadSampleDrives());
}

async function dragSpeedChart(page) {
  const chart = page.getByRole('slider', { name: 'Speed' });
  // Hovering waits until no toast covers the chart.
  await chart.hover();
  const { x, y, width, height } = await chart.boundingBox();
  await page.mouse.move(x + width * 0.2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.5, y + height / 2, { steps: 8 });
  await page.mouse.up();
}

async function pickFile(app, page, choice, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await app.press(choice);
  await (await fileChooser).setFiles(file);
}

test('drives and stats', async ({ app, page }) => {
  await app.openMenuEntry('Drives');
  await app.expectText('No drives yet');
  await app.capture('drives-empty');
  await app.openMenuEntry('Stats');
  await app.capture('stats-empty');

  await loadSamples(app);
  await app.capture('stats-locked');
  await app.control(({ setOwnedPlan }) => setOwnedPlan('annual'));
  await app.press('Previous year');
  await app
    .findControl(/^Distance by month/, 'slider')
    .click({ position: { x: 176, y: 60 } });
  await app.expectText(/^July · /);
  await app.capture('stats');
  await page.mouse.wheel(0, 2000);
  await app.capture('stats-records');

  await app.openMenuEntry('Drives');
  await app.capture('drives');
  await app.control(({ adapters, refreshQueries }) => {
    adapters.databaseFile.controls.isReadFailing = true;
    refreshQueries();
  });
  await app.openMenuEntry('Stats');
  await app.expectText('Your drives could not be read');
  await app.capture('stats-error');
});

test('drive detail and memories', async ({ app, page }) => {
  await loadSamples(app);
  await app.openMenuEntry('Drives');
  await app.press(/^Morning loop/);
  await app.expectText('Top speed');
  await app.capture('drive-detail');
  await dragSpeedChart(page);
  await app.capture('drive-detail-cursor');

  await app.press(/^Add memory at/);
  await app.capture('memory-add');
  await pickFile(app, page, 'From library', PHOTO);
  await dragSpeedChart(page);
  await app.press(/^Add memory at/);
  await pickFile(app, page, 'Record video', DAMAGED_VIDEO);
  await dragSpeedChart(page);
  await app.press(/^Add memory at/);
  await app.control(({ adapters }) => {
    adapters.mediaPicker.controls.isCameraDenied = true;
  });
  await app.press('Take photo');
  await app.capture('memory-denied');
  await app.press('Write note');
  await page
    .getByRole('textbox', { name: 'Note' })
    .fill('Pull in after the bridge for the view.');
  await app.capture('memory-note');
  await app.press('Save note');

  await app.findControl(/^Video, /).scrollIntoViewIfNeeded();
  await app.capture('drive-detail-memories');
  await app.press(/^Photo, /);
  await app.capture('memory-photo');
  await app.press('Next');
  await app.expectText('This file cannot be opened');
  await app.capture('memory-damaged');
  await app.press('Next');
  await app.capture('memory-note-viewer');
  await app.press('Back');
  await app.press('More actions');
  await app.capture('drive-actions');
});

test('long names, miles and failed saves', async ({ app, page }) => {
  await loadSamples(app);
  await app.control(async ({ services, store, refreshQueries }) => {
    store.dispatch({
      type: 'settings/settingsChanged',
      payload: { distUnit: 'mi', speedUnit: 'mph' },
    });
    await services.driveRepository.renameDrive(
      'sample-0',
      'Over the Grossglockner Hochalpenstrasse and back through Heiligenblut with everyone',
    );
    await services.database.run(
      "DELETE FROM track_points WHERE drive_id = 'sample-1'",
    );
    refreshQueries();
  });
  await app.openMenuEntry('Drives');
  await app.capture('drives-miles');
  await app.press(/^Coast road/);
  await app.expectText('No track was recorded');
  await app.capture('drive-detail-no-track');
  await app.press('Back');

  await app.press(/^Over the/);
  await app.expectText('Top speed');
  await app.capture('drive-detail-miles');
  await dragSpeedChart(page);
  await app.press(/^Add memory at/);
  await app.expectText('Take photo');
  await app.control(({ adapters }) => {
    adapters.databaseFile.controls.isDiskFull = true;
  });
  await pickFile(app, page, 'Take photo', PHOTO);
  await app.expectText('Photo not saved yet');
  await app.capture('memory-unsaved');
});
