import { useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

import { addPoints, getDistance, subtractPoints, type Point } from '@/domain/geometry';
import { toPhotoPoint, toViewPoint, type PhotoLayout } from '@/domain/photo';

const GRAB_RADIUS_PX = 44;
/** A shorter movement away from the handles is a tap, and draws nothing. */
const DRAW_THRESHOLD_PX = 10;

/** Points are fractions of the photo's width and height. */
export interface HandleCallbacks {
  onMoveHandle(index: number, point: Point): void;
  /** A drag that starts away from every handle. `end` becomes the last handle. */
  onDraw?(start: Point, end: Point): void;
}

interface Drag {
  /** `null` while the finger went down away from every handle. */
  handleIndex: number | null;
  touchStart: Point;
  /** From the finger to its handle, so that the handle does not jump under the finger. */
  offset: Point;
}

interface HandleDrag {
  gesture: PanGesture;
  /** The handle under the finger. */
  activeIndex: number | null;
}

export function useHandleDrag(
  layout: PhotoLayout,
  points: readonly Point[],
  { onMoveHandle, onDraw }: HandleCallbacks,
): HandleDrag {
  const [drag, setDrag] = useState<Drag | null>(null);

  function startDrag(touchStart: Point): void {
    const offsets = points.map((point) => subtractPoints(toViewPoint(layout, point), touchStart));
    const distances = points.map((point) => getDistance(toViewPoint(layout, point), touchStart));
    const index = distances.indexOf(Math.min(...distances));
    const isOnHandle = distances[index] <= GRAB_RADIUS_PX;
    setDrag({ handleIndex: isOnHandle ? index : null, touchStart, offset: offsets[index] });
  }

  function updateDrag(touch: Point): void {
    if (!drag) return;
    if (drag.handleIndex !== null) {
      onMoveHandle(drag.handleIndex, toPhotoPoint(layout, addPoints(touch, drag.offset)));
    } else if (onDraw && getDistance(touch, drag.touchStart) >= DRAW_THRESHOLD_PX) {
      onDraw(toPhotoPoint(layout, drag.touchStart), toPhotoPoint(layout, touch));
      setDrag({ ...drag, handleIndex: points.length - 1, offset: { x: 0, y: 0 } });
    }
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ x, y }) => startDrag({ x, y }))
    .onUpdate(({ x, y }) => updateDrag({ x, y }))
    .onFinalize(() => setDrag(null));
  return { gesture, activeIndex: drag?.handleIndex ?? null };
}
