import { preferencesLoaded } from 'store/events';
import { startupFailed } from 'store/slices/sessionSlice';
import type { AppThunk } from 'store/thunk';

import { verifyEntitlement } from './entitlementActions';

/** Loads what the first screen needs. Nothing here reads the database, so its size does not delay start-up. */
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
    await dispatch(verifyEntitlement());
  };
}
