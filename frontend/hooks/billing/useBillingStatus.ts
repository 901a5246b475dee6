import { selectBillingStatus } from '@/store/billing';
import { useAppSelector } from '@/store/hooks';
import type { BillingStatus } from '@/types/billing';

/** `null` until this device has heard the account's status once. */
export function useBillingStatus(): BillingStatus | null {
  return useAppSelector(selectBillingStatus);
}
