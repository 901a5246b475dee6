import { applyChangeSet, createChangeSet, diffPlanRevisions, EMPTY_PLAN } from '@/domain/plan';
import type { ChangeSet, Plan, PlanSummary } from '@/types/plan';
import type { PlanEditor, PlanSyncResponse } from '@/types/sync';

interface Revision {
  content: Plan;
  deviceId: string;
  editor: PlanEditor;
}

export interface StoredPlan {
  ownerId: string;
  summary: PlanSummary;
  /** Version N is at index N - 1. */
  revisions: Revision[];
  tombstones: Set<string>;
  lastSequenceNumbers: Map<string, number>;
}

export function getContent(plan: StoredPlan, version = plan.summary.version): Plan {
  return plan.revisions[version - 1]?.content ?? EMPTY_PLAN;
}

export function getForeignRevisions(plan: StoredPlan, sinceVersion: number, deviceId: string): Revision[] {
  return plan.revisions.slice(sinceVersion).filter((revision) => revision.deviceId !== deviceId);
}

export function addRevision(
  plan: StoredPlan,
  changeSets: ChangeSet[],
  deviceId: string,
  editor: PlanEditor,
): void {
  let content = getContent(plan);
  for (const changes of changeSets) {
    for (const id of changes.restoredIds) plan.tombstones.delete(id);
    for (const id of changes.deletedIds) plan.tombstones.add(id);
    content = applyChangeSet(content, createChangeSet({ ...changes, deletedIds: [...plan.tombstones] }));
  }
  plan.revisions.push({ content, deviceId, editor });
  plan.summary = {
    ...plan.summary,
    version: plan.revisions.length,
    updatedAt: new Date().toISOString(),
    lastEditorName: editor.displayName,
  };
}

export function createSyncResponse(
  plan: StoredPlan,
  sinceVersion: number,
  deviceId: string,
): PlanSyncResponse {
  const { walls, openings, rooms, items, deletedIds } = diffPlanRevisions(
    getContent(plan, sinceVersion),
    getContent(plan),
  );
  const editors = getForeignRevisions(plan, sinceVersion, deviceId).map(({ editor }) => editor);
  return {
    plan: plan.summary,
    changes: { walls, openings, rooms, items, deletedIds, editors },
    lastAppliedSequenceNumber: plan.lastSequenceNumbers.get(deviceId) ?? 0,
    serverTimeMs: Date.now(),
  };
}
