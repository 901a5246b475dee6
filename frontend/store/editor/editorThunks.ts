import type { UnknownAction } from '@reduxjs/toolkit';

import type { Surface } from '@/domain/colors';
import type { Tool } from '@/domain/tools/types';

import type { AppThunk } from '../createStore';
import { selectUser } from '../session';
import {
  colorUsed,
  editorPreferencesLoaded,
  selectAreEditorPreferencesLoaded,
  selectEditorPreferences,
  toolUsed,
  usedToolsCleared,
} from './editorSlice';

function getStorageKey(userId: string): string {
  return `account/${userId}/editor`;
}

export function loadEditorPreferences(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { keyValueStorage }) => {
    const userId = selectUser(getState())?.id;
    if (!userId || selectAreEditorPreferencesLoaded(getState())) return;
    // Unreadable storage costs only the recent colours and shows the hints again.
    const storedText = await keyValueStorage.getItem(getStorageKey(userId)).catch(() => null);
    if (selectUser(getState())?.id === userId)
      dispatch(editorPreferencesLoaded(JSON.parse(storedText ?? '{}')));
  };
}

function dispatchAndSave(action: UnknownAction): AppThunk<Promise<void>> {
  return async (dispatch, getState, { keyValueStorage }) => {
    const userId = selectUser(getState())?.id;
    if (!userId || !selectAreEditorPreferencesLoaded(getState())) return;
    dispatch(action);
    // On a full device the preference holds until the app closes.
    await keyValueStorage
      .setItem(getStorageKey(userId), JSON.stringify(selectEditorPreferences(getState())))
      .catch(() => undefined);
  };
}

export function recordColorUse(surface: Surface, color: string): AppThunk<Promise<void>> {
  return dispatchAndSave(colorUsed({ surface, color }));
}

export function recordToolUse(toolName: Tool['name']): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectEditorPreferences(getState()).usedToolNames.includes(toolName)) return;
    await dispatch(dispatchAndSave(toolUsed(toolName)));
  };
}

export function resetToolHints(): AppThunk<Promise<void>> {
  return dispatchAndSave(usedToolsCleared());
}
