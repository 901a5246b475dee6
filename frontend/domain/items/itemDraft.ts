import { applyChangeSet, createChangeSet, type EditDraft } from '@/domain/plan';
import type { ProductIndex } from '@/types/catalog';
import type { PlacedItem, Plan } from '@/types/plan';

import { toFootprintPoints, toLocalPoint } from './footprint';
import { findSupportedItems, getRestingElevationCm, getSurfaceHeightCm } from './verticalPosition';

/** `item`, which stood on `support`, at the same relative position on `changedSupport`. */
function followSupport(
  item: PlacedItem,
  support: PlacedItem,
  changedSupport: PlacedItem,
  products: ProductIndex,
): PlacedItem {
  const { x, y } = toLocalPoint(support, item);
  const [center] = toFootprintPoints(changedSupport, [[x / support.widthCm, y / support.depthCm]]);
  return {
    ...item,
    ...center,
    rotationDeg: item.rotationDeg + changedSupport.rotationDeg - support.rotationDeg,
    elevationCm: getSurfaceHeightCm(changedSupport, products),
  };
}

/** `items` resting on whatever is under them once `supportChanges` are applied. */
function dropItems(
  plan: Plan,
  items: readonly PlacedItem[],
  supportChanges: Parameters<typeof createChangeSet>[0],
  products: ProductIndex,
): PlacedItem[] {
  if (items.length === 0) return [];
  const changedPlan = applyChangeSet(plan, createChangeSet(supportChanges));
  return items.map((item) => ({ ...item, elevationCm: getRestingElevationCm(changedPlan, item, products) }));
}

/** Replaces an item with `changed`, the draft's first item. What stands on it follows, unless it is locked. */
export function draftItemChange(plan: Plan, changed: PlacedItem, products: ProductIndex): EditDraft {
  const item = plan.items[changed.id];
  const supportedItems = findSupportedItems(plan, item, products);
  const followingItems = supportedItems
    .filter(({ locked }) => !locked)
    .map((supported) => followSupport(supported, item, changed, products));
  const lockedItems = supportedItems.filter(({ locked }) => locked);
  const droppedItems = dropItems(plan, lockedItems, { items: [changed] }, products);
  return { changes: createChangeSet({ items: [changed, ...followingItems, ...droppedItems] }) };
}

/** Deletes `item`. What stood on it drops to the surface below. */
export function draftItemDeletion(plan: Plan, item: PlacedItem, products: ProductIndex): EditDraft {
  const deletedIds = [item.id];
  const items = dropItems(plan, findSupportedItems(plan, item, products), { deletedIds }, products);
  return { changes: createChangeSet({ items, deletedIds }) };
}
