import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { EMPTY_LIVE_TRACK, type LiveTrack } from 'domain/recording/liveTrack';
import type { RecordingSnapshot } from 'domain/recording/recordingSnapshot';
import type { RouteProgress } from 'domain/recording/routeFollower';
import type { Route } from 'domain/routes/route';
import { dataErased } from 'store/events';

interface LiveDrive {
  /** Null without a drive in progress. */
  snapshot: RecordingSnapshot | null;
  track: LiveTrack;
  routeProgress: RouteProgress | null;
}

interface RecordingState extends LiveDrive {
  /** The route being followed or, before the start, the one chosen. */
  plannedRoute: Route | null;
  /** The user has not yet chosen to resume or finish a drive from an earlier launch. */
  isRecovered: boolean;
  isWriteFailing: boolean;
  hasUnseenLimitStop: boolean;
}

const initialState: RecordingState = {
  snapshot: null,
  track: EMPTY_LIVE_TRACK,
  routeProgress: null,
  plannedRoute: null,
  isRecovered: false,
  isWriteFailing: false,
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
      _state,
      { payload }: PayloadAction<{ isLimitReached: boolean }>,
    ) => ({ ...initialState, hasUnseenLimitStop: payload.isLimitReached }),
    plannedRouteChosen(state, { payload }: PayloadAction<Route | null>) {
      state.plannedRoute = payload;
    },
    recoveryResolved(state) {
      state.isRecovered = false;
    },
    writeStatusChanged(state, { payload }: PayloadAction<boolean>) {
      state.isWriteFailing = payload;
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
  recoveryResolved,
  writeStatusChanged,
  limitStopSeen,
} = recordingSlice.actions;
export const { selectHasActiveDrive } = recordingSlice.selectors;
