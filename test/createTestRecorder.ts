import type { LocationFix } from 'domain/recording/locationFix';
import { createI18n } from 'i18n/createI18n';
import type { Database } from 'services/interfaces/database';
import { createRecorder } from 'services/recording/recorder';
import { createPreferences } from 'services/storage/preferences';

import { createFakeClock } from '../dev/fakes/fakeClock';
import { createFakeKeyValueStore } from '../dev/fakes/fakeKeyValueStore';
import { createFakeLocation } from '../dev/fakes/fakeLocation';
import { createFakeRecordingDisplay } from '../dev/fakes/fakeRecordingDisplay';
import { START_MS } from './builders/buildFixes';

/** The app's recorder on `database`, with a stopped clock and stand-ins for the phone. */
export function createTestRecorder(database: Database, startMs = START_MS) {
  const clock = createFakeClock(() => startMs);
  const location = createFakeLocation();
  const recordingDisplay = createFakeRecordingDisplay();
  const preferences = createPreferences(createFakeKeyValueStore(), null);
  const i18n = createI18n();
  let driveCount = 0;

  /** A new process: only storage and the phone's state carry over. */
  function launch(launchDatabase = database) {
    const recorder = createRecorder({
      database: launchDatabase,
      location,
      recordingDisplay,
      preferences,
      clock,
      i18n,
      generateId: () => `drive-${++driveCount}`,
    });
    recorder.defineLocationTask();
    return recorder;
  }

  function advanceTo(timeMs: number) {
    clock.advance(Math.max(0, timeMs - clock.getTime()));
  }

  return {
    recorder: launch(),
    launch,
    clock,
    location,
    recordingDisplay,
    preferences,
    advanceTo,
    /** Delivers each fix on its own, at its own time. */
    async deliverEach(fixes: LocationFix[]) {
      for (const fix of fixes) {
        advanceTo(fix.t);
        await location.deliverFixes([fix]);
      }
    },
    setTier: (tier: 'free' | 'pro') =>
      preferences.save('entitlement', {
        tier,
        plan: tier === 'pro' ? 'lifetime' : undefined,
        lastVerifiedAt: new Date(clock.getTime()).toISOString(),
      }),
  };
}
