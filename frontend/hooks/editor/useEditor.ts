import { createContext, useContext } from 'react';

import type { EditorSheet, EditorState, WallEndReference } from '@/domain/editor';
import type { Point } from '@/domain/geometry';
import type { EditResult } from '@/domain/plan';
import type { Selection, Tool } from '@/domain/tools/types';
import type { ProductIndex } from '@/types/catalog';
import type { Plan, Units } from '@/types/plan';

export interface SheetNavigation {
  pushSheet(sheet: EditorSheet): void;
  replaceSheet(sheet: EditorSheet): void;
  popSheet(): void;
  /** Makes `sheet` the only one open. */
  showSheet(sheet: EditorSheet): void;
  closeSheets(): void;
}

export interface EditSubmission {
  /** Saves `result`. Returns `null`, or the sentence that says why it was refused, for the caller to show. */
  tryEdit(result: EditResult): string | null;
  /** Saves `result` and returns `true`, or shows why it was refused and returns `false`. */
  applyEdit(result: EditResult): boolean;
  undo(): void;
  redo(): void;
}

export interface ViewControl {
  viewType: '2d' | '3d';
  getViewCenter(): Point;
  /** Brings the whole plan into view once the open sheets have closed. */
  fitPlanAfterSheets(): void;
}

/** What the editor's chrome and sheets read and call. */
export interface Editor extends SheetNavigation, EditSubmission, ViewControl {
  planId: string;
  planName: string;
  plan: Plan;
  /** The known products of the plan's items. */
  products: ProductIndex;
  units: Units;
  isReadOnly: boolean;
  tool: Tool;
  tools: EditorState['tools'];
  sheets: EditorSheet[];
  drawnWall: WallEndReference | null;
  placedOpeningId: string | null;
  /** Shows `result` on the canvas without saving it, until called with `null`. Keeps its identity. */
  previewEdit(result: EditResult | null): void;
  setUnits(units: Units): void;
  selectTool(toolName: Tool['name']): void;
  configureTool(tool: Tool): void;
  /** Opens the sheet of `selection` on top of the current one. */
  inspectSelection(selection: Selection): void;
}

export const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  const editor = useContext(EditorContext);
  if (!editor) throw new Error('useEditor requires an EditorContext.');
  return editor;
}
