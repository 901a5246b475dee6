import { TOOL_HINTS } from '@/domain/editor';
import type { Tool } from '@/domain/tools/types';
import { resetToolHints, selectAreEditorPreferencesLoaded, selectEditorPreferences } from '@/store/editor';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

/** The hint of a tool that this account has not used on this device, otherwise `null`. */
export function useToolHint(toolName: Tool['name']): string | null {
  const isUnused = useAppSelector(
    (state) =>
      selectAreEditorPreferencesLoaded(state) &&
      !selectEditorPreferences(state).usedToolNames.includes(toolName),
  );
  return isUnused ? (TOOL_HINTS[toolName] ?? null) : null;
}

/** Returns a function that makes every hint show again. */
export function useToolHintReset(): () => void {
  const dispatch = useAppDispatch();
  return () => void dispatch(resetToolHints());
}
