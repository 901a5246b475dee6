import { getDotProduct, interpolatePoints, subtractPoints, type Point } from '@/domain/geometry';
import { getBodyThickness, getOffsetOnWall, getWallEnd, getWallLength, getWallStart } from '@/domain/plan';
import type { Plan, Wall } from '@/types/plan';

import { LENGTH_TOLERANCE_CM } from '../tolerances';
import { getWallJunctions } from '../topology/branches';
import { getFace, getRoomSides } from '../topology/faces';
import { getSideToward, type Run } from '../topology/runs';
import { getMinWallSpacingCm } from './slideJunctions';

/** How far `wall` travels along `normal` before its centre line meets that of `obstacle`. */
function getDistanceAhead(wall: Wall, normal: Point, obstacle: Wall): number {
  const [start, end] = [getWallStart(obstacle), getWallEnd(obstacle)];
  const startOffsetCm = getOffsetOnWall(wall, start);
  const endOffsetCm = getOffsetOnWall(wall, end);
  const minOffsetCm = Math.max(Math.min(startOffsetCm, endOffsetCm), LENGTH_TOLERANCE_CM);
  const maxOffsetCm = Math.min(
    Math.max(startOffsetCm, endOffsetCm),
    getWallLength(wall) - LENGTH_TOLERANCE_CM,
  );
  if (minOffsetCm > maxOffsetCm) return Infinity;

  // The nearest point is one end of the part of `obstacle` that lies in the strip which `wall` sweeps.
  const spanCm = endOffsetCm - startOffsetCm;
  const getDistanceAt = (offsetCm: number, ratioWhenPerpendicular: number): number => {
    const ratio =
      Math.abs(spanCm) < LENGTH_TOLERANCE_CM ? ratioWhenPerpendicular : (offsetCm - startOffsetCm) / spanCm;
    return getDotProduct(subtractPoints(interpolatePoints(start, end, ratio), getWallStart(wall)), normal);
  };
  const distanceCm = Math.min(getDistanceAt(minOffsetCm, 0), getDistanceAt(maxOffsetCm, 1));
  return distanceCm > LENGTH_TOLERANCE_CM ? distanceCm : Infinity;
}

/**
 * How far `run` can move along `normal` into the rooms on that side before it comes up against one of their
 * walls. Walls that are joined to the run move or stretch with it, so they are no obstacle.
 */
export function getClearanceCm(plan: Plan, run: Run, normal: Point): number {
  const joinedIds = new Set<string>();
  for (const { id } of run.walls) {
    for (const junction of getWallJunctions(plan, id))
      junction.wallEnds.forEach(({ wallId }) => joinedIds.add(wallId));
  }
  let clearanceCm = Infinity;
  for (const wall of run.walls) {
    const { roomId } = getFace(plan, { wallId: wall.id, side: getSideToward(wall, normal) });
    for (const { wallId } of roomId === null ? [] : getRoomSides(plan, roomId)) {
      if (joinedIds.has(wallId)) continue;
      const obstacle = plan.walls[wallId];
      const spacingCm = getMinWallSpacingCm(getBodyThickness(wall), getBodyThickness(obstacle));
      clearanceCm = Math.min(clearanceCm, getDistanceAhead(wall, normal, obstacle) - spacingCm);
    }
  }
  return Math.max(0, clearanceCm);
}
