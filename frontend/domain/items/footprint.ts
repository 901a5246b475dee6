import { getBounds, getDirectionFromAngle, type Bounds, type Point } from '@/domain/geometry';
import type { PlacedItem } from '@/types/plan';

// An item's local x axis runs along its width, and its local y axis from its back to its front.

/** The plan directions of an item's local axes. */
export function getItemAxes({ rotationDeg }: PlacedItem): { right: Point; front: Point } {
  const right = getDirectionFromAngle(rotationDeg);
  return { right, front: { x: 0 - right.y, y: right.x } };
}

export function getItemCenter({ x, y }: PlacedItem): Point {
  return { x, y };
}

export function getItemTopCm(item: PlacedItem): number {
  return item.elevationCm + item.heightCm;
}

/** Maps `[x, y]` pairs from -0.5 to 0.5 across the footprint, as in a symbol, to plan points. */
export function toFootprintPoints(item: PlacedItem, pairs: readonly (readonly number[])[]): Point[] {
  const { x: cosine, y: sine } = getDirectionFromAngle(item.rotationDeg);
  return pairs.map((pair) => {
    const localX = pair[0] * item.widthCm;
    const localY = pair[1] * item.depthCm;
    return { x: item.x + localX * cosine - localY * sine, y: item.y + localX * sine + localY * cosine };
  });
}

/** `point` in centimetres along the item's local axes, from its centre. */
export function toLocalPoint(item: PlacedItem, point: Point): Point {
  const { x: cosine, y: sine } = getDirectionFromAngle(item.rotationDeg);
  const deltaX = point.x - item.x;
  const deltaY = point.y - item.y;
  return { x: deltaX * cosine + deltaY * sine, y: deltaY * cosine - deltaX * sine };
}

// prettier-ignore
const UNIT_SQUARE = [[-0.5, -0.5], [0.5, -0.5], [0.5, 0.5], [-0.5, 0.5]];

const footprintCache = new WeakMap<PlacedItem, { corners: Point[]; bounds: Bounds }>();

function getCachedFootprint(item: PlacedItem): { corners: Point[]; bounds: Bounds } {
  let footprint = footprintCache.get(item);
  if (footprint === undefined) {
    const corners = toFootprintPoints(item, UNIT_SQUARE);
    footprint = { corners, bounds: getBounds(corners) };
    footprintCache.set(item, footprint);
  }
  return footprint;
}

/** The corners, clockwise: back left, back right, front right, front left. */
export function getItemFootprint(item: PlacedItem): Point[] {
  return getCachedFootprint(item).corners;
}

export function getItemBounds(item: PlacedItem): Bounds {
  return getCachedFootprint(item).bounds;
}

/** Whether `point` is inside the footprint by at least `marginCm`. */
export function isPointInFootprint(item: PlacedItem, point: Point, marginCm = 0): boolean {
  const { x, y } = toLocalPoint(item, point);
  return Math.abs(x) <= item.widthCm / 2 - marginCm && Math.abs(y) <= item.depthCm / 2 - marginCm;
}
