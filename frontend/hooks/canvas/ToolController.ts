import { scheduleOnUI } from 'react-native-worklets';

import {
  DEFAULT_SCALE,
  getContentArea,
  getVisibleBounds,
  toPlanPoint,
  toScreenPoint,
  type ViewInsets,
  type ViewSize,
  type ViewTransform,
} from '@/domain/drawing';
import type { Point } from '@/domain/geometry';
import {
  getEdgeScrollVelocity,
  INITIAL_TOOL_STATE,
  reduceToolEvent,
  type LengthTarget,
  type PointerAction,
  type ToolContext,
  type ToolEvent,
  type ToolState,
} from '@/domain/tools';
import type { Haptics } from '@/services/types';

import { runToolEffect } from './runToolEffect';
import type { CanvasCallbacks, GestureViewport } from './types';

/** After a stall, the canvas scrolls by no more than this frame time allows. */
const MAX_FRAME_MS = 50;

export interface ToolInputs
  extends CanvasCallbacks, Omit<ToolContext, 'scale' | 'visibleBounds' | 'findLabelAt'> {
  insets: ViewInsets;
  findLabelAt(screenPoint: Point): LengthTarget | null;
}

export interface ViewSnapshot {
  transform: ViewTransform;
  size: ViewSize;
}

const INITIAL_VIEW: ViewSnapshot = {
  transform: { scale: DEFAULT_SCALE, offsetX: 0, offsetY: 0 },
  size: { width: 0, height: 0 },
};

type MoveAction = Extract<PointerAction, { type: 'move' }>;

/**
 * Runs the tool state machine outside React, so that a drag re-renders only its subscribers. Moves are
 * handled once per animation frame, however often the touchscreen reports them.
 */
export class ToolController {
  private state = INITIAL_TOOL_STATE;
  private view: ViewSnapshot = INITIAL_VIEW;
  private readonly listeners = new Set<() => void>();
  private pressPoint: Point = { x: 0, y: 0 };
  private pendingMove: MoveAction | null = null;
  private frameRequestId: number | null = null;
  private lastScrollTimeMs: number | null = null;

  constructor(
    private inputs: ToolInputs,
    private readonly viewport: GestureViewport,
    private readonly haptics: Haptics,
  ) {}

  readonly getState = (): ToolState => this.state;

  /** The viewport at the last event. A component may not read shared values while it renders. */
  readonly getView = (): ViewSnapshot => this.view;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  setInputs(inputs: ToolInputs): void {
    const { plan, tool, isReadOnly } = this.inputs;
    this.inputs = inputs;
    if (inputs.plan !== plan || inputs.tool.name !== tool.name || inputs.isReadOnly !== isReadOnly) {
      this.dispatchEvent({ type: 'refresh' });
    }
  }

  /** `action` is in screen coordinates. */
  handleAction(action: PointerAction): void {
    if (action.type === 'move') return this.requestMove(action);
    if (action.type === 'press') this.pressPoint = action.point;
    if (action.type === 'release' && this.pendingMove) this.dispatchEvent(this.pendingMove);
    this.cancelPendingMove();
    this.dispatchEvent(action);
  }

  cancelPendingMove(): void {
    if (this.frameRequestId !== null) cancelAnimationFrame(this.frameRequestId);
    this.frameRequestId = null;
    this.pendingMove = null;
    this.lastScrollTimeMs = null;
  }

  private requestMove(move: MoveAction): void {
    this.pendingMove = move;
    this.frameRequestId ??= requestAnimationFrame((timeMs) => this.handleFrame(timeMs));
  }

  private handleFrame(timeMs: number): void {
    const move = this.pendingMove;
    this.frameRequestId = null;
    this.pendingMove = null;
    if (!move) return;
    this.dispatchEvent(move);
    if (this.state.phase === 'dragging') this.scrollAtEdge(move, timeMs);
  }

  /** While the canvas scrolls, the same screen point is a new plan point on every frame. */
  private scrollAtEdge(move: MoveAction, timeMs: number): void {
    const visibleArea = getContentArea(this.view.size, this.inputs.insets, 0);
    const velocity = getEdgeScrollVelocity(move.point, this.pressPoint, visibleArea);
    const elapsedSeconds = Math.min(timeMs - (this.lastScrollTimeMs ?? timeMs), MAX_FRAME_MS) / 1000;
    const isScrolling = velocity.x !== 0 || velocity.y !== 0;
    this.lastScrollTimeMs = isScrolling ? timeMs : null;
    if (!isScrolling) return;
    scheduleOnUI(this.viewport.panBy, velocity.x * elapsedSeconds, velocity.y * elapsedSeconds);
    this.requestMove(move);
  }

  private dispatchEvent(screenEvent: ToolEvent): void {
    const { inputs, state: previousState } = this;
    this.view = { transform: this.viewport.getTransform(), size: this.viewport.size.get() };
    const { transform, size } = this.view;
    const event =
      'point' in screenEvent
        ? { ...screenEvent, point: toPlanPoint(transform, screenEvent.point) }
        : screenEvent;
    const { state, effects } = reduceToolEvent(previousState, event, {
      ...inputs,
      scale: transform.scale,
      visibleBounds: getVisibleBounds(transform, size),
      findLabelAt: (point) => inputs.findLabelAt(toScreenPoint(transform, point)),
    });

    this.state = state;
    const isDragging = state.phase === 'dragging';
    if (isDragging !== (previousState.phase === 'dragging')) inputs.onDragStateChange?.(isDragging);
    effects.forEach((effect) => runToolEffect(effect, inputs, this.haptics));
    this.listeners.forEach((listener) => listener());
  }
}
