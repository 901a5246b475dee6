import type { Surface } from '@/domain/colors';
import { recordColorUse, selectEditorPreferences } from '@/store/editor';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

interface RecentColors {
  /** The most recent first. */
  recentColors: string[];
  addRecentColor(color: string): void;
}

export function useRecentColors(surface: Surface): RecentColors {
  const dispatch = useAppDispatch();
  return {
    recentColors: useAppSelector((state) => selectEditorPreferences(state).recentColors[surface]),
    addRecentColor: (color) => void dispatch(recordColorUse(surface, color)),
  };
}
