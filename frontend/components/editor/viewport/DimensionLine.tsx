import type { ReactElement } from 'react';

import { createPillDimension, type DimensionOptions } from '@/domain/drawing';

import { PanLayer } from './PanLayer';
import { PillDimension } from './PillDimension';
import type { Viewport } from './useViewport';

export interface DimensionLineProps extends DimensionOptions {
  viewport: Viewport;
  testID?: string;
}

/** An accent line with an upright pill between two plan points, as a layer of its own. */
export function DimensionLine({ viewport, testID, ...options }: DimensionLineProps): ReactElement {
  return (
    <PanLayer viewport={viewport}>
      <PillDimension dimension={createPillDimension(options)} scale={viewport.scale} testID={testID} />
    </PanLayer>
  );
}
