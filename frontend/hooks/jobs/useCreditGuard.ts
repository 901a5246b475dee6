import { countSpendableCredits } from '@/domain/billing';
import { useOpenPaywall } from '@/hooks/billing';
import { selectBillingStatus } from '@/store/billing';
import { useAppStore } from '@/store/hooks';
import type { JobKind } from '@/types/jobs';

/**
 * Returns a function that runs an action that needs a credit, after the Paywall if there is none to spend.
 * At the entry to a flow, `reason` is its job kind, so that the Paywall describes what the credit buys.
 */
export function useCreditGuard(reason: JobKind | 'credits' = 'credits'): (action: () => void) => void {
  const store = useAppStore();
  const openPaywall = useOpenPaywall();
  return (action) => {
    const status = selectBillingStatus(store.getState());
    if (status && countSpendableCredits(status) <= 0) openPaywall(reason, action);
    else action();
  };
}
