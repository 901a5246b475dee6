import type { ReactElement } from 'react';

import { ItemHandle, LabelLayer, ShapeOverlay, type Viewport } from '@/components/editor/viewport';
import { getClearanceLabels, type ViewInsets } from '@/domain/drawing';
import { drawItemDrag, type ItemPreview } from '@/domain/tools';
import { formatAngle } from '@/domain/units';
import type { ProductIndex } from '@/types/catalog';
import type { Plan, Units } from '@/types/plan';

import { DragHint } from './DragHint';

interface ItemDragOverlayProps {
  preview: ItemPreview;
  isSnapping: boolean;
  viewport: Viewport;
  plan: Plan;
  products: ProductIndex;
  units: Units;
  insets: ViewInsets;
}

/** One frame of an item's drag: its clearances while it moves, and its angle while it turns. */
export function ItemDragOverlay(props: ItemDragOverlayProps): ReactElement {
  const { preview, isSnapping, viewport, plan, products, units, insets } = props;
  const [item] = preview.items;
  return (
    <>
      <ShapeOverlay viewport={viewport} shapes={drawItemDrag(preview, products)} />
      {preview.isRotating ? (
        <ItemHandle viewport={viewport} item={item} />
      ) : (
        <LabelLayer viewport={viewport} labels={getClearanceLabels(plan, item, units)} />
      )}
      <DragHint
        top={insets.top}
        units={units}
        isSnapping={isSnapping}
        valueText={preview.isRotating ? formatAngle(item.rotationDeg) : undefined}
        warningText={preview.warningText}
      />
    </>
  );
}
