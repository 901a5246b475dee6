import {
  getDotProduct,
  getMidpoint,
  getSignedDistanceToLine,
  movePoint,
  subtractPoints,
  type Point,
} from '@/domain/geometry';
import { getPlanGeometry, getWallDirection, getWallEnd, getWallEndpoint, getWallStart } from '@/domain/plan';
import type { Plan, Wall, WallEnd } from '@/types/plan';

import type { FloorPatch } from '../types';
import { areWallsParallel, areWallsPerpendicular, getBranchesAt } from './joinedWalls';

const UNMOVED_TOLERANCE_CM = 0.01;

/** How far one end of `wall` has slid along it because the wall square to it has moved too. */
function getSquareSlideCm(plan: Plan, wall: Wall, end: WallEnd): number {
  const original = plan.walls[wall.id];
  const corner = getWallEndpoint(original, end);
  const slideCm = getDotProduct(
    subtractPoints(getWallEndpoint(wall, end), corner),
    getWallDirection(original),
  );
  if (Math.abs(slideCm) < UNMOVED_TOLERANCE_CM || !areWallsParallel(wall, original)) return 0;
  return getBranchesAt(plan, corner).some((branch) => areWallsPerpendicular(branch, original)) ? slideCm : 0;
}

/** The area that a moved wall has swept, in the colour of the floor that grows into it. */
export function getFloorPatches(plan: Plan, wall: Wall): FloorPatch[] {
  const original = plan.walls[wall.id];
  const geometry = getPlanGeometry(plan).walls.get(wall.id);
  if (!geometry || (geometry.left.roomId === null && geometry.right.roomId === null)) return [];
  const center = getMidpoint(getWallStart(wall), getWallEnd(wall));
  const shiftCm = getSignedDistanceToLine(center, getWallStart(original), getWallEnd(original));
  if (Math.abs(shiftCm) < UNMOVED_TOLERANCE_CM) return [];

  const trailingFace = geometry[shiftCm > 0 ? 'right' : 'left'];
  const color = trailingFace.roomId === null ? null : plan.rooms[trailingFace.roomId].floorColor;
  const direction = getWallDirection(original);
  // Where two walls of a corner move, new floor spans the wall's new length and lost floor its old one.
  const getEdge = (end: WallEnd): Point[] => {
    const slideCm = getSquareSlideCm(plan, wall, end);
    const corner = getWallEndpoint(original, end);
    const faceCorner = movePoint(
      trailingFace[end],
      direction,
      getDotProduct(subtractPoints(corner, trailingFace[end]), direction),
    );
    return [
      movePoint(faceCorner, direction, color === null ? 0 : slideCm),
      movePoint(getWallEndpoint(wall, end), direction, color === null ? -slideCm : 0),
    ];
  };
  return [{ ring: [...getEdge('start'), ...getEdge('end').reverse()], color }];
}
