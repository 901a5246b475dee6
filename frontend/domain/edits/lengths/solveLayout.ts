import { getWallLength, type EditDraft, type EditLimitReason } from '@/domain/plan';
import { LIMITS } from '@/types/limits.generated';
import type { Plan } from '@/types/plan';

import { findBlockedOpenings, findDraftViolation } from '../movement/draftViolations';
import { getMovedWalls, type JunctionPositions } from '../movement/moveJunctions';
import { draftSlideJunctions, getSignedLength, isWallOvercompressed } from '../movement/slideJunctions';
import { LENGTH_TOLERANCE_CM } from '../tolerances';
import { getWallsWithNeighbors } from '../topology/branches';
import { fixClearLength, type Constraint } from './constraints';
import { createLayoutProblem, type LayoutRequest } from './layoutPriorities';
import { createLayout, solveConstraints } from './solveConstraints';

/** Each attempt can push one more room out of the way. */
const MAX_ATTEMPT_COUNT = 8;

export interface LayoutSolution {
  draft: EditDraft;
  /** Why `draft` cannot be committed, or does not meet the requirements. */
  violation: EditLimitReason | undefined;
  breaksLocks: boolean;
}

/** The centre-line length to hold, by wall id, for each wall that `positions` shorten too far. */
function findLengthsToHold(plan: Plan, positions: JunctionPositions, draft: EditDraft): [string, number][] {
  const blockedWallIds = new Set(findBlockedOpenings(plan, draft.changes).map(({ wallId }) => wallId));
  return [...getMovedWalls(plan, positions).values()].flatMap((wall): [string, number][] => {
    if (blockedWallIds.has(wall.id) || isWallOvercompressed(plan, wall)) {
      return [[wall.id, getWallLength(plan.walls[wall.id])]];
    }
    // A remnant cannot be stored, so it either vanishes or grows to the minimum.
    const ratio = getSignedLength(plan, wall) / LIMITS.minWallLengthCm;
    return Math.abs(ratio) < 1 ? [[wall.id, Math.round(ratio) * LIMITS.minWallLengthCm]] : [];
  });
}

/** Moves as few walls as possible to meet `request`. A wall that cannot shrink enough is pushed instead. */
export function solveLayout(plan: Plan, request: LayoutRequest): LayoutSolution {
  const measuredWalls = getWallsWithNeighbors(plan, [
    ...request.wallIds,
    ...request.locks.map(({ wallId }) => wallId),
  ]);
  const heldLengths = new Map<string, number>();
  for (let attemptCount = 1; ; attemptCount++) {
    const { movableJunctions, constraints } = createLayoutProblem(plan, request, heldLengths);
    const positions = solveConstraints(plan, movableJunctions, constraints, measuredWalls);
    const draft = draftSlideJunctions(plan, positions);
    const violation = findDraftViolation(plan, draft);
    const newLengths = violation
      ? findLengthsToHold(plan, positions, draft).filter(([id]) => !heldLengths.has(id))
      : [];
    if (newLengths.length > 0 && attemptCount < MAX_ATTEMPT_COUNT) {
      for (const [wallId, lengthCm] of newLengths) heldLengths.set(wallId, lengthCm);
      continue;
    }
    const layout = createLayout(plan, positions, measuredWalls);
    const isSatisfied = (constraint: Constraint): boolean =>
      Math.abs(constraint(layout).errorCm) < LENGTH_TOLERANCE_CM;
    return {
      draft,
      violation: violation ?? (request.requirements.every(isSatisfied) ? undefined : 'wall_too_short'),
      breaksLocks: !request.locks.every((lock) => isSatisfied(fixClearLength(plan, lock))),
    };
  }
}
