import { getDirection, scaleVector } from '@/domain/geometry';
import { CONTACT_TOLERANCE_CM, getItemClearances, type ItemClearance } from '@/domain/items';
import { formatSize } from '@/domain/units';
import type { PlacedItem, Plan, Units } from '@/types/plan';

import { TYPICAL_SCALE } from './boxPosition';
import { createPillDimension } from './dimension';
import type { ClearanceLabel } from './types';
import { estimateTextWidthPx, LABEL_FONTS } from './typography';

const PILL_HEIGHT_PX = 18;
const PILL_PADDING_PX = 5;
const PILL_GAP_PX = 3;

/** The pill is level, whatever the direction of its line. */
function createClearanceLabel({ side, start, end, distanceCm }: ItemClearance, units: Units): ClearanceLabel {
  const text = formatSize(distanceCm, units);
  const widthPx = estimateTextWidthPx(text, LABEL_FONTS.length) + 2 * PILL_PADDING_PX;
  const label: ClearanceLabel = {
    ...createPillDimension({ start, end, text }),
    type: 'clearance',
    key: `clearance-label-${side}`,
    variant: 'smallPill',
    angleDeg: 0,
    widthPx,
    heightPx: PILL_HEIGHT_PX,
  };
  const direction = getDirection(start, end);
  const halfLengthPx =
    (Math.abs(direction.x) * widthPx + Math.abs(direction.y) * PILL_HEIGHT_PX) / 2 + PILL_GAP_PX;
  if (distanceCm * TYPICAL_SCALE >= 2 * halfLengthPx) return label;
  // In a gap that is too short for it, the pill starts at the item's edge, so that it does not cover the item.
  return { ...label, anchor: start, offsetPx: scaleVector(direction, halfLengthPx) };
}

/** A pill for each side of `item` that faces a wall and does not touch it. */
export function getClearanceLabels(plan: Plan, item: PlacedItem, units: Units): ClearanceLabel[] {
  return getItemClearances(plan, item)
    .filter(({ distanceCm }) => distanceCm >= CONTACT_TOLERANCE_CM)
    .map((clearance) => createClearanceLabel(clearance, units));
}
