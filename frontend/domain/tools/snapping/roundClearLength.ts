import { getDirection, getDistance, movePoint, type Point } from '@/domain/geometry';
import { getOffsetOnWall, getWallDirection, getWallEnd, getWallStart } from '@/domain/plan';
import type { EditDraft } from '@/domain/plan/types';
import type { Wall } from '@/types/plan';

import { findFaceToward, getMeasuredDraftFace } from '../preview/draftFaces';
import type { ToolContext } from '../types';
import { roundLength } from './lengthStep';

/**
 * Moves `point`, which controls the nearer end of the draft's `wall`, along that wall until its clear
 * length is round. A draft that has stopped at a limit does not follow `point`, so it is not rounded.
 */
export function roundClearLength(
  context: ToolContext,
  draft: EditDraft,
  wall: Wall | undefined,
  point: Point,
): Point {
  const face = wall && !draft.limitReason && getMeasuredDraftFace(context.plan, draft.changes, wall, point);
  if (!face) return point;
  const [movingEnd, fixedEnd] = [getWallStart(wall), getWallEnd(wall)].sort(
    (a, b) => getDistance(a, point) - getDistance(b, point),
  );
  const correctionCm = roundLength(context, face.clearLengthCm) - face.clearLengthCm;
  return movePoint(point, getDirection(fixedEnd, movingEnd), correctionCm);
}

/**
 * Moves `point` along `branch`, a wall of the plan whose start slides to the level of `point` with its
 * joins unchanged, until its clear length is round. It needs no draft, which is costly for a long run.
 */
export function roundBranchLength(context: ToolContext, branch: Wall, point: Point): Point {
  const face = findFaceToward(context.plan, branch.id, point);
  if (!face) return point;
  const clearLengthCm = face.clearLengthCm - getOffsetOnWall(branch, point);
  return movePoint(point, getWallDirection(branch), clearLengthCm - roundLength(context, clearLengthCm));
}
