import {
  createChangeSet,
  diffPlans,
  getUpsertedIds,
  type AppliedEdit,
  type EditDraft,
  type EditLimitReason,
  type RefusedEdit,
} from '@/domain/plan';
import type { ChangeSet, Plan } from '@/types/plan';

export function createDraft(changes: Partial<ChangeSet> = {}, limitReason?: EditLimitReason): EditDraft {
  return { changes: createChangeSet(changes), limitReason };
}

export function refuseEdit(reason: EditLimitReason): RefusedEdit {
  return { status: 'refused', reason };
}

export function createUnchangedResult(plan: Plan): AppliedEdit {
  return { status: 'applied', plan, changes: createChangeSet(), automaticIds: [] };
}

/** Joins `first`, applied to `plan`, and `second`, applied to `first.plan`, into one edit of `plan`. */
export function combineEdits(plan: Plan, first: AppliedEdit, second: AppliedEdit): AppliedEdit {
  const manualIds = new Set(
    [first, second].flatMap((edit) => {
      const automaticIds = new Set(edit.automaticIds);
      return getUpsertedIds(edit.changes).filter((id) => !automaticIds.has(id));
    }),
  );
  const changes = diffPlans(plan, second.plan);
  return {
    ...first,
    plan: second.plan,
    changes,
    automaticIds: getUpsertedIds(changes).filter((id) => !manualIds.has(id)),
  };
}
