import { findSelectedItem, getRotationHandle } from '@/domain/drawing';
import { getBoundsAround, getDistance, isPointInPolygon, movePoint, type Point } from '@/domain/geometry';
import { compareStackingOrder, findItemsInBounds, getItemSilhouette, toLocalPoint } from '@/domain/items';
import type { PlacedItem } from '@/types/plan';

import type { ToolContext } from '../types';

/** An item that is smaller on the screen than this takes touches beside it too. */
const MIN_ITEM_TARGET_PX = 24;
const ROTATION_HANDLE_RADIUS_PX = 22;

export interface ItemHit {
  item: PlacedItem;
  /** 0 for a touch on the item itself. */
  distancePx: number;
}

function findHitOnItem({ products, scale }: ToolContext, item: PlacedItem, point: Point): ItemHit[] {
  const { x, y } = toLocalPoint(item, point);
  const minSizeCm = MIN_ITEM_TARGET_PX / scale;
  const isInTarget =
    Math.abs(x) <= Math.max(item.widthCm, minSizeCm) / 2 &&
    Math.abs(y) <= Math.max(item.depthCm, minSizeCm) / 2;
  if (!isInTarget) return [];
  const isSmall = Math.min(item.widthCm, item.depthCm) < 2 * minSizeCm;
  if (!isSmall && !isPointInPolygon(point, getItemSilhouette(item, products))) return [];
  const gapCm = Math.max(0, Math.abs(x) - item.widthCm / 2, Math.abs(y) - item.depthCm / 2);
  return [{ item, distancePx: gapCm * scale }];
}

/** The items under a finger at `point`: those that it is on from the top down, then small ones beside it. */
export function findItemHits(context: ToolContext, point: Point): ItemHit[] {
  return findItemsInBounds(context.plan, getBoundsAround(point, MIN_ITEM_TARGET_PX / context.scale))
    .flatMap((item) => findHitOnItem(context, item, point))
    .sort((a, b) => a.distancePx - b.distancePx || compareStackingOrder(b.item, a.item, context.products));
}

export function isOnRotationHandle({ plan, selection, scale }: ToolContext, point: Point): boolean {
  const item = findSelectedItem(plan, selection);
  if (!item || item.locked) return false;
  const { anchor, offsetPx } = getRotationHandle(item);
  return getDistance(movePoint(anchor, offsetPx, 1 / scale), point) * scale <= ROTATION_HANDLE_RADIUS_PX;
}
