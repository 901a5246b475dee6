import { useOpenPaywall } from '@/hooks/billing';
import { selectBillingStatus } from '@/store/billing';
import { useAppStore } from '@/store/hooks';

/** Returns a function that runs an action that needs a credit, after the Paywall if the balance is zero. */
export function useCreditGuard(): (action: () => void) => void {
  const store = useAppStore();
  const openPaywall = useOpenPaywall();
  const hasNoCredits = (): boolean => selectBillingStatus(store.getState())?.credits.balance === 0;

  return (action) => {
    if (!hasNoCredits()) return action();
    openPaywall('credits', () => {
      if (!hasNoCredits()) action();
    });
  };
}
