import type { ReactElement } from 'react';

import { DimensionLine, Handle, type Viewport } from '@/components/editor/viewport';
import { getTapePill, getVisibleTape } from '@/domain/tools';
import type { ToolController } from '@/hooks/canvas/ToolController';
import { useToolState } from '@/hooks/canvas/useToolController';
import type { Units } from '@/types/plan';

interface TapeOverlayProps {
  controller: ToolController;
  viewport: Viewport;
  units: Units;
}

export function TapeOverlay({ controller, viewport, units }: TapeOverlayProps): ReactElement | null {
  const tape = useToolState(controller, getVisibleTape);
  if (!tape) return null;

  const pill = getTapePill(tape, units, controller.getView().transform);
  if (!pill) return <Handle viewport={viewport} point={tape.start} variant="active" />;
  return (
    <>
      <DimensionLine testID="tape" viewport={viewport} {...pill.options} />
      <Handle viewport={viewport} point={pill.options.start} />
      <Handle viewport={viewport} point={pill.options.end} />
    </>
  );
}
