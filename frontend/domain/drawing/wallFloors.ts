import type { WallFace } from '@/domain/plan';
import type { Plan, WallSide } from '@/types/plan';

import { getFloorInks } from './floorInks';
import type { ShapeColor } from './shape';

/** The floor colour on each side of a wall, or `null` where the side looks outside or into a solid block. */
export type WallFloors = Record<WallSide, string | null>;

export function getFloorColor(plan: Plan, face: WallFace): string | null {
  if (face.roomId === null) return null;
  const room = plan.rooms[face.roomId];
  return room.kind === 'solid' ? null : room.floorColor;
}

/** A line colour that contrasts with `floorColor`, or with the canvas where there is no floor. */
export function getLineColor(floorColor: string | null): ShapeColor {
  return floorColor === null ? 'wall' : getFloorInks(floorColor).primary;
}
