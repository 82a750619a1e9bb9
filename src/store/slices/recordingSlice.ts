import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { EMPTY_LIVE_TRACK, type LiveTrack } from 'domain/recording/liveTrack';
import type { RecordingSnapshot } from 'domain/recording/recordingSnapshot';
import type { RouteProgress } from 'domain/recording/routeFollower';
import type { Route } from 'domain/routes/route';
import type {
  LocationAccess,
  PermissionStatus,
} from 'services/interfaces/locationProvider';
import { dataErased } from 'store/events';

interface LiveDrive {
  /** Null without a drive in progress. */
  snapshot: RecordingSnapshot | null;
  track: LiveTrack;
  routeProgress: RouteProgress | null;
}

interface LocationPermissions {
  access: LocationAccess;
  background: PermissionStatus;
}

export interface RecordingState extends LiveDrive {
  permissions: LocationPermissions;
  /** The route being followed or, before the start, the one chosen. */
  plannedRoute: Route | null;
  /** An earlier launch left the drive recording, and Resume or Finish is still to be offered. */
  isRecovered: boolean;
  isWriteFailing: boolean;
  isFinishing: boolean;
  hasUnseenLimitStop: boolean;
}

const initialState: RecordingState = {
  permissions: { access: 'undetermined', background: 'undetermined' },
  snapshot: null,
  track: EMPTY_LIVE_TRACK,
  routeProgress: null,
  plannedRoute: null,
  isRecovered: false,
  isWriteFailing: false,
  isFinishing: false,
  hasUnseenLimitStop: false,
};

export const recordingSlice = createSlice({
  name: 'recording',
  initialState,
  reducers: {
    driveOpened(
      state,
      {
        payload,
      }: PayloadAction<
        LiveDrive & Pick<RecordingState, 'plannedRoute' | 'isRecovered'>
      >,
    ) {
      Object.assign(state, payload);
    },
    driveUpdated(state, { payload }: PayloadAction<LiveDrive>) {
      Object.assign(state, payload);
    },
    driveClosed: (
      { permissions },
      { payload }: PayloadAction<{ isLimitReached: boolean }>,
    ) => ({
      ...initialState,
      permissions,
      hasUnseenLimitStop: payload.isLimitReached,
    }),
    plannedRouteChosen(state, { payload }: PayloadAction<Route | null>) {
      state.plannedRoute = payload;
    },
    permissionsChecked(
      { permissions },
      { payload }: PayloadAction<Partial<LocationPermissions>>,
    ) {
      // Android reports a first refusal as undetermined, which would hide the settings prompt.
      const { access, background } = { ...permissions, ...payload };
      if (access !== 'undetermined' || permissions.access !== 'denied') {
        permissions.access = access;
      }
      permissions.background = background;
    },
    recoveryOffered(state) {
      state.isRecovered = false;
    },
    writeStatusChanged(state, { payload }: PayloadAction<boolean>) {
      state.isWriteFailing = payload;
    },
    finishStatusChanged(state, { payload }: PayloadAction<boolean>) {
      state.isFinishing = payload;
    },
    limitStopSeen(state) {
      state.hasUnseenLimitStop = false;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(dataErased, () => initialState);
  },
  selectors: {
    selectHasActiveDrive: (state) => state.snapshot !== null,
  },
});

export const {
  driveOpened,
  driveUpdated,
  driveClosed,
  plannedRouteChosen,
  permissionsChecked,
  recoveryOffered,
  writeStatusChanged,
  finishStatusChanged,
  limitStopSeen,
} = recordingSlice.actions;
export const { selectHasActiveDrive } = recordingSlice.selectors;
