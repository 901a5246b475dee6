import { useMemo } from 'react';

import { useAppDispatch } from '@/store/hooks';
import { copyTracing } from '@/store/photo';
import {
  createPlan,
  deletePlan,
  duplicatePlan,
  renamePlan,
  restorePlan,
  type PlanActionOutcome,
} from '@/store/plans';
import { leaveSharedPlan } from '@/store/sharing';
import type { Plan } from '@/types/plan';

/** None of these rejects. */
export interface PlanActions {
  createPlan(name: string, content: Plan): Promise<PlanActionOutcome>;
  renamePlan(planId: string, name: string): Promise<PlanActionOutcome>;
  duplicatePlan(planId: string): Promise<PlanActionOutcome>;
  deletePlan(planId: string): Promise<PlanActionOutcome>;
  restorePlan(planId: string): Promise<PlanActionOutcome>;
  leavePlan(planId: string): Promise<PlanActionOutcome>;
}

export function usePlanActions(): PlanActions {
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      createPlan: (name, content) => dispatch(createPlan(name, content)),
      renamePlan: (planId, name) => dispatch(renamePlan(planId, name)),
      async duplicatePlan(planId) {
        const outcome = await dispatch(duplicatePlan(planId));
        if (outcome.status === 'done') void dispatch(copyTracing(planId, outcome.planId));
        return outcome;
      },
      deletePlan: (planId) => dispatch(deletePlan(planId)),
      restorePlan: (planId) => dispatch(restorePlan(planId)),
      leavePlan: (planId) => dispatch(leaveSharedPlan(planId)),
    }),
    [dispatch],
  );
}
