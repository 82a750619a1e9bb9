import { screen } from '@testing-library/react-native';

import { generateRoute } from '../planningSteps';
import { openMenuEntry, press, renderApp } from '../renderApp';

test('the fourth generation of the day shows the Pro prompt and makes no request', async () => {
  const { adapters } = await renderApp();
  await openMenuEntry('Plan');
  for (let count = 0; count < 3; count++) {
    await generateRoute();
    await press('Back');
  }
  const requestCounts = { ...adapters.network.requestCounts };

  await press('Generate, 0 of 3 left today');

  expect(
    await screen.findByText('You have used today’s 3 free routes'),
  ).toBeOnTheScreen();
  expect(adapters.network.requestCounts).toEqual(requestCounts);
});
