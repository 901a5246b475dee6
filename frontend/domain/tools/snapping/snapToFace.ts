import { getClosestPointOnSegment, getDistance, type Point } from '@/domain/geometry';
import { getPlanGeometry } from '@/domain/plan';
import type { WallFace } from '@/domain/plan/types';

import type { Snap, ToolContext } from '../types';
import { findAngleLine } from './angleLines';
import { projectOnLine } from './snapPoint';
import {
  createPointSnap,
  END_SNAP_PX,
  findNearbyWalls,
  findNearest,
  getDistanceToLine,
  WALL_SNAP_PX,
} from './snapTargets';

const FACE_CORNER_SNAP_PX = 14;

function getDistanceToFace(face: WallFace, point: Point): number {
  return getDistance(point, getClosestPointOnSegment(point, face.start, face.end));
}

/** Snaps one end of the tape to a corner or a face, and keeps the tape square to it when it nearly is. */
export function snapToFace(context: ToolContext, point: Point, otherEnd: Point | null): Snap | null {
  const { plan, scale } = context;
  const geometries = getPlanGeometry(plan).walls;
  const faces = findNearbyWalls(context, point, END_SNAP_PX).flatMap((wall) => {
    const geometry = geometries.get(wall.id);
    return geometry ? [geometry.left, geometry.right] : [];
  });
  const corners = faces.flatMap((face) => [face.start, face.end]);
  const corner = findNearest(corners, (other) => getDistance(other, point), FACE_CORNER_SNAP_PX / scale);
  if (corner) return createPointSnap(corner, 'corner');

  const face = findNearest(faces, (other) => getDistanceToFace(other, point), END_SNAP_PX / scale);
  if (face) {
    const foot = otherEnd && getClosestPointOnSegment(otherEnd, face.start, face.end);
    const isSquare = foot !== null && getDistance(foot, point) <= END_SNAP_PX / scale;
    return {
      point: isSquare ? foot : getClosestPointOnSegment(point, face.start, face.end),
      kind: 'wall',
      targetKey: `${face.wallId}:${face.side}:${isSquare}`,
      guides: [],
    };
  }
  if (!otherEnd) return null;

  const line = findAngleLine(otherEnd, point, [], scale);
  if (line.kind !== 'square' || getDistanceToLine(line, point) > WALL_SNAP_PX / scale) return null;
  return { point: projectOnLine(line, point), kind: 'alignment', targetKey: line.targetKey, guides: [line] };
}
