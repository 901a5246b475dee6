import { LIMITS } from '@/types/limits.generated';

import { plansRemoved, summariesReceived } from '../plans/plansSlice';
import { selectPlanRecords } from '../plans/selectors';
import type { PlanRecord } from '../plans/types';
import type { PlansApi } from './plansApi';
import type { SyncContext } from './syncContext';
import type { PlanListKind } from './syncSlice';

const RETENTION_MS = LIMITS.deletedPlanRetentionDays * 24 * 60 * 60 * 1000;

function isExpired({ summary, pendingFields }: PlanRecord, serverTimeMs: number): boolean {
  // The deletion of a plan that the server never created stays pending for good.
  const deletedAt = summary.version === 0 ? pendingFields.deletedAt : summary.deletedAt;
  return (
    pendingFields.deletedAt !== null && !!deletedAt && serverTimeMs - Date.parse(deletedAt) > RETENTION_MS
  );
}

/** Brings the records up to the server's list of `kind`. Rejects with `ApiError`. */
export async function refreshPlanList(
  { device, dispatch, getState }: SyncContext,
  api: PlansApi,
  kind: PlanListKind,
): Promise<void> {
  const previousRecords = getState().plans.records;
  const summaries = await api.listPlans(kind);

  // A summary that arrived during the request may be newer than the list.
  const { records } = getState().plans;
  const isUnchanged = (planId: string): boolean =>
    records[planId]?.summary === previousRecords[planId]?.summary;
  dispatch(summariesReceived(summaries.filter(({ id }) => isUnchanged(id))));
  if (kind === 'deleted') return;

  const serverTimeMs = device.getServerTimeMs();
  const listedIds = new Set(summaries.map(({ id }) => id));
  const unlistedRecords = selectPlanRecords(getState()).filter(
    ({ summary }) => !listedIds.has(summary.id) && isUnchanged(summary.id),
  );
  const newlyDeleted = unlistedRecords
    .filter(({ summary }) => summary.version > 0 && summary.deletedAt === null)
    .map(({ summary }) => ({ ...summary, deletedAt: new Date(serverTimeMs).toISOString() }));
  const expiredIds = unlistedRecords
    .filter((record) => isExpired(record, serverTimeMs))
    .map(({ summary }) => summary.id);
  if (newlyDeleted.length > 0) dispatch(summariesReceived(newlyDeleted));
  if (expiredIds.length > 0) dispatch(plansRemoved(expiredIds));
}
