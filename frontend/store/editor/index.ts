export { editorReducer, selectAreEditorPreferencesLoaded, selectEditorPreferences } from './editorSlice';
export { loadEditorPreferences, recordColorUse, recordToolUse, resetToolHints } from './editorThunks';
