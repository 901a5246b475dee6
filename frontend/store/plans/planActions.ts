import { diffPlans, EMPTY_PLAN } from '@/domain/plan';
import { EMPTY_REPLICA, enqueueChanges, getCopyName } from '@/domain/sync';
import type { Plan } from '@/types/plan';

import { selectCapabilities } from '../billing/billingSlice';
import { createActionThunk, type ActionContext, type PlanActionThunk } from './actionContext';
import { countPendingChanges, getPlanName, isPlanDeleted } from './planRecord';
import { fieldsChanged, planCreated, plansRemoved } from './plansSlice';
import { selectIsAtPlanLimit, selectPlanRecord, selectReplica } from './selectors';
import type { PendingFields, PlanActionOutcome, RefusalReason } from './types';

function toOutcome(planId: string, refusalReason: RefusalReason | null): PlanActionOutcome {
  if (refusalReason === null) return { status: 'done', planId };
  return refusalReason === 'plan_limit' || refusalReason === 'read_only' || refusalReason === 'product_locked'
    ? { status: refusalReason }
    : { status: 'failed' };
}

/** Decides on fresh data, since another device may have deleted a plan or bought a subscription. */
export async function isAtPlanLimit({ engine, getState }: ActionContext): Promise<boolean> {
  if (selectIsAtPlanLimit(getState())) await engine.scheduler.syncAccount();
  return selectIsAtPlanLimit(getState());
}

/** Stores the plan's pending changes and tries once to send them. What could not be sent stays queued. */
async function submitChanges(
  { engine, getState }: ActionContext,
  planId: string,
): Promise<RefusalReason | null> {
  const isStored = await engine.persister.flush();
  const needsServer = !isStored || !selectCapabilities(getState())?.hasOfflineAccess;
  if (!needsServer) {
    engine.scheduler.requestPush(planId);
    return null;
  }
  const refusalReason = await engine.scheduler.pushNow(planId);
  // Creating, deleting and restoring can change which other plans are read-only.
  void engine.scheduler.refreshList('live');
  return refusalReason;
}

export async function addPlan(
  context: ActionContext,
  planId: string,
  name: string,
  content: Plan,
): Promise<PlanActionOutcome> {
  const { dispatch, engine, getState } = context;
  const now = new Date(engine.device.getServerTimeMs()).toISOString();
  const summary = {
    id: planId,
    name,
    version: 0,
    createdAt: now,
    updatedAt: now,
    deletedAt: null,
    readOnly: false,
    thumbnailKey: null,
    lastEditorName: null,
    sharedBy: null,
  };
  const changes = diffPlans(EMPTY_PLAN, content);
  const replica = enqueueChanges(EMPTY_REPLICA, changes, engine.device.allocateSequenceNumber());
  dispatch(planCreated({ summary, replica }));

  await submitChanges(context, planId);
  const refusalReason = selectPlanRecord(getState(), planId)?.refusalReason ?? null;
  if (refusalReason) dispatch(plansRemoved([planId]));
  return toOutcome(planId, refusalReason);
}

export function createPlan(name: string, content: Plan): PlanActionThunk {
  return createActionThunk(async (context) => {
    if (await isAtPlanLimit(context)) return { status: 'plan_limit' };
    return addPlan(context, context.createUuid(), name.trim(), content);
  });
}

export function duplicatePlan(sourcePlanId: string): PlanActionThunk {
  return createActionThunk(async (context) => {
    const { createUuid, engine, getState } = context;
    if (await isAtPlanLimit(context)) return { status: 'plan_limit' };
    const source = selectPlanRecord(getState(), sourcePlanId);
    if (!source) return { status: 'failed' };
    const copy = { id: createUuid(), name: getCopyName(getPlanName(source)) };

    if (countPendingChanges(source) === 0) {
      const result = await engine.scheduler.duplicateOnServer(sourcePlanId, copy);
      if (result !== 'unreachable') return toOutcome(copy.id, result);
    }
    // With the same id, a copy that the server did make merges with this one.
    await engine.cache.loadContent(sourcePlanId);
    const content = selectReplica(getState(), sourcePlanId)?.plan;
    return content ? addPlan(context, copy.id, copy.name, content) : { status: 'offline' };
  });
}

function changeFields(planId: string, getFields: (context: ActionContext) => PendingFields): PlanActionThunk {
  return createActionThunk(async (context) => {
    if (!selectPlanRecord(context.getState(), planId)) return { status: 'failed' };
    context.dispatch(fieldsChanged({ planId, fields: getFields(context) }));
    return toOutcome(planId, await submitChanges(context, planId));
  });
}

export function renamePlan(planId: string, name: string): PlanActionThunk {
  return changeFields(planId, () => ({ name: name.trim() }));
}

export function deletePlan(planId: string): PlanActionThunk {
  return changeFields(planId, ({ engine }) => ({
    deletedAt: new Date(engine.device.getServerTimeMs()).toISOString(),
  }));
}

export function restorePlan(planId: string): PlanActionThunk {
  return async (dispatch, getState) => {
    const outcome = await dispatch(changeFields(planId, () => ({ deletedAt: null })));
    // A push that was already running can be the one that receives the server's refusal.
    const record = selectPlanRecord(getState(), planId);
    return outcome.status === 'done' && record && isPlanDeleted(record) ? { status: 'failed' } : outcome;
  };
}
