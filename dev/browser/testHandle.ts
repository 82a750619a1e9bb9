import type { AppRuntime } from 'createAppRuntime';
import type { PlanId } from 'domain/tiers/entitlement';
import { createValhallaRouter } from 'services/adapters/valhallaRouter';
import { verifyEntitlement } from 'store/actions/entitlementActions';
import { storageApi } from 'store/queries/storageApi';

import { loadSampleDrives } from '../sampleDrives';
import type { BrowserAdapters } from './createBrowserAdapters';

/** Gives browser tests the stand-ins and the app's runtime as `window.bendwise`. */
export function exposeTestHandle(
  adapters: BrowserAdapters,
  { services, store }: AppRuntime,
): void {
  const refreshQueries = (): unknown =>
    store.dispatch(
      storageApi.util.invalidateTags(['Routes', 'Drives', 'Memories']),
    );
  Object.assign(window, {
    bendwise: {
      adapters,
      services,
      store,
      refreshQueries,
      connectRouter: (baseUrl: string) =>
        void Object.assign(adapters.router, createValhallaRouter({ baseUrl })),
      loadSampleDrives: () => loadSampleDrives(services).then(refreshQueries),
      setOwnedPlan: (planId: PlanId | null) =>
        adapters.billing
          .setOwnedPlan(planId)
          .then(() => store.dispatch(verifyEntitlement())),
    },
  });
}
