import {
  findItemSymbol,
  getItemFootprint,
  getItemSilhouette,
  getItemWarnings,
  getStackingLevels,
} from '@/domain/items';
import type { ProductIndex } from '@/types/catalog';
import type { PlacedItem, Plan } from '@/types/plan';

import { memoizeByEntity } from './entityCache';
import { drawItem } from './itemSymbol';
import { formatPolygon } from './path';
import { fillPath, LAYERS, mergeShapes, strokePath, type Shape } from './shape';

const BATCH_SIZE = 20;
// Floors and furniture keep their colours in both themes, and so does a mark over them.
const WARNING_COLOR = '#B45309';
const WARNING_HALO_COLOR = '#FEF3C7';

const getItemShapes = memoizeByEntity(drawItem);
const getBatchShapes = memoizeByEntity((_firstItem: PlacedItem, shapeLists: Shape[][]) =>
  mergeShapes(shapeLists),
);

const NO_SHAPES: Shape[] = [];

/** Items are merged in batches first, so that an edit of one item merges only its own batch again. */
function mergeItemShapes(
  items: Plan['items'],
  products: ProductIndex,
  hiddenIds: readonly string[],
): Shape[] {
  const levels = getStackingLevels({ items }, products);
  const getShapes = (item: PlacedItem): Shape[] =>
    hiddenIds.includes(item.id)
      ? NO_SHAPES
      : getItemShapes(item, findItemSymbol(item, products), levels.get(item) ?? 0);
  const itemList = Object.values(items);
  const batches: Shape[][] = [];
  for (let index = 0; index < itemList.length; index += BATCH_SIZE) {
    batches.push(getBatchShapes(itemList[index], itemList.slice(index, index + BATCH_SIZE).map(getShapes)));
  }
  return mergeShapes(batches);
}

const mergedShapeCache = new WeakMap<
  Plan['items'],
  { products: ProductIndex; hiddenKey: string; shapes: Shape[] }
>();

/** Every item but `hiddenIds`, merged by style and in painting order. An edit of the walls reuses the result. */
export function drawItems({ items }: Plan, products: ProductIndex, hiddenIds: readonly string[]): Shape[] {
  const hiddenKey = hiddenIds.filter((id) => id in items).join(' ');
  const cached = mergedShapeCache.get(items);
  if (cached?.products === products && cached.hiddenKey === hiddenKey) return cached.shapes;
  const shapes = mergeItemShapes(items, products, hiddenIds);
  mergedShapeCache.set(items, { products, hiddenKey, shapes });
  return shapes;
}

/** An outline only, so that the item's colour stays true while the user chooses it. */
export function drawItemOutline(item: PlacedItem): Shape[] {
  return [strokePath(formatPolygon(getItemFootprint(item)), LAYERS.overlay, 'accent', { widthPx: 2 })];
}

/** The dashes mark a warning for those who cannot tell its colour. */
export function drawWarningMarks(items: readonly PlacedItem[], products: ProductIndex): Shape[] {
  if (items.length === 0) return [];
  const path = items.map((item) => formatPolygon(getItemSilhouette(item, products))).join('');
  return [
    fillPath(path, LAYERS.overlay, 'highlight', 0.22),
    strokePath(path, LAYERS.overlay, WARNING_HALO_COLOR, { widthPx: 3 }),
    strokePath(path, LAYERS.overlay, WARNING_COLOR, { widthPx: 2, dashPx: [4, 3] }),
  ];
}

/** Marks every item with a warning that involves none of `hiddenIds`. Only the editor shows these. */
export function drawItemWarnings(
  plan: Plan,
  products: ProductIndex,
  hiddenIds: readonly string[] = [],
): Shape[] {
  const items: PlacedItem[] = [];
  getItemWarnings(plan, products).forEach((warnings, itemId) => {
    const hasVisibleCause = warnings.some(
      (warning) => warning.type !== 'item' || !hiddenIds.includes(warning.itemId),
    );
    if (hasVisibleCause && !hiddenIds.includes(itemId)) items.push(plan.items[itemId]);
  });
  return drawWarningMarks(items, products);
}

/** Dragged `items`, each above the one before it. */
export function drawItemPreview(items: readonly PlacedItem[], products: ProductIndex): Shape[] {
  return mergeShapes(items.map((item, index) => drawItem(item, findItemSymbol(item, products), index)));
}
