import { useEffect, useState } from 'react';
import { useReducedMotion, useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { Walker } from '@/domain/scene';
import { PlanStage, type StageContent } from '@/services/scene';

import { useModelCache } from './useModelCache';

export interface PlanStageState {
  stage: PlanStage;
  /** The numbers of items that show as a box. */
  loadingCount: number;
  failedCount: number;
  walker: SharedValue<Walker | null>;
}

/** A stage that follows `content`. Each member of `content` must keep its identity while it is unchanged. */
export function usePlanStage(content: Omit<StageContent, 'isMotionReduced'>): PlanStageState {
  const { plan, products, selection, selectionColor, area, mode } = content;
  const isMotionReduced = useReducedMotion();
  const modelCache = useModelCache();
  const walker = useSharedValue<Walker | null>(null);
  const [loadingCount, setLoadingCount] = useState(0);
  const [failedCount, setFailedCount] = useState(0);
  const [stage] = useState(
    () =>
      new PlanStage({ ...content, isMotionReduced }, modelCache, {
        onModelCountsChange: (counts) => {
          setLoadingCount(counts.loadingCount);
          setFailedCount(counts.failedCount);
        },
        onWalkerMove: (movedWalker) => walker.set(movedWalker),
      }),
  );

  useEffect(() => {
    stage.setContent({ plan, products, selection, selectionColor, area, mode, isMotionReduced });
  }, [stage, plan, products, selection, selectionColor, area, mode, isMotionReduced]);
  useEffect(() => () => stage.releaseModels(), [stage]);

  return { stage, loadingCount, failedCount, walker };
}
