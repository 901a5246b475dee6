import {
  getClosestPointOnSegment,
  getDistance,
  getDotProduct,
  intersectLines,
  movePoint,
  subtractPoints,
  type Point,
} from '@/domain/geometry';
import { getWallEnd, getWallStart } from '@/domain/plan';
import type { Wall } from '@/types/plan';

import type { Snap, ToolContext } from '../types';
import { roundLength } from './lengthStep';
import {
  createPointSnap,
  createWallLine,
  findAxisGuides,
  findNearestEnd,
  findNearestMidpoint,
  findSnapTargets,
  GUIDE_SNAP_PX,
  type SnapLine,
  type SnapTargets,
} from './snapTargets';

/** Lines that cross at a shallow angle meet far from the pointer; such a crossing is ignored. */
const CROSSING_SNAP_PX = 20;

/** The snap at the crossing of two lines, if it is within `maxDistanceCm` of `point`. It has `line`'s kind. */
export function snapToCrossing(
  line: SnapLine,
  otherLine: SnapLine,
  point: Point,
  maxDistanceCm: number,
): Snap | null {
  const crossing = intersectLines(line.source, line.direction, otherLine.source, otherLine.direction);
  if (!crossing || getDistance(crossing, point) > maxDistanceCm) return null;
  return {
    point: crossing,
    kind: line.kind,
    targetKey: `${line.targetKey}+${otherLine.targetKey}`,
    guides: [line, otherLine].filter(({ kind }) => kind === 'alignment'),
  };
}

export function projectOnLine({ source, direction }: SnapLine, point: Point): Point {
  return movePoint(source, direction, getDotProduct(subtractPoints(point, source), direction));
}

/** Moves the snap onto the wall if it lies past one of the wall's ends. */
export function clampSnapToWall(snap: Snap, wall: Wall): Snap {
  return { ...snap, point: getClosestPointOnSegment(snap.point, getWallStart(wall), getWallEnd(wall)) };
}

/** The snap on `line` at a round distance from its source. */
export function snapToLine(context: ToolContext, line: SnapLine, point: Point): Snap {
  const distanceCm = roundLength(context, getDotProduct(subtractPoints(point, line.source), line.direction));
  return {
    point: movePoint(line.source, line.direction, distanceCm),
    kind: line.kind,
    targetKey: line.targetKey,
    guides: line.kind === 'alignment' ? [line] : [],
  };
}

function snapToLines(context: ToolContext, [line, ...otherLines]: SnapLine[], point: Point): Snap {
  for (const otherLine of otherLines) {
    const snap = snapToCrossing(line, otherLine, point, CROSSING_SNAP_PX / context.scale);
    if (snap) return snap;
  }
  return snapToLine(context, line, point);
}

/** Snaps to the first of: a wall end, a midpoint, a wall, a guide, one of `extraLines`, the grid. */
export function snapPoint(
  context: ToolContext,
  point: Point,
  targets: SnapTargets = findSnapTargets(context, point),
  extraLines: SnapLine[] = [],
): Snap {
  const end = findNearestEnd(targets, point, context.scale);
  if (end) return createPointSnap(end, 'end');
  const midpoint = findNearestMidpoint(targets, point, context.scale);
  if (midpoint) return createPointSnap(midpoint, 'midpoint');

  const lines = [...findAxisGuides(targets, point, GUIDE_SNAP_PX / context.scale), ...extraLines];
  const wall = targets.walls.at(0);
  if (wall) return clampSnapToWall(snapToLines(context, [createWallLine(wall), ...lines], point), wall);
  if (lines.length > 0) return snapToLines(context, lines, point);
  return createPointSnap({ x: roundLength(context, point.x), y: roundLength(context, point.y) }, 'grid');
}
