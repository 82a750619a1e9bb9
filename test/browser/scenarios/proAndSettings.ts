import { test } from '../appFixture';

const setBilling = (app, changes) =>
  app.control(
    ({ adapters }, values) =>
      void Object.assign(adapters.billing.controls, values),
    changes,
  );

test('pro', async ({ app }) => {
  await setBilling(app, { isUnreachable: true, latencyMs: 4000 });
  await app.openMenuEntry('Pro');
  await app.capture('pro-loading');
  await app.expectText('The store is unavailable');
  await app.capture('pro-store-unavailable');

  await setBilling(app, { isUnreachable: false, latencyMs: 0 });
  await app.press('Try again');
  await app.capture('pro');
  await app.press('Restore purchase');
  await app.capture('pro-nothing-to-restore');

  await setBilling(app, { purchaseOutcome: 'failed', latencyMs: 4000 });
  await app.press(/^Continue with Annual/);
  await app.capture('pro-purchasing');
  await app.expectText('The purchase did not go through');
  await app.capture('pro-failed');

  await setBilling(app, { purchaseOutcome: 'pending', latencyMs: 0 });
  await app.press(/^Continue with Annual/);
  await app.capture('pro-pending');
  await setBilling(app, { purchaseOutcome: 'purchased' });
  await app.press(/^Continue with Annual/);
  await app.capture('pro-active');
});

test('settings', async ({ app }) => {
  await app.openMenuEntry('Settings');
  await app.capture('settings');
  await app.findText('Type and icons').scrollIntoViewIfNeeded();
  await app.capture('settings-about');
  await app.press(/Erase all data/);
  await app.capture('settings-reset');
});
