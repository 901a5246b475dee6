import { applyChangeSet, diffPlans, isChangeSetEmpty, type AppliedEdit } from '@/domain/plan';
import {
  createHistoryStep,
  EMPTY_HISTORY,
  enqueueChanges,
  recordEdit,
  recordReversal,
  revertStep,
  stampChanges,
  type History,
  type HistoryDirection,
  type HistoryStep,
  type PlanReplica,
} from '@/domain/sync';

import type { AppThunk, RootState } from '../createStore';
import { getReadOnlyReason, isPlanDeleted } from './planRecord';
import { editCommitted, historyChanged } from './plansSlice';
import { selectPlanRecord, selectReachedOfflineLimit, selectReplica } from './selectors';
import type { EditOutcome, EditRefusalReason } from './types';

const ACCEPTED: EditOutcome = { status: 'accepted' };

function createRefusal(reason: EditRefusalReason): EditOutcome {
  return { status: 'refused', reason };
}

function findEditableReplica(state: RootState, planId: string): PlanReplica | EditRefusalReason {
  const record = selectPlanRecord(state, planId);
  const replica = selectReplica(state, planId);
  if (!record || !replica || isPlanDeleted(record) || getReadOnlyReason(record)) return 'read_only';
  return selectReachedOfflineLimit(state) === null ? replica : 'offline_limit';
}

function enqueueEdit(
  planId: string,
  previous: PlanReplica,
  edit: AppliedEdit,
  recordStep: (history: History, step: HistoryStep) => History,
): AppThunk<EditOutcome> {
  return (dispatch, getState, { sync: { engine } }) => {
    if (!engine) return createRefusal('read_only');
    const serverTimeMs = engine.device.getServerTimeMs();
    const changes = stampChanges(previous.plan, edit.changes, edit.automaticIds, serverTimeMs);
    const replica = enqueueChanges(previous, changes, engine.device.allocateSequenceNumber());
    const step = createHistoryStep(previous.plan, replica.plan, changes, edit.automaticIds);
    const history = recordStep(getState().plans.histories[planId] ?? EMPTY_HISTORY, step);
    dispatch(editCommitted({ planId, replica, history, editedAt: new Date(serverTimeMs).toISOString() }));
    engine.scheduler.requestPush(planId);
    return ACCEPTED;
  };
}

/** Applies `edit` as one undo step and one queued operation. */
export function applyEdit(planId: string, edit: AppliedEdit): AppThunk<EditOutcome> {
  return (dispatch, getState) => {
    if (isChangeSetEmpty(edit.changes)) return ACCEPTED;
    const replica = findEditableReplica(getState(), planId);
    if (typeof replica === 'string') return createRefusal(replica);
    // An edit that was computed before a remote change arrived has not been repaired against it.
    const isStale = !isChangeSetEmpty(diffPlans(applyChangeSet(replica.plan, edit.changes), edit.plan));
    return isStale ? createRefusal('plan_changed') : dispatch(enqueueEdit(planId, replica, edit, recordEdit));
  };
}

/** Undoes or redoes one step. A step that another device's changes have made impossible is dropped. */
export function revertLastStep(planId: string, direction: HistoryDirection): AppThunk<EditOutcome> {
  return (dispatch, getState) => {
    const history = getState().plans.histories[planId];
    const step = history?.[direction].at(-1);
    if (!history || !step) return ACCEPTED;
    const replica = findEditableReplica(getState(), planId);
    if (typeof replica === 'string') return createRefusal(replica);

    const edit = revertStep(replica.plan, step);
    if (edit) {
      return dispatch(
        enqueueEdit(planId, replica, edit, (_, reversal) => recordReversal(history, direction, reversal)),
      );
    }
    dispatch(historyChanged({ planId, history: recordReversal(history, direction, null) }));
    return createRefusal('plan_changed');
  };
}
