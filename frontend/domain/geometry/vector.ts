import type { Point } from './types';

export function addPoints(a: Point, b: Point): Point {
  return { x: a.x + b.x, y: a.y + b.y };
}

export function subtractPoints(a: Point, b: Point): Point {
  return { x: a.x - b.x, y: a.y - b.y };
}

export function scaleVector(vector: Point, factor: number): Point {
  return { x: vector.x * factor, y: vector.y * factor };
}

/** Returns `point + direction * distance`. */
export function movePoint(point: Point, direction: Point, distance: number): Point {
  return { x: point.x + direction.x * distance, y: point.y + direction.y * distance };
}

export function getDotProduct(a: Point, b: Point): number {
  return a.x * b.x + a.y * b.y;
}

/** Positive when `b` points to the right of `a` on the screen, where y points down. */
export function getCrossProduct(a: Point, b: Point): number {
  return a.x * b.y - a.y * b.x;
}

export function getVectorLength(vector: Point): number {
  return Math.sqrt(vector.x * vector.x + vector.y * vector.y);
}

export function getDistance(a: Point, b: Point): number {
  const deltaX = b.x - a.x;
  const deltaY = b.y - a.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

/** The unit vector from `start` to `end`, or (1, 0) when they coincide. */
export function getDirection(start: Point, end: Point): Point {
  const length = getDistance(start, end);
  return length === 0 ? { x: 1, y: 0 } : { x: (end.x - start.x) / length, y: (end.y - start.y) / length };
}

/** The perpendicular on the left of `direction` on the screen: (1, 0) gives (0, -1). */
export function getLeftNormal(direction: Point): Point {
  return { x: direction.y, y: 0 - direction.x };
}

export function interpolatePoints(start: Point, end: Point, ratio: number): Point {
  return { x: start.x + (end.x - start.x) * ratio, y: start.y + (end.y - start.y) * ratio };
}

export function getMidpoint(a: Point, b: Point): Point {
  return { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 };
}

export function arePointsClose(a: Point, b: Point, tolerance = 0.01): boolean {
  return getDistance(a, b) <= tolerance;
}
