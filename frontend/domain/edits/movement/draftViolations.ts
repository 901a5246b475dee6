import { doBoundsIntersect, getSegmentBounds, getSignedDistanceToLine, type Bounds } from '@/domain/geometry';
import {
  findWallsInBounds,
  getBodyThickness,
  getOffsetOnWall,
  getOpeningsOfWall,
  getOpeningSpan,
  getWallEnd,
  getWallEndpoint,
  getWallLength,
  getWallStart,
  type EditDraft,
  type EditLimitReason,
} from '@/domain/plan';
import { LIMITS } from '@/types/limits.generated';
import type { ChangeSet, Opening, Plan, Wall } from '@/types/plan';

import { isOpeningBetweenCorners, isOpeningInInterval } from '../openings/openingFit';
import { FIT_TOLERANCE_CM } from '../tolerances';
import { getWallJunction, isFreeEnd } from '../topology/branches';

/** Walls that meet at under 6° merge or continue one another rather than cross. */
const MIN_CROSSING_SINE = 0.1;
const MIN_JOIN_GAP_CM = 2;

function findWallViolation(wall: Wall): EditLimitReason | undefined {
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

function getReachBounds({ x1, y1, x2, y2, thicknessCm }: Wall): Bounds {
  return getSegmentBounds(x1, y1, x2, y2, thicknessCm);
}

/** False for a joined wall that only stretches along its own line, behind the wall that pulls it. */
function canReachOtherWalls(plan: Plan, wall: Wall): boolean {
  const original = plan.walls[wall.id];
  if (!original) return true;
  const isStartFixed = wall.x1 === original.x1 && wall.y1 === original.y1;
  const isEndFixed = wall.x2 === original.x2 && wall.y2 === original.y2;
  if (isStartFixed === isEndFixed) return true;
  const movedEnd = isStartFixed ? 'end' : 'start';
  const sidewaysCm = getSignedDistanceToLine(
    getWallEndpoint(wall, movedEnd),
    getWallStart(original),
    getWallEnd(original),
  );
  return Math.abs(sidewaysCm) > FIT_TOLERANCE_CM || isFreeEnd(getWallJunction(plan, wall.id, movedEnd));
}

/** The openings that `changes` leave outside their wall or put another wall through. */
export function findBlockedOpenings(plan: Plan, changes: ChangeSet): Opening[] {
  const changedWalls = new Map(changes.walls.map((wall) => [wall.id, wall]));
  const reachingWalls = changes.walls.filter((wall) => canReachOtherWalls(plan, wall));
  const reachBounds = reachingWalls.map(getReachBounds);
  const findStaticWalls = (bounds: Bounds): Wall[] =>
    findWallsInBounds(plan, bounds).filter(
      ({ id }) => !changedWalls.has(id) && !changes.deletedIds.includes(id),
    );
  // An imported opening may already overlap a corner. It must not freeze the walls around it.
  const isBlockedBy = (wall: Wall, host: Wall, opening: Opening): boolean =>
    wall !== host &&
    doesWallBlockOpening(wall, host, opening) &&
    isOpeningBetweenCorners(plan, plan.openings[opening.id]);

  const blockedOpenings = changes.openings.filter((opening) => {
    const host = changedWalls.get(opening.wallId);
    if (!host || !isOpeningInInterval(opening, { startCm: 0, endCm: getWallLength(host) })) return true;
    const { start, end } = getOpeningSpan(host, opening);
    const bounds = getSegmentBounds(start.x, start.y, end.x, end.y, host.thicknessCm);
    return (
      reachingWalls.some(
        (wall, index) => doBoundsIntersect(reachBounds[index], bounds) && isBlockedBy(wall, host, opening),
      ) || findStaticWalls(bounds).some((wall) => isBlockedBy(wall, host, opening))
    );
  });
  reachingWalls.forEach((wall, index) => {
    for (const host of findStaticWalls(reachBounds[index])) {
      blockedOpenings.push(
        ...getOpeningsOfWall(plan, host.id).filter((opening) => isBlockedBy(wall, host, opening)),
      );
    }
  });
  return blockedOpenings;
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
