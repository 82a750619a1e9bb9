import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { MapType } from 'domain/settings/settings';
import type { RootState } from 'store/createStore';
import { preferencesLoaded } from 'store/events';

import { settingsChanged } from './settingsSlice';

interface SessionState {
  startup: 'loading' | 'failed' | 'ready';
  /** Chosen on a map; it overrides the default map type until the app closes. */
  mapType: MapType | null;
}

const initialState: SessionState = { startup: 'loading', mapType: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    startupFailed(state) {
      state.startup = 'failed';
    },
    mapTypeSelected(state, { payload }: PayloadAction<MapType>) {
      state.mapType = payload;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(preferencesLoaded, (state) => {
        state.startup = 'ready';
      })
      .addCase(settingsChanged, (state, { payload }) => {
        if (payload.mapType) state.mapType = null;
      });
  },
});

export const { startupFailed, mapTypeSelected } = sessionSlice.actions;

export function selectMapType(state: RootState): MapType {
  return state.session.mapType ?? state.settings.mapType;
}
