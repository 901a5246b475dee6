import { useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import { toDegrees } from '@/domain/geometry';
import type { ArStage } from '@/services/ar/ArStage';

import { useServices } from '../app/useServices';

const DRAG_THRESHOLD_POINTS = 8;
/** A long press has no other meaning here, so a hesitant tap counts. */
const MAX_PRESS_DURATION_MS = 5000;

/** A tap places the piece, a drag moves it and a twist turns it. Nothing scales it. */
export function usePlacementGesture(stage: ArStage): ComposedGesture {
  const { haptics } = useServices();
  return useMemo(() => {
    const tap = Gesture.Tap()
      .runOnJS(true)
      .maxDuration(MAX_PRESS_DURATION_MS)
      .maxDistance(DRAG_THRESHOLD_POINTS)
      .onStart(({ x, y }) => {
        if (stage.updateSession((session) => session.placePiece({ x, y }))) haptics.playTick();
      });
    const drag = Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .minDistance(DRAG_THRESHOLD_POINTS)
      .onBegin(({ x, y }) => stage.updateSession((session) => session.startDrag({ x, y })))
      .onUpdate(({ x, y, numberOfPointers }) => {
        // With a second finger the position jumps to the point between the two.
        if (numberOfPointers === 1) stage.updateSession((session) => session.dragPiece({ x, y }));
      });
    const twist = Gesture.Rotation()
      .runOnJS(true)
      .onChange(({ rotationChange }) =>
        stage.updateSession((session) => session.rotatePiece(toDegrees(rotationChange))),
      );
    return Gesture.Race(Gesture.Simultaneous(drag, twist), tap);
  }, [stage, haptics]);
}
