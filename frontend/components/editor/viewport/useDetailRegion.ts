import { useCallback, useEffect, useRef, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  createDetailRegion,
  doesRegionCoverView,
  type DetailRegion,
  type ViewSize,
  type ViewTransform,
} from '@/domain/drawing';

import type { Viewport } from './useViewport';

const REST_DELAY_MS = 150;
/** Covers no view, so that nothing is detailed until the first position of the viewport is known. */
const EMPTY_REGION: DetailRegion = { bounds: { minX: 0, minY: 0, maxX: 0, maxY: 0 }, maxScale: 0 };

/**
 * The region around the view, or `null` unless `isEnabled`. It changes only when the viewport comes
 * to rest outside the current region, so never during a pan or a pinch.
 */
export function useDetailRegion(viewport: Viewport, isEnabled: boolean): DetailRegion | null {
  const { scale, offsetX, offsetY, size } = viewport;
  const [region, setRegion] = useState(EMPTY_REGION);
  const restTimeout = useRef<ReturnType<typeof setTimeout>>(undefined);

  const restartRestTimeout = useCallback(
    (transform: ViewTransform, viewSize: ViewSize) => {
      clearTimeout(restTimeout.current);
      if (doesRegionCoverView(region, transform, viewSize)) return;
      restTimeout.current = setTimeout(
        () => setRegion(createDetailRegion(transform, viewSize)),
        REST_DELAY_MS,
      );
    },
    [region],
  );

  useAnimatedReaction(
    () => ({
      transform: { scale: scale.get(), offsetX: offsetX.get(), offsetY: offsetY.get() },
      viewSize: size.get(),
    }),
    ({ transform, viewSize }) => {
      if (isEnabled) scheduleOnRN(restartRestTimeout, transform, viewSize);
    },
  );
  useEffect(() => () => clearTimeout(restTimeout.current), []);

  return isEnabled ? region : null;
}
