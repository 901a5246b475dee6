import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectPreferences, updatePreferences, type Preferences } from '@/store/preferences';

/** Reads and writes one device preference, in the manner of `useState`. */
export function usePreference<Key extends keyof Preferences>(
  key: Key,
): [Preferences[Key], (value: Preferences[Key]) => void] {
  const dispatch = useAppDispatch();
  const value = useAppSelector((state) => selectPreferences(state)[key]);
  return [value, (newValue) => void dispatch(updatePreferences({ [key]: newValue }))];
}
