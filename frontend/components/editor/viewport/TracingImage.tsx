import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { FrameContent, FramedPhoto, frameStyles, getFrameTransform } from '@/components/photo/FramedPhoto';
import { useTheme } from '@/components/ui';
import type { ViewTransform } from '@/domain/drawing';
import type { PhotoLayout, TracingLayer } from '@/domain/photo';

import type { Viewport } from './useViewport';

function getTracingLayout(
  { widthCm, heightCm }: TracingLayer,
  { scale, offsetX, offsetY }: ViewTransform,
): PhotoLayout {
  'worklet';
  return { left: offsetX, top: offsetY, width: widthCm * scale, height: heightCm * scale };
}

/** Faint enough for the dimension lines on it to stay legible, which in the dark theme are light on its paper. */
function useTracingOpacity(): number {
  return useTheme().isDark ? 0.28 : 0.4;
}

/** The photo that a plan was traced from. It follows the viewport. */
export function TracingImage({
  tracing,
  viewport,
}: {
  tracing: TracingLayer;
  viewport: Viewport;
}): ReactElement {
  const opacity = useTracingOpacity();
  const { scale, offsetX, offsetY } = viewport;
  const animatedStyle = useAnimatedStyle(() =>
    getFrameTransform(
      getTracingLayout(tracing, { scale: scale.get(), offsetX: offsetX.get(), offsetY: offsetY.get() }),
    ),
  );
  return (
    <Animated.View testID="tracing-image" style={[frameStyles.frame, animatedStyle]}>
      <FrameContent uri={tracing.uri} opacity={opacity} />
    </Animated.View>
  );
}

export function StaticTracingImage({
  tracing,
  transform,
}: {
  tracing: TracingLayer;
  transform: ViewTransform;
}): ReactElement {
  const opacity = useTracingOpacity();
  return <FramedPhoto uri={tracing.uri} layout={getTracingLayout(tracing, transform)} opacity={opacity} />;
}
