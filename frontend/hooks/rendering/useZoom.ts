import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';

import type { ViewSize } from '@/domain/drawing';
import type { Point } from '@/domain/geometry';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

interface Zoom {
  gesture: ComposedGesture;
  /** For a view that fills the viewport and holds the centred picture. */
  zoomStyle: AnimatedStyle<ViewStyle>;
}

/** Pinch, pan and double tap for a picture of `pictureSize`, centred in `viewport`. */
export function useZoom(viewport: ViewSize, pictureSize: ViewSize): Zoom {
  const zoom = useSharedValue({ scale: 1, x: 0, y: 0 });

  /** Scales about `focus` and shifts by `shift`. The picture never leaves an edge that it can reach. */
  function getNextZoom(factor: number, focus: Point, shift: Point): { scale: number; x: number; y: number } {
    'worklet';
    const current = zoom.get();
    const scale = clamp(current.scale * factor, 1, MAX_SCALE);
    const getOffset = (axis: 'x' | 'y', dimension: 'width' | 'height'): number => {
      const focusOffset = focus[axis] - viewport[dimension] / 2;
      const limit = Math.max(0, (pictureSize[dimension] * scale - viewport[dimension]) / 2);
      const offset = focusOffset + ((current[axis] - focusOffset) * scale) / current.scale + shift[axis];
      return clamp(offset, -limit, limit);
    };
    return { scale, x: getOffset('x', 'width'), y: getOffset('y', 'height') };
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
      zoom.set(getNextZoom(scaleChange, { x: focalX, y: focalY }, { x: 0, y: 0 }));
    }),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ x, y, changeX, changeY }) => {
        zoom.set(getNextZoom(1, { x, y }, { x: changeX, y: changeY }));
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(16)
      .onEnd(({ x, y }, isCompleted) => {
        const factor = zoom.get().scale > 1 ? 0 : DOUBLE_TAP_SCALE;
        if (isCompleted) zoom.set(withTiming(getNextZoom(factor, { x, y }, { x: 0, y: 0 })));
      }),
  );

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return { gesture, zoomStyle };
}
