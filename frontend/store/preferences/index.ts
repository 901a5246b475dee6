export { loadPreferences, updatePreferences } from './preferencesThunks';
export {
  preferencesReducer,
  selectArePreferencesLoaded,
  selectPreferences,
  type Preferences,
  type ThemePreference,
} from './preferencesSlice';
