import { useEffect, useMemo } from 'react';

import { hasTracedWalls } from '@/domain/edits';
import { anchorTracing, getTracingScale, type TracingLayer } from '@/domain/photo';
import { useMediaFile } from '@/hooks/media';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { getMediaPath } from '@/store/media';
import { loadTracing, saveTracing, selectTracing } from '@/store/photo';
import { selectIsOnline } from '@/store/sync';
import type { Plan } from '@/types/plan';

/** The photo to draw under `plan`, or `null` when it has none, or it is hidden or not on the device yet. */
export function useTracingLayer(planId: string, plan: Plan): TracingLayer | null {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const tracing = useAppSelector((state) => selectTracing(state, planId));
  const isTraced = useMemo(() => hasTracedWalls(plan), [plan]);
  const { uri } = useMediaFile(tracing ? getMediaPath(tracing.image.key) : null);

  useEffect(
    () => void dispatch(loadTracing(planId, { isTraced: isTraced && isOnline })),
    [dispatch, isOnline, isTraced, planId],
  );

  return useMemo(() => {
    if (!tracing || tracing.isHidden || !uri) return null;
    const scale = getTracingScale(tracing, plan);
    return { uri, widthCm: tracing.image.widthCm * scale, heightCm: tracing.image.heightCm * scale };
  }, [plan, tracing, uri]);
}

interface TracingControls {
  /** Whether the plan came from a photo, even if that photo is another account's. */
  isTraced: boolean;
  hasPhoto: boolean;
  isHidden: boolean;
  toggleHidden(): void;
  /** Call it when `plan` has been rescaled by `factor`. */
  recordRescale(factor: number): void;
}

export function useTracingControls(planId: string, plan: Plan): TracingControls {
  const dispatch = useAppDispatch();
  const tracing = useAppSelector((state) => selectTracing(state, planId));
  return {
    isTraced: tracing !== undefined || hasTracedWalls(plan),
    hasPhoto: tracing !== undefined,
    isHidden: tracing?.isHidden ?? false,
    toggleHidden() {
      if (tracing) void dispatch(saveTracing(planId, { ...tracing, isHidden: !tracing.isHidden }));
    },
    recordRescale(factor) {
      if (tracing) void dispatch(saveTracing(planId, anchorTracing(tracing, plan, factor)));
    },
  };
}
