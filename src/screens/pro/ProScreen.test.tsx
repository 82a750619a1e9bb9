import { act, screen } from '@testing-library/react-native';

import { createUnavailableBilling } from 'services/adapters/unavailableBilling';

import { createFakeAdapters } from '../../../dev/fakes/createFakeAdapters';
import { addPassThroughTowns } from '../../../test/planningSteps';
import { openMenuEntry, press, renderApp } from '../../../test/renderApp';

async function renderPro(options) {
  const app = await renderApp(options);
  await openMenuEntry('Pro');
  return app;
}

test('the plans show the prices that the store gives', async () => {
  await renderPro();
  expect(
    await screen.findByRole('radio', { name: /£59\.99/ }),
  ).toHaveTextContent(/Lifetime/);
});

test('a subscription shows its renewal date', async () => {
  await renderPro();
  await press(/^Continue with Annual/);
  expect(
    await screen.findByText(/^Renews on \d+ \w+ \d{4}$/),
  ).toBeOnTheScreen();
});

test.each([
  ['failed', 'The purchase did not go through'],
  ['pending', 'Your purchase is pending'],
])('a %s purchase shows "%s"', async (outcome, expectedTitle) => {
  const { adapters } = await renderPro();
  adapters.billing.controls.purchaseOutcome = outcome;
  await press(/^Continue with Annual/);
  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('a purchase approved later starts Pro on return to the foreground', async () => {
  const { adapters } = await renderPro();
  await adapters.billing.setOwnedPlan('annual');
  await act(async () => adapters.system.returnToForeground());
  expect(await screen.findByText('Annual plan')).toBeOnTheScreen();
});

test('restoring without a purchase says so', async () => {
  await renderPro();
  await press('Restore purchase');
  expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
});

test('the release billing adapter shows the store as unavailable', async () => {
  await renderPro({
    adapters: { ...createFakeAdapters(), billing: createUnavailableBilling() },
  });
  expect(await screen.findByText('The store is unavailable')).toBeOnTheScreen();
});

test('a purchase from a prompt returns to the work in progress', async () => {
  await renderApp();
  await openMenuEntry('Plan');
  await addPassThroughTowns('Peel', 'Ramsey', 'Castletown');
  await press('Add a pass-through point');

  await press('See Pro plans');
  await press(/^Continue with Annual/);

  expect(await screen.findByText('3 of 20')).toBeOnTheScreen();
});

test('a subscriber can move to the lifetime plan', async () => {
  await renderPro();
  await press(/^Continue with Annual/);
  await press(/^Continue with Lifetime/);
  expect(await screen.findByText('Lifetime plan')).toBeOnTheScreen();
});
