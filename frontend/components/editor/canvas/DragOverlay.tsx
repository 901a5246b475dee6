import { useState, type ReactElement } from 'react';

import { DimensionLine, Handle, ShapeOverlay, type Viewport } from '@/components/editor/viewport';
import { getContentArea, toScreenPoint, type ViewInsets } from '@/domain/drawing';
import type { TracingLayer } from '@/domain/photo';
import {
  drawDragPreview,
  drawTape,
  getLoupePosition,
  getTapePill,
  layoutLivePills,
  LOUPE_RADIUS_PX,
  type SnapKind,
} from '@/domain/tools';
import type { ToolController } from '@/hooks/canvas/ToolController';
import { useToolState } from '@/hooks/canvas/useToolController';
import type { ProductIndex } from '@/types/catalog';
import type { Plan, Units } from '@/types/plan';

import { DragHint, HINT_AREA_HEIGHT } from './DragHint';
import { ItemDragOverlay } from './ItemDragOverlay';
import { Loupe } from './Loupe';
import { SnapCaption } from './SnapCaption';

/** Snaps that land on a wall, and are marked with a dot. */
const MARKED_SNAP_KINDS: SnapKind[] = ['end', 'corner', 'midpoint', 'wall'];

interface DragOverlayProps {
  controller: ToolController;
  viewport: Viewport;
  plan: Plan;
  products: ProductIndex;
  units: Units;
  insets: ViewInsets;
  hiddenIds: readonly string[];
  tracing?: TracingLayer | null;
}

/** The feedback of a drag. It renders on every frame, so that the plan under it does not have to. */
export function DragOverlay(props: DragOverlayProps): ReactElement | null {
  const { controller, viewport, plan, products, units, insets, hiddenIds } = props;
  const drag = useToolState(controller, (state) => (state.phase === 'dragging' ? state : null));
  const [loupeIndex, setLoupeIndex] = useState(0);
  if (!drag) return null;

  const { preview, tape } = drag.frame;
  if (preview.itemPreview) {
    return <ItemDragOverlay {...props} preview={preview.itemPreview} isSnapping={drag.pointer.isSnapping} />;
  }

  const { focus, snap, hasLoupe, needsWall, limitReason } = preview;
  const { transform, size } = controller.getView();
  const shapes = drawDragPreview(preview, transform.scale, products);
  const pills = layoutLivePills(preview.dimensions, units, transform, size.width);
  const tapePill = tape && getTapePill(tape, units, transform);
  const loupe = getLoupePosition(
    toScreenPoint(transform, drag.pointer.point),
    (tapePill ? [tapePill] : pills).map(({ screenBounds }) => screenBounds),
    getContentArea(size, { ...insets, top: insets.top + HINT_AREA_HEIGHT }, 0),
    loupeIndex,
  );
  if (loupe.index !== loupeIndex) setLoupeIndex(loupe.index);

  return (
    <>
      <ShapeOverlay viewport={viewport} shapes={shapes} />
      {snap?.guides.map(({ source }, index) => (
        <Handle key={index} viewport={viewport} point={source} variant="snap" />
      ))}
      <Handle viewport={viewport} point={focus} variant="active" />
      {snap && MARKED_SNAP_KINDS.includes(snap.kind) && (
        <Handle viewport={viewport} point={focus} variant="snap" />
      )}
      {pills.map(({ options }, index) => (
        <DimensionLine key={index} testID="live-length" viewport={viewport} {...options} />
      ))}
      {hasLoupe && (
        <Loupe
          center={loupe.center}
          focus={focus}
          viewScale={transform.scale}
          plan={plan}
          products={products}
          hiddenIds={hiddenIds}
          tracing={props.tracing}
          previewShapes={tape ? [...shapes, ...drawTape(tape)] : shapes}
        />
      )}
      {snap && (hasLoupe || snap.kind !== 'grid') && (
        <SnapCaption kind={snap.kind} center={{ x: loupe.center.x, y: loupe.center.y + LOUPE_RADIUS_PX }} />
      )}
      <DragHint
        top={insets.top}
        units={units}
        isSnapping={drag.pointer.isSnapping}
        needsWall={needsWall}
        limitReason={limitReason}
      />
    </>
  );
}
