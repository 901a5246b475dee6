import { useEffect, useState } from 'react';
import { useReducedMotion, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { shallowEqual } from 'react-redux';

import type { Walker } from '@/domain/scene';
import { PlanStage, type ModelCounts, type StageContent } from '@/services/scene';

import { useModelCache } from './useModelCache';

export interface PlanStageState {
  stage: PlanStage;
  modelCounts: ModelCounts;
  walker: SharedValue<Walker | null>;
}

/** A stage that follows `content`. Each member of `content` must keep its identity while it is unchanged. */
export function usePlanStage(content: Omit<StageContent, 'isMotionReduced'>): PlanStageState {
  const { plan, products, selection, selectionColor, area, mode } = content;
  const isMotionReduced = useReducedMotion();
  const modelCache = useModelCache();
  const walker = useSharedValue<Walker | null>(null);
  const [modelCounts, setModelCounts] = useState({ unknownCount: 0, loadingCount: 0, failedCount: 0 });
  const [stage] = useState(
    () =>
      new PlanStage({ ...content, isMotionReduced }, modelCache, {
        onModelCountsChange: (counts) =>
          setModelCounts((previous) => (shallowEqual(previous, counts) ? previous : counts)),
        onWalkerMove: (movedWalker) => walker.set(movedWalker),
      }),
  );

  useEffect(() => {
    stage.setContent({ plan, products, selection, selectionColor, area, mode, isMotionReduced });
  }, [stage, plan, products, selection, selectionColor, area, mode, isMotionReduced]);
  useEffect(() => () => stage.releaseModels(), [stage]);

  return { stage, modelCounts, walker };
}
