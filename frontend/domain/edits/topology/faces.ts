import { getPlanGeometry, getWallNormal, type WallFace, type WallSideReference } from '@/domain/plan';
import type { Plan, Wall, WallSide } from '@/types/plan';

import { getBranchesOnSide, isSplitPoint } from './branches';
import { getRun, getSideToward } from './runs';

export const WALL_SIDES: readonly WallSide[] = ['left', 'right'];

export function getFace(plan: Plan, { wallId, side }: WallSideReference): WallFace {
  const wallGeometry = getPlanGeometry(plan).walls.get(wallId);
  if (!wallGeometry) throw new Error(`wallId ${wallId} is not in the plan`);
  return wallGeometry[side];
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
