import type { PurchaseReceipt } from '@/services/billing';
import type { KeyValueStorage } from '@/services/types';
import type { BillingStatus } from '@/types/billing';

const getStatusKey = (userId: string): string => `account/${userId}/billing/status`;
const getReceiptPrefix = (userId: string): string => `account/${userId}/billing/receipt/`;

/** A paid purchase that the server has not acknowledged. */
export interface PendingReceipt {
  id: string;
  receipt: PurchaseReceipt;
}

export async function loadBillingStatus(
  storage: KeyValueStorage,
  userId: string,
): Promise<BillingStatus | null> {
  return JSON.parse((await storage.getItem(getStatusKey(userId))) ?? 'null');
}

export function saveBillingStatus(
  storage: KeyValueStorage,
  userId: string,
  status: BillingStatus,
): Promise<void> {
  return storage.setItem(getStatusKey(userId), JSON.stringify(status));
}

export async function loadPendingReceipts(
  storage: KeyValueStorage,
  userId: string,
): Promise<PendingReceipt[]> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(getReceiptPrefix(userId)));
  if (keys.length === 0) return [];
  return (await storage.multiGet(keys)).flatMap(([, value]) => (value ? [JSON.parse(value)] : []));
}

export function savePendingReceipt(
  storage: KeyValueStorage,
  userId: string,
  pending: PendingReceipt,
): Promise<void> {
  return storage.setItem(getReceiptPrefix(userId) + pending.id, JSON.stringify(pending));
}

export function removePendingReceipt(
  storage: KeyValueStorage,
  userId: string,
  receiptId: string,
): Promise<void> {
  return storage.removeItem(getReceiptPrefix(userId) + receiptId);
}
