import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { AppText, Icon, radii, shadows, sizes, spacing, useTheme } from '@/components/ui';
import { PICTURE_ASPECT_RATIO } from '@/domain/rendering';
import { useZoom } from '@/hooks/rendering';

import { RenderingImage } from './RenderingImage';

const ACCESSIBLE_STEP_RATIO = 0.25;

interface ZoomablePictureProps {
  renderingId: string;
  label: string;
  /** The picture to show on the left of the slider. */
  comparedId: string | null;
}

/** A picture that fills its parent and zooms. Under the slider, both pictures zoom together. */
export function ZoomablePicture({ renderingId, label, comparedId }: ZoomablePictureProps): ReactElement {
  const { colors } = useTheme();
  const windowSize = useWindowDimensions();
  const [viewport, setViewport] = useState({ width: windowSize.width, height: windowSize.height });
  const width = Math.min(viewport.width, viewport.height * PICTURE_ASPECT_RATIO);
  const pictureSize = { width, height: width / PICTURE_ASPECT_RATIO };
  const { gesture, zoomStyle } = useZoom(viewport, pictureSize);

  const ratio = useSharedValue(0.5);
  const clipStyle = useAnimatedStyle(() => ({ width: ratio.get() * viewport.width }));
  const handleStyle = useAnimatedStyle(() => ({ transform: [{ translateX: ratio.get() * viewport.width }] }));
  const sliderGesture = Gesture.Pan()
    .minDistance(0)
    .onUpdate(({ absoluteX }) => ratio.set(clamp(absoluteX / viewport.width, 0.03, 0.97)));

  const renderLayer = (id: string, layerLabel: string): ReactElement => (
    <Animated.View style={[styles.layer, viewport, zoomStyle]}>
      <RenderingImage renderingId={id} size="full" label={layerLabel} style={pictureSize} />
    </Animated.View>
  );

  return (
    <View
      style={styles.frame}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setViewport({ width: layout.width, height: layout.height })
      }
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} testID="zoom-area" style={StyleSheet.absoluteFill}>
          {renderLayer(renderingId, label)}
          {comparedId && (
            <Animated.View testID="compared-picture" style={[styles.clip, clipStyle]}>
              {renderLayer(comparedId, 'The previous picture')}
            </Animated.View>
          )}
        </View>
      </GestureDetector>
      {comparedId && (
        <>
          <View
            style={[styles.captions, { top: Math.max(0, (viewport.height - pictureSize.height) / 2 - 40) }]}
          >
            {['Before', 'After'].map((caption) => (
              <AppText
                key={caption}
                variant="label"
                style={[styles.caption, { backgroundColor: colors.card }]}
              >
                {caption}
              </AppText>
            ))}
          </View>
          <GestureDetector gesture={sliderGesture}>
            <Animated.View
              accessible
              role="slider"
              aria-label="Compare with the previous picture"
              accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
              onAccessibilityAction={({ nativeEvent: { actionName } }) =>
                ratio.set(
                  clamp(ratio.get() + (actionName === 'increment' ? 1 : -1) * ACCESSIBLE_STEP_RATIO, 0, 1),
                )
              }
              style={[styles.handle, handleStyle]}
            >
              <View style={[styles.divider, { backgroundColor: colors.handle }]} />
              <View style={[styles.knob, { backgroundColor: colors.handle }]}>
                <Icon name="swap-horizontal" size={20} color="onInverse" />
              </View>
            </Animated.View>
          </GestureDetector>
        </>
      )}
    </View>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center' } as const;
const column = { position: 'absolute', top: 0, bottom: 0 } as const;

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  layer: { ...centered, position: 'absolute', top: 0, left: 0 },
  clip: { ...column, left: 0, overflow: 'hidden' },
  handle: { ...column, ...centered, left: -sizes.touchTarget / 2, width: sizes.touchTarget },
  divider: { ...column, width: 2 },
  knob: { ...centered, ...shadows.floating, width: 40, height: 40, borderRadius: radii.pill },
  captions: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  caption: { paddingHorizontal: spacing.md, paddingVertical: 6, borderRadius: radii.md, overflow: 'hidden' },
});
