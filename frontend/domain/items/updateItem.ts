import { createUnchangedResult } from '@/domain/edits/results';
import { clampNumber, movePoint } from '@/domain/geometry';
import { commitEdit, type EditResult } from '@/domain/plan';
import type { ProductIndex } from '@/types/catalog';
import type { PlacedItem, Plan } from '@/types/plan';

import { getItemClearances, type ItemClearance } from './clearances';
import { getItemAxes } from './footprint';
import { draftItemChange, draftItemDeletion } from './itemDraft';
import { findProduct, getItemSizeRange, getProductModel, type ItemDimension } from './products';
import { CONTACT_TOLERANCE_CM } from './queries';
import { getFollowingElevationCm } from './verticalPosition';

export type ItemFields = Pick<PlacedItem, ItemDimension | 'elevationCm' | 'rotationDeg' | 'color' | 'locked'>;

type ItemSize = Pick<PlacedItem, ItemDimension>;

/** `item` at `size`. It grows away from the walls that it touches, and otherwise about its centre. */
function resizeItem(plan: Plan, item: PlacedItem, size: ItemSize, products: ProductIndex): PlacedItem {
  const { widthCm, depthCm, heightCm } = size;
  const touchingSides = getItemClearances(plan, item)
    .filter(({ distanceCm }) => distanceCm <= CONTACT_TOLERANCE_CM)
    .map(({ side }) => side);
  const countContacts = (side: ItemClearance['side']): number => Number(touchingSides.includes(side));
  const rightShiftCm = ((countContacts('left') - countContacts('right')) * (widthCm - item.widthCm)) / 2;
  const frontShiftCm = ((countContacts('back') - countContacts('front')) * (depthCm - item.depthCm)) / 2;
  const { right, front } = getItemAxes(item);
  const center = movePoint(movePoint(item, right, rightShiftCm), front, frontShiftCm);
  const resized = { ...item, ...center, widthCm, depthCm, heightCm };
  return { ...resized, elevationCm: getFollowingElevationCm(plan, item, resized, products) };
}

/** Sizes are brought within the limits. They are ignored unless the product is known to be resizable. */
export function updateItem(
  plan: Plan,
  { itemId, ...fields }: { itemId: string } & Partial<ItemFields>,
  products: ProductIndex,
): EditResult {
  if (!(itemId in plan.items)) return createUnchangedResult(plan);
  const item = plan.items[itemId];
  const product = findProduct(item, products);
  const getSizeCm = (dimension: ItemDimension): number => {
    const sizeCm = fields[dimension];
    if (sizeCm === undefined || !product?.resizable) return item[dimension];
    const { minCm, maxCm } = getItemSizeRange(product, dimension);
    return clampNumber(sizeCm, minCm, maxCm);
  };
  const size = {
    widthCm: getSizeCm('widthCm'),
    depthCm: getSizeCm('depthCm'),
    heightCm: getSizeCm('heightCm'),
  };
  const isResized =
    size.widthCm !== item.widthCm || size.depthCm !== item.depthCm || size.heightCm !== item.heightCm;
  const resized = isResized ? resizeItem(plan, item, size, products) : item;
  const updated: PlacedItem = {
    ...resized,
    elevationCm: fields.elevationCm ?? resized.elevationCm,
    rotationDeg: fields.rotationDeg ?? item.rotationDeg,
    color: fields.color ?? item.color,
    locked: fields.locked ?? item.locked,
  };
  return commitEdit(plan, draftItemChange(plan, updated, products));
}

/** The item takes the size of the variant. */
export function setItemVariant(
  plan: Plan,
  { itemId, variant }: { itemId: string; variant: string },
  products: ProductIndex,
): EditResult {
  const item: PlacedItem | undefined = plan.items[itemId];
  const product = item && findProduct(item, products);
  const hasVariant = product?.variants.some(({ id }) => id === variant);
  if (!product || !hasVariant || variant === (item.variant ?? product.variants[0].id)) {
    return createUnchangedResult(plan);
  }
  const resized = resizeItem(plan, item, getProductModel(product, variant), products);
  return commitEdit(plan, draftItemChange(plan, { ...resized, variant }, products));
}

export function deleteItem(plan: Plan, { itemId }: { itemId: string }, products: ProductIndex): EditResult {
  if (!(itemId in plan.items)) return createUnchangedResult(plan);
  return commitEdit(plan, draftItemDeletion(plan, plan.items[itemId], products));
}
