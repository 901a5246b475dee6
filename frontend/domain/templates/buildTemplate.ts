import {
  addSolidBlock,
  findNearestFace,
  paintRoomWalls,
  paintWallSide,
  updateRoom,
  type SolidBlockSize,
} from '@/domain/edits';
import type { Point } from '@/domain/geometry';
import {
  commitEdit,
  createChangeSet,
  createOpening,
  createPlanFromWalls,
  findRoomAt,
  getOffsetOnWall,
  type EditResult,
} from '@/domain/plan';
import type { Opening, Plan, Room, Wall } from '@/types/plan';

import { furnishPlan, type TemplateItem } from './furniture/furnishPlan';

/** Centimetres. Walls are given by their centre lines. */
type Coordinates = readonly [x: number, y: number];

export type WallFields = Partial<Pick<Wall, 'kind' | 'thicknessCm' | 'heightCm'>>;
export type FloorFields = Pick<Room, 'floorColor' | 'floorMaterial'> & Partial<Pick<Room, 'kind'>>;
export type OpeningFields = Pick<Opening, 'type' | 'style' | 'widthCm' | 'heightCm' | 'sillCm'>;

/** A `position` beside a wall picks that wall and the side of it. */
export interface TemplateDefinition {
  walls: (WallFields & { path: Coordinates[] })[];
  rooms: (FloorFields & { label: string; position: Coordinates; wallColor?: string })[];
  /** A door opens to the side of `position`, hinged at the edge nearer to `hinge`. */
  openings: (OpeningFields & { position: Coordinates; hinge?: Coordinates })[];
  accentWalls: { position: Coordinates; color: string }[];
  solidBlocks?: (SolidBlockSize & { position: Coordinates; isAgainstWall: boolean })[];
  items: readonly TemplateItem[];
}

function toPoint([x, y]: Coordinates): Point {
  return { x, y };
}

function getEditedPlan(result: EditResult): Plan {
  if (result.status === 'refused')
    throw new Error(`A template edit was refused with reason ${result.reason}`);
  return result.plan;
}

function createTemplateOpening(
  plan: Plan,
  { position, hinge, ...fields }: TemplateDefinition['openings'][number],
): Opening {
  const { wallId, side } = findNearestFace(plan, toPoint(position));
  const centerOffsetCm = getOffsetOnWall(plan.walls[wallId], toPoint(position));
  const isHingedAtEnd = hinge && getOffsetOnWall(plan.walls[wallId], toPoint(hinge)) > centerOffsetCm;
  return createOpening({
    ...fields,
    wallId,
    offsetCm: centerOffsetCm - fields.widthCm / 2,
    hingeSide: isHingedAtEnd ? 'end' : 'start',
    swingDirection: side,
  });
}

/** Every call creates new entity ids. */
export function buildTemplate({
  walls,
  rooms,
  openings,
  accentWalls,
  solidBlocks = [],
  items,
}: TemplateDefinition): Plan {
  let plan = createPlanFromWalls(
    walls.flatMap(({ path, ...fields }) =>
      path.slice(1).map(([x2, y2], index) => ({ ...fields, x1: path[index][0], y1: path[index][1], x2, y2 })),
    ),
  );
  for (const { position, wallColor, ...fields } of rooms) {
    const room = findRoomAt(plan, toPoint(position));
    if (!room) throw new Error(`No room is at position ${position.join(', ')} for label ${fields.label}`);
    plan = getEditedPlan(updateRoom(plan, { ...fields, roomId: room.id }));
    if (wallColor) plan = getEditedPlan(paintRoomWalls(plan, { roomId: room.id, color: wallColor }));
  }
  for (const { position, color } of accentWalls) {
    plan = getEditedPlan(paintWallSide(plan, { ...findNearestFace(plan, toPoint(position)), color }));
  }
  for (const { position, isAgainstWall, ...size } of solidBlocks) {
    const center = toPoint(position);
    const againstWall = isAgainstWall ? findNearestFace(plan, center) : undefined;
    plan = getEditedPlan(addSolidBlock(plan, { ...size, center, againstWall }));
  }
  const changes = createChangeSet({
    openings: openings.map((opening) => createTemplateOpening(plan, opening)),
  });
  return furnishPlan(getEditedPlan(commitEdit(plan, { changes })), items);
}
