import { isChangeSetEmpty } from '@/domain/plan';
import type { AppliedEdit, EditResult } from '@/domain/plan/types';

import type { GestureOutcome, ToolEffect } from './types';

/** The outcome of a gesture that ends in `result`. An edit with no change and no reason is dropped. */
export function createEditOutcome(
  result: EditResult,
  getAcceptedEffects: (edit: AppliedEdit) => ToolEffect[] = () => [],
): GestureOutcome {
  const hasChanges = result.status === 'applied' && !isChangeSetEmpty(result.changes);
  if (result.status === 'applied' && !hasChanges && !result.limitReason) return { effects: [] };
  return {
    effects: [{ type: 'edit', result, acceptedEffects: hasChanges ? getAcceptedEffects(result) : [] }],
  };
}
