import type { ReactElement } from 'react';

import { DimensionLine, Handle, type Viewport } from '@/components/editor/viewport';
import { getDistance } from '@/domain/geometry';
import { getVisibleTape } from '@/domain/tools';
import { formatLength } from '@/domain/units';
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

  const { start, end } = tape;
  if (!end) return <Handle viewport={viewport} point={start} variant="active" />;
  return (
    <>
      <DimensionLine
        testID="tape"
        viewport={viewport}
        start={start}
        end={end}
        text={formatLength(getDistance(start, end), units)}
      />
      <Handle viewport={viewport} point={start} />
      <Handle viewport={viewport} point={end} />
    </>
  );
}
