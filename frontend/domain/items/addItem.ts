import polylabel from 'polylabel';

import { createUnchangedResult } from '@/domain/edits/results';
import {
  addPoints,
  arePointsClose,
  getBoundsAround,
  getBoundsCenter,
  toCoordinatePairs,
  type Point,
} from '@/domain/geometry';
import {
  commitEdit,
  createChangeSet,
  createEntityId,
  createItem,
  findRoomAt,
  getPlanGeometry,
  type AppliedEdit,
  type RefusedEdit,
} from '@/domain/plan';
import type { Product, ProductIndex } from '@/types/catalog';
import { LIMITS } from '@/types/limits.generated';
import type { PlacedItem, Plan } from '@/types/plan';

import { toFootprintPoints } from './footprint';
import { getItemRole, getProductModel } from './products';
import { findItemsInBounds } from './queries';
import { getFollowingElevationCm, getMaxElevationCm, getRestingElevationCm } from './verticalPosition';
import { hangOnNearestWall } from './wallPlacement';
import { findItemWarnings } from './warnings';

export type AddItemResult = RefusedEdit | (AppliedEdit & { itemId: string });

interface AddItemParameters {
  product: Product;
  center: Point;
  color?: string;
  variant?: string | null;
}

/** Keeps a new item from hiding an identical one. */
const CASCADE_OFFSET: Point = { x: 20, y: 20 };
const SEAT_GAP_CM = 10;

function commitNewItem(plan: Plan, item: PlacedItem): AddItemResult {
  const result = commitEdit(plan, { changes: createChangeSet({ items: [item] }) });
  return result.status === 'refused' ? result : { ...result, itemId: item.id };
}

function findVacantCenter(plan: Plan, productId: string, center: Point): Point {
  const isTaken = findItemsInBounds(plan, getBoundsAround(center, 0)).some(
    (item) => item.productId === productId && arePointsClose(item, center, 1),
  );
  return isTaken ? findVacantCenter(plan, productId, addPoints(center, CASCADE_OFFSET)) : center;
}

function mountItem(plan: Plan, item: PlacedItem, product: Product, products: ProductIndex): PlacedItem {
  switch (product.mount) {
    case 'wall': {
      const hung = hangOnNearestWall(plan, item, LIMITS.maxCoordinateCm)?.item ?? item;
      return { ...hung, elevationCm: Math.min(product.elevationCm, getMaxElevationCm(plan, hung)) };
    }
    case 'ceiling':
      return { ...item, elevationCm: getMaxElevationCm(plan, item) };
    case 'surface':
      return { ...item, elevationCm: getRestingElevationCm(plan, item, products) };
    case 'floor':
      return item;
  }
}

/** Adds `product` at `center`: on the floor, on the nearest wall, under the ceiling or on the table there. */
export function addItem(
  plan: Plan,
  { product, center, color = product.colors.at(0), variant = null }: AddItemParameters,
  products: ProductIndex,
): AddItemResult {
  const { widthCm, depthCm, heightCm } = getProductModel(product, variant);
  const { x, y } = findVacantCenter(plan, product.id, center);
  const item = createItem({ productId: product.id, x, y, widthCm, depthCm, heightCm, color, variant });
  return commitNewItem(plan, mountItem(plan, item, product, products));
}

/** The copy goes to the first side of the original that is free and in the same room. */
export function duplicateItem(
  plan: Plan,
  { itemId }: { itemId: string },
  products: ProductIndex,
): AddItemResult {
  if (!(itemId in plan.items)) return { ...createUnchangedResult(plan), itemId };
  const original = plan.items[itemId];
  const id = createEntityId();
  const createCopy = (center: Point): PlacedItem => {
    const copy = { ...original, ...center, id, locked: false, updatedAt: 0 };
    return { ...copy, elevationCm: getFollowingElevationCm(plan, original, copy, products) };
  };
  const gapCm = getItemRole(original, products) === 'seat' ? SEAT_GAP_CM : 0;
  const widthRatio = 1 + gapCm / original.widthCm;
  const depthRatio = 1 + gapCm / original.depthCm;
  // prettier-ignore
  const centers = toFootprintPoints(original, [[widthRatio, 0], [-widthRatio, 0], [0, depthRatio], [0, -depthRatio]]);
  const room = findRoomAt(plan, original);
  const freeCopy = centers
    .map(createCopy)
    .find((copy) => findRoomAt(plan, copy) === room && findItemWarnings(plan, copy, products).length === 0);
  return commitNewItem(
    plan,
    freeCopy ?? createCopy(findVacantCenter(plan, original.productId, { x: original.x, y: original.y })),
  );
}

/** Where an item goes when no view is open: the middle of the largest room, or of the walls. */
export function getDefaultItemCenter(plan: Plan): Point {
  const { rooms, bounds } = getPlanGeometry(plan);
  const largestRoom = [...rooms.values()].sort((a, b) => b.floorAreaCm2 - a.floorAreaCm2).at(0);
  if (!largestRoom?.floorAreaCm2) return bounds ? getBoundsCenter(bounds) : { x: 0, y: 0 };
  const [x, y] = polylabel(largestRoom.floorRings.map(toCoordinatePairs));
  return { x, y };
}
