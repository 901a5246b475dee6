import type { Point } from './types';
import { getCrossProduct, getDistance, interpolatePoints, movePoint, subtractPoints } from './vector';

const PARALLEL_TOLERANCE = 1e-9;

/** The position of the projection of `point` on the line: 0 at `start` and 1 at `end`, not clamped. */
export function getProjectionRatio(point: Point, start: Point, end: Point): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  return squaredLength === 0
    ? 0
    : ((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) / squaredLength;
}

export function getClosestPointOnSegment(point: Point, start: Point, end: Point): Point {
  const ratio = getProjectionRatio(point, start, end);
  if (ratio <= 0) return start;
  return ratio >= 1 ? end : interpolatePoints(start, end, ratio);
}

export function getDistanceToSegment(point: Point, start: Point, end: Point): number {
  return getDistance(point, getClosestPointOnSegment(point, start, end));
}

/** The distance from `point` to the line from `start` to `end`: positive on its left side. */
export function getSignedDistanceToLine(point: Point, start: Point, end: Point): number {
  const length = getDistance(start, end);
  if (length === 0) return getDistance(point, start);
  return ((point.x - start.x) * (end.y - start.y) - (point.y - start.y) * (end.x - start.x)) / length;
}

/** The intersection of two infinite lines, or `null` when they are parallel. */
export function intersectLines(
  pointA: Point,
  directionA: Point,
  pointB: Point,
  directionB: Point,
): Point | null {
  const denominator = getCrossProduct(directionA, directionB);
  if (Math.abs(denominator) < PARALLEL_TOLERANCE) return null;
  const distance = getCrossProduct(subtractPoints(pointB, pointA), directionB) / denominator;
  return movePoint(pointA, directionA, distance);
}

/** The intersection of two segments, endpoints included, or `null` when they are apart or parallel. */
export function intersectSegments(startA: Point, endA: Point, startB: Point, endB: Point): Point | null {
  const deltaA = subtractPoints(endA, startA);
  const deltaB = subtractPoints(endB, startB);
  const denominator = getCrossProduct(deltaA, deltaB);
  if (Math.abs(denominator) < PARALLEL_TOLERANCE) return null;
  const startDelta = subtractPoints(startB, startA);
  const ratioA = getCrossProduct(startDelta, deltaB) / denominator;
  const ratioB = getCrossProduct(startDelta, deltaA) / denominator;
  if (ratioA < 0 || ratioA > 1 || ratioB < 0 || ratioB > 1) return null;
  return interpolatePoints(startA, endA, ratioA);
}
