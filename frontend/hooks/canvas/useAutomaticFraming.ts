import { useEffect, useEffectEvent } from 'react';

import { getEntityBounds, getSelectionBounds, type ViewInsets } from '@/domain/drawing';
import type { Selection } from '@/domain/tools';
import type { Plan } from '@/types/plan';

import type { GestureViewport } from './types';

interface FramingInputs {
  plan: Plan;
  selection: Selection | null;
  highlightedIds: readonly string[] | undefined;
  insets: ViewInsets;
  isDragging: boolean;
}

/** Keeps the selection, or else the highlighted entities, inside `insets`. It never moves under a drag. */
export function useAutomaticFraming(viewport: GestureViewport, inputs: FramingInputs): void {
  const { plan, selection, highlightedIds, insets, isDragging } = inputs;
  const bounds = getSelectionBounds(plan, selection) ?? getEntityBounds(plan, highlightedIds ?? []);
  const revealSelection = useEffectEvent(() => {
    if (bounds && !isDragging) viewport.revealBounds(bounds, { insets });
  });

  useEffect(() => {
    revealSelection();
  }, [bounds?.minX, bounds?.minY, bounds?.maxX, bounds?.maxY, insets.top, insets.bottom]);
}
