import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';

import type { Language } from '../i18n';

export type LanguagePreference = Language | 'system';
export type ThemePreference = 'system' | 'light' | 'dark';

/** Device settings. They are persisted unencrypted, so they must never hold user data. */
export interface Preferences {
  language: LanguagePreference;
  theme: ThemePreference;
  /** How a lesson shows its students, if the class has a seating plan. */
  attendanceView: 'list' | 'plan';
}

const initialState: Preferences = { language: 'system', theme: 'system', attendanceView: 'list' };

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
export const preferencesReducer = persistReducer(
  { key: 'preferences', version: 1, storage: AsyncStorage },
  slice.reducer,
);

export function selectPreferences(state: { preferences: Preferences }): Preferences {
  return state.preferences;
}
