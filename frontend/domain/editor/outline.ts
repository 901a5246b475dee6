import {
  findRoomAt,
  getMeasuredFaces,
  getOpeningsOfWall,
  getPlanGeometry,
  getWallEndpoint,
  type WallSideReference,
} from '@/domain/plan';
import type { Selection } from '@/domain/tools/types';
import type { Plan, Room } from '@/types/plan';

import { getRoomName } from './descriptions';

/** Each wall followed by its openings, and then every corner once. */
function listWallSelections(plan: Plan, sides: readonly WallSideReference[]): Selection[] {
  const selectionByKey = new Map<string, Selection>();
  for (const { wallId, side } of sides) {
    selectionByKey.set(`${wallId} ${side}`, { type: 'wall', wallId, side });
    for (const { id } of getOpeningsOfWall(plan, wallId))
      selectionByKey.set(id, { type: 'opening', openingId: id });
  }
  for (const { wallId } of sides) {
    for (const end of ['start', 'end'] as const) {
      const point = getWallEndpoint(plan.walls[wallId], end);
      selectionByKey.set(`${point.x} ${point.y}`, { type: 'corner', point });
    }
  }
  return [...selectionByKey.values()];
}

/** The items whose centre is in the room, or in no room for `null`, from the top of the plan down. */
function listItemSelections(plan: Plan, roomId: string | null): Selection[] {
  return Object.values(plan.items)
    .filter((item) => (findRoomAt(plan, item)?.id ?? null) === roomId)
    .sort((itemA, itemB) => itemA.y - itemB.y || itemA.x - itemB.x)
    .map(({ id }) => ({ type: 'item', itemId: id }));
}

/** The enclosed rooms in alphabetical order. */
export function listRooms(plan: Plan): Room[] {
  return Object.values(plan.rooms)
    .filter((room) => room.isEnclosed)
    .sort((roomA, roomB) => getRoomName(roomA).localeCompare(getRoomName(roomB)));
}

export function listRoomSelections(plan: Plan, roomId: string): Selection[] {
  return [
    { type: 'room', roomId },
    ...listItemSelections(plan, roomId),
    ...listWallSelections(plan, getPlanGeometry(plan).rooms.get(roomId)?.sides ?? []),
  ];
}

/** The items in no room, and the walls that bound none, with their openings and corners. */
export function listSelectionsOutsideRooms(plan: Plan): Selection[] {
  const sides = [...getPlanGeometry(plan).walls]
    .filter(([, { left, right }]) => !left.roomId && !right.roomId)
    .map(([wallId, { left }]) => getMeasuredFaces(plan, wallId)[0] ?? left);
  return [...listItemSelections(plan, null), ...listWallSelections(plan, sides)];
}
