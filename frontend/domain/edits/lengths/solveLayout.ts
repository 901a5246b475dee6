import { arePointsClose, type Point } from '@/domain/geometry';
import {
  getWallEnd,
  getWallLength,
  getWallStart,
  type EditDraft,
  type EditLimitReason,
  type Junction,
} from '@/domain/plan';
import { LIMITS } from '@/types/limits.generated';
import type { Plan } from '@/types/plan';

import { findBlockedOpenings, findDraftViolation } from '../movement/draftViolations';
import { getMovedWalls, type JunctionPositions } from '../movement/moveJunctions';
import { draftSlideJunctions, getSignedLength, isWallOvercompressed } from '../movement/slideJunctions';
import { FIT_TOLERANCE_CM, LENGTH_TOLERANCE_CM } from '../tolerances';
import { getWallJunctions, getWallsWithNeighbors } from '../topology/branches';
import { getRun } from '../topology/runs';
import { fixClearLength, type Constraint } from './constraints';
import { createLayoutProblem, type HeldSeparation, type LayoutRequest } from './layoutPriorities';
import { createLayout, solveConstraints } from './solveConstraints';

/** Each attempt can push one more room out of the way. */
const MAX_ATTEMPT_COUNT = 8;

export interface LayoutSolution {
  draft: EditDraft;
  /** Why `draft` cannot be committed, or does not meet the requirements. */
  violation: EditLimitReason | undefined;
  breaksLocks: boolean;
}

/** A wall that `positions` would crush, or leave too short for its openings, keeps its length. */
function findCrushedWalls(plan: Plan, positions: JunctionPositions, draft: EditDraft): HeldSeparation[] {
  const blockedWallIds = new Set(findBlockedOpenings(plan, draft.changes).map(({ wallId }) => wallId));
  return [...getMovedWalls(plan, positions).values()]
    .filter((wall) => blockedWallIds.has(wall.id) || isWallOvercompressed(plan, wall))
    .map(({ id }) => ({
      wallId: id,
      junctions: getWallJunctions(plan, id),
      distanceCm: getWallLength(plan.walls[id]),
    }));
}

/** A segment too short to store grows to the minimum. Removing it would fuse two partitions into one run. */
function findRemnants(plan: Plan, positions: JunctionPositions, draft: EditDraft): HeldSeparation[] {
  return draft.changes.walls
    .filter((wall) => getWallLength(wall) < LIMITS.minWallLengthCm - FIT_TOLERANCE_CM)
    .map((wall) => {
      // A junction that passed others ends up on another segment of the run.
      const { junctions } = getRun(plan, plan.walls[wall.id]);
      const findJunctionMovedTo = (point: Point): Junction[] =>
        junctions
          .filter((junction) => arePointsClose(positions.get(junction) ?? junction, point))
          .slice(0, 1);
      return {
        wallId: wall.id,
        junctions: [getWallStart(wall), getWallEnd(wall)].flatMap(findJunctionMovedTo),
        distanceCm: Math.sign(getSignedLength(plan, wall)) * LIMITS.minWallLengthCm,
      };
    })
    .filter(({ junctions }) => junctions.length === 2);
}

/** Moves as few walls as possible to meet `request`. A wall that cannot shrink enough is pushed instead. */
export function solveLayout(plan: Plan, request: LayoutRequest): LayoutSolution {
  const measuredWalls = getWallsWithNeighbors(plan, [
    ...request.wallIds,
    ...request.locks.map(({ wallId }) => wallId),
  ]);
  const heldSeparations: HeldSeparation[] = [];
  for (let attemptCount = 1; ; attemptCount++) {
    const { movableJunctions, constraints } = createLayoutProblem(plan, request, heldSeparations);
    const positions = solveConstraints(plan, movableJunctions, constraints, measuredWalls);
    const draft = draftSlideJunctions(plan, positions);
    const violation = findDraftViolation(plan, draft);
    const newSeparations = (
      violation ? [...findCrushedWalls(plan, positions, draft), ...findRemnants(plan, positions, draft)] : []
    ).filter(({ wallId }) => !heldSeparations.some((held) => held.wallId === wallId));
    if (newSeparations.length > 0 && attemptCount < MAX_ATTEMPT_COUNT) {
      heldSeparations.push(...newSeparations);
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
