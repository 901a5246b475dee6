import { getMidpoint } from '@/domain/geometry';
import { getOppositeEnd, getWallDirection, type EditResult, type WallSideReference } from '@/domain/plan';
import { LIMITS } from '@/types/limits.generated';
import type { Plan, WallEnd } from '@/types/plan';

import { commitReleasingLocks, commitReshaping } from '../commitDraft';
import { createDraft, createUnchangedResult, refuseEdit } from '../results';
import { areParallel, getBranches, getWallJunction, getWallJunctions, isFreeEnd } from '../topology/branches';
import { getFace, WALL_SIDES } from '../topology/faces';
import { getRuns } from '../topology/runs';
import { fixClearLength, fixPoint } from './constraints';
import { getIntactLocks, hasClearLength, lockWall } from './locks';
import { solveLayout } from './solveLayout';
import { staggerAtCrossing } from './staggerAtCrossing';

export type MovingEnd = WallEnd | 'both';

/** `keepBoth` lets the room go out of square. `keepSquare` changes and unlocks the other length. */
export type ConflictResolution = 'keepBoth' | 'keepSquare';

interface WallLengthParameters extends WallSideReference {
  lengthCm: number;
  movingEnd: MovingEnd;
  conflictResolution?: ConflictResolution;
}

/** Gives one face an exact clear length and locks it. */
export function setWallLength(
  plan: Plan,
  { movingEnd, conflictResolution, ...faceLength }: WallLengthParameters,
): EditResult {
  const { wallId, lengthCm } = faceLength;
  const wall = plan.walls[wallId];
  if (!wall) return createUnchangedResult(plan);
  const junctions = getWallJunctions(plan, wallId);
  // At a free end the length still needs its lock, or the next corner would shorten it.
  if (hasClearLength(plan, faceLength) && !junctions.some(isFreeEnd)) return createUnchangedResult(plan);
  if (!(lengthCm >= LIMITS.minWallLengthCm)) return refuseEdit('wall_too_short');
  if (lengthCm > LIMITS.maxWallLengthCm) return refuseEdit('wall_too_long');

  const fixedJunctions =
    movingEnd === 'both' ? junctions : [getWallJunction(plan, wallId, getOppositeEnd(movingEnd))];
  const { draft, violation, breaksLocks } = solveLayout(plan, {
    requirements: [...fixPoint(fixedJunctions), fixClearLength(plan, faceLength)],
    wallIds: [wallId],
    locks: getIntactLocks(plan).filter((lock) => lock.wallId !== wallId),
    origin: movingEnd === 'both' ? getMidpoint(...junctions) : getWallJunction(plan, wallId, movingEnd),
    prefersLocks: conflictResolution === 'keepBoth',
  });
  if (breaksLocks && conflictResolution !== 'keepSquare') {
    const firstEnd = movingEnd === 'both' ? 'end' : movingEnd;
    return (
      staggerAtCrossing(plan, faceLength, firstEnd) ??
      staggerAtCrossing(plan, faceLength, getOppositeEnd(firstEnd)) ??
      refuseEdit('locked_length_conflict')
    );
  }
  if (violation) return refuseEdit(violation);

  const resizedWall = draft.changes.walls.find(({ id }) => id === wallId) ?? wall;
  const walls = [...draft.changes.walls.filter(({ id }) => id !== wallId), lockWall(resizedWall, faceLength)];
  // Lengthening an open outline may close it, which is a new room and no collision.
  const isOpenOutline = getFace(plan, faceLength).roomId === null || junctions.some(isFreeEnd);
  return (isOpenOutline ? commitReleasingLocks : commitReshaping)(
    plan,
    createDraft({ ...draft.changes, walls }),
  );
}

/** The number of rooms that change shape when the walls across `end` move, or -1 when there is none. */
function countAffectedRooms(plan: Plan, wallId: string, end: WallEnd): number {
  const junction = getWallJunction(plan, wallId, end);
  if (isFreeEnd(junction)) return -1;
  const crossingWalls = getBranches(plan, junction)
    .filter(({ direction }) => !areParallel(direction, getWallDirection(plan.walls[wallId])))
    .map(({ wall }) => wall);
  const roomIds = getRuns(plan, crossingWalls)
    .flatMap((run) => run.walls)
    .flatMap(({ id }) => WALL_SIDES.map((side) => getFace(plan, { wallId: id, side }).roomId));
  return new Set(roomIds.filter((roomId) => roomId !== null)).size;
}

/** The end that changes the fewest rooms. On a tie: the last drawn of two free ends, else the right or lower end. */
export function getDefaultMovingEnd(plan: Plan, wallId: string): WallEnd {
  const wall = plan.walls[wallId];
  if (!wall || getWallJunctions(plan, wallId).every(isFreeEnd)) return 'end';
  const difference = countAffectedRooms(plan, wallId, 'start') - countAffectedRooms(plan, wallId, 'end');
  const { x, y } = getWallDirection(wall);
  return (difference || x + y) >= 0 ? 'end' : 'start';
}
