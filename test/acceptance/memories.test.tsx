import { fireEvent, screen } from '@testing-library/react-native';

import { measureDistanceM } from 'domain/geometry/geodesy';
import { TIER_LIMITS } from 'domain/tiers/limits';

import { buildFix, buildSteadyFixes } from '../builders/buildFixes';
import { createRecordingAdapters, deliverFixes } from '../recordingDriver';
import { getMapProps, openMenuEntry, press, renderApp } from '../renderApp';

/** Taps "Add memory" 1.2 km into a recording, and types a note without saving it. */
async function startNoteMidDrive() {
  const adapters = createRecordingAdapters();
  await renderApp({ adapters });
  await openMenuEntry('Record');
  await press('Start recording');
  await deliverFixes(adapters, buildSteadyFixes(0, 60));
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
  await deliverFixes(adapters, buildSteadyFixes(61, 90));
  await press('Save note');
  await deliverFixes(adapters, buildSteadyFixes(91, 150));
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
  await deliverFixes(adapters, buildSteadyFixes(limitS + 1, limitS + 2));
  await press('Not now');

  await press('Save note');

  await openRecordedDrive();
  expect(measurePinErrorM()).toBeLessThan(1);
});
