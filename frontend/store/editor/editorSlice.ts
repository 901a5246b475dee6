import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { addRecentColor, type Surface } from '@/domain/colors';
import type { Tool } from '@/domain/tools/types';

import { sessionEnded } from '../session';

/** What the editor remembers for one account on this device. */
export interface EditorPreferences {
  recentColors: Record<Surface, string[]>;
  /** The tools whose first-use hint is no longer shown. */
  usedToolNames: Tool['name'][];
}

export interface EditorPreferencesState {
  isLoaded: boolean;
  values: EditorPreferences;
}

const initialState: EditorPreferencesState = {
  isLoaded: false,
  values: { recentColors: { wall: [], floor: [] }, usedToolNames: [] },
};

const editorSlice = createSlice({
  name: 'editor',
  initialState,
  reducers: {
    editorPreferencesLoaded: (state, action: PayloadAction<Partial<EditorPreferences>>) => ({
      isLoaded: true,
      values: { ...state.values, ...action.payload },
    }),
    colorUsed: ({ values }, { payload }: PayloadAction<{ surface: Surface; color: string }>) => {
      values.recentColors[payload.surface] = addRecentColor(
        values.recentColors[payload.surface],
        payload.color,
      );
    },
    toolUsed: ({ values }, action: PayloadAction<Tool['name']>) => {
      values.usedToolNames.push(action.payload);
    },
    usedToolsCleared: ({ values }) => {
      values.usedToolNames = [];
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
  selectors: {
    selectEditorPreferences: (state) => state.values,
    selectAreEditorPreferencesLoaded: (state) => state.isLoaded,
  },
});

export const editorReducer = editorSlice.reducer;
export const { editorPreferencesLoaded, colorUsed, toolUsed, usedToolsCleared } = editorSlice.actions;
export const { selectEditorPreferences, selectAreEditorPreferencesLoaded } = editorSlice.selectors;
