import type { components } from '@/types/api.generated';

/** Proof of a purchase, in the form that `POST /billing/purchases` verifies. */
export type PurchaseReceipt = components['schemas']['PurchaseRequest'];

export interface StoreProduct {
  productId: string;
  /** The price in the storefront's currency and locale, such as "€4.99". */
  displayPrice: string;
}

export type PurchaseResult =
  { status: 'purchased'; receipt: PurchaseReceipt } | { status: 'cancelled' } | { status: 'failed' };

/** The app store's billing. The app grants nothing itself: it forwards receipts to the server. */
export interface Billing {
  /** Resolves to an empty list when no store is connected. */
  getProducts(): Promise<StoreProduct[]>;
  /** `accountId` binds the receipt to the account (`appAccountToken`, `obfuscatedExternalAccountId`). */
  purchase(productId: string, accountId: string): Promise<PurchaseResult>;
  /** Asks the store for every receipt of the store account. It may show a sign-in prompt. */
  restore(): Promise<PurchaseReceipt[]>;
  /** The receipt of the active subscription, read without a prompt. */
  currentEntitlement(): Promise<PurchaseReceipt | null>;
}

/** The `Billing` of a build that has no store bridge. */
export const disconnectedBilling: Billing = {
  getProducts: async () => [],
  purchase: async () => ({ status: 'failed' }),
  restore: async () => [],
  currentEntitlement: async () => null,
};
