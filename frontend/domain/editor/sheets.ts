import type { ItemDimension } from '@/domain/catalog';
import { getCornerAngles, type RoomShape } from '@/domain/edits';
import type { Point } from '@/domain/geometry';
import { findJunctionAt, type WallSideReference } from '@/domain/plan';
import type { Selection } from '@/domain/tools/types';
import type { Plan, WallEnd } from '@/types/plan';

import type { OpeningDimension } from './openingSizes';
import type { ScreenDirection } from './screenDirections';

export interface WallEndReference {
  wallId: string;
  end: WallEnd;
}

/** A typed room that is previewed beside `roomId` and not yet part of the plan. */
export interface RoomPlacement {
  shape: RoomShape;
  roomId: string;
  direction: ScreenDirection;
  alignment: 'start' | 'end';
  label?: string;
}

type WallSheetType =
  'wall' | 'wallThickness' | 'wallHeight' | 'wallKind' | 'wallSplit' | 'wallAddition' | 'wallRescale';
type RoomSheetType = 'room' | 'roomName' | 'roomKind' | 'floorColor' | 'solidBlockSize' | 'roomOutline';
type PlanSheetType =
  'menu' | 'summary' | 'outline' | 'help' | 'paintColor' | 'allWallsThickness' | 'allWallsHeight';

/** One union member for each of `Type`, so that a check of `type` narrows to it. */
type SheetsOfTypes<Type, Fields = unknown> = Type extends string ? { type: Type } & Fields : never;

/** One entry of the sheet stack. Its ids say what is selected on the canvas while it is on top. */
export type EditorSheet =
  | SheetsOfTypes<WallSheetType, WallSideReference>
  /** `drawnEnd` is the end where the finger lifted, for a wall that was just drawn. */
  | ({ type: 'wallLength'; drawnEnd?: WallEnd } & WallSideReference)
  | ({ type: 'wallColor'; scope: 'side' | 'room' } & WallSideReference)
  | ({ type: 'nextWall' } & WallEndReference)
  | { type: 'corner'; point: Point }
  | { type: 'cornerAngle'; point: Point; angleIndex: number }
  | { type: 'opening'; openingId: string }
  | { type: 'openingSize'; openingId: string; dimension: OpeningDimension }
  | { type: 'openingDistance'; openingId: string; end: WallEnd }
  | SheetsOfTypes<RoomSheetType, { roomId: string }>
  | { type: 'roomShape'; adjacentRoomId?: string }
  | { type: 'roomPlacement'; placement: RoomPlacement }
  | { type: 'solidBlock'; againstWall?: WallSideReference }
  | SheetsOfTypes<'item' | 'itemColor', { itemId: string }>
  | { type: 'itemSize'; itemId: string; dimension: ItemDimension }
  | { type: 'selectionStack'; candidates: Selection[]; tapPoint: Point }
  | SheetsOfTypes<PlanSheetType>;

export type SheetOfType<Type extends EditorSheet['type']> = Extract<EditorSheet, { type: Type }>;

export function doesSelectionExist(plan: Plan, selection: Selection): boolean {
  switch (selection.type) {
    case 'wall':
      return selection.wallId in plan.walls;
    case 'corner':
      return findJunctionAt(plan, selection.point) !== null;
    case 'opening':
      return selection.openingId in plan.openings;
    case 'item':
      return selection.itemId in plan.items;
    case 'room':
      return plan.rooms[selection.roomId]?.isEnclosed === true;
  }
}

/** `false` once an undo, a deletion or another device has removed what `sheet` edits. */
export function isSheetValid(plan: Plan, sheet: EditorSheet): boolean {
  if ('wallId' in sheet) return sheet.wallId in plan.walls;
  if ('openingId' in sheet) return sheet.openingId in plan.openings;
  if ('itemId' in sheet) return sheet.itemId in plan.items;
  if ('roomId' in sheet) return doesSelectionExist(plan, { type: 'room', roomId: sheet.roomId });
  if ('angleIndex' in sheet) return sheet.angleIndex < getCornerAngles(plan, sheet.point).length;
  if ('point' in sheet) return doesSelectionExist(plan, { type: 'corner', point: sheet.point });
  if ('placement' in sheet) return doesSelectionExist(plan, { type: 'room', roomId: sheet.placement.roomId });
  if ('adjacentRoomId' in sheet && sheet.adjacentRoomId)
    return doesSelectionExist(plan, { type: 'room', roomId: sheet.adjacentRoomId });
  if ('againstWall' in sheet && sheet.againstWall) return sheet.againstWall.wallId in plan.walls;
  if ('candidates' in sheet)
    return sheet.candidates.every((candidate) => doesSelectionExist(plan, candidate));
  return true;
}

/** The sheets that only show information, and so stay open when the plan turns read-only. */
const VIEWING_SHEET_TYPES: ReadonlySet<EditorSheet['type']> = new Set([
  'wall',
  'corner',
  'opening',
  'room',
  'item',
  'selectionStack',
  'menu',
  'summary',
  'outline',
  'roomOutline',
  'help',
] as const);

export function isViewingSheet(sheet: EditorSheet): boolean {
  return VIEWING_SHEET_TYPES.has(sheet.type);
}

/** Changes when the sheet's draft state must be discarded. A placement is its own draft, so it keeps one key. */
export function getSheetKey(sheet: EditorSheet): string {
  return sheet.type === 'roomPlacement' ? sheet.type : JSON.stringify(sheet);
}
