import type { SharedValue } from 'react-native-reanimated';

import type { ViewInsets, ViewSize, ViewTransform } from '@/domain/drawing';
import type { Bounds, Point } from '@/domain/geometry';
import type { EditResult } from '@/domain/plan/types';
import type { LengthTarget, Selection } from '@/domain/tools';

/** The part of the editor's viewport that gestures use. The first four functions are worklets. */
export interface GestureViewport {
  offsetX: SharedValue<number>;
  offsetY: SharedValue<number>;
  size: SharedValue<ViewSize>;
  getTransform(): ViewTransform;
  panBy(deltaX: number, deltaY: number): void;
  zoomBy(factor: number, screenFocus: Point): void;
  stopAnimation(): void;
  fitBounds(bounds: Bounds | null, options: { insets: ViewInsets; isAnimated?: boolean }): void;
  revealBounds(bounds: Bounds, options: { insets: ViewInsets; planBounds?: Bounds | null }): void;
}

export interface CanvasCallbacks {
  /**
   * Called once per gesture, also for a refused edit and for one that stopped at a limit. Returns
   * whether the store accepted the edit.
   */
  onEdit(result: EditResult): boolean;
  onSelect(selection: Selection | null): void;
  onAmbiguousTap(candidates: Selection[], point: Point): void;
  onLengthPress(target: LengthTarget): void;
  onWallDrawn(wall: { wallId: string; end: Point }): void;
  /** Reports a tool's drag, never a pan. */
  onDragStateChange?(isDragging: boolean): void;
}
