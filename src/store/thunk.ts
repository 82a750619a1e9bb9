import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import type { Services } from 'services/createServices';

import type { RootState } from './createStore';

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Services,
  UnknownAction
>;
