import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { resolveTier, type Entitlement } from 'domain/tiers/entitlement';
import { getRemainingQuota, type Tier } from 'domain/tiers/limits';
import {
  addGeneration,
  countGenerations,
  formatLocalDate,
  type Usage,
} from 'domain/tiers/usage';
import { preferencesLoaded } from 'store/events';

interface TierState {
  entitlement: Entitlement | null;
  usage: Usage | null;
  /** Like `localDate`, this depends on the time, and `clockChecked` refreshes it. */
  current: Tier;
  localDate: string;
}

const initialState: TierState = {
  entitlement: null,
  usage: null,
  current: 'free',
  localDate: '',
};

function applyTime(state: TierState, nowMs: number): void {
  state.current = resolveTier(state.entitlement, nowMs);
  state.localDate = formatLocalDate(nowMs);
}

export const tierSlice = createSlice({
  name: 'tier',
  initialState,
  reducers: {
    clockChecked: (state, { payload: nowMs }: PayloadAction<number>) =>
      applyTime(state, nowMs),
    entitlementVerified(state, { payload }: PayloadAction<Entitlement>) {
      state.entitlement = payload;
      state.current = payload.tier;
    },
    generationCounted(state, { payload: nowMs }: PayloadAction<number>) {
      applyTime(state, nowMs);
      state.usage = addGeneration(state.usage, state.localDate);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(preferencesLoaded, (state, { payload }) => {
      state.entitlement = payload.entitlement;
      state.usage = payload.usage;
      applyTime(state, payload.nowMs);
    });
  },
  selectors: {
    selectTier: (state) => state.current,
    selectRemainingGenerations: ({ current, usage, localDate }) =>
      getRemainingQuota(
        current,
        'dailyGenerations',
        countGenerations(usage, localDate),
      ),
  },
});

export const { clockChecked, entitlementVerified, generationCounted } =
  tierSlice.actions;
export const { selectTier, selectRemainingGenerations } = tierSlice.selectors;
