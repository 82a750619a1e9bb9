import pLimit from 'p-limit';

import type { LocationFix } from 'domain/recording/locationFix';
import { getRecordingLimitMs } from 'domain/recording/recordingLimit';
import type { Route } from 'domain/routes/route';
import type { SampleInterval } from 'domain/settings/settings';
import { resolveTier } from 'domain/tiers/entitlement';
import { resolveSampleInterval } from 'domain/tiers/limits';
import { createRecordingRepository } from 'services/storage/recordingRepository';

import { createActiveDrive } from './createActiveDrive';
import { createLockScreenPresenter } from './lockScreenPresenter';
import type {
  Recorder,
  RecorderDependencies,
  RecorderEvent,
} from './recorderTypes';
import {
  createRecordingSession,
  type RecordingSession,
} from './recordingSession';

export function createRecorder(dependencies: RecorderDependencies): Recorder {
  const { database, location, preferences, clock, generateId, i18n } =
    dependencies;
  const repository = createRecordingRepository(database);
  const lockScreen = createLockScreenPresenter(dependencies);
  const sessionDependencies = { repository, lockScreen, clock, emit };
  const enqueue = pLimit(1);
  const listeners = new Set<(event: RecorderEvent) => void>();
  /** Undefined until storage has been read; null without a drive in progress. */
  let session: RecordingSession | null | undefined;
  /** Fixes stay here until they are stored, so a failed write loses none. */
  let pendingFixes: LocationFix[] = [];
  let isWriteFailing = false;

  function emit(event: RecorderEvent): void {
    listeners.forEach((listener) => listener(event));
  }

  function setWriteFailing(isFailing: boolean): void {
    if (isFailing === isWriteFailing) return;
    isWriteFailing = isFailing;
    emit({ type: 'writeStatusChanged', isFailing });
  }

  async function loadSession(): Promise<RecordingSession | null> {
    if (session === undefined) {
      const drive = await repository.findActiveDrive();
      session =
        drive && createRecordingSession(drive, 'loaded', sessionDependencies);
    }
    return session;
  }

  /** The drive's state is already stored, and the task stops again if another fix arrives. */
  function stopUpdates(): Promise<void> {
    return location.stopUpdates().catch((error: unknown) => {
      console.warn('Stopping location updates failed', error);
    });
  }

  /** After a force quit the task can be registered but silent, and only a stop revives it. */
  async function restartUpdates(sampleSec: SampleInterval): Promise<void> {
    await stopUpdates();
    await location.startUpdates({
      sampleSec,
      serviceNotification: {
        title: i18n.t('recording.service.title'),
        body: i18n.t('recording.service.body'),
      },
    });
  }

  async function closeSession(): Promise<void> {
    session = null;
    pendingFixes = [];
    lockScreen.hideStatus();
    await stopUpdates();
  }

  async function finishSession(
    current: RecordingSession,
    isLimitReached: boolean,
  ): Promise<string | null> {
    const isSaved = await current.finish(isLimitReached);
    await closeSession();
    if (isLimitReached) lockScreen.announceLimitStop();
    emit({ type: 'closed', isLimitReached });
    return isSaved ? current.getDrive().id : null;
  }

  /** A limit is never added to a drive, so a downgrade cannot stop one. */
  async function applyUpgrade(current: RecordingSession): Promise<void> {
    if (current.getDrive().checkpoint.limitMs === null) return;
    const stored = await preferences.load().catch((error: unknown) => {
      console.warn('Reading the entitlement failed; keeping the limit', error);
      return null;
    });
    const tier = resolveTier(stored?.entitlement ?? null, clock.getTime());
    if (getRecordingLimitMs(tier) === null) await current.removeLimit();
  }

  async function storePendingFixes(): Promise<void> {
    const current = await loadSession();
    const hasFixes = pendingFixes.length > 0;
    if (current) {
      await applyUpgrade(current);
      const isLimitReached = await current.addFixes(pendingFixes);
      pendingFixes = [];
      if (isLimitReached) await finishSession(current, true);
      else if (hasFixes && current.getDrive().state === 'paused') {
        await stopUpdates();
      }
    } else if (hasFixes) {
      await closeSession();
    }
    setWriteFailing(false);
  }

  function recordFixes(fixes: LocationFix[]): Promise<void> {
    return enqueue(async () => {
      pendingFixes = pendingFixes.concat(fixes);
      try {
        // Android can destroy this runtime before the next fix, so the first retry is immediate.
        await storePendingFixes().catch(storePendingFixes);
      } catch (error) {
        console.warn(`Storing ${pendingFixes.length} fixes failed`, error);
        setWriteFailing(true);
      }
    });
  }

  function runCommand<Result>(
    command: (current: RecordingSession | null) => Promise<Result>,
  ): Promise<Result> {
    return enqueue(async () => {
      await storePendingFixes();
      return command(await loadSession());
    });
  }

  async function startSession(plannedRoute: Route | null): Promise<void> {
    const { settings, entitlement } = await preferences.load();
    const tier = resolveTier(entitlement, clock.getTime());
    const sampleSec = resolveSampleInterval(tier, settings.sampleSec);
    await restartUpdates(sampleSec);
    const startMs = clock.getTime();
    const { drive, start } = createActiveDrive(
      { id: generateId(), startMs, tier, sampleSec, plannedRoute },
      i18n.t,
    );
    try {
      await repository.insertDrive(drive, start);
    } catch (error) {
      await stopUpdates();
      throw error;
    }
    session = createRecordingSession(drive, 'started', sessionDependencies);
    const snapshot = session.getSnapshot();
    lockScreen.showStatus(snapshot);
    emit({
      type: 'opened',
      snapshot,
      points: [],
      plannedRoute,
      isRecovered: false,
    });
  }

  async function reportSession(current: RecordingSession): Promise<void> {
    const drive = current.getDrive();
    emit({
      type: 'opened',
      snapshot: current.getSnapshot(),
      points: (await repository.loadTrack(drive)).points,
      plannedRoute: await repository.findPlannedRoute(drive.id),
      isRecovered: current.isRecovered(),
    });
    if (isWriteFailing) emit({ type: 'writeStatusChanged', isFailing: true });
  }

  return {
    defineLocationTask: () =>
      location.defineTask(async (fixes) => {
        await recordFixes(fixes);
        await lockScreen.waitUntilIdle();
      }),

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    restore: () =>
      enqueue(async () => {
        const current = await loadSession();
        if (current) return reportSession(current);
        await closeSession();
        if (await repository.hasLimitStop()) {
          emit({ type: 'closed', isLimitReached: true });
        }
      }),

    start: (plannedRoute) =>
      runCommand((current) =>
        current ? reportSession(current) : startSession(plannedRoute),
      ),

    pause: () =>
      runCommand(async (current) => {
        await current?.pause();
        await stopUpdates();
      }),

    resume: () =>
      runCommand(async (current) => {
        if (current && !current.isReceivingSamples()) {
          await restartUpdates(current.getDrive().checkpoint.sampleSec);
        }
        await current?.resume();
      }),

    finish: () =>
      runCommand(async (current) => current && finishSession(current, false)),

    discard: () =>
      enqueue(async () => {
        await repository.deleteActiveDrive();
        await closeSession();
        setWriteFailing(false);
        emit({ type: 'closed', isLimitReached: false });
      }),

    refresh: () => recordFixes([]),
    acknowledgeLimitStop: () => repository.clearLimitStop(),
  };
}
