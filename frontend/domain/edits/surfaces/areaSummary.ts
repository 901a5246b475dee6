import {
  DEFAULT_WALL_COLOR,
  getOpeningsOfWall,
  getPlanGeometry,
  type WallSideReference,
} from '@/domain/plan';
import type { Plan, RoomKind } from '@/types/plan';

import { getFace, getRoomSides, getSideColor, WALL_SIDES } from '../topology/faces';
import { getPaintedFaces } from './paint';

export interface RoomAreaSummary {
  roomId: string;
  label: string | null;
  floorAreaCm2: number;
  perimeterCm: number;
}

export interface PaintAreaSummary {
  color: string;
  areaCm2: number;
}

/** Every list is sorted by area, largest first. */
export interface AreaSummary {
  indoorRooms: RoomAreaSummary[];
  outdoorRooms: RoomAreaSummary[];
  indoorAreaCm2: number;
  outdoorAreaCm2: number;
  paints: PaintAreaSummary[];
}

function getFaceAreaCm2(plan: Plan, reference: WallSideReference): number {
  const wall = plan.walls[reference.wallId];
  if (wall.kind !== 'wall') return 0;
  const openingAreaCm2 = getOpeningsOfWall(plan, wall.id).reduce(
    (total, { widthCm, heightCm }) => total + widthCm * heightCm,
    0,
  );
  return Math.max(0, getFace(plan, reference).clearLengthCm * wall.heightCm - openingAreaCm2);
}

function sumFaceAreas(plan: Plan, references: readonly WallSideReference[]): number {
  return references.reduce((total, reference) => total + getFaceAreaCm2(plan, reference), 0);
}

/** The area that `paintWallSide` covers, openings subtracted. */
export function getPaintableAreaCm2(plan: Plan, reference: WallSideReference): number {
  return sumFaceAreas(plan, getPaintedFaces(plan, reference));
}

/** The area that `paintRoomWalls` covers, openings subtracted. */
export function getRoomPaintableAreaCm2(plan: Plan, roomId: string): number {
  return sumFaceAreas(plan, getRoomSides(plan, roomId));
}

function getRoomSummaries(plan: Plan, kind: RoomKind): RoomAreaSummary[] {
  return [...getPlanGeometry(plan).rooms]
    .filter(([roomId]) => plan.rooms[roomId].kind === kind)
    .map(([roomId, { floorAreaCm2, perimeterCm }]) => ({
      roomId,
      label: plan.rooms[roomId].label,
      floorAreaCm2,
      perimeterCm,
    }))
    .sort((a, b) => b.floorAreaCm2 - a.floorAreaCm2);
}

function sumFloorAreas(rooms: readonly RoomAreaSummary[]): number {
  return rooms.reduce((total, { floorAreaCm2 }) => total + floorAreaCm2, 0);
}

export function getIndoorAreaCm2(plan: Plan): number {
  return sumFloorAreas(getRoomSummaries(plan, 'indoor'));
}

/** Counts every indoor face, and an outside face once it has been painted. */
function getPaintSummaries(plan: Plan): PaintAreaSummary[] {
  const areasByColor = new Map<string, number>();
  for (const wall of Object.values(plan.walls)) {
    for (const side of WALL_SIDES) {
      const face = getFace(plan, { wallId: wall.id, side });
      const roomKind = face.roomId === null ? 'outdoor' : plan.rooms[face.roomId].kind;
      const color = getSideColor(wall, side);
      if (roomKind === 'indoor' || (roomKind === 'outdoor' && color !== DEFAULT_WALL_COLOR)) {
        areasByColor.set(color, (areasByColor.get(color) ?? 0) + getFaceAreaCm2(plan, face));
      }
    }
  }
  return [...areasByColor]
    .map(([color, areaCm2]) => ({ color, areaCm2 }))
    .filter(({ areaCm2 }) => areaCm2 > 0)
    .sort((a, b) => b.areaCm2 - a.areaCm2);
}

export function getAreaSummary(plan: Plan): AreaSummary {
  const indoorRooms = getRoomSummaries(plan, 'indoor');
  const outdoorRooms = getRoomSummaries(plan, 'outdoor');
  return {
    indoorRooms,
    outdoorRooms,
    indoorAreaCm2: sumFloorAreas(indoorRooms),
    outdoorAreaCm2: sumFloorAreas(outdoorRooms),
    paints: getPaintSummaries(plan),
  };
}
