import { shallowEqual } from 'react-redux';

import { useAppSelector } from '@/store/hooks';
import { getPlanName, selectPlanRecord, selectSharedBy } from '@/store/plans';
import { selectPresence } from '@/store/sharing';
import type { PlanSummary } from '@/types/plan';
import type { Presence } from '@/types/sharing';

/** The owner of a plan that the account has joined. It is `null` for the account's own plan. */
export function useSharedBy(planId: string): PlanSummary['sharedBy'] {
  return useAppSelector((state) => selectSharedBy(state, planId), shallowEqual);
}

/** The server's last summary of a plan that the account owns or has joined. */
export function usePlanSummary(planId: string): PlanSummary | null {
  return useAppSelector((state) => {
    const record = selectPlanRecord(state, planId);
    return record ? { ...record.summary, name: getPlanName(record) } : null;
  }, shallowEqual);
}

/** `presenceKey` is the plan's id in the editor, and the link's token in the viewer. */
export function usePresence(presenceKey: string): Presence | null {
  return useAppSelector((state) => selectPresence(state, presenceKey) ?? null);
}
