import { useState } from 'react';

import {
  purchaseCreditPack,
  purchaseProduct,
  restorePurchases,
  type PurchaseOutcome,
  type RestoreOutcome,
} from '@/store/billing';
import type { AppThunk } from '@/store/createStore';
import { useAppDispatch } from '@/store/hooks';

type Outcome = PurchaseOutcome | RestoreOutcome;
export type PurchaseNotice = Exclude<Outcome, 'accepted' | 'cancelled'>;

interface Purchases {
  /** The product id in progress, or `'restore'`. */
  pendingRequestId: string | null;
  notice: PurchaseNotice | null;
  dismissNotice(): void;
  /** Each resolves to whether the server recorded a purchase. */
  buySubscription(productId: string): Promise<boolean>;
  buyCreditPack(productId: string): Promise<boolean>;
  restore(): Promise<boolean>;
}

/** Runs one store request at a time. */
export function usePurchases(): Purchases {
  const dispatch = useAppDispatch();
  const [pendingRequestId, setPendingRequestId] = useState<string | null>(null);
  const [notice, setNotice] = useState<PurchaseNotice | null>(null);

  async function runRequest(requestId: string, request: AppThunk<Promise<Outcome>>): Promise<boolean> {
    if (pendingRequestId) return false;
    setPendingRequestId(requestId);
    const outcome = await dispatch(request);
    setPendingRequestId(null);
    if (outcome !== 'accepted' && outcome !== 'cancelled') setNotice(outcome);
    return outcome === 'accepted';
  }

  return {
    pendingRequestId,
    notice,
    dismissNotice: () => setNotice(null),
    buySubscription: (productId) => runRequest(productId, purchaseProduct(productId)),
    buyCreditPack: (productId) => runRequest(productId, purchaseCreditPack(productId)),
    restore: () => runRequest('restore', restorePurchases()),
  };
}
