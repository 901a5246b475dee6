import {
  getBoundsAround,
  getDistanceToSegment,
  getSignedDistanceToLine,
  movePoint,
  type Point,
} from '@/domain/geometry';
import { getItemAxes } from '@/domain/items';
import {
  findWallsInBounds,
  getOppositeSide,
  getWallEnd,
  getWallStart,
  type WallGeometry,
} from '@/domain/plan';
import type { PlacedItem, Plan, Wall, WallSide } from '@/types/plan';

import { getSideKinds } from './planMeshes';
import type { CameraPose, SceneMesh } from './types';
import { METERS_PER_CM } from './units';

export const OUTER_WALL_CUT_CM = 14;
export const PARTITION_CUT_CM = 70;
/** Trim is cut lower than its wall, so that their tops never share a plane. */
const TRIM_CUT_DROP_CM = 1;
const HANGING_TOLERANCE_CM = 5;

export function getSideFacing(wall: Wall, point: Point): WallSide {
  return getSignedDistanceToLine(point, getWallStart(wall), getWallEnd(wall)) > 0 ? 'left' : 'right';
}

/**
 * The height to which an orbit view cuts `wall`. An outer wall that hides a room drops to a stub. A partition
 * drops to table height while the camera looks over it, and stands behind what the camera looks at.
 */
export function getCutHeightCm(plan: Plan, wall: Wall, geometry: WallGeometry, pose: CameraPose): number {
  const nearSide = getSideFacing(wall, pose.position);
  const sideKinds = getSideKinds(plan, geometry);
  const nearKind = sideKinds[nearSide];
  if (wall.kind !== 'wall' || nearKind === 'solid' || sideKinds[getOppositeSide(nearSide)] !== 'indoor') {
    return wall.heightCm;
  }
  if (nearKind !== 'indoor') return Math.min(wall.heightCm, OUTER_WALL_CUT_CM);
  const isBehindTarget = getSideFacing(wall, pose.target) === nearSide;
  return isBehindTarget ? wall.heightCm : Math.min(wall.heightCm, PARTITION_CUT_CM);
}

/** The wall that the back of `item` touches. */
export function findWallBehindItem(plan: Plan, item: PlacedItem): Wall | undefined {
  const back = movePoint(item, getItemAxes(item).front, -item.depthCm / 2);
  return findWallsInBounds(plan, getBoundsAround(back, HANGING_TOLERANCE_CM)).find(
    (wall) =>
      getDistanceToSegment(back, getWallStart(wall), getWallEnd(wall)) <=
      wall.thicknessCm / 2 + HANGING_TOLERANCE_CM,
  );
}

/** Writes the positions of `mesh`, cut off at `cutHeightCm`, into `output`. Parts above the cut shrink to a point. */
export function writeCutPositions(mesh: SceneMesh, cutHeightCm: number, output: Float32Array): void {
  const { positions, partBottoms } = mesh;
  const isWall = mesh.material === 'wall' || mesh.material === 'wallTop';
  const cutHeight = (cutHeightCm - (isWall ? 0 : TRIM_CUT_DROP_CM)) * METERS_PER_CM;
  output.set(positions);
  for (let index = 0; index < partBottoms.length; index++) {
    const offset = index * 3;
    if (partBottoms[index] >= cutHeight) {
      output[offset] = positions[0];
      output[offset + 1] = 0;
      output[offset + 2] = positions[2];
    } else if (positions[offset + 1] > cutHeight) {
      output[offset + 1] = cutHeight;
    }
  }
}
