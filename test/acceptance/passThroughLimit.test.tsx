import { screen } from '@testing-library/react-native';

import { addPassThroughTowns } from '../planningSteps';
import { openMenuEntry, press, renderApp } from '../renderApp';

test('a fourth pass-through point shows a free user the Pro prompt', async () => {
  await renderApp();
  await openMenuEntry('Plan');
  await addPassThroughTowns('Peel', 'Ramsey', 'Castletown');

  await press('Add a pass-through point');

  expect(
    await screen.findByText('The free plan allows 3 pass-through points'),
  ).toBeOnTheScreen();
});
