import { screen } from '@testing-library/react-native';

import { press, renderApp } from '../renderApp';

test('planning on the free UK road fills in its start and finish', async () => {
  await renderApp();
  await press(/^Snaefell Mountain Road/);

  await press('Plan a route on this road');

  expect(
    await screen.findByRole('button', { name: 'Start: Ramsey' }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Finish: Douglas' }),
  ).toBeOnTheScreen();
});
