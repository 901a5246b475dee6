import { getOpeningDistances } from '@/domain/edits';
import { movePoint } from '@/domain/geometry';
import { getOppositeSide, getPlanGeometry, getWallDirection } from '@/domain/plan';
import { formatSize } from '@/domain/units';
import type { Opening, Plan, Units, WallSide } from '@/types/plan';

import { createPillDimension } from './dimension';
import type { LengthLabel } from './types';

/** A shorter distance cannot hold its pill when a whole room is in view. */
const MIN_CENTERED_DISTANCE_CM = 150;
const PILL_GAP_PX = 6;

/** Outside the building if possible, and otherwise clear of the door's swing. */
export function getDistanceLabelSide(plan: Plan, opening: Opening): WallSide {
  const geometry = getPlanGeometry(plan).walls.get(opening.wallId);
  const backSide = getOppositeSide(opening.swingDirection);
  const isSwingOutside = geometry?.[opening.swingDirection].roomId === null;
  const isBackOutside = geometry?.[backSide].roomId === null;
  return opening.type === 'window' && isSwingOutside && !isBackOutside ? opening.swingDirection : backSide;
}

/** The two pills between a selected opening and the corners of its wall. */
export function getDistanceLabels(plan: Plan, opening: Opening, units: Units): LengthLabel[] {
  const distances = getOpeningDistances(plan, opening.id);
  if (!distances) return [];
  const wall = plan.walls[opening.wallId];
  const side = getDistanceLabelSide(plan, opening);
  const direction = getWallDirection(wall);

  return (['start', 'end'] as const).map((end) => {
    const { distanceCm, edge } = distances[end];
    const outwardSign = end === 'start' ? -1 : 1;
    // The line keeps the wall's direction even when the distance is zero.
    const corner = movePoint(edge, direction, outwardSign * Math.max(distanceCm, 0.01));
    const pill = createPillDimension({
      start: end === 'start' ? corner : edge,
      end: end === 'start' ? edge : corner,
      text: formatSize(distanceCm, units),
      side,
      clearanceCm: side === distances.side ? 0 : wall.thicknessCm,
    });
    const label: LengthLabel = {
      ...pill,
      type: 'length',
      key: `distance-label-${end}`,
      target: { type: 'openingDistance', openingId: opening.id, end },
    };
    if (distanceCm >= MIN_CENTERED_DISTANCE_CM) return label;
    // The pill starts at the opening's edge and extends away from it, so it cannot cover the other pill.
    return {
      ...label,
      anchor: end === 'start' ? pill.line.end : pill.line.start,
      offsetPx: movePoint(pill.offsetPx, direction, outwardSign * (pill.widthPx / 2 + PILL_GAP_PX)),
    };
  });
}
