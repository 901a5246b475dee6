import { getOpeningFrame } from '@/domain/drawing/openingFrame';
import {
  getDirectionFromAngle,
  getDistance,
  intersectSegments,
  movePoint,
  type Point,
} from '@/domain/geometry';
import { getItemFootprint, getItemTopCm } from '@/domain/items';
import type { Opening, PlacedItem, Plan } from '@/types/plan';

export type Segment = readonly [Point, Point];

export const MAX_SIGHT_DISTANCE_CM = 800;
/** An item that spans this height hides what is behind it from a standing camera. */
const SIGHT_HEIGHT_CM = 140;

export function getRingSegments(ring: readonly Point[]): Segment[] {
  return ring.map((point, index) => [point, ring[(index + 1) % ring.length]]);
}

/** Hinged doors stand open at a right angle. */
export function getDoorLeaves(plan: Plan, opening: Opening): Segment[] {
  const { toPoint, widthCm, halfThicknessCm } = getOpeningFrame(plan.walls[opening.wallId], opening);
  const createLeaf = (alongCm: number, lengthCm: number): Segment => [
    toPoint(alongCm, halfThicknessCm),
    toPoint(alongCm, halfThicknessCm + lengthCm),
  ];
  if (opening.type !== 'door') return [];
  if (opening.style === 'single') return [createLeaf(0, widthCm)];
  return opening.style === 'double' ? [createLeaf(0, widthCm / 2), createLeaf(widthCm, widthCm / 2)] : [];
}

export function getTallItemSegments(item: PlacedItem): Segment[] {
  const isTall = item.elevationCm < SIGHT_HEIGHT_CM && getItemTopCm(item) > SIGHT_HEIGHT_CM;
  return isTall ? getRingSegments(getItemFootprint(item)) : [];
}

/** The distance from `origin` to the first of `obstacles` at `angleDeg`, up to `MAX_SIGHT_DISTANCE_CM`. */
export function getSightDistanceCm(origin: Point, angleDeg: number, obstacles: readonly Segment[]): number {
  let end = movePoint(origin, getDirectionFromAngle(angleDeg), MAX_SIGHT_DISTANCE_CM);
  for (const [from, to] of obstacles) end = intersectSegments(origin, end, from, to) ?? end;
  return getDistance(origin, end);
}
