import type { ViewTransform } from '@/domain/drawing';
import { clampNumber, type Bounds } from '@/domain/geometry';

/** Stays empty above the plan, so that its top wall can be dragged outwards before the canvas scrolls. */
const DRAG_MARGIN_PX = 60;

/** Moves a plan that overflows the screen rectangle `area` at the top or bottom into the empty canvas opposite. */
export function fillEmptyCanvas(transform: ViewTransform, planBounds: Bounds, area: Bounds): ViewTransform {
  const { scale, offsetY } = transform;
  const topAlignedOffset = area.minY + DRAG_MARGIN_PX - planBounds.minY * scale;
  const bottomAlignedOffset = area.maxY - planBounds.maxY * scale;
  return {
    ...transform,
    offsetY: clampNumber(
      offsetY,
      Math.min(topAlignedOffset, bottomAlignedOffset),
      Math.max(topAlignedOffset, bottomAlignedOffset),
    ),
  };
}
