import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { shallowEqual } from 'react-redux';

import type { Point } from '@/domain/geometry';
import {
  createWalkView,
  findCameraObstacle,
  findFreeView,
  findViewRoom,
  getControllerView,
  PHOTO_LENS,
  setControllerView,
  suggestView,
  type CameraObstacle,
} from '@/domain/rendering';
import type { CameraController, ViewArea, ViewMode } from '@/domain/scene';
import { usePlanStage, type PlanStageState } from '@/hooks/scene';
import type { ProductIndex } from '@/types/catalog';
import type { Plan } from '@/types/plan';
import type { PictureView } from '@/types/rendering';

interface CameraStatus {
  roomId: string | null;
  obstacle: CameraObstacle | null;
}

export interface CameraPicker extends PlanStageState, CameraStatus {
  mode: ViewMode;
  getView(): PictureView | null;
  showRoom(roomId: string): void;
  showFromAbove(): void;
  moveTo(point: Point): void;
  leaveObstacle(): void;
}

/** A 3D stage framed as the picture will be. With no `initialView` it shows the plan from above. */
export function useCameraPicker(
  plan: Plan,
  products: ProductIndex,
  area: ViewArea,
  initialView: PictureView | null,
): CameraPicker {
  const [mode, setMode] = useState<ViewMode>(initialView?.isCutaway === false ? 'walk' : 'orbit');
  const [status, setStatus] = useState<CameraStatus>({ roomId: null, obstacle: null });
  const viewRef = useRef(initialView);
  const stageState = usePlanStage({ plan, products, selection: null, selectionColor: '#000000', area, mode });
  const { stage, walker } = stageState;

  function showView(view: PictureView): void {
    setMode(view.isCutaway ? 'orbit' : 'walk');
    stage.moveCamera((controller) => setControllerView(controller, plan, view));
  }

  function showFromAbove(): void {
    setMode('orbit');
    stage.moveCamera((controller) => {
      controller.jumpToMode('orbit');
      controller.resetView();
    });
  }

  const showInitialView = useEffectEvent(() => {
    if (initialView) stage.moveCamera((controller) => setControllerView(controller, plan, initialView));
  });
  useEffect(() => showInitialView(), []);

  useEffect(
    () =>
      stage.subscribeToCamera((controller: CameraController) => {
        const view = getControllerView(controller);
        const next = {
          roomId: findViewRoom(plan, view)?.id ?? null,
          obstacle: findCameraObstacle(plan, view),
        };
        viewRef.current = view;
        walker.set(view.isCutaway ? null : controller.walker);
        setStatus((previous) => (shallowEqual(previous, next) ? previous : next));
      }),
    [plan, stage, walker],
  );

  return {
    ...stageState,
    ...status,
    mode,
    getView: () => viewRef.current,
    showFromAbove,
    showRoom(roomId) {
      const suggestedWalker = suggestView(plan, roomId);
      if (suggestedWalker) showView(createWalkView(suggestedWalker));
    },
    moveTo(point) {
      setMode('walk');
      stage.moveCamera((controller) => {
        controller.walker = {
          headingDeg: -90,
          pitchDeg: 0,
          lens: PHOTO_LENS,
          ...controller.walker,
          ...point,
        };
        controller.jumpToMode('walk');
      });
    },
    leaveObstacle() {
      const freeView = mode === 'walk' && viewRef.current && findFreeView(plan, viewRef.current);
      if (freeView) showView(freeView);
      else showFromAbove();
    },
  };
}
