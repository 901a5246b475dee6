import type { ViewTransform } from '@/domain/drawing';
import type { Bounds } from '@/domain/geometry';

/** Moves a plan that reaches below the screen rectangle `area` up, as far as there is empty canvas above it. */
export function liftPlan(transform: ViewTransform, planBounds: Bounds, area: Bounds): ViewTransform {
  const { scale, offsetY } = transform;
  const emptyHeightPx = planBounds.minY * scale + offsetY - area.minY;
  const hiddenHeightPx = planBounds.maxY * scale + offsetY - area.maxY;
  return { ...transform, offsetY: offsetY - Math.max(0, Math.min(emptyHeightPx, hiddenHeightPx)) };
}
