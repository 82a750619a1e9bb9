import { preferencesLoaded } from 'store/events';
import { lastGenerationLoaded } from 'store/slices/generationSlice';
import { lastPlanLoaded } from 'store/slices/planSlice';
import { startupFailed } from 'store/slices/sessionSlice';
import type { AppThunk } from 'store/thunk';

import { verifyEntitlement } from './entitlementActions';

function loadLastPlan(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { planRepository }) => {
    try {
      const form = await planRepository.loadForm();
      if (form) dispatch(lastPlanLoaded(form));
      const generation = await planRepository.loadGeneration();
      if (generation) dispatch(lastGenerationLoaded(generation));
    } catch (error) {
      console.warn(
        'Reading the last plan failed; Plan starts from its defaults',
        error,
      );
    }
  };
}

/** Nothing here reads routes or drives, so their number does not delay start-up. */
export function loadStartupState(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { preferences, clock }) => {
    try {
      dispatch(
        preferencesLoaded({
          ...(await preferences.load()),
          nowMs: clock.getTime(),
        }),
      );
    } catch (error) {
      console.warn('Reading the stored preferences failed', error);
      dispatch(startupFailed());
      return;
    }
    await Promise.all([
      dispatch(verifyEntitlement()),
      dispatch(loadLastPlan()),
    ]);
  };
}
