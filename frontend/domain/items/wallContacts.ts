import {
  expandBounds,
  getDistanceToSegment,
  getDotProduct,
  movePoint,
  scaleVector,
  type Point,
} from '@/domain/geometry';
import type { PlacedItem, Plan } from '@/types/plan';

import { getItemAxes, getItemBounds } from './footprint';
import { findSolidFaces, type SolidFace } from './wallFaces';
import { PARALLEL_COSINE } from './wallPlacement';

/** About the depth of a skirting board. */
export const MAX_WALL_GAP_CM = 3;

/** An edge of an item that is flush with `face`. `point` is the middle of that edge. */
export interface WallContact {
  face: SolidFace;
  point: Point;
}

/** The contacts of the back, the front and the two sides of `item`, in that order. */
export function findWallContacts(plan: Plan, item: PlacedItem): WallContact[] {
  const faces = findSolidFaces(plan, expandBounds(getItemBounds(item), MAX_WALL_GAP_CM));
  const { right, front } = getItemAxes(item);
  const edges = [
    { inward: front, sizeCm: item.depthCm },
    { inward: scaleVector(front, -1), sizeCm: item.depthCm },
    { inward: right, sizeCm: item.widthCm },
    { inward: scaleVector(right, -1), sizeCm: item.widthCm },
  ];
  return edges.flatMap(({ inward, sizeCm }) => {
    const point = movePoint(item, inward, -sizeCm / 2);
    const face = faces.find(
      ({ normal, start, end }) =>
        getDotProduct(normal, inward) >= PARALLEL_COSINE &&
        getDistanceToSegment(point, start, end) <= MAX_WALL_GAP_CM,
    );
    return face ? [{ face, point }] : [];
  });
}
