import { useBillingStatus, useOpenPaywall } from '@/hooks/billing';

/** Returns a function that runs an action that adds a plan, after the Paywall if the account is at its limit. */
export function usePlanLimitGuard(planCount: number): (action: () => void) => void {
  const planLimit = useBillingStatus()?.capabilities.planLimit ?? Infinity;
  const openPaywall = useOpenPaywall();
  return (action) => (planCount >= planLimit ? openPaywall('plan_limit', action) : action());
}
