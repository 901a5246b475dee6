import { getDirection, movePoint } from '@/domain/geometry';
import { CONTACT_TOLERANCE_CM, getItemClearances } from '@/domain/items';
import { formatSize } from '@/domain/units';
import type { PlacedItem, Plan, Units } from '@/types/plan';

import { createPillDimension } from './dimension';
import type { ClearanceLabel } from './types';

/** A shorter gap cannot hold its pill when a whole flat is in view. */
const MIN_CENTERED_DISTANCE_CM = 190;
const PILL_GAP_PX = 5;

/** A pill for each side of `item` that faces a wall and does not touch it. */
export function getClearanceLabels(plan: Plan, item: PlacedItem, units: Units): ClearanceLabel[] {
  return getItemClearances(plan, item)
    .filter(({ distanceCm }) => distanceCm >= CONTACT_TOLERANCE_CM)
    .map(({ side, start, end, distanceCm }) => {
      const pill = createPillDimension({ start, end, text: formatSize(distanceCm, units) });
      const label: ClearanceLabel = { ...pill, type: 'clearance', key: `clearance-label-${side}` };
      if (distanceCm >= MIN_CENTERED_DISTANCE_CM) return label;
      // The pill continues the line beyond the wall's face, so it covers neither the item nor the gap.
      const offsetPx = movePoint(pill.offsetPx, getDirection(start, end), pill.widthPx / 2 + PILL_GAP_PX);
      return { ...label, anchor: end, offsetPx };
    });
}
