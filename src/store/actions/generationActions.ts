import dayjs from 'dayjs';

import VIEWPOINTS from 'constants/viewpoints.json';
import type { Coordinate } from 'domain/geometry/coordinate';
import { decodePolyline } from 'domain/geometry/polyline';
import { createGeneratedRoute } from 'domain/planning/createGeneratedRoute';
import {
  findRouteDirection,
  type Generation,
} from 'domain/planning/generation';
import { createRoutePlan, findExceededLimit } from 'domain/planning/planForm';
import type { Road } from 'domain/roads/road';
import type { Route } from 'domain/routes/route';
import { findRouteBumps } from 'domain/routing/bumps';
import { generateRoutes } from 'domain/routing/generateRoutes';
import type { GenerationResult } from 'domain/routing/generationResult';
import { ProviderError } from 'domain/routing/providerError';
import type { RoutePlan } from 'domain/routing/routePlan';
import type { Limit } from 'domain/tiers/limits';
import type { Services } from 'services/createServices';
import { locateUser, LocationError } from 'services/planning/locateUser';
import { createInterfaceYielder } from 'services/createInterfaceYielder';
import type { RootState } from 'store/createStore';
import { storageApi } from 'store/queries/storageApi';
import {
  bumpLookupEnded,
  generationCancelled,
  generationFailed,
  generationProgressed,
  generationSucceeded,
  type GenerationFailure,
} from 'store/slices/generationSlice';
import {
  clockChecked,
  generationCounted,
  selectRemainingGenerations,
  selectTier,
} from 'store/slices/tierSlice';
import type { AppThunk } from 'store/thunk';

export type GenerationAttempt =
  { status: 'succeeded' | 'stopped' } | { status: 'limited'; limit: Limit };

/** A default name never holds an address, because it travels in share links. */
function createGeneration(
  plan: RoutePlan,
  result: GenerationResult,
  road: Road | null,
  services: Services,
): Generation {
  const { clock, generateId, i18n } = services;
  const now = dayjs(clock.getTime());
  const options = result.options.map((option) => {
    const direction = findRouteDirection(option.polyline);
    const name =
      road?.name ??
      i18n.t(plan.finish ? 'preview.names.oneWay' : 'preview.names.loop', {
        twistiness: i18n.t(`plan.twistLevels.level${plan.twist}`),
        direction: i18n.t(`plan.directions.${direction}`).toLowerCase(),
        date: now.format('D MMM'),
      });
    const identity = {
      id: generateId(),
      name,
      createdAt: now.toISOString(),
      roadId: road?.id ?? null,
    };
    return {
      kind: option.kind,
      direction,
      route: createGeneratedRoute(plan, option, identity),
    };
  });
  return {
    outcome: result.outcome,
    targetKm: plan.targetKm,
    options,
    selectedIndex: 0,
  };
}

/** A data reset also ends a generation, by clearing its progress. */
function isStopped(state: RootState, signal: AbortSignal): boolean {
  return signal.aborted || state.generation.progress === null;
}

/** The user can save a route before its bumps arrive. */
function storeBumps(
  routes: Route[],
  bumpsByOption: Coordinate[][],
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { routeRepository }) => {
    try {
      await Promise.all(
        routes.map(({ id }, index) =>
          routeRepository.updateBumps(id, bumpsByOption[index]),
        ),
      );
      dispatch(storageApi.util.invalidateTags(['Routes']));
    } catch (error) {
      console.warn('Storing the bumps of a saved route failed', error);
    }
  };
}

function lookUpBumps(routes: Route[]): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { bumpSource }) => {
    const lines = routes.map(({ polyline }) => decodePolyline(polyline));
    const bumpsByOption = await findRouteBumps(lines, bumpSource.near).catch(
      () => null,
    );
    dispatch(bumpLookupEnded({ firstRouteId: routes[0].id, bumpsByOption }));
    if (bumpsByOption) await dispatch(storeBumps(routes, bumpsByOption));
  };
}

function searchRoutes(
  road: Road | null,
  signal: AbortSignal,
): AppThunk<Promise<Generation>> {
  return async (dispatch, getState, services) => {
    const { plan: form } = getState();
    const start = form.start ?? (await locateUser(services.location));
    const plan = createRoutePlan(form, {
      start,
      road,
      tier: selectTier(getState()),
    });
    const result = await generateRoutes(plan, {
      requestRoutes: services.router.route,
      fetchBumps: (boxes) => services.bumpSource.near(boxes, signal),
      viewpoints: VIEWPOINTS,
      seed: services.generateSeed(),
      signal,
      onProgress: (fraction) =>
        isStopped(getState(), signal) ||
        dispatch(generationProgressed(fraction)),
      yieldToInterface: createInterfaceYielder(),
    });
    return createGeneration(plan, result, road, services);
  };
}

function classifyError(error: unknown): GenerationFailure {
  if (error instanceof ProviderError || error instanceof LocationError)
    return error.failure;
  console.error('Route generation failed', error);
  return 'unexpected';
}

/** Generates routes from the Plan form. Only a generation that gives what was asked for counts toward the daily limit. */
export function generateFromPlan(
  road: Road | null,
  signal: AbortSignal,
): AppThunk<Promise<GenerationAttempt>> {
  return async (dispatch, getState, { clock }) => {
    dispatch(clockChecked(clock.getTime()));
    const tier = selectTier(getState());
    const isQuotaUsed = selectRemainingGenerations(getState()) === 0;
    if (isQuotaUsed && tier === 'pro') {
      dispatch(generationFailed('fairUseLimit'));
      return { status: 'stopped' };
    }
    const limit = isQuotaUsed
      ? 'dailyGenerations'
      : findExceededLimit(getState().plan, road, tier);
    if (limit) return { status: 'limited', limit };

    dispatch(generationProgressed(0));
    signal.addEventListener('abort', () => dispatch(generationCancelled()));
    try {
      const generation = await dispatch(searchRoutes(road, signal));
      if (isStopped(getState(), signal)) return { status: 'stopped' };
      if (generation.outcome !== 'outsideTarget')
        dispatch(generationCounted(clock.getTime()));
      const routes = generation.options.map(({ route }) => route);
      // With fewer bumps the search has already made the lookup, and a failed one must not be repeated at once.
      const isBumpLookupPending = !routes[0].fewerBumps;
      dispatch(
        generationSucceeded({ latest: generation, isBumpLookupPending }),
      );
      if (isBumpLookupPending) void dispatch(lookUpBumps(routes));
      return { status: 'succeeded' };
    } catch (error) {
      if (!isStopped(getState(), signal))
        dispatch(generationFailed(classifyError(error)));
      return { status: 'stopped' };
    }
  };
}
