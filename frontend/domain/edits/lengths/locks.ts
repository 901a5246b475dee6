import { arePointsClose, getSignedDistanceToLine } from '@/domain/geometry';
import {
  getMeasuredFaces,
  getWallDirection,
  getWallEnd,
  getWallStart,
  type EditDraft,
  type WallSideReference,
} from '@/domain/plan';
import type { Plan, Wall } from '@/types/plan';

import { createDraft } from '../results';
import { LENGTH_TOLERANCE_CM } from '../tolerances';
import { areParallel } from '../topology/branches';
import { getFace, getRoomSides } from '../topology/faces';
import { getRun } from '../topology/runs';
import { getWholeFace, getWholeFaceJunctions, isSideOfFace } from '../topology/wholeFaces';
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
  return Math.abs(getWholeFace(plan, faceLength).clearLengthCm - faceLength.lengthCm) < LENGTH_TOLERANCE_CM;
}

export function getIntactLocks(plan: Plan): FaceLength[] {
  return getLocks(plan).filter((lock) => hasClearLength(plan, lock));
}

export function lockWall(wall: Wall, { side, lengthCm }: Pick<FaceLength, 'side' | 'lengthCm'>): Wall {
  return { ...wall, lockedLength: { side, lengthCm } };
}

export function addLockToDraft(plan: Plan, { changes }: EditDraft, lock: FaceLength): EditDraft {
  const wall = changes.walls.find(({ id }) => id === lock.wallId) ?? plan.walls[lock.wallId];
  return createDraft({
    ...changes,
    walls: [...changes.walls.filter(({ id }) => id !== wall.id), lockWall(wall, lock)],
  });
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

/** False when a partition or a split has moved a corner of the locked face to another junction. */
export function isSameLockedFace(before: Plan, after: Plan, lock: FaceLength): boolean {
  if (!(lock.wallId in before.walls)) return true;
  const [faceBefore, faceAfter] = [before, after].map((plan) => getWholeFace(plan, lock));
  const junctionsAfter = getWholeFaceJunctions(after, faceAfter);
  // The first part of a split wall keeps its id, so equal ids alone do not rule out a split.
  const countRunWalls = (plan: Plan): number => getRun(plan, plan.walls[lock.wallId]).walls.length;
  const hasSameSegments =
    countRunWalls(before) === countRunWalls(after) &&
    faceBefore.segments.length === faceAfter.segments.length &&
    faceBefore.segments.every((segment) => isSideOfFace(faceAfter, segment));
  return (
    hasSameSegments ||
    getWholeFaceJunctions(before, faceBefore).every((junction, index) =>
      arePointsClose(junction, junctionsAfter[index]),
    )
  );
}

export function isLockStored(plan: Plan, { wallId, side, lengthCm }: FaceLength): boolean {
  const storedLock = plan.walls[wallId]?.lockedLength;
  return storedLock?.side === side && storedLock.lengthCm === lengthCm;
}

/**
 * The walls of `after` that take over those of `locks` that an edit displaced. A lock stays on its own face if
 * that still has the typed length. Otherwise a parallel face of the same room that has it keeps the room's size.
 */
export function getWallsInheritingLocks(before: Plan, after: Plan, locks: readonly FaceLength[]): Wall[] {
  return locks.flatMap((lock) => {
    const { roomId } = getFace(before, lock);
    if (roomId === null || (isLockStored(after, lock) && isSameLockedFace(before, after, lock))) return [];
    const { lengthCm } = lock;
    const wall = before.walls[lock.wallId];
    const getOffsetCm = ({ wallId }: WallSideReference): number =>
      Math.abs(
        getSignedDistanceToLine(getWallStart(after.walls[wallId]), getWallStart(wall), getWallEnd(wall)),
      );
    const successor = getRoomSides(after, roomId)
      .filter(
        ({ wallId, side }) =>
          !after.walls[wallId].lockedLength &&
          areParallel(getWallDirection(after.walls[wallId]), getWallDirection(wall)) &&
          hasClearLength(after, { wallId, side, lengthCm }),
      )
      .sort((a, b) => getOffsetCm(a) - getOffsetCm(b))
      .at(0);
    return successor ? [lockWall(after.walls[successor.wallId], { side: successor.side, lengthCm })] : [];
  });
}
