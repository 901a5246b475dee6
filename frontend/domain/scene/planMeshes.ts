import { memoizeByEntity } from '@/domain/drawing/entityCache';
import { getGeometriesBesideRailings } from '@/domain/drawing/railingJoins';
import {
  DEFAULT_WALL_HEIGHT_CM,
  getOpeningsOfWall,
  getPlanGeometry,
  type RoomGeometry,
  type WallGeometry,
} from '@/domain/plan';
import type { Plan, Room } from '@/types/plan';

import { createRoomMeshes, type RoomWall } from './roomMeshes';
import type { EntityMeshes } from './types';
import { createWallMeshes, type SideKinds } from './wallMeshes';

const getWallMeshes = memoizeByEntity(createWallMeshes);
const getRoomMeshes = memoizeByEntity(createRoomMeshes);

/** A room that only half-height walls bound still gets a ceiling to stand under. */
const MIN_CEILING_HEIGHT_CM = 180;

export function getSideKinds(plan: Plan, { left, right }: WallGeometry): SideKinds {
  return {
    left: left.roomId === null ? null : plan.rooms[left.roomId].kind,
    right: right.roomId === null ? null : plan.rooms[right.roomId].kind,
  };
}

export function getRoomWalls(plan: Plan, { sides }: RoomGeometry): RoomWall[] {
  const { walls } = getPlanGeometry(plan);
  return sides.flatMap(({ wallId, side }) => {
    const face = walls.get(wallId)?.[side];
    return face && plan.walls[wallId].kind === 'wall' ? [{ wall: plan.walls[wallId], face }] : [];
  });
}

export function getRoomHeightCm(room: Room, roomWalls: readonly RoomWall[]): number {
  const heightsCm = roomWalls.map(({ wall }) => wall.heightCm);
  if (room.kind === 'solid') return heightsCm.length > 0 ? Math.min(...heightsCm) : 0;
  const tallestCm = Math.max(0, ...heightsCm);
  return tallestCm >= MIN_CEILING_HEIGHT_CM ? tallestCm : DEFAULT_WALL_HEIGHT_CM;
}

/** Everything in a repaired plan but its items. An entity is meshed again only when it or a neighbour changes. */
export function getPlanMeshes(plan: Plan): EntityMeshes[] {
  const { walls, rooms } = getPlanGeometry(plan);
  const geometriesBesideRailings = getGeometriesBesideRailings(plan);
  const entityMeshes: EntityMeshes[] = [];
  walls.forEach((geometry, wallId) => {
    const { outline } = geometriesBesideRailings.get(wallId) ?? geometry;
    const openings = getOpeningsOfWall(plan, wallId);
    entityMeshes.push(
      getWallMeshes(plan.walls[wallId], geometry, outline, openings, getSideKinds(plan, geometry)),
    );
  });
  rooms.forEach((geometry, roomId) => {
    const room = plan.rooms[roomId];
    const roomWalls = getRoomWalls(plan, geometry);
    entityMeshes.push(getRoomMeshes(room, geometry.floorRings, roomWalls, getRoomHeightCm(room, roomWalls)));
  });
  return entityMeshes;
}
