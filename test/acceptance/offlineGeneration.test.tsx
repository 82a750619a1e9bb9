import { screen } from '@testing-library/react-native';

import { buildRoute } from '../builders/buildRoute';
import { openMenuEntry, press, renderApp } from '../renderApp';
import { createAdaptersWithRoutes } from '../renderLibrary';

it('needs a connection to generate, and still opens the Library and its routes', async () => {
  const adapters = await createAdaptersWithRoutes([buildRoute()]);
  adapters.network.isOffline = true;
  await renderApp({ adapters });

  await openMenuEntry('Plan');
  await press(/^Generate/);
  expect(await screen.findByText('Needs a connection')).toBeVisible();

  await openMenuEntry('Library');
  await press(/^Valley run,/);
  expect(
    await screen.findByRole('button', { name: 'Start recording' }),
  ).toBeVisible();
});
