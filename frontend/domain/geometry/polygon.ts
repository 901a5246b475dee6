import type { Point } from './types';
import { getDirection, getDistance, getDotProduct, getLeftNormal } from './vector';

// A ring is closed implicitly: its last point is not a copy of the first.

/** Positive for a ring that runs clockwise on the screen, where y points down. */
export function getSignedArea(ring: readonly Point[]): number {
  if (ring.length < 3) return 0;
  // Coordinates relative to the first point keep the products small far from the origin.
  const { x: originX, y: originY } = ring[0];
  let doubleArea = 0;
  for (let index = 2; index < ring.length; index++) {
    const previous = ring[index - 1];
    const current = ring[index];
    doubleArea +=
      (previous.x - originX) * (current.y - originY) - (current.x - originX) * (previous.y - originY);
  }
  return doubleArea / 2;
}

export function getPolygonArea(ring: readonly Point[]): number {
  return Math.abs(getSignedArea(ring));
}

export function getPerimeter(ring: readonly Point[]): number {
  let perimeter = 0;
  for (let index = 0, previousIndex = ring.length - 1; index < ring.length; previousIndex = index++) {
    perimeter += getDistance(ring[previousIndex], ring[index]);
  }
  return perimeter;
}

/** Even-odd test. The result for a point exactly on the ring is unspecified. */
export function isPointInPolygon(point: Point, ring: readonly Point[]): boolean {
  const { x, y } = point;
  let isInside = false;
  for (let index = 0, previousIndex = ring.length - 1; index < ring.length; previousIndex = index++) {
    const a = ring[previousIndex];
    const b = ring[index];
    if (a.y > y !== b.y > y && x < a.x + ((y - a.y) * (b.x - a.x)) / (b.y - a.y)) isInside = !isInside;
  }
  return isInside;
}

/** Even-odd test against an outer ring and its holes. */
export function isPointInRings(point: Point, rings: readonly (readonly Point[])[]): boolean {
  let isInside = false;
  for (const ring of rings) if (isPointInPolygon(point, ring)) isInside = !isInside;
  return isInside;
}

/** Converts stored `[x, y]` pairs, such as `Room.polygon`, to points. */
export function toPoints(pairs: readonly (readonly number[])[]): Point[] {
  return pairs.map((pair) => ({ x: pair[0], y: pair[1] }));
}

export function toCoordinatePairs(points: readonly Point[]): [number, number][] {
  return points.map((point) => [point.x, point.y]);
}

/** The least overlap of the projections of both rings on a normal of an edge of `ring`. */
function getEdgeOverlapDepth(ring: readonly Point[], otherRing: readonly Point[]): number {
  let depth = Infinity;
  for (let index = 0; index < ring.length && depth > 0; index++) {
    const normal = getLeftNormal(getDirection(ring[index], ring[(index + 1) % ring.length]));
    const positions = ring.map((point) => getDotProduct(point, normal));
    const otherPositions = otherRing.map((point) => getDotProduct(point, normal));
    depth = Math.min(
      depth,
      Math.max(...positions) - Math.min(...otherPositions),
      Math.max(...otherPositions) - Math.min(...positions),
    );
  }
  return depth;
}

/** The least distance that one of two convex rings must move to clear the other. It is 0 when they are apart. */
export function getConvexOverlapDepth(ringA: readonly Point[], ringB: readonly Point[]): number {
  const depth = getEdgeOverlapDepth(ringA, ringB);
  return depth > 0 ? Math.max(0, Math.min(depth, getEdgeOverlapDepth(ringB, ringA))) : 0;
}
