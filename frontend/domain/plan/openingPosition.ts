import {
  getBoundsAround,
  getDistanceToSegment,
  getDotProduct,
  roundCoordinate,
  type Point,
} from '@/domain/geometry';
import { LIMITS } from '@/types/limits.generated';
import type { Opening, Plan, Wall } from '@/types/plan';

import { findWallsInBounds } from './queries';
import {
  getOffsetOnWall,
  getOppositeEnd,
  getOppositeSide,
  getPointOnWall,
  getWallDirection,
  getWallEnd,
  getWallStart,
  type WallLine,
} from './wall';

/** A join moves a wall by less than this. */
const SEARCH_RADIUS_CM = LIMITS.maxWallThicknessCm / 2 + LIMITS.minWallLengthCm;
/** cos 30°: a wall that turns further is a different wall. */
const MIN_ALIGNMENT = 0.866;

function getOpeningCenter(wall: WallLine, opening: Opening): Point {
  return getPointOnWall(wall, opening.offsetCm + opening.widthCm / 2);
}

/**
 * Moves `opening` from `oldWall` to `newWall` at the same position on the plan, with its hinge and swing on
 * the same sides. The result may not fit `newWall`. Returns `opening` itself when no field changes.
 */
export function keepOpeningPosition(opening: Opening, oldWall: WallLine, newWall: Wall): Opening {
  const centerOffsetCm = getOffsetOnWall(newWall, getOpeningCenter(oldWall, opening));
  const offsetCm = roundCoordinate(centerOffsetCm - opening.widthCm / 2);
  if (getDotProduct(getWallDirection(oldWall), getWallDirection(newWall)) < 0) {
    const hingeSide = getOppositeEnd(opening.hingeSide);
    const swingDirection = getOppositeSide(opening.swingDirection);
    return { ...opening, wallId: newWall.id, offsetCm, hingeSide, swingDirection };
  }
  const isUnchanged = newWall.id === opening.wallId && offsetCm === roundCoordinate(opening.offsetCm);
  return isUnchanged ? opening : { ...opening, wallId: newWall.id, offsetCm };
}

/**
 * Moves `opening` to the wall of `plan` that now stands where it stood on `oldWall`, or returns `null` when
 * there is none. The result may not fit that wall.
 */
export function relocateOpening(
  plan: Pick<Plan, 'walls'>,
  opening: Opening,
  oldWall: WallLine,
): Opening | null {
  const center = getOpeningCenter(oldWall, opening);
  const direction = getWallDirection(oldWall);
  let nearestWall: Wall | null = null;
  let nearestDistance = SEARCH_RADIUS_CM;
  for (const wall of findWallsInBounds(plan, getBoundsAround(center, SEARCH_RADIUS_CM))) {
    if (wall.kind !== 'wall' || Math.abs(getDotProduct(direction, getWallDirection(wall))) < MIN_ALIGNMENT)
      continue;
    const distance = getDistanceToSegment(center, getWallStart(wall), getWallEnd(wall));
    if (distance > nearestDistance || (distance === nearestDistance && wall.id > (nearestWall?.id ?? '')))
      continue;
    nearestWall = wall;
    nearestDistance = distance;
  }
  return nearestWall === null ? null : keepOpeningPosition(opening, oldWall, nearestWall);
}
