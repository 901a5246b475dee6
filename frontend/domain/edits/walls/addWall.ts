import {
  getDirection,
  getDistance,
  getDistanceToSegment,
  getDotProduct,
  interpolatePoints,
  movePoint,
  type Point,
} from '@/domain/geometry';
import {
  createWall,
  getWallDirection,
  getWallEnd,
  getWallStart,
  type AppliedEdit,
  type EditDraft,
  type EditResult,
} from '@/domain/plan';
import { LIMITS } from '@/types/limits.generated';
import type { Plan, Wall, WallKind } from '@/types/plan';

import { commitDrag } from '../commitDrag';
import { limitDrag } from '../movement/limitDrag';
import { createDraft } from '../results';
import { getNewWallStyle, type WallStyle } from './wallDefaults';

interface NewWall {
  start: Point;
  end: Point;
  kind: WallKind;
}

export function createWallBetween(start: Point, end: Point, style: Partial<WallStyle>): Wall {
  return createWall({ ...style, x1: start.x, y1: start.y, x2: end.x, y2: end.y });
}

/** The draft is empty while the wall is shorter than the minimum. */
export function draftAddWall(plan: Plan, { start, end, kind }: NewWall): EditDraft {
  const style = getNewWallStyle(plan, start, end, kind);
  const direction = getDirection(start, end);
  return limitDrag(plan, getDistance(start, end), (lengthCm) =>
    lengthCm < LIMITS.minWallLengthCm
      ? createDraft()
      : createDraft({ walls: [createWallBetween(start, movePoint(start, direction, lengthCm), style)] }),
  ).draft;
}

export function addWall(plan: Plan, { start, end, kind }: NewWall): EditResult {
  return commitDrag(plan, getDistance(start, end), (ratio) =>
    draftAddWall(plan, { start, end: interpolatePoints(start, end, ratio), kind }),
  );
}

/** cos 25°. Keeping a locked length can turn a closing wall a little. */
const MIN_ALIGNMENT = 0.9;

/**
 * The last segment of `drawnWall` and its far end after the commit, which may have split the wall, joined
 * it to another, or shifted it to keep a locked length. `null` when it added nothing to the plan.
 */
export function findDrawnWall(result: AppliedEdit, drawnWall: Wall): { wallId: string; end: Point } | null {
  const direction = getWallDirection(drawnWall);
  const getAlignment = (wall: Wall): number => getDotProduct(getWallDirection(wall), direction);
  const pointNearEnd = movePoint(getWallEnd(drawnWall), direction, -LIMITS.minWallLengthCm);
  const getWallDistance = (wall: Wall): number =>
    getDistanceToSegment(pointNearEnd, getWallStart(wall), getWallEnd(wall));
  const [wall] = result.changes.walls
    .filter((candidate) => Math.abs(getAlignment(candidate)) > MIN_ALIGNMENT)
    .sort((a, b) => getWallDistance(a) - getWallDistance(b));
  return wall
    ? { wallId: wall.id, end: getAlignment(wall) > 0 ? getWallEnd(wall) : getWallStart(wall) }
    : null;
}
