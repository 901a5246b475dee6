import { PointMap, type Point } from '@/domain/geometry';
import type { Room } from '@/types/plan';

import type { Region } from './topology';

function isSameRing(polygon: Room['polygon'], ring: readonly Point[]): boolean {
  if (polygon.length !== ring.length) return false;
  for (let index = 0; index < ring.length; index++) {
    const pair = polygon[index];
    const point = ring[index];
    if (pair[0] !== point.x || pair[1] !== point.y) return false;
  }
  return true;
}

/** Orders rooms by precedence: the one edited last comes first, and the id breaks a tie. */
export function compareRoomsByRecency(a: Room, b: Room): number {
  return b.updatedAt - a.updatedAt || (a.id < b.id ? -1 : 1);
}

/** For each of `regions`, the enclosed room whose polygon is exactly its ring, if there is one. */
export function findRegionRooms(regions: readonly Region[], rooms: readonly Room[]): (Room | undefined)[] {
  const roomsByFirstCorner = new PointMap<Point & { rooms: Room[] }>();
  for (let index = 0; index < rooms.length; index++) {
    const room = rooms[index];
    if (!room.isEnclosed || room.polygon.length === 0) continue;
    const x = room.polygon[0][0];
    const y = room.polygon[0][1];
    const group = roomsByFirstCorner.get(x, y);
    if (group === undefined) roomsByFirstCorner.add({ x, y, rooms: [room] });
    else group.rooms.push(room);
  }
  return regions.map(({ ring }) => {
    const candidates = roomsByFirstCorner.get(ring[0].x, ring[0].y)?.rooms ?? [];
    let match: Room | undefined;
    for (let index = 0; index < candidates.length; index++) {
      const room = candidates[index];
      if (!isSameRing(room.polygon, ring)) continue;
      if (match === undefined || compareRoomsByRecency(room, match) < 0) match = room;
    }
    return match;
  });
}
