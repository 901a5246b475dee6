import { getMidpoint } from '@/domain/geometry';
import {
  getOppositeEnd,
  getOppositeSide,
  getWallDirection,
  type EditResult,
  type WallSideReference,
} from '@/domain/plan';
import { LIMITS } from '@/types/limits.generated';
import type { Plan, WallEnd } from '@/types/plan';

import { commitReleasingLocks, commitReshaping, extendEditWithWalls } from '../commitDraft';
import { createUnchangedResult, refuseEdit } from '../results';
import { areParallel, getBranches, isFreeEnd } from '../topology/branches';
import { getFace, WALL_SIDES } from '../topology/faces';
import { getRuns } from '../topology/runs';
import {
  getWholeFace,
  getWholeFaceEnd,
  getWholeFaceJunction,
  getWholeFaceJunctions,
  type WholeFace,
} from '../topology/wholeFaces';
import { fixClearLength, fixPoint, type FaceLength } from './constraints';
import { addLockToDraft, getIntactLocks, getWallsInheritingLocks, hasClearLength } from './locks';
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

/** The segment that stores the lock of `face`: the one nearest its fixed end that holds no far-side lock. */
function getLockedSegment(plan: Plan, face: WholeFace, movingEnd: MovingEnd): WallSideReference {
  const segments = movingEnd === 'start' ? [...face.segments].reverse() : face.segments;
  const { wallId, side } =
    segments.find(
      (segment) => plan.walls[segment.wallId].lockedLength?.side !== getOppositeSide(segment.side),
    ) ?? segments[0];
  return { wallId, side };
}

/** True for a lock of `face`, or of the other face of the same span. A typed length replaces both. */
function isLockReplaced(plan: Plan, face: WholeFace, lock: FaceLength): boolean {
  if (!face.segments.some(({ wallId }) => wallId === lock.wallId)) return false;
  const junctions = getWholeFaceJunctions(plan, face);
  return getWholeFaceJunctions(plan, getWholeFace(plan, lock)).every((junction) =>
    junctions.includes(junction),
  );
}

/** Gives one whole face an exact clear length and locks it. */
export function setWallLength(
  plan: Plan,
  { movingEnd, conflictResolution, ...faceLength }: WallLengthParameters,
): EditResult {
  const { lengthCm } = faceLength;
  if (!(faceLength.wallId in plan.walls)) return createUnchangedResult(plan);
  const face = getWholeFace(plan, faceLength);
  const junctions = getWholeFaceJunctions(plan, face);
  // At a free end the length still needs its lock, or the next corner would shorten it.
  if (hasClearLength(plan, faceLength) && !junctions.some(isFreeEnd)) return createUnchangedResult(plan);
  if (!(lengthCm >= LIMITS.minWallLengthCm)) return refuseEdit('wall_too_short');
  if (lengthCm > LIMITS.maxWallLengthCm) return refuseEdit('wall_too_long');

  const newLock = { ...getLockedSegment(plan, face, movingEnd), lengthCm };
  const keptLocks = getIntactLocks(plan).filter((lock) => !isLockReplaced(plan, face, lock));
  const fixedJunctions =
    movingEnd === 'both' ? junctions : [getWholeFaceJunction(plan, face, getOppositeEnd(movingEnd))];
  const { draft, violation, breaksLocks } = solveLayout(plan, {
    requirements: [...fixPoint(fixedJunctions), fixClearLength(plan, faceLength)],
    wallIds: face.segments.map(({ wallId }) => wallId),
    locks: keptLocks,
    origin: movingEnd === 'both' ? getMidpoint(...junctions) : getWholeFaceJunction(plan, face, movingEnd),
    prefersLocks: conflictResolution === 'keepBoth',
  });
  if (breaksLocks && conflictResolution !== 'keepSquare') {
    const firstEnd = movingEnd === 'both' ? 'end' : movingEnd;
    const staggerEnd = (end: WallEnd): EditResult | undefined =>
      staggerAtCrossing(plan, newLock, getWholeFaceEnd(face, end), keptLocks.length);
    return (
      staggerEnd(firstEnd) ?? staggerEnd(getOppositeEnd(firstEnd)) ?? refuseEdit('locked_length_conflict')
    );
  }
  if (violation) return refuseEdit(violation);

  // Lengthening an open outline may close it, which is a new room and no collision.
  const isOpenOutline = face.roomId === null || junctions.some(isFreeEnd);
  const result = (isOpenOutline ? commitReleasingLocks : commitReshaping)(
    plan,
    addLockToDraft(plan, draft, newLock),
  );
  if (result.status === 'refused') return result;
  return extendEditWithWalls(plan, result, getWallsInheritingLocks(plan, result.plan, keptLocks));
}

/** The number of rooms that change shape when the walls across `end` move, or -1 when there is none. */
function countAffectedRooms(plan: Plan, face: WholeFace, end: WallEnd): number {
  const junction = getWholeFaceJunction(plan, face, end);
  if (isFreeEnd(junction)) return -1;
  const crossingWalls = getBranches(plan, junction)
    .filter(({ direction }) => !areParallel(direction, getWallDirection(plan.walls[face.wallId])))
    .map(({ wall }) => wall);
  const roomIds = getRuns(plan, crossingWalls)
    .flatMap((run) => run.walls)
    .flatMap(({ id }) => WALL_SIDES.map((side) => getFace(plan, { wallId: id, side }).roomId));
  return new Set(roomIds.filter((roomId) => roomId !== null)).size;
}

/** The end that changes the fewest rooms. On a tie: the last drawn of two free ends, else the right or lower end. */
export function getDefaultMovingEnd(plan: Plan, reference: WallSideReference): WallEnd {
  const face = getWholeFace(plan, reference);
  if (getWholeFaceJunctions(plan, face).every(isFreeEnd)) return 'end';
  const difference = countAffectedRooms(plan, face, 'start') - countAffectedRooms(plan, face, 'end');
  const { x, y } = getWallDirection(plan.walls[face.wallId]);
  return (difference || x + y) >= 0 ? 'end' : 'start';
}
