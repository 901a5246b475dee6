import { roundCoordinate } from '@/domain/geometry';
import { CM_PER_INCH } from '@/domain/units';
import { LIMITS } from '@/types/limits.generated';
import type { Opening, OpeningStyle, OpeningType, Units } from '@/types/plan';

export type OpeningSize = Pick<Opening, 'widthCm' | 'heightCm' | 'sillCm'>;

export interface CommonOpeningSizes {
  widthsCm: number[];
  heightsCm: number[];
  /** Empty for an opening that starts at the floor. */
  sillsCm: number[];
}

/** Sizes in centimetres for metric and in inches for imperial. The first of each list is the default. */
type SizeTable = Record<Units, { widths: number[]; heights: number[]; sills: number[] }>;

export const OPENING_STYLES: Record<OpeningType, readonly OpeningStyle[]> = {
  door: ['single', 'double', 'sliding', 'doorway'],
  window: ['single', 'double', 'sliding', 'fullHeight'],
};

function createDoorSizes(widthsCm: number[], widthsInches: number[]): SizeTable {
  return {
    metric: { widths: widthsCm, heights: [204, 198, 210, 220], sills: [] },
    imperial: { widths: widthsInches, heights: [80, 78, 84, 96], sills: [] },
  };
}

function createWindowSizes(widthsCm: number[], widthsInches: number[]): SizeTable {
  return {
    metric: { widths: widthsCm, heights: [120, 60, 100, 140], sills: [90, 60, 110, 150] },
    imperial: { widths: widthsInches, heights: [48, 24, 36, 60], sills: [36, 24, 42, 60] },
  };
}

const DOOR_SIZES: Partial<Record<OpeningStyle, SizeTable>> = {
  double: createDoorSizes([140, 120, 160, 180], [60, 48, 64, 72]),
  sliding: createDoorSizes([180, 90, 150, 240], [72, 36, 60, 96]),
  doorway: createDoorSizes([90, 80, 120, 160], [36, 32, 48, 60]),
};
const WINDOW_SIZES: Partial<Record<OpeningStyle, SizeTable>> = {
  double: createWindowSizes([140, 120, 160, 180], [60, 48, 64, 72]),
  sliding: createWindowSizes([180, 120, 150, 240], [72, 48, 60, 96]),
  fullHeight: {
    metric: { widths: [120, 90, 180, 240], heights: [220, 200, 210, 240], sills: [] },
    imperial: { widths: [48, 36, 72, 96], heights: [84, 80, 90, 96], sills: [] },
  },
};
const SINGLE_SIZES: Record<OpeningType, SizeTable> = {
  door: createDoorSizes([82, 62, 72, 92], [32, 24, 28, 30, 36]),
  window: createWindowSizes([100, 60, 80, 120], [36, 24, 30, 48]),
};

function getSizeLists(type: OpeningType, style: OpeningStyle, units: Units): CommonOpeningSizes {
  const table = (type === 'door' ? DOOR_SIZES : WINDOW_SIZES)[style] ?? SINGLE_SIZES[type];
  const { widths, heights, sills } = table[units];
  const convertToCm = (size: number): number =>
    units === 'metric' ? size : roundCoordinate(size * CM_PER_INCH);
  return {
    widthsCm: widths.map(convertToCm),
    heightsCm: heights.map(convertToCm),
    sillsCm: sills.map(convertToCm),
  };
}

/** Each list is in ascending order. */
export function getCommonOpeningSizes(
  type: OpeningType,
  style: OpeningStyle,
  units: Units,
): CommonOpeningSizes {
  const sizes = getSizeLists(type, style, units);
  for (const list of [sizes.widthsCm, sizes.heightsCm, sizes.sillsCm]) list.sort((a, b) => a - b);
  return sizes;
}

/** The default size, lowered and then shortened as far as a wall of `wallHeightCm` requires. */
export function getDefaultOpeningSize(
  type: OpeningType,
  style: OpeningStyle,
  units: Units,
  wallHeightCm: number,
): OpeningSize {
  const { widthsCm, heightsCm, sillsCm } = getSizeLists(type, style, units);
  const heightCm = Math.max(LIMITS.minOpeningSizeCm, Math.min(heightsCm[0], wallHeightCm));
  return { widthCm: widthsCm[0], heightCm, sillCm: Math.min(sillsCm[0] ?? 0, wallHeightCm - heightCm) };
}
