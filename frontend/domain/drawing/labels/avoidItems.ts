import {
  doBoundsIntersect,
  expandBounds,
  getBounds,
  getBoundsAround,
  isPointInRings,
  type Bounds,
  type Point,
} from '@/domain/geometry';

import { getClearScale, type BoxPosition, type BoxSize } from './boxPosition';

type Rings = readonly (readonly Point[])[];

/** Something that a label should not cover. Text over a rug, with its low `weight`, is better than over a bed. */
export interface LabelObstacle extends Bounds {
  weight: number;
}

const SEARCH_RADIUS_CM = 300;
const STEP_COUNT = 16;
/** A label stays far enough from the walls to show down to this fraction of the view scale. */
const MIN_VISIBLE_SCALE_RATIO = 0.8;
/** A label moves this far to uncover all of itself, and proportionally less for less. */
const FULL_COVERAGE_COST_CM = 1500;

function getCoveredAreaCm2(center: Point, halfSize: Point, obstacles: readonly LabelObstacle[]): number {
  let areaCm2 = 0;
  for (let index = 0; index < obstacles.length; index++) {
    const { minX, minY, maxX, maxY, weight } = obstacles[index];
    const widthCm = Math.min(maxX, center.x + halfSize.x) - Math.max(minX, center.x - halfSize.x);
    if (widthCm <= 0) continue;
    const heightCm = Math.min(maxY, center.y + halfSize.y) - Math.max(minY, center.y - halfSize.y);
    if (heightCm > 0) areaCm2 += widthCm * heightCm * weight;
  }
  return areaCm2;
}

function getSteps(min: number, max: number): number[] {
  return Array.from({ length: STEP_COUNT + 1 }, (_, index) => min + ((max - min) * index) / STEP_COUNT);
}

/**
 * The position near `position` where the box fits on the floor and covers the least of `obstacles` at `viewScale`.
 * `costCm` weighs how far it has moved and how much of it is still covered.
 */
export function avoidObstacles(
  position: BoxPosition,
  size: BoxSize,
  floorRings: Rings,
  obstacles: readonly LabelObstacle[],
  viewScale: number,
): BoxPosition & { costCm: number } {
  const { anchor } = position;
  const scale = Math.max(position.minScale, viewScale);
  const halfSize = { x: size.widthPx / scale / 2, y: size.heightPx / scale / 2 };
  const searchBounds = getBoundsAround(anchor, SEARCH_RADIUS_CM);
  const reach = expandBounds(searchBounds, Math.max(halfSize.x, halfSize.y));
  const nearbyObstacles = obstacles.filter((obstacle) => doBoundsIntersect(obstacle, reach));
  const costPerAreaCm2 = FULL_COVERAGE_COST_CM / (4 * halfSize.x * halfSize.y);

  let best = position;
  let bestCostCm = getCoveredAreaCm2(anchor, halfSize, nearbyObstacles) * costPerAreaCm2;
  if (!(bestCostCm > 0)) return { anchor, minScale: position.minScale, costCm: 0 };

  const floor = getBounds(floorRings[0]);
  const maxMinScale = Math.max(position.minScale, viewScale * MIN_VISIBLE_SCALE_RATIO);
  const marginX = size.widthPx / maxMinScale / 2 + 1;
  const marginY = size.heightPx / maxMinScale / 2 + 1;
  const columns = getSteps(
    Math.max(searchBounds.minX, floor.minX + marginX),
    Math.min(searchBounds.maxX, floor.maxX - marginX),
  );
  const rows = getSteps(
    Math.max(searchBounds.minY, floor.minY + marginY),
    Math.min(searchBounds.maxY, floor.maxY - marginY),
  );
  for (const y of rows) {
    for (const x of [anchor.x, ...columns]) {
      const distanceCm = Math.hypot(x - anchor.x, y - anchor.y);
      if (distanceCm >= bestCostCm) continue;
      const center = { x, y };
      const costCm = distanceCm + getCoveredAreaCm2(center, halfSize, nearbyObstacles) * costPerAreaCm2;
      if (costCm >= bestCostCm || !isPointInRings(center, floorRings)) continue;
      const minScale = getClearScale(center, size, floorRings);
      if (minScale > maxMinScale) continue;
      best = { anchor: center, minScale };
      bestCostCm = costCm;
    }
  }
  return { anchor: best.anchor, minScale: best.minScale, costCm: bestCostCm };
}
