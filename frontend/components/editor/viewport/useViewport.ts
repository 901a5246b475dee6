import { useState } from 'react';
import { Dimensions } from 'react-native';
import { cancelAnimation, Easing, makeMutable, withTiming, type SharedValue } from 'react-native-reanimated';

import {
  DEFAULT_SCALE,
  getContentArea,
  getFitTransform,
  getRevealTransform,
  toPlanPoint,
  toScreenPoint,
  zoomTransform,
  type ViewInsets,
  type ViewSize,
  type ViewTransform,
} from '@/domain/drawing';
import { fillEmptyCanvas } from '@/domain/editor';
import { getBoundsCenter, mergeBounds, type Bounds, type Point } from '@/domain/geometry';

/** The view transform as shared values. Changing it moves the drawing on the UI thread, with no React render. */
export interface Viewport {
  scale: SharedValue<number>;
  offsetX: SharedValue<number>;
  offsetY: SharedValue<number>;
  size: SharedValue<ViewSize>;

  // Worklets, for either thread.
  getTransform(): ViewTransform;
  toPlanPoint(screenPoint: Point): Point;
  toScreenPoint(planPoint: Point): Point;
  panBy(deltaX: number, deltaY: number): void;
  zoomBy(factor: number, screenFocus: Point): void;
  stopAnimation(): void;

  // For the JavaScript thread.
  setSize(size: ViewSize): void;
  /** `null` bounds, those of an empty plan, centre the origin at the default scale. */
  fitBounds(bounds: Bounds | null, options: { insets: ViewInsets; isAnimated?: boolean }): void;
  /** Pans as little as possible, and zooms out only if `bounds` do not fit. With `planBounds` it also shows as much of the plan's height as fits. */
  revealBounds(bounds: Bounds, options: { insets: ViewInsets; planBounds?: Bounds | null }): void;
  /** The plan point in the middle of the area inside `insets`. */
  getViewCenter(insets: ViewInsets): Point;
}

/** Leaves room for the dimension lines around the plan. */
const FIT_MARGIN_PX = 38;
/** Leaves room for the pill beside a selected wall. */
const REVEAL_MARGIN_PX = 44;
const MAX_FIT_SCALE = 1.1;
const ORIGIN_BOUNDS: Bounds = { minX: 0, minY: 0, maxX: 0, maxY: 0 };
// withTiming jumps to the end when the system asks for reduced motion.
const TIMING = { duration: 320, easing: Easing.out(Easing.cubic) };

function createViewport(): Viewport {
  const { width, height } = Dimensions.get('window');
  // A write to a shared value from this thread lands later, so a fit straight after layout reads this copy.
  let currentSize: ViewSize = { width, height };
  const size = makeMutable(currentSize);
  const scale = makeMutable(DEFAULT_SCALE);
  const offsetX = makeMutable(width / 2);
  const offsetY = makeMutable(height / 2);

  const getTransform = (): ViewTransform => {
    'worklet';
    return { scale: scale.get(), offsetX: offsetX.get(), offsetY: offsetY.get() };
  };
  const setTransform = (transform: ViewTransform): void => {
    'worklet';
    scale.set(transform.scale);
    offsetX.set(transform.offsetX);
    offsetY.set(transform.offsetY);
  };
  // One easing for all three values moves every plan point along a straight line.
  const animateTransform = (transform: ViewTransform): void => {
    scale.set(withTiming(transform.scale, TIMING));
    offsetX.set(withTiming(transform.offsetX, TIMING));
    offsetY.set(withTiming(transform.offsetY, TIMING));
  };

  return {
    scale,
    offsetX,
    offsetY,
    size,
    getTransform,
    toPlanPoint: (screenPoint) => {
      'worklet';
      return toPlanPoint(getTransform(), screenPoint);
    },
    toScreenPoint: (planPoint) => {
      'worklet';
      return toScreenPoint(getTransform(), planPoint);
    },
    panBy: (deltaX, deltaY) => {
      'worklet';
      offsetX.set(offsetX.get() + deltaX);
      offsetY.set(offsetY.get() + deltaY);
    },
    zoomBy: (factor, screenFocus) => {
      'worklet';
      setTransform(zoomTransform(getTransform(), factor, screenFocus));
    },
    stopAnimation: () => {
      'worklet';
      cancelAnimation(scale);
      cancelAnimation(offsetX);
      cancelAnimation(offsetY);
    },
    setSize: (nextSize) => {
      // A screen under another route can be laid out with no size, and is used before its next layout.
      if (nextSize.width === 0 || nextSize.height === 0) return;
      currentSize = { width: nextSize.width, height: nextSize.height };
      size.set(currentSize);
    },
    fitBounds: (bounds, { insets, isAnimated = true }) => {
      const area = getContentArea(currentSize, insets, FIT_MARGIN_PX);
      const transform = getFitTransform(
        bounds ?? ORIGIN_BOUNDS,
        area,
        bounds ? MAX_FIT_SCALE : DEFAULT_SCALE,
      );
      (isAnimated ? animateTransform : setTransform)(transform);
    },
    revealBounds: (bounds, { insets, planBounds }) => {
      const area = getContentArea(currentSize, insets, REVEAL_MARGIN_PX);
      const transform = getRevealTransform(getTransform(), bounds, area);
      animateTransform(
        planBounds ? fillEmptyCanvas(transform, mergeBounds(planBounds, bounds), area) : transform,
      );
    },
    getViewCenter: (insets) =>
      toPlanPoint(getTransform(), getBoundsCenter(getContentArea(currentSize, insets, 0))),
  };
}

export function useViewport(): Viewport {
  const [viewport] = useState(createViewport);
  return viewport;
}
