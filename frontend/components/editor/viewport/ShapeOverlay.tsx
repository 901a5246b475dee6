import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import type { Shape } from '@/domain/drawing';

import { layerStyles } from './layerStyles';
import type { Viewport } from './useViewport';
import { ViewportShapes } from './ViewportShapes';

export interface ShapeOverlayProps {
  shapes: readonly Shape[];
  viewport: Viewport;
}

/** Shapes on a surface of their own, so that changing them does not repaint the plan below. */
export function ShapeOverlay({ shapes, viewport }: ShapeOverlayProps): ReactElement {
  return (
    <View style={layerStyles.layer}>
      <Svg width="100%" height="100%">
        <ViewportShapes shapes={shapes} viewport={viewport} />
      </Svg>
    </View>
  );
}
