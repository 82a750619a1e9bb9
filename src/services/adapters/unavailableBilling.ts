import type { Billing } from 'services/interfaces/billing';

/** The stores' billing APIs are native, and this build includes no module that calls them. */
export function createUnavailableBilling(): Billing {
  const rejectRequest = (): Promise<never> =>
    Promise.reject(new Error('This build has no store billing module'));
  return {
    getPlans: rejectRequest,
    purchase: rejectRequest,
    restore: rejectRequest,
    currentEntitlement: rejectRequest,
  };
}
