import type { ProductIndex } from '@/types/catalog';
import type { PlacedItem, Plan } from '@/types/plan';

import { getItemTopCm } from './footprint';
import { getItemRole } from './products';
import { getOverlapCandidates } from './queries';

/** An unknown product on the floor that is no larger than this is stacked like a chair. */
const MAX_CHAIR_SIZE_CM = 70;

/** Rugs, then seats, which tuck under tables, then everything else. */
function getStackingRank(item: PlacedItem, products: ProductIndex): number {
  const role = getItemRole(item, products);
  if (role === 'rug') return 0;
  const isSeat = products.has(item.productId)
    ? role === 'seat'
    : Math.max(item.widthCm, item.depthCm) <= MAX_CHAIR_SIZE_CM;
  return isSeat && item.elevationCm === 0 ? 1 : 2;
}

/** Negative when `a` is drawn under `b`. Within a rank the lower item is underneath, and then the larger one. */
export function compareStackingOrder(a: PlacedItem, b: PlacedItem, products: ProductIndex): number {
  return (
    getStackingRank(a, products) - getStackingRank(b, products) ||
    a.elevationCm - b.elevationCm ||
    getItemTopCm(a) - getItemTopCm(b) ||
    b.widthCm * b.depthCm - a.widthCm * a.depthCm ||
    (a.id < b.id ? -1 : 1)
  );
}

/** For each item, the depth of the stack under it. Items of one level do not overlap, so they can share paths. */
export function getStackingLevels(
  plan: Pick<Plan, 'items'>,
  products: ProductIndex,
): Map<PlacedItem, number> {
  const candidates = getOverlapCandidates(plan);
  const levels = new Map<PlacedItem, number>();

  function getLevel(item: PlacedItem): number {
    let level = levels.get(item);
    if (level !== undefined) return level;
    level = 0;
    for (const other of candidates.get(item) ?? []) {
      if (compareStackingOrder(other, item, products) < 0) level = Math.max(level, getLevel(other) + 1);
    }
    levels.set(item, level);
    return level;
  }

  candidates.forEach((_, item) => getLevel(item));
  return levels;
}
