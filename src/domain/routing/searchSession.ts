import pLimit from 'p-limit';

import { createRoutedPath, type RoutedPath } from './path';
import { ProviderError } from './providerError';
import type { RoutePreferences } from './routePlan';
import type {
  RouterOptions,
  RequestPoint,
  RequestRoutes,
} from './routeRequest';

export const MAX_REQUEST_COUNT = 24;
const MAX_CONCURRENT_REQUESTS = 3;

/** After this many faults in a row the router, rather than one candidate, is at fault. */
const MAX_CONSECUTIVE_FAULTS = 3;
/** The steps of a typical search; progress approaches 1 at this count. */
const EXPECTED_STEP_COUNT = 30;
const MAX_UNFINISHED_PROGRESS = 0.98;

export interface SessionDependencies {
  requestRoutes: RequestRoutes;
  signal?: AbortSignal;
  /** Receives fractions that rise to 1. */
  onProgress?: (fraction: number) => void;
  /** Resolves after the interface has had a turn on the JavaScript thread. */
  yieldToInterface: () => Promise<void>;
}

/** The request budget, failure policy, progress and cancellation of one generation. */
export interface SearchSession {
  /** For a request without which no route exists. Resolves to the router's first choice and its alternatives. */
  requestPaths(
    points: readonly RequestPoint[],
    overrides?: Partial<RouterOptions>,
  ): Promise<RoutedPath[]>;
  /** For one candidate of many. Resolves to null when the request fails or is not sent. */
  requestCandidate(
    points: readonly RequestPoint[],
    overrides?: Partial<RouterOptions>,
  ): Promise<RoutedPath | null>;
  canRequest(): boolean;
  /** Throws the failure after which no more requests are sent, if there was one. */
  throwIfStopped(): void;
  /** The reason to give when no candidate has a route: the failure of the latest request that failed. */
  getFailure(): ProviderError;
  /** Rejects after cancellation. */
  yieldToInterface(): Promise<void>;
  /** Reports progress, then yields to the interface. */
  completeStep(): Promise<void>;
}

function isRouterFault({ failure }: ProviderError): boolean {
  return ['timeout', 'refused', 'invalidResponse'].includes(failure);
}

export function createSearchSession(
  { avoidMotorways, avoidTolls, vehicle, twist }: RoutePreferences,
  { requestRoutes, signal, onProgress, yieldToInterface }: SessionDependencies,
): SearchSession {
  const limitConcurrency = pLimit(MAX_CONCURRENT_REQUESTS);
  const fatalErrorController = new AbortController();
  const requestSignal = signal
    ? AbortSignal.any([signal, fatalErrorController.signal])
    : fatalErrorController.signal;
  let requestCount = 0;
  let stepCount = 0;
  let consecutiveFaultCount = 0;
  let fatalError: ProviderError | null = null;
  let lastError = new ProviderError(
    'noRoute',
    'No candidate has a usable route',
  );

  const throwIfCancelled = (): void => {
    if (signal?.aborted) throw new Error('Route generation was cancelled');
  };

  const yieldUnlessCancelled = async (): Promise<void> => {
    await yieldToInterface();
    throwIfCancelled();
  };

  const canRequest = (): boolean =>
    !fatalError && requestCount < MAX_REQUEST_COUNT;

  const completeStep = (): Promise<void> => {
    throwIfCancelled();
    onProgress?.(
      Math.min(MAX_UNFINISHED_PROGRESS, ++stepCount / EXPECTED_STEP_COUNT),
    );
    return yieldUnlessCancelled();
  };

  const recordFailure = (error: ProviderError): void => {
    lastError = error;
    consecutiveFaultCount = isRouterFault(error)
      ? consecutiveFaultCount + 1
      : 0;
    if (
      error.failure === 'offline' ||
      error.failure === 'rateLimited' ||
      consecutiveFaultCount >= MAX_CONSECUTIVE_FAULTS
    ) {
      fatalError = error;
      fatalErrorController.abort();
    }
  };

  const requestPaths: SearchSession['requestPaths'] = async (
    points,
    overrides,
  ) => {
    throwIfCancelled();
    requestCount++;
    const routes = await requestRoutes(
      points,
      {
        alternatives: false,
        avoidMotorways,
        avoidTolls,
        vehicle,
        twist,
        ...overrides,
      },
      requestSignal,
    );
    consecutiveFaultCount = 0;
    await completeStep();
    return routes.map((route) => createRoutedPath(route, points));
  };

  return {
    requestPaths,
    requestCandidate: (points, overrides) =>
      limitConcurrency(async () => {
        if (!canRequest()) return null;
        try {
          return (await requestPaths(points, overrides))[0];
        } catch (error) {
          throwIfCancelled();
          // A fatal error aborts the requests in flight, which then reject.
          if (fatalError) return null;
          if (!(error instanceof ProviderError)) throw error;
          recordFailure(error);
          return null;
        }
      }),
    canRequest,
    throwIfStopped() {
      if (fatalError) throw fatalError;
    },
    getFailure: () => lastError,
    yieldToInterface: yieldUnlessCancelled,
    completeStep,
  };
}
