import {
  addPoints,
  getBounds,
  getDistance,
  getMidpoint,
  interpolatePoints,
  type Bounds,
  type Point,
} from '@/domain/geometry';
import {
  findRoomAt,
  getBodyThickness,
  getPlanGeometry,
  type EditDraft,
  type EditResult,
} from '@/domain/plan';
import { LIMITS } from '@/types/limits.generated';
import type { Plan, Wall } from '@/types/plan';

import { extendEdit } from '../commitDraft';
import { commitDrag } from '../commitDrag';
import { hasClearLength, lockWall } from '../lengths/locks';
import { limitDrag } from '../movement/limitDrag';
import { createDraft, refuseEdit } from '../results';
import { LENGTH_TOLERANCE_CM } from '../tolerances';
import { getFace, getRoomSides } from '../topology/faces';
import { getStyleAt } from '../walls/wallDefaults';
import { commitRoom, type AddRoomResult } from './commitRoom';
import { createRingWalls, createWallsAroundOutline, doesOutlineCrossWalls } from './outlineWalls';
import { getRoomShapeOutline, type RoomShape } from './roomShapes';
import { normalizeRoomLabel } from './updateRoom';

export type RoomDirection = 'left' | 'right' | 'up' | 'down';

interface NewRoomParameters {
  shape: RoomShape;
  label?: string;
}

/** Opposite corners of the centre lines. */
interface RoomCorners {
  cornerA: Point;
  cornerB: Point;
}

const DETACHED_ROOM_GAP_CM = 100;

function getCorners({ minX, minY, maxX, maxY }: Bounds): Point[] {
  return [
    { x: minX, y: minY },
    { x: maxX, y: minY },
    { x: maxX, y: maxY },
    { x: minX, y: maxY },
  ];
}

/** The draft is empty while the room is too narrow. */
export function draftAddRectangularRoom(plan: Plan, { cornerA, cornerB }: RoomCorners): EditDraft {
  const style = getStyleAt(
    plan,
    getMidpoint(cornerA, cornerB),
    getCorners(getBounds([cornerA, cornerB])),
    'wall',
  );
  const diagonalCm = getDistance(cornerA, cornerB);
  return limitDrag(plan, diagonalCm, (distanceCm) => {
    const corner =
      distanceCm === diagonalCm ? cornerB : interpolatePoints(cornerA, cornerB, distanceCm / diagonalCm);
    const narrowestCm = Math.min(Math.abs(corner.x - cornerA.x), Math.abs(corner.y - cornerA.y));
    if (narrowestCm < style.thicknessCm + LIMITS.minWallLengthCm) return createDraft();
    return createDraft({ walls: createRingWalls(getCorners(getBounds([cornerA, corner])), style) });
  }).draft;
}

export function addRectangularRoom(plan: Plan, { cornerA, cornerB }: RoomCorners): EditResult {
  return commitDrag(plan, getDistance(cornerA, cornerB), (ratio) =>
    draftAddRectangularRoom(plan, { cornerA, cornerB: interpolatePoints(cornerA, cornerB, ratio) }),
  );
}

/** Locks one wall for each typed size of `shape`, where a single unlocked face has that length. */
function getWallsToLock(plan: Plan, roomId: string, shape: RoomShape): Wall[] {
  const notchSizes = shape.type === 'rectangle' ? [] : [shape.notchWidthCm, shape.notchDepthCm];
  const faces = getRoomSides(plan, roomId)
    .map((reference) => getFace(plan, reference))
    .filter(({ wallId }) => !plan.walls[wallId].lockedLength)
    .sort((a, b) => a.start.x + a.start.y + a.end.x + a.end.y - (b.start.x + b.start.y + b.end.x + b.end.y));
  return [shape.widthCm, shape.depthCm, ...notchSizes].flatMap((lengthCm, index) => {
    const isWidth = index % 2 === 0;
    const face = faces.find(
      (candidate) =>
        isWidth === Math.abs(candidate.start.y - candidate.end.y) < LENGTH_TOLERANCE_CM &&
        hasClearLength(plan, { ...candidate, lengthCm }),
    );
    return face ? [lockWall(plan.walls[face.wallId], { side: face.side, lengthCm })] : [];
  });
}

/** Adds the room with the top left of its inside bounds at `origin`, styled after the walls at `neighborPoints`. */
function addRoomAt(
  plan: Plan,
  { shape, label }: NewRoomParameters,
  origin: Point,
  neighborPoints: Point[] = [],
): AddRoomResult {
  const outline = getRoomShapeOutline(shape)?.map((corner) => addPoints(corner, origin));
  if (!outline) return refuseEdit('wall_too_short');
  const insidePoint = addPoints(origin, { x: 1, y: 1 });
  if (findRoomAt(plan, insidePoint) || doesOutlineCrossWalls(plan, outline))
    return refuseEdit('rooms_overlap');
  const walls = createWallsAroundOutline(
    plan,
    outline,
    getStyleAt(plan, insidePoint, neighborPoints, 'wall'),
  );
  const result = commitRoom(plan, walls, { label: normalizeRoomLabel(label ?? null) });
  if (result.status === 'refused') return result;
  const lockDraft = createDraft({ walls: getWallsToLock(result.plan, result.roomId, shape) });
  return { ...extendEdit(plan, result, lockDraft), roomId: result.roomId };
}

/**
 * Adds a room on the far side of the outermost wall of `roomId` toward `direction`. With `alignment` at
 * `start` the top or left faces of the two rooms are in line, and at `end` the bottom or right ones.
 */
export function addAdjacentRoom(
  plan: Plan,
  {
    roomId,
    direction,
    alignment,
    ...room
  }: NewRoomParameters & { roomId: string; direction: RoomDirection; alignment: 'start' | 'end' },
): AddRoomResult {
  const isSideways = direction === 'left' || direction === 'right';
  const [axis, crossAxis] = isSideways ? (['x', 'y'] as const) : (['y', 'x'] as const);
  const sign = direction === 'right' || direction === 'down' ? 1 : -1;
  const faces = getRoomSides(plan, roomId)
    .map((reference) => getFace(plan, reference))
    .filter(({ start, end }) => Math.abs(start[axis] - end[axis]) < LENGTH_TOLERANCE_CM)
    .sort((a, b) => sign * (b.start[axis] - a.start[axis]));
  if (faces.length === 0) return refuseEdit('rooms_overlap');

  const [outermostFace] = faces;
  const facePosition = outermostFace.start[axis];
  const crossPositions = faces
    .filter(({ start }) => Math.abs(start[axis] - facePosition) < LIMITS.maxWallThicknessCm / 2)
    .flatMap(({ start, end }) => [start[crossAxis], end[crossAxis]]);
  const size = { x: room.shape.widthCm, y: room.shape.depthCm };
  const farFacePosition = facePosition + sign * getBodyThickness(plan.walls[outermostFace.wallId]);
  const position = sign > 0 ? farFacePosition : farFacePosition - size[axis];
  const crossPosition =
    alignment === 'start' ? Math.min(...crossPositions) : Math.max(...crossPositions) - size[crossAxis];
  const origin = isSideways ? { x: position, y: crossPosition } : { x: crossPosition, y: position };
  return addRoomAt(plan, room, origin, [getMidpoint(outermostFace.start, outermostFace.end)]);
}

function findRightmostRoomId(plan: Plan): string | undefined {
  const rooms = [...getPlanGeometry(plan).rooms].map(([roomId, { floorRings }]) => ({
    roomId,
    maxX: getBounds(floorRings[0] ?? []).maxX,
  }));
  return rooms.sort((a, b) => b.maxX - a.maxX)[0]?.roomId;
}

/** Adds a room by its inside sizes: around `center` when that spot is free, else to the right of the plan. */
export function addRoomShape(
  plan: Plan,
  { center, ...room }: NewRoomParameters & { center?: Point },
): AddRoomResult {
  const { bounds } = getPlanGeometry(plan);
  if (center || !bounds) {
    const origin = center
      ? { x: Math.round(center.x - room.shape.widthCm / 2), y: Math.round(center.y - room.shape.depthCm / 2) }
      : { x: 0, y: 0 };
    const result = addRoomAt(plan, room, origin);
    if (!bounds || result.status === 'applied') return result;
  }
  const roomId = findRightmostRoomId(plan);
  const result = roomId && addAdjacentRoom(plan, { ...room, roomId, direction: 'right', alignment: 'start' });
  if (result && result.status === 'applied') return result;
  return addRoomAt(plan, room, { x: bounds.maxX + DETACHED_ROOM_GAP_CM, y: bounds.minY });
}
