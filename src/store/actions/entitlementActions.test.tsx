import { selectTier } from 'store/slices/tierSlice';

import { createTestStore } from '../../../test/createTestStore';
import {
  purchasePlan,
  restorePurchase,
  verifyEntitlement,
} from './entitlementActions';

const DAY_MS = 24 * 60 * 60 * 1000;
const getTier = (store) => selectTier(store.getState());

test.each(['monthly', 'annual', 'lifetime'])(
  'buying the %s plan grants Pro',
  async (plan) => {
    const { store } = await createTestStore();
    await store.dispatch(purchasePlan(plan));
    expect(store.getState().tier.entitlement).toMatchObject({
      tier: 'pro',
      plan,
    });
  },
);

test.each(['failed', 'cancelled', 'pending'])(
  'a %s purchase leaves the tier free',
  async (outcome) => {
    const { store, adapters } = await createTestStore();
    adapters.billing.controls.purchaseOutcome = outcome;
    await Promise.allSettled([store.dispatch(purchasePlan('annual'))]);
    expect(getTier(store)).toBe('free');
  },
);

test('restoring finds a purchase made on another phone', async () => {
  const { store, adapters } = await createTestStore();
  await adapters.billing.setOwnedPlan('lifetime');
  await store.dispatch(restorePurchase());
  expect(getTier(store)).toBe('pro');
});

test('a store that reports no purchase ends Pro', async () => {
  const { store, adapters } = await createTestStore({ ownedPlan: 'annual' });
  await adapters.billing.setOwnedPlan(null);
  await store.dispatch(verifyEntitlement());
  expect(getTier(store)).toBe('free');
});

test('a relaunch with the store unreachable keeps Pro', async () => {
  const { adapters } = await createTestStore({ ownedPlan: 'monthly' });
  adapters.billing.controls.isUnreachable = true;
  const { store } = await createTestStore({ adapters });
  expect(getTier(store)).toBe('pro');
});

test('an expired subscription ends while the store stays unreachable', async () => {
  const { store, adapters } = await createTestStore({ ownedPlan: 'monthly' });
  adapters.billing.controls.isUnreachable = true;
  adapters.clock.advance(32 * DAY_MS);
  await store.dispatch(verifyEntitlement());
  expect(getTier(store)).toBe('free');
});

test('a slow verification does not undo a purchase that overtook it', async () => {
  const { store, adapters } = await createTestStore();
  let resolveVerification;
  adapters.billing.currentEntitlement = () =>
    new Promise((resolve) => (resolveVerification = resolve));
  const verification = store.dispatch(verifyEntitlement());
  await store.dispatch(purchasePlan('annual'));

  resolveVerification({ tier: 'free' });
  await verification;

  expect(getTier(store)).toBe('pro');
});
