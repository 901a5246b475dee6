import { normalizeAngleDeg, type Point } from '@/domain/geometry';
import { createChangeSet, type EditDraft } from '@/domain/plan';
import type { ProductIndex } from '@/types/catalog';
import type { PlacedItem, Plan } from '@/types/plan';

import { draftItemChange } from './itemDraft';
import { findProduct } from './products';
import { snapItem, type ItemSnap } from './snapItem';
import { findSupport, getFollowingElevationCm } from './verticalPosition';

/** `changes.items[0]` is the moved item. Any others stand on it. */
export interface ItemDraft extends EditDraft {
  snap: ItemSnap | null;
}

/** A surface item ignores the walls while it is over a support, and faces the way of a new support. */
function snapMovedItem(
  plan: Plan,
  moved: PlacedItem,
  snapDistanceCm: number,
  products: ProductIndex,
): { item: PlacedItem; snap: ItemSnap | null } {
  if (snapDistanceCm === 0) return { item: moved, snap: null };
  const isSurfaceItem = findProduct(moved, products)?.mount === 'surface';
  const support = isSurfaceItem ? findSupport(plan, moved, products) : undefined;
  if (!support) return snapItem(plan, moved, snapDistanceCm, products);
  const isNewSupport = support !== findSupport(plan, plan.items[moved.id], products);
  return { item: isNewSupport ? { ...moved, rotationDeg: support.rotationDeg } : moved, snap: null };
}

/** Moves an item's centre toward `center`. A `snapDistanceCm` of 0 turns snapping off. */
export function draftMoveItem(
  plan: Plan,
  { itemId, center, snapDistanceCm }: { itemId: string; center: Point; snapDistanceCm: number },
  products: ProductIndex,
): ItemDraft {
  if (!(itemId in plan.items)) return { changes: createChangeSet(), snap: null };
  const original = plan.items[itemId];
  const { item, snap } = snapMovedItem(
    plan,
    { ...original, x: center.x, y: center.y },
    snapDistanceCm,
    products,
  );
  const elevationCm = getFollowingElevationCm(plan, original, item, products);
  return { ...draftItemChange(plan, { ...item, elevationCm }, products), snap };
}

export function draftRotateItem(
  plan: Plan,
  { itemId, rotationDeg }: { itemId: string; rotationDeg: number },
  products: ProductIndex,
): EditDraft {
  if (!(itemId in plan.items)) return { changes: createChangeSet() };
  return draftItemChange(
    plan,
    { ...plan.items[itemId], rotationDeg: normalizeAngleDeg(rotationDeg) },
    products,
  );
}
