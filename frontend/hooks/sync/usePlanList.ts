import { useCallback, useEffect, useState } from 'react';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  selectPlanList,
  selectPlanListStatus,
  selectSharedPlans,
  type PlanListItem,
  type PlanListStatus,
} from '@/store/plans';
import { refreshPlans, type PlanListKind } from '@/store/sync';

export interface PlanList {
  status: PlanListStatus;
  plans: PlanListItem[];
  /** Whether a call of `refresh` is in progress. The refresh on mount does not count. */
  isRefreshing: boolean;
  refresh(): Promise<void>;
}

function usePlansOfKind(kind: PlanListKind): PlanList {
  const dispatch = useAppDispatch();
  const status = useAppSelector((state) => selectPlanListStatus(state, kind));
  const plans = useAppSelector((state) => selectPlanList(state, kind));
  const [isRefreshing, setIsRefreshing] = useState(false);

  useEffect(() => {
    void dispatch(refreshPlans(kind));
  }, [dispatch, kind]);

  const refresh = useCallback(async () => {
    setIsRefreshing(true);
    await dispatch(refreshPlans(kind));
    setIsRefreshing(false);
  }, [dispatch, kind]);

  return { status, plans, isRefreshing, refresh };
}

/** The account's own plans, last edited first. */
export function usePlanList(): PlanList {
  return usePlansOfKind('live');
}

/** The plans that can still be restored, last deleted first. */
export function useDeletedPlans(): PlanList {
  return usePlansOfKind('deleted');
}

/** Other people's plans that the account can edit, last edited first. `usePlanList` refreshes them too. */
export function useSharedPlans(): PlanListItem[] {
  return useAppSelector(selectSharedPlans);
}
