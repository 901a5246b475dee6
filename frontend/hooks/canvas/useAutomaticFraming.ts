import { useEffect, useEffectEvent } from 'react';

import { getContentBounds, getEntityBounds, getSelectionBounds, type ViewInsets } from '@/domain/drawing';
import { getBoundsAround, type Point } from '@/domain/geometry';
import type { Selection } from '@/domain/tools';
import type { Plan } from '@/types/plan';

import type { GestureViewport } from './types';

/** Shows the things around a marked point too. */
const MARKED_RADIUS_CM = 80;

interface FramingInputs {
  plan: Plan;
  selection: Selection | null;
  markedPoint: Point | undefined;
  highlightedIds: readonly string[] | undefined;
  insets: ViewInsets;
  isDragging: boolean;
}

/** Keeps the selection, or else the marked point or the highlighted entities, inside `insets`. It never moves under a drag. */
export function useAutomaticFraming(viewport: GestureViewport, inputs: FramingInputs): void {
  const { plan, selection, markedPoint, highlightedIds, insets, isDragging } = inputs;
  const bounds =
    getSelectionBounds(plan, selection) ??
    (markedPoint
      ? getBoundsAround(markedPoint, MARKED_RADIUS_CM)
      : getEntityBounds(plan, highlightedIds ?? []));
  const revealSelection = useEffectEvent((hasAreaChanged: boolean) => {
    if (!bounds || isDragging) return;
    viewport.revealBounds(bounds, { insets, planBounds: hasAreaChanged ? getContentBounds(plan) : null });
  });

  useEffect(() => revealSelection(false), [bounds?.minX, bounds?.minY, bounds?.maxX, bounds?.maxY]);
  useEffect(() => revealSelection(true), [insets.top, insets.bottom]);
}
