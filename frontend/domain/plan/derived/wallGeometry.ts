import { clampNumber, type Point } from '@/domain/geometry';

import { createHalfEdgeGraph, type HalfEdge } from '../topology/halfEdges';
import type { WallFace, WallGeometry } from '../types';
import type { WallShape } from '../wall';
import { getCorner, getFaceEnd, getFaceStart } from './corners';
import { createWallOutline } from './wallOutline';

function createWallFace(halfEdge: HalfEdge, roomId: string | null): WallFace {
  const { length, side } = halfEdge;
  let startInset = getCorner(halfEdge.previous, halfEdge).outgoingInset;
  let endInset = getCorner(halfEdge, halfEdge.next).incomingInset;
  let clearLengthCm = length - startInset - endInset;
  if (clearLengthCm < 0) {
    // The neighbours cover the whole face, which collapses to a point.
    startInset = clampNumber(startInset + clearLengthCm / 2, 0, length);
    endInset = length - startInset;
    clearLengthCm = 0;
  }
  const first = getFaceStart(halfEdge, startInset);
  const last = getFaceEnd(halfEdge, endInset);
  return {
    wallId: halfEdge.wall.id,
    side,
    start: side === 'right' ? first : last,
    end: side === 'right' ? last : first,
    clearLengthCm,
    roomId,
  };
}

function createWallGeometry(
  rightSide: HalfEdge,
  leftRoomId: string | null,
  rightRoomId: string | null,
): WallGeometry {
  return {
    outline: createWallOutline(rightSide),
    left: createWallFace(rightSide.twin, leftRoomId),
    right: createWallFace(rightSide, rightRoomId),
  };
}

/** The walls on which a wall's geometry depends. Entities are immutable, so equal identity is equal shape. */
interface CacheEntry {
  readonly geometry: WallGeometry;
  readonly rightPrevious: WallShape;
  readonly rightNext: WallShape;
  readonly leftPrevious: WallShape;
  readonly leftNext: WallShape;
}

const wallGeometryCache = new WeakMap<WallShape, CacheEntry>();

/** Returns the same object as for the previous plan when the wall, its neighbours and its rooms are the same. */
export function getWallGeometry(
  rightSide: HalfEdge,
  leftRoomId: string | null,
  rightRoomId: string | null,
): WallGeometry {
  const rightPrevious = rightSide.previous.wall;
  const rightNext = rightSide.next.wall;
  const leftPrevious = rightSide.twin.previous.wall;
  const leftNext = rightSide.twin.next.wall;
  const cached = wallGeometryCache.get(rightSide.wall);
  if (
    cached !== undefined &&
    cached.rightPrevious === rightPrevious &&
    cached.rightNext === rightNext &&
    cached.leftPrevious === leftPrevious &&
    cached.leftNext === leftNext &&
    cached.geometry.left.roomId === leftRoomId &&
    cached.geometry.right.roomId === rightRoomId
  ) {
    return cached.geometry;
  }
  const geometry = createWallGeometry(rightSide, leftRoomId, rightRoomId);
  // Next to a divider the outline depends on the walls beyond it, which the entry does not record.
  const isNextToDivider =
    rightPrevious.kind === 'divider' ||
    rightNext.kind === 'divider' ||
    leftPrevious.kind === 'divider' ||
    leftNext.kind === 'divider';
  if (!isNextToDivider) {
    wallGeometryCache.set(rightSide.wall, { geometry, rightPrevious, rightNext, leftPrevious, leftNext });
  }
  return geometry;
}

/**
 * The outlines and faces of a few unrepaired walls, joined where their endpoints are equal. Every `roomId` is
 * `null`, and a wall of zero length has no entry.
 */
export function getWallGeometries(walls: readonly WallShape[]): Map<string, WallGeometry> {
  const { halfEdges } = createHalfEdgeGraph(walls);
  const geometries = new Map<string, WallGeometry>();
  for (let index = 0; index < halfEdges.length; index += 2) {
    geometries.set(halfEdges[index].wall.id, createWallGeometry(halfEdges[index], null, null));
  }
  return geometries;
}

/** The outlines of `getWallGeometries`, without the faces. */
export function getWallOutlines(walls: readonly WallShape[]): Map<string, Point[]> {
  const { halfEdges } = createHalfEdgeGraph(walls);
  const outlines = new Map<string, Point[]>();
  for (let index = 0; index < halfEdges.length; index += 2) {
    outlines.set(halfEdges[index].wall.id, createWallOutline(halfEdges[index]));
  }
  return outlines;
}
