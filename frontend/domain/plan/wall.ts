import { getDirection, getLeftNormal, movePoint, type Point } from '@/domain/geometry';
import type { Opening, Wall, WallEnd, WallSide } from '@/types/plan';

export type WallLine = Pick<Wall, 'x1' | 'y1' | 'x2' | 'y2'>;

/** The fields of a wall on which its geometry depends. */
export type WallShape = WallLine & Pick<Wall, 'id' | 'kind' | 'thicknessCm'>;

export function getWallStart(wall: WallLine): Point {
  return { x: wall.x1, y: wall.y1 };
}

export function getWallEnd(wall: WallLine): Point {
  return { x: wall.x2, y: wall.y2 };
}

export function getWallEndpoint(wall: WallLine, end: WallEnd): Point {
  return end === 'start' ? getWallStart(wall) : getWallEnd(wall);
}

/** The length of the centre line. */
export function getWallLength(wall: WallLine): number {
  const deltaX = wall.x2 - wall.x1;
  const deltaY = wall.y2 - wall.y1;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

export function getWallDirection(wall: WallLine): Point {
  return getDirection(getWallStart(wall), getWallEnd(wall));
}

/** The unit normal that points away from the wall on `side`. */
export function getWallNormal(wall: WallLine, side: WallSide): Point {
  const start = getWallStart(wall);
  const end = getWallEnd(wall);
  return getLeftNormal(side === 'left' ? getDirection(start, end) : getDirection(end, start));
}

/** The thickness that the wall occupies on the plan: 0 for a divider. */
export function getBodyThickness(wall: Pick<Wall, 'kind' | 'thicknessCm'>): number {
  return wall.kind === 'divider' ? 0 : wall.thicknessCm;
}

export function haveSameShape(a: WallShape, b: WallShape): boolean {
  return (
    a.x1 === b.x1 &&
    a.y1 === b.y1 &&
    a.x2 === b.x2 &&
    a.y2 === b.y2 &&
    getBodyThickness(a) === getBodyThickness(b)
  );
}

/** The centre-line point at `offsetCm` from (x1, y1). */
export function getPointOnWall(wall: WallLine, offsetCm: number): Point {
  return movePoint(getWallStart(wall), getWallDirection(wall), offsetCm);
}

/** The distance from (x1, y1) to the projection of `point` on the centre line, not clamped. */
export function getOffsetOnWall(wall: WallLine, point: Point): number {
  const direction = getWallDirection(wall);
  return (point.x - wall.x1) * direction.x + (point.y - wall.y1) * direction.y;
}

/** The two centre-line points of an opening. `start` is the one nearer to (x1, y1). */
export function getOpeningSpan(
  wall: WallLine,
  opening: Pick<Opening, 'offsetCm' | 'widthCm'>,
): { start: Point; end: Point } {
  return {
    start: getPointOnWall(wall, opening.offsetCm),
    end: getPointOnWall(wall, opening.offsetCm + opening.widthCm),
  };
}

export function getOppositeSide(side: WallSide): WallSide {
  return side === 'left' ? 'right' : 'left';
}

export function getOppositeEnd(end: WallEnd): WallEnd {
  return end === 'start' ? 'end' : 'start';
}
