import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Services } from 'services/createServices';

import { createPersistenceListener } from './middlewares/createPersistenceListener';
import { billingApi } from './queries/billingApi';
import { storageApi } from './queries/storageApi';
import { generationSlice } from './slices/generationSlice';
import { planSlice } from './slices/planSlice';
import { recordingSlice } from './slices/recordingSlice';
import { sessionSlice } from './slices/sessionSlice';
import { settingsSlice } from './slices/settingsSlice';
import { tierSlice } from './slices/tierSlice';

const reducer = combineSlices(
  generationSlice,
  planSlice,
  recordingSlice,
  sessionSlice,
  settingsSlice,
  tierSlice,
  billingApi,
  storageApi,
);

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** @param onWriteError Called when storing a preference fails. */
export function createStore(
  services: Services,
  onWriteError: (error: unknown) => void,
): AppStore {
  return configureStore({
    reducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both development checks walk the whole state, tracks included, on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createPersistenceListener(services, onWriteError))
        .concat(billingApi.middleware, storageApi.middleware),
    enhancers: (getDefaultEnhancers) =>
      getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
}
