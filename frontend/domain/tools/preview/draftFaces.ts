import { getMeasuredFaces, getWallEnd, getWallGeometries, getWallStart } from '@/domain/plan';
import type { WallFace, WallGeometry } from '@/domain/plan/types';
import type { ChangeSet, Plan, Wall } from '@/types/plan';

import type { Dimension } from '../types';
import { getBranchesAt } from './joinedWalls';

/** The geometry that one wall of a draft has after the commit, from the walls at its two ends only. */
function getDraftWallGeometry(plan: Plan, changes: ChangeSet, wall: Wall): WallGeometry | undefined {
  const branches = [getWallStart(wall), getWallEnd(wall)]
    .flatMap((end) => getBranchesAt(plan, end, changes))
    .filter(({ id }) => id !== wall.id)
    .map((branch, index) => ({ ...branch, id: `branch ${index}` }));
  return getWallGeometries([wall, ...branches]).get(wall.id);
}

/** The face of a draft's wall that carries its label after the commit. */
export function getMeasuredDraftFace(plan: Plan, changes: ChangeSet, wall: Wall): WallFace | null {
  const geometry = getDraftWallGeometry(plan, changes, wall);
  if (!geometry) return null;
  const currentFace = plan.walls[wall.id] && getMeasuredFaces(plan, wall.id).at(0);
  if (currentFace) return geometry[currentFace.side];
  return geometry.right.clearLengthCm < geometry.left.clearLengthCm ? geometry.right : geometry.left;
}

export function createFaceDimension({ start, end, side }: WallFace): Dimension {
  return { start, end, side, clearanceCm: 0 };
}
