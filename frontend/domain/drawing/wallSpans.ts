import { interpolatePoints, type Point } from '@/domain/geometry';
import { getOffsetOnWall } from '@/domain/plan';
import type { Opening, Wall } from '@/types/plan';

/** Keeps the part of `ring` where `getClearance` is not negative (Sutherland-Hodgman). */
function clipRing(ring: readonly Point[], getClearance: (point: Point) => number): Point[] {
  const clipped: Point[] = [];
  ring.forEach((point, index) => {
    const next = ring[(index + 1) % ring.length];
    const clearance = getClearance(point);
    const nextClearance = getClearance(next);
    if (clearance >= 0) clipped.push(point);
    if (clearance * nextClearance < 0) {
      clipped.push(interpolatePoints(point, next, clearance / (clearance - nextClearance)));
    }
  });
  return clipped;
}

/** Cuts the width of each opening out of `ring`, a polygon along `wall`. `openings` are sorted by offset. */
export function cutOpenings(
  wall: Wall,
  ring: readonly Point[],
  openings: readonly Opening[],
): (readonly Point[])[] {
  const pieces: (readonly Point[])[] = [];
  let remainder = ring;
  for (const { offsetCm, widthCm } of openings) {
    pieces.push(clipRing(remainder, (point) => offsetCm - getOffsetOnWall(wall, point)));
    remainder = clipRing(remainder, (point) => getOffsetOnWall(wall, point) - offsetCm - widthCm);
  }
  return [...pieces, remainder].filter((piece) => piece.length >= 3);
}
