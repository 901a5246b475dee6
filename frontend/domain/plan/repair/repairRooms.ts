import {
  createGridIndex,
  getBounds,
  getOverlapArea,
  getPolygonArea,
  toCoordinatePairs,
  toPoints,
  type GridIndex,
  type Point,
} from '@/domain/geometry';
import type { Plan, Room } from '@/types/plan';

import { updateCollection } from '../changeSet';
import { createRoom, DEFAULT_FLOOR_COLOR } from '../entities';
import { compareRoomsByRecency, findRegionRooms } from '../topology/regionRooms';
import { getTopology, type Region } from '../topology/topology';
import type { IdFactory } from './repairIds';
import { matchRoomsByOverlap } from './roomMatching';

export const MAX_OPENED_ROOM_COUNT = 50;

interface RoomShape {
  readonly room: Room;
  readonly ring: readonly Point[];
}

function createRoomIndex(rooms: readonly Room[]): GridIndex<RoomShape> {
  const shapes = rooms
    .filter((room) => room.isEnclosed)
    .map((room) => ({ room, ring: toPoints(room.polygon) }));
  return createGridIndex(
    shapes,
    shapes.map(({ ring }) => getBounds(ring)),
  );
}

/** The room that `region` was split from: the smallest larger one that covers most of it. */
function findParentRoom(roomIndex: GridIndex<RoomShape>, region: Region): Room | undefined {
  let parent: Room | undefined;
  let parentArea = Infinity;
  for (const { room, ring } of roomIndex.search(getBounds(region.ring))) {
    const area = getPolygonArea(ring);
    if (area < region.ringArea || area >= parentArea) continue;
    if (getOverlapArea(ring, region.ring) < region.ringArea / 2) continue;
    parent = room;
    parentArea = area;
  }
  return parent;
}

/** The seed includes the walls' timestamps, so that the id of a room that was deleted does not recur. */
function getRoomSeed({ boundaries, ring }: Region, walls: Plan['walls']): string {
  const wallVersions = boundaries[0].map(({ wall }) => `${wall.id}@${walls[wall.id].updatedAt}`).sort();
  return [...wallVersions, ...toCoordinatePairs(ring)].join();
}

function createRooms(
  regions: readonly Region[],
  walls: Plan['walls'],
  rooms: readonly Room[],
  createId: IdFactory,
): Room[] {
  const roomIndex = regions.length > 0 && rooms.length > 0 ? createRoomIndex(rooms) : undefined;
  return regions.map((region) => {
    const parent = roomIndex && findParentRoom(roomIndex, region);
    return createRoom({
      id: createId(() => getRoomSeed(region, walls)),
      polygon: toCoordinatePairs(region.ring),
      kind: parent?.kind,
      floorColor: parent?.floorColor,
      floorMaterial: parent?.floorMaterial,
    });
  });
}

function isBlank({ label, kind, floorColor, floorMaterial }: Room): boolean {
  return (
    label === null && kind === 'indoor' && floorColor === DEFAULT_FLOOR_COLOR && floorMaterial === 'plain'
  );
}

/** Rooms with nothing to bring back are forgotten first, and then the least recently edited. */
function getExcessRooms(openedRooms: readonly Room[]): Room[] {
  if (openedRooms.length <= MAX_OPENED_ROOM_COUNT) return [];
  return [...openedRooms]
    .sort((a, b) => Number(isBlank(a)) - Number(isBlank(b)) || compareRoomsByRecency(a, b))
    .slice(MAX_OPENED_ROOM_COUNT);
}

/** Gives each enclosed region of the joined `walls` exactly one room, and marks the other rooms as opened. */
export function repairRooms(walls: Plan['walls'], rooms: Plan['rooms'], createId: IdFactory): Plan['rooms'] {
  const { regions } = getTopology(walls);
  const roomList = Object.values(rooms);
  const regionRooms = findRegionRooms(regions, roomList);
  const unchangedRooms = new Set(regionRooms);
  const otherRooms = roomList.filter((room) => !unchangedRooms.has(room));
  const otherRegions = regions.filter((_, index) => regionRooms[index] === undefined);

  const matches = matchRoomsByOverlap(otherRooms, otherRegions);
  const matchedRooms = new Set(matches.values());
  const openedRooms = otherRooms.filter((room) => !matchedRooms.has(room));
  const newRegions = otherRegions.filter((region) => !matches.has(region));
  const upserts = [
    ...Array.from(matches, ([{ ring }, room]) => ({
      ...room,
      isEnclosed: true,
      polygon: toCoordinatePairs(ring),
    })),
    ...createRooms(newRegions, walls, roomList, createId),
    ...openedRooms.filter((room) => room.isEnclosed).map((room) => ({ ...room, isEnclosed: false })),
  ];
  const deletedIds = getExcessRooms(openedRooms).map((room) => room.id);
  return updateCollection(rooms, upserts, deletedIds);
}
