import type { TrackPoint } from 'domain/recording/drive';
import { createLiveTrack, extendLiveTrack } from 'domain/recording/liveTrack';
import {
  createRouteFollower,
  type RouteFollower,
  type RouteProgress,
} from 'domain/recording/routeFollower';
import type { Route } from 'domain/routes/route';
import { storageApi } from 'store/queries/storageApi';
import {
  driveClosed,
  driveOpened,
  driveUpdated,
  finishStatusChanged,
  permissionsChecked,
  writeStatusChanged,
} from 'store/slices/recordingSlice';
import type { AppThunk } from 'store/thunk';

/** Mirrors the recorder's events into the store, and returns the function that stops it. */
export function connectRecorder(): AppThunk<() => void> {
  return (dispatch, getState, { recorder }) => {
    let follower: RouteFollower | null = null;

    function followPoints(points: TrackPoint[]): RouteProgress | null {
      follower?.moveAlong(points);
      return follower && follower.getProgress();
    }

    return recorder.subscribe((event) => {
      switch (event.type) {
        case 'opened': {
          const { snapshot, points, plannedRoute, isRecovered } = event;
          follower = plannedRoute && createRouteFollower(plannedRoute);
          dispatch(
            driveOpened({
              snapshot,
              plannedRoute,
              isRecovered,
              track: createLiveTrack(points),
              routeProgress: followPoints(points),
            }),
          );
          break;
        }
        case 'updated': {
          const { snapshot, track } = getState().recording;
          // The task can run before `restore`, which then reports the whole drive.
          if (!snapshot) break;
          dispatch(
            driveUpdated({
              snapshot: event.snapshot,
              track: extendLiveTrack(track, event.points),
              routeProgress: followPoints(event.points),
            }),
          );
          break;
        }
        case 'closed':
          follower = null;
          dispatch(driveClosed({ isLimitReached: event.isLimitReached }));
          dispatch(storageApi.util.invalidateTags(['Drives', 'Memories']));
          break;
        case 'writeStatusChanged':
          dispatch(writeStatusChanged(event.isFailing));
          break;
      }
    });
  };
}

export function checkPermissions(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { location }) => {
    const [access, background] = await Promise.all([
      location.getAccess(),
      location.getBackgroundPermission(),
    ]);
    dispatch(permissionsChecked({ access, background }));
  };
}

/** The system shows its dialog once at most; after that only its settings can grant the permission. */
export function requestBackgroundPermission(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { location, links }) => {
    if (getState().recording.permissions.background === 'denied') {
      return links.openSystemSettings();
    }
    const background = await location.requestBackgroundPermission();
    dispatch(permissionsChecked({ background }));
  };
}

/** Resolves with false when location is unavailable; the store then holds the reason. */
function requestAccess(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { location }) => {
    const access = await location.requestAccess();
    dispatch(permissionsChecked({ access }));
    return access === 'granted';
  };
}

export function startDrive(route: Route | null): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { recorder, recordingDisplay }) => {
    if (!(await dispatch(requestAccess()))) return;
    await recordingDisplay.requestPermission().catch((error: unknown) => {
      console.warn('Requesting the notification permission failed', error);
    });
    await recorder.start(route);
  };
}

/** Resolves with the id of the saved drive, or null when there was nothing to save. */
export function finishDrive(): AppThunk<Promise<string | null>> {
  return (dispatch, _getState, { recorder }) => {
    dispatch(finishStatusChanged(true));
    return recorder
      .finish()
      .finally(() => dispatch(finishStatusChanged(false)));
  };
}

export function resumeDrive(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { recorder }) => {
    if (await dispatch(requestAccess())) await recorder.resume();
  };
}
