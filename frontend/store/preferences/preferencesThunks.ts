import type { AppThunk } from '../createStore';
import { preferencesReceived, selectPreferences, type Preferences } from './preferencesSlice';

const STORAGE_KEY = 'device/preferences';

export function loadPreferences(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { keyValueStorage }) => {
    // Unreadable storage must not hold the app on its splash screen.
    const storedText = await keyValueStorage.getItem(STORAGE_KEY).catch(() => null);
    dispatch(preferencesReceived(JSON.parse(storedText ?? '{}')));
  };
}

export function updatePreferences(changes: Partial<Preferences>): AppThunk<Promise<void>> {
  return async (dispatch, getState, { keyValueStorage }) => {
    dispatch(preferencesReceived(changes));
    // On a full device the preference holds until the app closes.
    await keyValueStorage
      .setItem(STORAGE_KEY, JSON.stringify(selectPreferences(getState())))
      .catch(() => undefined);
  };
}
