import { useEffect, useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { EMPTY_PLAN, type AppliedEdit } from '@/domain/plan';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  applyEdit,
  getPlanName,
  getReadOnlyReason,
  getSyncState,
  revertLastStep,
  selectHasHistoryStep,
  selectIsSaving,
  selectPlanDocumentStatus,
  selectPlanRecord,
  type EditOutcome,
  type PlanDocumentStatus,
  type ReadOnlyReason,
  type SyncState,
} from '@/store/plans';
import { followPlan, loadPlan } from '@/store/sync';
import type { Plan } from '@/types/plan';

import { usePlanContent } from './usePlanContent';

export interface PlanDocument {
  status: PlanDocumentStatus;
  /** `EMPTY_PLAN` until the content is loaded. */
  plan: Plan;
  name: string;
  syncState: SyncState;
  /** An edit is not on storage yet, or is on its way to a server that answers. */
  isSaving: boolean;
  readOnlyReason: ReadOnlyReason | null;
  canUndo: boolean;
  canRedo: boolean;
  applyEdit(edit: AppliedEdit): EditOutcome;
  undo(): EditOutcome;
  redo(): EditOutcome;
  /** Loads the plan again after a failure. */
  retry(): void;
}

/** Opens a plan for editing, with other people's edits arriving as they are made. */
export function usePlanDocument(planId: string): PlanDocument {
  const dispatch = useAppDispatch();
  const plan = usePlanContent(planId, 'always') ?? EMPTY_PLAN;
  useEffect(() => dispatch(followPlan(planId)), [dispatch, planId]);

  const details = useAppSelector((state) => {
    const record = selectPlanRecord(state, planId);
    const readOnlyReason = record ? getReadOnlyReason(record) : null;
    return {
      status: selectPlanDocumentStatus(state, planId),
      name: record ? getPlanName(record) : '',
      syncState: record ? getSyncState(record) : 'synced',
      isSaving: selectIsSaving(state, planId),
      readOnlyReason,
      canUndo: !readOnlyReason && selectHasHistoryStep(state, planId, 'undo'),
      canRedo: !readOnlyReason && selectHasHistoryStep(state, planId, 'redo'),
    };
  }, shallowEqual);

  const commands = useMemo(
    () => ({
      applyEdit: (edit: AppliedEdit) => dispatch(applyEdit(planId, edit)),
      undo: () => dispatch(revertLastStep(planId, 'undo')),
      redo: () => dispatch(revertLastStep(planId, 'redo')),
      retry: () => void dispatch(loadPlan(planId, 'always')),
    }),
    [dispatch, planId],
  );

  return useMemo(() => ({ plan, ...details, ...commands }), [plan, details, commands]);
}
