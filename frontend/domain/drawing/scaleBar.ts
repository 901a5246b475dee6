import { CM_PER_FOOT, CM_PER_INCH } from '@/domain/units';
import type { Units } from '@/types/plan';

export interface ScaleBarStep {
  lengthCm: number;
  text: string;
}

const MIN_SCALE_BAR_WIDTH_PX = 36;

function createSteps(counts: number[], unitCm: number, unitName: string): ScaleBarStep[] {
  return counts.map((count) => ({ lengthCm: count * unitCm, text: `${count} ${unitName}` }));
}

const SCALE_BAR_STEPS: Record<Units, readonly ScaleBarStep[]> = {
  metric: [...createSteps([5, 10, 20, 50], 1, 'cm'), ...createSteps([1, 2, 5, 10, 20, 50], 100, 'm')],
  imperial: [
    ...createSteps([3, 6], CM_PER_INCH, 'in'),
    ...createSteps([1, 2, 5, 10, 20, 50, 100, 200], CM_PER_FOOT, 'ft'),
  ],
};

/** The shortest round length that is wide enough to read at `scale`. */
export function getScaleBarStep(scale: number, units: Units): ScaleBarStep {
  'worklet';
  const steps = SCALE_BAR_STEPS[units];
  return steps.find((step) => step.lengthCm * scale >= MIN_SCALE_BAR_WIDTH_PX) ?? steps[steps.length - 1];
}
