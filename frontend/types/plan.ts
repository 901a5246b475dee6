import type { components } from './api.generated';

type Schemas = components['schemas'];

export type Wall = Schemas['Wall'];
export type Opening = Schemas['Opening'];
export type Room = Schemas['Room'];
export type PlacedItem = Schemas['PlacedItem'];
export type ChangeSet = Schemas['ChangeSet'];
export type PlanSummary = Schemas['PlanSummary'];
export type Units = Schemas['Units'];

export type WallKind = Wall['kind'];
export type WallSide = NonNullable<Wall['lockedLength']>['side'];
export type WallEnd = Opening['hingeSide'];
export type OpeningType = Opening['type'];
export type OpeningStyle = Opening['style'];
export type RoomKind = Room['kind'];
export type FloorMaterial = Room['floorMaterial'];

/** The content of a plan, keyed by entity id. An unchanged entity keeps its object identity across edits. */
export interface Plan {
  readonly walls: Readonly<Record<string, Wall>>;
  readonly openings: Readonly<Record<string, Opening>>;
  readonly rooms: Readonly<Record<string, Room>>;
  readonly items: Readonly<Record<string, PlacedItem>>;
}
