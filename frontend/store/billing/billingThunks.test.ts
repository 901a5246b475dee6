import { createFakeBilling } from '@/dev/fakeBilling';
import { createBillingStatus } from '@/dev/inMemoryApi';
import { createTestServices } from '@/dev/testing/createTestServices';
import { createTestStore } from '@/dev/testing/createTestStore';

import {
  purchaseCreditPack,
  purchaseProduct,
  refreshBilling,
  restorePurchases,
  selectBillingStatus,
} from '.';

const PLUS = 'roomwright.plus.monthly';
const PACK = 'roomwright.credits.10';
const PURCHASE_ROUTE = 'POST /billing/purchases';

async function setUpStore({ tier = 'free', paymentOutcome = 'success' } = {}) {
  const testServices = createTestServices({ tier });
  const showPaymentSheet = jest.fn(async () => paymentOutcome);
  testServices.services.billing = createFakeBilling(testServices.services, showPaymentSheet);
  testServices.api.billing.statusAfterPurchase = createBillingStatus('plus');
  return { ...testServices, testServices, showPaymentSheet, store: await createTestStore(testServices) };
}

const getTier = (store) => selectBillingStatus(store.getState()).tier;
const countStoredReceipts = (storage) =>
  [...storage.rows.keys()].filter((key) => key.includes('/billing/receipt/')).length;

test('a paid subscription takes the status that the server answers', async () => {
  const { store } = await setUpStore();
  expect(await store.dispatch(purchaseProduct(PLUS))).toBe('accepted');
  expect(getTier(store)).toBe('plus');
});

test.each([
  ['cancel', 'cancelled'],
  ['failure', 'failed'],
])('a payment that ends in %s leaves the tier', async (paymentOutcome, expectedOutcome) => {
  const { store } = await setUpStore({ paymentOutcome });
  expect(await store.dispatch(purchaseProduct(PLUS))).toBe(expectedOutcome);
  expect(getTier(store)).toBe('free');
});

test('a pack without a subscription never reaches the payment sheet', async () => {
  const { store, showPaymentSheet } = await setUpStore();
  expect(await store.dispatch(purchaseCreditPack(PACK))).toBe('subscription_required');
  expect(showPaymentSheet).not.toHaveBeenCalled();
});

test.each(['network_error', 'store_unavailable', 'purchase_pending', 'subscription_required'])(
  'a receipt that met %s is sent again after a restart',
  async (errorCode) => {
    const { store, api, testServices } = await setUpStore({ tier: 'starter' });
    api.failRequests(PURCHASE_ROUTE, errorCode);
    expect(await store.dispatch(purchaseCreditPack(PACK))).toBe('deferred');

    expect(getTier(await createTestStore(testServices))).toBe('plus');
  },
);

test.each([
  ['invalid_receipt', 'invalid'],
  ['receipt_account_mismatch', 'other_account'],
])('a receipt refused with %s is not kept', async (errorCode, expectedOutcome) => {
  const { store, api, storage } = await setUpStore();
  api.failRequests(PURCHASE_ROUTE, errorCode);
  expect(await store.dispatch(purchaseProduct(PLUS))).toBe(expectedOutcome);
  expect(countStoredReceipts(storage)).toBe(0);
});

test('a receipt reaches the server when the device is full', async () => {
  const { store, storage } = await setUpStore({ tier: 'starter' });
  storage.failWritesAfter(0);
  expect(await store.dispatch(purchaseCreditPack(PACK))).toBe('accepted');
});

test('restore sends the store’s subscription to the server', async () => {
  const { store, services, user } = await setUpStore();
  await services.billing.purchase(PLUS, user.id);
  expect(await store.dispatch(restorePurchases())).toBe('accepted');
  expect(getTier(store)).toBe('plus');
});

test('restore reports a store with no purchase', async () => {
  const { store } = await setUpStore();
  expect(await store.dispatch(restorePurchases())).toBe('nothing_to_restore');
});

test('the last known status holds after an offline restart', async () => {
  const { testServices, setConnected } = await setUpStore({ tier: 'professional' });
  setConnected(false);
  const restartedStore = await createTestStore(testServices);
  await restartedStore.dispatch(refreshBilling());
  expect(getTier(restartedStore)).toBe('professional');
});
