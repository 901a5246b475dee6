import { addAdjacentRoom, type RoomShape } from '@/domain/edits';
import type { Plan } from '@/types/plan';

import type { ScreenDirection } from './screenDirections';
import type { RoomPlacement } from './sheets';

const DIRECTIONS: ScreenDirection[] = ['right', 'down', 'left', 'up'];

/** Puts `shape` on the first free side of the room, or on its right if none is free. */
export function createRoomPlacement(plan: Plan, shape: RoomShape, roomId: string): RoomPlacement {
  const placements = DIRECTIONS.map((direction): RoomPlacement => ({
    shape,
    roomId,
    direction,
    alignment: 'start',
  }));
  const freePlacement = placements.find((placement) => addAdjacentRoom(plan, placement).status === 'applied');
  return freePlacement ?? placements[0];
}

/** The most recently edited room that is not a solid block, or `null` if the plan has none. */
export function findLatestRoomId(plan: Plan): string | null {
  const rooms = Object.values(plan.rooms).filter((room) => room.isEnclosed && room.kind !== 'solid');
  if (rooms.length === 0) return null;
  return rooms.reduce((latest, room) => (room.updatedAt >= latest.updatedAt ? room : latest)).id;
}
