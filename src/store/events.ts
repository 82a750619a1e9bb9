import { createAction } from '@reduxjs/toolkit';

import type { StoredPreferences } from 'services/storage/preferences';

// Events that several slices handle.

export const preferencesLoaded = createAction<
  StoredPreferences & { nowMs: number }
>('app/preferencesLoaded');

export const dataErased = createAction('app/dataErased');
