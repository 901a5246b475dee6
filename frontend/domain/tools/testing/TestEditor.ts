import { scaleVector, type Point } from '@/domain/geometry';
import { EMPTY_PRODUCT_INDEX } from '@/domain/items';
import { EMPTY_PLAN } from '@/domain/plan';
import type { EditResult } from '@/domain/plan/types';

import { getVisibleTape, INITIAL_TOOL_STATE, reduceToolEvent, type ToolEvent } from '../toolMachine';
import { reduceTouches, type NavigationStep, type Touch, type TouchState } from '../touches/touchRecognizer';
import type { DragPreview, Tape, ToolContext, ToolEffect } from '../types';

/**
 * Plays gestures through the touch recognizer and the tool machine, and applies their effects as the
 * editor screen does. Coordinates are plan centimetres; at the default scale 1 point is 2 cm.
 */
export class TestEditor {
  context: ToolContext;
  isAcceptingEdits = true;
  readonly effects: ToolEffect[] = [];
  readonly navigationSteps: NavigationStep[] = [];
  private toolState = INITIAL_TOOL_STATE;
  private touchState: TouchState = { phase: 'idle' };
  private readonly fingers = new Map<number, Point>();

  constructor(context: Partial<ToolContext> = {}) {
    this.context = {
      plan: EMPTY_PLAN,
      products: EMPTY_PRODUCT_INDEX,
      units: 'metric',
      tool: { name: 'select' },
      selection: null,
      isReadOnly: false,
      scale: 0.5,
      visibleBounds: { minX: -200, minY: -600, maxX: 580, maxY: 1088 },
      findLabelAt: () => null,
      ...context,
    };
  }

  get preview(): DragPreview | null {
    return this.toolState.phase === 'dragging' ? this.toolState.frame.preview : null;
  }

  get tape(): Tape | null {
    return getVisibleTape(this.toolState);
  }

  get edits(): EditResult[] {
    return this.effects.flatMap((effect) => (effect.type === 'edit' ? [effect.result] : []));
  }

  getEffects(type: ToolEffect['type']): ToolEffect[] {
    return this.effects.filter((effect) => effect.type === type);
  }

  updateContext(changes: Partial<ToolContext>): this {
    this.context = { ...this.context, ...changes };
    return this.dispatchEvent({ type: 'refresh' });
  }

  press(x: number, y: number, fingerId = 0): this {
    return this.moveTo(x, y, fingerId);
  }

  moveTo(x: number, y: number, fingerId = 0): this {
    this.fingers.set(fingerId, scaleVector({ x, y }, this.context.scale));
    return this.dispatchTouches();
  }

  release(fingerId = 0): this {
    this.fingers.delete(fingerId);
    return this.dispatchTouches();
  }

  cancel(): this {
    this.fingers.clear();
    this.touchState = { phase: 'idle' };
    return this.dispatchEvent({ type: 'cancel' });
  }

  tap(x: number, y: number): this {
    return this.press(x, y).release();
  }

  drag([fromX, fromY]: [number, number], [toX, toY]: [number, number]): this {
    return this.press(fromX, fromY).moveTo(toX, toY).release();
  }

  private dispatchTouches(): this {
    const touches: Touch[] = [...this.fingers].map(([id, point]) => ({ id, ...point }));
    const intent = this.toolState.phase === 'armed' ? 'edit' : 'pan';
    const { state, action, navigation } = reduceTouches(this.touchState, touches, intent);
    this.touchState = state;
    if (navigation) this.navigationSteps.push(navigation);
    if (!action) return this;
    return this.dispatchEvent(
      'point' in action ? { ...action, point: scaleVector(action.point, 1 / this.context.scale) } : action,
    );
  }

  private dispatchEvent(event: ToolEvent): this {
    const { state, effects } = reduceToolEvent(this.toolState, event, this.context);
    this.toolState = state;
    effects.forEach((effect) => this.applyEffect(effect));
    return this;
  }

  private applyEffect(effect: ToolEffect): void {
    this.effects.push(effect);
    if (effect.type === 'select') this.context = { ...this.context, selection: effect.selection };
    if (effect.type !== 'edit' || effect.result.status !== 'applied' || !this.isAcceptingEdits) return;
    this.context = { ...this.context, plan: effect.result.plan };
    effect.acceptedEffects.forEach((accepted) => this.applyEffect(accepted));
  }
}
