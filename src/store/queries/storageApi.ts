import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';

import type { Services } from 'services/createServices';

/** An endpoint's `query` returns one of these. Its rejection becomes the endpoint's error. */
export type ServiceCall = (
  services: Services,
  signal: AbortSignal,
) => Promise<unknown>;

export interface ServiceCallError {
  name: string;
  message: string;
}

export const callService: BaseQueryFn<
  ServiceCall,
  unknown,
  ServiceCallError
> = async (call, { extra, signal }) => {
  try {
    return { data: (await call(extra as Services, signal)) ?? null };
  } catch (error) {
    const { name, message } = error as Error;
    return { error: { name, message } };
  }
};

/** Reads and writes of the database. Each feature injects its own endpoints. */
export const storageApi = createApi({
  reducerPath: 'storage',
  baseQuery: callService,
  tagTypes: ['Routes', 'Drives', 'Memories'],
  endpoints: () => ({}),
});
