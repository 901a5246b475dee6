import type { ViewSize } from '@/domain/drawing';
import { CM_PER_INCH } from '@/domain/units';

export const PAPER_NAMES = ['A4', 'A3', 'Letter'] as const;

export type PaperName = (typeof PAPER_NAMES)[number];

/** Portrait, in whole points, because expo-print takes integers. */
const PAPER_SIZES_PT: Record<PaperName, ViewSize> = {
  A4: { width: 595, height: 842 },
  A3: { width: 842, height: 1191 },
  Letter: { width: 612, height: 792 },
};

/** A length label, which is 11 page units high, prints at just over 6 points. */
const POINTS_PER_PAGE_UNIT = 0.56;

export const PAGE_UNITS_PER_PAPER_CM = 72 / CM_PER_INCH / POINTS_PER_PAGE_UNIT;

export function getPaperSizePt(paperName: PaperName, isLandscape: boolean): ViewSize {
  const { width, height } = PAPER_SIZES_PT[paperName];
  return isLandscape ? { width: height, height: width } : { width, height };
}

export function toPageSize(sizePt: ViewSize): ViewSize {
  return { width: sizePt.width / POINTS_PER_PAGE_UNIT, height: sizePt.height / POINTS_PER_PAGE_UNIT };
}
