import { CM_PER_INCH } from '@/domain/units';
import type { Units } from '@/types/plan';

import type { ToolContext } from '../types';

/** The smallest movement that a finger makes on purpose. */
const MIN_STEP_PX = 3;

const LENGTH_STEPS_CM: Record<Units, number[]> = {
  metric: [1, 5, 10, 50, 100],
  imperial: [0.5, 1, 3, 6, 12, 60].map((inches) => inches * CM_PER_INCH),
};

/** Rounds to the finest round length of the unit system that a finger can select at this zoom. */
export function roundLength(
  { units, scale }: Pick<ToolContext, 'units' | 'scale'>,
  lengthCm: number,
): number {
  const stepsCm = LENGTH_STEPS_CM[units];
  const stepCm = stepsCm.find((step) => step * scale >= MIN_STEP_PX) ?? stepsCm[stepsCm.length - 1];
  return Math.round(lengthCm / stepCm) * stepCm;
}
