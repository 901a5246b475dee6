import { getLabeledFace, getWholeFace, type WholeFace } from '@/domain/edits';
import { movePoint } from '@/domain/geometry';
import {
  getBodyThickness,
  getMeasuredFaces,
  getOffsetOnWall,
  getOpeningsOfWall,
  getOpeningSpan,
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

export interface FaceLabelOptions {
  units: Units;
  /** The least view scale at which a length is shown inside a room. */
  minInnerScale: number;
}

type DoorSpan = Pick<Opening, 'offsetCm' | 'widthCm'>;

/** The short side of the rectangle that has this room's area and perimeter. */
function estimateRoomWidthCm({ floorAreaCm2, perimeterCm }: RoomGeometry): number {
  const quarterCm = perimeterCm / 4;
  return quarterCm - Math.sqrt(Math.max(0, quarterCm * quarterCm - floorAreaCm2));
}

/** Beyond the wall where that is outside the building, and otherwise in front of the face. */
function getPlacement(plan: Plan, face: WholeFace): Placement {
  const { walls, rooms } = getPlanGeometry(plan);
  const isOuterWall = face.segments.every(
    ({ wallId, side }) => walls.get(wallId)?.[getOppositeSide(side)].roomId === null,
  );
  if (isOuterWall) return { side: getOppositeSide(face.side), room: null };
  const roomGeometry = face.roomId === null ? undefined : rooms.get(face.roomId);
  if (face.roomId === null || !roomGeometry) return { side: face.side, room: null };
  const { floorColor } = plan.rooms[face.roomId];
  return { side: face.side, room: { floorColor, widthCm: estimateRoomWidthCm(roomGeometry) } };
}

/** The longest segment carries the label of a whole face. */
function getLabeledSegment({ segments }: WholeFace): WallFace {
  return segments.reduce((longest, segment) => {
    const differenceCm = segment.clearLengthCm - longest.clearLengthCm;
    return differenceCm > 0 || (differenceCm === 0 && segment.wallId < longest.wallId) ? segment : longest;
  });
}

function isFaceLocked(plan: Plan, face: WholeFace): boolean {
  return face.segments.some(({ wallId, side }) => {
    const lock = plan.walls[wallId].lockedLength;
    return lock?.side === side && Math.abs(lock.lengthCm - face.clearLengthCm) <= LOCK_TOLERANCE_CM;
  });
}

function getDimensionOptions(wall: Wall, face: WholeFace, side: WallSide, units: Units): DimensionOptions {
  return {
    start: face.start,
    end: face.end,
    text: formatLength(face.clearLengthCm, units),
    side,
    clearanceCm: (side === face.side ? 0 : getBodyThickness(wall)) + getPaintBandWidthCm(wall, side),
  };
}

function toLengthLabel(dimension: Dimension, face: WholeFace): LengthLabel {
  const { wallId, side } = getLabeledSegment(face);
  return {
    ...dimension,
    type: 'length',
    key: `length-label-${wallId}-${side}`,
    target: { type: 'wallFace', wallId: face.wallId, side: face.side },
  };
}

/** The doors of `face` that swing to `side`, as ascending offsets along the wall `face.wallId`. */
function getDoorSpans(plan: Plan, face: WholeFace, side: WallSide): DoorSpan[] {
  if (face.segments.every(({ wallId }) => getOpeningsOfWall(plan, wallId).length === 0)) return [];
  return face.segments
    .flatMap((segment) => {
      const swingSide = side === face.side ? segment.side : getOppositeSide(segment.side);
      return getOpeningsOfWall(plan, segment.wallId).filter(
        ({ type, style, swingDirection }) =>
          type === 'door' && style !== 'doorway' && swingDirection === swingSide,
      );
    })
    .map((door) => {
      const { start, end } = getOpeningSpan(plan.walls[door.wallId], door);
      const offsetsCm = [start, end].map((point) => getOffsetOnWall(plan.walls[face.wallId], point));
      return { offsetCm: Math.min(...offsetsCm), widthCm: door.widthCm };
    })
    .sort((a, b) => a.offsetCm - b.offsetCm);
}

/** Moves the text to the middle of the longest part of the line that no door in `doors` swings over. */
function avoidDoors(dimension: Dimension, wall: Wall, doors: readonly DoorSpan[]): Dimension {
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
  face: WholeFace,
  { side, room }: Placement,
  doors: readonly DoorSpan[],
  isLocked: boolean,
  { units, minInnerScale }: FaceLabelOptions,
): LengthLabel {
  const options = { ...getDimensionOptions(wall, face, side, units), isLocked };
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
  const roomMinScale = room ? Math.max(minInnerScale, MIN_ROOM_WIDTH_PX / room.widthCm) : 0;
  return toLengthLabel({ ...dimension, minScale: Math.max(dimension.minScale, roomMinScale) }, face);
}

const getCachedLabel = { left: memoizeByEntity(createFaceLabel), right: memoizeByEntity(createFaceLabel) };

/** A quick necessary condition for a label of the wall to show at `scale`. */
export function canWallHoldLabel(
  { left, right }: WallGeometry,
  scale: number,
  minInnerScale: number,
): boolean {
  const isPartition = left.roomId !== null && right.roomId !== null;
  if (isPartition && scale < minInnerScale) return false;
  return Math.max(left.clearLengthCm, right.clearLengthCm) * scale >= MIN_LABEL_WIDTH_PX;
}

/** A plain label for each whole face that `wall` labels, unless one of its segments is in `skippedIds`. */
export function getFaceLabels(
  plan: Plan,
  wall: Wall,
  options: FaceLabelOptions,
  skippedIds: ReadonlySet<string>,
): LengthLabel[] {
  return getMeasuredFaces(plan, wall.id)
    .map((face) => getWholeFace(plan, face))
    .filter((face) => face.clearLengthCm > 0 && getLabeledSegment(face).wallId === wall.id)
    .filter(({ segments }) => !segments.some(({ wallId }) => skippedIds.has(wallId)))
    .map((face) => {
      const placement = getPlacement(plan, face);
      const doors = getDoorSpans(plan, face, placement.side);
      const label = getCachedLabel[face.side](
        wall,
        face,
        placement,
        doors,
        isFaceLocked(plan, face),
        options,
      );
      // Inside a room its width bounds the scale. Outside, any wall of the plan can be in the way.
      const clearanceScale = placement.room ? 0 : getWallClearanceScale(plan, wall.id, label);
      return clearanceScale > label.minScale ? { ...label, minScale: clearanceScale } : label;
    });
}

/** The pill of a selected wall. A side that is not measured shows the length of the side that is. */
export function getSelectedFaceLabels(plan: Plan, wall: Wall, side: WallSide, units: Units): LengthLabel[] {
  if (getMeasuredFaces(plan, wall.id).length === 0) return [];
  const face = getLabeledFace(plan, { wallId: wall.id, side });
  const options = getDimensionOptions(wall, face, getPlacement(plan, face).side, units);
  return [toLengthLabel(createPillDimension({ ...options, isLocked: isFaceLocked(plan, face) }), face)];
}
