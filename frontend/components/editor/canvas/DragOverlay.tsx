import type { ReactElement } from 'react';

import { DimensionLine, Handle, ShapeOverlay, type Viewport } from '@/components/editor/viewport';
import { getContentArea, toScreenPoint, type ViewInsets } from '@/domain/drawing';
import { getDistance, getMidpoint } from '@/domain/geometry';
import { drawDragPreview, drawTape, getLoupeCenter, LOUPE_RADIUS_PX, type Dimension } from '@/domain/tools';
import { formatAngle, formatLength } from '@/domain/units';
import type { ToolController } from '@/hooks/canvas/ToolController';
import { useToolState } from '@/hooks/canvas/useToolController';
import type { Plan, Units } from '@/types/plan';

import { DragHint, HINT_AREA_HEIGHT } from './DragHint';
import { Loupe } from './Loupe';
import { SnapCaption } from './SnapCaption';

/** Without a loupe the caption stands this far above the finger. */
const CAPTION_RISE_PX = 72;

interface DragOverlayProps {
  controller: ToolController;
  viewport: Viewport;
  plan: Plan;
  units: Units;
  insets: ViewInsets;
  hiddenIds: readonly string[];
}

function formatDimension({ start, end, angleDeg }: Dimension, units: Units): string {
  const length = formatLength(getDistance(start, end), units);
  return angleDeg === undefined ? length : `${length} · ${formatAngle(angleDeg)}`;
}

/** The only component that renders on every frame of a drag. */
export function DragOverlay(props: DragOverlayProps): ReactElement | null {
  const { controller, viewport, plan, units, insets, hiddenIds } = props;
  const drag = useToolState(controller, (state) => (state.phase === 'dragging' ? state : null));
  if (!drag) return null;

  const { preview, tape } = drag.frame;
  const { dimensions, focus, snap, hasLoupe } = preview;
  const transform = viewport.getTransform();
  const shapes = drawDragPreview(preview, transform.scale);
  const finger = toScreenPoint(transform, drag.pointer.point);
  const labelledSegments = tape?.end ? [{ start: tape.start, end: tape.end }] : dimensions;
  const loupeCenter = getLoupeCenter(
    finger,
    labelledSegments.map(({ start, end }) => toScreenPoint(transform, getMidpoint(start, end))),
    getContentArea(viewport.size.get(), { ...insets, top: insets.top + HINT_AREA_HEIGHT }, 0),
  );
  const captionCenter = hasLoupe
    ? { x: loupeCenter.x, y: loupeCenter.y + LOUPE_RADIUS_PX }
    : { x: finger.x, y: finger.y - CAPTION_RISE_PX };

  return (
    <>
      <ShapeOverlay viewport={viewport} shapes={shapes} />
      {snap?.guides.map(({ source }, index) => (
        <Handle key={index} viewport={viewport} point={source} variant="snap" />
      ))}
      <Handle viewport={viewport} point={focus} variant="active" />
      {snap && ['end', 'corner', 'midpoint', 'wall'].includes(snap.kind) && (
        <Handle viewport={viewport} point={focus} variant="snap" />
      )}
      {dimensions.map((dimension, index) => (
        <DimensionLine
          key={index}
          testID="live-length"
          viewport={viewport}
          start={dimension.start}
          end={dimension.end}
          side={dimension.side}
          clearanceCm={dimension.clearanceCm}
          text={formatDimension(dimension, units)}
        />
      ))}
      {hasLoupe && (
        <Loupe
          center={loupeCenter}
          focus={focus}
          viewScale={transform.scale}
          plan={plan}
          hiddenIds={hiddenIds}
          previewShapes={tape ? [...shapes, ...drawTape(tape)] : shapes}
        />
      )}
      {snap && (hasLoupe || snap.kind !== 'grid') && <SnapCaption kind={snap.kind} center={captionCenter} />}
      <DragHint top={insets.top} isSnapping={drag.pointer.isSnapping} limitReason={preview.limitReason} />
    </>
  );
}
