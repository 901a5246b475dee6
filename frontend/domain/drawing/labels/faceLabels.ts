import { movePoint } from '@/domain/geometry';
import {
  getBodyThickness,
  getMeasuredFaces,
  getOffsetOnWall,
  getOpeningsOfWall,
  getOppositeSide,
  getPlanGeometry,
  getWallDirection,
  type RoomGeometry,
  type WallFace,
  type WallGeometry,
} from '@/domain/plan';
import { formatLength } from '@/domain/units';
import type { Opening, Plan, Units, Wall, WallSide } from '@/types/plan';

import { memoizeByEntity } from '../entityCache';
import { getFloorInks } from '../floorInks';
import { getPaintBandWidthCm } from '../paintBand';
import { createPillDimension, createPlainDimension, type DimensionOptions } from './dimension';
import type { Dimension, LengthLabel } from './types';
import { getWallClearanceScale } from './wallClearance';

const OUTER_DISTANCE_PX = 17;
const INNER_DISTANCE_PX = 15;
/** Partitions are measured only in a close view, which keeps the view of a whole home calm. */
const MIN_INNER_LABEL_SCALE = 0.68;
/** The least width on screen of a room that holds dimension lines. */
const MIN_ROOM_WIDTH_PX = 70;
/** Less than the narrowest label, such as `8'`, needs between its ticks. */
const MIN_LABEL_WIDTH_PX = 20;
const LOCK_TOLERANCE_CM = 0.05;

/** The side of the wall on which a face is dimensioned, and the room there, if any. */
interface Placement {
  side: WallSide;
  room: { floorColor: string; widthCm: number } | null;
}

/** The short side of the rectangle that has this room's area and perimeter. */
function estimateRoomWidthCm({ floorAreaCm2, perimeterCm }: RoomGeometry): number {
  const quarterCm = perimeterCm / 4;
  return quarterCm - Math.sqrt(Math.max(0, quarterCm * quarterCm - floorAreaCm2));
}

/** Beyond the wall where that is outside the building, and otherwise in front of the face. */
function getPlacement(plan: Plan, face: WallFace): Placement {
  const { walls, rooms } = getPlanGeometry(plan);
  const farSide = getOppositeSide(face.side);
  if (walls.get(face.wallId)?.[farSide].roomId === null) return { side: farSide, room: null };
  const roomGeometry = face.roomId === null ? undefined : rooms.get(face.roomId);
  if (face.roomId === null || !roomGeometry) return { side: face.side, room: null };
  const { floorColor } = plan.rooms[face.roomId];
  return { side: face.side, room: { floorColor, widthCm: estimateRoomWidthCm(roomGeometry) } };
}

function getDimensionOptions(wall: Wall, face: WallFace, side: WallSide, units: Units): DimensionOptions {
  const lock = wall.lockedLength;
  return {
    start: face.start,
    end: face.end,
    text: formatLength(face.clearLengthCm, units),
    side,
    clearanceCm: (side === face.side ? 0 : getBodyThickness(wall)) + getPaintBandWidthCm(wall, side),
    isLocked: lock?.side === face.side && Math.abs(lock.lengthCm - face.clearLengthCm) <= LOCK_TOLERANCE_CM,
  };
}

function toLengthLabel(dimension: Dimension, { wallId, side }: WallFace): LengthLabel {
  return {
    ...dimension,
    type: 'length',
    key: `length-label-${wallId}-${side}`,
    target: { type: 'wallFace', wallId, side },
  };
}

/** Moves the text to the middle of the longest part of the line that no door in `doors` swings over. */
function avoidDoors(dimension: Dimension, wall: Wall, doors: readonly Opening[]): Dimension {
  if (doors.length === 0) return dimension;
  const lineStartCm = getOffsetOnWall(wall, dimension.line.start);
  const lineEndCm = getOffsetOnWall(wall, dimension.line.end);
  const startsCm = [lineStartCm, ...doors.map((door) => door.offsetCm + door.widthCm)];
  const endsCm = [...doors.map((door) => door.offsetCm), lineEndCm];
  const { startCm, lengthCm } = startsCm
    .map((spanStartCm, index) => ({ startCm: spanStartCm, lengthCm: endsCm[index] - spanStartCm }))
    .reduce((longest, span) => (span.lengthCm > longest.lengthCm ? span : longest));
  if (lengthCm < (lineEndCm - lineStartCm) / 4) return dimension;
  return {
    ...dimension,
    anchor: movePoint(dimension.line.start, getWallDirection(wall), startCm + lengthCm / 2 - lineStartCm),
    minScale: (dimension.minScale * (lineEndCm - lineStartCm)) / lengthCm,
  };
}

function createFaceLabel(
  wall: Wall,
  face: WallFace,
  { side, room }: Placement,
  openings: readonly Opening[],
  units: Units,
): LengthLabel {
  const options = getDimensionOptions(wall, face, side, units);
  const doors = openings.filter(
    ({ type, style, swingDirection }) => type === 'door' && style !== 'doorway' && swingDirection === side,
  );
  const dimension = avoidDoors(
    room
      ? createPlainDimension(
          options,
          { color: getFloorInks(room.floorColor).secondary, backgroundColor: room.floorColor },
          INNER_DISTANCE_PX,
        )
      : createPlainDimension(options, { color: 'dimension', backgroundColor: 'canvas' }, OUTER_DISTANCE_PX),
    wall,
    doors,
  );
  const roomMinScale = room ? Math.max(MIN_INNER_LABEL_SCALE, MIN_ROOM_WIDTH_PX / room.widthCm) : 0;
  return toLengthLabel({ ...dimension, minScale: Math.max(dimension.minScale, roomMinScale) }, face);
}

const getCachedLabel = { left: memoizeByEntity(createFaceLabel), right: memoizeByEntity(createFaceLabel) };

/** A quick necessary condition for a label of the wall to show at `scale`. */
export function canWallHoldLabel({ left, right }: WallGeometry, scale: number): boolean {
  const isPartition = left.roomId !== null && right.roomId !== null;
  if (isPartition && scale < MIN_INNER_LABEL_SCALE) return false;
  return Math.max(left.clearLengthCm, right.clearLengthCm) * scale >= MIN_LABEL_WIDTH_PX;
}

/** A plain label for each measured face of a wall. */
export function getFaceLabels(plan: Plan, wall: Wall, units: Units): LengthLabel[] {
  const openings = getOpeningsOfWall(plan, wall.id);
  return getMeasuredFaces(plan, wall.id)
    .filter((face) => face.clearLengthCm > 0)
    .map((face) => {
      const placement = getPlacement(plan, face);
      const label = getCachedLabel[face.side](wall, face, placement, openings, units);
      // Inside a room its width bounds the scale. Outside, any wall of the plan can be in the way.
      const clearanceScale = placement.room ? 0 : getWallClearanceScale(plan, wall.id, label);
      return clearanceScale > label.minScale ? { ...label, minScale: clearanceScale } : label;
    });
}

/** The pill of a selected wall. A side that is not measured shows the length of the side that is. */
export function getSelectedFaceLabels(plan: Plan, wall: Wall, side: WallSide, units: Units): LengthLabel[] {
  const faces = getMeasuredFaces(plan, wall.id);
  const face = faces.find((candidate) => candidate.side === side) ?? faces.at(0);
  if (!face) return [];
  const options = getDimensionOptions(wall, face, getPlacement(plan, face).side, units);
  return [toLengthLabel(createPillDimension(options), face)];
}
