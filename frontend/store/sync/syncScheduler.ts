import { ApiError } from '@/services/http';
import type { LiveChange } from '@/types/sharing';

import { refreshBilling, selectCapabilities } from '../billing';
import { countPendingChanges, isContentCurrent, isPlanDeleted } from '../plans/planRecord';
import { loadFailureChanged, summariesReceived } from '../plans/plansSlice';
import { selectLiveRecords, selectPlanRecord, selectPlanRecords, selectReplica } from '../plans/selectors';
import type { LoadFailure, RefusalReason } from '../plans/types';
import { getRefusalReason, type PlansApi } from './plansApi';
import type { PlanSynchronizer } from './planSynchronizer';
import { refreshPlanList } from './refreshPlanList';
import { createRetryTimer } from './retryTimer';
import type { SyncContext } from './syncContext';
import { listRefreshSettled, selectIsOnline, syncFlagsChanged, type PlanListKind } from './syncSlice';
import { coalesceCalls } from './tasks';

/** Decides when plans are exchanged with the server, and retries what fails. No method rejects. */
export interface SyncScheduler {
  /** Sends receipts, then every queue, then refreshes the list and the plans in use. */
  syncAccount(): Promise<void>;
  refreshList(kind: PlanListKind): Promise<boolean>;
  /** Sends the plan's pending changes in the background, or leaves them to the scheduled retry. */
  requestPush(planId: string): void;
  /** Resolves after one attempt, to the reason why a rename, deletion or restoration was refused. */
  pushNow(planId: string): Promise<RefusalReason | null>;
  pullNow(planId: string, liveChange?: LiveChange): Promise<boolean>;
  duplicateOnServer(
    planId: string,
    copy: { id: string; name: string },
  ): Promise<RefusalReason | 'unreachable' | null>;
  stop(): void;
}

interface Dependencies {
  api: PlansApi;
  synchronizer: PlanSynchronizer;
  getRetainedPlanIds(): string[];
  loadAccount(): Promise<boolean>;
}

export function createSyncScheduler(context: SyncContext, dependencies: Dependencies): SyncScheduler {
  const { dispatch, getState, isStopped } = context;
  const { api, synchronizer, getRetainedPlanIds, loadAccount } = dependencies;
  const retryTimer = createRetryTimer(() => void syncAccount());
  const runBillingRefresh = coalesceCalls(async () => dispatch(refreshBilling()));
  /** Receipts go before any queue, since a purchase can make a plan editable. `null` after a failure. */
  let billingRefresh: Promise<void> | null = null;
  let failureCount = 0;

  function scheduleRetry(error: unknown): void {
    if (!(error instanceof ApiError)) console.warn('Syncing failed', error);
    failureCount += 1;
    billingRefresh = null;
    // With no network, the reconnection starts the next attempt.
    if (!isStopped() && getState().sync.isConnected) retryTimer.schedule();
    dispatch(syncFlagsChanged({ isRetryScheduled: true }));
  }

  const isRefused = (planId: string): boolean => !!selectPlanRecord(getState(), planId)?.refusalReason;

  async function pushNow(planId: string, shouldRetryRefused = false): Promise<RefusalReason | null> {
    try {
      await (billingRefresh ??= runBillingRefresh());
      const wasRefused = isRefused(planId);
      const refusalReason = await synchronizer.pushChanges(planId, shouldRetryRefused);
      // A refusal shows that the tier or the list has changed.
      if (!wasRefused && isRefused(planId)) void syncAccount();
      return refusalReason;
    } catch (error) {
      scheduleRetry(error);
      return null;
    }
  }

  function requestPush(planId: string): void {
    if (selectIsOnline(getState())) void pushNow(planId);
  }

  function reportLoadFailure(planId: string, failure: LoadFailure): void {
    if (!selectReplica(getState(), planId)) dispatch(loadFailureChanged({ planId, failure }));
  }

  async function pullNow(planId: string, liveChange?: LiveChange): Promise<boolean> {
    try {
      const lossReason = await synchronizer.pullChanges(planId, liveChange);
      if (lossReason) reportLoadFailure(planId, lossReason);
      if (selectPlanRecord(getState(), planId)?.pendingOperationCount) requestPush(planId);
      return true;
    } catch (error) {
      reportLoadFailure(planId, selectIsOnline(getState()) ? 'error' : 'unavailableOffline');
      scheduleRetry(error);
      return false;
    }
  }

  async function refreshList(kind: PlanListKind): Promise<boolean> {
    try {
      if (!(await loadAccount())) throw new Error('The stored plans cannot be read');
      await refreshPlanList(context, api, kind);
      dispatch(listRefreshSettled({ kind, result: 'succeeded' }));
      return true;
    } catch (error) {
      dispatch(listRefreshSettled({ kind, result: 'failed' }));
      scheduleRetry(error);
      return false;
    }
  }

  /** Stops early when the server proves unreachable, and not when it fails on one plan. */
  async function forEachPlan(planIds: string[], task: (planId: string) => Promise<unknown>): Promise<void> {
    for (const planId of planIds) {
      await task(planId);
      if (isStopped() || !selectIsOnline(getState())) return;
    }
  }

  function isStale(planId: string): boolean {
    const record = selectPlanRecord(getState(), planId);
    return record ? !isContentCurrent(record) : getState().plans.loadFailures[planId] !== 'link_revoked';
  }

  const cacheAllPlans = coalesceCalls(async () => {
    if (!selectCapabilities(getState())?.hasOfflineAccess) return;
    const planIds = selectLiveRecords(getState()).map(({ summary }) => summary.id);
    await forEachPlan(planIds, async (planId) => {
      if (isStale(planId) && !getState().sync.hasStorageFailure) await pullNow(planId);
    });
  });

  async function pushAllPlans(): Promise<void> {
    // Deletions go first, because they make room for new plans.
    const planIds = selectPlanRecords(getState())
      .filter((record) => countPendingChanges(record) > 0)
      .sort((a, b) => Number(isPlanDeleted(b)) - Number(isPlanDeleted(a)))
      .map(({ summary }) => summary.id);
    await forEachPlan(planIds, (planId) => pushNow(planId, true));
  }

  const runAccountSync = coalesceCalls(async () => {
    retryTimer.cancel();
    const previousFailureCount = failureCount;
    const hasSucceeded = (): boolean => failureCount === previousFailureCount;
    if (await loadAccount()) await pushAllPlans();
    if (await refreshList('live')) {
      const stalePlanIds = getRetainedPlanIds().filter(isStale);
      await Promise.all([billingRefresh, ...stalePlanIds.map((planId) => pullNow(planId))]);
      // Edits made while the server counted as unreachable have not asked for a push.
      for (const record of selectPlanRecords(getState())) {
        if (hasSucceeded() && countPendingChanges(record) > 0) requestPush(record.summary.id);
      }
      void cacheAllPlans().then(() => hasSucceeded() && retryTimer.reset());
    }
    if (hasSucceeded()) dispatch(syncFlagsChanged({ isRetryScheduled: false }));
  });

  function syncAccount(): Promise<void> {
    billingRefresh = runBillingRefresh();
    return runAccountSync();
  }

  async function duplicateOnServer(
    planId: string,
    copy: { id: string; name: string },
  ): Promise<RefusalReason | 'unreachable' | null> {
    if (!selectIsOnline(getState())) return 'unreachable';
    try {
      dispatch(summariesReceived([await api.duplicatePlan(planId, copy)]));
      void cacheAllPlans();
      return null;
    } catch (error) {
      const reason = getRefusalReason(error);
      if (!reason) scheduleRetry(error);
      return reason ?? 'unreachable';
    }
  }

  return {
    syncAccount,
    refreshList,
    requestPush,
    pushNow,
    pullNow,
    duplicateOnServer,
    stop: retryTimer.cancel,
  };
}
