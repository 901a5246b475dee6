import { addMonths } from 'date-fns/addMonths';

import type { Billing, PurchaseReceipt, StoreProduct } from '@/services/billing';
import type { Services } from '@/services/types';

export type FakeOutcome = 'success' | 'cancel' | 'failure';

const STORAGE_KEY = 'dev/fakeBilling';

/** While this key is set, the store sells nothing, as in a build with no store bridge. */
const DISCONNECT_KEY = 'dev/disconnectStore';

const PRODUCTS: StoreProduct[] = [
  { productId: 'roomwright.starter.monthly', displayPrice: '€4.99' },
  { productId: 'roomwright.plus.monthly', displayPrice: '€9.99' },
  { productId: 'roomwright.professional.monthly', displayPrice: '€24.99' },
  { productId: 'roomwright.credits.10', displayPrice: '€2.99' },
  { productId: 'roomwright.credits.50', displayPrice: '€11.99' },
  { productId: 'roomwright.credits.200', displayPrice: '€34.99' },
];

/** The receipt format that the dev server's verifier accepts. */
interface FakeTransaction {
  transactionId: string;
  productId: string;
  accountId: string;
  purchasedAt: string;
  expiresAt: string | null;
}

function toReceipt(transaction: FakeTransaction): PurchaseReceipt {
  return { store: 'app_store', productId: transaction.productId, receipt: JSON.stringify(transaction) };
}

/** A store that takes no money. `chooseOutcome` plays the part of its payment sheet. */
export function createFakeBilling(
  { keyValueStorage, createUuid, getTimeMs }: Pick<Services, 'keyValueStorage' | 'createUuid' | 'getTimeMs'>,
  chooseOutcome: (productId: string) => Promise<FakeOutcome>,
): Billing {
  async function loadActiveSubscription(): Promise<PurchaseReceipt | null> {
    const transaction: FakeTransaction | null = JSON.parse(
      (await keyValueStorage.getItem(STORAGE_KEY)) ?? 'null',
    );
    return transaction?.expiresAt && Date.parse(transaction.expiresAt) > getTimeMs()
      ? toReceipt(transaction)
      : null;
  }

  return {
    getProducts: async () => ((await keyValueStorage.getItem(DISCONNECT_KEY)) ? [] : PRODUCTS),
    async purchase(productId, accountId) {
      const outcome = await chooseOutcome(productId);
      if (outcome !== 'success') return { status: outcome === 'cancel' ? 'cancelled' : 'failed' };

      const isSubscription = productId.endsWith('.monthly');
      const transaction: FakeTransaction = {
        transactionId: createUuid(),
        productId,
        accountId,
        purchasedAt: new Date(getTimeMs()).toISOString(),
        expiresAt: isSubscription ? addMonths(getTimeMs(), 1).toISOString() : null,
      };
      if (isSubscription) await keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(transaction));
      return { status: 'purchased', receipt: toReceipt(transaction) };
    },
    async restore() {
      const receipt = await loadActiveSubscription();
      return receipt ? [receipt] : [];
    },
    currentEntitlement: loadActiveSubscription,
  };
}
