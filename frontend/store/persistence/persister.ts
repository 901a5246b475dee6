import type { PlansState } from '../plans/plansSlice';
import type { SyncContext } from '../sync/syncContext';
import { plansSaved, syncFlagsChanged } from '../sync/syncSlice';
import { coalesceCalls } from '../sync/tasks';
import type { PlanStorage } from './planStorage';

/** Writes the difference between the store's plans and storage, one plan at a time. */
export interface Persister {
  /** Resolves to whether everything that was in the store at the call is now on storage. Never rejects. */
  flush(): Promise<boolean>;
}

export function createPersister(
  { device, dispatch, getState }: SyncContext,
  storage: PlanStorage,
): Persister {
  function isPlanStored(plans: PlansState, planId: string): boolean {
    const record = plans.records[planId];
    return record !== undefined && storage.isStored(record, plans.replicas[planId]);
  }

  async function writePlan(planId: string): Promise<void> {
    const { records, replicas } = getState().plans;
    const record = records[planId];
    await (record ? storage.savePlan(record, replicas[planId]) : storage.removePlan(planId));
  }

  async function tryWrite(write: () => Promise<void>): Promise<boolean> {
    try {
      await write();
      return true;
    } catch (error) {
      console.warn('Writing to storage failed', error);
      return false;
    }
  }

  async function writePlans(): Promise<boolean> {
    const { plans, sync } = getState();
    // Edits come first, and removals last, so that a copy is stored before its source is gone.
    const planIds = new Set([...sync.unsavedPlanIds, ...Object.keys(plans.records), ...storage.getPlanIds()]);
    let isStored = true;
    for (const planId of planIds) {
      if (!isPlanStored(getState().plans, planId) && !(await tryWrite(() => writePlan(planId))))
        isStored = false;
      const state = getState();
      if (state.sync.unsavedPlanIds.includes(planId) && isPlanStored(state.plans, planId)) {
        dispatch(plansSaved([planId]));
      }
    }
    return isStored;
  }

  return {
    flush: coalesceCalls(async () => {
      if (!getState().sync.areRecordsLoaded) return false;
      await tryWrite(device.save);
      const isStored = device.isLaunchStored() && (await writePlans());
      if (getState().sync.hasStorageFailure === isStored)
        dispatch(syncFlagsChanged({ hasStorageFailure: !isStored }));
      return isStored;
    }),
  };
}
