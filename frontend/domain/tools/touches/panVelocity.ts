import type { Point } from '@/domain/geometry/types';

/** Only movement this recent counts, so a finger that stops before it lifts causes no inertia. */
const VELOCITY_WINDOW_MS = 100;
const MIN_DURATION_MS = 16;

export interface PanSample {
  delta: Point;
  timeMs: number;
}

export function addPanSample(samples: PanSample[], sample: PanSample): PanSample[] {
  'worklet';
  return [...samples.filter(({ timeMs }) => sample.timeMs - timeMs <= VELOCITY_WINDOW_MS), sample];
}

/** The velocity in points per second of a finger that lifts at `releaseTimeMs`. */
export function getPanVelocity(samples: PanSample[], releaseTimeMs: number): Point {
  'worklet';
  const recentSamples = samples.filter(({ timeMs }) => releaseTimeMs - timeMs <= VELOCITY_WINDOW_MS);
  if (recentSamples.length < 2) return { x: 0, y: 0 };

  const durationSeconds = Math.max(releaseTimeMs - recentSamples[0].timeMs, MIN_DURATION_MS) / 1000;
  // The first sample's movement happened before the measured interval.
  const measuredSamples = recentSamples.slice(1);
  return {
    x: measuredSamples.reduce((sum, { delta }) => sum + delta.x, 0) / durationSeconds,
    y: measuredSamples.reduce((sum, { delta }) => sum + delta.y, 0) / durationSeconds,
  };
}
