import { screen } from '@testing-library/react-native';

import { generateRoute } from '../planningSteps';
import { getMapProps, openMenuEntry, press, renderApp } from '../renderApp';

test('the scenic toggle is off at first', async () => {
  await renderApp();

  await openMenuEntry('Plan');

  expect(screen.getByRole('switch', { name: 'Scenic' })).not.toBeChecked();
});

test('a scenic generation previews a route and a bump count', async () => {
  await renderApp();
  await openMenuEntry('Plan');

  await press('Scenic', 'switch');
  await generateRoute();

  expect(await screen.findByText(/^≥ \d+ speed bump/)).toBeOnTheScreen();
  expect(getMapProps().lines.length).toBeGreaterThan(1);
});
