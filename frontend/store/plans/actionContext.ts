import { selectCapabilities } from '../billing/billingSlice';
import type { AppDispatch, AppThunk, RootState } from '../createStore';
import type { SyncEngine } from '../sync/syncEngine';
import { selectIsOnline } from '../sync/syncSlice';
import type { PlanActionOutcome } from './types';

export type PlanActionThunk = AppThunk<Promise<PlanActionOutcome>>;

export interface ActionContext {
  engine: SyncEngine;
  dispatch: AppDispatch;
  getState(): RootState;
  createUuid(): string;
}

/** Runs `action` once the stored records are loaded, if the app is online or the tier works offline. */
export function createActionThunk(
  action: (context: ActionContext) => Promise<PlanActionOutcome>,
): PlanActionThunk {
  return async (_dispatch, getState, { createUuid, sync: { engine } }) => {
    if (!engine || !(await engine.loadAccount())) return { status: 'failed' };
    if (!selectCapabilities(getState())?.hasOfflineAccess) {
      // The server may have come back during the backoff delay.
      if (!selectIsOnline(getState())) await engine.scheduler.refreshList('live');
      if (!selectIsOnline(getState())) return { status: 'offline' };
    }
    return action({ engine, dispatch: engine.dispatch, getState, createUuid });
  };
}
