import { useMemo, useReducer, type Dispatch } from 'react';

import {
  createEditorState,
  pruneEditorState,
  reduceEditorState,
  type EditorAction,
  type EditorState,
} from '@/domain/editor';
import type { Plan } from '@/types/plan';

import type { SheetNavigation } from './useEditor';

interface EditorStateHandle {
  /** Refers only to entities that are in `plan`. */
  state: EditorState;
  dispatch: Dispatch<EditorAction>;
  navigation: SheetNavigation;
}

export function useEditorState(plan: Plan, isReadOnly: boolean): EditorStateHandle {
  const [storedState, dispatch] = useReducer(reduceEditorState, plan, createEditorState);
  const state = pruneEditorState(storedState, plan, isReadOnly);
  // Stored during render, so that a redo cannot reopen a sheet that its undo closed.
  if (state !== storedState) dispatch({ type: 'planChanged', plan, isReadOnly });

  const navigation = useMemo<SheetNavigation>(
    () => ({
      pushSheet: (sheet) => dispatch({ type: 'sheetPushed', sheet }),
      replaceSheet: (sheet) => dispatch({ type: 'topSheetReplaced', sheet }),
      popSheet: () => dispatch({ type: 'sheetPopped' }),
      showSheet: (sheet) => dispatch({ type: 'sheetsReplaced', sheets: [sheet] }),
      closeSheets: () => dispatch({ type: 'sheetsReplaced', sheets: [] }),
    }),
    [],
  );

  return { state, dispatch, navigation };
}
