import type { Point } from './types';
import { getCrossProduct, getDotProduct } from './vector';

// Angles are in degrees from the positive x axis and grow clockwise on the screen, where y points down.

export function toRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

export function toDegrees(angleRad: number): number {
  return (angleRad * 180) / Math.PI;
}

/** Maps any angle to [0, 360). */
export function normalizeAngleDeg(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** The angle of `vector`, in [0, 360). */
export function getAngleDeg(vector: Point): number {
  return normalizeAngleDeg(toDegrees(Math.atan2(vector.y, vector.x)));
}

/** The clockwise rotation from `from` to `to`, in [-180, 180]. */
export function getSignedAngleDeg(from: Point, to: Point): number {
  return toDegrees(Math.atan2(getCrossProduct(from, to), getDotProduct(from, to)));
}

const AXIS_DIRECTIONS: readonly Point[] = [
  { x: 1, y: 0 },
  { x: 0, y: 1 },
  { x: -1, y: 0 },
  { x: 0, y: -1 },
];

/** The unit vector at `angleDeg`. Exact for multiples of 90. */
export function getDirectionFromAngle(angleDeg: number): Point {
  if (angleDeg % 90 === 0) return AXIS_DIRECTIONS[normalizeAngleDeg(angleDeg) / 90];
  const angleRad = toRadians(angleDeg);
  return { x: Math.cos(angleRad), y: Math.sin(angleRad) };
}

/** Rotates `point` clockwise around `center`. */
export function rotatePoint(point: Point, center: Point, angleDeg: number): Point {
  const { x: cosine, y: sine } = getDirectionFromAngle(angleDeg);
  const deltaX = point.x - center.x;
  const deltaY = point.y - center.y;
  return { x: center.x + deltaX * cosine - deltaY * sine, y: center.y + deltaX * sine + deltaY * cosine };
}
