import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type Language = 'en' | 'de';
export type LanguagePreference = Language | 'system';
export type ThemePreference = 'system' | 'light' | 'dark';

/** Device settings. They are persisted unencrypted, so they must never hold user data. */
export interface Preferences {
  language: LanguagePreference;
  theme: ThemePreference;
  /** Idle time after which the app locks. `null` disables the automatic lock. */
  autoLockMinutes: number | null;
}

const initialState: Preferences = { language: 'system', theme: 'system', autoLockMinutes: 5 };

const slice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, action: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const { preferencesChanged } = slice.actions;
export const preferencesReducer = slice.reducer;

export function selectPreferences(state: { preferences: Preferences }): Preferences {
  return state.preferences;
}
