import { useMemo } from 'react';
import { useReducedMotion, useSharedValue, withDecay } from 'react-native-reanimated';

import type { Point } from '@/domain/geometry';
import { addPanSample, getPanVelocity, type PanSample } from '@/domain/tools';

import type { GestureViewport } from './types';

const DECELERATION = 0.994;
const MIN_SPEED_PX_PER_SECOND = 250;
/** The decay runs on for longer, but too slowly for the user to see the canvas as moving. */
const VISIBLE_DURATION_MS = 300;

/** All three functions are worklets. */
export interface PanInertia {
  recordPan(delta: Point): void;
  startInertia(): void;
  /** Forgets the recorded movement, and returns whether the canvas was still visibly moving. */
  interruptInertia(): boolean;
}

export function usePanInertia({ offsetX, offsetY }: GestureViewport): PanInertia {
  const isMotionReduced = useReducedMotion();
  const samples = useSharedValue<PanSample[]>([]);
  const startTimeMs = useSharedValue(0);

  return useMemo(() => {
    const recordPan = (delta: Point) => {
      'worklet';
      samples.set(addPanSample(samples.get(), { delta, timeMs: Date.now() }));
    };
    const startInertia = () => {
      'worklet';
      const velocity = getPanVelocity(samples.get(), Date.now());
      if (isMotionReduced || Math.hypot(velocity.x, velocity.y) < MIN_SPEED_PX_PER_SECOND) return;
      startTimeMs.set(Date.now());
      offsetX.set(withDecay({ velocity: velocity.x, deceleration: DECELERATION }));
      offsetY.set(withDecay({ velocity: velocity.y, deceleration: DECELERATION }));
    };
    const interruptInertia = () => {
      'worklet';
      const wasMoving = Date.now() - startTimeMs.get() < VISIBLE_DURATION_MS;
      samples.set([]);
      startTimeMs.set(0);
      return wasMoving;
    };
    return { recordPan, startInertia, interruptInertia };
  }, [isMotionReduced, offsetX, offsetY, samples, startTimeMs]);
}
