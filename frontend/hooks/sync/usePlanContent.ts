import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectReplica } from '@/store/plans';
import { loadPlan, retainPlan } from '@/store/sync';
import type { Plan } from '@/types/plan';

/** The plan's content from storage or the server, or `null` while it is loading or unavailable. */
export function usePlanContent(
  planId: string | undefined,
  pullPolicy: 'always' | 'ifStale' = 'ifStale',
): Plan | null {
  const dispatch = useAppDispatch();

  useEffect(() => {
    if (!planId) return;
    const release = dispatch(retainPlan(planId));
    void dispatch(loadPlan(planId, pullPolicy));
    return release;
  }, [dispatch, planId, pullPolicy]);

  return useAppSelector((state) => (planId && selectReplica(state, planId)?.plan) || null);
}
