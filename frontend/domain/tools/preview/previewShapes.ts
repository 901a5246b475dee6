import {
  createFill,
  createStroke,
  drawItemOutline,
  drawItemPreview,
  drawPreview,
  drawWarningMarks,
  type Shape,
} from '@/domain/drawing';
import { movePoint } from '@/domain/geometry';
import { compareStackingOrder, EMPTY_PRODUCT_INDEX } from '@/domain/items';
import type { ProductIndex } from '@/types/catalog';

import type { DragPreview, ItemPreview, Tape } from '../types';

/** Longer than the diagonal of any screen. */
const GUIDE_HALF_LENGTH_PX = 1800;

/** The shapes of a drag frame, in painting order. */
export function drawDragPreview(
  preview: DragPreview,
  scale: number,
  products: ProductIndex = EMPTY_PRODUCT_INDEX,
): Shape[] {
  const { floorPatches, tintedRing, snap } = preview;
  const guideLines = (snap?.guides ?? []).map(({ source, direction }) =>
    [-1, 1].map((sign) => movePoint(source, direction, (sign * GUIDE_HALF_LENGTH_PX) / scale)),
  );
  return [
    ...floorPatches.map(({ ring, color }) => createFill([ring], color ?? 'canvas')),
    ...(tintedRing ? [createFill([tintedRing], 'accent', 0.12)] : []),
    ...drawItemPreview(
      [...preview.items].sort((a, b) => compareStackingOrder(a, b, products)),
      products,
    ),
    ...drawPreview(preview),
    ...(guideLines.length > 0 ? [createStroke(guideLines, 'guide', { widthPx: 1.5, dashPx: [5, 4] })] : []),
  ];
}

/** The shapes of a frame of an item's drag, in painting order. */
export function drawItemDrag(
  { items, snappedEdges, warningText }: ItemPreview,
  products: ProductIndex,
): Shape[] {
  return [
    ...drawItemPreview(items, products),
    ...(warningText ? drawWarningMarks([items[0]], products) : drawItemOutline(items[0])),
    ...(snappedEdges.length > 0 ? [createStroke(snappedEdges, 'guide', { widthPx: 3.5 })] : []),
  ];
}

/** The tape as a bare line, for the loupe. */
export function drawTape({ start, end }: Tape): Shape[] {
  return end ? [createStroke([[start, end]], 'accent', { widthPx: 2 })] : [];
}
