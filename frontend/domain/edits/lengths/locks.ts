import { getMeasuredFaces } from '@/domain/plan';
import type { Plan, Wall } from '@/types/plan';

import { LENGTH_TOLERANCE_CM } from '../tolerances';
import { getFace } from '../topology/faces';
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
