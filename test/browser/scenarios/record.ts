import { offsetCoordinate } from 'domain/geometry/geodesy';
import { resampleLine } from 'domain/geometry/line';

import { buildRoadLine } from '../../builders/buildRoadLine';
import { buildRoute } from '../../builders/buildRoute';
import { test } from '../appFixture';

const LINE = buildRoadLine(60, 3);
const POSITIONS = resampleLine(LINE, 19);
const ROUTE = buildRoute({
  segments: [LINE],
  name: 'Round the island by the coast road and the mountain',
});

/** Delivers one fix a second, and runs the clock to the last. */
function driveThrough(app, positions) {
  return app.control(({ adapters: { clock, location } }, fixPositions) => {
    const startMs = clock.getTime();
    clock.advance(fixPositions.length * 1000);
    return location.deliverFixes(
      fixPositions.map((position, index) => ({
        ...position,
        t: startMs + (index + 1) * 1000,
        altM: 312,
        speedMs: 19,
        accM: 5,
      })),
    );
  }, positions);
}

function setLocationControls(app, controls) {
  return app.control(({ adapters }, values) => {
    Object.assign(adapters.location.controls, values);
    adapters.system.returnToForeground();
  }, controls);
}

test('record: before the start', async ({ app }) => {
  await setLocationControls(app, { access: 'undetermined' });
  await app.openMenuEntry('Record');
  await app.capture('record-first-use');
  await setLocationControls(app, {
    access: 'granted',
    backgroundPermission: 'denied',
  });
  await app.capture('record-background-denied');
  await setLocationControls(app, { access: 'approximate' });
  await app.capture('record-approximate');
  await setLocationControls(app, { access: 'denied' });
  await app.capture('record-denied');
  await setLocationControls(app, { access: 'servicesOff' });
  await app.capture('record-services-off');
  await setLocationControls(app, {
    access: 'granted',
    backgroundPermission: 'granted',
  });
  await app.control(
    ({ store }, route) =>
      store.dispatch({ type: 'recording/plannedRouteChosen', payload: route }),
    ROUTE,
  );
  await app.capture('record-route-chosen');
});

test('record: following a route', async ({ app }) => {
  await app.openMenuEntry('Record');
  await app.control(
    ({ services }, route) => services.recorder.start(route),
    ROUTE,
  );
  await app.capture('record-searching');
  await driveThrough(app, POSITIONS.slice(0, 1390));
  await app.capture('record');
  await driveThrough(
    app,
    Array.from({ length: 25 }, (_, index) =>
      offsetCoordinate(POSITIONS[1389], 60, (index + 1) * 19),
    ),
  );
  await app.capture('record-off-route');
  await app.press('Show the whole drive');
  await app.press('Pause');
  await app.capture('record-paused');
  await app.press('Stop');
  await app.capture('record-stop');
  await app.press('Keep going');
  await app.press('Resume');
  await app.expectText('Recording');
  await app.openMenuEntry('Library');
  await app.capture('record-bar');
  await driveThrough(app, POSITIONS.slice(1400, 1500));
  await app.press(/^Return to recording/);
  await app.expectText('30.9 km to go');
  await app.press('Stop');
  await app.press('Stop and save');
  await app.expectText('Top speed');
});

test.describe(() => {
  test.use({ expectedMessage: /^Storing \d+ fixes failed/ });

  test('record: failures and saving', async ({ app }) => {
    const setDiskFull = (isDiskFull) =>
      app.control(({ adapters }, value) => {
        adapters.databaseFile.controls.isDiskFull = value;
      }, isDiskFull);

    await app.openMenuEntry('Record');
    await app.press('Start recording');
    await app.expectText('Recording');
    await driveThrough(app, POSITIONS.slice(0, 300));
    await setDiskFull(true);
    await driveThrough(app, POSITIONS.slice(300, 305));
    await app.expectText('Your drive is not being saved');
    await app.capture('record-write-failing');
    await setDiskFull(false);
    await setLocationControls(app, { access: 'servicesOff' });
    await app.expectText('Location is switched off');
    await app.capture('record-services-off-mid-drive');
    await setLocationControls(app, { access: 'granted' });
    await app.control(({ services }) => {
      services.recorder.finish = () => new Promise(() => {});
    });
    await app.press('Stop');
    await app.press('Stop and save');
    await app.expectText('Saving…');
    await app.capture('record-saving');
  });
});

test('record: recovery and the limit', async ({ app }) => {
  await app.control(({ services }) =>
    services.preferences.save('settings', { distUnit: 'mi', speedUnit: 'mph' }),
  );
  await app.openMenuEntry('Record');
  await app.press('Start recording');
  await app.expectText('Recording');
  await driveThrough(app, POSITIONS.slice(0, 3000));
  await app.capture('record-without-route');
  await app.launch();
  await app.expectText('Your recording was interrupted');
  await app.capture('record-recovery');
  await app.control(({ adapters }) => adapters.clock.advance(3_100_000));
  await app.press('Resume');
  await app.findControl('Pause').waitFor();
  await app.control(({ adapters }) => adapters.clock.advance(3_800_000));
  await app.expectText('No GPS signal');
  await app.capture('record-no-signal');
  await app.control(({ adapters }) => adapters.clock.advance(600_000));
  await app.expectText(/The free plan records/);
  await app.capture('record-limit');
});
