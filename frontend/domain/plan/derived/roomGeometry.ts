import { getPerimeter, getPositiveRings, getSignedArea, type Point } from '@/domain/geometry';
import type { Room } from '@/types/plan';

import type { HalfEdge } from '../topology/halfEdges';
import type { Region } from '../topology/topology';
import type { RoomGeometry, WallSideReference } from '../types';
import type { WallShape } from '../wall';
import { getCorner, getFaceEnd, getFaceStart } from './corners';

const AREA_TOLERANCE_CM2 = 1;

/** The ring along the faces of `boundary`, or `null` when some face is wholly covered by its neighbours. */
function traceFaces(boundary: readonly HalfEdge[]): Point[] | null {
  const ring: Point[] = [];
  let startCorner = getCorner(boundary[0].previous, boundary[0]);
  for (let index = 0; index < boundary.length; index++) {
    const halfEdge = boundary[index];
    const endCorner = getCorner(halfEdge, halfEdge.next);
    if (startCorner.outgoingInset + endCorner.incomingInset > halfEdge.length) return null;
    ring.push(getFaceStart(halfEdge, startCorner.outgoingInset));
    if (endCorner.shape !== 'miter') ring.push(getFaceEnd(halfEdge, endCorner.incomingInset));
    startCorner = endCorner;
  }
  return ring;
}

/**
 * A self-intersecting ring whose winding number is positive exactly on the floor. Passing through the centre
 * of each inside corner makes every wall subtract its whole body, however short it is.
 */
function traceBodies(boundary: readonly HalfEdge[]): Point[] {
  return boundary.flatMap((halfEdge) => {
    const { next } = halfEdge;
    const { incomingInset, outgoingInset } = getCorner(halfEdge, next);
    return incomingInset + outgoingInset > 0
      ? [getFaceEnd(halfEdge, 0), next.origin, getFaceStart(next, 0)]
      : [getFaceEnd(halfEdge, incomingInset), getFaceStart(next, outgoingInset)];
  });
}

function createFloorRings(region: Region): Point[][] {
  const rings: Point[][] = [];
  for (let index = 0; index < region.boundaries.length; index++) {
    const ring = traceFaces(region.boundaries[index]);
    // In a sliver, steps between unequal thicknesses can turn the ring inside out with no face covered.
    const isInverted =
      ring === null || (index === 0 && getSignedArea(ring) > region.ringArea + AREA_TOLERANCE_CM2);
    if (isInverted) return getPositiveRings(region.boundaries.map(traceBodies), region.ring);
    rings.push(ring);
  }
  return rings;
}

function createRoomGeometry(room: Room, region: Region, halfEdges: readonly HalfEdge[]): RoomGeometry {
  const floorRings = createFloorRings(region);
  let floorAreaCm2 = 0;
  let perimeterCm = 0;
  for (let index = 0; index < floorRings.length; index++) {
    const ringArea = getSignedArea(floorRings[index]);
    floorAreaCm2 += ringArea;
    // The ring around a free-standing divider encloses nothing and is no edge of the floor.
    if (ringArea !== 0) perimeterCm += getPerimeter(floorRings[index]);
  }
  const sides: WallSideReference[] = [];
  for (let index = 0; index < halfEdges.length; index++) {
    sides.push({ wallId: halfEdges[index].wall.id, side: halfEdges[index].side });
  }
  return {
    // Where the walls cover the whole floor, the centre-line ring stands in, so there is always an outer ring.
    floorRings: floorRings.length > 0 ? floorRings : [region.ring.map(({ x, y }) => ({ x, y }))],
    floorAreaCm2: room.kind === 'solid' ? 0 : Math.max(floorAreaCm2, 0),
    perimeterCm,
    sides,
  };
}

const roomGeometryCache = new WeakMap<Room, { geometry: RoomGeometry; walls: readonly WallShape[] }>();

function hasSameWalls(halfEdges: readonly HalfEdge[], walls: readonly WallShape[]): boolean {
  if (halfEdges.length !== walls.length) return false;
  for (let index = 0; index < walls.length; index++) if (halfEdges[index].wall !== walls[index]) return false;
  return true;
}

/** Returns the same object as for the previous plan when the room and all its walls are the same. */
export function getRoomGeometry(room: Room, region: Region): RoomGeometry {
  const halfEdges = region.boundaries.length === 1 ? region.boundaries[0] : region.boundaries.flat();
  const cached = roomGeometryCache.get(room);
  if (cached !== undefined && hasSameWalls(halfEdges, cached.walls)) return cached.geometry;
  const geometry = createRoomGeometry(room, region, halfEdges);
  roomGeometryCache.set(room, { geometry, walls: halfEdges.map((halfEdge) => halfEdge.wall) });
  return geometry;
}
