import { useNavigation } from '@react-navigation/native';

import { useCreditGuard } from '@/hooks/jobs';
import type { RootState } from '@/store/createStore';
import { useAppStore } from '@/store/hooks';
import { selectPlanList, selectSharedPlans } from '@/store/plans';

function selectOnlyPlanId(state: RootState): string | undefined {
  const plans = [...selectPlanList(state, 'live'), ...selectSharedPlans(state)];
  return plans.length === 1 ? plans[0].id : undefined;
}

/** Opens the Rendering Studio, after the Paywall if there is no credit. It asks which plan only if there are several. */
export function useOpenStudio(): (planId?: string) => void {
  const navigation = useNavigation();
  const store = useAppStore();
  const runWithCredit = useCreditGuard('render');
  return (planId) =>
    runWithCredit(() =>
      navigation.navigate('Studio', { planId: planId ?? selectOnlyPlanId(store.getState()) }),
    );
}
