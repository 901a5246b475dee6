import type { Plan, Wall, WallSide } from '@/types/plan';

import { findRightSide } from '../queries';
import type { HalfEdge } from '../topology/halfEdges';
import type { WallFace } from '../types';
import { getPlanGeometry } from './planGeometry';

const LENGTH_TOLERANCE_CM = 0.01;
const STRAIGHT_SINE = 0.001;

/** Follows a straight run to its end: 1 where it turns right, -1 where it turns left, and otherwise 0. */
function getTurnAhead(first: HalfEdge): number {
  for (let halfEdge = first; halfEdge.twin.origin.outgoing.length === 2; halfEdge = halfEdge.next) {
    const { directionX, directionY } = halfEdge.next;
    const sine = first.directionX * directionY - first.directionY * directionX;
    if (Math.abs(sine) > STRAIGHT_SINE) return Math.sign(sine);
    if (first.directionX * directionX + first.directionY * directionY < 0) break;
  }
  return 0;
}

function getSideInsideTurn(plan: Plan, wall: Wall, left: WallFace, right: WallFace): WallSide {
  const lengthDifference = left.clearLengthCm - right.clearLengthCm;
  if (Math.abs(lengthDifference) > LENGTH_TOLERANCE_CM) return lengthDifference > 0 ? 'right' : 'left';
  const rightSide = findRightSide(plan, wall);
  const rightTurnCount = rightSide === undefined ? 0 : getTurnAhead(rightSide) - getTurnAhead(rightSide.twin);
  if (rightTurnCount !== 0) return rightTurnCount > 0 ? 'right' : 'left';
  return wall.lockedLength?.side ?? 'left';
}

/**
 * The faces of a wall that carry a length label: each one that looks into a room, or else the outside of a
 * solid block, or else the one inside the turn of an open outline.
 */
export function getMeasuredFaces(plan: Plan, wallId: string): WallFace[] {
  const geometry = getPlanGeometry(plan).walls.get(wallId);
  if (geometry === undefined) return [];
  const faces = [geometry.left, geometry.right];
  const roomFaces = faces.filter(({ roomId }) => roomId !== null && plan.rooms[roomId].kind !== 'solid');
  if (roomFaces.length > 0) return roomFaces;
  const outsideFaces = faces.filter(({ roomId }) => roomId === null);
  if (outsideFaces.length < 2) return outsideFaces;
  return [geometry[getSideInsideTurn(plan, plan.walls[wallId], geometry.left, geometry.right)]];
}
