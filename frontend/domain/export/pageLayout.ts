import { getContentBounds, type ViewSize, type ViewTransform } from '@/domain/drawing';
import { getBoundsCenter, type Bounds } from '@/domain/geometry';
import type { Plan } from '@/types/plan';

import { getPaperSizePt, PAGE_UNITS_PER_PAPER_CM, toPageSize, type PaperName } from './paper';

/** 10 mm, which every office printer can reach. */
export const PAGE_MARGIN = PAGE_UNITS_PER_PAPER_CM;
export const TITLE_BLOCK_HEIGHT = 76;

/** The overall dimensions run above and to the left of the plan, outside its walls' own. */
const OVERALL_DIMENSION_SPACE = 56;
const WALL_DIMENSION_SPACE = 32;

/** The last fits the largest plan, 2 km across, on the smallest paper. */
const SCALE_DENOMINATORS = [20, 50, 100, 200, 500, 1000, 2000, 5000, 10_000, 20_000];

export interface PaperLayout {
  paperName: PaperName;
  sizePt: ViewSize;
  /** 50 for 1:50. */
  scaleDenominator: number;
}

/** What is left of a page inside its margins and above its title block. */
export function getBodyBounds({ width, height }: ViewSize): Bounds {
  return {
    minX: PAGE_MARGIN,
    minY: PAGE_MARGIN,
    maxX: width - PAGE_MARGIN,
    maxY: height - PAGE_MARGIN - TITLE_BLOCK_HEIGHT,
  };
}

function getDrawingBounds(pageSize: ViewSize): Bounds {
  const { minX, minY, maxX, maxY } = getBodyBounds(pageSize);
  return {
    minX: minX + OVERALL_DIMENSION_SPACE,
    minY: minY + OVERALL_DIMENSION_SPACE,
    maxX: maxX - WALL_DIMENSION_SPACE,
    maxY: maxY - WALL_DIMENSION_SPACE,
  };
}

export function requireContentBounds(plan: Plan): Bounds {
  const bounds = getContentBounds(plan);
  if (!bounds) throw new Error('The plan has no walls or items to export');
  return bounds;
}

/** The page units per centimetre at which `plan` fills the drawing area. */
export function getFitScale(plan: Plan, pageSize: ViewSize): number {
  const content = requireContentBounds(plan);
  const area = getDrawingBounds(pageSize);
  return Math.min(
    (area.maxX - area.minX) / (content.maxX - content.minX),
    (area.maxY - area.minY) / (content.maxY - content.minY),
  );
}

export function getCenteredTransform(plan: Plan, pageSize: ViewSize, scale: number): ViewTransform {
  const contentCenter = getBoundsCenter(requireContentBounds(plan));
  const areaCenter = getBoundsCenter(getDrawingBounds(pageSize));
  return {
    scale,
    offsetX: areaCenter.x - contentCenter.x * scale,
    offsetY: areaCenter.y - contentCenter.y * scale,
  };
}

/** The orientation in which the plan can be larger, and the largest standard scale that fits it. */
export function getPaperLayout(plan: Plan, paperName: PaperName): PaperLayout {
  const [{ sizePt, fitScale }] = [false, true]
    .map((isLandscape) => getPaperSizePt(paperName, isLandscape))
    .map((size) => ({ sizePt: size, fitScale: getFitScale(plan, toPageSize(size)) }))
    .sort((a, b) => b.fitScale - a.fitScale);
  const scaleDenominator =
    SCALE_DENOMINATORS.find((denominator) => PAGE_UNITS_PER_PAPER_CM / denominator <= fitScale) ??
    Math.max(...SCALE_DENOMINATORS);
  return { paperName, sizePt, scaleDenominator };
}
