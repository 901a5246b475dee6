import type { EditDraft } from '@/domain/plan';
import type { Plan } from '@/types/plan';

import { createDraft } from '../results';
import { findDraftViolation } from './draftViolations';

export interface LimitedDrag {
  draft: EditDraft;
  distanceCm: number;
}

/**
 * The draft at the signed `distanceCm` when it is valid. Otherwise a valid draft at a smaller whole number
 * of centimetres, found by bisection, with the violation just beyond it as `limitReason`.
 */
export function limitDrag(
  plan: Plan,
  distanceCm: number,
  createDraftAt: (distanceCm: number) => EditDraft,
): LimitedDrag {
  const requestedDraft = createDraftAt(distanceCm);
  let limitReason = findDraftViolation(plan, requestedDraft);
  if (!limitReason) return { draft: requestedDraft, distanceCm };

  const sign = Math.sign(distanceCm);
  let validCm = 0;
  let invalidCm = Math.ceil(Math.abs(distanceCm));
  let validDraft: EditDraft | undefined;
  while (invalidCm - validCm > 1) {
    const middleCm = Math.floor((validCm + invalidCm) / 2);
    const draft = createDraftAt(sign * middleCm);
    const violation = findDraftViolation(plan, draft);
    if (violation) {
      invalidCm = middleCm;
      limitReason = violation;
    } else {
      validCm = middleCm;
      validDraft = draft;
    }
  }
  return { draft: createDraft(validDraft?.changes, limitReason), distanceCm: sign * validCm };
}
