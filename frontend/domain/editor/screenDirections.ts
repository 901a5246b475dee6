import {
  getAngleDeg,
  getDirectionFromAngle,
  normalizeAngleDeg,
  scaleVector,
  type Point,
} from '@/domain/geometry';
import { getWallDirection, getWallNormal } from '@/domain/plan';
import type { Wall, WallEnd, WallSide } from '@/types/plan';

export type ScreenDirection = 'left' | 'right' | 'up' | 'down';
export type ScreenEdge = 'left' | 'right' | 'top' | 'bottom';

const EDGE_BY_DIRECTION: Record<ScreenDirection, ScreenEdge> = {
  left: 'left',
  right: 'right',
  up: 'top',
  down: 'bottom',
};
const COMPASS_LABELS = [
  'Right',
  'Down and right',
  'Down',
  'Down and left',
  'Left',
  'Up and left',
  'Up',
  'Up and right',
];
const TURNS_DEG = [-90, -45, 0, 45, 90];

export function getScreenDirection({ x, y }: Point): ScreenDirection {
  if (Math.abs(x) >= Math.abs(y)) return x < 0 ? 'left' : 'right';
  return y < 0 ? 'up' : 'down';
}

export function getScreenEdge(vector: Point): ScreenEdge {
  return EDGE_BY_DIRECTION[getScreenDirection(vector)];
}

function isInReadingOrder(vector: Point): boolean {
  return ['right', 'down'].includes(getScreenDirection(vector));
}

/** The unit vector along `wall` that points out through `end`. */
export function getEndDirection(wall: Wall, end: WallEnd): Point {
  return scaleVector(getWallDirection(wall), end === 'end' ? 1 : -1);
}

/** Both ends of `wall`, the left or top one first. */
export function getEndsOnScreen(wall: Wall): { end: WallEnd; edge: ScreenEdge }[] {
  const ends: WallEnd[] = isInReadingOrder(getWallDirection(wall)) ? ['start', 'end'] : ['end', 'start'];
  return ends.map((end) => ({ end, edge: getScreenEdge(getEndDirection(wall, end)) }));
}

/** Both sides of `wall`, the one that faces left or up first. */
export function getSidesOnScreen(wall: Wall): { side: WallSide; direction: ScreenDirection }[] {
  const sides: WallSide[] = isInReadingOrder(getWallNormal(wall, 'right'))
    ? ['left', 'right']
    : ['right', 'left'];
  return sides.map((side) => ({ side, direction: getScreenDirection(getWallNormal(wall, side)) }));
}

export interface Turn {
  turnDeg: number;
  /** The resulting direction, clockwise on screen from the positive x axis. */
  angleDeg: number;
  label: string;
}

/** The directions in which a wall can continue from `end`, ordered left to right or top to bottom. */
export function getTurns(wall: Wall, end: WallEnd): Turn[] {
  const headingDeg = getAngleDeg(getEndDirection(wall, end));
  const turns = TURNS_DEG.map((turnDeg) => {
    const angleDeg = normalizeAngleDeg(headingDeg + turnDeg);
    return { turnDeg, angleDeg, label: COMPASS_LABELS[Math.round(angleDeg / 45) % COMPASS_LABELS.length] };
  });
  return isInReadingOrder(getDirectionFromAngle(headingDeg + 90)) ? turns : turns.reverse();
}
