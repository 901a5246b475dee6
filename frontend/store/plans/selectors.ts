import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import type { HistoryDirection, PlanReplica } from '@/domain/sync';
import type { PlanSummary } from '@/types/plan';

import { selectCapabilities } from '../billing/billingSlice';
import { selectArePlacedProductsCached } from '../catalog/selectors';
import type { RootState } from '../createStore';
import { selectIsOnline, type PlanListKind } from '../sync/syncSlice';
import {
  countPendingChanges,
  isContentCurrent,
  isPlanDeleted,
  isPlanShared,
  toPlanListItem,
} from './planRecord';
import type { OfflineReadiness, PlanDocumentStatus, PlanListItem, PlanListStatus, PlanRecord } from './types';

export function selectPlanRecord(state: RootState, planId: string): PlanRecord | undefined {
  return state.plans.records[planId];
}

/** The owner of a plan that the account has joined, and otherwise `null`. */
export function selectSharedBy(state: RootState, planId: string): PlanSummary['sharedBy'] {
  return selectPlanRecord(state, planId)?.summary.sharedBy ?? null;
}

export function selectReplica(state: RootState, planId: string): PlanReplica | undefined {
  return state.plans.replicas[planId];
}

export const selectPlanRecords = createSelector([(state: RootState) => state.plans.records], (records) =>
  Object.values(records).filter((record) => record !== undefined),
);

export const selectLiveRecords = createSelector([selectPlanRecords], (records) =>
  records.filter((record) => !isPlanDeleted(record)),
);

const selectOwnLiveRecords = createSelector([selectLiveRecords], (records) =>
  records.filter((record) => !isPlanShared(record)),
);

/** An unchanged record keeps its item, so that its card does not render again. */
const getPlanListItem = weakMapMemoize(toPlanListItem);

function sortLatestFirst(records: PlanRecord[]): PlanListItem[] {
  return records
    .map((record) => getPlanListItem(record))
    .map((item) => ({ item, timeMs: Date.parse(item.deletedAt ?? item.updatedAt) }))
    .sort((a, b) => b.timeMs - a.timeMs)
    .map(({ item }) => item);
}

const selectLivePlans = createSelector([selectOwnLiveRecords], sortLatestFirst);

/** The plans that the account has joined through an edit link, last edited first. */
export const selectSharedPlans = createSelector([selectLiveRecords], (records) =>
  sortLatestFirst(records.filter(isPlanShared)),
);

const selectDeletedPlans = createSelector([selectPlanRecords], (records) =>
  sortLatestFirst(records.filter(isPlanDeleted)),
);

/** The account's own plans. */
export function selectPlanList(state: RootState, kind: PlanListKind): PlanListItem[] {
  return kind === 'live' ? selectLivePlans(state) : selectDeletedPlans(state);
}

export function selectPlanListStatus(state: RootState, kind: PlanListKind): PlanListStatus {
  const refreshResult = state.sync.listRefreshResults[kind];
  const planCount = (kind === 'live' ? selectLiveRecords(state) : selectDeletedPlans(state)).length;
  if (refreshResult === 'succeeded' || planCount > 0) return 'ready';
  if (refreshResult === null) return 'loading';
  if (!state.sync.areRecordsLoaded || selectIsOnline(state)) return 'error';
  return selectCapabilities(state)?.hasOfflineAccess ? 'ready' : 'offline';
}

export function selectPlanDocumentStatus(state: RootState, planId: string): PlanDocumentStatus {
  const record = selectPlanRecord(state, planId);
  if (record && isPlanDeleted(record)) return 'deleted';
  return selectReplica(state, planId) ? 'ready' : (state.plans.loadFailures[planId] ?? 'loading');
}

/** Whether an edit is not on storage yet, or is on its way to a server that answers. */
export function selectIsSaving(state: RootState, planId: string): boolean {
  const record = selectPlanRecord(state, planId);
  if (!record || record.pendingOperationCount === 0) return false;
  const isSending = selectIsOnline(state) && !state.sync.isRetryScheduled && !record.refusalReason;
  return isSending || state.sync.unsavedPlanIds.includes(planId);
}

export function selectHasHistoryStep(state: RootState, planId: string, direction: HistoryDirection): boolean {
  return (state.plans.histories[planId]?.[direction].length ?? 0) > 0;
}

export const selectPendingChangeCount = createSelector([selectPlanRecords], (records) =>
  records.reduce((count, record) => count + countPendingChanges(record), 0),
);

/** The tier's limit on offline operations once the account has reached it, and otherwise `null`. */
export function selectReachedOfflineLimit(state: RootState): number | null {
  const limit = selectCapabilities(state)?.offlineOperationLimit ?? null;
  if (limit === null || selectIsOnline(state)) return null;
  const operationCount = selectLiveRecords(state)
    .filter((record) => !record.refusalReason)
    .reduce((count, record) => count + record.pendingOperationCount, 0);
  return operationCount >= limit ? limit : null;
}

export function selectIsAtPlanLimit(state: RootState): boolean {
  const limit = selectCapabilities(state)?.planLimit ?? null;
  const countedRecords = selectOwnLiveRecords(state).filter(
    (record) => record.refusalReason !== 'deleted' && !(record.refusalReason && record.summary.version === 0),
  );
  return limit !== null && countedRecords.length >= limit;
}

export const selectOfflineReadiness = createSelector(
  [
    selectLiveRecords,
    (state: RootState) => selectCapabilities(state)?.hasOfflineAccess ?? false,
    (state: RootState) => selectPlanListStatus(state, 'live') === 'ready' && !state.sync.hasStorageFailure,
    selectArePlacedProductsCached,
  ],
  (records, hasOfflineAccess, isListStored, areProductsCached): OfflineReadiness => {
    const counts = { cachedPlanCount: records.filter(isContentCurrent).length, planCount: records.length };
    if (!hasOfflineAccess) return { status: 'unavailable', ...counts };
    return {
      status:
        isListStored && areProductsCached && counts.cachedPlanCount === counts.planCount
          ? 'ready'
          : 'preparing',
      ...counts,
    };
  },
);
