import { act, fireEvent, screen } from '@testing-library/react-native';

import { getMapProps, press } from './renderApp';

/** From Plan to Preview. */
export async function generateRoute() {
  await press(/^Generate/);
  await screen.findByRole('button', { name: 'Start recording' });
}

export async function searchAddress(text) {
  const field = await screen.findByLabelText('Town, address or pass');
  fireEvent.changeText(field, text);
  await act(async () => void fireEvent(field, 'submitEditing'));
}

/** Chooses a town that has one search result in the open point picker. */
export async function chooseTown(name) {
  await searchAddress(name);
  await press(name);
}

export async function addPassThroughTowns(...names) {
  for (const name of names) {
    await press('Add a pass-through point');
    await chooseTown(name);
  }
}

export async function tapMap(coordinate) {
  await act(async () => void getMapProps().onPress(coordinate));
}

export async function searchRoadBook(text) {
  await press('Search roads');
  fireEvent.changeText(screen.getByPlaceholderText('Search roads'), text);
}
