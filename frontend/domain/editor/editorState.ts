import type { Tool } from '@/domain/tools/types';
import type { Plan } from '@/types/plan';

import { isSheetValid, isViewingSheet, type EditorSheet, type WallEndReference } from './sheets';

export type ToolOfName<Name extends Tool['name']> = Extract<Tool, { name: Name }>;

export interface EditorState {
  toolName: Tool['name'];
  /** Every tool keeps its options while another is active. */
  tools: { [Name in Tool['name']]: ToolOfName<Name> };
  /** The last entry is on screen. */
  sheets: EditorSheet[];
  /** The wall that the last gesture drew, and the end where it stopped. */
  drawnWall: WallEndReference | null;
  /** The opening that the last gesture placed. It is selected without a sheet, which would hide the next wall. */
  placedOpeningId: string | null;
}

export type EditorAction =
  | { type: 'toolSelected'; toolName: Tool['name'] }
  | { type: 'toolConfigured'; tool: Tool }
  | { type: 'wallDrawn'; drawnWall: WallEndReference }
  | { type: 'openingPlaced'; openingId: string }
  | { type: 'sheetsReplaced'; sheets: EditorSheet[] }
  | { type: 'sheetPushed'; sheet: EditorSheet }
  | { type: 'topSheetReplaced'; sheet: EditorSheet }
  | { type: 'sheetPopped' }
  | { type: 'planChanged'; plan: Plan; isReadOnly: boolean };

const INITIAL_PAINT_COLOR = '#8FAE8B';

/** An empty plan starts with the Wall tool, since there is nothing to select. */
export function createEditorState(plan: Plan): EditorState {
  return {
    toolName: Object.keys(plan.walls).length === 0 ? 'wall' : 'select',
    tools: {
      select: { name: 'select' },
      wall: { name: 'wall', wallKind: 'wall' },
      room: { name: 'room' },
      door: { name: 'door', style: 'single' },
      window: { name: 'window', style: 'single' },
      paint: { name: 'paint', color: INITIAL_PAINT_COLOR, floorMaterial: null },
      measure: { name: 'measure' },
    },
    sheets: [],
    drawnWall: null,
    placedOpeningId: null,
  };
}

/** Drops what `plan` no longer supports. Returns `state` itself if there is nothing to drop. */
export function pruneEditorState(state: EditorState, plan: Plan, isReadOnly: boolean): EditorState {
  const sheets = state.sheets.filter(
    (sheet) => isSheetValid(plan, sheet) && (!isReadOnly || isViewingSheet(sheet)),
  );
  const drawnWall =
    state.drawnWall && state.drawnWall.wallId in plan.walls && !isReadOnly ? state.drawnWall : null;
  const placedOpeningId =
    state.placedOpeningId && state.placedOpeningId in plan.openings && !isReadOnly
      ? state.placedOpeningId
      : null;
  const toolName = isReadOnly && state.toolName !== 'measure' ? 'select' : state.toolName;
  const isUnchanged =
    sheets.length === state.sheets.length &&
    drawnWall === state.drawnWall &&
    placedOpeningId === state.placedOpeningId &&
    toolName === state.toolName;
  return isUnchanged ? state : { ...state, sheets, drawnWall, placedOpeningId, toolName };
}

export function reduceEditorState(state: EditorState, action: EditorAction): EditorState {
  switch (action.type) {
    case 'toolSelected':
      return { ...state, toolName: action.toolName, sheets: [], drawnWall: null, placedOpeningId: null };
    case 'toolConfigured':
      return { ...state, tools: { ...state.tools, [action.tool.name]: action.tool } };
    case 'wallDrawn':
      return { ...state, sheets: [], drawnWall: action.drawnWall };
    case 'openingPlaced':
      return { ...state, sheets: [], placedOpeningId: action.openingId };
    case 'sheetsReplaced':
      return { ...state, sheets: action.sheets, placedOpeningId: null };
    case 'sheetPushed':
      return { ...state, sheets: [...state.sheets, action.sheet] };
    case 'topSheetReplaced':
      return { ...state, sheets: [...state.sheets.slice(0, -1), action.sheet] };
    case 'sheetPopped':
      // Each typed wall has its own entry so that undo resumes from the wall before. Leaving ends the run.
      return state.sheets[state.sheets.length - 1]?.type === 'nextWall'
        ? { ...state, sheets: [], drawnWall: null }
        : { ...state, sheets: state.sheets.slice(0, -1) };
    case 'planChanged':
      return pruneEditorState(state, action.plan, action.isReadOnly);
  }
}
