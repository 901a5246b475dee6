import { getDistanceToSegment, type Point } from '@/domain/geometry';
import {
  getBodyThickness,
  getMeasuredFaces,
  getWallEnd,
  getWallGeometries,
  getWallStart,
} from '@/domain/plan';
import type { WallFace, WallGeometry } from '@/domain/plan/types';
import type { ChangeSet, Plan, Wall } from '@/types/plan';

import { findNearest } from '../snapping/snapTargets';
import type { LiveDimension } from '../types';
import { getBranchesAt } from './joinedWalls';

/** The geometry that one wall of a draft has after the commit, from the walls at its two ends only. */
function getDraftWallGeometry(plan: Plan, changes: ChangeSet, wall: Wall): WallGeometry | undefined {
  const branches = [getWallStart(wall), getWallEnd(wall)]
    .flatMap((end) => getBranchesAt(plan, end, changes))
    .filter(({ id }) => id !== wall.id)
    .map((branch, index) => ({ ...branch, id: `branch ${index}` }));
  return getWallGeometries([wall, ...branches]).get(wall.id);
}

/** Of the labelled faces of a wall of the plan, the one that looks toward `point`. */
export function findFaceToward(plan: Plan, wallId: string, point: Point): WallFace | null {
  const faces = getMeasuredFaces(plan, wallId);
  return findNearest(faces, ({ start, end }) => getDistanceToSegment(point, start, end), Infinity);
}

/** The face of a draft's wall that carries its label after the commit: of two, the one toward `point`. */
export function getMeasuredDraftFace(
  plan: Plan,
  changes: ChangeSet,
  wall: Wall,
  point: Point,
): WallFace | null {
  const geometry = getDraftWallGeometry(plan, changes, wall);
  if (!geometry) return null;
  const currentFace = findFaceToward(plan, wall.id, point);
  if (currentFace) return geometry[currentFace.side];
  return geometry.right.clearLengthCm < geometry.left.clearLengthCm ? geometry.right : geometry.left;
}

export function createFaceDimension({ start, end, side }: WallFace, wall: Wall): LiveDimension {
  return { start, end, side, thicknessCm: getBodyThickness(wall), isBehindWall: false };
}
