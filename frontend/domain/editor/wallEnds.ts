import { getDistance, getSignedAngleDeg, scaleVector, type Point } from '@/domain/geometry';
import { findJunctionAt, getOppositeEnd, getWallEnd, getWallEndpoint, getWallStart } from '@/domain/plan';
import type { Plan } from '@/types/plan';

import { getEndDirection, getScreenDirection, type ScreenDirection } from './screenDirections';
import type { WallEndReference } from './sheets';

/** The end of the wall that is nearer to `point`. */
export function getNearestWallEnd(plan: Plan, wallId: string, point: Point): WallEndReference {
  const wall = plan.walls[wallId];
  const isStart = getDistance(getWallStart(wall), point) < getDistance(getWallEnd(wall), point);
  return { wallId, end: isStart ? 'start' : 'end' };
}

/** The wall end at `point`, if no other wall joins it there. */
export function findFreeEndAt(plan: Plan, point: Point): WallEndReference | null {
  const wallEnds = findJunctionAt(plan, point)?.wallEnds;
  return wallEnds?.length === 1 ? wallEnds[0] : null;
}

export function isFreeEnd(plan: Plan, { wallId, end }: WallEndReference): boolean {
  return findFreeEndAt(plan, getWallEndpoint(plan.walls[wallId], end)) !== null;
}

/** The direction in which the wall runs away from the corner at `point`. */
export function getDirectionFromCorner(plan: Plan, wallId: string, point: Point): ScreenDirection {
  const { end } = getNearestWallEnd(plan, wallId, point);
  return getScreenDirection(scaleVector(getEndDirection(plan.walls[wallId], end), -1));
}

/** A right angle to the same side as the turn before it, which leads round a room. Clockwise at first. */
export function getDefaultTurnDeg(plan: Plan, { wallId, end }: WallEndReference): number {
  const wall = plan.walls[wallId];
  const previousCorner = findJunctionAt(plan, getWallEndpoint(wall, getOppositeEnd(end)));
  const previousEnds = previousCorner?.wallEnds.filter((wallEnd) => wallEnd.wallId !== wallId) ?? [];
  if (previousEnds.length !== 1) return 90;
  const previousDirection = getEndDirection(plan.walls[previousEnds[0].wallId], previousEnds[0].end);
  return getSignedAngleDeg(previousDirection, getEndDirection(wall, end)) < 0 ? -90 : 90;
}
