import { getCommonOpeningSizes, getOpeningDistances } from '@/domain/edits';
import type { ValueRange } from '@/domain/units';
import { LIMITS } from '@/types/limits.generated';
import type { Opening, Plan, Units } from '@/types/plan';

export type OpeningDimension = 'widthCm' | 'heightCm' | 'sillCm';

export const OPENING_DIMENSION_LABELS: Record<OpeningDimension, string> = {
  widthCm: 'Width',
  heightCm: 'Height',
  sillCm: 'Sill',
};

export function getOpeningDimensions({ type, style }: Opening): OpeningDimension[] {
  return type === 'window' && style !== 'fullHeight'
    ? ['widthCm', 'heightCm', 'sillCm']
    : ['widthCm', 'heightCm'];
}

function getSizeRange(plan: Plan, opening: Opening, dimension: OpeningDimension): ValueRange {
  const wallHeightCm = plan.walls[opening.wallId].heightCm;
  if (dimension === 'sillCm') return { min: 0, max: wallHeightCm - opening.heightCm };
  if (dimension === 'heightCm') return { min: LIMITS.minOpeningSizeCm, max: wallHeightCm - opening.sillCm };
  const distances = getOpeningDistances(plan, opening.id);
  const spareLengthCm = distances ? distances.start.distanceCm + distances.end.distanceCm : 0;
  return { min: LIMITS.minOpeningSizeCm, max: opening.widthCm + spareLengthCm };
}

/** The sizes that the opening's wall has room for, and the common ones among them. */
export function getOpeningSizeOptions(
  plan: Plan,
  opening: Opening,
  dimension: OpeningDimension,
  units: Units,
): { range: ValueRange; commonValues: number[] } {
  const range = getSizeRange(plan, opening, dimension);
  const { widthsCm, heightsCm, sillsCm } = getCommonOpeningSizes(opening.type, opening.style, units);
  const commonSizesCm = { widthCm: widthsCm, heightCm: heightsCm, sillCm: sillsCm }[dimension];
  return { range, commonValues: commonSizesCm.filter((sizeCm) => sizeCm <= range.max) };
}
