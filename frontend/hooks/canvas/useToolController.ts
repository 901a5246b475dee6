import { useEffect, useLayoutEffect, useMemo, useState, useSyncExternalStore } from 'react';

import type { ToolState } from '@/domain/tools';
import { useServices } from '@/hooks/app/useServices';

import { ToolController, type ToolInputs } from './ToolController';
import type { GestureViewport } from './types';

export function useToolController(viewport: GestureViewport, inputs: ToolInputs): ToolController {
  const { haptics } = useServices();
  const [controller] = useState(() => new ToolController(inputs, viewport, haptics));
  useLayoutEffect(() => controller.setInputs(inputs));
  useEffect(() => () => controller.cancelPendingMove(), [controller]);
  return controller;
}

/** Re-renders only when the selected value changes identity. */
export function useToolState<Value>(controller: ToolController, select: (state: ToolState) => Value): Value {
  return useSyncExternalStore(controller.subscribe, () => select(controller.getState()));
}

/** The entities that the drag preview replaces. The array keeps its identity while they stay the same. */
export function useHiddenIds(controller: ToolController): readonly string[] {
  const joinedIds = useToolState(controller, (state) =>
    state.phase === 'dragging' ? state.frame.preview.hiddenIds.join(' ') : '',
  );
  return useMemo(() => (joinedIds === '' ? [] : joinedIds.split(' ')), [joinedIds]);
}
