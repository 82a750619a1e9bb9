import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { createDefaultSettings, type Settings } from 'domain/settings/settings';
import { preferencesLoaded } from 'store/events';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: createDefaultSettings(null),
  reducers: {
    settingsChanged: (
      state,
      { payload }: PayloadAction<Partial<Settings>>,
    ) => ({ ...state, ...payload }),
  },
  extraReducers: (builder) => {
    builder.addCase(
      preferencesLoaded,
      (_state, { payload }) => payload.settings,
    );
  },
});

export const { settingsChanged } = settingsSlice.actions;
