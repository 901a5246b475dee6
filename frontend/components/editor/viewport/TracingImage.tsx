import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useTheme } from '@/components/ui';
import type { ViewTransform } from '@/domain/drawing';
import type { TracingLayer } from '@/domain/photo';

import { layerStyles } from './layerStyles';
import type { Viewport } from './useViewport';

/** The view has a fixed size and only its transform changes, so a pan or zoom needs no layout. */
const FRAME_SIZE_PX = 1024;

/** A view is scaled about its centre. */
function getFrameStyle(
  { scale, offsetX, offsetY }: ViewTransform,
  widthCm: number,
  heightCm: number,
): ViewStyle {
  'worklet';
  return {
    transform: [
      { translateX: offsetX + (widthCm * scale - FRAME_SIZE_PX) / 2 },
      { translateY: offsetY + (heightCm * scale - FRAME_SIZE_PX) / 2 },
      { scaleX: (widthCm * scale) / FRAME_SIZE_PX },
      { scaleY: (heightCm * scale) / FRAME_SIZE_PX },
    ],
  };
}

/** Faint enough for the labels on it to stay legible, which in the dark theme are light on its paper. */
function FadedPhoto({ uri }: { uri: string }): ReactElement {
  const opacity = useTheme().isDark ? 0.28 : 0.4;
  return (
    <Image
      source={{ uri }}
      contentFit="fill"
      cachePolicy="memory"
      allowDownscaling={false}
      style={[StyleSheet.absoluteFill, { opacity }]}
    />
  );
}

/** The photo that a plan was traced from. It follows the viewport. */
export function TracingImage({
  tracing,
  viewport,
}: {
  tracing: TracingLayer;
  viewport: Viewport;
}): ReactElement {
  const { uri, widthCm, heightCm } = tracing;
  const { scale, offsetX, offsetY } = viewport;
  const animatedStyle = useAnimatedStyle(() =>
    getFrameStyle({ scale: scale.get(), offsetX: offsetX.get(), offsetY: offsetY.get() }, widthCm, heightCm),
  );
  return (
    <Animated.View testID="tracing-image" style={[layerStyles.item, styles.frame, animatedStyle]}>
      <FadedPhoto uri={uri} />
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
  return (
    <View
      style={[layerStyles.item, styles.frame, getFrameStyle(transform, tracing.widthCm, tracing.heightCm)]}
    >
      <FadedPhoto uri={tracing.uri} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: FRAME_SIZE_PX, height: FRAME_SIZE_PX },
});
