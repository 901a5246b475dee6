import type { FloorFields, OpeningFields, WallFields } from './buildTemplate';

export const OUTER_WALL: WallFields = { thicknessCm: 20 };
export const PARTITION: WallFields = { thicknessCm: 10 };
export const DIVIDER: WallFields = { kind: 'divider' };
export const RAILING: WallFields = { kind: 'railing', thicknessCm: 5, heightCm: 110 };

// Every colour is one of the named palette colours, so that the paint summary can name it.
export const OAK_FLOOR: FloorFields = { floorColor: '#EBD9BC', floorMaterial: 'planks' };
export const PARQUET_FLOOR: FloorFields = { floorColor: '#F0E0C4', floorMaterial: 'herringbone' };
export const CARPET_FLOOR: FloorFields = { floorColor: '#E3DBD0', floorMaterial: 'carpet' };
export const KITCHEN_FLOOR: FloorFields = { floorColor: '#E5E7E0', floorMaterial: 'tiles' };
export const BATHROOM_FLOOR: FloorFields = { floorColor: '#D3E4E8', floorMaterial: 'tiles' };
export const CONCRETE_FLOOR: FloorFields = { floorColor: '#E5DED2', floorMaterial: 'concrete' };
export const DECKING: FloorFields = { kind: 'outdoor', floorColor: '#D8CDBD', floorMaterial: 'planks' };

export const PAINTS = { sage: '#8FAE8B', cornflower: '#A9BAD6', clay: '#DCA47F', duckEgg: '#BFDDE0' };

const DOOR_HEAD = { type: 'door', heightCm: 204, sillCm: 0 } as const;
export const FRONT_DOOR: OpeningFields = { ...DOOR_HEAD, style: 'single', widthCm: 92 };
export const DOOR: OpeningFields = { ...DOOR_HEAD, style: 'single', widthCm: 82 };
export const NARROW_DOOR: OpeningFields = { ...DOOR_HEAD, style: 'single', widthCm: 72 };
export const DOUBLE_DOOR: OpeningFields = { ...DOOR_HEAD, style: 'double', widthCm: 140 };
export const SLIDING_DOOR: OpeningFields = { ...DOOR_HEAD, style: 'sliding', widthCm: 240 };
export const DOORWAY: OpeningFields = { ...DOOR_HEAD, style: 'doorway', widthCm: 90 };

export const WINDOW: OpeningFields = {
  type: 'window',
  style: 'single',
  widthCm: 100,
  heightCm: 120,
  sillCm: 90,
};
export const SMALL_WINDOW: OpeningFields = { ...WINDOW, widthCm: 60, heightCm: 60, sillCm: 150 };
export const DOUBLE_WINDOW: OpeningFields = { ...WINDOW, style: 'double', widthCm: 160 };
export const TALL_WINDOW: OpeningFields = {
  ...WINDOW,
  style: 'fullHeight',
  widthCm: 180,
  heightCm: 220,
  sillCm: 0,
};
