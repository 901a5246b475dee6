import type { PlanStorage } from '../persistence/planStorage';
import { replicaLoaded, replicaUnloaded } from '../plans/plansSlice';
import { selectPlanRecord, selectReplica } from '../plans/selectors';
import type { SyncContext } from './syncContext';
import { createKeyedMutex } from './tasks';

/** How many plans that nothing uses stay in memory, so that scrolling back to a card is instant. */
export const MAX_IDLE_PLAN_COUNT = 12;

/** Moves plan content between storage and memory. */
export interface ContentCache {
  /** Loads the plan's stored content, if it has any. Resolves to `false` when that cannot be read. */
  loadContent(planId: string): Promise<boolean>;
  /** Keeps the plan in memory until the returned function is called. */
  retainContent(planId: string): () => void;
  getRetainedPlanIds(): string[];
}

export function createContentCache({ dispatch, getState }: SyncContext, storage: PlanStorage): ContentCache {
  const runExclusive = createKeyedMutex();
  const retainCounts = new Map<string, number>();
  /** Least recently used first. */
  const idlePlanIds = new Set<string>();

  async function readContent(planId: string): Promise<boolean> {
    const isMissing = (): boolean =>
      !selectReplica(getState(), planId) &&
      typeof selectPlanRecord(getState(), planId)?.cachedVersion === 'number';
    try {
      if (!isMissing()) return true;
      const replica = await storage.loadReplica(planId);
      if (isMissing()) dispatch(replicaLoaded({ planId, replica }));
      return true;
    } catch (error) {
      console.warn(`Reading the content of plan ${planId} failed`, error);
      return false;
    }
  }

  function evictIdleContent(): void {
    for (const planId of idlePlanIds) {
      if (idlePlanIds.size <= MAX_IDLE_PLAN_COUNT) return;
      const record = selectPlanRecord(getState(), planId);
      if (record && !storage.isStored(record, selectReplica(getState(), planId))) continue;
      idlePlanIds.delete(planId);
      storage.forgetReplica(planId);
      dispatch(replicaUnloaded({ planId }));
    }
  }

  return {
    loadContent: (planId) => runExclusive(planId, () => readContent(planId)),
    retainContent(planId) {
      retainCounts.set(planId, (retainCounts.get(planId) ?? 0) + 1);
      idlePlanIds.delete(planId);
      return () => {
        const retainCount = (retainCounts.get(planId) ?? 0) - 1;
        if (retainCount > 0) {
          retainCounts.set(planId, retainCount);
          return;
        }
        retainCounts.delete(planId);
        idlePlanIds.add(planId);
        evictIdleContent();
      };
    },
    getRetainedPlanIds: () => [...retainCounts.keys()],
  };
}
