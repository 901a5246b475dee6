import {
  getBounds,
  getDistance,
  getDotProduct,
  intersectSegments,
  movePoint,
  roundCoordinate,
  scaleVector,
  type Point,
} from '@/domain/geometry';
import type { PlacedItem, Plan } from '@/types/plan';

import { getItemAxes, getItemCenter } from './footprint';
import { CONTACT_TOLERANCE_CM } from './queries';
import { findSolidFaces } from './wallFaces';

/** The gap from the middle of one side of an item, at `start`, straight out to the wall face at `end`. */
export interface ItemClearance {
  side: 'back' | 'front' | 'left' | 'right';
  start: Point;
  end: Point;
  distanceCm: number;
}

const MAX_CLEARANCE_CM = 1200;

function findClearance(
  plan: Plan,
  item: PlacedItem,
  side: ItemClearance['side'],
  direction: Point,
  sizeCm: number,
): ItemClearance[] {
  const center = getItemCenter(item);
  const rayEnd = movePoint(center, direction, sizeCm / 2 + MAX_CLEARANCE_CM);
  const hitDistancesCm = findSolidFaces(plan, getBounds([center, rayEnd])).flatMap(
    ({ start, end, normal }) => {
      const hit = getDotProduct(normal, direction) < 0 && intersectSegments(center, rayEnd, start, end);
      return hit ? [getDistance(center, hit)] : [];
    },
  );
  const gapCm = Math.min(...hitDistancesCm) - sizeCm / 2;
  if (gapCm === Infinity || gapCm < -CONTACT_TOLERANCE_CM) return [];
  const start = movePoint(center, direction, sizeCm / 2);
  const distanceCm = roundCoordinate(Math.max(0, gapCm));
  return [{ side, start, end: movePoint(start, direction, distanceCm), distanceCm }];
}

/** A side that faces no wall, or reaches through one, has no clearance. `item` need not be in `plan`. */
export function getItemClearances(plan: Plan, item: PlacedItem): ItemClearance[] {
  const { right, front } = getItemAxes(item);
  return [
    ...findClearance(plan, item, 'back', scaleVector(front, -1), item.depthCm),
    ...findClearance(plan, item, 'front', front, item.depthCm),
    ...findClearance(plan, item, 'left', scaleVector(right, -1), item.widthCm),
    ...findClearance(plan, item, 'right', right, item.widthCm),
  ];
}
