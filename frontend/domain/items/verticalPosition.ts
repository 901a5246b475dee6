import { getBoundsAround, type Point } from '@/domain/geometry';
import { DEFAULT_WALL_HEIGHT_CM, findRoomAt, getPlanGeometry } from '@/domain/plan';
import type { ProductIndex } from '@/types/catalog';
import { LIMITS } from '@/types/limits.generated';
import type { PlacedItem, Plan } from '@/types/plan';

import { getItemBounds, getItemCenter, getItemTopCm, isPointInFootprint } from './footprint';
import { findProduct, getItemRole } from './products';
import { CONTACT_TOLERANCE_CM, findItemsInBounds } from './queries';

const SEAT_HEIGHT_CM = 45;
const MATTRESS_HEIGHT_CM = 55;
const DESK_HEIGHT_CM = 75;
/** A table that is taller than this has a mirror or shelves above a top of desk height. */
const MAX_TABLE_HEIGHT_CM = 115;

/** The height of the tallest wall of the room at `point`. */
export function getCeilingHeightCm(plan: Plan, point: Point): number {
  const room = findRoomAt(plan, point);
  const heightsCm = ((room && getPlanGeometry(plan).rooms.get(room.id)?.sides) ?? [])
    .map(({ wallId }) => plan.walls[wallId])
    .filter(({ kind }) => kind === 'wall')
    .map(({ heightCm }) => heightCm);
  return heightsCm.length > 0 ? Math.max(...heightsCm) : DEFAULT_WALL_HEIGHT_CM;
}

/** The elevation at which `item` touches the ceiling. */
export function getMaxElevationCm(plan: Plan, item: PlacedItem): number {
  const elevationCm = getCeilingHeightCm(plan, item) - item.heightCm;
  return Math.min(Math.max(0, elevationCm), LIMITS.maxItemElevationCm);
}

/** The elevation of things that stand on `support`. */
export function getSurfaceHeightCm(support: PlacedItem, products: ProductIndex): number {
  const { elevationCm, heightCm } = support;
  switch (getItemRole(support, products)) {
    case 'seat':
      return elevationCm + Math.min(heightCm, SEAT_HEIGHT_CM);
    case 'bed':
      return elevationCm + Math.min(heightCm, MATTRESS_HEIGHT_CM);
    case 'table':
      return elevationCm + (heightCm > MAX_TABLE_HEIGHT_CM ? DESK_HEIGHT_CM : heightCm);
    default:
      return getItemTopCm(support);
  }
}

/** The item that `item` stands on at its position: the lowest table or cabinet, or else a seat or bed. */
export function findSupport(plan: Plan, item: PlacedItem, products: ProductIndex): PlacedItem | undefined {
  const center = getItemCenter(item);
  const candidates = findItemsInBounds(plan, getBoundsAround(center, 0))
    .filter((other) => other.id !== item.id && isPointInFootprint(other, center))
    .sort((a, b) => getItemTopCm(a) - getItemTopCm(b));
  const findByRole = (...roles: string[]): PlacedItem | undefined =>
    candidates.find((other) => roles.includes(getItemRole(other, products)));
  return findByRole('table', 'storage') ?? findByRole('seat', 'bed');
}

/** The elevation of `item` on its support, or 0 on the floor. */
export function getRestingElevationCm(plan: Plan, item: PlacedItem, products: ProductIndex): number {
  const support = findSupport(plan, item, products);
  return support ? getSurfaceHeightCm(support, products) : 0;
}

export function isStandingOn(item: PlacedItem, support: PlacedItem, products: ProductIndex): boolean {
  const mount = findProduct(item, products)?.mount;
  return (
    mount !== 'wall' &&
    mount !== 'ceiling' &&
    item.id !== support.id &&
    item.elevationCm > support.elevationCm &&
    Math.abs(item.elevationCm - getSurfaceHeightCm(support, products)) <= CONTACT_TOLERANCE_CM &&
    isPointInFootprint(support, item)
  );
}

export function findSupportedItems(plan: Plan, support: PlacedItem, products: ProductIndex): PlacedItem[] {
  return findItemsInBounds(plan, getItemBounds(support)).filter((item) =>
    isStandingOn(item, support, products),
  );
}

/**
 * The elevation of `item` after it has been moved or resized to `changed`. A ceiling item keeps its distance
 * from the ceiling, and a surface item rests on what is under it unless the user has set another height.
 */
export function getFollowingElevationCm(
  plan: Plan,
  item: PlacedItem,
  changed: PlacedItem,
  products: ProductIndex,
): number {
  const mount = findProduct(item, products)?.mount;
  if (mount === 'ceiling') {
    return Math.max(0, item.elevationCm + getMaxElevationCm(plan, changed) - getMaxElevationCm(plan, item));
  }
  if (mount !== 'surface') return item.elevationCm;
  const restingElevationCm = getRestingElevationCm(plan, item, products);
  const isRaised = item.elevationCm > restingElevationCm + CONTACT_TOLERANCE_CM;
  return isRaised ? item.elevationCm : getRestingElevationCm(plan, changed, products);
}
