import { useEffect, useMemo } from 'react';
import { Gesture, type ComposedGesture, type PanGesture } from 'react-native-gesture-handler';

import { commitDraft } from '@/domain/edits';
import type { EditResult } from '@/domain/plan';
import type { OrbitDrag } from '@/domain/scene';
import type { Selection } from '@/domain/tools/types';
import { SceneTouchHandler, type PlanStage } from '@/services/scene';

export interface SceneGestureHandlers {
  onTap(selection: Selection | null): void;
  /** Returns `true` if the edit was saved. Without it items do not drag. */
  onEdit?(result: EditResult): boolean;
}

const DRAG_THRESHOLD = 8;
/** The view has no long press, so a slow tap is still a tap. */
const MAX_TAP_DURATION_MS = 3000;

/** One finger turns the view or moves the selected item; two pan and pinch. three runs on the JavaScript thread. */
export function useSceneGesture(stage: PlanStage, { onTap, onEdit }: SceneGestureHandlers): ComposedGesture {
  const touchHandler = useMemo(() => new SceneTouchHandler(stage), [stage]);
  // A render in the middle of a drag, as for a remote edit, can set the stage's content.
  useEffect(() => touchHandler.showDragPreview());

  const createPan = (drag: OrbitDrag): PanGesture =>
    Gesture.Pan()
      .runOnJS(true)
      .withTestId(`scene-${drag}`)
      .minDistance(DRAG_THRESHOLD)
      .onChange(({ x, y, changeX, changeY }) =>
        touchHandler.updateDrag(drag, { x, y }, { x: changeX, y: changeY }),
      )
      .onEnd(({ velocityX, velocityY }, isCompleted) => {
        if (!isCompleted) return touchHandler.cancelDrag();
        const draft = touchHandler.finishDrag(drag, { x: velocityX, y: velocityY });
        if (draft && !onEdit?.(commitDraft(stage.content.plan, draft))) stage.showPreview(null);
      });

  return Gesture.Simultaneous(
    createPan('rotate')
      .maxPointers(1)
      .onBegin(({ x, y }) => touchHandler.beginTouch({ x, y }))
      .onStart(() => touchHandler.startDrag(onEdit !== undefined)),
    createPan('pan')
      .minPointers(2)
      .averageTouches(true)
      .onStart(() => touchHandler.cancelDrag()),
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => touchHandler.zoomBy(scaleChange)),
    Gesture.Tap()
      .runOnJS(true)
      .withTestId('scene-tap')
      .maxDistance(DRAG_THRESHOLD)
      .maxDuration(MAX_TAP_DURATION_MS)
      .onEnd(({ x, y }, isCompleted) => {
        if (isCompleted && touchHandler.isSingleTouch) onTap(stage.findSelectionAt({ x, y }));
      })
      .onTouchesDown(({ numberOfTouches }) => touchHandler.setTouchCount(numberOfTouches)),
  );
}
