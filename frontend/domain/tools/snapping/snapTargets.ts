import {
  getBoundsAround,
  getDistance,
  getDistanceToSegment,
  getMidpoint,
  type Point,
} from '@/domain/geometry';
import {
  findWallsInBounds,
  getBodyThickness,
  getPlanGeometry,
  getWallDirection,
  getWallEnd,
  getWallStart,
} from '@/domain/plan';
import type { Junction } from '@/domain/plan/types';
import type { Wall } from '@/types/plan';

import type { Guide, Snap, SnapKind, ToolContext } from '../types';

export const END_SNAP_PX = 18;
export const MIDPOINT_SNAP_PX = 9;
export const WALL_SNAP_PX = 12;
export const GUIDE_SNAP_PX = 8;
/** A corner farther away than this is off the screen and gives no guide. */
const GUIDE_REACH_PX = 640;
export const ALIGNED_TOLERANCE_CM = 0.01;

export const HORIZONTAL: Point = { x: 1, y: 0 };
export const VERTICAL: Point = { x: 0, y: 1 };

/** What lies near the pointer and may be snapped to. */
export interface SnapTargets {
  /** Within guide reach. */
  junctions: Junction[];
  /** Within snap distance, nearest first. */
  walls: Wall[];
}

export interface SnapLine extends Guide {
  kind: SnapKind;
  targetKey: string;
}

export function getPointKey(point: Point): string {
  return `${Math.round(point.x * 10)},${Math.round(point.y * 10)}`;
}

export function createPointSnap(point: Point, kind: SnapKind): Snap {
  return { point: { x: point.x, y: point.y }, kind, targetKey: getPointKey(point), guides: [] };
}

/** A snap that lies on each of `guides` that is not `null`, or on the grid when there is none. */
export function createGuidedSnap(point: Point, guides: (SnapLine | null)[]): Snap {
  const lines = guides.filter((guide) => guide !== null);
  const targetKey = lines.map((line) => line.targetKey).join('+');
  return { point, kind: lines.length > 0 ? 'alignment' : 'grid', targetKey, guides: lines };
}

export function findNearest<Item>(
  items: readonly Item[],
  getItemDistance: (item: Item) => number,
  maxDistance: number,
): Item | null {
  let nearest: Item | null = null;
  let nearestDistance = maxDistance;
  for (const item of items) {
    const distance = getItemDistance(item);
    if (distance < nearestDistance) {
      nearest = item;
      nearestDistance = distance;
    }
  }
  return nearest;
}

/** The distance from `point` to the wall's body: negative inside it. */
export function getDistanceToWall(wall: Wall, point: Point): number {
  return getDistanceToSegment(point, getWallStart(wall), getWallEnd(wall)) - getBodyThickness(wall) / 2;
}

/** The walls whose body is within `radiusPx` of `point`, nearest first. */
export function findNearbyWalls({ plan, scale }: ToolContext, point: Point, radiusPx: number): Wall[] {
  const radiusCm = radiusPx / scale;
  return findWallsInBounds(plan, getBoundsAround(point, radiusCm))
    .map((wall) => ({ wall, distanceCm: getDistanceToWall(wall, point) }))
    .filter(({ distanceCm }) => distanceCm <= radiusCm)
    .sort((a, b) => a.distanceCm - b.distanceCm)
    .map(({ wall }) => wall);
}

export function findSnapTargets(context: ToolContext, point: Point): SnapTargets {
  const reachCm = GUIDE_REACH_PX / context.scale;
  return {
    junctions: getPlanGeometry(context.plan).junctions.filter(
      ({ x, y }) => Math.abs(x - point.x) <= reachCm && Math.abs(y - point.y) <= reachCm,
    ),
    walls: findNearbyWalls(context, point, WALL_SNAP_PX),
  };
}

export function findNearestEnd(targets: SnapTargets, point: Point, scale: number): Junction | null {
  return findNearest(targets.junctions, (junction) => getDistance(junction, point), END_SNAP_PX / scale);
}

export function findNearestMidpoint(targets: SnapTargets, point: Point, scale: number): Point | null {
  const midpoints = targets.walls.map((wall) => getMidpoint(getWallStart(wall), getWallEnd(wall)));
  return findNearest(midpoints, (midpoint) => getDistance(midpoint, point), MIDPOINT_SNAP_PX / scale);
}

export function createWallLine(wall: Wall): SnapLine {
  return { source: getWallStart(wall), direction: getWallDirection(wall), kind: 'wall', targetKey: wall.id };
}

export function getDistanceToLine({ source, direction }: Guide, point: Point): number {
  return Math.abs((point.x - source.x) * direction.y - (point.y - source.y) * direction.x);
}

/** The line along `direction` through a junction that passes nearest to `point`, within `toleranceCm`. */
export function findGuideLine(
  junctions: readonly Junction[],
  point: Point,
  direction: Point,
  toleranceCm: number,
): SnapLine | null {
  let source: Junction | null = null;
  let sourceOffsetCm = toleranceCm;
  for (const junction of junctions) {
    const offsetCm = Math.abs((point.x - junction.x) * direction.y - (point.y - junction.y) * direction.x);
    if (offsetCm > sourceOffsetCm + ALIGNED_TOLERANCE_CM) continue;
    const isOnSameLine = source !== null && offsetCm > sourceOffsetCm - ALIGNED_TOLERANCE_CM;
    if (source && isOnSameLine && getDistance(junction, point) >= getDistance(source, point)) continue;
    source = junction;
    sourceOffsetCm = offsetCm;
  }
  if (!source) return null;
  const linePosition = Math.round((source.x * direction.y - source.y * direction.x) * 10);
  return {
    source: { x: source.x, y: source.y },
    direction,
    kind: 'alignment',
    targetKey: `${getPointKey(direction)}:${linePosition}`,
  };
}

/** The nearest vertical and horizontal guide within `toleranceCm` of `point`. */
export function findAxisGuides(targets: SnapTargets, point: Point, toleranceCm: number): SnapLine[] {
  return [VERTICAL, HORIZONTAL]
    .map((direction) => findGuideLine(targets.junctions, point, direction, toleranceCm))
    .filter((line) => line !== null);
}
