import { act } from '@testing-library/react-native';

import { createFakeAdapters } from '../dev/fakes/createFakeAdapters';
import { createFakeClock } from '../dev/fakes/fakeClock';
import { START_MS } from './builders/buildFixes';

/** A phone whose clock stands at START_MS, the origin of the fix builders. */
export function createRecordingAdapters() {
  return createFakeAdapters({ clock: createFakeClock(() => START_MS) });
}

/** Delivers `fixes` as one batch at the time of the last. */
export function deliverFixes({ clock, location }, fixes) {
  clock.advance(fixes.at(-1).t - clock.getTime());
  return act(() => location.deliverFixes(fixes));
}
