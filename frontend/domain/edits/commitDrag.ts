import type { AppliedEdit, EditDraft, EditLimitReason, EditResult } from '@/domain/plan';
import type { Plan } from '@/types/plan';

import { commitDraft } from './commitDraft';
import { createUnchangedResult } from './results';

/** Refusals that a draft cannot foresee, because they arise when its walls are joined. */
const JOIN_REFUSALS: readonly EditLimitReason[] = [
  'opening_blocks_edit',
  'walls_cannot_join',
  'wall_would_tilt',
];

/**
 * Commits a drag over `distanceCm`, where `createDraftAt` takes the share of that distance. If its walls
 * cannot be joined there, the drag stops whole centimetres earlier, with the refusal as `limitReason`.
 */
export function commitDrag(
  plan: Plan,
  distanceCm: number,
  createDraftAt: (ratio: number) => EditDraft,
): EditResult {
  const result = commitDraft(plan, createDraftAt(1));
  if (result.status === 'applied' || !JOIN_REFUSALS.includes(result.reason)) return result;

  let edit: AppliedEdit = createUnchangedResult(plan);
  let refusedOffsetCm = 0;
  let acceptedOffsetCm = Math.ceil(distanceCm);
  while (acceptedOffsetCm - refusedOffsetCm > 1) {
    // The offset doubles until a commit succeeds, so that the drag stops at the last obstacle on its path.
    const offsetCm = Math.min(2 * refusedOffsetCm + 1, Math.floor((refusedOffsetCm + acceptedOffsetCm) / 2));
    const candidate = commitDraft(plan, createDraftAt(1 - offsetCm / distanceCm));
    if (candidate.status === 'refused') refusedOffsetCm = offsetCm;
    else [edit, acceptedOffsetCm] = [candidate, offsetCm];
  }
  return { ...edit, limitReason: result.reason };
}
