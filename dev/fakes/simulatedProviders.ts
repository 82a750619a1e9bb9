import {
  ProviderError,
  type ProviderFailure,
} from 'domain/routing/providerError';
import type { Providers } from 'services/interfaces/appAdapters';

export interface NetworkControls {
  isOffline: boolean;
  latencyMs: number;
  failures: Partial<Record<keyof Providers, ProviderFailure>>;
  requestCounts: Record<keyof Providers, number>;
}

export interface SimulatedProviders extends Providers {
  network: NetworkControls;
}

/** Puts switches for latency and failures in front of real or fake providers. */
export function simulateNetwork({
  router,
  geocoder,
  bumpSource,
}: Providers): SimulatedProviders {
  const network: NetworkControls = {
    isOffline: false,
    latencyMs: 0,
    failures: {},
    requestCounts: { router: 0, geocoder: 0, bumpSource: 0 },
  };

  function wrapRequest<Arguments extends unknown[], Result>(
    provider: keyof Providers,
    request: (...args: Arguments) => Promise<Result>,
  ): (...args: Arguments) => Promise<Result> {
    return async (...args) => {
      network.requestCounts[provider]++;
      if (network.latencyMs > 0)
        await new Promise((resolve) => setTimeout(resolve, network.latencyMs));
      const failure = network.isOffline
        ? 'offline'
        : network.failures[provider];
      if (failure)
        throw new ProviderError(
          failure,
          `Simulated ${provider} failure: ${failure}`,
        );
      return request(...args);
    };
  }

  return {
    network,
    router: { route: wrapRequest('router', router.route) },
    geocoder: { search: wrapRequest('geocoder', geocoder.search) },
    bumpSource: { near: wrapRequest('bumpSource', bumpSource.near) },
  };
}
