import {
  arePointsClose,
  getBoundsAround,
  getCrossProduct,
  getDistanceToSegment,
  getDotProduct,
  type Point,
} from '@/domain/geometry';
import {
  createChangeSet,
  findWallsInBounds,
  getWallDirection,
  getWallEnd,
  getWallStart,
  type WallLine,
} from '@/domain/plan';
import type { ChangeSet, Plan, Wall } from '@/types/plan';

const JOIN_TOLERANCE_CM = 0.05;
const DIRECTION_TOLERANCE = 1e-3;

export function areWallsParallel(wall: WallLine, otherWall: WallLine): boolean {
  return Math.abs(getCrossProduct(getWallDirection(wall), getWallDirection(otherWall))) < DIRECTION_TOLERANCE;
}

export function areWallsPerpendicular(wall: WallLine, otherWall: WallLine): boolean {
  return Math.abs(getDotProduct(getWallDirection(wall), getWallDirection(otherWall))) < DIRECTION_TOLERANCE;
}

/** The walls of the plan whose centre line ends at or passes through `point`. */
export function findWallsThrough(plan: Plan, point: Point): Wall[] {
  return findWallsInBounds(plan, getBoundsAround(point, JOIN_TOLERANCE_CM)).filter(
    (wall) =>
      isWallEndAt(wall, point) ||
      getDistanceToSegment(point, getWallStart(wall), getWallEnd(wall)) <= JOIN_TOLERANCE_CM,
  );
}

export function isWallEndAt({ x1, y1, x2, y2 }: Wall, { x, y }: Point): boolean {
  return (
    (Math.abs(x1 - x) <= JOIN_TOLERANCE_CM && Math.abs(y1 - y) <= JOIN_TOLERANCE_CM) ||
    (Math.abs(x2 - x) <= JOIN_TOLERANCE_CM && Math.abs(y2 - y) <= JOIN_TOLERANCE_CM)
  );
}

/** The walls that meet at `point` once `changes` are committed, each as a wall that starts there. */
export function getBranchesAt(plan: Plan, point: Point, changes: ChangeSet = createChangeSet({})): Wall[] {
  const isReplaced = ({ id }: Wall) =>
    changes.deletedIds.includes(id) || changes.walls.some((wall) => wall.id === id);
  return [
    ...changes.walls.filter((wall) => isWallEndAt(wall, point)),
    ...findWallsThrough(plan, point).filter((wall) => !isReplaced(wall)),
  ].flatMap((wall) =>
    [getWallStart(wall), getWallEnd(wall)]
      .filter((end) => !arePointsClose(end, point, JOIN_TOLERANCE_CM))
      .map((end) => ({ ...wall, x1: point.x, y1: point.y, x2: end.x, y2: end.y })),
  );
}
