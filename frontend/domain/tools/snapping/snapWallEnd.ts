import { arePointsClose, getDistance, getDistanceToSegment, type Point } from '@/domain/geometry';
import { getBodyThickness, getWallEnd, getWallStart } from '@/domain/plan';

import type { Snap, ToolContext } from '../types';
import { findAngleLine } from './angleLines';
import { clampSnapToWall, projectOnLine, snapToCrossing, snapToLine } from './snapPoint';
import {
  ALIGNED_TOLERANCE_CM,
  createPointSnap,
  createWallLine,
  END_SNAP_PX,
  findAxisGuides,
  findNearestEnd,
  findNearestMidpoint,
  findSnapTargets,
  getDistanceToWall,
  GUIDE_SNAP_PX,
  WALL_SNAP_PX,
  findNearbyWalls,
  type SnapLine,
  type SnapTargets,
} from './snapTargets';

/** A joined corner wins over a square junction with a wall unless it is this much farther from the pointer. */
const CORNER_PREFERENCE_PX = 5;

/** The point where the angle line meets a wall near `pointOnLine`. */
function snapToWallCrossing(context: ToolContext, line: SnapLine, pointOnLine: Point): Snap | null {
  for (const wall of findNearbyWalls(context, pointOnLine, WALL_SNAP_PX)) {
    const maxDistanceCm = END_SNAP_PX / context.scale + getBodyThickness(wall);
    const snap = snapToCrossing(createWallLine(wall), line, pointOnLine, maxDistanceCm);
    if (!snap || arePointsClose(snap.point, line.source)) continue;
    const offsetCm = getDistanceToSegment(snap.point, getWallStart(wall), getWallEnd(wall));
    if (offsetCm <= ALIGNED_TOLERANCE_CM) return snap;
  }
  return null;
}

function snapToGuideCrossing(
  targets: SnapTargets,
  line: SnapLine,
  pointOnLine: Point,
  scale: number,
): Snap | null {
  for (const guide of findAxisGuides(targets, pointOnLine, GUIDE_SNAP_PX / scale)) {
    const snap = snapToCrossing(guide, line, pointOnLine, (GUIDE_SNAP_PX * Math.SQRT2) / scale);
    if (snap && !arePointsClose(snap.point, line.source)) return snap;
  }
  return null;
}

/**
 * Snaps the moving end of a wall drawn from `start`. Unless it lands on another wall, the wall keeps to
 * a 15° step. A snap of kind "square" or "angle" leaves the length free.
 */
export function snapWallEnd(
  context: ToolContext,
  start: Point,
  referenceAnglesDeg: readonly number[],
  point: Point,
): Snap {
  const { scale } = context;
  const allTargets = findSnapTargets(context, point);
  const targets: SnapTargets = {
    junctions: allTargets.junctions.filter((junction) => !arePointsClose(junction, start)),
    walls: allTargets.walls.filter((wall) => getDistanceToWall(wall, start) > 0),
  };
  const line = findAngleLine(start, point, referenceAnglesDeg, scale);
  const pointOnLine = projectOnLine(line, point);
  const wallCrossing = snapToWallCrossing(context, line, pointOnLine);
  const squareCrossing = line.kind === 'square' ? wallCrossing : null;

  const end = findNearestEnd(targets, point, scale);
  const isSquareCrossingNearer =
    end !== null &&
    squareCrossing !== null &&
    end.wallEnds.length > 1 &&
    getDistance(squareCrossing.point, point) + CORNER_PREFERENCE_PX / scale < getDistance(end, point);
  if (end && !isSquareCrossingNearer) return createPointSnap(end, 'end');

  const midpoint = findNearestMidpoint(targets, squareCrossing?.point ?? point, scale);
  if (midpoint && (!squareCrossing || arePointsClose(squareCrossing.point, midpoint))) {
    return createPointSnap(midpoint, 'midpoint');
  }
  if (wallCrossing) return wallCrossing;

  const wall = targets.walls.at(0);
  if (wall && line.kind !== 'square')
    return clampSnapToWall(snapToLine(context, createWallLine(wall), point), wall);

  const snap = snapToGuideCrossing(targets, line, pointOnLine, scale) ?? {
    point: pointOnLine,
    kind: line.kind,
    targetKey: line.targetKey,
  };
  return { ...snap, guides: findAxisGuides(targets, snap.point, ALIGNED_TOLERANCE_CM) };
}
