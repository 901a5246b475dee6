import type { Point } from '@/domain/geometry';
import {
  commitEdit,
  createOpening,
  createPlanFromWalls,
  findRoomAt,
  getOffsetOnWall,
  getOpeningSpan,
  getPlanGeometry,
  type AppliedEdit,
  type EditDraft,
  type RefusedEdit,
  type WallFace,
} from '@/domain/plan';
import type { Opening, Plan, Room, Wall } from '@/types/plan';

import { commitDraft } from '../commitDraft';
import { createDraft } from '../results';
import { findNearestFace, getSideColor } from '../topology/faces';

export type Path = readonly (readonly [x: number, y: number])[];

/** Centre lines of a room that measures 400 × 300 cm inside walls of the default 10 cm. */
export const RECTANGLE: Path = [
  [0, 0],
  [410, 0],
  [410, 310],
  [0, 310],
  [0, 0],
];

/** With `RECTANGLE`: a second room of 300 × 300 cm on its right. */
export const RIGHT_ROOM: Path = [
  [410, 0],
  [720, 0],
  [720, 310],
  [410, 310],
];

export function createPlan(paths: readonly Path[], fields: Partial<Wall> = {}): Plan {
  return createPlanFromWalls(
    paths.flatMap((path) =>
      path.slice(1).map(([x2, y2], index) => ({ ...fields, x1: path[index][0], y1: path[index][1], x2, y2 })),
    ),
  );
}

export function assertApplied<Result extends AppliedEdit>(result: Result | RefusedEdit): Result {
  if (result.status === 'refused') throw new Error(`The edit was refused with reason ${result.reason}`);
  return result;
}

export function getEditedPlan(result: AppliedEdit | RefusedEdit): Plan {
  return assertApplied(result).plan;
}

export function applyDraft(plan: Plan, draft: EditDraft): Plan {
  return getEditedPlan(commitDraft(plan, draft));
}

/** The wall side nearest to (x, y), which should be just off the centre line. */
export function getSideAt(plan: Plan, x: number, y: number): Pick<WallFace, 'wallId' | 'side'> {
  const { wallId, side } = findNearestFace(plan, { x, y });
  return { wallId, side };
}

export function getWallAt(plan: Plan, x: number, y: number): Wall {
  return plan.walls[getSideAt(plan, x, y).wallId];
}

export function getColorAt(plan: Plan, x: number, y: number): string {
  return getSideColor(getWallAt(plan, x, y), getSideAt(plan, x, y).side);
}

function roundToHundredths(value: number): number {
  return Math.round(value * 100) / 100 + 0;
}

export function getClearLengthAt(plan: Plan, x: number, y: number): number {
  return roundToHundredths(findNearestFace(plan, { x, y }).clearLengthCm);
}

export function getRoomAt(plan: Plan, x: number, y: number): Room {
  const room = findRoomAt(plan, { x, y });
  if (!room) throw new Error(`No room is at (${x}, ${y})`);
  return room;
}

/** In ascending order. */
export function getFloorAreas(plan: Plan): number[] {
  return [...getPlanGeometry(plan).rooms]
    .filter(([roomId]) => plan.rooms[roomId].kind !== 'solid')
    .map(([, { floorAreaCm2 }]) => Math.round(floorAreaCm2))
    .sort((a, b) => a - b);
}

/** The clear lengths of a room's faces, in ascending order. */
export function getClearLengths(plan: Plan, roomId: string): number[] {
  const { rooms, walls } = getPlanGeometry(plan);
  return (rooms.get(roomId)?.sides ?? [])
    .map(({ wallId, side }) => roundToHundredths(walls.get(wallId)?.[side].clearLengthCm ?? 0))
    .sort((a, b) => a - b);
}

function toSortedCoordinates(points: readonly Point[]): number[][] {
  return points
    .map(({ x, y }) => [roundToHundredths(x), roundToHundredths(y)])
    .sort((a, b) => a[0] - b[0] || a[1] - b[1]);
}

/** Sorted by x, then y. */
export function getCorners(plan: Plan): number[][] {
  return toSortedCoordinates(getPlanGeometry(plan).junctions);
}

/** The centre-line ends of an opening, sorted by x, then y. */
export function getOpeningEnds(plan: Plan, openingId: string): number[][] {
  const opening = plan.openings[openingId];
  const { start, end } = getOpeningSpan(plan.walls[opening.wallId], opening);
  return toSortedCoordinates([start, end]);
}

export function countWalls(plan: Plan): number {
  return Object.keys(plan.walls).length;
}

export function isEveryWallAxisAligned(plan: Plan): boolean {
  return Object.values(plan.walls).every(({ x1, y1, x2, y2 }) => x1 === x2 || y1 === y2);
}

/** Adds a window 100 cm wide, with the id `window`, centred at (x, y). */
export function addWindowAt(plan: Plan, x: number, y: number, fields: Partial<Opening> = {}): Plan {
  const wall = getWallAt(plan, x, y);
  const widthCm = fields.widthCm ?? 100;
  const offsetCm = getOffsetOnWall(wall, { x, y }) - widthCm / 2;
  const opening = createOpening({
    id: 'window',
    type: 'window',
    wallId: wall.id,
    offsetCm,
    widthCm,
    ...fields,
  });
  return getEditedPlan(commitEdit(plan, createDraft({ openings: [opening] })));
}
