import type { PurchaseReceipt } from '@/services/billing';
import { toApiError, type ApiError } from '@/services/http';
import type { BillingStatus } from '@/types/billing';

import type { AppThunk } from '../createStore';
import { selectUser } from '../session/sessionSlice';
import { billingStatusReceived, cachedBillingStatusLoaded, selectBillingStatus } from './billingSlice';
import {
  loadBillingStatus,
  loadPendingReceipts,
  removePendingReceipt,
  saveBillingStatus,
  savePendingReceipt,
  type PendingReceipt,
} from './billingStorage';

/** `deferred`: the store took the payment, and the receipt is sent again until the server accepts it. */
export type ReceiptOutcome = 'accepted' | 'deferred' | 'other_account' | 'invalid';
export type PurchaseOutcome = ReceiptOutcome | 'cancelled' | 'failed' | 'subscription_required';
export type RestoreOutcome = ReceiptOutcome | 'nothing_to_restore' | 'failed';

/** Refusals that no retry can change. After any other error the receipt is kept. */
const FINAL_OUTCOMES: Partial<Record<ApiError['code'], ReceiptOutcome>> = {
  invalid_receipt: 'invalid',
  validation_failed: 'invalid',
  receipt_account_mismatch: 'other_account',
};

/** For a storage write whose failure must not stop the request that follows it. */
const ignoreError = (): void => undefined;

function storeStatus(userId: string, status: BillingStatus): AppThunk<Promise<void>> {
  return async (dispatch, getState, { keyValueStorage }) => {
    if (selectUser(getState())?.id !== userId) return;
    dispatch(billingStatusReceived(status));
    await saveBillingStatus(keyValueStorage, userId, status).catch(ignoreError);
  };
}

function sendReceipt(userId: string, receipt: PurchaseReceipt): AppThunk<Promise<ReceiptOutcome>> {
  return async (dispatch, getState, { http }) => {
    if (selectUser(getState())?.id !== userId) return 'deferred';
    try {
      const status = await http.request<BillingStatus>({
        method: 'POST',
        url: '/billing/purchases',
        data: receipt,
        isBackground: true,
      });
      await dispatch(storeStatus(userId, status));
      return 'accepted';
    } catch (error) {
      return FINAL_OUTCOMES[toApiError(error).code] ?? 'deferred';
    }
  };
}

function sendPendingReceipt(userId: string, pending: PendingReceipt): AppThunk<Promise<ReceiptOutcome>> {
  return async (dispatch, _getState, { keyValueStorage }) => {
    const outcome = await dispatch(sendReceipt(userId, pending.receipt));
    if (outcome !== 'deferred')
      await removePendingReceipt(keyValueStorage, userId, pending.id).catch(ignoreError);
    return outcome;
  };
}

/** Loads the cached status, sends the receipts that the server may lack, and fetches the status. Never rejects. */
export function refreshBilling(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { billing, http, keyValueStorage }) => {
    const userId = selectUser(getState())?.id;
    if (!userId) return;

    if (!selectBillingStatus(getState())) {
      const cachedStatus = await loadBillingStatus(keyValueStorage, userId).catch(() => null);
      if (selectUser(getState())?.id !== userId) return;
      dispatch(cachedBillingStatusLoaded(cachedStatus));
    }

    for (const pending of await loadPendingReceipts(keyValueStorage, userId).catch(() => [])) {
      await dispatch(sendPendingReceipt(userId, pending));
    }
    const currentReceipt = await billing.currentEntitlement().catch(() => null);
    if (currentReceipt && (await dispatch(sendReceipt(userId, currentReceipt))) === 'accepted') return;

    const status = await http
      .request<BillingStatus>({ url: '/billing/status', isBackground: true })
      .catch(() => null);
    if (status) await dispatch(storeStatus(userId, status));
  };
}

export function purchaseProduct(productId: string): AppThunk<Promise<PurchaseOutcome>> {
  return async (dispatch, getState, { billing, createUuid, keyValueStorage }) => {
    const userId = selectUser(getState())?.id;
    if (!userId) return 'failed';

    const result = await billing.purchase(productId, userId).catch(() => ({ status: 'failed' as const }));
    if (result.status !== 'purchased') return result.status;

    const pending = { id: createUuid(), receipt: result.receipt };
    // If the device is full, the receipt is still sent now and the store still offers it to `restore`.
    await savePendingReceipt(keyValueStorage, userId, pending).catch(ignoreError);
    return dispatch(sendPendingReceipt(userId, pending));
  };
}

/** Checks for a subscription before the store takes a payment that the server would refuse. */
export function purchaseCreditPack(productId: string): AppThunk<Promise<PurchaseOutcome>> {
  return async (dispatch, getState) => {
    await dispatch(refreshBilling());
    if (!selectBillingStatus(getState())?.capabilities.canBuyCreditPacks) return 'subscription_required';
    return dispatch(purchaseProduct(productId));
  };
}

const RESTORE_OUTCOME_PRIORITY: ReceiptOutcome[] = ['deferred', 'accepted', 'other_account', 'invalid'];

export function restorePurchases(): AppThunk<Promise<RestoreOutcome>> {
  return async (dispatch, getState, { billing }) => {
    const userId = selectUser(getState())?.id;
    const receipts = await billing.restore().catch(() => null);
    if (!userId || !receipts) return 'failed';

    const outcomes = new Set<ReceiptOutcome>();
    for (const receipt of receipts) outcomes.add(await dispatch(sendReceipt(userId, receipt)));
    return RESTORE_OUTCOME_PRIORITY.find((outcome) => outcomes.has(outcome)) ?? 'nothing_to_restore';
  };
}
