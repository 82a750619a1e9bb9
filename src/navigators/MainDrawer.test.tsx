import { screen } from '@testing-library/react-native';

import { press, renderApp } from '../../test/renderApp';

test('the drawer lists its eight entries in order', async () => {
  await renderApp();

  await press('Open menu');

  const entries = screen.getAllByRole('menuitem', {
    includeHiddenElements: true,
  });
  expect(entries.map((entry) => entry.props.accessibilityLabel)).toEqual([
    'Road Book',
    'Plan',
    'Library',
    'Record',
    'Drives',
    'Stats',
    'Settings',
    'Pro',
  ]);
});
