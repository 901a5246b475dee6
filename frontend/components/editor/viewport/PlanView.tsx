import { memo, useImperativeHandle, useMemo, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { useTheme } from '@/components/ui';
import {
  drawHighlights,
  drawItemWarnings,
  drawPlan,
  drawSelection,
  findLabelAt,
  findSelectedItem,
  getSelectionHandles,
  getSelectionIds,
  getTextureBounds,
  layoutLabels,
  needsDetailRegion,
} from '@/domain/drawing';
import { LAYERS } from '@/domain/drawing/shape';
import type { Point } from '@/domain/geometry';
import { EMPTY_PRODUCT_INDEX } from '@/domain/items';
import type { TracingLayer } from '@/domain/photo';
import type { LengthTarget, Selection } from '@/domain/tools/types';
import type { ProductIndex } from '@/types/catalog';
import type { Plan, Units } from '@/types/plan';

import { DimensionPaths } from './DimensionPaths';
import { Grid } from './Grid';
import { Handle } from './Handle';
import { ItemHandle } from './ItemHandle';
import { LabelLayer } from './LabelLayer';
import { layerStyles } from './layerStyles';
import { TracingImage } from './TracingImage';
import { useDetailRegion } from './useDetailRegion';
import type { Viewport } from './useViewport';
import { ViewportShapes } from './ViewportShapes';

export interface PlanViewHandle {
  /** The length label under `screenPoint`, among those shown at the current zoom. */
  findLabelAt(screenPoint: Point): LengthTarget | null;
}

export interface PlanViewProps {
  plan: Plan;
  products?: ProductIndex;
  units: Units;
  viewport: Viewport;
  selection: Selection | null;
  /** Entities that an overlay draws instead. For a room only the label is hidden. */
  hiddenIds?: readonly string[];
  highlightedIds?: readonly string[];
  /** Leaves out the selected item's rotation handle and the warnings, which call for an edit. */
  isReadOnly?: boolean;
  /** A photo that shows over the floors and under everything else. */
  tracing?: TracingLayer | null;
  ref?: Ref<PlanViewHandle>;
}

const NO_IDS: readonly string[] = [];

/** The grid, the plan, its labels and the selection. It fills its parent and takes no touches. */
export const PlanView = memo(function PlanView({
  plan,
  products = EMPTY_PRODUCT_INDEX,
  units,
  viewport,
  selection: requestedSelection,
  hiddenIds = NO_IDS,
  highlightedIds = NO_IDS,
  isReadOnly = false,
  tracing,
  ref,
}: PlanViewProps): ReactElement {
  const { colors } = useTheme();
  const region = useDetailRegion(viewport, needsDetailRegion(plan));
  const isSelectionHidden = getSelectionIds(plan, requestedSelection).some((id) => hiddenIds.includes(id));
  const selection = isSelectionHidden ? null : requestedSelection;
  const selectedItem = findSelectedItem(plan, selection);

  const planShapes = useMemo(
    () => [
      ...drawPlan(plan, { products, hiddenIds, textureBounds: getTextureBounds(plan, region) }),
      ...(isReadOnly ? [] : drawItemWarnings(plan, products, hiddenIds)),
    ],
    [plan, products, hiddenIds, region, isReadOnly],
  );
  const shapes = useMemo(
    () => [...planShapes, ...drawHighlights(plan, highlightedIds), ...drawSelection(plan, selection)],
    [planShapes, plan, highlightedIds, selection],
  );
  const hasTracing = Boolean(tracing);
  const [floorShapes, upperShapes] = useMemo(() => {
    const floorShapeCount = hasTracing ? shapes.findIndex(({ layer }) => layer > LAYERS.texture) : 0;
    return floorShapeCount > 0
      ? [shapes.slice(0, floorShapeCount), shapes.slice(floorShapeCount)]
      : [[], shapes];
  }, [shapes, hasTracing]);
  const labels = useMemo(
    () => layoutLabels(plan, { units, selection, hiddenIds, region }),
    [plan, units, selection, hiddenIds, region],
  );

  useImperativeHandle(
    ref,
    () => ({ findLabelAt: (screenPoint) => findLabelAt(labels, viewport.getTransform(), screenPoint) }),
    [labels, viewport],
  );

  return (
    <View
      testID="plan-view"
      style={[layerStyles.layer, styles.view, { backgroundColor: colors.canvas }]}
      onLayout={({ nativeEvent }) => viewport.setSize(nativeEvent.layout)}
    >
      {tracing && (
        <>
          <Svg width="100%" height="100%" style={layerStyles.layer}>
            <Grid viewport={viewport} units={units} />
            <ViewportShapes shapes={floorShapes} viewport={viewport} testID="floor-shapes" />
          </Svg>
          <TracingImage tracing={tracing} viewport={viewport} />
        </>
      )}
      <Svg width="100%" height="100%" style={layerStyles.layer}>
        {!tracing && <Grid viewport={viewport} units={units} />}
        <ViewportShapes shapes={upperShapes} viewport={viewport} />
        <DimensionPaths labels={labels} viewport={viewport} />
      </Svg>
      <LabelLayer labels={labels} viewport={viewport} />
      {getSelectionHandles(plan, selection).map(({ point }, index) => (
        <Handle key={index} viewport={viewport} point={point} testID="selection-handle" />
      ))}
      {selectedItem && !isReadOnly && <ItemHandle viewport={viewport} item={selectedItem} />}
    </View>
  );
});

const styles = StyleSheet.create({
  view: { overflow: 'hidden' },
});
