import { expandBounds, type Bounds } from '@/domain/geometry';
import { getPlanGeometry } from '@/domain/plan';
import type { Plan } from '@/types/plan';

import { MIN_TEXTURE_SCALE } from './floor';
import { getVisibleBounds, type ViewSize, type ViewTransform } from './viewTransform';

/** The part of a large plan, and the range of zoom, for which labels and floor textures are generated. */
export interface DetailRegion {
  bounds: Bounds;
  maxScale: number;
}

/** A plan with up to this many walls has all its labels and textures at once. */
const MAX_FULL_DETAIL_WALL_COUNT = 100;
const REGION_MARGIN_PX = 120;
const REGION_SCALE_RATIO = 1.25;

export function needsDetailRegion(plan: Plan): boolean {
  return getPlanGeometry(plan).walls.size > MAX_FULL_DETAIL_WALL_COUNT;
}

export function createDetailRegion(transform: ViewTransform, size: ViewSize): DetailRegion {
  return {
    bounds: expandBounds(getVisibleBounds(transform, size), REGION_MARGIN_PX / transform.scale),
    maxScale: transform.scale * REGION_SCALE_RATIO,
  };
}

export function doesRegionCoverView(region: DetailRegion, transform: ViewTransform, size: ViewSize): boolean {
  const visible = getVisibleBounds(transform, size);
  const { minX, minY, maxX, maxY } = region.bounds;
  return (
    transform.scale <= region.maxScale &&
    minX <= visible.minX &&
    minY <= visible.minY &&
    maxX >= visible.maxX &&
    maxY >= visible.maxY
  );
}

/** The `textureBounds` for `drawPlan`: the whole plan without a region, and `null` when textures would not show. */
export function getTextureBounds(plan: Plan, region: DetailRegion | null): Bounds | null {
  if (!region) return getPlanGeometry(plan).bounds;
  return region.maxScale > MIN_TEXTURE_SCALE * REGION_SCALE_RATIO ? region.bounds : null;
}
