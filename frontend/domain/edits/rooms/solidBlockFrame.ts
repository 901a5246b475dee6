import { getDotProduct, scaleVector, type Point } from '@/domain/geometry';
import { getBodyThickness, getWallNormal, getWallStart } from '@/domain/plan';
import type { Plan } from '@/types/plan';

import { areParallel, arePerpendicular } from '../topology/branches';
import { getFace, getRoomSides, WALL_SIDES } from '../topology/faces';
import { getRun, type Run } from '../topology/runs';

export interface BlockEdge {
  run: Run;
  /** Points out of the block. */
  normal: Point;
  /** False for a wall that the block stands against. */
  isOwn: boolean;
  /** The position along `normal` of the surface that bounds the block's outside size. */
  extentCm: number;
}

/** A rectangular solid room, as its two pairs of opposite edges. */
export interface SolidBlockFrame {
  widthEdges: [BlockEdge, BlockEdge];
  depthEdges: [BlockEdge, BlockEdge];
  ownWallIds: string[];
}

function getBlockEdges(plan: Plan, roomId: string): BlockEdge[] {
  const sides = getRoomSides(plan, roomId);
  const ringWallIds = new Set(sides.map(({ wallId }) => wallId));
  const edges: BlockEdge[] = [];
  for (const { wallId, side } of sides) {
    if (edges.some(({ run }) => run.walls.some(({ id }) => id === wallId))) continue;
    const wall = plan.walls[wallId];
    const run = getRun(plan, wall);
    const normal = scaleVector(getWallNormal(wall, side), -1);
    const isOwn = run.walls.every(({ id }) => ringWallIds.has(id));
    const extentCm =
      getDotProduct(getWallStart(wall), normal) + ((isOwn ? 1 : -1) * getBodyThickness(wall)) / 2;
    edges.push({ run, normal, isOwn, extentCm });
  }
  return edges;
}

/** `null` unless the room is solid and rectangular, with a wall of its own on each axis. */
export function getSolidBlockFrame(plan: Plan, roomId: string): SolidBlockFrame | null {
  if (plan.rooms[roomId]?.kind !== 'solid') return null;
  // The depth is measured from the wall that the block stands against, or else down the screen.
  const edges = getBlockEdges(plan, roomId).sort(
    (a, b) => Number(a.isOwn) - Number(b.isOwn) || Math.abs(b.normal.y) - Math.abs(a.normal.y),
  );
  const depthEdges = edges.filter(({ normal }) => areParallel(normal, edges[0].normal));
  const widthEdges = edges.filter(({ normal }) => arePerpendicular(normal, edges[0].normal));
  const isAxisValid = (pair: BlockEdge[]): boolean => pair.length === 2 && pair.some(({ isOwn }) => isOwn);
  if (edges.length !== 4 || !isAxisValid(widthEdges) || !isAxisValid(depthEdges)) return null;
  return {
    widthEdges: [widthEdges[0], widthEdges[1]],
    depthEdges: [depthEdges[0], depthEdges[1]],
    ownWallIds: edges.filter(({ isOwn }) => isOwn).flatMap(({ run }) => run.walls.map(({ id }) => id)),
  };
}

/** The id of the solid block that `wallId` is one of the own walls of. */
export function findSolidBlockOfWall(plan: Plan, wallId: string): string | null {
  if (!plan.walls[wallId]) return null;
  const roomIds = WALL_SIDES.map((side) => getFace(plan, { wallId, side }).roomId);
  return (
    roomIds.find((roomId) => roomId && getSolidBlockFrame(plan, roomId)?.ownWallIds.includes(wallId)) ?? null
  );
}
