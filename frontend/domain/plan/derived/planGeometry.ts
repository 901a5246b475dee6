import { getBounds, type Bounds, type Point } from '@/domain/geometry';
import type { Plan } from '@/types/plan';

import type { HalfEdge, Vertex } from '../topology/halfEdges';
import { findRegionRooms } from '../topology/regionRooms';
import { getTopology, type Topology } from '../topology/topology';
import type { Junction, PlanGeometry, RoomGeometry, WallGeometry } from '../types';
import { getRoomGeometry } from './roomGeometry';
import { getWallGeometry } from './wallGeometry';

export function createJunction({ x, y, outgoing }: Vertex): Junction {
  const wallEnds: Junction['wallEnds'] = [];
  for (let index = 0; index < outgoing.length; index++) {
    const { wall, side } = outgoing[index];
    wallEnds.push({ wallId: wall.id, end: side === 'right' ? 'start' : 'end' });
  }
  return { x, y, wallEnds };
}

/** Only a wall with a side outside every room can reach the bounds. */
function getOutlineBounds(walls: Iterable<WallGeometry>): Bounds | null {
  const points: Point[] = [];
  for (const { outline, left, right } of walls) {
    if (left.roomId === null || right.roomId === null) points.push(...outline, left.start, left.end);
  }
  return points.length > 0 ? getBounds(points) : null;
}

function assignRoomId(roomIds: (string | null)[], boundary: readonly HalfEdge[], roomId: string): void {
  for (let index = 0; index < boundary.length; index++) roomIds[boundary[index].index] = roomId;
}

function createPlanGeometry(
  { vertices, halfEdges, regions }: Topology,
  storedRooms: Plan['rooms'],
): PlanGeometry {
  const regionRooms = findRegionRooms(regions, Object.values(storedRooms));
  const rooms = new Map<string, RoomGeometry>();
  const roomIds = new Array<string | null>(halfEdges.length).fill(null);
  for (let index = 0; index < regions.length; index++) {
    const room = regionRooms[index];
    if (room === undefined) continue;
    const { boundaries } = regions[index];
    rooms.set(room.id, getRoomGeometry(room, regions[index]));
    for (let position = 0; position < boundaries.length; position++) {
      assignRoomId(roomIds, boundaries[position], room.id);
    }
  }
  const walls = new Map<string, WallGeometry>();
  for (let index = 0; index < halfEdges.length; index += 2) {
    const rightSide = halfEdges[index];
    walls.set(rightSide.wall.id, getWallGeometry(rightSide, roomIds[index + 1], roomIds[index]));
  }
  return { walls, rooms, junctions: vertices.map(createJunction), bounds: getOutlineBounds(walls.values()) };
}

const geometryCache = new WeakMap<Topology, { rooms: Plan['rooms']; geometry: PlanGeometry }>();

/** Everything derived from a repaired plan. Memoised, and unaffected by openings and by the colours of walls. */
export function getPlanGeometry(plan: Plan): PlanGeometry {
  const topology = getTopology(plan.walls);
  const cached = geometryCache.get(topology);
  if (cached?.rooms === plan.rooms) return cached.geometry;
  const geometry = createPlanGeometry(topology, plan.rooms);
  geometryCache.set(topology, { rooms: plan.rooms, geometry });
  return geometry;
}

/** The floor area of every enclosed room. A solid room has 0. */
export function getRoomAreas(plan: Plan): { roomId: string; floorAreaCm2: number }[] {
  return Array.from(getPlanGeometry(plan).rooms, ([roomId, { floorAreaCm2 }]) => ({ roomId, floorAreaCm2 }));
}
