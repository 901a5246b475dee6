import type { PlanSummary } from '@/types/plan';
import type { LiveChange } from '@/types/sharing';

import { applySyncResponse, type PlanReplica } from './replica';

/**
 * Moves a plan with no queued operations forward by one change from the live channel. Returns `null` when the
 * change does not follow the replica's version or needs a merge: a request then fetches it.
 */
export function applyLiveChange(
  { summary, replica }: { summary: PlanSummary; replica: PlanReplica },
  { baseVersion, version, updatedAt, changes }: LiveChange,
): { summary: PlanSummary; replica: PlanReplica } | null {
  if (baseVersion !== replica.baseVersion || replica.queue.length > 0) return null;
  const lastEditorName = changes.editors.at(-1)?.displayName ?? summary.lastEditorName;
  const plan = { ...summary, version, updatedAt, lastEditorName };
  return { summary: plan, replica: advanceReplica(replica, { plan, changes }) };
}

/** Advances a replica that has no queued operations. */
export function advanceReplica(
  replica: PlanReplica,
  response: { plan: PlanSummary; changes: LiveChange['changes'] },
): PlanReplica {
  return applySyncResponse(replica, { ...response, lastAppliedSequenceNumber: 0 }, () => 0).replica;
}
