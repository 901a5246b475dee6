import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { findEntity } from '@/domain/plan';
import { type Conflict } from '@/domain/sync';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { copyTracing } from '@/store/photo';
import {
  conflictReviewed,
  discardRefusedEdits,
  saveRefusedEditsAsCopy,
  selectPlanRecord,
  selectReachedOfflineLimit,
  selectReplica,
  selectSharedBy,
  type PlanActionOutcome,
  type RefusalReason,
} from '@/store/plans';
import { savePlans, selectHasStorageFailure } from '@/store/sync';

export interface SyncNoticeState {
  conflict: Conflict | null;
  /** The entities of `conflict` that are still on the plan. */
  changedEntityIds: string[];
  refusalReason: RefusalReason | null;
  /** The plan belongs to someone else. */
  isShared: boolean;
  hasStorageFailure: boolean;
  /** The limit on offline edits, once it is reached. */
  reachedOfflineLimit: number | null;
  reviewConflict(): void;
  saveAsCopy(): Promise<PlanActionOutcome>;
  discardEdits(): Promise<void>;
  /** Resolves to whether everything is on storage now. */
  retryStorage(): Promise<boolean>;
}

/** What the user has to know about saving this plan, and the answers that they can give. */
export function useSyncNotices(planId: string): SyncNoticeState {
  const dispatch = useAppDispatch();

  const notices = useAppSelector(
    (state) => ({
      conflict: selectPlanRecord(state, planId)?.conflict ?? null,
      refusalReason: selectPlanRecord(state, planId)?.refusalReason ?? null,
      isShared: selectSharedBy(state, planId) !== null,
      hasStorageFailure: selectHasStorageFailure(state),
      reachedOfflineLimit: selectReachedOfflineLimit(state),
    }),
    shallowEqual,
  );

  const changedEntityIds = useAppSelector((state) => {
    const plan = selectReplica(state, planId)?.plan;
    return (
      selectPlanRecord(state, planId)?.conflict?.entityIds.filter((id) => plan && findEntity(plan, id)) ?? []
    );
  }, shallowEqual);

  const commands = useMemo(
    () => ({
      reviewConflict: () => void dispatch(conflictReviewed({ planId })),
      async saveAsCopy() {
        const outcome = await dispatch(saveRefusedEditsAsCopy(planId));
        if (outcome.status === 'done') void dispatch(copyTracing(planId, outcome.planId));
        return outcome;
      },
      discardEdits: () => dispatch(discardRefusedEdits(planId)),
      retryStorage: () => dispatch(savePlans()),
    }),
    [dispatch, planId],
  );

  return { ...notices, changedEntityIds, ...commands };
}
