import { commitDraft, measureOpeningDistances } from '@/domain/edits';
import type { Point } from '@/domain/geometry';
import { getOpeningSpan } from '@/domain/plan';
import type { EditDraft } from '@/domain/plan/types';
import type { Opening, Plan } from '@/types/plan';

import { createEditOutcome } from '../outcomes';
import { createDraftPreview } from '../preview/draftPreview';
import type { Dimension, DragFrame, DragPreview, ToolEffect } from '../types';

const MIN_DIMENSION_CM = 0.5;

/** The dimensions from an opening to the corners on both sides of it. */
export function getDistanceDimensions(plan: Plan, opening: Opening): Dimension[] {
  const distances = measureOpeningDistances(plan, opening);
  if (!distances) return [];
  const { side, start, end } = distances;
  return [
    ...(start.distanceCm < MIN_DIMENSION_CM
      ? []
      : [{ start: start.corner, end: start.edge, side, clearanceCm: 0 }]),
    ...(end.distanceCm < MIN_DIMENSION_CM
      ? []
      : [{ start: end.edge, end: end.corner, side, clearanceCm: 0 }]),
  ];
}

export function getWidthDimension(plan: Plan, opening: Opening): Dimension {
  const wall = plan.walls[opening.wallId];
  const side = measureOpeningDistances(plan, opening)?.side === 'left' ? 'right' : 'left';
  return { ...getOpeningSpan(wall, opening), side, clearanceCm: wall.thicknessCm / 2 };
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
      ...fields,
    }),
    finish: () => createEditOutcome(commitDraft(plan, draft), () => acceptedEffects),
  };
}
