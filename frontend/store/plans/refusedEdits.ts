import { omitForeignObjects } from '@/domain/objects';
import { repairPlan } from '@/domain/plan';
import { createReplica, getCopyName } from '@/domain/sync';

import { loadProducts } from '../catalog/catalogThunks';
import type { AppThunk } from '../createStore';
import { createActionThunk, type PlanActionThunk } from './actionContext';
import { addPlan, isAtPlanLimit } from './planActions';
import { getLossReason, getPlanName } from './planRecord';
import { editsDiscarded, plansRemoved, summariesReceived } from './plansSlice';
import { selectPlanRecord, selectReplica } from './selectors';

/** Drops the operations that the server refused, and returns to the server's version of the plan. */
export function discardRefusedEdits(planId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { sync: { engine } }) => {
    await engine?.cache.loadContent(planId);
    const record = selectPlanRecord(getState(), planId);
    const replica = selectReplica(getState(), planId);
    if (!engine || !record?.refusalReason || !replica) return;
    if (record.summary.version === 0) {
      dispatch(plansRemoved([planId]));
      return;
    }
    dispatch(editsDiscarded({ planId, replica: createReplica(replica.base, replica.baseVersion) }));
    if (record.refusalReason === getLossReason(record)) {
      const deletedAt = new Date(engine.device.getServerTimeMs()).toISOString();
      dispatch(summariesReceived([{ ...record.summary, deletedAt }]));
    }
    void engine.scheduler.syncAccount();
  };
}

/** Makes a new plan of the refused content. The edits are discarded only once the copy is safe. */
export function saveRefusedEditsAsCopy(planId: string): PlanActionThunk {
  return createActionThunk(async (context) => {
    const { createUuid, dispatch, engine, getState } = context;
    const isAtLimit = await isAtPlanLimit(context);
    await engine.cache.loadContent(planId);
    const record = selectPlanRecord(getState(), planId);
    const replica = selectReplica(getState(), planId);
    if (!record || !replica) return { status: 'failed' };
    if (!record.refusalReason) return { status: 'done', planId };
    if (isAtLimit) return { status: 'plan_limit' };

    // The server admits another person's object only to the plan in which they placed it.
    await dispatch(loadProducts(Object.values(replica.plan.items).map(({ productId }) => productId)));
    const items = omitForeignObjects(replica.plan.items, getState().catalog.entries);
    const content = repairPlan({ ...replica.plan, items });
    const outcome = await addPlan(context, createUuid(), getCopyName(getPlanName(record)), content);
    if (outcome.status !== 'done') return outcome;
    const isCopyOnServer = selectPlanRecord(getState(), outcome.planId)?.pendingOperationCount === 0;
    if (isCopyOnServer || (await engine.persister.flush())) await dispatch(discardRefusedEdits(planId));
    const hasOmittedObjects = Object.keys(items).length < Object.keys(replica.plan.items).length;
    return hasOmittedObjects ? { ...outcome, hasOmittedObjects } : outcome;
  });
}
