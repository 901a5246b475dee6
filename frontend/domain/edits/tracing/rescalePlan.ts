import { roundCoordinate } from '@/domain/geometry';
import {
  commitEdit,
  type AppliedEdit,
  type EditDraft,
  type RefusedEdit,
  type WallSideReference,
} from '@/domain/plan';
import type { Plan } from '@/types/plan';

import { extendEditWithWalls } from '../commitDraft';
import { hasClearLength, lockWall } from '../lengths/locks';
import { createDraft, refuseEdit } from '../results';
import { getWholeFace } from '../topology/wholeFaces';

export type RescaleResult = RefusedEdit | (AppliedEdit & { factor: number });

const MAX_ITERATION_COUNT = 6;

/** Scales about the origin. Heights and furniture keep their true sizes, and typed lengths no longer hold. */
function draftScaledPlan(plan: Plan, factor: number): EditDraft {
  const scale = (valueCm: number): number => roundCoordinate(valueCm * factor);
  return createDraft({
    walls: Object.values(plan.walls).map((wall) => ({
      ...wall,
      x1: scale(wall.x1),
      y1: scale(wall.y1),
      x2: scale(wall.x2),
      y2: scale(wall.y2),
      thicknessCm: scale(wall.thicknessCm),
      lockedLength: null,
    })),
    openings: Object.values(plan.openings).map((opening) => ({
      ...opening,
      offsetCm: scale(opening.offsetCm),
      widthCm: scale(opening.widthCm),
    })),
    rooms: Object.values(plan.rooms).map((room) => ({
      ...room,
      polygon: room.polygon.map(([x, y]): [number, number] => [scale(x), scale(y)]),
    })),
    items: Object.values(plan.items).map((item) => ({ ...item, x: scale(item.x), y: scale(item.y) })),
  });
}

/** Scales the whole plan so that one face has the clear length `lengthCm`, and locks that length. */
export function rescalePlan(plan: Plan, face: WallSideReference & { lengthCm: number }): RescaleResult {
  let previous = { factor: 1, lengthCm: getWholeFace(plan, face).clearLengthCm };
  if (previous.lengthCm <= 0) return refuseEdit('wall_too_short');
  let factor = face.lengthCm / previous.lengthCm;

  // The first factor is exact unless a thickness reaches its limit. The secant method corrects for that.
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const result = commitEdit(plan, draftScaledPlan(plan, factor));
    if (result.status === 'refused') return result;
    if (!(face.wallId in result.plan.walls)) break;
    if (hasClearLength(result.plan, face))
      return {
        ...extendEditWithWalls(plan, result, [lockWall(result.plan.walls[face.wallId], face)]),
        factor,
      };

    const lengthCm = getWholeFace(result.plan, face).clearLengthCm;
    const slope = (lengthCm - previous.lengthCm) / (factor - previous.factor);
    previous = { factor, lengthCm };
    factor += (face.lengthCm - lengthCm) / slope;
    if (!(factor > 0 && Number.isFinite(factor))) break;
  }
  return refuseEdit('walls_cannot_join');
}
