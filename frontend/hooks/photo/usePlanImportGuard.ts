import { useOpenPaywall } from '@/hooks/billing';
import { useCreditGuard } from '@/hooks/jobs';
import { useAppStore } from '@/store/hooks';
import { selectCanImportPlan } from '@/store/photo';

/** Returns a function that runs an action once the account has a credit and room for another plan. */
export function usePlanImportGuard(): (action: () => void) => void {
  const store = useAppStore();
  const openPaywall = useOpenPaywall();
  const runWithCredit = useCreditGuard('photo_plan');
  // Credits come first, because the tier that has them also holds more plans than the free one.
  return (action) =>
    runWithCredit(() =>
      selectCanImportPlan(store.getState()) ? action() : openPaywall('plan_limit', action),
    );
}
