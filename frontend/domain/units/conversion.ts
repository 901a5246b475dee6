export type LengthUnit = 'mm' | 'cm' | 'm' | 'in' | 'ft';

export const CM_PER_INCH = 2.54;
export const CM_PER_FOOT = 30.48;

export const CM_PER_UNIT: Record<LengthUnit, number> = {
  mm: 0.1,
  cm: 1,
  m: 100,
  in: CM_PER_INCH,
  ft: CM_PER_FOOT,
};
