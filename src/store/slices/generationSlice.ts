import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Coordinate } from 'domain/geometry/coordinate';
import type { Route } from 'domain/routes/route';
import type {
  GenerationOutcome,
  RouteOptionKind,
} from 'domain/routing/generationResult';
import type { ProviderFailure } from 'domain/routing/providerError';
import { dataErased } from 'store/events';

import { isPlanEdit } from './planSlice';

export type GenerationFailure =
  | ProviderFailure
  | 'locationDenied'
  | 'locationUnknown'
  | 'fairUseLimit'
  | 'unexpected';

export interface Generation {
  outcome: GenerationOutcome;
  targetKm: number;
  options: { kind: RouteOptionKind; route: Route }[];
  isBumpLookupPending: boolean;
}

interface GenerationState {
  /** From 0 to 1 while a generation runs, otherwise null. */
  progress: number | null;
  failure: GenerationFailure | null;
  latest: Generation | null;
  selectedIndex: number;
}

const initialState: GenerationState = {
  progress: null,
  failure: null,
  latest: null,
  selectedIndex: 0,
};

export const generationSlice = createSlice({
  name: 'generation',
  initialState,
  reducers: {
    generationProgressed(state, { payload }: PayloadAction<number>) {
      state.progress = payload;
      state.failure = null;
    },
    generationSucceeded: (_state, { payload }: PayloadAction<Generation>) => ({
      ...initialState,
      latest: payload,
    }),
    generationFailed(state, { payload }: PayloadAction<GenerationFailure>) {
      state.progress = null;
      state.failure = payload;
    },
    generationCancelled(state) {
      state.progress = null;
    },
    optionSelected(state, { payload }: PayloadAction<number>) {
      state.selectedIndex = payload;
    },
    /** `bumpsByOption` is null when the lookup failed. */
    bumpLookupEnded(
      { latest },
      {
        payload,
      }: PayloadAction<{
        firstRouteId: string;
        bumpsByOption: Coordinate[][] | null;
      }>,
    ) {
      if (latest?.options[0].route.id !== payload.firstRouteId) return;
      latest.isBumpLookupPending = false;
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
  generationFailed,
  generationCancelled,
  optionSelected,
  bumpLookupEnded,
} = generationSlice.actions;
