import type { Point } from '@/domain/geometry';
import { LIMITS } from '@/types/limits.generated';

/**
 * Inside sizes. The notch is cut from the overall rectangle: at the top right for an L, at the top middle
 * for a U, and at each bottom corner for a T.
 */
export type RoomShape =
  | { type: 'rectangle'; widthCm: number; depthCm: number }
  | { type: 'L' | 'U' | 'T'; widthCm: number; depthCm: number; notchWidthCm: number; notchDepthCm: number };

/** Leaves a clear length between the bodies of two default walls on either side of a notch. */
const MIN_EDGE_LENGTH_CM = 3 * LIMITS.minWallLengthCm;

/** Alternating x and y values: the outline goes right or left to each x, then up or down to each y. */
function getTurnCoordinates(shape: RoomShape): number[] {
  const { widthCm: width, depthCm: depth } = shape;
  if (shape.type === 'rectangle') return [width, depth, 0, 0];
  const { notchWidthCm: notchWidth, notchDepthCm: notchDepth } = shape;
  switch (shape.type) {
    case 'L':
      return [width - notchWidth, notchDepth, width, depth, 0, 0];
    case 'U':
      return [(width - notchWidth) / 2, notchDepth, (width + notchWidth) / 2, 0, width, depth, 0, 0];
    case 'T':
      return [width, depth - notchDepth, width - notchWidth, depth, notchWidth, depth - notchDepth, 0, 0];
  }
}

function getEdgeLengths(shape: RoomShape): number[] {
  if (shape.type === 'rectangle') return [shape.widthCm, shape.depthCm];
  const { type, widthCm, depthCm, notchWidthCm, notchDepthCm } = shape;
  const remainingWidthCm = {
    L: widthCm - notchWidthCm,
    U: (widthCm - notchWidthCm) / 2,
    T: widthCm - 2 * notchWidthCm,
  };
  return [notchWidthCm, notchDepthCm, depthCm - notchDepthCm, remainingWidthCm[type]];
}

/** The inside outline, clockwise from (0, 0), or `null` when a part of the shape would be too narrow. */
export function getRoomShapeOutline(shape: RoomShape): Point[] | null {
  if (!getEdgeLengths(shape).every((lengthCm) => lengthCm >= MIN_EDGE_LENGTH_CM)) return null;
  let corner: Point = { x: 0, y: 0 };
  return getTurnCoordinates(shape).map((coordinate, index) => {
    const previous = corner;
    corner = index % 2 === 0 ? { x: coordinate, y: corner.y } : { x: corner.x, y: coordinate };
    return previous;
  });
}
