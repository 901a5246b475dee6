import { MAX_CORNER_ANGLE_DEG, MIN_CORNER_ANGLE_DEG, MIN_SOLID_BLOCK_SIZE_CM } from '@/domain/edits';
import { DEFAULT_WALL_HEIGHT_CM, DEFAULT_WALL_THICKNESS_CM } from '@/domain/plan';
import { CM_PER_INCH, formatSize, type ValueRange } from '@/domain/units';
import { LIMITS } from '@/types/limits.generated';
import type { Plan, Units, WallKind } from '@/types/plan';

function convertInches(sizesInches: number[]): number[] {
  return sizesInches.map((inches) => inches * CM_PER_INCH);
}

export const WALL_LENGTH_RANGE: ValueRange = { min: LIMITS.minWallLengthCm, max: LIMITS.maxWallLengthCm };
export const WALL_THICKNESS_RANGE: ValueRange = {
  min: LIMITS.minWallThicknessCm,
  max: LIMITS.maxWallThicknessCm,
};
export const WALL_HEIGHT_RANGE: ValueRange = { min: LIMITS.minWallHeightCm, max: LIMITS.maxWallHeightCm };
export const SOLID_BLOCK_RANGE: ValueRange = { min: MIN_SOLID_BLOCK_SIZE_CM, max: LIMITS.maxWallLengthCm };
export const CORNER_ANGLE_RANGE: ValueRange = { min: MIN_CORNER_ANGLE_DEG, max: MAX_CORNER_ANGLE_DEG };

export const COMMON_ANGLES_DEG = [45, 60, 90, 120, 135];

export function getCommonThicknessesCm(units: Units): number[] {
  return units === 'metric' ? [7.5, 10, 15, 20, 25, 30] : convertInches([3.5, 4.5, 6.5, 8, 10, 12]);
}

export function getCommonHeightsCm(wallKind: WallKind, units: Units): number[] {
  if (wallKind === 'railing') return units === 'metric' ? [90, 100, 110, 120] : convertInches([36, 42, 48]);
  return units === 'metric' ? [230, 240, 250, 270, 300] : convertInches([90, 96, 108, 120]);
}

export interface BlockSize {
  widthCm: number;
  depthCm: number;
}

/** A chimney breast if it stands against a wall, otherwise a column. */
export function getDefaultBlockSize(units: Units, isAgainstWall: boolean): BlockSize {
  const metricSizesCm = isAgainstWall ? [120, 35] : [30, 30];
  const [widthCm, depthCm] =
    units === 'metric' ? metricSizesCm : convertInches(isAgainstWall ? [48, 14] : [12, 12]);
  return { widthCm, depthCm };
}

export function getMostCommonWallSize(plan: Plan, dimension: 'thicknessCm' | 'heightCm'): number {
  const countBySize = new Map<number, number>();
  for (const wall of Object.values(plan.walls)) {
    if (wall.kind === 'wall') countBySize.set(wall[dimension], (countBySize.get(wall[dimension]) ?? 0) + 1);
  }
  const [mostCommon] = [...countBySize].sort(([, countA], [, countB]) => countB - countA);
  return (
    mostCommon?.[0] ?? (dimension === 'thicknessCm' ? DEFAULT_WALL_THICKNESS_CM : DEFAULT_WALL_HEIGHT_CM)
  );
}

/** The size that all walls share, as a label, or `Mixed`. */
export function describeWallSizes(plan: Plan, dimension: 'thicknessCm' | 'heightCm', units: Units): string {
  const sizeCm = getMostCommonWallSize(plan, dimension);
  const isMixed = Object.values(plan.walls).some(
    (wall) => wall.kind === 'wall' && wall[dimension] !== sizeCm,
  );
  return isMixed ? 'Mixed' : formatSize(sizeCm, units);
}
