import {
  act,
  cleanup,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';

import { App } from 'App';
import { createAppRuntime } from 'createAppRuntime';
import { storageApi } from 'store/queries/storageApi';

import { createFakeAdapters } from '../dev/fakes/createFakeAdapters';
import { FakeMapView } from '../dev/fakes/FakeMapView';

const stores = [];

afterEach(async () => {
  // Unmounting starts the expiry timers of cached queries, which would keep the test process alive.
  cleanup();
  await act(async () => {
    for (const store of stores.splice(0))
      store.dispatch(storageApi.util.resetApiState());
  });
});

/** Launches the app on a fake phone. Pass the `adapters` of an unmounted app to relaunch it. */
export async function renderApp({
  adapters = createFakeAdapters(),
  isPro = false,
} = {}) {
  if (isPro) await adapters.billing.setOwnedPlan('lifetime');
  const runtime = createAppRuntime(adapters);
  stores.push(runtime.store);
  render(<App {...runtime} />);
  await screen.findAllByRole('button', { includeHiddenElements: true });
  await act(async () => {});
  return { adapters, ...runtime };
}

/** Waits for a control and presses it. */
export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}

export async function openMenuEntry(name) {
  await press('Open menu');
  const entry = screen
    .getAllByLabelText(name, { includeHiddenElements: true })
    .find(({ props }) => props.role === 'menuitem');
  await act(async () => void fireEvent.press(entry));
}

/** What the app passed to the map of the topmost screen that has one. */
export function getMapProps() {
  return screen.UNSAFE_getAllByType(FakeMapView).at(-1).props;
}
