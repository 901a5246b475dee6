import type { PlanSummary } from '@/types/plan';

import type { LossReason, PlanListItem, PlanRecord, ReadOnlyReason, SyncState } from './types';

export function createPlanRecord(summary: PlanSummary): PlanRecord {
  return {
    summary,
    pendingFields: {},
    pendingOperationCount: 0,
    editedAt: null,
    cachedVersion: null,
    conflict: null,
    refusalReason: null,
  };
}

export function getPlanName(record: PlanRecord): string {
  return record.pendingFields.name ?? record.summary.name;
}

export function getDeletedAt({ pendingFields, summary }: PlanRecord): string | null {
  return pendingFields.deletedAt === undefined ? summary.deletedAt : pendingFields.deletedAt;
}

export function isPlanDeleted(record: PlanRecord): boolean {
  return getDeletedAt(record) !== null;
}

export function isPlanShared(record: PlanRecord): boolean {
  return !!record.summary.sharedBy;
}

export function getLossReason(record: PlanRecord): LossReason {
  return isPlanShared(record) ? 'link_revoked' : 'deleted';
}

/** Whether the server has the plan and lets this account read it, as far as the device knows. */
export function isPlanReachable(record: PlanRecord): boolean {
  return (
    record.summary.version > 0 && !isPlanDeleted(record) && record.refusalReason !== getLossReason(record)
  );
}

/** The operations of a deleted plan are kept for its restoration, but are not pending. */
export function countPendingChanges(record: PlanRecord): number {
  const operationCount = record.summary.deletedAt === null ? record.pendingOperationCount : 0;
  return operationCount + Object.keys(record.pendingFields).length;
}

export function isContentCurrent(record: PlanRecord): boolean {
  return record.cachedVersion !== null && record.cachedVersion >= record.summary.version;
}

export function getSyncState(record: PlanRecord): SyncState {
  if (record.conflict) return 'conflict';
  return countPendingChanges(record) > 0 ? 'pending' : 'synced';
}

export function getReadOnlyReason(record: PlanRecord): ReadOnlyReason | null {
  if (record.refusalReason) return 'refused_edits';
  if (!record.summary.readOnly) return null;
  return isPlanShared(record) ? 'owner_plan_limit' : 'plan_limit';
}

export function toPlanListItem(record: PlanRecord): PlanListItem {
  const { id, createdAt, updatedAt, readOnly, sharedBy } = record.summary;
  return {
    id,
    name: getPlanName(record),
    createdAt,
    updatedAt: record.editedAt ?? updatedAt,
    deletedAt: getDeletedAt(record),
    readOnly,
    sharedBy,
    syncState: getSyncState(record),
    refusalReason: record.refusalReason,
    isAvailableOffline: record.cachedVersion !== null,
  };
}
