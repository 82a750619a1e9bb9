import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from 'components/feedback/toasts';
import type { Coordinate } from 'domain/geometry/coordinate';
import { useAppDispatch } from 'hooks/common/useAppStore';
import { useServices } from 'hooks/common/useServices';
import { useSheets } from 'hooks/common/useSheets';
import { useSingleFlight } from 'hooks/common/useSingleFlight';
import { useHandOff } from 'hooks/handOff/useHandOff';
import { useMemoryCapture } from 'hooks/memories/useMemoryCapture';
import type {
  LocationAccess,
  LocationProvider,
} from 'services/interfaces/locationProvider';
import {
  checkPermissions,
  requestBackgroundPermission,
} from 'store/actions/recordingActions';
import { plannedRouteChosen } from 'store/slices/recordingSlice';

import { useLiveRecording, type LiveRecording } from './useLiveRecording';
import { useRecordingCommands } from './useRecordingCommands';

export interface RecordScreenState {
  recording: LiveRecording;
  /** The drive's last position or, before it has one, the phone's. */
  position: Coordinate | null;
  /** What only the system's settings can change. */
  accessProblem: Exclude<LocationAccess, 'granted' | 'undetermined'> | null;
  isStarting: boolean;
  isLocatingMemory: boolean;
  canNavigate: boolean;
  start(): void;
  togglePause(): void;
  stop(): void;
  addMemory(): void;
  navigateRest(): void;
  removeRoute(): void;
  openSettings(): void;
  allowBackground(): void;
}

/** Permissions change in the system's settings, so they are read again at each return. */
function usePermissionChecks(isEnabled: boolean): void {
  const dispatch = useAppDispatch();
  const { system } = useServices();
  useEffect(() => {
    if (!isEnabled) return;
    const runCheck = (): void => {
      dispatch(checkPermissions()).catch((error: unknown) =>
        console.warn('Reading location permissions failed', error),
      );
    };
    runCheck();
    return system.subscribeToForeground(runCheck);
  }, [isEnabled, dispatch, system]);
}

function useScreenWakeLock(isEnabled: boolean): void {
  const { screenWakeLock } = useServices();
  useEffect(() => {
    if (!isEnabled) return;
    const logFailure = (error: unknown): void =>
      console.warn('Changing the screen wake lock failed', error);
    screenWakeLock.acquire().catch(logFailure);
    return () => void screenWakeLock.release().catch(logFailure);
  }, [isEnabled, screenWakeLock]);
}

function findPosition(location: LocationProvider): Promise<Coordinate | null> {
  return location.getCurrentPosition().catch((error: unknown) => {
    console.warn('Reading the current position failed', error);
    return null;
  });
}

function usePhonePosition(isEnabled: boolean): Coordinate | null {
  const { location } = useServices();
  const [position, setPosition] = useState<Coordinate | null>(null);
  useEffect(() => {
    if (isEnabled) void findPosition(location).then(setPosition);
  }, [isEnabled, location]);
  return position;
}

export function useRecordScreen(): RecordScreenState {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { links, location, system } = useServices();
  const { confirmAction } = useSheets();
  const { openHandOff } = useHandOff();
  const memoryCapture = useMemoryCapture();
  const commands = useRecordingCommands();
  const isFocused = useIsFocused();
  const recording = useLiveRecording(isFocused);
  const { snapshot, phase, plannedRoute, routeProgress } = recording;
  const { access } = recording.permissions;

  usePermissionChecks(isFocused);
  useScreenWakeLock(isFocused && phase === 'recording');
  const phonePosition = usePhonePosition(
    isFocused && !snapshot && access === 'granted',
  );

  const isOffRoute = routeProgress?.status === 'offRoute';
  useEffect(() => {
    if (isOffRoute) system.playHaptic();
  }, [isOffRoute, system]);

  const [start, isStarting] = useSingleFlight(() =>
    commands.start(plannedRoute),
  );
  const [togglePause] = useSingleFlight(() =>
    phase === 'recording' ? commands.pause() : commands.resume(),
  );
  const [finish] = useSingleFlight(commands.finishAndOpen);

  async function stop(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('recording.stop.title'),
      confirmLabel: t('recording.stop.confirm'),
      cancelLabel: t('recording.stop.cancel'),
      icon: 'stop',
      isLarge: true,
    });
    if (isConfirmed) await finish();
  }

  const [addMemory, isLocatingMemory] = useSingleFlight(async () => {
    if (!snapshot) return;
    const { driveId, distanceM, position: lastPosition } = snapshot;
    // No fixes arrive during a pause, and the user may have walked to a viewpoint.
    const position =
      phase === 'recording' && lastPosition
        ? lastPosition
        : ((await findPosition(location)) ?? lastPosition);
    if (position)
      await memoryCapture.addMemory({ driveId, position, distanceM });
    else
      showToast({ tone: 'primary', message: t('recording.errors.noPosition') });
  });

  function showSettingsFailure(): void {
    showToast({ tone: 'error', message: t('recording.errors.settings') });
  }

  return {
    recording,
    position: snapshot?.position ?? phonePosition,
    accessProblem:
      access === 'granted' || access === 'undetermined' ? null : access,
    isStarting,
    isLocatingMemory,
    canNavigate: routeProgress !== null && routeProgress.status !== 'arrived',
    start,
    togglePause,
    stop,
    addMemory,
    navigateRest() {
      if (plannedRoute)
        openHandOff(plannedRoute, { fromDistanceM: routeProgress?.coveredM });
    },
    removeRoute: () => dispatch(plannedRouteChosen(null)),
    openSettings: () => links.openSystemSettings().catch(showSettingsFailure),
    allowBackground: () =>
      dispatch(requestBackgroundPermission()).catch(showSettingsFailure),
  };
}
