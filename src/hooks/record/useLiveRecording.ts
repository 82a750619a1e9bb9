import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { measureElapsedMs } from 'domain/recording/checkpoint';
import {
  getRecordingPhase,
  getSignalState,
  type RecordingPhase,
  type SignalState,
} from 'domain/recording/recordingSnapshot';
import { useAppSelector } from 'hooks/common/useAppStore';
import { useServices } from 'hooks/common/useServices';
import type { RecordingState } from 'store/slices/recordingSlice';

const TICK_INTERVAL_MS = 1000;

export interface LiveRecording extends RecordingState {
  /** Null without a drive in progress. */
  phase: RecordingPhase | null;
  /** Null unless the phase is `recording`. */
  signal: SignalState | null;
  elapsedMs: number;
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** The recording and its clock. It causes no render while its view is hidden or the app is in the background. */
export function useLiveRecording(isShown: boolean): LiveRecording {
  const { clock } = useServices();
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'background',
  );
  const isVisible = isShown && !isInBackground;
  const recording = useAppSelector(
    (state) => state.recording,
    (previous, next) => !isVisible || previous === next,
  );
  const { snapshot } = recording;
  const phase = snapshot && getRecordingPhase(snapshot);

  const [tickMs, setTickMs] = useState(() => clock.getTime());
  const isTicking = isVisible && phase === 'recording';
  useEffect(() => {
    if (!isTicking) return;
    const readClock = (): void => setTickMs(clock.getTime());
    // The last tick can be minutes old when the view is shown again.
    const firstTick = setTimeout(readClock);
    const timer = setInterval(readClock, TICK_INTERVAL_MS);
    return () => {
      clearTimeout(firstTick);
      clearInterval(timer);
    };
  }, [isTicking, clock]);

  const nowMs = Math.max(tickMs, snapshot?.lastSampleMs ?? 0);
  return {
    ...recording,
    phase,
    signal:
      snapshot && phase === 'recording'
        ? getSignalState(snapshot, nowMs)
        : null,
    elapsedMs: snapshot ? measureElapsedMs(snapshot.recordedTime, nowMs) : 0,
  };
}
