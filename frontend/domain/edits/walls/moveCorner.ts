import {
  getDirection,
  getDistance,
  getDotProduct,
  getLeftNormal,
  interpolatePoints,
  movePoint,
  subtractPoints,
  type Point,
} from '@/domain/geometry';
import { type EditDraft, type EditResult, type Junction } from '@/domain/plan';
import type { Plan } from '@/types/plan';

import { commitDrag } from '../commitDrag';
import { findDraftViolation } from '../movement/draftViolations';
import { limitDrag } from '../movement/limitDrag';
import { limitRunShift } from '../movement/limitRunShift';
import { draftMovedWalls, getMovedWalls } from '../movement/moveJunctions';
import { getShiftedPositions } from '../movement/shiftRun';
import { draftSlideJunctions } from '../movement/slideJunctions';
import { createDraft } from '../results';
import { arePerpendicular, findCorner, getBranches } from '../topology/branches';
import { getRuns, type Run } from '../topology/runs';

interface CornerMove {
  from: Point;
  to: Point;
  keepSquare: boolean;
}

function draftFreeMove(plan: Plan, junction: Junction, to: Point): EditDraft {
  const direction = getDirection(junction, to);
  return limitDrag(plan, getDistance(junction, to), (distanceCm) => {
    const positions = new Map([[junction, movePoint(junction, direction, distanceCm)]]);
    return draftMovedWalls(plan, getMovedWalls(plan, positions).values());
  }).draft;
}

/** Shifts both runs of a square corner. Each stops at its own limit, so the corner slides along an obstacle. */
function draftSquareMove(plan: Plan, [firstRun, secondRun]: Run[], displacement: Point): EditDraft {
  const [first, second] = [firstRun, secondRun].map((run) =>
    limitRunShift(plan, { run, distanceCm: getDotProduct(displacement, getLeftNormal(run.direction)) }),
  );
  const createDraftAt = (firstCm: number, secondCm: number): EditDraft =>
    draftSlideJunctions(
      plan,
      getShiftedPositions(plan, [
        { run: firstRun, distanceCm: firstCm },
        { run: secondRun, distanceCm: secondCm },
      ]),
    );

  const requestedDraft = createDraftAt(first.distanceCm, second.distanceCm);
  const violation = findDraftViolation(plan, requestedDraft);
  if (!violation) return createDraft(requestedDraft.changes, first.limitReason ?? second.limitReason);

  const firstDrag = limitDrag(plan, first.distanceCm, (firstCm) => createDraftAt(firstCm, 0));
  const secondDrag = limitDrag(plan, second.distanceCm, (secondCm) =>
    createDraftAt(firstDrag.distanceCm, secondCm),
  );
  return createDraft((secondDrag.distanceCm === 0 ? firstDrag : secondDrag).draft.changes, violation);
}

/**
 * Moves the corner at `from`. With `keepSquare`, the walls of a right-angled corner stay parallel to
 * themselves. A corner dropped exactly on another always moves alone, so that the two become one.
 */
export function draftMoveCorner(plan: Plan, { from, to, keepSquare }: CornerMove): EditDraft {
  const junction = findCorner(plan, from);
  const targetJunction = findCorner(plan, to);
  if (!junction || junction === targetJunction) return createDraft();
  if (keepSquare && !targetJunction) {
    const walls = getBranches(plan, junction).map(({ wall }) => wall);
    const runs = getRuns(plan, walls);
    if (runs.length === 2 && arePerpendicular(runs[0].direction, runs[1].direction)) {
      return draftSquareMove(plan, runs, subtractPoints(to, junction));
    }
  }
  return draftFreeMove(plan, junction, to);
}

export function moveCorner(plan: Plan, { from, to, keepSquare }: CornerMove): EditResult {
  return commitDrag(plan, getDistance(from, to), (ratio) =>
    draftMoveCorner(plan, { from, to: interpolatePoints(from, to, ratio), keepSquare }),
  );
}
