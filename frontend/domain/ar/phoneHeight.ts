import { clampNumber } from '@/domain/geometry';
import { CM_PER_INCH, formatLength } from '@/domain/units';
import type { Units } from '@/types/plan';

/** Chest height of a standing adult. */
export const DEFAULT_PHONE_HEIGHT_CM = 140;
export const MIN_PHONE_HEIGHT_CM = 50;
export const MAX_PHONE_HEIGHT_CM = 200;
export const PHONE_HEIGHT_STEP_CM: Record<Units, number> = { metric: 5, imperial: 2 * CM_PER_INCH };

/** The nearest height within the range that is a round number in `units`. */
export function snapPhoneHeightCm(heightCm: number, units: Units): number {
  const stepCm = PHONE_HEIGHT_STEP_CM[units];
  const minStepCount = Math.ceil(MIN_PHONE_HEIGHT_CM / stepCm);
  const maxStepCount = Math.floor(MAX_PHONE_HEIGHT_CM / stepCm);
  return clampNumber(Math.round(heightCm / stepCm), minStepCount, maxStepCount) * stepCm;
}

/** `140 cm` or `4' 7"`, as people give their own height. */
export function formatPhoneHeight(heightCm: number, units: Units): string {
  if (units === 'metric') return `${Math.round(heightCm)} cm`;
  return formatLength(Math.round(heightCm / CM_PER_INCH) * CM_PER_INCH, units);
}
