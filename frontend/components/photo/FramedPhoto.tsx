import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { lightColors } from '@/components/ui';
import type { PhotoLayout } from '@/domain/photo';

const FRAME_SIZE_PX = 1024;

/** Moves a frame of fixed size onto `layout` by a transform alone, so a pan or zoom neither lays out nor decodes. */
export function getFrameTransform({ left, top, width, height }: PhotoLayout): ViewStyle {
  'worklet';
  // A view is scaled about its centre.
  return {
    transform: [
      { translateX: left + (width - FRAME_SIZE_PX) / 2 },
      { translateY: top + (height - FRAME_SIZE_PX) / 2 },
      { scaleX: width / FRAME_SIZE_PX },
      { scaleY: height / FRAME_SIZE_PX },
    ],
  };
}

/** Fills its frame with a local file at full resolution. Transparency shows as white, as the server reads it. */
export function FrameContent({ uri, opacity = 1 }: { uri: string; opacity?: number }): ReactElement {
  return (
    <Image
      source={{ uri }}
      contentFit="fill"
      cachePolicy="memory"
      allowDownscaling={false}
      style={[StyleSheet.absoluteFill, { opacity, backgroundColor: lightColors.card }]}
    />
  );
}

interface FramedPhotoProps {
  uri: string;
  layout: PhotoLayout;
  opacity?: number;
  testID?: string;
}

export function FramedPhoto({ uri, layout, opacity, testID }: FramedPhotoProps): ReactElement {
  return (
    <View testID={testID} style={[frameStyles.frame, getFrameTransform(layout)]}>
      <FrameContent uri={uri} opacity={opacity} />
    </View>
  );
}

export const frameStyles = StyleSheet.create({
  frame: { position: 'absolute', left: 0, top: 0, width: FRAME_SIZE_PX, height: FRAME_SIZE_PX },
});
