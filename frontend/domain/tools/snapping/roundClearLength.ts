import { getDirection, getDistance, movePoint, type Point } from '@/domain/geometry';
import { getWallEnd, getWallStart } from '@/domain/plan';
import type { EditDraft } from '@/domain/plan/types';
import type { Wall } from '@/types/plan';

import { getMeasuredDraftFace } from '../preview/draftFaces';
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
  const face = wall && !draft.limitReason && getMeasuredDraftFace(context.plan, draft.changes, wall);
  if (!face) return point;
  const [movingEnd, fixedEnd] = [getWallStart(wall), getWallEnd(wall)].sort(
    (a, b) => getDistance(a, point) - getDistance(b, point),
  );
  const correctionCm = roundLength(context, face.clearLengthCm) - face.clearLengthCm;
  return movePoint(point, getDirection(fixedEnd, movingEnd), correctionCm);
}
