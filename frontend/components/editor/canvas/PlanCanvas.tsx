import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Handle, PlanView, ScaleBar, useViewport, type PlanViewHandle } from '@/components/editor/viewport';
import { spacing, useTheme } from '@/components/ui';
import { getContentBounds, type ViewInsets } from '@/domain/drawing';
import type { Point } from '@/domain/geometry';
import type { TracingLayer } from '@/domain/photo';
import type { Selection, Tool } from '@/domain/tools';
import type { CanvasCallbacks } from '@/hooks/canvas/types';
import { useAutomaticFraming } from '@/hooks/canvas/useAutomaticFraming';
import { useCanvasGesture } from '@/hooks/canvas/useCanvasGesture';
import { useHiddenIds, useToolController, useToolState } from '@/hooks/canvas/useToolController';
import type { ProductIndex } from '@/types/catalog';
import type { Plan, Units } from '@/types/plan';

import { DragOverlay } from './DragOverlay';
import { TapeOverlay } from './TapeOverlay';

/** The row above `insets.bottom` that holds the scale bar and the view buttons. A fitted plan stays clear of it. */
const VIEW_CONTROLS_HEIGHT = 52;

export interface PlanCanvasHandle {
  fitToScreen(): void;
  /** The plan point in the middle of the area that the plan is fitted to. */
  getViewCenter(): Point;
}

export interface PlanCanvasProps extends CanvasCallbacks {
  plan: Plan;
  products: ProductIndex;
  units: Units;
  tool: Tool;
  selection: Selection | null;
  /** Where the finger was, while the user chooses among the things under it. */
  markedPoint?: Point;
  highlightedIds?: readonly string[];
  /** Allows only pan, zoom, select and measure. */
  isReadOnly: boolean;
  insets: ViewInsets;
  tracing?: TracingLayer | null;
  ref?: Ref<PlanCanvasHandle>;
}

/** The plan under the user's fingers: its drawing, the gestures and the feedback of the active tool. */
export function PlanCanvas({ ref, ...props }: PlanCanvasProps): ReactElement {
  const { plan, products, units, selection, markedPoint, highlightedIds, isReadOnly, insets } = props;
  const { colors } = useTheme();
  const viewport = useViewport();
  const planViewRef = useRef<PlanViewHandle>(null);
  const hasFittedRef = useRef(false);
  const controller = useToolController(viewport, {
    ...props,
    findLabelAt: (screenPoint) => planViewRef.current?.findLabelAt(screenPoint) ?? null,
  });
  const gesture = useCanvasGesture(viewport, controller);
  const hiddenIds = useHiddenIds(controller);
  const isDragging = useToolState(controller, ({ phase }) => phase === 'dragging');
  useAutomaticFraming(viewport, { plan, selection, markedPoint, highlightedIds, insets, isDragging });

  const fitInsets = { ...insets, bottom: insets.bottom + VIEW_CONTROLS_HEIGHT };
  const fitPlan = (isAnimated: boolean) =>
    viewport.fitBounds(getContentBounds(plan), { insets: fitInsets, isAnimated });
  useImperativeHandle(ref, () => ({
    fitToScreen: () => fitPlan(true),
    getViewCenter: () => viewport.getViewCenter(fitInsets),
  }));

  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (hasFittedRef.current) return;
    hasFittedRef.current = true;
    viewport.setSize({ width: layout.width, height: layout.height });
    fitPlan(false);
  };

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="plan-canvas"
        collapsable={false}
        onLayout={handleLayout}
        style={[styles.canvas, { backgroundColor: colors.canvas }]}
      >
        <View style={styles.content}>
          <PlanView
            ref={planViewRef}
            plan={plan}
            products={products}
            isReadOnly={isReadOnly}
            units={units}
            viewport={viewport}
            selection={isDragging ? null : selection}
            hiddenIds={hiddenIds}
            highlightedIds={highlightedIds}
            tracing={props.tracing}
          />
          {markedPoint && <Handle viewport={viewport} point={markedPoint} variant="marker" />}
          {!selection && !markedPoint && (
            <ScaleBar viewport={viewport} units={units} bottom={insets.bottom + spacing.md} />
          )}
          <TapeOverlay controller={controller} viewport={viewport} units={units} />
          <DragOverlay
            controller={controller}
            viewport={viewport}
            plan={plan}
            products={products}
            units={units}
            insets={insets}
            hiddenIds={hiddenIds}
            tracing={props.tracing}
          />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden' },
  // A child that unmounts under the finger would take the touch with it.
  content: { flex: 1, pointerEvents: 'none' },
});
