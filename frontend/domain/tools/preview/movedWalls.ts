import { getDistanceToSegment, getMidpoint, getSignedDistanceToLine, type Point } from '@/domain/geometry';
import { getPlanGeometry, getWallEnd, getWallLength, getWallStart } from '@/domain/plan';
import type { EditDraft } from '@/domain/plan/types';
import type { Plan, Wall } from '@/types/plan';

import type { Dimension, DragPreview, FloorPatch } from '../types';
import { createFaceDimension, getMeasuredDraftFace } from './draftFaces';
import { createDraftPreview } from './draftPreview';

const UNCHANGED_TOLERANCE_CM = 0.01;
const MAX_DIMENSION_COUNT = 2;

/** The area that a wall has swept, in the colour of the floor that grows into it. */
function getFloorPatches(plan: Plan, wall: Wall): FloorPatch[] {
  const original = plan.walls[wall.id];
  const geometry = getPlanGeometry(plan).walls.get(wall.id);
  if (!geometry || (geometry.left.roomId === null && geometry.right.roomId === null)) return [];
  const ring = [getWallStart(original), getWallEnd(original), getWallEnd(wall), getWallStart(wall)];
  const shiftCm = getSignedDistanceToLine(getMidpoint(ring[2], ring[3]), ring[0], ring[1]);
  if (Math.abs(shiftCm) < UNCHANGED_TOLERANCE_CM) return [];

  const { roomId, start, end } = geometry[shiftCm > 0 ? 'right' : 'left'];
  const vacated = geometry[shiftCm > 0 ? 'left' : 'right'];
  const color = roomId === null ? null : plan.rooms[roomId].floorColor;
  return [
    { ring: [start, end, ring[2], ring[3]], color },
    { ring: [start, end, vacated.end, vacated.start], color },
  ];
}

/** The walls of the draft whose length differs from the plan's, nearest to `point` first. */
export function getResizedWalls(plan: Plan, draft: EditDraft, point: Point): Wall[] {
  const getDistanceFromPoint = (wall: Wall) =>
    getDistanceToSegment(point, getWallStart(wall), getWallEnd(wall));
  return draft.changes.walls
    .filter((wall) => {
      const originalLengthCm = wall.id in plan.walls ? getWallLength(plan.walls[wall.id]) : 0;
      return Math.abs(getWallLength(wall) - originalLengthCm) > UNCHANGED_TOLERANCE_CM;
    })
    .sort((a, b) => getDistanceFromPoint(a) - getDistanceFromPoint(b));
}

function getDimensions(plan: Plan, draft: EditDraft, point: Point): Dimension[] {
  return getResizedWalls(plan, draft, point)
    .slice(0, MAX_DIMENSION_COUNT)
    .map((wall) => getMeasuredDraftFace(plan, draft.changes, wall))
    .filter((face) => face !== null)
    .map(createFaceDimension);
}

function getAdjacentRoomIds(plan: Plan, walls: Wall[]): string[] {
  const geometries = getPlanGeometry(plan).walls;
  const roomIds = walls.flatMap(({ id }) => [
    geometries.get(id)?.left.roomId,
    geometries.get(id)?.right.roomId,
  ]);
  return [...new Set(roomIds.filter((roomId) => typeof roomId === 'string'))];
}

/**
 * The preview of a draft that moves existing walls: floors follow, and changed lengths are shown.
 * `draggedWalls` have the accent colour, also while the draft leaves them where they are.
 */
export function createMovePreview(
  plan: Plan,
  draft: EditDraft,
  draggedWalls: Wall[],
  fields: Partial<DragPreview> & { focus: Point },
): DragPreview {
  const { walls, deletedIds } = draft.changes;
  const draftIds = new Set([...walls.map(({ id }) => id), ...deletedIds]);
  const shownWalls = [...walls, ...draggedWalls.filter(({ id }) => !draftIds.has(id))];
  return createDraftPreview(
    plan,
    { ...draft, changes: { ...draft.changes, walls: shownWalls } },
    {
      accentIds: draggedWalls.map(({ id }) => id),
      floorPatches: walls.flatMap((wall) => getFloorPatches(plan, wall)),
      dimensions: getDimensions(plan, draft, fields.focus),
      hiddenIds: getAdjacentRoomIds(plan, shownWalls),
      ...fields,
    },
  );
}
