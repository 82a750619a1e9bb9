import {
  createListenerMiddleware,
  isAnyOf,
  type Middleware,
} from '@reduxjs/toolkit';

import type { Services } from 'services/createServices';
import type { RootState } from 'store/createStore';
import {
  bumpLookupEnded,
  generationSucceeded,
  optionSelected,
} from 'store/slices/generationSlice';
import { isPlanEdit } from 'store/slices/planSlice';
import { settingsChanged } from 'store/slices/settingsSlice';
import { entitlementVerified, generationCounted } from 'store/slices/tierSlice';

/** Stores small state after the events that change it. */
export function createPersistenceListener(
  { preferences, planRepository }: Services,
  onWriteError: (error: unknown) => void,
): Middleware {
  const { middleware, startListening } = createListenerMiddleware<RootState>({
    onError: onWriteError,
  });

  startListening({
    actionCreator: settingsChanged,
    effect: (_action, { getState }) =>
      preferences.save('settings', getState().settings),
  });
  startListening({
    actionCreator: entitlementVerified,
    effect: ({ payload }) => preferences.save('entitlement', payload),
  });
  startListening({
    actionCreator: generationCounted,
    effect: (_action, { getState }) =>
      preferences.save('usage', getState().tier.usage),
  });
  startListening({
    matcher: isPlanEdit,
    effect: (_action, { getState }) => planRepository.saveForm(getState().plan),
  });

  // The system may close the app while another one navigates the first leg of an unsaved route.
  startListening({
    matcher: isAnyOf(generationSucceeded, optionSelected, bumpLookupEnded),
    async effect(_action, { getState }) {
      const { latest } = getState().generation;
      if (latest) await planRepository.saveGeneration(latest);
    },
  });

  return middleware;
}
