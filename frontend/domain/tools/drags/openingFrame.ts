import { getDistanceLabelSide } from '@/domain/drawing';
import { commitDraft, measureOpeningDistances } from '@/domain/edits';
import { getDistance, type Point } from '@/domain/geometry';
import { getOpeningSpan, getOppositeSide } from '@/domain/plan';
import type { EditDraft } from '@/domain/plan/types';
import type { Opening, Plan } from '@/types/plan';

import { createEditOutcome } from '../outcomes';
import { createDraftPreview } from '../preview/draftPreview';
import type { LiveDimension, DragFrame, DragPreview, ToolEffect } from '../types';

const MIN_DIMENSION_CM = 0.5;

/** The dimensions from an opening to the corners on both sides of it. */
export function getDistanceDimensions(plan: Plan, opening: Opening): LiveDimension[] {
  const distances = measureOpeningDistances(plan, opening);
  if (!distances) return [];
  const { side, start, end } = distances;
  const { thicknessCm } = plan.walls[opening.wallId];
  const isBehindWall = getDistanceLabelSide(plan, opening) !== side;
  return [
    { start: start.corner, end: start.edge },
    { start: end.edge, end: end.corner },
  ]
    .filter((segment) => getDistance(segment.start, segment.end) >= MIN_DIMENSION_CM)
    .map((segment) => ({ ...segment, side, thicknessCm, isBehindWall, isSize: true }));
}

/** The opening's width, on the side of the wall that its distances leave free. */
export function getWidthDimension(plan: Plan, opening: Opening): LiveDimension {
  const wall = plan.walls[opening.wallId];
  const side = getOppositeSide(getDistanceLabelSide(plan, opening));
  return {
    ...getOpeningSpan(wall, opening),
    side,
    thicknessCm: wall.thicknessCm,
    isBehindWall: false,
    isSize: true,
  };
}

/** The frame of a draft that adds or changes `opening`. A new opening is selected after the commit. */
export function createOpeningFrame(
  plan: Plan,
  draft: EditDraft,
  opening: Opening,
  fields: Partial<DragPreview> & { focus: Point },
): DragFrame {
  const shownDraft = { ...draft, changes: { ...draft.changes, openings: [opening] } };
  const acceptedEffects: ToolEffect[] =
    opening.id in plan.openings
      ? []
      : [{ type: 'select', selection: { type: 'opening', openingId: opening.id } }];
  return {
    preview: createDraftPreview(plan, shownDraft, {
      dimensions: getDistanceDimensions(plan, opening),
      hasLoupe: true,
      ...fields,
    }),
    finish: () => createEditOutcome(commitDraft(plan, draft), () => acceptedEffects),
  };
}
