import { act, screen } from '@testing-library/react-native';

import { createDatabase } from 'services/storage/database';

import { buildRoute } from '../../../test/builders/buildRoute';
import { openMenuEntry, press, renderApp } from '../../../test/renderApp';
import { createAdaptersWithRoutes } from '../../../test/renderLibrary';

// Start-up warns that it cannot read the last plan.
beforeAll(() => jest.spyOn(console, 'warn').mockImplementation());

async function launchAfter(changePhone) {
  const adapters = await createAdaptersWithRoutes([buildRoute()]);
  await changePhone(adapters);
  await renderApp({ adapters });
  return adapters;
}

function loseKey({ keyStore }) {
  keyStore.controls.isKeyLost = true;
}

function lockKeyStore({ keyStore }) {
  keyStore.controls.isLocked = true;
}

it('keeps unreadable history when the user cancels its replacement', async () => {
  const { keyStore } = await launchAfter(loseKey);
  await press('Start afresh');
  await press('Cancel');
  keyStore.controls.isKeyLost = false;
  await press('Try again');
  await openMenuEntry('Library');
  expect(await screen.findByText('Valley run')).toBeVisible();
});

it('replaces unreadable history after confirmation', async () => {
  await launchAfter(loseKey);
  await press('Start afresh');
  await press('Delete and start afresh');
  await openMenuEntry('Library');
  expect(
    await screen.findByText('No saved routes yet – plan one'),
  ).toBeVisible();
});

it('does not offer to delete anything while the key store is locked', async () => {
  await launchAfter(lockKeyStore);
  await screen.findByText('Your history could not be opened');
  expect(screen.queryByText('Start afresh')).toBeNull();
});

it('opens the history when the app comes forward after a locked launch', async () => {
  const { keyStore, system } = await launchAfter(lockKeyStore);
  await screen.findByText('Your history could not be opened');
  keyStore.controls.isLocked = false;
  await act(async () => system.returnToForeground());
  await openMenuEntry('Library');
  expect(await screen.findByText('Valley run')).toBeVisible();
});

it('asks for an update, with no offer to delete, when the history is from a newer version', async () => {
  await launchAfter((adapters) =>
    createDatabase(adapters).run('PRAGMA user_version = 1000'),
  );
  await screen.findByText('Update Bendwise to continue');
  expect(screen.queryByText('Start afresh')).toBeNull();
});
