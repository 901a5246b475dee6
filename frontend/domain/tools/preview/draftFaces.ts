import { getWholeFace, type WholeFace } from '@/domain/edits';
import { arePointsClose, getDistance, getDistanceToSegment, type Point } from '@/domain/geometry';
import {
  getBodyThickness,
  getMeasuredFaces,
  getWallEnd,
  getWallEndpoint,
  getWallGeometries,
  getWallStart,
} from '@/domain/plan';
import type { WallFace, WallGeometry } from '@/domain/plan/types';
import type { ChangeSet, Plan, Wall, WallEnd } from '@/types/plan';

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
export function findFaceToward(plan: Plan, wallId: string, point: Point): WholeFace | null {
  const faces = getMeasuredFaces(plan, wallId).map((face) => getWholeFace(plan, face));
  return findNearest(faces, ({ start, end }) => getDistanceToSegment(point, start, end), Infinity);
}

/** Adds to a draft's face the segments of `wholeFace` beyond each end of `wall` that the draft leaves in place. */
function extendToWholeFace(plan: Plan, wall: Wall, face: WallFace, wholeFace: WholeFace): WallFace {
  const getFaceEnd = (end: WallEnd, segmentIndex: number): Point => {
    const continuesPastEnd = wholeFace.segments.at(segmentIndex)?.wallId !== wall.id;
    const isEndFixed = arePointsClose(getWallEndpoint(wall, end), getWallEndpoint(plan.walls[wall.id], end));
    return (continuesPastEnd && isEndFixed ? wholeFace : face)[end];
  };
  const [start, end] = [getFaceEnd('start', 0), getFaceEnd('end', -1)];
  return { ...face, start, end, clearLengthCm: getDistance(start, end) };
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
  if (currentFace) return extendToWholeFace(plan, wall, geometry[currentFace.side], currentFace);
  return geometry.right.clearLengthCm < geometry.left.clearLengthCm ? geometry.right : geometry.left;
}

export function createFaceDimension({ start, end, side }: WallFace, wall: Wall): LiveDimension {
  return { start, end, side, thicknessCm: getBodyThickness(wall), isBehindWall: false };
}
