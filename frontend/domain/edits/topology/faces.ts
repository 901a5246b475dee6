import { getDistanceToSegment, getSignedDistanceToLine, type Point } from '@/domain/geometry';
import {
  getPlanGeometry,
  getWallEnd,
  getWallNormal,
  getWallStart,
  type WallFace,
  type WallSideReference,
} from '@/domain/plan';
import type { Plan, Wall, WallSide } from '@/types/plan';

import { getBranchesOnSide, isSplitPoint } from './branches';
import { getRun, getSideToward } from './runs';

export const WALL_SIDES: readonly WallSide[] = ['left', 'right'];

export function getFace(plan: Plan, { wallId, side }: WallSideReference): WallFace {
  const wallGeometry = getPlanGeometry(plan).walls.get(wallId);
  if (!wallGeometry) throw new Error(`wallId ${wallId} is not in the plan`);
  return wallGeometry[side];
}

/** The face toward `point` of the wall nearest to it. `plan` must have a wall. */
export function findNearestFace(plan: Plan, point: Point): WallFace {
  const getWallDistance = (wall: Wall): number =>
    getDistanceToSegment(point, getWallStart(wall), getWallEnd(wall));
  const wall = Object.values(plan.walls).reduce((a, b) => (getWallDistance(b) < getWallDistance(a) ? b : a));
  const isLeft = getSignedDistanceToLine(point, getWallStart(wall), getWallEnd(wall)) > 0;
  return getFace(plan, { wallId: wall.id, side: isLeft ? 'left' : 'right' });
}

export function getRoomSides(plan: Plan, roomId: string): readonly WallSideReference[] {
  return getPlanGeometry(plan).rooms.get(roomId)?.sides ?? [];
}

/**
 * The faces that form one flat surface with `reference`, ordered from its wall's start to its end.
 * The surface passes junctions whose other walls are all on the far side.
 */
export function getContinuousFaces(
  plan: Plan,
  reference: WallSideReference,
  { stopsAtSplitPoints }: { stopsAtSplitPoints: boolean },
): WallFace[] {
  const wall = plan.walls[reference.wallId];
  const normal = getWallNormal(wall, reference.side);
  const run = getRun(
    plan,
    wall,
    (junction, nextWall) =>
      nextWall.kind === wall.kind &&
      getBranchesOnSide(plan, junction, normal).length === 0 &&
      !(stopsAtSplitPoints && isSplitPoint(plan, junction)),
  );
  return run.walls.map((segment) =>
    getFace(plan, { wallId: segment.id, side: getSideToward(segment, normal) }),
  );
}

export function getSideColor(wall: Wall, side: WallSide): string {
  return side === 'left' ? wall.colorLeft : wall.colorRight;
}

export function setSideColor(wall: Wall, side: WallSide, color: string): Wall {
  return side === 'left' ? { ...wall, colorLeft: color } : { ...wall, colorRight: color };
}
