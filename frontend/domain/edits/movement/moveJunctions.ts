import { arePointsClose, getDotProduct, subtractPoints, type Point } from '@/domain/geometry';
import {
  getOpeningsOfWall,
  getWallDirection,
  getWallEnd,
  getWallLength,
  getWallStart,
  type EditDraft,
  type Junction,
} from '@/domain/plan';
import type { Opening, Plan, Wall } from '@/types/plan';

import { createDraft } from '../results';
import { LENGTH_TOLERANCE_CM } from '../tolerances';

/** The new position of each junction that moves. */
export type JunctionPositions = Map<Junction, Point>;

export function setWallEndpoints(wall: Wall, start: Point, end: Point): Wall {
  return { ...wall, x1: start.x, y1: start.y, x2: end.x, y2: end.y };
}

/** The walls that end at a moved junction, with their new coordinates, by id. */
export function getMovedWalls(plan: Plan, positions: JunctionPositions): Map<string, Wall> {
  const movedWalls = new Map<string, Wall>();
  positions.forEach(({ x, y }, junction) => {
    for (const { wallId, end } of junction.wallEnds) {
      const wall = movedWalls.get(wallId) ?? plan.walls[wallId];
      movedWalls.set(wallId, end === 'start' ? { ...wall, x1: x, y1: y } : { ...wall, x2: x, y2: y });
    }
  });
  return movedWalls;
}

/**
 * The change of `offsetCm` that keeps an opening in position when its wall stretches, at its distance from
 * the fixed end when the wall turns, and with the wall when both ends move the same way.
 */
function getOffsetChange(before: Wall, after: Wall): number {
  if (arePointsClose(getWallStart(before), getWallStart(after))) return 0;
  if (arePointsClose(getWallEnd(before), getWallEnd(after))) {
    return getWallLength(after) - getWallLength(before);
  }
  const direction = getWallDirection(before);
  const startShift = getDotProduct(subtractPoints(getWallStart(after), getWallStart(before)), direction);
  const endShift = startShift + getWallLength(after) - getWallLength(before);
  if (startShift * endShift <= 0) return -startShift;
  return Math.abs(startShift) < Math.abs(endShift) ? 0 : endShift - startShift;
}

/**
 * Replaces walls with their moved versions, carries their openings along, and deletes the walls that
 * shrink to a point. The draft upserts every opening of a moved wall, so that a preview can draw them.
 */
export function draftMovedWalls(plan: Plan, movedWalls: Iterable<Wall>): EditDraft {
  const walls: Wall[] = [];
  const openings: Opening[] = [];
  const deletedIds: string[] = [];
  for (const wall of movedWalls) {
    if (getWallLength(wall) < LENGTH_TOLERANCE_CM) deletedIds.push(wall.id);
    else walls.push(wall);
    for (const opening of getOpeningsOfWall(plan, wall.id)) {
      openings.push({ ...opening, offsetCm: opening.offsetCm + getOffsetChange(plan.walls[wall.id], wall) });
    }
  }
  return createDraft({ walls, openings, deletedIds });
}
