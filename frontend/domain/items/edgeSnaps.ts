import { expandBounds, getBounds, getDotProduct, type Bounds, type Point } from '@/domain/geometry';
import type { ProductIndex } from '@/types/catalog';
import type { PlacedItem, Plan } from '@/types/plan';

import { getItemAxes, getItemBounds, getItemFootprint, getItemTopCm, toLocalPoint } from './footprint';
import { getItemRole } from './products';
import { CONTACT_TOLERANCE_CM, findItemsInBounds } from './queries';
import { findSolidFaces } from './wallFaces';
import { PARALLEL_COSINE } from './wallPlacement';

export type LocalAxis = 'x' | 'y';

/** A shift along one of an item's local axes that brings the edge on the side `sign` to a target. */
export interface EdgeSnap {
  kind: 'wall' | 'item';
  targetKey: string;
  axis: LocalAxis;
  sign: number;
  shiftCm: number;
}

/** Neighbours attract less than walls, so that a small gap can still be left between two pieces. */
const NEIGHBOR_REACH_RATIO = 0.6;
const ANGLE_TOLERANCE_DEG = 0.5;

function getHalfSizeCm(item: PlacedItem, axis: LocalAxis): number {
  return (axis === 'x' ? item.widthCm : item.depthCm) / 2;
}

function getRange({ minX, minY, maxX, maxY }: Bounds, axis: LocalAxis): [min: number, max: number] {
  return axis === 'x' ? [minX, maxX] : [minY, maxY];
}

function getLocalBounds(item: PlacedItem, points: readonly Point[]): Bounds {
  return getBounds(points.map((point) => toLocalPoint(item, point)));
}

/** The gap between `item` and `localBounds` across `axis`. It is negative where they lie side by side. */
function getCrossGapCm(item: PlacedItem, localBounds: Bounds, axis: LocalAxis): number {
  const crossAxis = axis === 'x' ? 'y' : 'x';
  const [min, max] = getRange(localBounds, crossAxis);
  return Math.max(min, -max) - getHalfSizeCm(item, crossAxis);
}

/** A wall also pushes out an item that reaches into it, for as long as the item's centre is in front of it. */
function findWallSnaps(plan: Plan, item: PlacedItem, axis: LocalAxis, reachCm: number): EdgeSnap[] {
  const direction = getItemAxes(item)[axis === 'x' ? 'right' : 'front'];
  return findSolidFaces(plan, expandBounds(getItemBounds(item), reachCm)).flatMap((face): EdgeSnap[] => {
    const cosine = getDotProduct(face.normal, direction);
    if (Math.abs(cosine) < PARALLEL_COSINE) return [];
    const bounds = getLocalBounds(item, [face.start, face.end]);
    const sign = cosine > 0 ? -1 : 1;
    const distanceCm = Math.min(...getRange(bounds, axis).map((position) => sign * position));
    const gapCm = distanceCm - getHalfSizeCm(item, axis);
    const isBeside = getCrossGapCm(item, bounds, axis) < -CONTACT_TOLERANCE_CM;
    if (!isBeside || gapCm > reachCm || distanceCm < -face.wall.thicknessCm / 2) return [];
    return [{ kind: 'wall', targetKey: face.key, axis, sign, shiftCm: sign * gapCm }];
  });
}

/** Whether two items are square to each other and meant to abut. A seat must slide freely under a table. */
function canAbut(item: PlacedItem, other: PlacedItem, products: ProductIndex): boolean {
  const roles = [item, other].map((candidate) => getItemRole(candidate, products));
  const skewDeg = Math.abs(item.rotationDeg - other.rotationDeg) % 90;
  return (
    other.id !== item.id &&
    Math.min(skewDeg, 90 - skewDeg) <= ANGLE_TOLERANCE_DEG &&
    !roles.includes('rug') &&
    !(roles.includes('seat') && roles.includes('table')) &&
    Math.min(getItemTopCm(item), getItemTopCm(other)) >
      Math.max(item.elevationCm, other.elevationCm) + CONTACT_TOLERANCE_CM
  );
}

/** An edge meets the facing edge of a neighbour, and the back lines up with that of a neighbour beside it. */
function findNeighborSnaps(
  plan: Plan,
  item: PlacedItem,
  axis: LocalAxis,
  reachCm: number,
  products: ProductIndex,
): EdgeSnap[] {
  const halfSizeCm = getHalfSizeCm(item, axis);
  return findItemsInBounds(plan, expandBounds(getItemBounds(item), reachCm))
    .filter((other) => canAbut(item, other, products))
    .flatMap((other): EdgeSnap[] => {
      const bounds = getLocalBounds(item, getItemFootprint(other));
      const [min, max] = getRange(bounds, axis);
      const crossGapCm = getCrossGapCm(item, bounds, axis);
      const target = { kind: 'item', targetKey: other.id, axis } as const;
      if (crossGapCm >= -CONTACT_TOLERANCE_CM) {
        const isTouching = axis === 'y' && crossGapCm <= CONTACT_TOLERANCE_CM;
        return isTouching ? [{ ...target, sign: -1, shiftCm: min + halfSizeCm }] : [];
      }
      return [
        { ...target, sign: 1, shiftCm: min - halfSizeCm },
        { ...target, sign: -1, shiftCm: max + halfSizeCm },
      ];
    })
    .filter(({ shiftCm }) => Math.abs(shiftCm) <= reachCm);
}

/** The smallest shift along `axis` that brings an edge of `item` to a wall or to a neighbour. */
export function findEdgeSnap(
  plan: Plan,
  item: PlacedItem,
  axis: LocalAxis,
  reachCm: number,
  products: ProductIndex,
): EdgeSnap | undefined {
  return [
    ...findWallSnaps(plan, item, axis, reachCm),
    ...findNeighborSnaps(plan, item, axis, reachCm * NEIGHBOR_REACH_RATIO, products),
  ]
    .sort((a, b) => Math.abs(a.shiftCm) - Math.abs(b.shiftCm))
    .at(0);
}
