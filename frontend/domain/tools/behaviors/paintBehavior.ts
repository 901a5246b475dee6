import { paintWallSide, updateRoom } from '@/domain/edits';
import { findRoomAt } from '@/domain/plan';
import type { FloorMaterial } from '@/types/plan';

import { TOUCH_TOLERANCE_PX } from '../hitTesting/findHits';
import { getTouchedSide } from '../hitTesting/wallSide';
import { createEditOutcome } from '../outcomes';
import { findNearbyWalls } from '../snapping/snapTargets';
import type { ToolBehavior } from '../types';

/** Inside a room the floor competes with the walls, so a wall's reach is shorter there. */
const INSIDE_TOLERANCE_PX = 14;

export function createPaintBehavior(color: string, floorMaterial: FloorMaterial | null): ToolBehavior {
  return {
    handleTap(context, point) {
      const { plan } = context;
      const room = findRoomAt(plan, point);
      const nearbyWalls = findNearbyWalls(context, point, room ? INSIDE_TOLERANCE_PX : TOUCH_TOLERANCE_PX);
      const wall = nearbyWalls.find(({ kind }) => kind !== 'divider');
      if (wall) {
        const side = getTouchedSide(context, wall, point);
        return createEditOutcome(paintWallSide(plan, { wallId: wall.id, side, color }));
      }
      if (!room || room.kind === 'solid') return { effects: [] };
      return createEditOutcome(
        updateRoom(plan, {
          roomId: room.id,
          floorColor: color,
          floorMaterial: floorMaterial ?? room.floorMaterial,
        }),
      );
    },

    startDrag: () => null,
  };
}
