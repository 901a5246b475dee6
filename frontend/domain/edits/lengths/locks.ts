import { getMeasuredFaces, getWallDirection } from '@/domain/plan';
import type { Plan, Wall } from '@/types/plan';

import { LENGTH_TOLERANCE_CM } from '../tolerances';
import { areParallel } from '../topology/branches';
import { getFace, getRoomSides } from '../topology/faces';
import type { FaceLength } from './constraints';

export function getLocks(plan: Plan): FaceLength[] {
  const locks: FaceLength[] = [];
  for (const wallId in plan.walls) {
    const { lockedLength } = plan.walls[wallId];
    if (lockedLength) locks.push({ wallId, ...lockedLength });
  }
  return locks;
}

export function hasClearLength(plan: Plan, faceLength: FaceLength): boolean {
  return Math.abs(getFace(plan, faceLength).clearLengthCm - faceLength.lengthCm) < LENGTH_TOLERANCE_CM;
}

export function getIntactLocks(plan: Plan): FaceLength[] {
  return getLocks(plan).filter((lock) => hasClearLength(plan, lock));
}

export function lockWall(wall: Wall, { side, lengthCm }: Pick<FaceLength, 'side' | 'lengthCm'>): Wall {
  return { ...wall, lockedLength: { side, lengthCm } };
}

/**
 * The walls of `after` whose lock has to follow its label. On an open outline a new corner can move the
 * label to the other face, and the label must still read what was typed.
 */
export function getWallsWithMovedLabel(before: Plan, after: Plan): Wall[] {
  return getLocks(after).flatMap(({ wallId, side, lengthCm }) => {
    const faces = getMeasuredFaces(after, wallId);
    if (faces.length === 0 || faces.some((face) => face.side === side)) return [];
    const wasShown =
      !before.walls[wallId] ||
      getMeasuredFaces(before, wallId).some((face) => hasClearLength(before, { ...face, lengthCm }));
    return wasShown ? [lockWall(after.walls[wallId], { side: faces[0].side, lengthCm })] : [];
  });
}

/**
 * The walls of `after` that take over a lock which a split removed. While a parallel face of the same room
 * still has the typed length, locking that one keeps the room's size.
 */
export function getWallsInheritingLocks(before: Plan, after: Plan): Wall[] {
  return getIntactLocks(before).flatMap((lock) => {
    const { roomId } = getFace(before, lock);
    if (roomId === null || after.walls[lock.wallId]?.lockedLength) return [];
    const { lengthCm } = lock;
    const direction = getWallDirection(before.walls[lock.wallId]);
    const successor = getRoomSides(after, roomId).find(
      ({ wallId, side }) =>
        !after.walls[wallId].lockedLength &&
        areParallel(getWallDirection(after.walls[wallId]), direction) &&
        hasClearLength(after, { wallId, side, lengthCm }),
    );
    return successor ? [lockWall(after.walls[successor.wallId], { side: successor.side, lengthCm })] : [];
  });
}
