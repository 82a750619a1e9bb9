import { act, fireEvent, screen } from '@testing-library/react-native';

import { openMenuEntry, press } from '../../../test/renderApp';
import { renderWithDrives } from '../../../test/renderDrives';

test('an empty timeline leads to Record', async () => {
  await renderWithDrives({ drives: [] });
  await openMenuEntry('Drives');
  await screen.findByText('No drives yet');

  await press('Record a drive');

  expect(
    await screen.findByRole('heading', { name: 'Record' }),
  ).toBeOnTheScreen();
});

test('a drive is listed at its own local time, with its figures and memory count', async () => {
  await renderWithDrives({
    drives: [{ startedAt: '2026-07-31T22:30:00.000Z', utcOffsetMinutes: 120 }],
    memories: [{ kind: 'note', text: 'Coffee' }],
  });

  await openMenuEntry('Drives');

  expect(await screen.findByText('August 2026')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', {
      name: 'Sunday morning loop, Sat 1 Aug · 00:30, 62 km, 1 h 24 min, 910 m up, 1 memory',
    }),
  ).toBeOnTheScreen();
});

test('a month shows its whole total before its last page is loaded', async () => {
  await renderWithDrives({
    drives: [
      ...Array(25).fill({ distanceM: 10_000 }),
      { startedAt: '2026-08-02T10:00:00.000Z' },
    ],
  });

  await openMenuEntry('Drives');

  expect(await screen.findByText('25 drives · 250 km')).toBeOnTheScreen();
  expect(screen.getByText('26 drives · 312 km')).toBeOnTheScreen();
});

test('reaching the end of the list loads the next page', async () => {
  await renderWithDrives({ drives: Array(25).fill({}) });
  await openMenuEntry('Drives');
  await screen.findByText('September 2026');
  const countDrives = () =>
    screen.getByTestId('drive-timeline').props.data.filter((row) => 'id' in row)
      .length;
  expect(countDrives()).toBe(20);

  await act(async () =>
    fireEvent(screen.getByTestId('drive-timeline'), 'endReached'),
  );

  expect(countDrives()).toBe(25);
});

test('a failed read is an error that can be retried, not an empty timeline', async () => {
  const { adapters } = await renderWithDrives();
  adapters.databaseFile.controls.isReadFailing = true;
  await openMenuEntry('Drives');
  await screen.findByText('Your drives could not be read');
  adapters.databaseFile.controls.isReadFailing = false;

  await press('Try again');

  expect(await screen.findByText('Sunday morning loop')).toBeOnTheScreen();
});

test('Drives and Stats read no track points', async () => {
  const { services } = await renderWithDrives({ isPro: true });
  await services.database.run('DROP TABLE track_points');

  await openMenuEntry('Drives');
  expect(await screen.findByText('Sunday morning loop')).toBeOnTheScreen();

  await openMenuEntry('Stats');
  expect(await screen.findByText('Longest drive')).toBeOnTheScreen();
});
