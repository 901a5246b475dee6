import { getDirection, getDistance, getDistanceToSegment, movePoint, type Point } from '@/domain/geometry';
import {
  createWall,
  getWallDirection,
  getWallEnd,
  getWallStart,
  type AppliedEdit,
  type EditDraft,
} from '@/domain/plan';
import { LIMITS } from '@/types/limits.generated';
import type { Plan, Wall, WallKind } from '@/types/plan';

import { limitDrag } from '../movement/limitDrag';
import { createDraft } from '../results';
import { getNewWallStyle, type WallStyle } from './wallDefaults';

export function createWallBetween(start: Point, end: Point, style: Partial<WallStyle>): Wall {
  return createWall({ ...style, x1: start.x, y1: start.y, x2: end.x, y2: end.y });
}

/** The draft is empty while the wall is shorter than the minimum. */
export function draftAddWall(
  plan: Plan,
  { start, end, kind }: { start: Point; end: Point; kind: WallKind },
): EditDraft {
  const style = getNewWallStyle(plan, start, end, kind);
  const direction = getDirection(start, end);
  return limitDrag(plan, getDistance(start, end), (lengthCm) =>
    lengthCm < LIMITS.minWallLengthCm
      ? createDraft()
      : createDraft({ walls: [createWallBetween(start, movePoint(start, direction, lengthCm), style)] }),
  ).draft;
}

/**
 * The last segment of `drawnWall` and its far end after the commit, which may have split the wall, joined
 * it to another, or shifted it to keep a locked length. `null` when it added nothing to the plan.
 */
export function findDrawnWall(result: AppliedEdit, drawnWall: Wall): { wallId: string; end: Point } | null {
  const drawnEnd = getWallEnd(drawnWall);
  const pointNearEnd = movePoint(drawnEnd, getWallDirection(drawnWall), -LIMITS.minWallLengthCm);
  const getScore = (wall: Wall): number =>
    getDistanceToSegment(pointNearEnd, getWallStart(wall), getWallEnd(wall)) +
    getDistanceToSegment(getWallStart(wall), getWallStart(drawnWall), drawnEnd) +
    getDistanceToSegment(getWallEnd(wall), getWallStart(drawnWall), drawnEnd);
  const [wall] = [...result.changes.walls].sort((a, b) => getScore(a) - getScore(b));
  if (!wall) return null;
  const [end] = [getWallEnd(wall), getWallStart(wall)].sort(
    (a, b) => getDistance(a, drawnEnd) - getDistance(b, drawnEnd),
  );
  return { wallId: wall.id, end };
}
