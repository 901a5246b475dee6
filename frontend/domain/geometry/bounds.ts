import type { Bounds, Point } from './types';

/** The bounds of `points`. For no point the result is inverted (min is Infinity) and intersects nothing. */
export function getBounds(points: readonly Point[]): Bounds {
  let minX = Infinity;
  let minY = Infinity;
  let maxX = -Infinity;
  let maxY = -Infinity;
  for (let index = 0; index < points.length; index++) {
    const { x, y } = points[index];
    if (x < minX) minX = x;
    if (x > maxX) maxX = x;
    if (y < minY) minY = y;
    if (y > maxY) maxY = y;
  }
  return { minX, minY, maxX, maxY };
}

/** The square of half-width `radius` around `center`. */
export function getBoundsAround(center: Point, radius: number): Bounds {
  return {
    minX: center.x - radius,
    minY: center.y - radius,
    maxX: center.x + radius,
    maxY: center.y + radius,
  };
}

export function expandBounds(bounds: Bounds, margin: number): Bounds {
  return {
    minX: bounds.minX - margin,
    minY: bounds.minY - margin,
    maxX: bounds.maxX + margin,
    maxY: bounds.maxY + margin,
  };
}

export function mergeBounds(a: Bounds, b: Bounds): Bounds {
  return {
    minX: Math.min(a.minX, b.minX),
    minY: Math.min(a.minY, b.minY),
    maxX: Math.max(a.maxX, b.maxX),
    maxY: Math.max(a.maxY, b.maxY),
  };
}

export function getBoundsCenter(bounds: Bounds): Point {
  return { x: (bounds.minX + bounds.maxX) / 2, y: (bounds.minY + bounds.maxY) / 2 };
}

/** Touching edges count as an intersection. */
export function doBoundsIntersect(a: Bounds, b: Bounds): boolean {
  return a.minX <= b.maxX && b.minX <= a.maxX && a.minY <= b.maxY && b.minY <= a.maxY;
}

/** The bounds of the segment from (x1, y1) to (x2, y2), expanded by `margin`. */
export function getSegmentBounds(x1: number, y1: number, x2: number, y2: number, margin: number): Bounds {
  return {
    minX: (x1 < x2 ? x1 : x2) - margin,
    minY: (y1 < y2 ? y1 : y2) - margin,
    maxX: (x1 < x2 ? x2 : x1) + margin,
    maxY: (y1 < y2 ? y2 : y1) + margin,
  };
}
