import { getSignedDistanceToLine, type Point } from '@/domain/geometry';
import { getOppositeSide, getPlanGeometry, getWallEnd, getWallStart } from '@/domain/plan';
import type { Wall, WallSide } from '@/types/plan';

import type { ToolContext } from '../types';

/** A finger this close to the centre line has not chosen a side. */
const SIDE_TOLERANCE_PX = 8;

/** The side of `wall` that a touch at `point` means. A touch on an outer wall means its room's side. */
export function getTouchedSide({ plan, scale }: ToolContext, wall: Wall, point: Point): WallSide {
  const distanceCm = getSignedDistanceToLine(point, getWallStart(wall), getWallEnd(wall));
  const side = distanceCm >= 0 ? 'left' : 'right';
  const geometry = getPlanGeometry(plan).walls.get(wall.id);
  if (!geometry || Math.abs(distanceCm) * scale > SIDE_TOLERANCE_PX) return side;

  const otherSide = getOppositeSide(side);
  return geometry[side].roomId === null && geometry[otherSide].roomId !== null ? otherSide : side;
}
