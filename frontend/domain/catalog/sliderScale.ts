import { clampNumber } from '@/domain/geometry';
import { CM_PER_INCH } from '@/domain/units';
import type { Units } from '@/types/plan';

export interface SliderRange {
  minCm: number;
  maxCm: number;
  /** Puts this size at the middle of the track, with finer steps near it. Without it the scale is linear. */
  middleCm?: number;
}

/** The thumb's position for `valueCm`, from 0 to 1. */
export function getSliderRatio(valueCm: number, { minCm, maxCm, middleCm }: SliderRange): number {
  const clampedCm = clampNumber(valueCm, minCm, maxCm);
  if (middleCm === undefined) return maxCm > minCm ? (clampedCm - minCm) / (maxCm - minCm) : 0;
  if (clampedCm === middleCm) return 0.5;
  const endCm = clampedCm < middleCm ? minCm : maxCm;
  const distance = Math.sqrt(Math.log(clampedCm / middleCm) / Math.log(endCm / middleCm));
  return 0.5 + (Math.sign(clampedCm - middleCm) * distance) / 2;
}

function getStepCm(units: Units): number {
  return units === 'metric' ? 1 : CM_PER_INCH;
}

function roundToStep(valueCm: number, { minCm, maxCm }: SliderRange, units: Units): number {
  const stepCm = getStepCm(units);
  return clampNumber(Math.round(valueCm / stepCm) * stepCm, minCm, maxCm);
}

/** The size at the thumb's position `ratio`, in whole centimetres or inches. */
export function getSliderValue(ratio: number, range: SliderRange, units: Units): number {
  const { minCm, maxCm, middleCm } = range;
  if (ratio === 0 || ratio === 1) return ratio === 0 ? minCm : maxCm;
  if (middleCm === undefined) return roundToStep(minCm + ratio * (maxCm - minCm), range, units);
  const endCm = ratio < 0.5 ? minCm : maxCm;
  return roundToStep(middleCm * (endCm / middleCm) ** ((2 * ratio - 1) ** 2), range, units);
}

/** The next whole centimetre or inch in `direction`, for a screen reader's adjustment. */
export function stepSliderValue(
  valueCm: number,
  direction: 1 | -1,
  range: SliderRange,
  units: Units,
): number {
  return roundToStep(valueCm + direction * getStepCm(units), range, units);
}
