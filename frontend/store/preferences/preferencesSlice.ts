import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_PHONE_HEIGHT_CM } from '@/domain/ar/phoneHeight';
import type { PlanSortOrder } from '@/domain/planList';

export type ThemePreference = 'system' | 'light' | 'dark';

/** Settings of the device, shared by every account on it. */
export interface Preferences {
  theme: ThemePreference;
  hasSeenIntro: boolean;
  planSortOrder: PlanSortOrder;
  isSceneInsetOpen: boolean;
  /** How far above the floor the user holds the phone in AR. */
  phoneHeightCm: number;
}

export interface PreferencesState {
  isLoaded: boolean;
  values: Preferences;
}

const initialState: PreferencesState = {
  isLoaded: false,
  values: {
    theme: 'system',
    hasSeenIntro: false,
    planSortOrder: 'lastEdited',
    isSceneInsetOpen: false,
    phoneHeightCm: DEFAULT_PHONE_HEIGHT_CM,
  },
};

const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesReceived: (state, action: PayloadAction<Partial<Preferences>>) => ({
      isLoaded: true,
      values: { ...state.values, ...action.payload },
    }),
  },
  selectors: {
    selectPreferences: (state) => state.values,
    selectArePreferencesLoaded: (state) => state.isLoaded,
  },
});

export const preferencesReducer = preferencesSlice.reducer;
export const { preferencesReceived } = preferencesSlice.actions;
export const { selectPreferences, selectArePreferencesLoaded } = preferencesSlice.selectors;
