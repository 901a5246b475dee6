import { getToolBehavior } from './behaviors/getToolBehavior';
import type { PointerAction } from './touches/touchRecognizer';
import type {
  Drag,
  DragFrame,
  DragPointer,
  DragPreview,
  GestureOutcome,
  Tape,
  ToolContext,
  ToolEffect,
} from './types';

export type ToolState = { tape: Tape | null } & (
  | { phase: 'idle' }
  /** The finger is down on something that a drag would edit. */
  | { phase: 'armed'; drag: Drag }
  | { phase: 'dragging'; drag: Drag; pointer: DragPointer; frame: DragFrame }
);

/** A pointer action in plan coordinates, or `refresh` after the context has changed. */
export type ToolEvent = PointerAction | { type: 'refresh' };

export interface ToolTransition {
  state: ToolState;
  effects: ToolEffect[];
}

export const INITIAL_TOOL_STATE: ToolState = { phase: 'idle', tape: null };

function finishGesture(state: ToolState, outcome: GestureOutcome = { effects: [] }): ToolTransition {
  return { state: { phase: 'idle', tape: outcome.tape ?? state.tape }, effects: outcome.effects };
}

function getFrame(drag: Drag, context: ToolContext, pointer: DragPointer): DragFrame | null {
  return context.isReadOnly && context.tool.name !== 'measure' ? null : drag(context, pointer);
}

/** The grid changes on almost every frame, so it gives no feedback. */
function getFeedbackEffects(previous: DragPreview | null, { snap, limitReason }: DragPreview): ToolEffect[] {
  if (limitReason) return previous?.limitReason ? [] : [{ type: 'limitReached' }];
  const isNewSnap = snap?.kind !== previous?.snap?.kind || snap?.targetKey !== previous?.snap?.targetKey;
  return snap && snap.kind !== 'grid' && isNewSnap ? [{ type: 'snapChanged' }] : [];
}

function moveDrag(state: ToolState, context: ToolContext, pointer: DragPointer): ToolTransition {
  const frame = state.phase === 'idle' ? null : getFrame(state.drag, context, pointer);
  if (state.phase === 'idle' || !frame) return finishGesture(state);
  return {
    state: { phase: 'dragging', tape: state.tape, drag: state.drag, pointer, frame },
    effects: getFeedbackEffects(state.phase === 'dragging' ? state.frame.preview : null, frame.preview),
  };
}

export function reduceToolEvent(state: ToolState, event: ToolEvent, context: ToolContext): ToolTransition {
  switch (event.type) {
    case 'press': {
      const drag = getToolBehavior(context).startDrag(context, event.point, state.tape);
      return drag ? { state: { phase: 'armed', tape: state.tape, drag }, effects: [] } : finishGesture(state);
    }
    case 'tap':
      return finishGesture(state, getToolBehavior(context).handleTap(context, event.point, state.tape));
    case 'move':
      return moveDrag(state, context, { point: event.point, isSnapping: event.isSnapping });
    case 'refresh': {
      const tape = context.tool.name === 'measure' ? state.tape : null;
      const current = tape === state.tape ? state : { ...state, tape };
      return current.phase === 'dragging'
        ? moveDrag(current, context, current.pointer)
        : { state: current, effects: [] };
    }
    case 'release':
      // The last move decides, since a finger shifts as it lifts. The frame is recomputed for the current plan.
      return finishGesture(
        state,
        state.phase === 'dragging' ? getFrame(state.drag, context, state.pointer)?.finish() : undefined,
      );
    case 'cancel':
      return finishGesture(state);
  }
}

/** The tape to draw: the one being dragged, or else the last measurement. */
export function getVisibleTape(state: ToolState): Tape | null {
  return (state.phase === 'dragging' && state.frame.tape) || state.tape;
}
