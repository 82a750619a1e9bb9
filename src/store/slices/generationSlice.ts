import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Coordinate } from 'domain/geometry/coordinate';
import type { Generation } from 'domain/planning/generation';
import type { ProviderFailure } from 'domain/routing/providerError';
import { dataErased } from 'store/events';

import { isPlanEdit } from './planSlice';

export type GenerationFailure =
  | ProviderFailure
  | 'locationDenied'
  | 'locationUnknown'
  | 'fairUseLimit'
  | 'unexpected';

interface GenerationState {
  /** From 0 to 1 while a generation runs, otherwise null. */
  progress: number | null;
  failure: GenerationFailure | null;
  latest: Generation | null;
  isBumpLookupPending: boolean;
}

const initialState: GenerationState = {
  progress: null,
  failure: null,
  latest: null,
  isBumpLookupPending: false,
};

export const generationSlice = createSlice({
  name: 'generation',
  initialState,
  reducers: {
    generationProgressed(state, { payload }: PayloadAction<number>) {
      state.progress = payload;
      state.failure = null;
    },
    generationSucceeded: (
      _state,
      {
        payload,
      }: PayloadAction<Pick<GenerationState, 'latest' | 'isBumpLookupPending'>>,
    ) => ({ ...initialState, ...payload }),
    lastGenerationLoaded(state, { payload }: PayloadAction<Generation>) {
      state.latest ??= payload;
    },
    generationFailed(state, { payload }: PayloadAction<GenerationFailure>) {
      state.progress = null;
      state.failure = payload;
    },
    generationCancelled(state) {
      state.progress = null;
    },
    optionSelected({ latest }, { payload }: PayloadAction<number>) {
      if (latest) latest.selectedIndex = payload;
    },
    /** `bumpsByOption` is null when the lookup failed. */
    bumpLookupEnded(
      state,
      {
        payload,
      }: PayloadAction<{
        firstRouteId: string;
        bumpsByOption: Coordinate[][] | null;
      }>,
    ) {
      const { latest } = state;
      if (latest?.options[0].route.id !== payload.firstRouteId) return;
      state.isBumpLookupPending = false;
      latest.options.forEach(({ route }, index) => {
        route.bumps = payload.bumpsByOption?.[index] ?? null;
      });
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(dataErased, () => initialState)
      // An edit of the form may have cured the failure.
      .addMatcher(isPlanEdit, (state) => {
        state.failure = null;
      });
  },
});

export const {
  generationProgressed,
  generationSucceeded,
  lastGenerationLoaded,
  generationFailed,
  generationCancelled,
  optionSelected,
  bumpLookupEnded,
} = generationSlice.actions;
