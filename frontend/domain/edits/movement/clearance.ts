import { getDotProduct, subtractPoints, type Point } from '@/domain/geometry';
import { getBodyThickness, getOffsetOnWall, getWallEnd, getWallLength, getWallStart } from '@/domain/plan';
import type { Plan, Wall } from '@/types/plan';

import { LENGTH_TOLERANCE_CM } from '../tolerances';
import { getWallJunctions } from '../topology/branches';
import { getFace, getRoomSides } from '../topology/faces';
import { getSideToward, type Run } from '../topology/runs';
import { getMinWallSpacingCm } from './slideJunctions';

/** How far `wall` travels along `normal` before its centre line meets that of `obstacle`. */
function getDistanceAhead(wall: Wall, normal: Point, obstacle: Wall): number {
  const [first, second] = [getWallStart(obstacle), getWallEnd(obstacle)]
    .map((point) => ({
      offsetCm: getOffsetOnWall(wall, point),
      distanceCm: getDotProduct(subtractPoints(point, getWallStart(wall)), normal),
    }))
    .sort((a, b) => a.offsetCm - b.offsetCm);
  const startCm = Math.max(first.offsetCm, LENGTH_TOLERANCE_CM);
  const endCm = Math.min(second.offsetCm, getWallLength(wall) - LENGTH_TOLERANCE_CM);
  if (startCm > endCm) return Infinity;
  const spanCm = second.offsetCm - first.offsetCm;
  const distancesCm =
    spanCm < LENGTH_TOLERANCE_CM
      ? [first.distanceCm, second.distanceCm]
      : [startCm, endCm].map(
          (offsetCm) =>
            first.distanceCm +
            ((second.distanceCm - first.distanceCm) * (offsetCm - first.offsetCm)) / spanCm,
        );
  const distanceCm = Math.min(...distancesCm);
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
