import {
  addPoints,
  getCrossProduct,
  getDotProduct,
  getVectorLength,
  subtractPoints,
  type Point,
} from '@/domain/geometry';
import type { LengthTarget } from '@/domain/tools/types';

import { toScreenPoint, type ViewTransform } from '../viewTransform';
import type { Label, LabelBox, LengthLabel } from './types';

const MIN_TOUCH_SIZE_PX = 44;
/** The strip beside a wall in which a tap means the wall, not its label. */
const WALL_MARGIN_PX = 7;

export function getLabelCenter(label: LabelBox, transform: ViewTransform): Point {
  return addPoints(toScreenPoint(transform, label.anchor), label.offsetPx);
}

/** The touch target extends away from the wall, so it is full size without covering the wall. */
function isInTouchTarget({ line, widthPx }: LengthLabel, fromCenter: Point): boolean {
  const fromWallPx = getDotProduct(fromCenter, line.normal) + line.distancePx;
  const alongPx = Math.abs(getCrossProduct(fromCenter, line.normal));
  return (
    alongPx <= Math.max(widthPx, MIN_TOUCH_SIZE_PX) / 2 &&
    fromWallPx >= WALL_MARGIN_PX &&
    fromWallPx <= WALL_MARGIN_PX + MIN_TOUCH_SIZE_PX
  );
}

/** The nearest length label under `screenPoint`, among those shown at the scale of `transform`. */
export function findLabelAt(
  labels: readonly Label[],
  transform: ViewTransform,
  screenPoint: Point,
): LengthTarget | null {
  let nearest: { target: LengthTarget; distancePx: number } | null = null;
  for (const label of labels) {
    if (label.type !== 'length' || label.minScale > transform.scale) continue;
    const fromCenter = subtractPoints(screenPoint, getLabelCenter(label, transform));
    const distancePx = getVectorLength(fromCenter);
    if (isInTouchTarget(label, fromCenter) && distancePx < (nearest?.distancePx ?? Infinity)) {
      nearest = { target: label.target, distancePx };
    }
  }
  return nearest?.target ?? null;
}
