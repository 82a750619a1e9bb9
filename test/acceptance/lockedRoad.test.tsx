import { screen } from '@testing-library/react-native';

import { searchRoadBook } from '../planningSteps';
import { press, renderApp } from '../renderApp';

test('a locked Alps road shows only its name and the Pro prompt', async () => {
  await renderApp();
  await searchRoadBook('Alps');

  await press(/^Furka Pass.*Locked$/);

  expect(
    screen.getAllByText(/\w/).map((text) => [text.props.children].flat()[0]),
  ).toEqual([
    'Furka Pass',
    'This road is part of Pro',
    expect.stringContaining('One road in each pack is free'),
    'See Pro plans',
  ]);
});
