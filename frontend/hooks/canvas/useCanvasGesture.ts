import { useMemo } from 'react';
import { Gesture, type GestureTouchEvent, type ManualGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  reduceTouches,
  type PointerAction,
  type PressIntent,
  type Touch,
  type TouchState,
} from '@/domain/tools';

import type { ToolController } from './ToolController';
import type { GestureViewport } from './types';
import { usePanInertia } from './usePanInertia';

/** The fingers that are down after `event`. A touch-up event still lists the lifted ones in `allTouches`. */
function getTouches(event: GestureTouchEvent, isTouchUp: boolean): Touch[] {
  'worklet';
  return event.allTouches
    .filter(({ id }) => !isTouchUp || !event.changedTouches.some((lifted) => lifted.id === id))
    .map(({ id, x, y }) => ({ id, x, y }));
}

/**
 * The canvas's only gesture. Pan and pinch stay on the UI thread; presses, taps and a tool's drag go to
 * `controller`, which answers each press with whether a drag from there edits or pans.
 */
export function useCanvasGesture(viewport: GestureViewport, controller: ToolController): ManualGesture {
  const touchState = useSharedValue<TouchState>({ phase: 'idle' });
  const pressId = useSharedValue(0);
  const decision = useSharedValue<{ pressId: number; intent: PressIntent }>({ pressId: 0, intent: 'pan' });
  const inertia = usePanInertia(viewport);

  return useMemo(() => {
    const { panBy, zoomBy, stopAnimation } = viewport;

    const handleAction = (action: PointerAction, actionPressId: number) => {
      controller.handleAction(action);
      if (action.type !== 'press') return;
      decision.set({
        pressId: actionPressId,
        intent: controller.getState().phase === 'armed' ? 'edit' : 'pan',
      });
    };

    const handleTouches = (touches: Touch[]) => {
      'worklet';
      const intent = decision.get().pressId === pressId.get() ? decision.get().intent : 'undecided';
      const { state, action, navigation } = reduceTouches(touchState.get(), touches, intent);
      touchState.set(state);
      if (action?.type === 'press') pressId.set(pressId.get() + 1);
      if (action) scheduleOnRN(handleAction, action, pressId.get());
      if (!navigation) return;
      panBy(navigation.delta.x, navigation.delta.y);
      if (navigation.zoomFactor !== 1) zoomBy(navigation.zoomFactor, navigation.focus);
      if (touches.length === 1 && intent === 'pan') inertia.recordPan(navigation.delta);
    };

    return Gesture.Manual()
      .withTestId('plan-canvas-gesture')
      .onTouchesDown((event, stateManager) => {
        'worklet';
        if (touchState.get().phase === 'idle') {
          // A finger that catches the moving canvas continues the pan, and is not a tap.
          if (inertia.interruptInertia()) touchState.set({ phase: 'navigating', touches: [] });
          stopAnimation();
          stateManager.activate();
        }
        handleTouches(getTouches(event, false));
      })
      .onTouchesMove((event) => {
        'worklet';
        if (touchState.get().phase !== 'idle') handleTouches(getTouches(event, false));
      })
      .onTouchesUp((event, stateManager) => {
        'worklet';
        const touches = getTouches(event, true);
        if (touchState.get().phase !== 'idle') handleTouches(touches);
        if (touches.length > 0) return;
        inertia.startInertia();
        stateManager.end();
      })
      .onTouchesCancelled((_event, stateManager) => {
        'worklet';
        if (touchState.get().phase === 'idle') return;
        touchState.set({ phase: 'idle' });
        scheduleOnRN(handleAction, { type: 'cancel' }, pressId.get());
        stateManager.fail();
      });
  }, [viewport, controller, touchState, pressId, decision, inertia]);
}
