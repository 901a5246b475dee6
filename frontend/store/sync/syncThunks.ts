import type { AppThunk } from '../createStore';
import { isContentCurrent } from '../plans/planRecord';
import { loadFailureChanged } from '../plans/plansSlice';
import { selectPlanRecord, selectReplica } from '../plans/selectors';
import type { PlanListKind } from './syncSlice';

/** Sends everything that is pending and refreshes the list of `kind`. Never rejects. */
export function refreshPlans(kind: PlanListKind = 'live'): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { sync: { engine } }) => {
    await (kind === 'live' ? engine?.scheduler.syncAccount() : engine?.scheduler.refreshList(kind));
  };
}

/** Keeps the plan's content in memory and up to date until the returned function is called. */
export function retainPlan(planId: string): AppThunk<(() => void) | undefined> {
  return (_dispatch, _getState, { sync: { engine } }) => engine?.cache.retainContent(planId);
}

/** Receives the plan's changes as they are made, and its presence, until the returned function is called. */
export function followPlan(planId: string): AppThunk<(() => void) | undefined> {
  return (_dispatch, _getState, { sync: { engine } }) => engine?.live.followPlan(planId);
}

/**
 * Shows the stored content at once, then asks the server for changes: `always`, or only `ifStale` by the
 * plan list. Never rejects.
 */
export function loadPlan(planId: string, pullPolicy: 'always' | 'ifStale'): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { sync: { engine } }) => {
    if (!engine) return;
    if (getState().plans.loadFailures[planId])
      engine.dispatch(loadFailureChanged({ planId, failure: undefined }));
    if (!(await engine.loadAccount())) {
      engine.dispatch(loadFailureChanged({ planId, failure: 'error' }));
      return;
    }
    await engine.cache.loadContent(planId);
    const record = selectPlanRecord(getState(), planId);
    const isCurrent = record && isContentCurrent(record) && selectReplica(getState(), planId);
    if (pullPolicy === 'always' || !isCurrent) await engine.scheduler.pullNow(planId);
  };
}

/** Resolves to whether everything is on storage now. */
export function savePlans(): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, { sync: { engine } }) => (await engine?.persister.flush()) ?? false;
}
