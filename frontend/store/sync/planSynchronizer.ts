import {
  applyLiveChange,
  applySyncResponse,
  EMPTY_REPLICA,
  recordConflict,
  takeBatch,
  type PlanReplica,
} from '@/domain/sync';
import type { PlanSummary } from '@/types/plan';
import type { LiveChange } from '@/types/sharing';
import type { PlanSyncResponse } from '@/types/sync';

import type { Persister } from '../persistence/persister';
import { getPlanName } from '../plans/planRecord';
import { fieldsSettled, refusalChanged, summariesReceived, syncResponseApplied } from '../plans/plansSlice';
import { selectPlanRecord, selectReplica } from '../plans/selectors';
import type { LossReason, PendingFields, PlanRecord, RefusalReason } from '../plans/types';
import type { ContentCache } from './contentCache';
import { getRefusalReason, type PlansApi } from './plansApi';
import type { SyncContext } from './syncContext';
import { createKeyedMutex } from './tasks';

/** Exchanges one plan with the server, one request at a time. A rejection means "try again later". */
export interface PlanSynchronizer {
  /**
   * Sends the plan's pending changes until none is left. Resolves to the reason why the server refused a
   * rename, deletion or restoration, if it did. Refused operations are resent only with `shouldRetryRefused`.
   */
  pushChanges(planId: string, shouldRetryRefused?: boolean): Promise<RefusalReason | null>;
  /**
   * Resolves to the reason why the plan is out of reach, if it is. No request is needed when `liveChange` follows
   * the content on this device.
   */
  pullChanges(planId: string, liveChange?: LiveChange): Promise<LossReason | null>;
  /** The user sees every change after `version` as it is made, so merging those is a conflict only if an edit is lost. */
  startLivePeriod(planId: string, version: number): void;
  endLivePeriod(planId: string): void;
}

interface Dependencies {
  api: PlansApi;
  cache: ContentCache;
  persister: Persister;
}

export function createPlanSynchronizer(
  { device, dispatch, getState }: SyncContext,
  { api, cache, persister }: Dependencies,
): PlanSynchronizer {
  const mutex = createKeyedMutex();
  /** Plans whose content has been compared with the server's since this launch. */
  const verifiedPlanIds = new Set<string>();
  const liveStartVersions = new Map<string, number>();
  const getRecord = (planId: string): PlanRecord | undefined => selectPlanRecord(getState(), planId);
  const getReplica = (planId: string): PlanReplica => selectReplica(getState(), planId) ?? EMPTY_REPLICA;

  function runExclusive<Result>(planId: string, task: () => Promise<Result>): Promise<Result> {
    return mutex(planId, () => task().finally(cache.retainContent(planId)));
  }

  /** Unreadable content is fetched again, unless that would drop queued operations. */
  async function loadContent(planId: string): Promise<void> {
    if (!(await cache.loadContent(planId)) && getRecord(planId)?.pendingOperationCount) {
      throw new Error(`The queue of plan ${planId} cannot be read`);
    }
  }

  async function applyResponse(planId: string, response: PlanSyncResponse): Promise<void> {
    const { editors } = response.changes;
    const isLive = getReplica(planId).baseVersion >= (liveStartVersions.get(planId) ?? Infinity);
    const { replica, merge } = applySyncResponse(getReplica(planId), response, device.allocateSequenceNumber);
    const isConflict = merge && (!isLive || recordConflict(null, merge, editors).lostLocalCount > 0);
    const conflict = isConflict ? recordConflict(getRecord(planId)?.conflict ?? null, merge, editors) : null;
    verifiedPlanIds.add(planId);
    dispatch(syncResponseApplied({ summary: response.plan, replica, conflict }));
    await persister.flush();
  }

  function markDeleted(planId: string): void {
    const summary = getRecord(planId)?.summary;
    const deletedAt = summary?.deletedAt ?? new Date(device.getServerTimeMs()).toISOString();
    if (summary) dispatch(summariesReceived([{ ...summary, deletedAt }]));
  }

  async function sendOperations(record: PlanRecord): Promise<void> {
    const planId = record.summary.id;
    await loadContent(planId);
    const { baseVersion, queue } = getReplica(planId);
    // On a full device the operations are sent although they are not stored, so that the server keeps them.
    await persister.flush();
    if (!device.isLaunchStored()) throw new Error('The sequence numbers of this launch are not reserved');
    try {
      const body = { baseVersion, name: getPlanName(record), operations: takeBatch(queue) };
      const response = await api.saveOperations(planId, body);
      dispatch(refusalChanged({ planId, reason: null }));
      await applyResponse(planId, response);
    } catch (error) {
      const reason = getRefusalReason(error);
      if (!reason) throw error;
      dispatch(refusalChanged({ planId, reason }));
    }
  }

  async function sendFields(
    planId: string,
    fields: PendingFields,
    request: Promise<PlanSummary>,
  ): Promise<RefusalReason | null> {
    try {
      dispatch(fieldsSettled({ planId, fields, summary: await request }));
      return null;
    } catch (error) {
      const reason = getRefusalReason(error);
      if (!reason) throw error;
      if (reason === 'deleted') markDeleted(planId);
      dispatch(fieldsSettled({ planId, fields }));
      return reason === 'deleted' && fields.deletedAt ? null : reason;
    }
  }

  // Edits and renames need a live plan, so a restoration goes first and a deletion last.
  async function sendPendingChanges(
    planId: string,
    shouldRetryRefused: boolean,
  ): Promise<RefusalReason | null> {
    let canRetryRefused = shouldRetryRefused;
    let refusalReason: RefusalReason | null = null;
    for (let record = getRecord(planId); record; record = getRecord(planId)) {
      const { name, deletedAt } = record.pendingFields;
      const hasOperations = record.pendingOperationCount > 0 && record.summary.deletedAt === null;
      if (deletedAt === null) {
        refusalReason = await sendFields(planId, { deletedAt }, api.restorePlan(planId));
        canRetryRefused = true;
      } else if (hasOperations && !verifiedPlanIds.has(planId)) {
        // An earlier launch may have sent operations that it could not store, and a save would not report them.
        await fetchChanges(planId);
        verifiedPlanIds.add(planId);
      } else if (hasOperations && (!record.refusalReason || canRetryRefused)) {
        canRetryRefused = false;
        await sendOperations(record);
      } else if (record.summary.version > 0 && name !== undefined) {
        refusalReason = await sendFields(planId, { name }, api.renamePlan(planId, name));
      } else if (record.summary.version > 0 && deletedAt !== undefined) {
        refusalReason = await sendFields(planId, { deletedAt }, api.deletePlan(planId));
      } else break;
    }
    return refusalReason;
  }

  /** Returns whether the plan now holds `change`. */
  function tryLiveChange(planId: string, change: LiveChange): boolean {
    const summary = getRecord(planId)?.summary;
    const replica = selectReplica(getState(), planId);
    if (!summary || !replica) return false;
    if (change.version <= replica.baseVersion) return true;
    const update = applyLiveChange({ summary, replica }, change);
    if (update) dispatch(syncResponseApplied({ ...update, conflict: null }));
    return update !== null;
  }

  async function fetchChanges(planId: string, liveChange?: LiveChange): Promise<LossReason | null> {
    await loadContent(planId);
    if (getRecord(planId)?.summary.version === 0) return null;
    if (liveChange && tryLiveChange(planId, liveChange)) return null;
    try {
      await applyResponse(planId, await api.getChanges(planId, getReplica(planId).baseVersion));
      return null;
    } catch (error) {
      const reason = getRefusalReason(error);
      if (!reason) throw error;
      const isShared = reason === 'link_revoked' || !!getRecord(planId)?.summary.sharedBy;
      markDeleted(planId);
      return isShared ? 'link_revoked' : 'deleted';
    }
  }

  return {
    pushChanges: (planId, shouldRetryRefused = false) =>
      runExclusive(planId, () => sendPendingChanges(planId, shouldRetryRefused)),
    pullChanges: (planId, liveChange) => runExclusive(planId, () => fetchChanges(planId, liveChange)),
    startLivePeriod(planId, version) {
      if (!liveStartVersions.has(planId)) liveStartVersions.set(planId, version);
    },
    endLivePeriod: (planId) => void liveStartVersions.delete(planId),
  };
}
