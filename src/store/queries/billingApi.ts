import { createApi } from '@reduxjs/toolkit/query/react';

import type { BillingPlan } from 'services/interfaces/billing';

import { callService } from './storageApi';

export const billingApi = createApi({
  reducerPath: 'billing',
  baseQuery: callService,
  // Prices follow the store account, which can change while the app runs.
  keepUnusedDataFor: 0,
  endpoints: (build) => ({
    getPlans: build.query<BillingPlan[], void>({
      query:
        () =>
        ({ billing }) =>
          billing.getPlans(),
    }),
  }),
});

export const { useGetPlansQuery } = billingApi;
