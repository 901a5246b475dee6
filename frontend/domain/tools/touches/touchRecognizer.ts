// Every function here is a worklet, so it may call only worklets that are defined above it.
import type { Point } from '@/domain/geometry/types';

export const DRAG_THRESHOLD_PX = 8;
/** Two fingers never land together: the first may travel this far and still be part of a pinch. */
const PINCH_GRACE_PX = 24;
/** A second finger that travels this far is pinching, not held. */
const HELD_FINGER_TOLERANCE_PX = 32;

export interface Touch extends Point {
  readonly id: number;
}

/** What a one-finger drag does. The tool decides it after the finger is down. */
export type PressIntent = 'undecided' | 'pan' | 'edit';

interface DraggingState {
  phase: 'dragging';
  origin: Touch;
  maxTravelPx: number;
  /** Where the second finger landed. */
  heldOrigin: Touch | null;
}

export type TouchState =
  | { phase: 'idle' }
  | { phase: 'pressed'; origin: Touch; isTap: boolean }
  | DraggingState
  | { phase: 'navigating'; touches: Touch[] }
  /** The drag has ended and other fingers are still down. */
  | { phase: 'finished' };

/** The part of a gesture that a tool handles. Points are screen points. */
export type PointerAction =
  | { type: 'press'; point: Point }
  | { type: 'tap'; point: Point }
  | { type: 'move'; point: Point; isSnapping: boolean }
  | { type: 'release' }
  | { type: 'cancel' };

/** A pan by `delta`, then a zoom by `zoomFactor` about `focus`. */
export interface NavigationStep {
  delta: Point;
  zoomFactor: number;
  focus: Point;
}

export interface TouchTransition {
  state: TouchState;
  action?: PointerAction;
  navigation?: NavigationStep;
}

function getTravelPx(from: Point, to: Point): number {
  'worklet';
  return Math.hypot(to.x - from.x, to.y - from.y);
}

function findTouch(touches: Touch[], id: number | undefined): Touch | undefined {
  'worklet';
  return touches.find((touch) => touch.id === id);
}

function getCentroid(touches: Touch[]): Point {
  'worklet';
  const last = touches[touches.length - 1];
  return { x: (touches[0].x + last.x) / 2, y: (touches[0].y + last.y) / 2 };
}

function reduceNavigating(previousTouches: Touch[], touches: Touch[]): TouchTransition {
  'worklet';
  const state: TouchState = { phase: 'navigating', touches };
  const before = previousTouches.filter((touch) => findTouch(touches, touch.id)).slice(0, 2);
  if (before.length === 0 || touches.length !== previousTouches.length) return { state };

  const after = before.map((touch) => findTouch(touches, touch.id) ?? touch);
  const previousFocus = getCentroid(before);
  const focus = getCentroid(after);
  const previousSpanPx = getTravelPx(before[0], before[before.length - 1]);
  const spanPx = getTravelPx(after[0], after[after.length - 1]);
  return {
    state,
    navigation: {
      delta: { x: focus.x - previousFocus.x, y: focus.y - previousFocus.y },
      zoomFactor: previousSpanPx > 0 && spanPx > 0 ? spanPx / previousSpanPx : 1,
      focus,
    },
  };
}

function reduceDragging(state: DraggingState, touches: Touch[]): TouchTransition {
  'worklet';
  const primary = findTouch(touches, state.origin.id);
  if (!primary) return { state: { phase: 'finished' }, action: { type: 'release' } };

  const held = touches.find((touch) => touch.id !== primary.id) ?? null;
  const heldOrigin = held && state.heldOrigin?.id === held.id ? state.heldOrigin : held;
  const isPinch =
    held !== null &&
    heldOrigin !== null &&
    (state.maxTravelPx < PINCH_GRACE_PX || getTravelPx(heldOrigin, held) > HELD_FINGER_TOLERANCE_PX);
  if (isPinch) return { state: { phase: 'navigating', touches }, action: { type: 'cancel' } };

  const maxTravelPx = Math.max(state.maxTravelPx, getTravelPx(state.origin, primary));
  return {
    state: { phase: 'dragging', origin: state.origin, maxTravelPx, heldOrigin },
    action: { type: 'move', point: { x: primary.x, y: primary.y }, isSnapping: held === null },
  };
}

function reducePressed(
  origin: Touch,
  wasTap: boolean,
  touches: Touch[],
  intent: PressIntent,
): TouchTransition {
  'worklet';
  if (touches.length === 0) {
    const point = { x: origin.x, y: origin.y };
    return { state: { phase: 'idle' }, action: wasTap ? { type: 'tap', point } : { type: 'release' } };
  }
  if (touches.length > 1) return { state: { phase: 'navigating', touches }, action: { type: 'cancel' } };

  const isTap = wasTap && getTravelPx(origin, touches[0]) < DRAG_THRESHOLD_PX;
  if (isTap) return { state: { phase: 'pressed', origin, isTap } };
  if (intent === 'undecided') {
    // The JavaScript thread is busy. A tool that does not take the drag ignores these moves.
    const point = { x: touches[0].x, y: touches[0].y };
    return { state: { phase: 'pressed', origin, isTap }, action: { type: 'move', point, isSnapping: true } };
  }
  if (intent === 'pan') return reduceNavigating([origin], touches);
  return reduceDragging({ phase: 'dragging', origin, maxTravelPx: 0, heldOrigin: null }, touches);
}

/** Advances the gesture. `touches` holds every finger that is down after the event. */
export function reduceTouches(state: TouchState, touches: Touch[], intent: PressIntent): TouchTransition {
  'worklet';
  if (state.phase === 'pressed') return reducePressed(state.origin, state.isTap, touches, intent);
  if (touches.length === 0) {
    return { state: { phase: 'idle' }, action: state.phase === 'dragging' ? { type: 'release' } : undefined };
  }
  if (state.phase === 'dragging') return reduceDragging(state, touches);
  if (state.phase === 'navigating') return reduceNavigating(state.touches, touches);
  if (state.phase === 'finished') return { state };
  if (touches.length > 1) return { state: { phase: 'navigating', touches } };

  const origin = touches[0];
  return {
    state: { phase: 'pressed', origin, isTap: true },
    action: { type: 'press', point: { x: origin.x, y: origin.y } },
  };
}
