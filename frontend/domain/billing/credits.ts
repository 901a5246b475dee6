import type { BillingStatus } from '@/types/billing';

/** Pack credits are in the balance on every tier, but wait for a subscription. */
export function countSpendableCredits({ credits, capabilities }: BillingStatus): number {
  return capabilities.canBuyCreditPacks ? credits.balance : credits.monthly;
}
