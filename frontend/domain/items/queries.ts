import { createGridIndex, expandBounds, type Bounds, type GridIndex } from '@/domain/geometry';
import type { PlacedItem, Plan } from '@/types/plan';

import { getItemBounds } from './footprint';

/** Things that overlap by no more than this are touching. */
export const CONTACT_TOLERANCE_CM = 1;

const indexCache = new WeakMap<Plan['items'], GridIndex<PlacedItem>>();

/** The items whose bounding box intersects `bounds`. */
export function findItemsInBounds({ items }: Pick<Plan, 'items'>, bounds: Bounds): PlacedItem[] {
  let gridIndex = indexCache.get(items);
  if (gridIndex === undefined) {
    const itemList = Object.values(items);
    gridIndex = createGridIndex(itemList, itemList.map(getItemBounds));
    indexCache.set(items, gridIndex);
  }
  return gridIndex.search(bounds);
}

/** The other items whose bounding box overlaps that of `item`, which need not be in `plan`. */
export function findOverlapCandidates(plan: Pick<Plan, 'items'>, item: PlacedItem): PlacedItem[] {
  return findItemsInBounds(plan, expandBounds(getItemBounds(item), -CONTACT_TOLERANCE_CM)).filter(
    ({ id }) => id !== item.id,
  );
}

const candidateCache = new WeakMap<Plan['items'], ReadonlyMap<PlacedItem, PlacedItem[]>>();

/** `findOverlapCandidates` for every item of `plan`. Memoised per `items` object. */
export function getOverlapCandidates(plan: Pick<Plan, 'items'>): ReadonlyMap<PlacedItem, PlacedItem[]> {
  let candidates = candidateCache.get(plan.items);
  if (candidates === undefined) {
    candidates = new Map(Object.values(plan.items).map((item) => [item, findOverlapCandidates(plan, item)]));
    candidateCache.set(plan.items, candidates);
  }
  return candidates;
}
