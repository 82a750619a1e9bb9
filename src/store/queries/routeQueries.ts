import type { Route } from 'domain/routes/route';
import type { Tier } from 'domain/tiers/limits';
import type { SaveOutcome } from 'services/storage/routeRepository';
import type { RouteListItem, RouteRow } from 'services/storage/routeRows';

import { storageApi } from './storageApi';

const LIST_TAG = { type: 'Routes', id: 'list' } as const;

export const {
  useListRoutesQuery,
  useFindRouteQuery,
  useSaveRouteMutation,
  useRenameRouteMutation,
  useDeleteRouteMutation,
  useRestoreRouteMutation,
} = storageApi.injectEndpoints({
  endpoints: (build) => ({
    listRoutes: build.query<RouteListItem[], void>({
      query:
        () =>
        ({ routeRepository }) =>
          routeRepository.listRoutes(),
      providesTags: [LIST_TAG],
    }),
    findRoute: build.query<Route | null, string>({
      query:
        (id) =>
        ({ routeRepository }) =>
          routeRepository.findRoute(id),
      providesTags: (_route, _error, id) => [{ type: 'Routes', id }],
      keepUnusedDataFor: 0,
    }),
    saveRoute: build.mutation<SaveOutcome, { route: Route; tier: Tier }>({
      query:
        ({ route, tier }) =>
        ({ routeRepository }) =>
          routeRepository.saveRoute(route, tier),
      invalidatesTags: [LIST_TAG],
    }),
    renameRoute: build.mutation<null, { id: string; name: string }>({
      query:
        ({ id, name }) =>
        ({ routeRepository }) =>
          routeRepository.renameRoute(id, name),
      invalidatesTags: (_result, _error, { id }) => [
        LIST_TAG,
        { type: 'Routes', id },
      ],
    }),
    deleteRoute: build.mutation<RouteRow | null, string>({
      query:
        (id) =>
        ({ routeRepository }) =>
          routeRepository.deleteRoute(id),
      // The route's own entry stays valid, so that its screen does not blank while it closes.
      invalidatesTags: [LIST_TAG],
    }),
    restoreRoute: build.mutation<null, RouteRow>({
      query:
        (row) =>
        ({ routeRepository }) =>
          routeRepository.restoreRoute(row),
      invalidatesTags: [LIST_TAG],
    }),
  }),
});
