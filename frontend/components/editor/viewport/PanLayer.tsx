import type { ReactElement, ReactNode } from 'react';
import { PixelRatio } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { layerStyles } from './layerStyles';
import type { Viewport } from './useViewport';

const PIXEL_RATIO = PixelRatio.get();

/** Text that is translated by a fraction of a pixel is blurred. */
export function roundToPixel(value: number): number {
  'worklet';
  return Math.round(value * PIXEL_RATIO) / PIXEL_RATIO;
}

/** Keeps its top left corner on the plan origin. Children depend only on the scale, so a pan updates one view. */
export function PanLayer({ viewport, children }: { viewport: Viewport; children: ReactNode }): ReactElement {
  const { offsetX, offsetY } = viewport;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: roundToPixel(offsetX.get()) }, { translateY: roundToPixel(offsetY.get()) }],
  }));
  return <Animated.View style={[layerStyles.layer, animatedStyle]}>{children}</Animated.View>;
}
