import { expandBounds, getBounds, getSignedDistanceToLine, type Bounds } from '@/domain/geometry';
import {
  findWallsInBounds,
  getBodyThickness,
  getOffsetOnWall,
  getOpeningsOfWall,
  getWallEnd,
  getWallLength,
  getWallStart,
  type EditDraft,
  type EditLimitReason,
} from '@/domain/plan';
import { LIMITS } from '@/types/limits.generated';
import type { ChangeSet, Opening, Plan, Wall } from '@/types/plan';

import { isOpeningBetweenCorners } from '../openings/openingFit';
import { FIT_TOLERANCE_CM } from '../tolerances';

/** Walls that meet at under 6° merge or continue one another rather than cross. */
const MIN_CROSSING_SINE = 0.1;
const MIN_JOIN_GAP_CM = 2;

export function findWallViolation(wall: Wall): EditLimitReason | undefined {
  const lengthCm = getWallLength(wall);
  if (lengthCm < LIMITS.minWallLengthCm - FIT_TOLERANCE_CM) return 'wall_too_short';
  if (lengthCm > LIMITS.maxWallLengthCm + FIT_TOLERANCE_CM) return 'wall_too_long';
  const extentCm = Math.max(Math.abs(wall.x1), Math.abs(wall.y1), Math.abs(wall.x2), Math.abs(wall.y2));
  return extentCm > LIMITS.maxCoordinateCm ? 'outside_plan_bounds' : undefined;
}

/** True when the body of `wall` meets a face of `host` within the width of `opening`. */
function doesWallBlockOpening(wall: Wall, host: Wall, opening: Opening): boolean {
  const [hostStart, hostEnd] = [getWallStart(host), getWallEnd(host)];
  const [start, end] = [getWallStart(wall), getWallEnd(wall)];
  const startDistance = getSignedDistanceToLine(start, hostStart, hostEnd);
  const endDistance = getSignedDistanceToLine(end, hostStart, hostEnd);
  const faceDistance = host.thicknessCm / 2;
  // Repair joins a free end that stops within about half its thickness of a face.
  const reachCm = faceDistance + Math.max(MIN_JOIN_GAP_CM, getBodyThickness(wall) / 2);
  if (Math.min(startDistance, endDistance) > reachCm || Math.max(startDistance, endDistance) < -reachCm)
    return false;
  const sine = Math.abs(endDistance - startDistance) / getWallLength(wall);
  if (sine < MIN_CROSSING_SINE) return false;

  const startOffset = getOffsetOnWall(host, start);
  const offsetPerDistance = (getOffsetOnWall(host, end) - startOffset) / (endDistance - startDistance);
  const halfWidthCm = getBodyThickness(wall) / 2 / sine - FIT_TOLERANCE_CM;
  return [1, -1].some((sign) => {
    if (Math.max(sign * startDistance, sign * endDistance) <= faceDistance) return false;
    const offsetCm = startOffset + (sign * faceDistance - startDistance) * offsetPerDistance;
    return (
      offsetCm + halfWidthCm > opening.offsetCm && offsetCm - halfWidthCm < opening.offsetCm + opening.widthCm
    );
  });
}

function getReachBounds(walls: readonly Wall[]): Bounds {
  const endpoints = walls.flatMap((wall) => [getWallStart(wall), getWallEnd(wall)]);
  return expandBounds(getBounds(endpoints), LIMITS.maxWallThicknessCm / 2);
}

/** The openings that `changes` leave outside their wall or put another wall through. */
export function findBlockedOpenings(plan: Plan, changes: ChangeSet): Opening[] {
  const changedWalls = new Map(changes.walls.map((wall) => [wall.id, wall]));
  const staticWalls = findWallsInBounds(plan, getReachBounds(changes.walls)).filter(
    ({ id }) => !changedWalls.has(id) && !changes.deletedIds.includes(id),
  );
  const isBlockedBy = (walls: readonly Wall[], host: Wall, opening: Opening): boolean =>
    walls.some((wall) => wall !== host && doesWallBlockOpening(wall, host, opening)) &&
    // An imported opening may already overlap a corner. It must not freeze the walls around it.
    isOpeningBetweenCorners(plan, plan.openings[opening.id]);

  const movedOpenings = changes.openings.filter((opening) => {
    const host = changedWalls.get(opening.wallId);
    return (
      !host ||
      opening.offsetCm < -FIT_TOLERANCE_CM ||
      opening.offsetCm + opening.widthCm > getWallLength(host) + FIT_TOLERANCE_CM ||
      isBlockedBy(changes.walls, host, opening) ||
      isBlockedBy(staticWalls, host, opening)
    );
  });
  const staticOpenings = staticWalls.flatMap((host) =>
    getOpeningsOfWall(plan, host.id).filter((opening) => isBlockedBy(changes.walls, host, opening)),
  );
  return [...movedOpenings, ...staticOpenings];
}

/** Why a draft that adds or moves walls cannot be committed, judged from its neighbourhood alone. */
export function findDraftViolation(
  plan: Plan,
  { changes, limitReason }: EditDraft,
): EditLimitReason | undefined {
  if (changes.walls.length + changes.openings.length === 0) return limitReason;
  if (findBlockedOpenings(plan, changes).length > 0) return 'opening_blocks_edit';
  for (const wall of changes.walls) {
    const violation = findWallViolation(wall);
    if (violation) return violation;
  }
  return limitReason;
}
