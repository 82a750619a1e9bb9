import { act, fireEvent, screen } from '@testing-library/react-native';

import { measureDistanceM } from 'domain/geometry/geodesy';
import { TIER_LIMITS } from 'domain/tiers/limits';

import { createFakeAdapters } from '../../dev/fakes/createFakeAdapters';
import { createFakeClock } from '../../dev/fakes/fakeClock';
import { buildFix, buildSteadyFixes, START_MS } from '../builders/buildFixes';
import { getMapProps, openMenuEntry, press, renderApp } from '../renderApp';

/** Drives north at 20 m/s. */
async function driveBetween(adapters, fromS, toS) {
  adapters.clock.advance(START_MS + toS * 1000 - adapters.clock.getTime());
  await act(() => adapters.location.deliverFixes(buildSteadyFixes(fromS, toS)));
}

/** Taps "Add memory" 1.2 km into a recording, and types a note without saving it. */
async function startNoteMidDrive() {
  const adapters = createFakeAdapters({
    clock: createFakeClock(() => START_MS),
  });
  await renderApp({ adapters });
  await openMenuEntry('Record');
  await press('Start recording');
  await driveBetween(adapters, 0, 60);
  await press('Add memory');
  await press('Write note');
  fireEvent.changeText(
    screen.getByLabelText('Note'),
    'Coffee stop with a sea view',
  );
  return adapters;
}

async function openRecordedDrive() {
  await openMenuEntry('Drives');
  await press(/, 1 memory$/);
  await screen.findByText('Coffee stop with a sea view');
}

function measurePinErrorM() {
  const pin = getMapProps().markers.find(
    ({ label }) => label === 'Note at 1.2 km',
  );
  return measureDistanceM(pin.coordinate, buildFix(60, 1200));
}

test('a note added mid-drive is pinned where the button was tapped, not where it was saved', async () => {
  const adapters = await startNoteMidDrive();
  await driveBetween(adapters, 61, 90);
  await press('Save note');
  await driveBetween(adapters, 91, 150);
  await press('Stop');
  await press('Stop and save');
  await screen.findByText('Top speed');
  await press('Back');

  await openRecordedDrive();

  expect(measurePinErrorM()).toBeLessThan(1);
});

test('a note that is being written when the free recording stops is still saved to its drive', async () => {
  const adapters = await startNoteMidDrive();
  const limitS = TIER_LIMITS.free.recordingSeconds;
  await driveBetween(adapters, limitS + 1, limitS + 2);
  await press('Not now');

  await press('Save note');

  await openRecordedDrive();
  expect(measurePinErrorM()).toBeLessThan(1);
});
