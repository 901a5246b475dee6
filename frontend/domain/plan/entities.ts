import { nanoid } from 'nanoid/non-secure';

import type { Opening, PlacedItem, Plan, Room, Wall } from '@/types/plan';

const ENTITY_ID_LENGTH = 14;

export const EMPTY_PLAN: Plan = { walls: {}, openings: {}, rooms: {}, items: {} };

export const DEFAULT_WALL_THICKNESS_CM = 10;
export const DEFAULT_WALL_HEIGHT_CM = 250;
export const DEFAULT_WALL_COLOR = '#F5F3EE';
export const DEFAULT_FLOOR_COLOR = '#E3DBD0';
export const DEFAULT_ITEM_COLOR = '#E6DAC3';

/** Ids only need to be unique within one plan, so they need no cryptographic source. */
export function createEntityId(): string {
  return nanoid(ENTITY_ID_LENGTH);
}

export function createWall(fields: Pick<Wall, 'x1' | 'y1' | 'x2' | 'y2'> & Partial<Wall>): Wall {
  return {
    id: fields.id ?? createEntityId(),
    kind: fields.kind ?? 'wall',
    x1: fields.x1,
    y1: fields.y1,
    x2: fields.x2,
    y2: fields.y2,
    thicknessCm: fields.thicknessCm ?? DEFAULT_WALL_THICKNESS_CM,
    heightCm: fields.heightCm ?? DEFAULT_WALL_HEIGHT_CM,
    colorLeft: fields.colorLeft ?? DEFAULT_WALL_COLOR,
    colorRight: fields.colorRight ?? DEFAULT_WALL_COLOR,
    lockedLength: fields.lockedLength ?? null,
    updatedAt: fields.updatedAt ?? 0,
  };
}

/** Defaults to a single door of 80 × 200 cm, or to a window of 120 × 120 cm with a 90 cm sill. */
export function createOpening(fields: Pick<Opening, 'wallId' | 'offsetCm'> & Partial<Opening>): Opening {
  const isWindow = fields.type === 'window';
  return {
    id: fields.id ?? createEntityId(),
    wallId: fields.wallId,
    type: fields.type ?? 'door',
    style: fields.style ?? 'single',
    offsetCm: fields.offsetCm,
    widthCm: fields.widthCm ?? (isWindow ? 120 : 80),
    heightCm: fields.heightCm ?? (isWindow ? 120 : 200),
    sillCm: fields.sillCm ?? (isWindow ? 90 : 0),
    hingeSide: fields.hingeSide ?? 'start',
    swingDirection: fields.swingDirection ?? 'right',
    updatedAt: fields.updatedAt ?? 0,
  };
}

export function createRoom(fields: Pick<Room, 'polygon'> & Partial<Room>): Room {
  return {
    id: fields.id ?? createEntityId(),
    kind: fields.kind ?? 'indoor',
    isEnclosed: fields.isEnclosed ?? true,
    polygon: fields.polygon,
    label: fields.label ?? null,
    floorColor: fields.floorColor ?? DEFAULT_FLOOR_COLOR,
    floorMaterial: fields.floorMaterial ?? 'plain',
    updatedAt: fields.updatedAt ?? 0,
  };
}

type RequiredItemField = 'productId' | 'x' | 'y' | 'widthCm' | 'depthCm' | 'heightCm';

export function createItem(fields: Pick<PlacedItem, RequiredItemField> & Partial<PlacedItem>): PlacedItem {
  return {
    id: fields.id ?? createEntityId(),
    productId: fields.productId,
    x: fields.x,
    y: fields.y,
    rotationDeg: fields.rotationDeg ?? 0,
    widthCm: fields.widthCm,
    depthCm: fields.depthCm,
    heightCm: fields.heightCm,
    elevationCm: fields.elevationCm ?? 0,
    color: fields.color ?? DEFAULT_ITEM_COLOR,
    variant: fields.variant ?? null,
    locked: fields.locked ?? false,
    updatedAt: fields.updatedAt ?? 0,
  };
}
