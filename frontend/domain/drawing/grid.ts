import { CM_PER_FOOT, CM_PER_INCH } from '@/domain/units';
import type { Units } from '@/types/plan';

import type { ViewSize, ViewTransform } from './viewTransform';

export interface GridSteps {
  minorCm: number;
  majorCm: number;
}

const MIN_GRID_SPACING_PX = 11;

/** Finest first. */
const GRID_LEVELS: Record<Units, readonly GridSteps[]> = {
  metric: [
    { minorCm: 5, majorCm: 50 },
    { minorCm: 10, majorCm: 100 },
    { minorCm: 50, majorCm: 100 },
    { minorCm: 100, majorCm: 500 },
    { minorCm: 500, majorCm: 1000 },
    { minorCm: 1000, majorCm: 5000 },
  ],
  imperial: [
    { minorCm: CM_PER_INCH, majorCm: CM_PER_FOOT },
    { minorCm: 3 * CM_PER_INCH, majorCm: CM_PER_FOOT },
    { minorCm: CM_PER_FOOT, majorCm: 5 * CM_PER_FOOT },
    { minorCm: 5 * CM_PER_FOOT, majorCm: 10 * CM_PER_FOOT },
    { minorCm: 10 * CM_PER_FOOT, majorCm: 50 * CM_PER_FOOT },
    { minorCm: 50 * CM_PER_FOOT, majorCm: 100 * CM_PER_FOOT },
  ],
};

/** The finest grid whose lines are still distinct at `scale`. */
export function getGridSteps(scale: number, units: Units): GridSteps {
  'worklet';
  const levels = GRID_LEVELS[units];
  return levels.find((level) => level.minorCm * scale >= MIN_GRID_SPACING_PX) ?? levels[levels.length - 1];
}

/** SVG path data, in screen points, of the lines at every multiple of `stepCm` that cross the view. */
export function getGridPath(transform: ViewTransform, size: ViewSize, stepCm: number): string {
  'worklet';
  const spacing = stepCm * transform.scale;
  let path = '';
  for (let x = ((transform.offsetX % spacing) + spacing) % spacing; x <= size.width; x += spacing) {
    path += `M${x.toFixed(1)} 0V${size.height}`;
  }
  for (let y = ((transform.offsetY % spacing) + spacing) % spacing; y <= size.height; y += spacing) {
    path += `M0 ${y.toFixed(1)}H${size.width}`;
  }
  return path;
}
