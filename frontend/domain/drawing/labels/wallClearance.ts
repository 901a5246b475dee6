import {
  getBounds,
  getCrossProduct,
  getDistance,
  getDotProduct,
  intersectSegments,
  movePoint,
} from '@/domain/geometry';
import {
  findWallsInBounds,
  getBodyThickness,
  getWallDirection,
  getWallEnd,
  getWallStart,
} from '@/domain/plan';
import type { Plan } from '@/types/plan';

import type { Dimension } from './types';

/** A wall further away than this is clear of the text at any scale at which a length is readable. */
const SEARCH_DISTANCE_CM = 300;
const MIN_CLEARANCE_CM = 0.01;

/** The least view scale at which the text of a dimension on wall `wallId` stops short of the walls opposite. */
export function getWallClearanceScale(plan: Plan, wallId: string, dimension: Dimension): number {
  const { anchor, line, widthPx, heightPx } = dimension;
  const rayEnd = movePoint(anchor, line.normal, SEARCH_DISTANCE_CM);
  let minScale = 0;
  for (const wall of findWallsInBounds(plan, getBounds([anchor, rayEnd]))) {
    const hit =
      wall.id === wallId ? null : intersectSegments(anchor, rayEnd, getWallStart(wall), getWallEnd(wall));
    if (!hit) continue;
    // Of the angle between that wall and the text. Distances below are perpendicular to that wall.
    const direction = getWallDirection(wall);
    const sine = Math.abs(getDotProduct(direction, line.normal));
    const cosine = Math.abs(getCrossProduct(direction, line.normal));
    const clearanceCm = getDistance(anchor, hit) * cosine - getBodyThickness(wall) / 2;
    const reachPx = (line.distancePx + heightPx / 2) * cosine + (widthPx / 2) * sine;
    minScale = Math.max(minScale, reachPx / Math.max(clearanceCm, MIN_CLEARANCE_CM));
  }
  return minScale;
}
