import { fireEvent, screen } from '@testing-library/react-native';

import { openMenuEntry, press } from '../../../test/renderApp';
import { renderWithDrives } from '../../../test/renderDrives';

const DRIVES = [
  { name: 'High route', distanceM: 214_000, movingS: 14_400 },
  { startedAt: '2026-10-03T10:00:00.000Z', distanceM: 50_000, movingS: 3600 },
  // The local date is 1 January 2025.
  { startedAt: '2024-12-31T23:30:00.000Z', distanceM: 36_000, movingS: 1800 },
];

async function openStats(options) {
  const app = await renderWithDrives({ drives: DRIVES, ...options });
  await openMenuEntry('Stats');
  return app;
}

test('a free user sees lifetime totals and the locked card', async () => {
  await openStats({ isPro: false });

  expect(
    await screen.findByLabelText('Lifetime distance: 300 km'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Drives: 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Driving time: 5:30 h')).toBeOnTheScreen();
  expect(
    screen.getByText('Records and breakdowns are part of Pro'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Longest drive')).toBeNull();
});

test('a personal record opens its drive', async () => {
  await openStats({ isPro: true });

  await press(/Longest drive/);

  expect(
    await screen.findByRole('heading', { name: 'High route' }),
  ).toBeOnTheScreen();
});

test('the chart starts on the busiest month of the latest year, and steps to the next', async () => {
  await openStats({ isPro: true });
  await screen.findByText('September · 1 drive · 214 km · 4 h 00 min');

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(
    screen.getByText('October · 1 drive · 50 km · 1 h 00 min'),
  ).toBeOnTheScreen();
});

test('a drive counts in the year of its own time zone', async () => {
  await openStats({ isPro: true });

  await press('Previous year');

  expect(
    screen.getByRole('adjustable', { name: 'Distance by month in 2025' }),
  ).toBeOnTheScreen();
  expect(
    screen.getByText('January · 1 drive · 36 km · 30 min'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Previous year' })).toBeDisabled();
});

test('each year has a summary', async () => {
  await openStats({ isPro: true });

  expect(await screen.findByText('2 drives · 5 h 00 min')).toBeOnTheScreen();
  expect(screen.getByText('264 km')).toBeOnTheScreen();
});

test('a Pro user without drives is invited to record one', async () => {
  await openStats({ isPro: true, drives: [] });

  expect(
    await screen.findByText('Your records start with your first drive'),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Record a drive' }),
  ).toBeOnTheScreen();
});
