import { useState } from 'react';
import { Gesture, type PinchGesture } from 'react-native-gesture-handler';

import type { ViewSize } from '@/domain/drawing';
import type { Point } from '@/domain/geometry';
import { getPinchZoom, NO_ZOOM, type PhotoZoom } from '@/domain/photo';

/** Two fingers zoom and pan a photo in a view of `size`. */
export function usePhotoZoom(size: ViewSize): { zoom: PhotoZoom; pinchGesture: PinchGesture } {
  const [zoom, setZoom] = useState(NO_ZOOM);
  const [start, setStart] = useState<{ zoom: PhotoZoom; focus: Point } | null>(null);
  const pinchGesture = Gesture.Pinch()
    .runOnJS(true)
    .onStart(({ focalX, focalY }) => setStart({ zoom, focus: { x: focalX, y: focalY } }))
    .onUpdate(({ scale, focalX, focalY, numberOfPointers }) => {
      // The focus jumps to the remaining finger when the other lifts.
      if (start && numberOfPointers === 2)
        setZoom(getPinchZoom(start, scale, { x: focalX, y: focalY }, size));
    })
    .onFinalize(() => setStart(null));
  return { zoom, pinchGesture };
}
